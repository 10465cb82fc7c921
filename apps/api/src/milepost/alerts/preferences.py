from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.alerts.schemas import CategoryPreference, PreferencesRead, PreferencesUpdate
from milepost.core.errors import UnprocessableError
from milepost.core.i18n import Text
from milepost.core.ownership import select_owned
from milepost.notifications.consent import PHONE_CHANNELS, grant_consent, list_consented_channels
from milepost.notifications.models import Category, Channel, Preference
from milepost.notifications.service import DEFAULT_CHANNELS
from milepost.users.models import User
from milepost.users.service import lock_user


class PhoneRequiredError(UnprocessableError):
    code = "phone_required"
    message = Text(
        en="Add a phone number to your profile to get texts or calls.",
        es="Agregue un teléfono a su perfil para recibir mensajes de texto o llamadas.",
    )


async def get_preferences(session: AsyncSession, *, user_id: UUID) -> PreferencesRead:
    """Text and call count as off without consent at the user's current phone number."""
    user = await session.get_one(User, user_id)
    consented: set[Channel] = set()
    if user.phone:
        consented = await list_consented_channels(session, user_id=user_id, phone=user.phone)
    saved = await session.exec(select_owned(Preference, user_id))
    channels_by_category = {preference.category: preference.channels for preference in saved}
    items = [
        CategoryPreference(
            category=category,
            channels=[
                channel
                for channel in channels_by_category.get(category, DEFAULT_CHANNELS)
                if channel in consented or channel not in PHONE_CHANNELS
            ],
        )
        for category in Category
    ]
    return PreferencesRead(
        items=items, email=user.email, phone=user.phone, consented_channels=sorted(consented)
    )


async def update_preferences(
    session: AsyncSession, *, user_id: UUID, request: PreferencesUpdate
) -> None:
    """Save the channels, and record consent for text or call when either is first turned on."""
    await lock_user(session, user_id)
    current = await get_preferences(session, user_id=user_id)
    requested_channels = {channel for item in request.items for channel in item.channels}
    if unconsented := (requested_channels & PHONE_CHANNELS).difference(current.consented_channels):
        if current.phone is None:
            raise PhoneRequiredError
        await grant_consent(session, user_id=user_id, phone=current.phone, channels=unconsented)

    # Every category is rewritten, so that a new consent revives no channel that showed as off.
    channels_by_category = {item.category: item.channels for item in current.items + request.items}
    statement = insert(Preference).values(
        [
            {
                "user_id": user_id,
                "category": category,
                "channels": [channel for channel in Channel if channel in channels],
            }
            for category, channels in channels_by_category.items()
        ]
    )
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["user_id", "category"], set_={"channels": statement.excluded.channels}
        )
    )
