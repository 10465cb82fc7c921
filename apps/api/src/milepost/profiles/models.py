from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from milepost.core.models import Record

PENDING_PREDICATE = text("status = 'pending'")


class IdentityField(StrEnum):
    legal_name = "legal_name"
    dob = "dob"


class ChangeRequestStatus(StrEnum):
    pending = "pending"
    approved = "approved"
    declined = "declined"


class ChangeRequest(Record, table=True):
    """A requested value for one identity field, which changes only when staff approve it."""

    __tablename__ = "change_requests"
    __table_args__ = (
        CheckConstraint(
            "(field = 'legal_name') = (legal_name IS NOT NULL)"
            " AND (field = 'dob') = (dob IS NOT NULL)",
            name="value_matches_field",
        ),
        CheckConstraint(
            "(status = 'declined') = (decline_reason IS NOT NULL)", name="decline_has_reason"
        ),
        Index(None, "user_id", "field", "created_at"),
        Index(
            "uq_change_requests_pending",
            "user_id",
            "field",
            unique=True,
            postgresql_where=PENDING_PREDICATE,
        ),
        Index("ix_change_requests_queue", "created_at", "id", postgresql_where=PENDING_PREDICATE),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    field: IdentityField
    legal_name: str | None = None
    dob: date | None = None
    reason: str | None = None
    status: ChangeRequestStatus = ChangeRequestStatus.pending
    decline_reason: str | None = None
    reviewed_at: datetime | None = None
