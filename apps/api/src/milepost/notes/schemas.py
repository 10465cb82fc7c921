from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from milepost.core.schemas import Schema
from milepost.notes.models import MAX_NOTE_LENGTH, NoteAuthor

NoteBody = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NOTE_LENGTH)]


class NoteCreate(Schema):
    account_id: UUID
    body: NoteBody


class NoteReply(Schema):
    body: NoteBody


class NoteRead(Schema):
    id: UUID
    account_id: UUID
    author: NoteAuthor
    body: str
    idempotency_key: str | None
    created_at: datetime
