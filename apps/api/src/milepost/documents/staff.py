"""What the back office does with documents."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.clock import get_current_time
from milepost.core.errors import NotFoundError
from milepost.documents.errors import (
    AlreadyReviewedError,
    MissingRejectReasonError,
    ReservedDocumentTypeError,
)
from milepost.documents.files import PDF_MIME
from milepost.documents.messages import build_accepted_notice, build_rejected_notice
from milepost.documents.models import OTHER_DOC_TYPE, Document, DocumentStatus, DocumentType
from milepost.documents.previews import render_preview
from milepost.documents.schemas import DocumentTypeDraft
from milepost.documents.service import find_document_type
from milepost.gateways.storage import FileStore
from milepost.notifications.service import notify_user

MAX_REJECT_REASON_LENGTH = 500


async def publish_document_type(session: AsyncSession, draft: DocumentTypeDraft) -> DocumentType:
    """Create the type, or update the one with the same program and key."""
    if draft.key == OTHER_DOC_TYPE:
        raise ReservedDocumentTypeError
    document_type = await find_document_type(session, draft.program_type, draft.key)
    if document_type is None:
        document_type = DocumentType(**draft.model_dump())
    else:
        document_type.sqlmodel_update(draft.model_dump())
    session.add(document_type)
    await session.flush()
    return document_type


async def accept_document(session: AsyncSession, document_id: UUID) -> Document:
    document = await record_review(session, document_id, DocumentStatus.accepted)
    await notify_user(session, user_id=document.user_id, notice=build_accepted_notice(document))
    return document


async def reject_document(session: AsyncSession, document_id: UUID, *, reason: str) -> Document:
    reason = reason.strip()
    if not 0 < len(reason) <= MAX_REJECT_REASON_LENGTH:
        raise MissingRejectReasonError(max_length=MAX_REJECT_REASON_LENGTH)
    document = await record_review(session, document_id, DocumentStatus.rejected, reason)
    await notify_user(session, user_id=document.user_id, notice=build_rejected_notice(document))
    return document


async def record_review(
    session: AsyncSession,
    document_id: UUID,
    status: DocumentStatus,
    reject_reason: str | None = None,
) -> Document:
    document = await session.get(
        Document, document_id, with_for_update=True, populate_existing=True
    )
    if document is None:
        raise NotFoundError
    if document.status is not DocumentStatus.uploaded:
        raise AlreadyReviewedError
    document.status = status
    document.reject_reason = reject_reason
    document.reviewed_at = get_current_time()
    await session.flush()
    return document


async def read_preview(files: FileStore, document: Document) -> tuple[bytes, str]:
    """Return content that any browser shows, and its MIME type: the PDF, or an upright JPEG."""
    content = await files.read(document.storage_key)
    if document.mime == PDF_MIME:
        return content, PDF_MIME
    return await render_preview(content), "image/jpeg"
