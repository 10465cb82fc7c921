from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from milepost.core.models import Table


class EnrollmentStep(StrEnum):
    program = "program"
    details = "details"
    location = "location"
    slot = "slot"
    reminders = "reminders"
    forms = "forms"
    documents = "documents"
    training = "training"
    review = "review"


class EnrollmentDraft(Table, table=True):
    """The wizard's progress on an `enrolling` account. It reserves no slot."""

    __tablename__ = "enrollment_drafts"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", unique=True)
    step: EnrollmentStep = EnrollmentStep.details
    center_id: UUID | None = Field(default=None, foreign_key="service_centers.id")
    slot_id: UUID | None = Field(default=None, foreign_key="slots.id")
    reminders: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    """`ReminderSettings`, once the client has chosen them."""
