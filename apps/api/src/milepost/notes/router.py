from fastapi import APIRouter

from milepost.accounts.service import AccountIdQuery
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import AppRuntime, ReadSession, WriteSession
from milepost.core.idempotency import IdempotencyKey
from milepost.core.pagination import Page, PageQuery
from milepost.notes import service
from milepost.notes.schemas import NoteCreate, NoteRead

router = APIRouter(tags=["notes"])


@router.get("/notes")
async def list_notes(
    account_id: AccountIdQuery, page: PageQuery, user: CurrentUser, session: ReadSession
) -> Page[NoteRead]:
    """List the account's thread, newest first."""
    return await service.list_notes(session, user_id=user.id, account_id=account_id, page=page)


@router.post("/notes", status_code=201)
async def create_note(
    body: NoteCreate,
    key: IdempotencyKey,
    user: CurrentUser,
    session: WriteSession,
    runtime: AppRuntime,
) -> NoteRead:
    note = await service.create_note(session, runtime, user_id=user.id, key=key, request=body)
    return NoteRead.model_validate(note)
