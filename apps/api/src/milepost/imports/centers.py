"""Creates centers with their weekly hours. A center that exists is never changed."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Annotated

from pydantic import ValidationError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.centers import publishing
from milepost.centers.models import CenterService, ServiceCenter
from milepost.centers.schemas import PERIOD_TOO_SHORT, CenterInput, TemplateInput
from milepost.core.field_types import normalize_state
from milepost.imports import values
from milepost.imports.account_numbers import build_unpadded_key
from milepost.imports.columns import Column, Row
from milepost.imports.dates import OpeningPeriod, parse_opening_periods
from milepost.imports.errors import InvalidCellError
from milepost.imports.importer import Importer

DEFAULT_SLOT_MINUTES = 60
WEEKDAY_FIELDS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
# Guam and the Northern Marianas are the only US regions east of the prime meridian.
EASTERN_HEMISPHERE_STATES = {"GU", "MP"}
AMBIGUOUS_ARIZONA_ZONE = (
    "Most of Arizona has no daylight saving time. Enter Arizona, or America/Denver for a center "
    "that changes its clocks."
)

CENTER_CODE_COLUMN = Column("Center code", values.parse_identifier, ("Center ID", "Code"))

parse_service = values.build_choice_parser(
    {
        "Installation": CenterService.install,
        "Install": CenterService.install,
        "Calibration": CenterService.calibrate,
        "Calibrate": CenterService.calibrate,
        "Removal": CenterService.remove,
        "Remove": CenterService.remove,
    }
)

Periods = tuple[OpeningPeriod, ...]


def parse_services(text: str) -> list[CenterService]:
    names = [name for name in re.findall(r"\w+", text.lower()) if name != "and"]
    services = set(CenterService if names == ["all"] else map(parse_service, names or [text]))
    return [service for service in CenterService if service in services]


def validate_time_zone_name(text: str) -> str:
    """Keep the spelling, since "Mountain" is ambiguous in Arizona and "America/Denver" is not."""
    values.parse_time_zone(text)
    return text


@dataclass(kw_only=True)
class CenterRow(Row):
    center_code: Annotated[str, CENTER_CODE_COLUMN]
    name: Annotated[str, Column("Name", str, ("Center name",))]
    street: Annotated[str, Column("Address", str, ("Street", "Street address"))]
    city: Annotated[str, Column("City", str)]
    state: Annotated[str, Column("State", normalize_state)]
    zip_code: Annotated[str, Column("ZIP code", values.parse_zip_code, ("ZIP", "Postal code"))]
    phone: Annotated[str, Column("Phone", values.parse_phone, ("Phone number",))]
    lat: Annotated[float, Column("Latitude", values.build_decimal_parser(-15, 72), ("Lat",))]
    lng: Annotated[
        float, Column("Longitude", values.build_decimal_parser(-180, 180), ("Lng", "Lon", "Long"))
    ]
    time_zone_name: Annotated[str, Column("Time zone", validate_time_zone_name)]
    services: Annotated[list[CenterService], Column("Services", parse_services)]
    monday: Annotated[Periods, Column("Monday", parse_opening_periods, ("Mon",))] = ()
    tuesday: Annotated[Periods, Column("Tuesday", parse_opening_periods, ("Tue",))] = ()
    wednesday: Annotated[Periods, Column("Wednesday", parse_opening_periods, ("Wed",))] = ()
    thursday: Annotated[Periods, Column("Thursday", parse_opening_periods, ("Thu",))] = ()
    friday: Annotated[Periods, Column("Friday", parse_opening_periods, ("Fri",))] = ()
    saturday: Annotated[Periods, Column("Saturday", parse_opening_periods, ("Sat",))] = ()
    sunday: Annotated[Periods, Column("Sunday", parse_opening_periods, ("Sun",))] = ()
    slot_duration_min: Annotated[
        int, Column("Slot minutes", values.build_integer_parser(10, 480))
    ] = DEFAULT_SLOT_MINUTES
    capacity: Annotated[
        int, Column("Visits per slot", values.build_integer_parser(1, 1000), ("Capacity",))
    ] = 1

    def __post_init__(self) -> None:
        if self.lng > 0 and self.state not in EASTERN_HEMISPHERE_STATES:
            raise InvalidCellError("lng", f"A longitude in {self.state} needs a minus sign.")
        self.time_zone = values.parse_time_zone(self.time_zone_name)
        is_iana_name = self.time_zone_name.lower() == self.time_zone.lower()
        if (self.state, self.time_zone) == ("AZ", "America/Denver") and not is_iana_name:
            raise InvalidCellError("time_zone_name", AMBIGUOUS_ARIZONA_ZONE)
        self.address_text = f"{self.street}, {self.city}, {self.state} {self.zip_code}"
        if len(self.address_text) > values.MAX_TEXT_LENGTH:
            message = f"The whole address can have at most {values.MAX_TEXT_LENGTH} characters."
            raise InvalidCellError("street", message)
        self.templates = [
            self._build_template(field_name, period)
            for field_name in WEEKDAY_FIELDS
            for period in getattr(self, field_name)
        ]

    def _build_template(self, field_name: str, period: OpeningPeriod) -> TemplateInput:
        try:
            return TemplateInput(
                weekday=WEEKDAY_FIELDS.index(field_name) + 1,
                opens_at=period[0],
                closes_at=period[1],
                slot_duration_min=self.slot_duration_min,
                capacity=self.capacity,
            )
        except ValidationError as error:
            raise InvalidCellError(field_name, PERIOD_TOO_SHORT.en) from error


async def load_centers(session: AsyncSession) -> dict[str, ServiceCenter]:
    """Return the centers that have a code, by `build_unpadded_key` of it."""
    statement = select(ServiceCenter).where(col(ServiceCenter.external_code).is_not(None))
    centers: Iterable[ServiceCenter] = await session.exec(statement)
    return {build_unpadded_key(str(center.external_code)): center for center in centers}


class CenterImporter(Importer[CenterRow]):
    row_type = CenterRow
    key_field = "center_code"
    total_labels = ("With weekly hours", "Without hours")

    def build_key(self, row: CenterRow) -> str:
        return build_unpadded_key(row.center_code)

    async def load_batch(self, rows: Sequence[CenterRow]) -> None:
        self._centers = await load_centers(self.session)

    def is_new(self, row: CenterRow) -> bool:
        return self.build_key(row) not in self._centers

    def measure_row(self, row: CenterRow) -> Mapping[str, int]:
        return {"With weekly hours" if row.templates else "Without hours": 1}

    async def write_batch(self, rows: Sequence[CenterRow]) -> None:
        for row in rows:
            details = CenterInput.model_validate(vars(row) | {"external_code": row.center_code})
            center = await publishing.create_center(self.session, details=details)
            await publishing.replace_templates(
                self.session, center_id=center.id, templates=row.templates
            )
