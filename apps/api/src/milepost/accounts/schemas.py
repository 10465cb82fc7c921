from datetime import date
from typing import Literal
from uuid import UUID

from milepost.accounts.models import AccountStatus, ProgramType
from milepost.core.schemas import Schema


class AccountRead(Schema):
    id: UUID
    account_number: str
    program_type: ProgramType
    status: AccountStatus
    holder_name: str
    time_zone: str
    balance_cents: int
    currency: Literal["USD"] = "USD"
    next_due_date: date | None
    is_unlock_barred: bool
    next_service_on: date | None
    lockout_on: date | None
