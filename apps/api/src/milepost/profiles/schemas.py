from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from milepost.core.errors import InvalidValueError
from milepost.core.field_types import AdultBirthDate, PersonName, ShortText, StateCode, ZipCode
from milepost.core.i18n import Text
from milepost.core.schemas import Schema
from milepost.profiles.models import ChangeRequestStatus, IdentityField

ONE_VALUE_REQUIRED = Text(
    en="Enter either a name or a date of birth.", es="Escriba un nombre o una fecha de nacimiento."
)


class AddressUpdate(Schema):
    address_line: ShortText
    city: ShortText
    region: StateCode
    postcode: ZipCode


class ChangeRequestCreate(Schema):
    """Exactly one of `legal_name` and `dob`."""

    legal_name: PersonName | None = None
    dob: AdultBirthDate | None = None
    reason: Annotated[str, StringConstraints(max_length=200)] | None = None

    @model_validator(mode="after")
    def validate_one_value(self) -> Self:
        if (self.legal_name is None) == (self.dob is None):
            raise InvalidValueError(ONE_VALUE_REQUIRED)
        return self

    @property
    def field(self) -> IdentityField:
        return IdentityField.legal_name if self.dob is None else IdentityField.dob


class ChangeRequestRead(Schema):
    id: UUID
    field: IdentityField
    legal_name: str | None
    dob: date | None
    status: ChangeRequestStatus
    decline_reason: str | None
    created_at: datetime
    reviewed_at: datetime | None


class ProfileRead(Schema):
    """A field is null until enrollment, a linked account or the client supplies it."""

    legal_name: str | None
    dob: date | None
    address_line: str | None
    city: str | None
    region: str | None
    postcode: str | None
    licence_last4: str | None
    case_number: str | None
    change_requests: list[ChangeRequestRead]
    """The latest request for each field, while it is pending or was reviewed recently."""
