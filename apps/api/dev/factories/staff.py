from typing import Any
from uuid import uuid4

import pyotp
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from dev.logins import LOGINS, STAFF_TOTP_SECRET
from milepost.admin.access.models import StaffRole, StaffUser
from milepost.auth.passwords import PASSWORD_HASHER
from milepost.core.clock import get_current_time
from milepost.core.crypto import encrypt_text
from milepost.core.settings import Settings

STAFF_PASSWORD = LOGINS["staff"]["password"]
STAFF_PASSWORD_HASH = PASSWORD_HASHER.hash(STAFF_PASSWORD)


def generate_staff_code() -> str:
    """Return the current authenticator code of every staff user that the factory creates."""
    return pyotp.TOTP(STAFF_TOTP_SECRET).at(get_current_time())


async def create_staff_user(
    session: AsyncSession, settings: Settings, **overrides: Any
) -> StaffUser:
    defaults: dict[str, Any] = {
        "email": f"staff-{uuid4().hex[:8]}@example.com",
        "name": "Morgan Sample",
        "role": StaffRole.admin,
        "password_hash": STAFF_PASSWORD_HASH,
        "encrypted_totp_secret": encrypt_text(settings, STAFF_TOTP_SECRET),
    }
    return await save_row(session, StaffUser(**defaults | overrides))
