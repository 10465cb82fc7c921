from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from milepost.accounts.models import ProgramType
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import (
    AdultBirthDate,
    EmailAddress,
    PersonName,
    PhoneNumber,
    ShortText,
    StateCode,
    TimeZone,
    normalize_identifier,
)
from milepost.core.i18n import Text
from milepost.core.schemas import Schema

INVALID_LICENCE_LAST4 = Text(
    en="Enter the last 4 characters of the license.",
    es="Escriba los últimos 4 caracteres de la licencia.",
)


def normalize_licence_last4(value: str) -> str:
    last4 = normalize_identifier(value)
    if len(last4) != 4:
        raise InvalidValueError(INVALID_LICENCE_LAST4)
    return last4


LicenceLast4 = Annotated[
    str, StringConstraints(max_length=20), AfterValidator(normalize_licence_last4)
]


class AccountLink(Schema):
    account_number: ShortText
    licence_last4: LicenceLast4


class HolderDetails(Schema):
    holder_name: PersonName
    holder_dob: AdultBirthDate | None = None
    licence_last4: LicenceLast4
    contact_email: EmailAddress | None = None
    contact_phone: PhoneNumber | None = None


class WalkInAccount(HolderDetails):
    program_type: ProgramType
    region: StateCode
    time_zone: TimeZone
