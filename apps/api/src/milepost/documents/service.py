"""What an account has provided and still owes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, ProgramType
from milepost.core.i18n import Language, build_text
from milepost.core.jobs import Job, JobPriority, defer_jobs
from milepost.core.ownership import is_owned_by, select_owned
from milepost.core.pagination import PageRequest, limit_to_page
from milepost.documents.models import Document, DocumentStatus, DocumentType
from milepost.documents.schemas import ChecklistItem, build_document_read

DELETE_FILE = Job("documents.delete_file", JobPriority.bulk)

AWAITS_REPLACEMENT = and_(
    col(Document.status) == DocumentStatus.rejected, col(Document.replaced_at).is_(None)
)


def belongs_to_account(account: Account) -> ColumnElement[bool]:
    """Match the documents of the account's current owner, not those of an earlier one."""
    return and_(col(Document.account_id) == account.id, col(Document.user_id) == account.user_id)


async def list_documents(
    session: AsyncSession, *, user_id: UUID, account_id: UUID | None, page: PageRequest
) -> Sequence[Document]:
    statement = select_owned(Document, user_id)
    if account_id is not None:
        statement = statement.where(Document.account_id == account_id)
    return (await session.exec(limit_to_page(statement, Document, page))).all()


async def list_document_types(
    session: AsyncSession, program_type: ProgramType
) -> Sequence[DocumentType]:
    statement = (
        select(DocumentType)
        .where(DocumentType.program_type == program_type, col(DocumentType.is_published))
        .order_by(col(DocumentType.sort_order), col(DocumentType.created_at))
    )
    return (await session.exec(statement)).all()


async def find_document_type(
    session: AsyncSession, program_type: ProgramType, key: str
) -> DocumentType | None:
    statement = select(DocumentType).filter_by(program_type=program_type, key=key)
    return (await session.exec(statement)).first()


async def list_provided_doc_types(session: AsyncSession, account: Account) -> set[str]:
    statement = select(Document.doc_type).where(
        belongs_to_account(account), Document.status != DocumentStatus.rejected
    )
    return set(await session.exec(statement.distinct()))


async def list_missing_document_types(
    session: AsyncSession, account: Account
) -> list[DocumentType]:
    """Return the required types that have no uploaded or accepted document."""
    provided_doc_types = await list_provided_doc_types(session, account)
    return [
        document_type
        for document_type in await list_document_types(session, account.program_type)
        if document_type.is_required and document_type.key not in provided_doc_types
    ]


async def build_checklist(
    session: AsyncSession, account: Account, language: Language
) -> list[ChecklistItem]:
    provided_doc_types = await list_provided_doc_types(session, account)
    shown_documents = await session.exec(
        select(Document)
        .where(belongs_to_account(account), col(Document.replaced_at).is_(None))
        .order_by(AWAITS_REPLACEMENT, col(Document.created_at))
    )
    # The last row of a type wins: one that awaits its replacement, or else the newest.
    document_by_type = {document.doc_type: document for document in shown_documents}
    items = []
    for document_type in await list_document_types(session, account.program_type):
        document = document_by_type.get(document_type.key)
        hint = build_text(document_type.hint or "", document_type.hint_es).translate(language)
        items.append(
            ChecklistItem(
                doc_type=document_type.key,
                title=build_text(document_type.title, document_type.title_es).translate(language),
                hint=hint or None,
                is_required=document_type.is_required,
                is_provided=document_type.key in provided_doc_types,
                document=build_document_read(document, language) if document else None,
            )
        )
    return items


async def delete_documents(
    session: AsyncSession, *, user_id: UUID, account_id: UUID | None = None
) -> None:
    """Delete the user's documents, or those on `account_id`. A job removes each file."""
    statement = delete(Document).where(is_owned_by(Document, user_id))
    if account_id is not None:
        statement = statement.where(col(Document.account_id) == account_id)
    deleted_rows = await session.exec(statement.returning(col(Document.storage_key)))
    await defer_jobs(
        session, DELETE_FILE, [{"storage_key": row.storage_key} for row in deleted_rows]
    )
