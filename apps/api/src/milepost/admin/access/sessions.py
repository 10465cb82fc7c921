import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.admin.access.models import StaffSession, StaffUser
from milepost.auth.sessions import hash_token
from milepost.core.clock import get_current_time

SESSION_COOKIE = "milepost_staff"
IDLE_LIFETIME = timedelta(hours=1)
ABSOLUTE_LIFETIME = timedelta(hours=12)
LAST_SEEN_RESOLUTION = timedelta(minutes=1)


def is_session_expired() -> ColumnElement[bool]:
    now = get_current_time()
    is_idle = col(StaffSession.last_seen_at) < now - IDLE_LIFETIME
    return is_idle | (col(StaffSession.created_at) < now - ABSOLUTE_LIFETIME)


async def start_staff_session(session: AsyncSession, staff: StaffUser) -> str:
    """Return the cookie value; only its hash is stored."""
    await session.exec(delete(StaffSession).where(is_session_expired()))
    token = secrets.token_urlsafe(32)
    session.add(StaffSession(staff_id=staff.id, token_hash=hash_token(token)))
    staff.last_signed_in_at = get_current_time()
    await session.flush()
    return token


async def find_session_staff(session: AsyncSession, token: str) -> StaffUser | None:
    """Return the owner of the unexpired session `token`, and restart its idle timeout."""
    statement = (
        select(StaffUser, StaffSession)
        .join_from(StaffSession, StaffUser)
        .where(StaffSession.token_hash == hash_token(token))
        .where(~is_session_expired(), col(StaffUser.is_active))
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    staff, staff_session = row
    if get_current_time() - staff_session.last_seen_at > LAST_SEEN_RESOLUTION:
        staff_session.last_seen_at = get_current_time()
        await session.flush()
    return staff


async def end_staff_session(session: AsyncSession, token: str) -> None:
    token_hash = hash_token(token)
    await session.exec(delete(StaffSession).where(col(StaffSession.token_hash) == token_hash))


async def end_staff_sessions(session: AsyncSession, staff_id: UUID) -> None:
    await session.exec(delete(StaffSession).where(col(StaffSession.staff_id) == staff_id))
