from datetime import date
from typing import Any
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.accounts.service import generate_account_number
from milepost.users.models import User


async def create_account(session: AsyncSession, user: User | None, **overrides: Any) -> Account:
    """Create an active interlock account with nothing due; unlinked if `user` is None."""
    defaults: dict[str, Any] = {
        "user_id": user.id if user else None,
        "account_number": await generate_account_number(session),
        "program_type": ProgramType.interlock,
        "status": AccountStatus.active,
        "time_zone": "America/Chicago",
        "holder_name": "Jordan Sample",
        "holder_dob": date(1990, 1, 1),
        "contact_email": user.email if user else None,
        "contact_phone": user.phone if user else None,
        "region": "TX",
        "licence_last4": "7263",
        "device_serial": f"SN-{uuid4().hex[:8].upper()}",
    }
    return await save_row(session, Account(**defaults | overrides))
