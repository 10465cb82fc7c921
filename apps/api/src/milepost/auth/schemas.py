import re
from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, StringConstraints, model_validator

from milepost.core.errors import InvalidValueError
from milepost.core.field_types import EmailAddress, PhoneNumber, ShortText
from milepost.core.i18n import Language, Text
from milepost.core.schemas import Schema

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128

PASSWORD_TOO_SHORT = Text(
    en=f"Use at least {MIN_PASSWORD_LENGTH} characters.",
    es=f"Use al menos {MIN_PASSWORD_LENGTH} caracteres.",
)
ONE_CONTACT_REQUIRED = Text(
    en="Enter either a phone number or an email address.",
    es="Escriba un teléfono o un correo electrónico.",
)


def validate_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidValueError(PASSWORD_TOO_SHORT)
    return password


Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, AfterValidator(validate_password_length)]
Code = Annotated[
    str, StringConstraints(max_length=20), AfterValidator(lambda code: re.sub(r"[\s-]", "", code))
]


class Contact(Schema):
    """Exactly one of `phone` and `email`."""

    phone: PhoneNumber | None = None
    email: EmailAddress | None = None

    @model_validator(mode="after")
    def validate_one_contact(self) -> Self:
        if (self.phone is None) == (self.email is None):
            raise InvalidValueError(ONE_CONTACT_REQUIRED)
        return self

    @property
    def destination(self) -> str:
        return str(self.phone or self.email)


class ContactProof(Contact):
    code: Code


class CodeSignIn(ContactProof):
    new_password: NewPassword | None = None
    dob: date | None = None
    create_user: bool = True
    """If false, an unknown contact answers `user_not_found` and the code stays valid."""
    device_name: ShortText | None = None


class PasswordSignIn(Schema):
    email: EmailAddress
    password: Password
    device_name: ShortText | None = None


class SessionRead(Schema):
    token: str
    user_id: UUID


class PasswordProof(Schema):
    password: Password


class PasswordChange(Schema):
    new_password: NewPassword


class UserRead(Schema):
    id: UUID
    email: str | None
    phone: str | None
    language: Language
    has_password: bool
    created_at: datetime
    deletion_requested_at: datetime | None


class LanguageChange(Schema):
    language: Language
