from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Column, Enum, Index, Integer, bindparam, text
from sqlmodel import Field, col

from milepost.accounts.models import ProgramType
from milepost.core.models import Record, Table


class VisitKind(StrEnum):
    install = "install"
    calibration = "calibration"
    removal = "removal"


class AppointmentStatus(StrEnum):
    booked = "booked"
    rescheduled = "rescheduled"
    cancelled = "cancelled"
    completed = "completed"
    no_show = "no_show"


class ReminderChannel(StrEnum):
    email = "email"
    sms = "sms"
    voice = "voice"


OPEN_STATUSES = (AppointmentStatus.booked, AppointmentStatus.rescheduled)
OPEN_PREDICATE = text("status IN ('booked', 'rescheduled')")


class Appointment(Record, table=True):
    """Scoped through its account, since staff book visits before an account has an owner."""

    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "account_id", "starts_at", "id"),
        Index(
            "uq_appointments_open_kind",
            "account_id",
            "kind",
            unique=True,
            postgresql_where=OPEN_PREDICATE,
        ),
        Index(None, "starts_at", "id"),
        Index("ix_appointments_open_starts_at", "starts_at", "id", postgresql_where=OPEN_PREDICATE),
        CheckConstraint(
            f"next_reminder_at IS NULL OR {OPEN_PREDICATE.text}", name="reminder_only_while_open"
        ),
    )

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE")
    slot_id: UUID = Field(foreign_key="slots.id", index=True)
    starts_at: datetime
    """A copy of the slot's start, which never changes."""
    kind: VisitKind
    status: AppointmentStatus = AppointmentStatus.booked
    move_count: int = 0
    """Part of each deduplication key, so that a new time gets notices of its own."""
    resolved_at: datetime | None = None
    """When the visit was cancelled, completed or marked as a no-show."""

    reminder_channels: list[ReminderChannel] = Field(
        default_factory=list, sa_column=Column(ARRAY(Enum(ReminderChannel)), nullable=False)
    )
    reminder_leads: list[int] = Field(
        default_factory=list, sa_column=Column(ARRAY(Integer), nullable=False)
    )
    """Hours before `starts_at`."""
    next_reminder_at: datetime | None = Field(default=None, index=True)


# The statuses are rendered inline so that prepared statements can use the partial indexes.
IS_VISIT_OPEN = col(Appointment.status).in_(
    bindparam("open_statuses", OPEN_STATUSES, expanding=True, literal_execute=True)
)


class ServicePolicy(Table, table=True):
    """A program without a policy has no service or lockout dates."""

    __tablename__ = "service_policies"
    __table_args__ = (CheckConstraint("interval_days > 0 AND grace_days >= 0", name="days"),)

    program_type: ProgramType = Field(primary_key=True)
    interval_days: int
    grace_days: int


class LockoutNotice(Table, table=True):
    """Records that the notice due `lead_days` before `lockout_on` was sent."""

    __tablename__ = "lockout_notices"

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", primary_key=True)
    lockout_on: date = Field(primary_key=True)
    lead_days: int = Field(primary_key=True)
