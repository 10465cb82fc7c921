from datetime import timedelta
from typing import get_args
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.appointments import messages
from milepost.appointments.errors import ReminderEmailMissingError, ReminderPhoneMissingError
from milepost.appointments.models import Appointment, ReminderChannel
from milepost.appointments.schemas import ReminderLead, ReminderSettings
from milepost.centers.models import ServiceCenter, Slot
from milepost.core.clock import get_current_time
from milepost.notifications.consent import PHONE_CHANNELS, grant_consent
from milepost.notifications.models import Channel
from milepost.notifications.service import (
    get_preferred_channels,
    list_addresses,
    notify_contact,
    notify_user,
    withdraw_messages,
)
from milepost.users.models import User

EMAIL_REMINDERS = ReminderSettings(
    reminder_channels=[ReminderChannel.email], reminder_leads=[24, 2]
)


def set_reminders(visit: Appointment, settings: ReminderSettings) -> None:
    visit.reminder_channels = sorted(set(settings.reminder_channels))
    visit.reminder_leads = sorted(set(settings.reminder_leads), reverse=True)
    schedule_next_reminder(visit)


def schedule_next_reminder(visit: Appointment) -> None:
    """A lead time that is already past is skipped."""
    now = get_current_time()
    leads = visit.reminder_leads if visit.reminder_channels else []
    due_times = (visit.starts_at - timedelta(hours=lead) for lead in leads)
    visit.next_reminder_at = min((due_at for due_at in due_times if due_at > now), default=None)


def build_confirmation_key(visit: Appointment) -> str:
    return f"visit:{visit.id}:{visit.move_count}"


def build_reminder_key(visit: Appointment, lead_hours: int) -> str:
    return f"{build_confirmation_key(visit)}:reminder:{lead_hours}"


async def stop_reminders(session: AsyncSession, visit: Appointment) -> None:
    """Also withdraw each queued message that names the visit's current time."""
    visit.next_reminder_at = None
    keys = [build_reminder_key(visit, lead) for lead in get_args(ReminderLead)]
    await withdraw_messages(session, [*keys, build_confirmation_key(visit)])


async def record_reminder_consent(
    session: AsyncSession, user_id: UUID, settings: ReminderSettings
) -> None:
    """Refuse a channel that the user has no address for. Choosing text or call is the opt-in."""
    user = await session.get_one(User, user_id)
    channels = {Channel(channel) for channel in settings.reminder_channels}
    if Channel.email in channels and user.email is None:
        raise ReminderEmailMissingError
    if channels & PHONE_CHANNELS:
        if user.phone is None:
            raise ReminderPhoneMissingError
        await grant_consent(session, user_id=user.id, phone=user.phone, channels=channels)


async def get_default_reminders(session: AsyncSession, account: Account) -> ReminderSettings:
    """Repeat the last visit's choice, without channels that the owner has since opted out of."""
    statement = select(Appointment).where(Appointment.account_id == account.id)
    statement = statement.order_by(col(Appointment.created_at).desc()).limit(1)
    last_visit = (await session.exec(statement)).first()
    settings = ReminderSettings.model_validate(last_visit or EMAIL_REMINDERS)
    if account.user_id is None:
        return settings
    user = await session.get_one(User, account.user_id)
    channels = [Channel(channel) for channel in settings.reminder_channels]
    addresses = await list_addresses(session, user, channels)
    return ReminderSettings(
        reminder_channels=[ReminderChannel(channel) for channel in sorted(addresses)],
        reminder_leads=settings.reminder_leads,
    )


async def send_reminder_batch(session: AsyncSession, batch_size: int) -> int:
    """Send up to `batch_size` due reminders, and return the number of visits processed."""
    statement = (
        select(Appointment, Account, ServiceCenter)
        .join_from(Appointment, Account)
        .join_from(Appointment, Slot)
        .join_from(Slot, ServiceCenter)
        .where(col(Appointment.next_reminder_at) <= get_current_time())
        .order_by(col(Appointment.next_reminder_at))
        .limit(batch_size)
        .with_for_update(of=Appointment, key_share=True, skip_locked=True)
    )
    rows = (await session.exec(statement)).all()
    for visit, account, center in rows:
        await send_reminder(session, account, visit, center)
        schedule_next_reminder(visit)
    return len(rows)


async def send_reminder(
    session: AsyncSession, account: Account, visit: Appointment, center: ServiceCenter
) -> None:
    """After downtime, only the latest due reminder is sent, and none once the visit starts."""
    hours_left = (visit.starts_at - get_current_time()) / timedelta(hours=1)
    due_leads = [lead for lead in visit.reminder_leads if 0 < hours_left <= lead]
    if not due_leads:
        return
    key = build_reminder_key(visit, min(due_leads))
    notice = messages.build_visit_notice(
        messages.REMINDER, account, visit, center, deduplication_key=key
    )
    channels = [Channel(channel) for channel in visit.reminder_channels]
    if account.user_id is not None:
        if Channel.push in await get_preferred_channels(session, account.user_id, notice.category):
            channels.append(Channel.push)
        await notify_user(session, user_id=account.user_id, notice=notice, channels=channels)
    elif Channel.email in channels:
        await notify_contact(session, email=account.contact_email, phone=None, notice=notice)
