from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path
from fastapi.responses import StreamingResponse

from milepost.accounts.models import Account
from milepost.accounts.service import AccountFilterQuery, AccountIdQuery
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import AppRuntime, ReadSession, RequestLanguage
from milepost.core.idempotency import IdempotencyKey
from milepost.core.ownership import get_owned
from milepost.core.pagination import Page, PageQuery, build_page
from milepost.documents import service, uploads
from milepost.documents.files import EXTENSION_BY_MIME, MAX_FILE_BYTES
from milepost.documents.models import Document
from milepost.documents.schemas import (
    ChecklistItem,
    DocumentRead,
    DocumentUpload,
    build_document_read,
)

MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(prefix="/documents", tags=["documents"])

DocumentId = Annotated[UUID, Path(alias="documentId")]


@router.post("", status_code=201, max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_document(
    upload: Annotated[DocumentUpload, Form(media_type="multipart/form-data")],
    key: IdempotencyKey,
    user: CurrentUser,
    runtime: AppRuntime,
    language: RequestLanguage,
) -> DocumentRead:
    document = await uploads.upload_document(runtime, user_id=user.id, key=key, upload=upload)
    return build_document_read(document, language)


@router.get("")
async def list_documents(
    user: CurrentUser,
    session: ReadSession,
    language: RequestLanguage,
    page: PageQuery,
    account_id: AccountFilterQuery = None,
) -> Page[DocumentRead]:
    if account_id is not None:
        await get_owned(session, Account, account_id, user_id=user.id)
    rows = await service.list_documents(session, user_id=user.id, account_id=account_id, page=page)
    return build_page(rows, page, lambda document: build_document_read(document, language))


@router.get("/checklist")
async def get_document_checklist(
    account_id: AccountIdQuery, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> Page[ChecklistItem]:
    account = await get_owned(session, Account, account_id, user_id=user.id)
    return Page(items=await service.build_checklist(session, account, language))


@router.get(
    "/{documentId}/file",
    response_class=StreamingResponse,
    responses={200: {"content": {mime: {} for mime in EXTENSION_BY_MIME}}},
)
async def download_document(
    document_id: DocumentId, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> StreamingResponse:
    document = await get_owned(session, Document, document_id, user_id=user.id)
    file_name = f"{document.reference}.{EXTENSION_BY_MIME[document.mime]}"
    return StreamingResponse(
        await runtime.gateways.files.stream(document.storage_key),
        media_type=document.mime,
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Content-Length": str(document.size_bytes),
        },
    )
