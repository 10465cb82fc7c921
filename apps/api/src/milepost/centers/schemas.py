from datetime import date, datetime, time
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from milepost.centers.models import CenterService
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import PhoneNumber, ShortText, TimeZone
from milepost.core.i18n import Text
from milepost.core.schemas import Schema

PERIOD_TOO_SHORT = Text(
    en="The closing time must be at least one slot after the opening time.",
    es="La hora de cierre debe ser al menos un turno después de la de apertura.",
)

Weekday = Annotated[int, Field(ge=1, le=7, description="ISO weekday: Monday is 1")]


class OpeningHours(Schema):
    weekdays: list[Weekday]
    opens_at: time
    closes_at: time


class CenterSummary(Schema):
    id: UUID
    name: str
    address_text: str
    phone: str
    lat: float
    lng: float
    time_zone: str


class CenterRead(CenterSummary):
    services: list[CenterService]
    hours: list[OpeningHours]
    closed_dates: list[date]
    open_slot_count: int
    earliest_slot_at: datetime | None


class SlotRead(Schema):
    id: UUID
    center_id: UUID
    starts_at: datetime
    duration_min: int
    capacity: int
    booked: int
    is_available: bool


class CenterInput(Schema):
    external_code: ShortText | None = None
    name: ShortText
    address_text: ShortText
    phone: PhoneNumber
    lat: float = Field(ge=-85, le=85)
    lng: float = Field(ge=-180, le=180)
    time_zone: TimeZone
    services: list[CenterService] = Field(min_length=1)
    is_active: bool = True


class TemplateInput(Schema):
    weekday: Weekday
    opens_at: time
    closes_at: time
    slot_duration_min: int = Field(ge=10, le=480)
    capacity: int = Field(ge=1, le=1000)

    @model_validator(mode="after")
    def require_room_for_slot(self) -> Self:
        opens_at = datetime.combine(date.min, self.opens_at)
        closes_at = datetime.combine(date.min, self.closes_at)
        if (closes_at - opens_at).total_seconds() < self.slot_duration_min * 60:
            raise InvalidValueError(PERIOD_TOO_SHORT)
        return self
