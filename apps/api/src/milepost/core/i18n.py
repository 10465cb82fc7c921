"""Client-facing text. A `Text` cannot be built without both translations."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel import dates, numbers


class Language(StrEnum):
    en = "en"
    es = "es"


@dataclass(frozen=True)
class Text:
    en: str
    es: str

    def translate(self, language: Language) -> str:
        return self.es if language is Language.es else self.en

    def format(self, **values: object) -> "Text":
        """Fill `{name}` placeholders. A `Text` value is inserted in the matching language."""

        def render(language: Language) -> str:
            translated_values = {
                name: value.translate(language) if isinstance(value, Text) else value
                for name, value in values.items()
            }
            return self.translate(language).format(**translated_values)

        return Text(en=render(Language.en), es=render(Language.es))


def build_text(en: str, es: str | None) -> Text:
    """Wrap text that staff publish, whose Spanish is optional."""
    return Text(en=en, es=es or en)


def parse_accept_language(header: str) -> Language:
    return Language.es if header.lower().startswith("es") else Language.en


def format_money(amount_cents: int) -> str:
    return numbers.format_currency(Decimal(amount_cents) / 100, "USD", locale="en_US")


def format_date(value: date) -> Text:
    return Text(
        en=dates.format_date(value, "long", locale="en_US"),
        es=dates.format_date(value, "long", locale="es_US"),
    )


def format_time(value: datetime, time_zone: str) -> str:
    """Format `value` as "9:30 AM CST", which both languages use."""
    local_time = value.astimezone(ZoneInfo(time_zone))
    return f"{dates.format_time(local_time, 'h:mm a', locale='en_US')} {local_time.tzname()}"


def format_instant(value: datetime, time_zone: str) -> Text:
    """Format `value` as date and time in `time_zone`, with the zone's abbreviation."""
    local_time = value.astimezone(ZoneInfo(time_zone))
    return Text(en="{date} at {time}", es="{date}, {time}").format(
        date=format_date(local_time.date()), time=format_time(value, time_zone)
    )
