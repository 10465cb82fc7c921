from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.accounts import create_account
from dev.factories.appointments import (
    create_appointment,
    create_service_policies,
    create_visit_history,
    set_days_until_lockout,
)
from dev.factories.billing import create_fees
from dev.factories.centers import create_center, create_slot
from dev.factories.users import create_profile, create_user
from dev.scenarios.clients import ScenarioClient, sign_in_client
from milepost.account_lifecycle import service as lifecycle
from milepost.accounts.models import AccountStatus
from milepost.centers.models import ServiceCenter
from milepost.core.clock import get_current_time, get_local_date
from milepost.core.dependencies import WriteSession
from milepost.core.schemas import Schema

router = APIRouter(prefix="/scenarios")

SLOT_TIMES = [time(8), time(9, 30), time(11), time(12, 30), time(14), time(15, 30)]
FULL_SLOT_TIMES = {time(8), time(12, 30)}
CLOSED_DAY_OFFSETS = {7, 14, 21, 28}


class VisitOptions(Schema):
    status: AccountStatus = AccountStatus.active
    days_until_lockout: int = 12
    hours_until_visit: int | None = None
    """Without it, no visit is booked."""


class VisitScenario(ScenarioClient):
    center_id: UUID
    appointment_id: UUID | None


class EveningSlotScenario(ScenarioClient):
    center_id: UUID
    slot_date: date


class VisitReference(Schema):
    appointment_id: UUID


async def create_calendar(session: AsyncSession, center: ServiceCenter) -> None:
    """Create slots of capacity 1 from the day after tomorrow, so that each can be cancelled."""
    today = get_local_date(center.time_zone)
    for offset in set(range(2, 30)) - CLOSED_DAY_OFFSETS:
        for slot_time in SLOT_TIMES:
            day = today + timedelta(days=offset)
            starts_at = datetime.combine(day, slot_time, ZoneInfo(center.time_zone))
            booked = int(slot_time in FULL_SLOT_TIMES)
            await create_slot(session, center, starts_at=starts_at, booked=booked)


@router.post("/visits")
async def create_client_with_visits(
    session: WriteSession, options: VisitOptions | None = None
) -> VisitScenario:
    """An interlock client with two past visits at a center that no other scenario uses."""
    options = options or VisitOptions()
    user = await create_user(session)
    await create_profile(session, user)
    account = await create_account(session, user, status=options.status)
    await create_fees(session)
    set_days_until_lockout(account, options.days_until_lockout)
    # Far from the seeded centers, so that it does not lead their search results.
    center = await create_center(
        session,
        name="Lakeside",
        address_text="100 Sample St, Duluth, MN 55802",
        lat=46.78,
        lng=-92.1,
    )
    await create_calendar(session, center)
    await create_visit_history(session, account, center, days_ago=[55, 25])

    visit = None
    if options.hours_until_visit is not None:
        # No slot of the calendar starts at a quarter past.
        current_hour = get_current_time().replace(minute=15, second=0, microsecond=0)
        starts_at = current_hour + timedelta(hours=options.hours_until_visit)
        slot = await create_slot(session, center, starts_at=starts_at)
        visit = await create_appointment(session, account, slot)
    return VisitScenario(
        **dict(sign_in_client(session, user, account)),
        center_id=center.id,
        appointment_id=visit.id if visit else None,
    )


@router.post("/evening-slot")
async def create_evening_slot(session: WriteSession) -> EveningSlotScenario:
    """A Los Angeles center whose only slot is at 19:30, which is the next day in UTC."""
    user = await create_user(session)
    account = await create_account(session, user)
    center = await create_center(
        session, name="Harborside", time_zone="America/Los_Angeles", lat=33.74, lng=-118.28
    )
    slot_date = get_local_date(center.time_zone) + timedelta(days=3)
    starts_at = datetime.combine(slot_date, time(19, 30), ZoneInfo(center.time_zone))
    await create_slot(session, center, starts_at=starts_at)
    return EveningSlotScenario(
        **dict(sign_in_client(session, user, account)), center_id=center.id, slot_date=slot_date
    )


@router.post("/complete-visit")
async def complete_visit(body: VisitReference, session: WriteSession) -> VisitReference:
    await create_service_policies(session)
    await lifecycle.complete_visit(session, body.appointment_id)
    return body
