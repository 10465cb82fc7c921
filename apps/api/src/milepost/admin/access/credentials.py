"""A staff member's password and authenticator: setting them up, and signing in with them."""

import secrets
from datetime import timedelta

import pyotp
from pyotp.utils import strings_equal
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.admin.access.models import StaffUser
from milepost.admin.access.schemas import StaffCredentials, StaffSetup
from milepost.admin.access.sessions import end_staff_sessions
from milepost.admin.errors import FormError
from milepost.auth.passwords import hash_new_password, verify_password
from milepost.auth.sessions import hash_token
from milepost.core.clock import get_current_time
from milepost.core.crypto import decrypt_text, encrypt_text
from milepost.core.rate_limits import RateLimit, count_attempt, refund_attempt, reset_attempts
from milepost.core.runtime import Runtime
from milepost.core.settings import Settings

SETUP_LIFETIME_HOURS = 48
FAILURES_PER_EMAIL = RateLimit("staff_failures_per_email", 5, timedelta(minutes=15))
FAILURES_PER_ADDRESS = RateLimit("staff_failures_per_address", 30, timedelta(minutes=15))
WRONG_CREDENTIALS = "The email, password or code is not right. A code works only once."


def build_totp(settings: Settings, staff: StaffUser) -> pyotp.TOTP:
    secret = decrypt_text(settings, staff.encrypted_totp_secret)
    return pyotp.TOTP(secret, name=staff.email, issuer="Milepost")


def consume_totp_code(settings: Settings, staff: StaffUser, code: str) -> bool:
    """Accept `code` once, allowing one time step of clock drift. `staff` must be locked."""
    totp = build_totp(settings, staff)
    current_step = totp.timecode(get_current_time())
    for step in range(max(current_step - 1, staff.last_totp_step + 1), current_step + 2):
        if strings_equal(code, totp.generate_otp(step)):
            staff.last_totp_step = step
            return True
    return False


async def lock_staff_by_email(session: AsyncSession, email: str) -> StaffUser | None:
    statement = select(StaffUser).where(StaffUser.email == email).with_for_update(key_share=True)
    return (await session.exec(statement)).first()


async def verify_credentials(
    session: AsyncSession, runtime: Runtime, credentials: StaffCredentials, *, client_address: str
) -> StaffUser:
    await count_attempt(runtime, FAILURES_PER_ADDRESS, client_address)
    await count_attempt(runtime, FAILURES_PER_EMAIL, credentials.email)
    staff = await lock_staff_by_email(session, credentials.email)
    password_hash = staff.password_hash if staff and staff.is_active else None
    is_password_valid = await verify_password(credentials.password, password_hash)
    if not (
        staff and is_password_valid and consume_totp_code(runtime.settings, staff, credentials.code)
    ):
        raise FormError(WRONG_CREDENTIALS)
    await refund_attempt(runtime, FAILURES_PER_ADDRESS, client_address)
    await reset_attempts(runtime, FAILURES_PER_EMAIL, credentials.email)
    return staff


async def reset_credentials(session: AsyncSession, settings: Settings, staff: StaffUser) -> str:
    """Void the password, authenticator and sessions of `staff`, and return a setup URL."""
    token = secrets.token_urlsafe(32)
    staff.password_hash = None
    staff.encrypted_totp_secret = encrypt_text(settings, pyotp.random_base32())
    staff.last_totp_step = 0
    staff.setup_token_hash = hash_token(token)
    staff.setup_expires_at = get_current_time() + timedelta(hours=SETUP_LIFETIME_HOURS)
    await end_staff_sessions(session, staff.id)
    return f"{settings.public_url}/admin/setup/{token}"


async def lock_staff_by_setup_token(session: AsyncSession, token: str) -> StaffUser | None:
    statement = select(StaffUser).where(
        StaffUser.setup_token_hash == hash_token(token),
        col(StaffUser.setup_expires_at) > get_current_time(),
        col(StaffUser.is_active),
    )
    return (await session.exec(statement.with_for_update(key_share=True))).first()


async def complete_setup(settings: Settings, staff: StaffUser, setup: StaffSetup) -> None:
    password_hash = await hash_new_password(setup.new_password)
    if not consume_totp_code(settings, staff, setup.code):
        raise FormError("That code is not right. Enter the one shown now.", field_name="code")
    staff.password_hash = password_hash
    staff.setup_token_hash = staff.setup_expires_at = None
