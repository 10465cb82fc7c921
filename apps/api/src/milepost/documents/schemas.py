from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from milepost.accounts.models import ProgramType
from milepost.core.field_types import ShortText
from milepost.core.i18n import Language, build_text
from milepost.core.schemas import Schema
from milepost.documents.models import Document, DocumentStatus

DocumentTypeKey = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]{0,49}$")]


class DocumentUpload(Schema):
    file: UploadFile
    account_id: UUID
    doc_type: DocumentTypeKey
    replaces_id: UUID | None = None
    """The rejected document that this one answers."""


class DocumentRead(Schema):
    id: UUID
    account_id: UUID
    doc_type: str
    title: str
    reference: str
    mime: str
    size_bytes: int
    status: DocumentStatus
    reject_reason: str | None
    is_replaced: bool
    uploaded_at: datetime
    reviewed_at: datetime | None


class ChecklistItem(Schema):
    doc_type: str
    title: str
    hint: str | None
    is_required: bool
    is_provided: bool
    """Whether a document of this type is uploaded or accepted."""
    document: DocumentRead | None
    """A rejected document that awaits its replacement, or else the newest one."""


class DocumentTypeDraft(Schema):
    program_type: ProgramType
    key: DocumentTypeKey
    title: ShortText
    title_es: ShortText | None = None
    hint: ShortText | None = None
    hint_es: ShortText | None = None
    is_required: bool = True
    is_published: bool = True
    sort_order: int = Field(default=0, ge=0, le=1000)


def build_document_read(document: Document, language: Language) -> DocumentRead:
    return DocumentRead.model_validate(
        {
            **document.model_dump(),
            "title": build_text(document.title, document.title_es).translate(language),
            "is_replaced": document.replaced_at is not None,
            "uploaded_at": document.created_at,
        }
    )
