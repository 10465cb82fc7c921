from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from milepost.accounts.models import ProgramType
from milepost.core.models import Record

OTHER_DOC_TYPE = "other"


class DocumentStatus(StrEnum):
    """A document has a row only once its file is stored: `uploading` is a state of the app."""

    uploaded = "uploaded"
    accepted = "accepted"
    rejected = "rejected"


class DocumentType(Record, table=True):
    __tablename__ = "document_types"
    __table_args__ = (UniqueConstraint("program_type", "key"),)

    program_type: ProgramType
    key: str
    """The `doc_type` of its documents. Programs that share a key share its uploads."""
    title: str
    title_es: str | None = None
    hint: str | None = None
    hint_es: str | None = None
    is_required: bool = True
    is_published: bool = True
    sort_order: int = 0


class Document(Record, table=True):
    __tablename__ = "documents"
    __table_args__ = (
        CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)", name="rejection_has_reason"
        ),
        Index("ix_documents_user_page", "user_id", "created_at", "id"),
        Index("ix_documents_account_page", "account_id", "created_at", "id"),
        Index(
            "ix_documents_review_queue",
            "created_at",
            "id",
            postgresql_where=text("status = 'uploaded'"),
        ),
    )

    user_id: UUID = Field(foreign_key="users.id")
    account_id: UUID = Field(foreign_key="accounts.id")
    doc_type: str
    title: str
    """The type's title at upload, so that the record outlives a change to the type."""
    title_es: str | None = None
    reference: str = Field(index=True)
    storage_key: str
    mime: str
    size_bytes: int
    status: DocumentStatus = DocumentStatus.uploaded
    reject_reason: str | None = None
    reviewed_at: datetime | None = None
    replaced_at: datetime | None = None
    """When the client answered the rejection with another upload."""
