from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.core.idempotency import claim_idempotency_key
from milepost.core.ownership import get_owned, select_owned
from milepost.core.pagination import Page, PageRequest, build_page, limit_to_page
from milepost.core.rate_limits import RateLimit, count_attempt
from milepost.core.runtime import Runtime
from milepost.notes.models import Note, NoteAuthor
from milepost.notes.schemas import NoteCreate, NoteRead

NOTE_LIMIT = RateLimit("notes", max_attempts=30, window=timedelta(minutes=10))


async def list_notes(
    session: AsyncSession, *, user_id: UUID, account_id: UUID, page: PageRequest
) -> Page[NoteRead]:
    await get_owned(session, Account, account_id, user_id=user_id)
    thread = select_owned(Note, user_id).where(Note.account_id == account_id)
    notes = (await session.exec(limit_to_page(thread, Note, page))).all()
    return build_page(notes, page, NoteRead.model_validate)


async def create_note(
    session: AsyncSession, runtime: Runtime, *, user_id: UUID, key: str, request: NoteCreate
) -> Note:
    claim = await claim_idempotency_key(
        session, user_id=user_id, key=key, operation="create_note", request=request
    )
    if claim.is_repeat:
        return await get_owned(session, Note, claim.resource_id, user_id=user_id)
    await count_attempt(runtime, NOTE_LIMIT, user_id)
    account = await get_owned(session, Account, request.account_id, user_id=user_id)
    note = Note(
        id=claim.resource_id,
        user_id=user_id,
        account_id=account.id,
        author=NoteAuthor.client,
        body=request.body,
        is_unanswered=True,
        idempotency_key=key,
    )
    session.add(note)
    await session.flush()
    return note
