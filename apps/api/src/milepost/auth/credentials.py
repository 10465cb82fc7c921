"""Changes to how a signed-in user signs in: password, email address and phone number."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.auth import messages
from milepost.auth.codes import consume_code
from milepost.auth.errors import (
    ContactInUseError,
    ReauthenticationRequiredError,
    WrongCodeError,
    WrongPasswordError,
)
from milepost.auth.models import UserSession
from milepost.auth.passwords import hash_new_password, verify_password
from milepost.auth.schemas import Contact, ContactProof, PasswordProof
from milepost.auth.sessions import SignedInUser, end_user_sessions
from milepost.core.clock import get_current_time
from milepost.core.rate_limits import RateLimit, count_attempt, reset_attempts
from milepost.core.runtime import Runtime
from milepost.notifications.service import notify_contact, notify_user
from milepost.users.models import User
from milepost.users.service import find_user_by_contact

FRESH_SIGN_IN_PERIOD = timedelta(minutes=15)
WRONG_PASSWORDS_PER_USER = RateLimit("wrong_passwords_per_user", 10, timedelta(minutes=15))


def require_fresh_sign_in(signed_in_user: SignedInUser) -> None:
    if get_current_time() - signed_in_user.authenticated_at > FRESH_SIGN_IN_PERIOD:
        raise ReauthenticationRequiredError


async def reauthenticate(
    session: AsyncSession,
    runtime: Runtime,
    signed_in_user: SignedInUser,
    proof: PasswordProof | ContactProof,
) -> None:
    if isinstance(proof, PasswordProof):
        await count_attempt(runtime, WRONG_PASSWORDS_PER_USER, signed_in_user.id)
        user = await session.get_one(User, signed_in_user.id)
        if not await verify_password(proof.password, user.password_hash):
            raise WrongPasswordError
        await reset_attempts(runtime, WRONG_PASSWORDS_PER_USER, user.id)
    elif proof.destination in (signed_in_user.email, signed_in_user.phone):
        await consume_code(session, runtime, proof)
    else:
        raise WrongCodeError
    await session.exec(
        update(UserSession)
        .where(col(UserSession.id) == signed_in_user.session_id)
        .values(authenticated_at=get_current_time())
    )


async def change_password(
    session: AsyncSession, signed_in_user: SignedInUser, new_password: str
) -> None:
    require_fresh_sign_in(signed_in_user)
    password_hash = await hash_new_password(new_password)
    user = await session.get_one(User, signed_in_user.id)
    await replace_password(session, user, password_hash, signed_in_user.session_id)


async def replace_password(
    session: AsyncSession, user: User, password_hash: str, current_session_id: UUID | None = None
) -> None:
    user.password_hash = password_hash
    await end_user_sessions(session, user_id=user.id, except_session_id=current_session_id)
    await notify_user(session, user_id=user.id, notice=messages.PASSWORD_CHANGED, is_mandatory=True)


async def change_contact(
    session: AsyncSession, runtime: Runtime, signed_in_user: SignedInUser, proof: ContactProof
) -> None:
    require_fresh_sign_in(signed_in_user)
    await consume_code(session, runtime, proof)
    user = await session.get_one(User, signed_in_user.id)
    await replace_contact(session, user, proof)


async def recover_sign_in(session: AsyncSession, user: User, contact: Contact) -> None:
    """Make `contact` the only sign-in credential of a client who lost the others. For staff."""
    await replace_contact(session, user, contact)
    user.email, user.phone, user.password_hash = contact.email, contact.phone, None
    await end_user_sessions(session, user_id=user.id)


async def replace_contact(session: AsyncSession, user: User, contact: Contact) -> None:
    """Store `contact` and tell the one it replaces or, if it replaces none, the other one."""
    owner = await find_user_by_contact(session, contact.destination)
    if owner is user:
        return
    if owner is not None:
        raise ContactInUseError
    replaces_phone = bool(contact.phone and user.phone)
    await notify_contact(
        session,
        email=None if replaces_phone else user.email,
        phone=user.phone,
        notice=messages.PHONE_CHANGED if contact.phone else messages.EMAIL_CHANGED,
        language=user.language,
        user_id=user.id,
    )
    user.email = contact.email or user.email
    user.phone = contact.phone or user.phone
