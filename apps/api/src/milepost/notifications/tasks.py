from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, JobPriority, defer_job, handle_job
from milepost.core.runtime import Runtime
from milepost.gateways.email import Attachment, Email
from milepost.gateways.errors import GatewayRejectedError
from milepost.gateways.messages import GatewayMessage
from milepost.notifications.calling_hours import find_next_calling_time
from milepost.notifications.consent import PHONE_CHANNELS, is_opted_out
from milepost.notifications.models import Channel, MessageStatus, OutboundMessage, PushDevice
from milepost.notifications.service import DELIVER_MESSAGE
from milepost.notifications.wording import append_help_phone

MESSAGE_RETENTION = timedelta(days=90)


@handle_job(DELIVER_MESSAGE)
async def deliver_message(runtime: Runtime, *, message_id: UUID) -> None:
    """An outage raises `GatewayUnavailableError`, which the worker retries without limit."""
    async with runtime.database.begin_long() as session:
        message = await session.get(OutboundMessage, message_id, with_for_update=True)
        if message is None or message.status is not MessageStatus.pending:
            return
        if await is_obsolete(session, message):
            message.status = MessageStatus.withdrawn
            return
        if run_at := find_postponed_time(runtime, message):
            await defer_job(session, DELIVER_MESSAGE, run_at=run_at, message_id=message.id)
            return
        try:
            is_accepted = await send_message(runtime, message)
        except GatewayRejectedError:
            message.status = MessageStatus.failed
            return
        if is_accepted:
            message.status = MessageStatus.sent
            message.attachment_content = None
        elif message.channel is Channel.push:
            message.status = MessageStatus.withdrawn
            await session.exec(
                delete(PushDevice).where(col(PushDevice.token) == message.destination)
            )
        else:
            message.status = MessageStatus.failed


@handle_job(Job("notifications.delete_old_messages", JobPriority.bulk, cron="17 * * * *"))
async def delete_old_messages(runtime: Runtime) -> None:
    finished_statuses = set(MessageStatus) - {MessageStatus.pending}
    async with runtime.database.begin() as session:
        await session.exec(
            delete(OutboundMessage)
            .where(col(OutboundMessage.status).in_(finished_statuses))
            .where(col(OutboundMessage.created_at) < get_current_time() - MESSAGE_RETENTION)
        )


async def is_obsolete(session: AsyncSession, message: OutboundMessage) -> bool:
    if message.expires_at is not None and message.expires_at <= get_current_time():
        return True
    if message.channel is Channel.push:
        # The phone may have been signed out, or passed to another user, since this was queued.
        devices = select(PushDevice.user_id).where(PushDevice.token == message.destination)
        return (await session.exec(devices)).first() != message.user_id
    return message.channel in PHONE_CHANNELS and await is_opted_out(
        session, phone=message.destination, channel=message.channel
    )


def find_postponed_time(runtime: Runtime, message: OutboundMessage) -> datetime | None:
    """A call that expires is a visit reminder, whose time the client chose, so it never waits."""
    if message.channel is not Channel.voice or message.expires_at is not None:
        return None
    return find_next_calling_time(message.destination, default_time_zone=runtime.settings.time_zone)


async def send_message(runtime: Runtime, message: OutboundMessage) -> bool:
    """Return False if the gateway reports that `message.destination` does not exist."""
    help_phone = runtime.settings.help_phone
    body = append_help_phone(message.body, message.channel, message.language, help_phone)
    if message.channel is Channel.email:
        await runtime.gateways.email.send(build_email(message, body))
        return True
    gateway_message = GatewayMessage.model_validate(
        {
            "deduplication_key": str(message.id),
            "to": message.destination,
            "body": body,
            **message.model_dump(
                mode="json", include={"channel", "title", "language", "platform", "link"}
            ),
        }
    )
    [result] = await runtime.gateways.messages.send([gateway_message])
    return result.status == "accepted"


def build_email(message: OutboundMessage, body: str) -> Email:
    attachment = None
    if message.attachment_name and message.attachment_mime and message.attachment_content:
        attachment = Attachment(
            message.attachment_name, message.attachment_mime, message.attachment_content
        )
    return Email(
        deduplication_key=str(message.id),
        to=message.destination,
        subject=message.title,
        body=body,
        attachment=attachment,
    )
