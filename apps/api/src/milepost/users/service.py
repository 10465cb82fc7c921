from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.users.models import User


async def find_user_by_contact(
    session: AsyncSession, contact: str, *, lock: bool = False
) -> User | None:
    """`contact` is a normalized email address or phone number."""
    statement = select(User).where((User.email if "@" in contact else User.phone) == contact)
    if lock:
        statement = statement.with_for_update(key_share=True)
    return (await session.exec(statement)).first()


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize changes to one user's data. Take any account's lock before this one."""
    await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
