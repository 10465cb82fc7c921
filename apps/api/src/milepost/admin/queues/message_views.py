from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.errors import FormError
from milepost.admin.forms import Change, Form, form_route, handle_confirmation
from milepost.admin.pages import StaffView, load_record
from milepost.notifications.models import MessageStatus, OutboundMessage
from milepost.notifications.service import resend_message


async def lock_failed_message(session: AsyncSession, message_id: UUID) -> OutboundMessage:
    message = await session.get(OutboundMessage, message_id, with_for_update=True)
    if message is None or message.status is not MessageStatus.failed:
        raise FormError("Someone has already resent or dismissed this message.")
    return message


async def resend_failed_message(session: AsyncSession, message_id: UUID) -> None:
    await resend_message(session, await lock_failed_message(session, message_id))


async def dismiss_failed_message(session: AsyncSession, message_id: UUID) -> None:
    (await lock_failed_message(session, message_id)).status = MessageStatus.withdrawn


class MessagesView(StaffView):
    path = "/messages"

    @form_route("/{id:uuid}/resend")
    async def confirm_resend(self, request: Request) -> Response:
        message = await load_record(request, OutboundMessage)
        form = Form(title="Resend this message?", subtitle=message.title, submit_label="Resend")
        change = Change("message.resend", f"Queued message {message.id.hex[:8]} again.")
        return await handle_confirmation(
            request, form, change, lambda session: resend_failed_message(session, message.id)
        )

    @form_route("/{id:uuid}/dismiss")
    async def confirm_dismissal(self, request: Request) -> Response:
        message = await load_record(request, OutboundMessage)
        form = Form(title="Dismiss this message?", subtitle=message.title, submit_label="Dismiss")
        change = Change("message.dismiss", f"Dismissed message {message.id.hex[:8]}.")
        return await handle_confirmation(
            request, form, change, lambda session: dismiss_failed_message(session, message.id)
        )


VIEWS = [MessagesView()]
