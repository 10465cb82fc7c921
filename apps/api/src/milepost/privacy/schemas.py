from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from milepost.accounts.models import ProgramType
from milepost.core.schemas import Schema


class RetentionReason(StrEnum):
    supervision = "supervision"
    unsettled_balance = "unsettled_balance"


class RetainedAccount(Schema):
    id: UUID
    account_number: str
    program_type: ProgramType
    reason: RetentionReason


class DeletionSummary(Schema):
    """The effects of the user's deletion request, or of one made now."""

    requested_at: datetime | None
    erases_on: date
    retained_accounts: list[RetainedAccount]
    has_payment_records: bool


class SignedInDevice(Schema):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_seen_at: datetime
    is_current: bool
