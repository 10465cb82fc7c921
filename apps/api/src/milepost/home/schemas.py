from datetime import date
from uuid import UUID

from pydantic import Field

from milepost.accounts.schemas import AccountRead
from milepost.alerts.schemas import InboxSummary
from milepost.appointments.schemas import VisitSummary
from milepost.billing.schemas import BillingSummary
from milepost.core.schemas import Schema


class RejectedDocument(Schema):
    id: UUID
    title: str
    reject_reason: str


class Paperwork(Schema):
    rejected_documents: list[RejectedDocument]
    unfinished_video_count: int


class ProgramProgress(Schema):
    starts_on: date
    ends_on: date = Field(description="An estimate, which staff can move.")
    paid_cents: int
    remaining_cents: int = Field(
        description="An estimate: the balance plus the monthly and visit fees to come."
    )


class HomeAccount(AccountRead):
    billing: BillingSummary
    visits: VisitSummary
    paperwork: Paperwork
    progress: ProgramProgress | None


class HomeRead(Schema):
    accounts: list[HomeAccount]
    is_enrolling: bool
    inbox: InboxSummary
