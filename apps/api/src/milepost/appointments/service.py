"""What a client may do with the visits of their own accounts."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.appointments import messages, queries, reminders, transitions
from milepost.appointments.errors import TooLateToChangeError
from milepost.appointments.models import Appointment, AppointmentStatus
from milepost.appointments.rules import CHANGE_CUTOFF
from milepost.appointments.schemas import AppointmentCreate, ReminderSettings, VisitOverview
from milepost.core.clock import get_current_time
from milepost.core.field_types import format_phone
from milepost.core.ownership import get_owned


async def book_visit(
    session: AsyncSession,
    *,
    user_id: UUID,
    booking: AppointmentCreate,
    visit_id: UUID | None = None,
) -> Appointment:
    account = await get_owned(session, Account, booking.account_id, user_id=user_id, lock=True)
    visit = await transitions.create_visit(
        session,
        account,
        slot_id=booking.slot_id,
        kind=booking.kind,
        settings=booking,
        visit_id=visit_id,
    )
    await reminders.record_reminder_consent(session, user_id, booking)
    await transitions.notify_about_visit(session, account, visit, messages.BOOKED)
    return visit


async def reschedule_visit(
    session: AsyncSession, visit_id: UUID, *, user_id: UUID, slot_id: UUID
) -> None:
    """Safe to repeat: a visit that is already in `slot_id` is left as it is."""
    account, visit = await transitions.lock_visit(
        session, visit_id, user_id=user_id, target_slot_id=slot_id
    )
    transitions.require_open(visit)
    if visit.slot_id == slot_id:
        return
    await require_changeable(session, visit)
    await transitions.move_visit(session, visit, slot_id=slot_id)
    await transitions.notify_about_visit(session, account, visit, messages.MOVED)


async def cancel_visit(session: AsyncSession, visit_id: UUID, *, user_id: UUID) -> None:
    """Safe to repeat."""
    account, visit = await transitions.lock_visit(session, visit_id, user_id=user_id)
    if visit.status is AppointmentStatus.cancelled:
        return
    transitions.require_open(visit)
    await require_changeable(session, visit)
    await transitions.resolve_visit(session, visit, AppointmentStatus.cancelled)
    await transitions.notify_about_visit(session, account, visit, messages.CANCELLED)


async def update_reminders(
    session: AsyncSession, visit_id: UUID, *, user_id: UUID, settings: ReminderSettings
) -> None:
    _, visit = await transitions.lock_visit(session, visit_id, user_id=user_id)
    transitions.require_open(visit)
    await reminders.record_reminder_consent(session, user_id, settings)
    reminders.set_reminders(visit, settings)


async def get_overview(session: AsyncSession, *, user_id: UUID, account_id: UUID) -> VisitOverview:
    account = await get_owned(session, Account, account_id, user_id=user_id)
    summaries = await queries.summarize_visits(session, [account])
    return VisitOverview(
        **dict(summaries[account_id]),
        default_reminders=await reminders.get_default_reminders(session, account),
    )


async def require_changeable(session: AsyncSession, visit: Appointment) -> None:
    if get_current_time() > visit.starts_at - CHANGE_CUTOFF:
        center = await queries.get_slot_center(session, visit.slot_id)
        raise TooLateToChangeError(center=center.name, phone=format_phone(center.phone))
