import pytest
from pydantic import ValidationError

from milepost.core.errors import InvalidInputError
from milepost.forms.answers import normalize_answers
from milepost.forms.definitions import FieldDefinition, FormContent

OPTIONS = [{"value": "key", "label": "Key"}, {"value": "button", "label": "Button"}]


def build_field(field_type, **overrides):
    options = OPTIONS if field_type == "choice" else []
    values = {"key": "answer", "type": field_type, "label": "Answer", "options": options}
    return FieldDefinition.model_validate(values | overrides)


def get_error_message(field, value):
    with pytest.raises(InvalidInputError) as error:
        normalize_answers([field], {"answer": value})
    return error.value.fields["answers.answer"].en


@pytest.mark.parametrize(
    ("field_type", "value", "expected"),
    [
        ("number", "12,500.5", "12500.5"),
        ("date", "1/5/1990", "1990-01-05"),
        ("date", "1990-01-01", "1990-01-01"),
        ("phone", "+1 (214) 555-0142", "+12145550142"),
        ("signature", "José  O’Neil-Núñez", "José O’Neil-Núñez"),
        ("choice", "button", "button"),
        ("long_text", "First line\nSecond line", "First line\nSecond line"),
        ("checkbox", True, True),
    ],
)
def test_ordinary_spelling_is_normalized(field_type, value, expected):
    assert normalize_answers([build_field(field_type)], {"answer": value}) == {"answer": expected}


@pytest.mark.parametrize(
    ("field_type", "value", "expected_message"),
    [
        ("text", "", "This is required."),
        ("text", "x" * 201, "Use at most 200 characters."),
        ("text", True, "This is not valid."),
        ("number", "1,5", "Enter a number."),
        ("date", "02/30/2020", "Enter a date as MM/DD/YYYY."),
        ("phone", "555-0142", "Enter a 10-digit US phone number."),
        ("choice", "crank", "Choose one of the options."),
        ("checkbox", "true", "Check this box to continue."),
        ("signature", "--", "Enter a name."),
    ],
)
def test_invalid_answer_names_the_cause(field_type, value, expected_message):
    assert get_error_message(build_field(field_type), value) == expected_message


def test_optional_fields_may_be_left_out():
    fields = [
        build_field("date", required=False),
        build_field("checkbox", key="box", required=False),
    ]

    assert normalize_answers(fields, {"unknown": "x"}) == {"answer": "", "box": False}


def test_pattern_must_match_the_whole_answer():
    field = build_field("text", pattern=r"\d{4}", hint="Four digits.")

    assert get_error_message(field, "20188").endswith("Four digits.")


def test_pattern_with_nested_repetition_terminates():
    field = build_field("long_text", pattern="(a+)+b")

    assert get_error_message(field, "a" * 2000) == "This is not in the expected format."


@pytest.mark.parametrize(
    ("field_type", "overrides"),
    [
        ("text", {"pattern": "(unclosed"}),
        ("choice", {"options": OPTIONS[:1]}),
        ("signature", {"prefill": "legal_name"}),
    ],
)
def test_unusable_field_definition_is_refused(field_type, overrides):
    with pytest.raises(ValidationError):
        build_field(field_type, **overrides)


def test_duplicate_field_keys_are_refused():
    with pytest.raises(ValidationError, match="different key"):
        FormContent(program_type="mobile", title="Intake", fields=[build_field("text")] * 2)
