from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, Computed, String
from sqlmodel import Field

from milepost.core.models import Record


class ProgramType(StrEnum):
    interlock = "interlock"
    mobile = "mobile"
    checkin = "checkin"


class AccountStatus(StrEnum):
    enrolling = "enrolling"
    pending_install = "pending_install"
    active = "active"
    suspended = "suspended"
    closed = "closed"


class Account(Record, table=True):
    """An imported or walk-in account has no `user_id` until a client links it."""

    __tablename__ = "accounts"

    user_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    linked_at: datetime | None = None
    account_number: str
    number_key: str | None = Field(
        default=None,
        sa_column=Column(
            String,
            Computed("regexp_replace(upper(account_number), '[^0-9A-Z]', '', 'g')", persisted=True),
            nullable=False,
            unique=True,
        ),
    )
    """`account_number` as `normalize_identifier` returns it."""
    program_type: ProgramType
    status: AccountStatus
    time_zone: str

    holder_name: str = ""
    holder_dob: date | None = None
    contact_email: str | None = None
    contact_phone: str | None = Field(default=None, index=True)
    region: str | None = None
    licence_last4: str | None = None
    device_serial: str | None = None

    balance_cents: int = 0
    """The sum of the account's ledger entries; only the ledger writes it."""
    next_due_date: date | None = None
    next_fee_on: date | None = Field(default=None, index=True)
    billing_day: int | None = None
    """The day of the month that `next_fee_on` returns to after a shorter month."""
    monthly_fee_cents: int | None = None
    """Overrides the program's monthly fee."""
    is_unlock_barred: bool = False

    next_service_on: date | None = None
    lockout_on: date | None = Field(default=None, index=True)
    term_starts_on: date | None = None
    term_ends_on: date | None = None
