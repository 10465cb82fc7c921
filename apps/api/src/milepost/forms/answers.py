"""Checks answers against a form's fields and normalizes their ordinary spellings."""

import re
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from datetime import date

import re2

from milepost.core.error_handlers import INVALID, REQUIRED, TOO_LONG
from milepost.core.errors import InvalidInputError, InvalidValueError
from milepost.core.field_types import normalize_name, normalize_phone
from milepost.core.i18n import Text, build_text
from milepost.forms.definitions import FieldDefinition, FieldType

Answers = dict[str, str | bool]

MAX_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 2000

UNCHECKED = Text(en="Check this box to continue.", es="Marque esta casilla para continuar.")
INVALID_NUMBER = Text(en="Enter a number.", es="Escriba un número.")
INVALID_DATE = Text(en="Enter a date as MM/DD/YYYY.", es="Escriba la fecha como MM/DD/AAAA.")
INVALID_CHOICE = Text(en="Choose one of the options.", es="Elija una de las opciones.")
PATTERN_MISMATCH = Text(
    en="This is not in the expected format. {hint}", es="No tiene el formato esperado. {hint}"
)


def get_max_length(field: FieldDefinition) -> int:
    return MAX_LONG_TEXT_LENGTH if field.type is FieldType.long_text else MAX_TEXT_LENGTH


def normalize_number(value: str) -> str:
    if not re.fullmatch(r"-?(([0-9]{1,3}(,[0-9]{3})+|[0-9]+)(\.[0-9]+)?|\.[0-9]+)", value):
        raise InvalidValueError(INVALID_NUMBER)
    return value.replace(",", "")


def normalize_date(value: str) -> str:
    """Return an ISO date for `value`, which is ISO or month/day/year."""
    with suppress(ValueError):
        if match := re.fullmatch(r"([0-9]{1,2})[/.-]([0-9]{1,2})[/.-]([0-9]{4})", value):
            month, day, year = map(int, match.groups())
            return date(year, month, day).isoformat()
        return date.fromisoformat(value).isoformat()
    raise InvalidValueError(INVALID_DATE)


NORMALIZER_BY_TYPE: dict[FieldType, Callable[[str], str]] = {
    FieldType.number: normalize_number,
    FieldType.date: normalize_date,
    FieldType.phone: normalize_phone,
    FieldType.signature: normalize_name,
}


def normalize_checkbox_answer(field: FieldDefinition, value: str | bool) -> bool:
    if field.required and value is not True:
        raise InvalidValueError(UNCHECKED)
    return value is True


def normalize_text_answer(field: FieldDefinition, value: str | bool) -> str:
    if isinstance(value, bool):
        raise InvalidValueError(INVALID)
    if not value:
        if field.required:
            raise InvalidValueError(REQUIRED)
        return ""
    if len(value) > get_max_length(field):
        raise InvalidValueError(TOO_LONG.format(max_length=get_max_length(field)))
    if field.type is FieldType.choice and all(option.value != value for option in field.options):
        raise InvalidValueError(INVALID_CHOICE)
    answer = NORMALIZER_BY_TYPE.get(field.type, str)(value)
    if field.pattern and not re2.fullmatch(field.pattern, answer):
        message = PATTERN_MISMATCH.format(hint=build_text(field.hint or "", field.hint_es))
        raise InvalidValueError(Text(en=message.en.strip(), es=message.es.strip()))
    return answer


def normalize_answers(
    fields: Sequence[FieldDefinition], answers: Mapping[str, str | bool]
) -> Answers:
    """Return one answer per field, or raise with a message for each invalid one."""
    normalized_answers: Answers = {}
    errors: dict[str, Text] = {}
    for field in fields:
        is_checkbox = field.type is FieldType.checkbox
        normalize_answer = normalize_checkbox_answer if is_checkbox else normalize_text_answer
        try:
            normalized_answers[field.key] = normalize_answer(field, answers.get(field.key, ""))
        except InvalidValueError as error:
            errors[f"answers.{field.key}"] = error.message
    if errors:
        raise InvalidInputError(errors)
    return normalized_answers
