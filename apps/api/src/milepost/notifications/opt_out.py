"""Turns texts and calls off when a client replies STOP."""

import re
import unicodedata

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.i18n import Text
from milepost.core.ownership import select_owned
from milepost.notifications.consent import PHONE_CHANNELS, revoke_consent
from milepost.notifications.models import Category, Notice, Preference
from milepost.notifications.service import add_to_inbox
from milepost.users.service import find_user_by_contact

OPT_OUT_WORDS = frozenset(
    re.findall(
        r"\w+",
        """stop stopall unsubscribe cancel end quit revoke optout opt out remove
        alto parar pare para detener detenga deten baja cancelar salir fin basta""",
    )
)
FILLER_WORDS = frozenset(
    re.findall(
        r"\w+",
        """please pls all now it me my the these and thanks thank you sending texting calling
        text texts message messages calls por favor gracias ya de los mensajes llamadas enviar""",
    )
)

OPT_OUT_TITLE = Text(en="Texts and calls are off", es="Textos y llamadas desactivados")
OPT_OUT_BODY = Text(
    en="You asked us to stop, so we will not text or call, visit reminders included."
    " You can turn them back on in Preferences.",
    es="Como lo pidió, no le enviaremos textos ni llamadas, tampoco recordatorios de citas."
    " Puede volver a activarlos en Preferencias.",
)


def is_opt_out_request(body: str) -> bool:
    """Match "Stop." and "please stop texting me", but not "cancel my visit" or "I'll stop by"."""
    ascii_body = unicodedata.normalize("NFKD", body).encode("ascii", "ignore").decode()
    words = set(re.findall(r"[a-z]+", ascii_body.lower())) - FILLER_WORDS
    return bool(words) and words <= OPT_OUT_WORDS


async def opt_out_phone(session: AsyncSession, *, phone: str, webhook_id: str) -> None:
    """Revoke the consent of `phone`, whether or not a user has that number."""
    user = await find_user_by_contact(session, phone, lock=True)
    await revoke_consent(session, phone=phone)
    if user is None:
        return
    for preference in await session.exec(select_owned(Preference, user.id)):
        preference.channels = [
            channel for channel in preference.channels if channel not in PHONE_CHANNELS
        ]
    notice = Notice(
        category=Category.account,
        title=OPT_OUT_TITLE,
        body=OPT_OUT_BODY,
        link="/preferences",
        deduplication_key=f"opt-out:{webhook_id}",
    )
    await add_to_inbox(session, user, notice)
