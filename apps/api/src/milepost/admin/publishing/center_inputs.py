"""The inputs of a center and of its weekly hours."""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import time
from typing import Annotated, Any

from pydantic import BeforeValidator, Field

from milepost.admin.errors import build_staff_text
from milepost.admin.fields import TIME_ZONE_CHOICES, FormField, build_choices
from milepost.admin.publishing.common import Selection
from milepost.admin.rows import RowList
from milepost.centers.models import CenterService, OpeningTemplate
from milepost.centers.schemas import CenterInput, TemplateInput, Weekday
from milepost.core.errors import InvalidValueError
from milepost.core.schemas import Schema

MAX_PERIOD_COUNT = 30
COORDINATES_PATTERN = re.compile(
    r"\(?(?P<lat>-?\d{1,2}\.\d+)°? ?(?P<lat_hemisphere>[NS])?[,\s]+"
    r"(?P<lng>-?\d{1,3}\.\d+)°? ?(?P<lng_hemisphere>[EW])?\)?"
)
# Guam, the Northern Marianas and the western Aleutians have positive longitudes.
MIN_EASTERN_LONGITUDE = 144

WEEKDAY_LABELS = dict(enumerate(["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"], start=1))

CENTER_FIELDS = [
    FormField("name", "Name", is_half_width=True),
    FormField("phone", "Phone", "tel", is_half_width=True),
    FormField("address_text", "Address", hint="Street, city, state and ZIP code."),
    FormField(
        "coordinates",
        "Map coordinates",
        hint="Right-click the entrance in a map app and copy them, like 32.7969, -96.8013.",
        is_half_width=True,
    ),
    FormField("time_zone", "Time zone", "select", choices=TIME_ZONE_CHOICES, is_half_width=True),
    FormField(
        "services",
        "Services",
        "checkboxes",
        choices=build_choices(*CenterService),
        is_half_width=True,
    ),
    FormField(
        "external_code",
        "Center code",
        hint="Your own code for it. Imports refer to the center by this.",
        is_optional=True,
        is_half_width=True,
    ),
    FormField(
        "is_active",
        "Show in the app and take bookings",
        "checkbox",
        hint="Hiding a center keeps the visits already booked there.",
    ),
]

PERIOD_ROWS = RowList(
    name="periods",
    row_label="Period",
    fields=[
        FormField("weekdays", "Days", "checkboxes", choices=WEEKDAY_LABELS),
        FormField("opens_at", "Opens", "time"),
        FormField("closes_at", "Closes", "time"),
        FormField("slot_duration_min", "Minutes per visit", "number"),
        FormField("capacity", "Clients at a time", "number"),
    ],
    new_row={"opens_at": "09:00", "closes_at": "17:00", "slot_duration_min": 60, "capacity": 1},
)


def parse_degrees(number: str, hemisphere: str | None) -> float:
    return -abs(float(number)) if hemisphere in ("S", "W") else float(number)


def parse_coordinates(text: str) -> tuple[float, float]:
    match = COORDINATES_PATTERN.fullmatch(text.strip().upper().replace("\N{MINUS SIGN}", "-"))
    if match is None:
        message = "Enter the latitude, then the longitude, like 32.7969, -96.8013."
        raise InvalidValueError(build_staff_text(message))
    lat = parse_degrees(match["lat"], match["lat_hemisphere"])
    lng = parse_degrees(match["lng"], match["lng_hemisphere"])
    if not (-15 <= lat <= 72 and (-180 <= lng <= -64 or MIN_EASTERN_LONGITUDE <= lng <= 180)):
        message = "That is outside the US. Latitude comes first, and longitude has a minus sign."
        raise InvalidValueError(build_staff_text(message))
    return lat, lng


class CenterFormInput(CenterInput):
    """Takes `lat` and `lng` from one input, as map apps copy them."""

    lat: float = 0
    lng: float = 0
    coordinates: Annotated[tuple[float, float], BeforeValidator(parse_coordinates)]
    services: Selection[CenterService]

    def build_details(self) -> CenterInput:
        lat, lng = self.coordinates
        return CenterInput.model_validate(self.model_dump() | {"lat": lat, "lng": lng})


class PeriodInput(TemplateInput):
    """One template for each of `weekdays`."""

    weekday: Weekday = 1
    weekdays: Selection[Weekday]

    def build_templates(self) -> list[TemplateInput]:
        return [
            TemplateInput.model_validate(self.model_dump() | {"weekday": weekday})
            for weekday in self.weekdays
        ]


class WeekInput(Schema):
    periods: list[PeriodInput] = Field(max_length=MAX_PERIOD_COUNT)


def group_templates(templates: Sequence[OpeningTemplate]) -> list[dict[str, Any]]:
    """Return one row of `PERIOD_ROWS` for the templates that differ only in weekday."""
    weekdays_by_period: dict[tuple[time, time, int, int], list[int]] = defaultdict(list)
    for template in templates:
        hours = (template.opens_at, template.closes_at)
        period = (*hours, template.slot_duration_min, template.capacity)
        weekdays_by_period[period].append(template.weekday)
    return [
        {
            "weekdays": weekdays,
            "opens_at": f"{opens_at:%H:%M}",
            "closes_at": f"{closes_at:%H:%M}",
            "slot_duration_min": duration_min,
            "capacity": capacity,
        }
        for (opens_at, closes_at, duration_min, capacity), weekdays in weekdays_by_period.items()
    ]
