from collections.abc import Sequence
from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.centers import create_center, create_slot
from dev.factories.users import save_row
from milepost.accounts.models import Account, ProgramType
from milepost.appointments.models import (
    OPEN_STATUSES,
    Appointment,
    AppointmentStatus,
    ReminderChannel,
    VisitKind,
)
from milepost.appointments.reminders import schedule_next_reminder
from milepost.appointments.schemas import ServicePolicyInput
from milepost.appointments.service_dates import set_service_policy
from milepost.centers.models import ServiceCenter, Slot
from milepost.core.clock import get_local_date

INTERVAL_DAYS = 30
GRACE_DAYS = 5


async def create_appointment(
    session: AsyncSession,
    account: Account,
    slot: Slot | None = None,
    *,
    starts_in: timedelta = timedelta(days=3),
    **overrides: Any,
) -> Appointment:
    """Create a booked calibration in `slot` or, without one, at a new center in `starts_in`."""
    slot = slot or await create_slot(session, await create_center(session), starts_in=starts_in)
    defaults: dict[str, Any] = {
        "account_id": account.id,
        "slot_id": slot.id,
        "starts_at": slot.starts_at,
        "kind": VisitKind.calibration,
        "reminder_channels": [ReminderChannel.email],
        "reminder_leads": [24, 2],
    }
    visit = Appointment(**defaults | overrides)
    if visit.status in OPEN_STATUSES:
        schedule_next_reminder(visit)
    else:
        visit.resolved_at = visit.starts_at
    if visit.status is not AppointmentStatus.cancelled:
        slot.booked += 1
    return await save_row(session, visit)


async def create_visit_history(
    session: AsyncSession, account: Account, center: ServiceCenter, *, days_ago: Sequence[int]
) -> None:
    """Create a completed installation and then calibrations, each on the morning of its day."""
    today = get_local_date(center.time_zone)
    for index, day_count in enumerate(days_ago):
        day = today - timedelta(days=day_count)
        starts_at = datetime.combine(day, time(9, 30), ZoneInfo(center.time_zone))
        await create_appointment(
            session,
            account,
            await create_slot(session, center, starts_at=starts_at),
            kind=VisitKind.install if index == 0 else VisitKind.calibration,
            status=AppointmentStatus.completed,
            created_at=starts_at - timedelta(days=5),
        )


async def create_service_policies(session: AsyncSession) -> None:
    for program_type in (ProgramType.interlock, ProgramType.mobile):
        policy = ServicePolicyInput(
            program_type=program_type, interval_days=INTERVAL_DAYS, grace_days=GRACE_DAYS
        )
        await set_service_policy(session, policy)


def set_days_until_lockout(account: Account, day_count: int) -> None:
    account.lockout_on = get_local_date(account.time_zone) + timedelta(days=day_count)
    account.next_service_on = account.lockout_on - timedelta(days=GRACE_DAYS)
