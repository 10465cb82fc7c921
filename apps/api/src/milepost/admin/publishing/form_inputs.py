"""The field editor's inputs, and their conversion to and from a form's definition."""

from itertools import zip_longest
from typing import Annotated, Any
from uuid import uuid4

from pydantic import BeforeValidator

from milepost.accounts.models import ProgramType
from milepost.admin.errors import build_staff_text
from milepost.admin.fields import NOT_REQUIRED, FormField
from milepost.admin.publishing.common import SORT_ORDER_FIELD, TITLE_FIELDS, Selection
from milepost.admin.rows import RowList
from milepost.core.errors import InvalidValueError
from milepost.forms.definitions import (
    MAX_FIELD_COUNT,
    FieldDefinition,
    FieldType,
    FormContent,
    PrefillKey,
)

TYPE_LABELS = {
    FieldType.text: "Short text",
    FieldType.long_text: "Long text",
    FieldType.number: "Number",
    FieldType.date: "Date",
    FieldType.phone: "Phone number",
    FieldType.choice: "Choice from a list",
    FieldType.checkbox: "Checkbox",
    FieldType.signature: "Signature",
}
PREFILL_LABELS = {
    PrefillKey.legal_name: "Legal name",
    PrefillKey.dob: "Date of birth",
    PrefillKey.address: "Address",
    PrefillKey.licence_number: "License number",
    PrefillKey.case_number: "Case number",
    PrefillKey.phone: "Phone",
    PrefillKey.email: "Email",
}


def build_optional_field(name: str, label: str, **options: Any) -> FormField:
    return FormField(name, label, is_optional=True, is_half_width=True, **options)


CONTENT_FIELDS = [
    *TITLE_FIELDS,
    build_optional_field("body", "Terms or instructions", kind="textarea"),
    build_optional_field("body_es", "Terms or instructions in Spanish", kind="textarea"),
    SORT_ORDER_FIELD,
    FormField("is_required", "Clients must submit it to enroll", "checkbox"),
]

FIELD_ROWS = RowList(
    name="fields",
    row_label="Question",
    fields=[
        FormField("key", "Key", "hidden"),
        FormField("label", "Label", is_half_width=True),
        build_optional_field("label_es", "Label in Spanish"),
        FormField("type", "Answer type", "select", choices=TYPE_LABELS, is_half_width=True),
        FormField("required", "Answer required", "checkbox", is_half_width=True),
        FormField(
            "options",
            "Choices",
            "textarea",
            hint="One on each line.",
            is_half_width=True,
            # The input is hidden for other types, and a hidden required input blocks the form.
            attributes=NOT_REQUIRED,
        ),
        build_optional_field(
            "options_es", "Choices in Spanish", kind="textarea", hint="In the same order."
        ),
        build_optional_field("hint", "Help text"),
        build_optional_field("hint_es", "Help text in Spanish"),
        build_optional_field(
            "prefill", "Start with the client’s", kind="select", choices=PREFILL_LABELS
        ),
        build_optional_field(
            "pattern", "Format rule", hint="A regular expression: \\d{4} accepts four digits."
        ),
    ],
    new_row={"type": FieldType.text, "required": True},
)


def split_lines(text: str) -> list[str]:
    return [line.strip() for line in text.splitlines() if line.strip()]


def build_options(row: dict[str, Any]) -> list[dict[str, str | None]]:
    labels = split_lines(row.get("options", ""))
    spanish_labels = split_lines(row.get("options_es", ""))
    if spanish_labels and len(spanish_labels) != len(labels):
        message = "Give as many choices in Spanish as in English, or none."
        raise InvalidValueError(build_staff_text(message))
    return [
        {"value": label, "label": label, "label_es": spanish_label}
        for label, spanish_label in zip_longest(labels, spanish_labels)
    ]


def convert_row_to_field(row: dict[str, Any]) -> dict[str, Any]:
    """An existing field keeps its key, so that clients' drafts keep their answers."""
    options = build_options(row) if row.get("type") == FieldType.choice else []
    return {"key": f"field_{uuid4().hex[:12]}", **row, "options": options}


def convert_field_to_row(field: FieldDefinition) -> dict[str, Any]:
    has_spanish_options = any(option.label_es for option in field.options)
    spanish_labels = [option.label_es or option.label for option in field.options]
    return field.model_dump() | {
        "options": "\n".join(option.label for option in field.options),
        "options_es": "\n".join(spanish_labels) if has_spanish_options else None,
    }


def validate_row_count(rows: list[Any]) -> list[Any]:
    if not 1 <= len(rows) <= MAX_FIELD_COUNT:
        raise InvalidValueError(build_staff_text(f"Add from 1 to {MAX_FIELD_COUNT} questions."))
    return rows


class FormInput(FormContent):
    """One form for each of `program_types`."""

    program_type: ProgramType = ProgramType.interlock
    program_types: Selection[ProgramType]
    fields: Annotated[
        list[Annotated[FieldDefinition, BeforeValidator(convert_row_to_field)]],
        BeforeValidator(validate_row_count),
    ]

    def build_contents(self) -> list[FormContent]:
        return [
            FormContent.model_validate(self.model_dump() | {"program_type": program_type})
            for program_type in self.program_types
        ]
