from datetime import timedelta
from uuid import UUID

from anyio import CapacityLimiter
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.core.clock import get_current_time
from milepost.core.i18n import Text, build_text
from milepost.core.idempotency import claim_idempotency_key
from milepost.core.jobs import Job, JobPriority, defer_job
from milepost.core.ownership import get_owned
from milepost.core.rate_limits import RateLimit, count_attempt, refund_attempt
from milepost.core.references import build_reference
from milepost.core.runtime import Runtime
from milepost.documents.errors import UnknownDocumentTypeError
from milepost.documents.files import InspectedFile, inspect_file
from milepost.documents.messages import OTHER_TITLE
from milepost.documents.models import OTHER_DOC_TYPE, Document
from milepost.documents.schemas import DocumentUpload
from milepost.documents.service import AWAITS_REPLACEMENT, belongs_to_account, find_document_type
from milepost.gateways.errors import GatewayUnavailableError

UPLOAD_LIMIT = RateLimit("document_upload", max_attempts=60, window=timedelta(hours=1))
# Each upload holds a database connection while it writes, so a slow store could take them all.
STORAGE_LIMITER = CapacityLimiter(4)
DELETE_ORPHAN_FILE = Job("documents.delete_orphan_file", JobPriority.bulk)
# Far longer than any request, so that the job never deletes a file whose row is about to commit.
ORPHAN_CHECK_DELAY = timedelta(days=1)


async def upload_document(
    runtime: Runtime, *, user_id: UUID, key: str, upload: DocumentUpload
) -> Document:
    """Open its own transaction, so that an upload waiting for the store delays no other write."""
    await count_attempt(runtime, UPLOAD_LIMIT, user_id)
    file = await inspect_file(upload.file.file)
    try:
        async with STORAGE_LIMITER, runtime.database.begin() as session:
            return await store_document(
                session, runtime, user_id=user_id, key=key, upload=upload, file=file
            )
    except GatewayUnavailableError:
        # The app retries during an outage, which must not lock the client out after it.
        await refund_attempt(runtime, UPLOAD_LIMIT, user_id)
        raise


async def store_document(
    session: AsyncSession,
    runtime: Runtime,
    *,
    user_id: UUID,
    key: str,
    upload: DocumentUpload,
    file: InspectedFile,
) -> Document:
    """Store the file, then add its row, so that an acknowledged document always has its file."""
    claim = await claim_idempotency_key(
        session,
        user_id=user_id,
        key=key,
        operation="upload_document",
        request=[upload.model_dump(exclude={"file"}), file.digest],
    )
    if claim.is_repeat:
        return await get_owned(session, Document, claim.resource_id, user_id=user_id)

    account = await get_owned(session, Account, upload.account_id, user_id=user_id)
    if upload.replaces_id is not None:
        await get_owned(session, Document, upload.replaces_id, user_id=user_id)
    title = await get_type_title(session, account, upload.doc_type)
    storage_key = build_storage_key(claim.resource_id)
    await schedule_orphan_check(runtime, claim.resource_id)
    await runtime.gateways.files.put(storage_key, file.content)

    # Locked only now, so that a slow store never delays a payment on the same account.
    await get_owned(session, Account, account.id, user_id=user_id, lock=True)
    await mark_replaced(session, account, upload)
    document = Document(
        id=claim.resource_id,
        user_id=user_id,
        account_id=account.id,
        doc_type=upload.doc_type,
        title=title.en,
        title_es=title.es,
        reference=build_reference(claim.resource_id),
        storage_key=storage_key,
        mime=file.mime,
        size_bytes=file.size_bytes,
    )
    session.add(document)
    return document


async def schedule_orphan_check(runtime: Runtime, document_id: UUID) -> None:
    """Commit the job by itself, so that it outlives a rollback or a crash of the request."""
    run_at = get_current_time() + ORPHAN_CHECK_DELAY
    async with runtime.database.connect() as session:
        await defer_job(session, DELETE_ORPHAN_FILE, run_at=run_at, document_id=document_id)


def build_storage_key(document_id: UUID) -> str:
    return f"documents/{document_id}"


async def get_type_title(session: AsyncSession, account: Account, doc_type: str) -> Text:
    if doc_type == OTHER_DOC_TYPE:
        return OTHER_TITLE
    # A type that is no longer published still takes the replacement of a rejected document.
    document_type = await find_document_type(session, account.program_type, doc_type)
    if document_type is None:
        raise UnknownDocumentTypeError
    return build_text(document_type.title, document_type.title_es)


async def mark_replaced(session: AsyncSession, account: Account, upload: DocumentUpload) -> None:
    """Answer the rejection that `upload` names or, if it names none, those of its type."""
    if upload.replaces_id is not None:
        is_answered = col(Document.id) == upload.replaces_id
    elif upload.doc_type != OTHER_DOC_TYPE:
        is_answered = col(Document.doc_type) == upload.doc_type
    else:
        return
    await session.exec(
        update(Document)
        .where(belongs_to_account(account), AWAITS_REPLACEMENT, is_answered)
        .values(replaced_at=get_current_time())
    )
