from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from milepost.accounts.models import ProgramType
from milepost.accounts.schemas import AccountRead
from milepost.appointments.schemas import AppointmentRead, ReminderSettings
from milepost.centers.schemas import CenterSummary
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import (
    AdultBirthDate,
    PersonName,
    ShortText,
    StateCode,
    ZipCode,
    normalize_identifier,
)
from milepost.core.i18n import Text
from milepost.core.schemas import Schema
from milepost.enrollment.models import EnrollmentStep

LICENCE_TOO_SHORT = Text(
    en="Enter the full number on your license or state ID.",
    es="Escriba el número completo de su licencia o identificación estatal.",
)


def normalize_licence_number(value: str) -> str:
    licence_number = normalize_identifier(value)
    if len(licence_number) < 4:
        raise InvalidValueError(LICENCE_TOO_SHORT)
    return licence_number


class PersonalDetails(Schema):
    legal_name: PersonName
    dob: AdultBirthDate
    address_line: ShortText
    city: ShortText
    region: StateCode
    postcode: ZipCode
    licence_number: Annotated[
        str, StringConstraints(max_length=40), AfterValidator(normalize_licence_number)
    ]
    case_number: Annotated[str, StringConstraints(max_length=60)] | None = None


class SavedDetails(Schema):
    legal_name: str
    dob: date | None
    address_line: str | None
    city: str | None
    region: str | None
    postcode: str | None
    licence_number: str | None
    case_number: str | None


class ProgramChoice(Schema):
    program_type: ProgramType


class EnrollmentProgress(Schema):
    account_id: UUID
    step: EnrollmentStep
    center_id: UUID | None = None
    slot_id: UUID | None = None
    reminders: ReminderSettings | None = None


class MissingItem(Schema):
    step: EnrollmentStep
    label: str


class DraftRead(EnrollmentProgress):
    program_type: ProgramType
    center: CenterSummary | None
    missing_items: list[MissingItem]


class EnrollmentRead(Schema):
    draft: DraftRead | None
    details: SavedDetails | None
    is_identity_locked: bool
    """An existing client changes name and date of birth by request, not by enrolling again."""


class EnrollmentSubmission(ReminderSettings):
    account_id: UUID
    slot_id: UUID


class EnrollmentResult(Schema):
    account: AccountRead
    appointment: AppointmentRead
