from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from milepost.accounts.models import ProgramType
from milepost.core.i18n import Language
from milepost.core.schemas import Schema

RecordDate = Annotated[date, Field(ge=date(1990, 1, 1), le=date(2100, 1, 1))]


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


class ProgramRecordQuery(Schema):
    account_id: UUID
    starts_on: RecordDate | None = None
    """By default, the account's first day."""
    ends_on: RecordDate | None = None
    """Inclusive. By default, today in the account's zone."""
    include_notes: bool = False
    language: Language | None = None
    """By default, the language of the request."""
