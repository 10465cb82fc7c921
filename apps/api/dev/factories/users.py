import itertools
import secrets
from datetime import date
from functools import cache
from typing import Any, TypeVar
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import CLIENT_PASSWORD
from milepost.auth.passwords import PASSWORD_HASHER
from milepost.core.models import Table
from milepost.users.models import Profile, User

TableT = TypeVar("TableT", bound=Table)

AREA_CODES = ("469", "972", "817", "682", "512", "713", "281", "832", "210")

# Random numbers would repeat within one test run. The random start avoids those of earlier runs.
phone_indexes = itertools.count(secrets.randbelow(len(AREA_CODES) * 10_000))
hash_password_once = cache(PASSWORD_HASHER.hash)


async def save_row(session: AsyncSession, row: TableT) -> TableT:
    session.add(row)
    await session.flush()
    return row


def generate_phone() -> str:
    """Return the next number in the 555 exchange, which no subscriber has."""
    area_index, line_number = divmod(next(phone_indexes), 10_000)
    return f"+1{AREA_CODES[area_index % len(AREA_CODES)]}555{line_number:04}"


async def create_user(session: AsyncSession, **overrides: Any) -> User:
    defaults: dict[str, Any] = {
        "email": f"client-{uuid4().hex[:8]}@example.com",
        "phone": generate_phone(),
        "password_hash": hash_password_once(CLIENT_PASSWORD),
    }
    return await save_row(session, User(**defaults | overrides))


async def create_profile(session: AsyncSession, user: User, **overrides: Any) -> Profile:
    defaults: dict[str, Any] = {
        "user_id": user.id,
        "legal_name": "Jordan Sample",
        "dob": date(1990, 1, 1),
        "address_line": "100 Example St",
        "city": "Dallas",
        "region": "TX",
        "postcode": "75201",
        "licence_number": "40917263",
    }
    return await save_row(session, Profile(**defaults | overrides))
