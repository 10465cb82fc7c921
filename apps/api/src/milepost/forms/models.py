from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from milepost.accounts.models import ProgramType
from milepost.core.i18n import Language
from milepost.core.models import Record


class SubmissionStatus(StrEnum):
    draft = "draft"
    submitted = "submitted"


class FormDefinition(Record, table=True):
    """One version of a form. Its content never changes: an edit publishes the next version."""

    __tablename__ = "form_definitions"
    __table_args__ = (
        UniqueConstraint("series_id", "version"),
        Index(
            "ix_form_definitions_current",
            "series_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
    )

    series_id: UUID
    """Shared by all versions of the form."""
    version: int
    is_current: bool = True
    program_type: ProgramType = Field(index=True)
    title: str
    title_es: str | None = None
    body: str | None = None
    """The terms or instructions shown above the fields."""
    body_es: str | None = None
    fields: list[dict[str, Any]] = Field(sa_type=JSONB)
    """Each item is a dumped `FieldDefinition`."""
    is_required: bool = True
    sort_order: int = 0


class FormSubmission(Record, table=True):
    __tablename__ = "form_submissions"
    __table_args__ = (
        UniqueConstraint("account_id", "user_id", "series_id"),
        CheckConstraint(
            "(status = 'submitted') = (submitted_at IS NOT NULL)", name="submission_has_time"
        ),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE")
    series_id: UUID
    form_id: UUID = Field(foreign_key="form_definitions.id")
    """The version that `answers` were given to."""
    answers: dict[str, str | bool] = Field(default_factory=dict, sa_type=JSONB)
    status: SubmissionStatus = SubmissionStatus.draft
    submitted_at: datetime | None = None
    language: Language | None = None
    """The language that the form was shown in when it was submitted."""
