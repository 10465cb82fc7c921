from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from milepost.core.models import Record

MAX_NOTE_LENGTH = 1000
"""In Unicode code points, as Python and PostgreSQL count and as the app does."""


class NoteAuthor(StrEnum):
    client = "client"
    staff = "staff"


class Note(Record, table=True):
    """A thread is the notes of one `user_id` and `account_id`, staff replies included."""

    __tablename__ = "notes"
    __table_args__ = (
        CheckConstraint(f"char_length(body) BETWEEN 1 AND {MAX_NOTE_LENGTH}", name="body_length"),
        Index(None, "user_id", "account_id", "created_at", "id"),
        Index("ix_notes_unanswered", "created_at", "id", postgresql_where=text("is_unanswered")),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    author: NoteAuthor
    body: str
    is_unanswered: bool = False
    idempotency_key: str | None = None
    """Lets the app match a stored note to its queued copy when a response was lost."""
