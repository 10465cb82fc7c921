from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select

from dev.factories.alerts import build_alert_request, create_inbox_history
from milepost.accounts.models import Account
from milepost.alerts.models import AlertKind
from milepost.alerts.publishing import publish_alert
from milepost.core.dependencies import WriteSession
from milepost.core.schemas import Schema
from milepost.notes.models import Note
from milepost.notes.replies import reply_to_note
from milepost.notes.schemas import NoteReply
from milepost.users.models import User

router = APIRouter(prefix="/scenarios")


class AlertOptions(Schema):
    account_id: UUID
    kind: AlertKind = AlertKind.emergency_alert


class ReplyOptions(NoteReply):
    account_id: UUID


class InboxOptions(Schema):
    user_id: UUID


class PublishedAlert(Schema):
    id: UUID
    title: str


@router.post("/alert")
async def publish_private_alert(options: AlertOptions, session: WriteSession) -> PublishedAlert:
    """Publish to a region that only this account is in, so that parallel tests do not see it."""
    account = await session.get_one(Account, options.account_id)
    account.region = f"test-{account.id}"
    request = build_alert_request(options.kind).model_copy(update={"regions": [account.region]})
    return PublishedAlert.model_validate(await publish_alert(session, request))


@router.post("/staff-reply")
async def reply_to_latest_note(options: ReplyOptions, session: WriteSession) -> None:
    thread = select(Note).where(Note.account_id == options.account_id)
    note = (await session.exec(thread.order_by(col(Note.created_at).desc()).limit(1))).one()
    await reply_to_note(session, note, options)


@router.post("/inbox-history")
async def fill_inbox(options: InboxOptions, session: WriteSession) -> None:
    await create_inbox_history(session, await session.get_one(User, options.user_id))
