from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints

from milepost.core.schemas import Schema
from milepost.forms.answers import MAX_LONG_TEXT_LENGTH
from milepost.forms.definitions import MAX_FIELD_COUNT, FieldType
from milepost.forms.models import SubmissionStatus

AnswerKey = Annotated[str, StringConstraints(max_length=50)]
Answer = Annotated[str, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH)] | StrictBool


class FormAnswers(Schema):
    account_id: UUID
    answers: dict[AnswerKey, Answer] = Field(max_length=MAX_FIELD_COUNT)


class FormOption(Schema):
    value: str
    label: str


class FormField(Schema):
    key: str
    type: FieldType
    label: str
    hint: str | None
    required: bool
    pattern: str | None
    max_length: int
    options: list[FormOption]


class FormRead(Schema):
    """A form as one account sees it: the version it submitted, or else the current one."""

    id: UUID
    series_id: UUID
    version: int
    title: str
    body: str | None
    is_required: bool
    fields: list[FormField]
    answers: dict[str, str | bool]
    """The saved answers, over those prefilled from the profile."""
    status: SubmissionStatus | None
    submitted_at: datetime | None
    is_editable: bool
