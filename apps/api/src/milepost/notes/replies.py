"""The staff side of a thread."""

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.service import lock_account
from milepost.core.errors import ConflictError
from milepost.core.i18n import Text
from milepost.core.ownership import is_owned_by
from milepost.notes.models import Note, NoteAuthor
from milepost.notes.schemas import NoteReply
from milepost.notifications.models import Category, Notice
from milepost.notifications.service import notify_user

REPLY_TITLE = Text(en="We replied to your note", es="Respondimos a su nota")
REPLY_BODY = Text(
    en="Open Notes in the app to read the reply.",
    es="Abra Notas en la app para leer la respuesta.",
)


class AccountUnlinkedError(ConflictError):
    code = "account_unlinked"
    message = Text(
        en="The client who wrote this note no longer has the account, so cannot see a reply.",
        es="Quien escribió esta nota ya no tiene la cuenta y no podría ver la respuesta.",
    )


async def reply_to_note(session: AsyncSession, note: Note, reply: NoteReply) -> Note:
    """Add `reply` to the thread of `note` and notify its client."""
    account = await lock_account(session, note.account_id)
    if account.user_id != note.user_id:
        raise AccountUnlinkedError
    await mark_answered(session, note)
    staff_note = Note(
        user_id=note.user_id, account_id=account.id, author=NoteAuthor.staff, body=reply.body
    )
    session.add(staff_note)
    notice = Notice(
        category=Category.account,
        title=REPLY_TITLE,
        body=REPLY_BODY,
        link=f"/notes?accountId={account.id}",
    )
    await notify_user(session, user_id=note.user_id, notice=notice)
    return staff_note


async def mark_answered(session: AsyncSession, note: Note) -> None:
    """Dequeue `note` and its thread's earlier notes. Later ones, unseen by staff, stay queued."""
    await session.exec(
        update(Note)
        .where(is_owned_by(Note, note.user_id), col(Note.account_id) == note.account_id)
        .where(col(Note.is_unanswered), col(Note.created_at) <= note.created_at)
        .values(is_unanswered=False)
    )
