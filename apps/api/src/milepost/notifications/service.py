"""Every feature tells clients through here: one inbox row, and one job per message."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import URL

from milepost.core.i18n import Language
from milepost.core.jobs import Job, defer_jobs
from milepost.core.ownership import select_owned
from milepost.notifications.consent import PHONE_CHANNELS, list_consented_channels
from milepost.notifications.models import (
    Category,
    Channel,
    MessageStatus,
    Notice,
    Notification,
    OutboundMessage,
    Preference,
    PushDevice,
)
from milepost.notifications.wording import render_body, render_title
from milepost.users.models import User

DELIVER_MESSAGE = Job("notifications.deliver_message")
DEFAULT_CHANNELS = (Channel.push, Channel.email)


async def notify_user(
    session: AsyncSession,
    *,
    user_id: UUID,
    notice: Notice,
    channels: Collection[Channel] | None = None,
    is_mandatory: bool = False,
) -> None:
    """Add `notice` to the inbox and send it over the user's preferred channels.

    `channels` replaces the preferences with a choice the client made for this notice.
    `is_mandatory` also reaches one proved contact, whatever the preferences.
    """
    user = await session.get_one(User, user_id)
    notification_id = await add_to_inbox(session, user, notice)
    if notification_id is None:
        return
    if channels is None:
        channels = await get_preferred_channels(session, user_id, notice.category)
    addresses = await list_addresses(session, user, channels)
    if is_mandatory:
        addresses |= choose_contact(user.email, user.phone)
    messages = [
        build_message(notice, channel, destination, user.language, user_id)
        for channel, destination in addresses.items()
    ]
    if Channel.push in channels:
        for device in await session.exec(select_owned(PushDevice, user_id)):
            message = build_message(notice, Channel.push, device.token, user.language, user_id)
            message.platform = device.platform
            message.link = build_push_link(notice, notification_id)
            messages.append(message)
    await queue_messages(session, messages)


async def notify_contact(
    session: AsyncSession,
    *,
    email: str | None,
    phone: str | None,
    notice: Notice,
    language: Language | None = None,
    user_id: UUID | None = None,
) -> None:
    """Send `notice` to `email`, or else to `phone`, without an inbox row.

    Without `language`, the message carries both languages.
    """
    messages = [
        build_message(notice, channel, destination, language, user_id)
        for channel, destination in choose_contact(email, phone).items()
    ]
    await queue_messages(session, messages)


async def withdraw_messages(session: AsyncSession, deduplication_keys: Collection[str]) -> None:
    """Stop the undelivered messages of notices that no longer hold."""
    await session.exec(
        update(OutboundMessage)
        .where(col(OutboundMessage.deduplication_key).in_(deduplication_keys))
        .where(col(OutboundMessage.status) == MessageStatus.pending)
        .values(status=MessageStatus.withdrawn)
    )


async def resend_message(session: AsyncSession, message: OutboundMessage) -> None:
    message.status = MessageStatus.pending
    await defer_jobs(session, DELIVER_MESSAGE, [{"message_id": message.id}])


async def get_preferred_channels(
    session: AsyncSession, user_id: UUID, category: Category
) -> Sequence[Channel]:
    preference = await session.get(Preference, (user_id, category))
    return DEFAULT_CHANNELS if preference is None else preference.channels


async def add_to_inbox(session: AsyncSession, user: User, notice: Notice) -> UUID | None:
    """Return the item's id, or None if the inbox already holds `notice.deduplication_key`."""
    notification = Notification(
        user_id=user.id,
        category=notice.category,
        title=notice.title.translate(user.language),
        body=notice.body.translate(user.language),
        link=notice.link,
        deduplication_key=notice.deduplication_key,
    )
    statement = insert(Notification).values(notification.model_dump()).on_conflict_do_nothing()
    return (await session.exec(statement.returning(col(Notification.id)))).scalar()


def build_push_link(notice: Notice, notification_id: UUID) -> str:
    """The app marks the inbox item `notificationId` as read when the push is tapped."""
    link = URL(notice.link or f"/inbox/{notification_id}")
    return str(link.include_query_params(notificationId=notification_id))


async def list_addresses(
    session: AsyncSession, user: User, channels: Collection[Channel]
) -> dict[Channel, str]:
    addresses = {Channel.email: user.email} if user.email and Channel.email in channels else {}
    if user.phone and PHONE_CHANNELS.intersection(channels):
        consented = await list_consented_channels(session, user_id=user.id, phone=user.phone)
        addresses |= dict.fromkeys(consented.intersection(channels), user.phone)
    return addresses


def choose_contact(email: str | None, phone: str | None) -> dict[Channel, str]:
    if email:
        return {Channel.email: email}
    return {Channel.sms: phone} if phone else {}


def build_message(
    notice: Notice,
    channel: Channel,
    destination: str,
    language: Language | None,
    user_id: UUID | None,
) -> OutboundMessage:
    message = OutboundMessage(
        user_id=user_id,
        channel=channel,
        destination=destination,
        language=language or Language.en,
        title=render_title(notice, language),
        body=render_body(notice, channel, language),
        link=notice.link,
        deduplication_key=notice.deduplication_key,
        expires_at=notice.expires_at,
    )
    if notice.attachment and channel is Channel.email:
        message.attachment_name = notice.attachment.filename
        message.attachment_mime = notice.attachment.mime
        message.attachment_content = notice.attachment.content
    return message


async def queue_messages(session: AsyncSession, messages: Sequence[OutboundMessage]) -> None:
    if not messages:
        return
    inserted_rows = await session.exec(
        insert(OutboundMessage)
        .values([message.model_dump() for message in messages])
        .on_conflict_do_nothing()
        .returning(col(OutboundMessage.id))
    )
    await defer_jobs(session, DELIVER_MESSAGE, [{"message_id": row.id} for row in inserted_rows])
