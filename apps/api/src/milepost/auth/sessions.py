import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.auth.models import UserSession
from milepost.core.clock import get_current_time
from milepost.core.database import Database
from milepost.core.errors import UnauthenticatedError
from milepost.core.i18n import Language
from milepost.core.ownership import is_owned_by
from milepost.users.models import User

IDLE_LIFETIME = timedelta(days=90)
LAST_SEEN_RESOLUTION = timedelta(hours=1)


@dataclass(frozen=True, slots=True)
class SignedInUser:
    id: UUID
    email: str | None
    phone: str | None
    language: Language
    has_password: bool
    created_at: datetime
    deletion_requested_at: datetime | None
    session_id: UUID
    authenticated_at: datetime
    last_seen_at: datetime


# Built once, since it runs for every request. Its columns follow `SignedInUser`.
SELECT_SIGNED_IN_USER: Select[*tuple[Any, ...]] = (
    select(
        col(User.id),
        col(User.email),
        col(User.phone),
        col(User.language),
        col(User.password_hash).is_not(None),
        col(User.created_at),
        col(User.deletion_requested_at),
        col(UserSession.id),
        col(UserSession.authenticated_at),
        col(UserSession.last_seen_at),
    )
    .join_from(UserSession, User)
    .where(col(UserSession.token_hash) == bindparam("token_hash"))
)


def hash_token(token: str) -> bytes:
    return sha256(token.encode()).digest()


def start_session(session: AsyncSession, *, user_id: UUID, device_name: str | None = None) -> str:
    """Return the bearer token; only its hash is stored."""
    token = secrets.token_urlsafe(32)
    session.add(UserSession(user_id=user_id, token_hash=hash_token(token), device_name=device_name))
    return token


async def end_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))


async def end_user_sessions(
    session: AsyncSession, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    await session.exec(
        delete(UserSession).where(
            is_owned_by(UserSession, user_id), col(UserSession.id) != except_session_id
        )
    )


async def authenticate_token(database: Database, token: str) -> SignedInUser:
    rows = await database.fetch_rows(SELECT_SIGNED_IN_USER, {"token_hash": hash_token(token)})
    if not rows:
        raise UnauthenticatedError
    user = SignedInUser(*rows[0])
    idle_duration = get_current_time() - user.last_seen_at
    if idle_duration > IDLE_LIFETIME:
        raise UnauthenticatedError
    if idle_duration > LAST_SEEN_RESOLUTION:
        await record_activity(database, user)
    return user


async def record_activity(database: Database, user: SignedInUser) -> None:
    now = get_current_time()
    async with database.connect() as session:
        await session.exec(
            update(UserSession)
            .where(col(UserSession.id) == user.session_id)
            .values(last_seen_at=now)
        )
        await session.exec(update(User).where(col(User.id) == user.id).values(last_seen_at=now))
