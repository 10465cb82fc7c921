from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.errors import FormError
from milepost.admin.forms import Change, Form, NoInput, form_route, handle_form
from milepost.admin.pages import StaffView, load_record
from milepost.notifications.models import MessageStatus, OutboundMessage
from milepost.notifications.service import resend_message


async def lock_failed_message(session: AsyncSession, message_id: UUID) -> OutboundMessage:
    message = await session.get(OutboundMessage, message_id, with_for_update=True)
    if message is None or message.status is not MessageStatus.failed:
        raise FormError("Someone has already resent or dismissed this message.")
    return message


class MessagesView(StaffView):
    path = "/messages"

    @form_route("/{id:uuid}/resend")
    async def resend_failed_message(self, request: Request) -> Response:
        message = await load_record(request, OutboundMessage)

        async def submit(session: AsyncSession, _: NoInput) -> Change:
            await resend_message(session, await lock_failed_message(session, message.id))
            return Change("message.resend", f"Queued message {message.id.hex[:8]} again.")

        form = Form(title="Resend this message?", subtitle=message.title, submit_label="Resend")
        return await handle_form(request, form, NoInput, submit)

    @form_route("/{id:uuid}/dismiss")
    async def dismiss_failed_message(self, request: Request) -> Response:
        message = await load_record(request, OutboundMessage)

        async def submit(session: AsyncSession, _: NoInput) -> Change:
            (await lock_failed_message(session, message.id)).status = MessageStatus.withdrawn
            return Change("message.dismiss", f"Dismissed message {message.id.hex[:8]}.")

        form = Form(title="Dismiss this message?", subtitle=message.title, submit_label="Dismiss")
        return await handle_form(request, form, NoInput, submit)


VIEWS = [MessagesView()]
