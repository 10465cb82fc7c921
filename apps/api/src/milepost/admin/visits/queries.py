"""Visits and open slots as staff list them. A day is always a day in the center's zone."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, DateTime, cast
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from milepost.accounts.models import Account
from milepost.admin.paging import AnySelect, Listing
from milepost.appointments.models import IS_VISIT_OPEN, Appointment, VisitKind
from milepost.centers.models import ServiceCenter, Slot
from milepost.centers.slots import IS_SLOT_OPEN
from milepost.core.clock import get_current_time

LONGEST_DAY = timedelta(hours=25)
SLOT_PICKER_PERIOD = timedelta(days=7)


def select_visits() -> Select[Appointment, Account, ServiceCenter]:
    return (
        select(Appointment, Account, ServiceCenter)
        .join_from(Appointment, Account)
        .join_from(Appointment, Slot)
        .join_from(Slot, ServiceCenter)
    )


def get_center_date(instant: Any) -> ColumnElement[date]:
    return cast(func.timezone(ServiceCenter.time_zone, instant), Date)


def starts_on_center_date(day: date | ColumnElement[date]) -> ColumnElement[bool]:
    # The planner expects almost no row to pass an equality, and would scan and sort them all.
    return get_center_date(Appointment.starts_at).between(day, day)


def list_by_start(statement: AnySelect) -> Listing:
    return Listing(statement, Appointment, "starts_at", is_oldest_first=True)


def list_open_today() -> Listing:
    now = get_current_time()
    statement = select_visits().where(
        IS_VISIT_OPEN,
        col(Appointment.starts_at).between(now - LONGEST_DAY, now + LONGEST_DAY),
        starts_on_center_date(get_center_date(now)),
    )
    return list_by_start(statement)


def list_overdue() -> Listing:
    now = get_current_time()
    statement = select_visits().where(
        IS_VISIT_OPEN,
        col(Appointment.starts_at) < now,
        get_center_date(Appointment.starts_at) < get_center_date(now),
    )
    return list_by_start(statement)


def list_day(day: date, center_id: UUID | None) -> Listing:
    noon = datetime.combine(day, time(12), UTC)
    period = (noon - LONGEST_DAY, noon + LONGEST_DAY)
    # The period selects by an index; the last condition applies the center's zone.
    statement = select_visits().where(
        col(Appointment.starts_at).between(*period), starts_on_center_date(day)
    )
    if center_id:
        is_in_period = col(Slot.starts_at).between(*period)
        return list_by_start(statement.where(Slot.center_id == center_id, is_in_period))
    # Skips the visits of the day before, which the period includes.
    time_zones = select(ServiceCenter.time_zone).distinct().correlate(None).subquery()
    midnight = func.timezone(time_zones.c.time_zone, cast(day, DateTime))
    first_midnight = select(func.min(midnight)).scalar_subquery()
    return list_by_start(statement.where(Appointment.starts_at >= first_midnight))


async def find_open_visit(
    session: AsyncSession, account_id: UUID, kind: VisitKind
) -> tuple[Appointment, Account, ServiceCenter] | None:
    statement = select_visits().where(
        IS_VISIT_OPEN, Appointment.account_id == account_id, Appointment.kind == kind
    )
    return (await session.exec(statement)).first()


async def find_last_center_id(session: AsyncSession, account_id: UUID) -> UUID | None:
    statement = (
        select(Slot.center_id)
        .join_from(Appointment, Slot)
        .where(Appointment.account_id == account_id)
        .order_by(col(Appointment.created_at).desc())
    )
    return (await session.exec(statement.limit(1))).first()


async def list_open_slots(
    session: AsyncSession, center: ServiceCenter, first_day: date
) -> dict[date, list[Slot]]:
    """Group a week of open slots by day. A slot in progress is included, for a walk-in."""
    zone = ZoneInfo(center.time_zone)
    start = datetime.combine(first_day, time(), zone)
    statement = select(Slot).where(
        Slot.center_id == center.id,
        IS_SLOT_OPEN,
        col(Slot.starts_at) >= start,
        col(Slot.starts_at) < start + SLOT_PICKER_PERIOD,
    )
    slots_by_day: dict[date, list[Slot]] = {}
    for slot in await session.exec(statement.order_by(col(Slot.starts_at))):
        if slot.starts_at + timedelta(minutes=slot.duration_min) > get_current_time():
            day = slot.starts_at.astimezone(zone).date()
            slots_by_day.setdefault(day, []).append(slot)
    return slots_by_day
