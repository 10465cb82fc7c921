"""The inputs of a form, and the value types that only staff forms need."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import KW_ONLY, dataclass, field
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BeforeValidator
from starlette.datastructures import FormData, UploadFile

from milepost.admin.errors import build_staff_text
from milepost.billing.models import MAX_PAYMENT_CENTS
from milepost.core.errors import InvalidValueError
from milepost.core.i18n import format_money

FieldKind = Literal[
    "text",
    "textarea",
    "email",
    "tel",
    "password",
    "code",
    "number",
    "money",
    "date",
    "time",
    "datetime-local",
    "select",
    "radio",
    "checkbox",
    "checkboxes",
    "file",
    "hidden",
]

DOLLARS_PATTERN = re.compile(r"\$?\s*((\d{1,3}(,\d{3}){1,2}|\d{1,7})(\.\d{0,2})?|\.\d{1,2})")
MIN_YEAR, MAX_YEAR = 1900, 2100
NOT_REQUIRED = {"required": None}
"""The attributes of an input that is needed in some cases only, which the schema decides."""

TIME_ZONE_CHOICES = {
    "America/New_York": "Eastern",
    "America/Chicago": "Central",
    "America/Denver": "Mountain",
    "America/Phoenix": "Arizona",
    "America/Los_Angeles": "Pacific",
    "America/Anchorage": "Alaska",
    "America/Adak": "Aleutian Islands",
    "Pacific/Honolulu": "Hawaii",
    "America/Puerto_Rico": "Puerto Rico and Virgin Islands",
    "Pacific/Guam": "Guam and Northern Marianas",
    "Pacific/Pago_Pago": "American Samoa",
}

# Enum values whose label is not the capitalized value.
LABELS = {
    "calibrate": "Calibration",
    "checkin": "Check-in",
    "install": "Installation",
    "no_show": "No-show",
    "pending_install": "Awaiting installation",
    "remove": "Removal",
    "sms": "Text",
    "uploaded": "In review",
    "voice": "Call",
}


@dataclass(frozen=True)
class FormField:
    """`name` is the schema's field name. The schema, not this class, holds the rules."""

    name: str
    label: str
    kind: FieldKind = "text"
    _: KW_ONLY
    hint: str | None = None
    choices: Mapping[Any, str] = field(default_factory=dict)
    is_optional: bool = False
    is_half_width: bool = False
    autocomplete: str = "off"
    attributes: Mapping[str, object] = field(default_factory=dict)
    """Further HTML attributes of the input."""


def read_values(form_data: FormData, fields: Sequence[FormField]) -> dict[str, Any]:
    """Blank inputs are left out, so that the schema applies its default or reports them."""
    values: dict[str, Any] = {}
    for form_field in fields:
        name, value = form_field.name, form_data.get(form_field.name, "")
        if form_field.kind == "checkbox":
            values[name] = name in form_data
        elif form_field.kind == "checkboxes":
            values[name] = form_data.getlist(name)
        elif isinstance(value, UploadFile):
            if value.filename and form_field.kind == "file":
                values[name] = value
        elif value.strip():
            # Browsers send each line break as CRLF, which would count as two characters.
            values[name] = value.replace("\r\n", "\n")
    return values


def get_label(value: str) -> str:
    return LABELS.get(value, value.replace("_", " ").capitalize())


def build_choices(*members: StrEnum) -> dict[str, str]:
    return {member: get_label(member) for member in members}


def parse_dollars(text: str) -> int:
    """Return the cents in an unsigned amount such as "12", "12.5" or "$1,200.50"."""
    match = DOLLARS_PATTERN.fullmatch(text.strip())
    if match is None:
        raise InvalidValueError(build_staff_text("Enter an amount in dollars, like 75.00."))
    return int(Decimal(match[1].replace(",", "")) * 100)


def format_dollars(amount_cents: int) -> str:
    """Return the value of a "money" input."""
    return f"{Decimal(amount_cents) / 100:.2f}"


def validate_price(amount_cents: int) -> int:
    if amount_cents > MAX_PAYMENT_CENTS:
        raise InvalidValueError(build_staff_text(f"Enter up to {format_money(MAX_PAYMENT_CENTS)}."))
    return amount_cents


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise InvalidValueError(build_staff_text(f"Enter a year from {MIN_YEAR} to {MAX_YEAR}."))
    return value


DollarsAsCents = Annotated[int, BeforeValidator(parse_dollars)]
Price = Annotated[DollarsAsCents, AfterValidator(validate_price)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
