from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account
from milepost.admin.fields import FormField
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import StaffView, load_record, open_read_session
from milepost.admin.paging import Listing
from milepost.core.i18n import Language
from milepost.notes import replies
from milepost.notes.models import Note
from milepost.notes.schemas import NoteReply
from milepost.users.models import User

THREAD_PREVIEW_SIZE = 6


class NotesView(StaffView):
    path = "/notes"

    @form_route("/{id:uuid}/reply")
    async def reply_to_note(self, request: Request) -> Response:
        note = await load_record(request, Note)
        account = await load_record(request, Account, note.account_id)
        thread = select(Note).where(Note.user_id == note.user_id, Note.account_id == account.id)
        async with open_read_session(request) as session:
            page = await Listing(thread, Note).fetch(session, size=THREAD_PREVIEW_SIZE)
            author = await session.get_one(User, note.user_id)

        async def submit(session: AsyncSession, reply: NoteReply) -> Change:
            await replies.reply_to_note(session, note, reply)
            return Change("note.reply", "Replied to a note.")

        hint = "This client uses the app in Spanish." if author.language is Language.es else None
        form = Form(
            title="Reply",
            account=account,
            fields=[FormField("body", "Your reply", "textarea", hint=hint)],
            submit_label="Send reply",
            template="queues/reply.html",
            context={"thread": page.rows[::-1]},
        )
        return await handle_form(request, form, NoteReply, submit)

    @form_route("/{id:uuid}/dismiss")
    async def dismiss_note(self, request: Request) -> Response:
        note = await load_record(request, Note)
        account = await load_record(request, Account, note.account_id)

        form = Form(
            title="Mark this note as handled?", account=account, submit_label="Mark handled"
        )
        change = Change("note.dismiss", "Marked a note as handled.")
        return await handle_confirmation(
            request, form, change, lambda session: replies.mark_answered(session, note)
        )


VIEWS = [NotesView()]
