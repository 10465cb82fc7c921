from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from milepost.accounts.models import ProgramType
from milepost.appointments.models import AppointmentStatus, ReminderChannel, VisitKind
from milepost.centers.schemas import CenterSummary
from milepost.core.schemas import Schema

ReminderLead = Literal[24, 2]


class ReminderSettings(Schema):
    reminder_channels: list[ReminderChannel] = Field(max_length=3)
    reminder_leads: list[ReminderLead] = Field(max_length=2, description="Hours before the visit")


class AppointmentCreate(ReminderSettings):
    account_id: UUID
    slot_id: UUID
    kind: VisitKind


class AppointmentMove(Schema):
    slot_id: UUID


class AppointmentRead(ReminderSettings):
    id: UUID
    account_id: UUID
    program_type: ProgramType
    kind: VisitKind
    status: AppointmentStatus
    slot_id: UUID
    starts_at: datetime
    duration_min: int
    changeable_until: datetime
    center: CenterSummary
    created_at: datetime


class OfferedSlot(Schema):
    id: UUID
    starts_at: datetime


class VisitOffer(Schema):
    """The visit that the account needs next, at the center that it last used."""

    kind: VisitKind
    center: CenterSummary
    earliest_slot: OfferedSlot | None


class VisitSummary(Schema):
    open_visits: list[AppointmentRead] = Field(description="Earliest first")
    bookable_kinds: list[VisitKind]
    offer: VisitOffer | None


class VisitOverview(VisitSummary):
    default_reminders: ReminderSettings


class ServicePolicyInput(Schema):
    program_type: Literal[ProgramType.interlock, ProgramType.mobile]
    interval_days: int = Field(ge=1, le=366)
    grace_days: int = Field(ge=0, le=60)
