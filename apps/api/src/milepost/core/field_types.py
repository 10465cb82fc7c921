"""Input types that accept a value in its ordinary spellings and normalize it."""

import re
import unicodedata
from datetime import date
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
from dateutil.relativedelta import relativedelta
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from milepost.core.clock import get_local_date
from milepost.core.errors import InvalidValueError
from milepost.core.i18n import Text
from milepost.core.states import find_state_code

US_CALLING_REGIONS = ("US", "PR", "VI", "GU", "AS", "MP")

MIN_AGE, MAX_AGE = 18, 120
# Nobody in a US state turns 18 before this zone's date says so.
LAST_STATE_TIME_ZONE = "Pacific/Honolulu"

INVALID_PHONE = Text(
    en="Enter a 10-digit US phone number.", es="Escriba un teléfono de EE. UU. de 10 dígitos."
)
INVALID_EMAIL = Text(
    en="Enter an email address like name@example.com.",
    es="Escriba un correo como nombre@example.com.",
)
INVALID_ZIP_CODE = Text(en="Enter a 5-digit ZIP code.", es="Escriba un código postal de 5 dígitos.")
INVALID_STATE = Text(
    en="Enter a two-letter state or its full name, like TX or Texas.",
    es="Escriba las dos letras del estado, como TX.",
)
INVALID_NAME = Text(en="Enter a name.", es="Escriba un nombre.")
UNDERAGE = Text(en="You must be 18 or older.", es="Debe tener 18 años o más.")
IMPLAUSIBLE_DOB = Text(en="Check the year.", es="Revise el año.")
INVALID_TIME_ZONE = Text(
    en="Enter a time zone like America/Chicago.",
    es="Escriba una zona horaria como America/Chicago.",
)


def normalize_phone(value: str) -> str:
    """Return `value` in E.164."""
    try:
        number = phonenumbers.parse(value, "US")
    except phonenumbers.NumberParseException as error:
        raise InvalidValueError(INVALID_PHONE) from error
    if not any(
        phonenumbers.is_valid_number_for_region(number, code) for code in US_CALLING_REGIONS
    ):
        raise InvalidValueError(INVALID_PHONE)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)


def normalize_email(value: str) -> str:
    try:
        email = validate_email(value.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidValueError(INVALID_EMAIL) from error
    return (email.ascii_email or email.normalized).lower()


def normalize_zip_code(value: str) -> str:
    """Return the first five digits of a ZIP or ZIP+4 code."""
    match = re.fullmatch(r"([0-9]{5})[\s-]*([0-9]{4})?", value.strip())
    if match is None:
        raise InvalidValueError(INVALID_ZIP_CODE)
    return match[1]


def normalize_state(value: str) -> str:
    state_code = find_state_code(value)
    if state_code is None:
        raise InvalidValueError(INVALID_STATE)
    return state_code


def normalize_name(value: str) -> str:
    name = " ".join(unicodedata.normalize("NFC", value).split())
    if not any(character.isalpha() for character in name):
        raise InvalidValueError(INVALID_NAME)
    return name


def normalize_identifier(value: str) -> str:
    """Return the letters and digits of an account or license number, in upper case."""
    return re.sub(r"[^0-9A-Z]", "", value.upper())


def validate_adult(dob: date) -> date:
    age = relativedelta(get_local_date(LAST_STATE_TIME_ZONE), dob).years
    if age < MIN_AGE:
        raise InvalidValueError(UNDERAGE)
    if age > MAX_AGE:
        raise InvalidValueError(IMPLAUSIBLE_DOB)
    return dob


get_time_zone_names = cache(available_timezones)


def validate_time_zone(value: str) -> str:
    if value not in get_time_zone_names():
        raise InvalidValueError(INVALID_TIME_ZONE)
    return value


PhoneNumber = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_phone)]
EmailAddress = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
ZipCode = Annotated[str, StringConstraints(max_length=20), AfterValidator(normalize_zip_code)]
StateCode = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_state)]
PersonName = Annotated[str, StringConstraints(max_length=200), AfterValidator(normalize_name)]
AdultBirthDate = Annotated[date, AfterValidator(validate_adult)]
ShortText = Annotated[str, StringConstraints(min_length=1, max_length=200)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
