"""Texts and calls are opt-in. Consent belongs to one user at one phone number."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.clock import get_current_time
from milepost.notifications.models import Channel, PhoneConsent

PHONE_CHANNELS = frozenset({Channel.sms, Channel.voice})


async def save_consent(
    session: AsyncSession, phone: str, channels: Collection[Channel], **values: object
) -> None:
    for channel in sorted(PHONE_CHANNELS.intersection(channels)):
        await session.exec(
            insert(PhoneConsent)
            .values(phone=phone, channel=channel, **values)
            .on_conflict_do_update(index_elements=["phone", "channel"], set_=values)
        )


async def grant_consent(
    session: AsyncSession, *, user_id: UUID, phone: str, channels: Collection[Channel]
) -> None:
    """Record the opt-in for the text and call members of `channels`."""
    await save_consent(
        session, phone, channels, user_id=user_id, granted_at=get_current_time(), revoked_at=None
    )


async def revoke_consent(session: AsyncSession, *, phone: str) -> None:
    await save_consent(session, phone, PHONE_CHANNELS, revoked_at=get_current_time())


async def list_consented_channels(
    session: AsyncSession, *, user_id: UUID, phone: str
) -> set[Channel]:
    statement = select(col(PhoneConsent.channel)).where(
        PhoneConsent.phone == phone,
        PhoneConsent.user_id == user_id,
        col(PhoneConsent.granted_at).is_not(None),
        col(PhoneConsent.revoked_at).is_(None),
    )
    return set(await session.exec(statement))


async def is_opted_out(session: AsyncSession, *, phone: str, channel: Channel) -> bool:
    consent = await session.get(PhoneConsent, (phone, channel))
    return consent is not None and consent.revoked_at is not None
