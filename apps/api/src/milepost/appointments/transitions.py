"""State changes that the client's and the staff's functions share.

Rows are locked in the order account, slots (by id), appointments. Closing a day starts at the
slots and takes no account lock, so it cannot deadlock with a client's change.
"""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import lock_account, notify_account_holder
from milepost.appointments import messages, reminders
from milepost.appointments.errors import (
    ServiceNotOfferedError,
    VisitAlreadyBookedError,
    VisitNotAllowedError,
    VisitNotOpenError,
)
from milepost.appointments.models import (
    IS_VISIT_OPEN,
    OPEN_STATUSES,
    Appointment,
    AppointmentStatus,
    VisitKind,
)
from milepost.appointments.queries import get_slot_center
from milepost.appointments.rules import SERVICE_BY_KIND, list_allowed_kinds
from milepost.appointments.schemas import ReminderSettings
from milepost.centers.slots import lock_slots_by_id, move_reservation, release_slot, reserve_slot
from milepost.core.clock import get_current_time
from milepost.core.errors import NotFoundError


async def list_open_visits(session: AsyncSession, account_id: UUID) -> Sequence[Appointment]:
    statement = select(Appointment).where(Appointment.account_id == account_id, IS_VISIT_OPEN)
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def lock_visits(
    session: AsyncSession, visits: Sequence[Appointment], *, target_slot_id: UUID | None = None
) -> None:
    """Re-read `visits` under lock. The caller holds the lock of their account."""
    slot_ids = [visit.slot_id for visit in visits] + ([target_slot_id] if target_slot_id else [])
    await lock_slots_by_id(session, slot_ids)
    for visit in visits:
        await session.refresh(visit, with_for_update={"key_share": True})


async def lock_visit(
    session: AsyncSession,
    visit_id: UUID,
    *,
    user_id: UUID | None = None,
    target_slot_id: UUID | None = None,
) -> tuple[Account, Appointment]:
    """With `user_id`, the visit of another user's account is not found."""
    visit = await session.get(Appointment, visit_id)
    if visit is None:
        raise NotFoundError
    account = await lock_account(session, visit.account_id)
    if user_id is not None and account.user_id != user_id:
        raise NotFoundError
    # The visit may have moved to another slot before the account lock was granted.
    await session.refresh(visit)
    await lock_visits(session, [visit], target_slot_id=target_slot_id)
    return account, visit


def require_open(visit: Appointment) -> None:
    if visit.status not in OPEN_STATUSES:
        raise VisitNotOpenError


async def require_service(session: AsyncSession, slot_id: UUID, kind: VisitKind) -> None:
    center = await get_slot_center(session, slot_id)
    if SERVICE_BY_KIND[kind] not in center.services:
        raise ServiceNotOfferedError(center=center.name)


async def create_visit(
    session: AsyncSession,
    account: Account,
    *,
    slot_id: UUID,
    kind: VisitKind,
    settings: ReminderSettings,
    is_staff: bool = False,
    visit_id: UUID | None = None,
) -> Appointment:
    """Book `slot_id` for the locked `account`, without notifying the client."""
    if kind not in list_allowed_kinds(account, is_staff=is_staff):
        raise VisitNotAllowedError
    if any(visit.kind is kind for visit in await list_open_visits(session, account.id)):
        raise VisitAlreadyBookedError
    await require_service(session, slot_id, kind)
    slot = await reserve_slot(session, slot_id=slot_id, is_notice_waived=is_staff)
    visit = Appointment(
        id=visit_id or uuid4(),
        account_id=account.id,
        slot_id=slot.id,
        starts_at=slot.starts_at,
        kind=kind,
    )
    reminders.set_reminders(visit, settings)
    session.add(visit)
    await session.flush()
    return visit


async def move_visit(
    session: AsyncSession, visit: Appointment, *, slot_id: UUID, is_staff: bool = False
) -> None:
    await require_service(session, slot_id, visit.kind)
    slot = await move_reservation(
        session, from_slot_id=visit.slot_id, to_slot_id=slot_id, is_notice_waived=is_staff
    )
    await reminders.stop_reminders(session, visit)
    visit.slot_id = slot.id
    visit.starts_at = slot.starts_at
    visit.status = AppointmentStatus.rescheduled
    visit.move_count += 1
    reminders.schedule_next_reminder(visit)


async def resolve_visit(
    session: AsyncSession, visit: Appointment, status: AppointmentStatus
) -> None:
    """End the open `visit`. Its slot is freed if it was cancelled or has not started."""
    require_open(visit)
    await reminders.stop_reminders(session, visit)
    visit.status = status
    visit.resolved_at = get_current_time()
    if status is AppointmentStatus.cancelled or visit.starts_at > visit.resolved_at:
        await release_slot(session, slot_id=visit.slot_id)


async def notify_about_visit(
    session: AsyncSession, account: Account, visit: Appointment, message: messages.VisitMessage
) -> None:
    key = reminders.build_confirmation_key(visit) if visit.status in OPEN_STATUSES else None
    center = await get_slot_center(session, visit.slot_id)
    notice = messages.build_visit_notice(message, account, visit, center, deduplication_key=key)
    await notify_account_holder(session, account, notice, is_mandatory=message.is_mandatory)
