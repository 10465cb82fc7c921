"""Words a notice for each channel. No database access."""

import re

from milepost.core.field_types import format_phone
from milepost.core.i18n import Language, Text
from milepost.notifications.models import Channel, Notice

OPEN_APP = Text(en="Open the app for details.", es="Abra la app para ver los detalles.")
CALL_US = Text(en="Call us for details.", es="Llámenos para más información.")
TEXT_TEMPLATE = Text(
    en="Milepost: {preview} Reply STOP to opt out.",
    es="Milepost: {preview} Responda ALTO para no recibir más.",
)
CALL_TEMPLATE = Text(en="This is Milepost. {preview}", es="Le llama Milepost. {preview}")
SPOKEN_HELP_PHONE = Text(
    en="Our number is {digits}. Again, {digits}.",
    es="Nuestro número es {digits}. Repetimos: {digits}.",
)


def build_preview(title: Text, hint: Text = OPEN_APP) -> Text:
    def join_sentences(language: Language) -> str:
        sentence = title.translate(language)
        period = "" if sentence.endswith((".", "!", "?")) else "."
        return f"{sentence}{period} {hint.translate(language)}"

    return Text(en=join_sentences(Language.en), es=join_sentences(Language.es))


def render_text(text: Text, language: Language | None, separator: str) -> str:
    """Without `language`, return both translations, joined by `separator`."""
    if language is None:
        return separator.join(text.translate(each_language) for each_language in Language)
    return text.translate(language)


def render_title(notice: Notice, language: Language | None) -> str:
    return render_text(notice.title, language, " / ")


def render_body(notice: Notice, channel: Channel, language: Language | None) -> str:
    """`language` is None for a recipient who is not a user, and so may not have the app."""
    if channel is Channel.email:
        return render_text(notice.body, language, "\n\n---\n\n") + "\n\nMilepost"
    if channel is Channel.push:
        # A push shows its title above the body.
        return render_text(notice.preview or OPEN_APP, language, "\n")
    preview = notice.preview or build_preview(notice.title, OPEN_APP if language else CALL_US)
    template = TEXT_TEMPLATE if channel is Channel.sms else CALL_TEMPLATE
    return render_text(template.format(preview=preview), language, "\n\n")


def append_help_phone(body: str, channel: Channel, language: Language, help_phone: str) -> str:
    """Give every "call us" its number. A push opens the app, which shows the number."""
    if channel is Channel.push:
        return body
    if channel is Channel.voice:
        closing = SPOKEN_HELP_PHONE.format(digits=spell_phone_digits(help_phone))
        return f"{body} {closing.translate(language)}"
    # "Tel." is the same in both languages, so it also closes a bilingual message.
    return f"{body}\nTel. {format_phone(help_phone)}"


def spell_phone_digits(phone: str) -> str:
    """Return "2 1 4, 5 5 5, 0 1 4 2", which a speech engine reads digit by digit, with pauses."""
    return ", ".join(" ".join(group) for group in re.findall(r"\d+", format_phone(phone)))
