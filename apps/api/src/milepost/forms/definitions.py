"""The shape of a form as staff write it."""

from enum import StrEnum
from typing import Annotated, Self

import re2
from pydantic import AfterValidator, Field, StringConstraints, model_validator

from milepost.accounts.models import ProgramType
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import ShortText
from milepost.core.i18n import Text
from milepost.core.schemas import Schema
from milepost.forms.models import FormDefinition

MAX_FIELD_COUNT = 50

INVALID_PATTERN = Text(
    en="Enter a valid RE2 pattern. Lookarounds and backreferences are not supported.",
    es="Escriba un patrón RE2 válido, sin aserciones ni referencias inversas.",
)
INVALID_OPTIONS = Text(
    en="A choice field needs at least two options with different values.",
    es="Un campo de opciones necesita al menos dos opciones con valores distintos.",
)
INVALID_PREFILL = Text(
    en="A choice, checkbox or signature cannot be prefilled.",
    es="Una opción, casilla o firma no se puede completar de antemano.",
)
DUPLICATE_KEYS = Text(
    en="Give each field a different key.", es="Asigne una clave distinta a cada campo."
)


class FieldType(StrEnum):
    text = "text"
    long_text = "long_text"
    number = "number"
    date = "date"
    phone = "phone"
    choice = "choice"
    checkbox = "checkbox"
    signature = "signature"


class PrefillKey(StrEnum):
    legal_name = "legal_name"
    dob = "dob"
    address = "address"
    licence_number = "licence_number"
    case_number = "case_number"
    phone = "phone"
    email = "email"


def validate_pattern(pattern: str) -> str:
    try:
        re2.compile(pattern)
    except re2.error as error:
        raise InvalidValueError(INVALID_PATTERN) from error
    return pattern


FieldKey = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]{0,49}$")]
Label = Annotated[str, StringConstraints(min_length=1, max_length=500)]
Body = Annotated[str, StringConstraints(min_length=1, max_length=20_000)]


class OptionDefinition(Schema):
    value: ShortText
    label: ShortText
    label_es: ShortText | None = None


class FieldDefinition(Schema):
    key: FieldKey
    type: FieldType
    label: Label
    label_es: Label | None = None
    hint: ShortText | None = None
    hint_es: ShortText | None = None
    required: bool = True
    pattern: Annotated[ShortText, AfterValidator(validate_pattern)] | None = None
    """Must match the whole normalized answer. RE2 runs it in linear time."""
    options: list[OptionDefinition] = Field(default=[], max_length=60)
    prefill: PrefillKey | None = None

    @model_validator(mode="after")
    def validate_type_settings(self) -> Self:
        value_count = len({option.value for option in self.options})
        if self.type is FieldType.choice and value_count < max(2, len(self.options)):
            raise InvalidValueError(INVALID_OPTIONS)
        needs_client_input = self.type in (
            FieldType.choice,
            FieldType.checkbox,
            FieldType.signature,
        )
        if needs_client_input and self.prefill is not None:
            raise InvalidValueError(INVALID_PREFILL)
        return self


def validate_unique_keys(fields: list[FieldDefinition]) -> list[FieldDefinition]:
    if len({field.key for field in fields}) < len(fields):
        raise InvalidValueError(DUPLICATE_KEYS)
    return fields


class FormContent(Schema):
    program_type: ProgramType
    title: ShortText
    title_es: ShortText | None = None
    body: Body | None = None
    body_es: Body | None = None
    fields: Annotated[
        list[FieldDefinition],
        Field(min_length=1, max_length=MAX_FIELD_COUNT),
        AfterValidator(validate_unique_keys),
    ]
    is_required: bool = True
    sort_order: int = Field(default=0, ge=0, le=1000)


def parse_fields(form: FormDefinition) -> list[FieldDefinition]:
    return [FieldDefinition.model_validate(field) for field in form.fields]
