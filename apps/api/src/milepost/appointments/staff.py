"""What staff may do with any visit. The 2-hour and 24-hour rules do not apply."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import lock_account
from milepost.appointments import messages, reminders, service_dates, transitions
from milepost.appointments.errors import VisitNotStartedError
from milepost.appointments.models import (
    IS_VISIT_OPEN,
    OPEN_STATUSES,
    Appointment,
    AppointmentStatus,
    VisitKind,
)
from milepost.centers import publishing
from milepost.core.clock import get_current_time


async def book_visit(
    session: AsyncSession, *, account_id: UUID, slot_id: UUID, kind: VisitKind
) -> Appointment:
    account = await lock_account(session, account_id)
    settings = await reminders.get_default_reminders(session, account)
    visit = await transitions.create_visit(
        session, account, slot_id=slot_id, kind=kind, settings=settings, is_staff=True
    )
    await transitions.notify_about_visit(session, account, visit, messages.BOOKED)
    return visit


async def move_visit(session: AsyncSession, visit_id: UUID, *, slot_id: UUID) -> Appointment:
    account, visit = await transitions.lock_visit(session, visit_id, target_slot_id=slot_id)
    transitions.require_open(visit)
    if visit.slot_id != slot_id:
        await transitions.move_visit(session, visit, slot_id=slot_id, is_staff=True)
        await transitions.notify_about_visit(session, account, visit, messages.MOVED_BY_STAFF)
    return visit


async def cancel_visit(session: AsyncSession, visit_id: UUID) -> Appointment:
    account, visit = await transitions.lock_visit(session, visit_id)
    await transitions.resolve_visit(session, visit, AppointmentStatus.cancelled)
    await transitions.notify_about_visit(session, account, visit, messages.CANCELLED_BY_STAFF)
    return visit


async def complete_visit(session: AsyncSession, visit_id: UUID) -> tuple[Account, Appointment]:
    """Return the locked account and the visit. A second call raises `VisitNotOpenError`.

    It neither posts the visit's fee nor activates the account: `account_lifecycle` does.
    """
    account, visit = await transitions.lock_visit(session, visit_id)
    await transitions.resolve_visit(session, visit, AppointmentStatus.completed)
    if visit.kind is VisitKind.calibration:
        # Staff may record a visit days after it took place, or serve a client ahead of time.
        serviced_at = min(visit.starts_at, get_current_time())
        serviced_on = serviced_at.astimezone(ZoneInfo(account.time_zone)).date()
        await service_dates.start_service_interval(session, account, serviced_on)
    elif visit.kind is VisitKind.removal:
        service_dates.clear_service_dates(account)
    await transitions.notify_about_visit(session, account, visit, messages.COMPLETED)
    return account, visit


async def mark_no_show(session: AsyncSession, visit_id: UUID) -> Appointment:
    account, visit = await transitions.lock_visit(session, visit_id)
    if visit.starts_at > get_current_time():
        raise VisitNotStartedError
    await transitions.resolve_visit(session, visit, AppointmentStatus.no_show)
    await transitions.notify_about_visit(session, account, visit, messages.MISSED)
    return visit


async def cancel_open_visits(session: AsyncSession, account: Account) -> None:
    """The caller holds the lock of `account`."""
    visits = await transitions.list_open_visits(session, account.id)
    await transitions.lock_visits(session, visits)
    for visit in visits:
        if visit.status in OPEN_STATUSES:
            await transitions.resolve_visit(session, visit, AppointmentStatus.cancelled)
            await transitions.notify_about_visit(session, account, visit, messages.CANCELLED)


async def close_day(session: AsyncSession, *, center_id: UUID, day: date) -> int:
    """Close `day` at the center, cancel its remaining visits and return their number."""
    slot_ids = await publishing.close_day(session, center_id=center_id, day=day)
    statement = (
        select(Appointment, Account)
        .join_from(Appointment, Account)
        .where(col(Appointment.slot_id).in_(slot_ids), IS_VISIT_OPEN)
        .with_for_update(of=Appointment, key_share=True)
    )
    rows = (await session.exec(statement)).all()
    for visit, account in rows:
        await transitions.resolve_visit(session, visit, AppointmentStatus.cancelled)
        await transitions.notify_about_visit(session, account, visit, messages.CENTER_CLOSED)
    return len(rows)
