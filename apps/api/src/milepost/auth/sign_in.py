from datetime import date, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.auth.codes import consume_code
from milepost.auth.credentials import replace_password
from milepost.auth.errors import (
    DobRequiredError,
    UserNotFoundError,
    WrongCredentialsError,
    WrongDobError,
)
from milepost.auth.passwords import hash_new_password, verify_password
from milepost.auth.schemas import CodeSignIn, PasswordSignIn, SessionRead
from milepost.auth.sessions import start_session
from milepost.core.clock import get_current_time
from milepost.core.i18n import Language
from milepost.core.rate_limits import RateLimit, count_attempt, refund_attempt, reset_attempts
from milepost.core.runtime import Runtime
from milepost.users.models import Profile, User
from milepost.users.service import find_user_by_contact

WRONG_PASSWORDS_PER_EMAIL = RateLimit("wrong_passwords_per_email", 10, timedelta(minutes=15))
WRONG_PASSWORDS_PER_ADDRESS = RateLimit("wrong_passwords_per_address", 100, timedelta(minutes=15))
WRONG_DOBS = RateLimit("wrong_dobs", 5, timedelta(days=1))
PHONE_REASSIGNMENT_PERIOD = timedelta(days=45)


async def sign_in_with_password(
    runtime: Runtime, credentials: PasswordSignIn, *, language: Language, client_address: str
) -> SessionRead:
    """Open its own transaction, so that no connection is held while the password is hashed."""
    await count_attempt(runtime, WRONG_PASSWORDS_PER_ADDRESS, client_address)
    await count_attempt(runtime, WRONG_PASSWORDS_PER_EMAIL, credentials.email)
    async with runtime.database.connect() as session:
        statement = select(User.password_hash).where(User.email == credentials.email)
        password_hash = (await session.exec(statement)).first()
    if not await verify_password(credentials.password, password_hash):
        raise WrongCredentialsError
    await refund_attempt(runtime, WRONG_PASSWORDS_PER_ADDRESS, client_address)
    await reset_attempts(runtime, WRONG_PASSWORDS_PER_EMAIL, credentials.email)
    async with runtime.database.begin() as session:
        user = await find_user_by_contact(session, credentials.email, lock=True)
        if user is None or user.password_hash != password_hash:
            raise WrongCredentialsError
        return complete_sign_in(session, user, language, credentials.device_name)


async def sign_in_with_code(
    session: AsyncSession, runtime: Runtime, proof: CodeSignIn, *, language: Language
) -> SessionRead:
    """Serves text sign-in, sign-up and, with `proof.new_password`, password reset."""
    await consume_code(session, runtime, proof)
    password_hash = await hash_new_password(proof.new_password) if proof.new_password else None
    user = await find_user_by_contact(session, proof.destination, lock=True)
    if user is None:
        if not proof.create_user:
            raise UserNotFoundError
        user = User(email=proof.email, phone=proof.phone, password_hash=password_hash)
        session.add(user)
        await session.flush()
    else:
        if proof.phone:
            await verify_phone_owner(session, runtime, user, proof.dob)
        if password_hash:
            await replace_password(session, user, password_hash)
            await reset_attempts(runtime, WRONG_PASSWORDS_PER_EMAIL, user.email)
    return complete_sign_in(session, user, language, proof.device_name)


async def verify_phone_owner(
    session: AsyncSession, runtime: Runtime, user: User, dob: date | None
) -> None:
    """Carriers reassign numbers, so after a long absence a text alone proves too little."""
    if get_current_time() - user.last_seen_at <= PHONE_REASSIGNMENT_PERIOD:
        return
    profile = await session.get(Profile, user.id)
    if profile is None or profile.dob is None:
        return
    if dob is None:
        raise DobRequiredError
    await count_attempt(runtime, WRONG_DOBS, user.id)
    if dob != profile.dob:
        raise WrongDobError
    await reset_attempts(runtime, WRONG_DOBS, user.id)


def complete_sign_in(
    session: AsyncSession, user: User, language: Language, device_name: str | None
) -> SessionRead:
    user.language = language
    user.last_seen_at = get_current_time()
    token = start_session(session, user_id=user.id, device_name=device_name)
    return SessionRead(token=token, user_id=user.id)
