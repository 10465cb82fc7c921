from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.notifications.models import Platform, PushDevice


async def register_device(
    session: AsyncSession, *, user_id: UUID, session_id: UUID, token: str, platform: Platform
) -> None:
    """Make `token` the session's only push token, taking it from any earlier session."""
    await session.exec(
        delete(PushDevice).where(
            col(PushDevice.session_id) == session_id, col(PushDevice.token) != token
        )
    )
    device = PushDevice(user_id=user_id, session_id=session_id, token=token, platform=platform)
    await session.exec(
        insert(PushDevice)
        .values(device.model_dump())
        .on_conflict_do_update(
            index_elements=["token"],
            set_=device.model_dump(include={"user_id", "session_id", "platform"}),
        )
    )
