from datetime import date, datetime, time
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Index, String, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from milepost.core.models import Record, Table


class CenterService(StrEnum):
    install = "install"
    calibrate = "calibrate"
    remove = "remove"


class ServiceCenter(Record, table=True):
    """An inactive center is unlisted and takes no bookings, but keeps those it has."""

    __tablename__ = "service_centers"
    __table_args__ = (Index(None, "created_at", "id"),)

    external_code: str | None = Field(default=None, unique=True)
    """The provider's own identifier, by which imports refer to the center."""
    name: str = Field(index=True)
    address_text: str
    phone: str
    lat: float
    lng: float
    time_zone: str = Field(index=True)
    services: list[CenterService] = Field(sa_type=ARRAY(String))
    is_active: bool = True
    hours: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    """`OpeningHours` summarizing the templates; only `sync_schedule` writes it."""
    schedule_synced_on: date | None = Field(default=None, index=True)
    """The UTC date of the last `sync_schedule`."""


class OpeningTemplate(Record, table=True):
    """A weekly opening period in the center's zone, divided into slots of equal duration."""

    __tablename__ = "opening_templates"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 1 AND 7", name="weekday"),
        CheckConstraint("opens_at < closes_at", name="period"),
        CheckConstraint("slot_duration_min > 0 AND capacity > 0", name="slots"),
    )

    center_id: UUID = Field(foreign_key="service_centers.id", ondelete="CASCADE", index=True)
    weekday: int
    """ISO weekday: Monday is 1 and Sunday is 7."""
    opens_at: time
    closes_at: time
    slot_duration_min: int
    capacity: int


class ClosedDate(Record, table=True):
    __tablename__ = "closed_dates"
    __table_args__ = (UniqueConstraint("center_id", "closed_on"),)

    center_id: UUID = Field(foreign_key="service_centers.id", ondelete="CASCADE")
    closed_on: date


class Slot(Table, table=True):
    """Appointments refer to slots, so a slot is closed rather than deleted."""

    __tablename__ = "slots"
    __table_args__ = (
        UniqueConstraint("center_id", "starts_at"),
        CheckConstraint("booked >= 0 AND booked <= capacity", name="booked_within_capacity"),
        Index(
            "ix_slots_open",
            "center_id",
            "starts_at",
            postgresql_where=text("booked < capacity AND NOT is_closed"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    center_id: UUID = Field(foreign_key="service_centers.id")
    starts_at: datetime = Field(index=True)
    duration_min: int
    capacity: int
    booked: int = 0
    is_closed: bool = False
    """A closed slot is not offered and takes no new booking; its bookings stand."""
