"""What anyone may read: centers with their availability, and a center's calendar."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, func, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.centers.models import CenterService, ClosedDate, ServiceCenter, Slot
from milepost.centers.schemas import CenterRead, SlotRead
from milepost.centers.slots import IS_SLOT_OPEN, MINIMUM_NOTICE
from milepost.core.clock import CURRENT_TIME, get_current_time
from milepost.core.errors import NotFoundError
from milepost.core.pagination import Page, PageRequest, build_page, limit_to_page

CALENDAR_LENGTH = timedelta(days=30)


def filter_calendar_slots() -> list[ColumnElement[bool]]:
    """Slots with enough notice that start in the center's next 30 local days, today included."""
    local_midnight = func.date_trunc("day", func.timezone(ServiceCenter.time_zone, CURRENT_TIME))
    calendar_end = func.timezone(ServiceCenter.time_zone, local_midnight + CALENDAR_LENGTH)
    return [
        col(Slot.center_id) == ServiceCenter.id,
        col(ServiceCenter.is_active).is_(True),
        col(Slot.starts_at) > CURRENT_TIME + MINIMUM_NOTICE,
        col(Slot.starts_at) < calendar_end,
    ]


def select_centers() -> Select[*tuple[Any, ...]]:
    now = get_current_time()
    availability = (
        select(
            func.count().label("open_slot_count"),
            func.min(Slot.starts_at).label("earliest_slot_at"),
        )
        .where(IS_SLOT_OPEN, *filter_calendar_slots())
        .correlate(ServiceCenter)
        .lateral()
    )
    # The date in a US zone is at most one day behind the UTC date.
    first_date = now.date() - timedelta(days=1)
    closed_dates = (
        select(col(ClosedDate.closed_on))
        .where(
            col(ClosedDate.center_id) == ServiceCenter.id,
            col(ClosedDate.closed_on).between(first_date, now.date() + CALENDAR_LENGTH),
        )
        .order_by(col(ClosedDate.closed_on))
        .scalar_subquery()
    )
    return select(
        *ServiceCenter.metadata.tables["service_centers"].columns,
        *availability.columns,
        func.array(closed_dates).label("closed_dates"),
    ).join_from(ServiceCenter, availability, true())


async def list_centers(session: AsyncSession, *, page: PageRequest) -> Page[CenterRead]:
    statement = select_centers().where(col(ServiceCenter.is_active))
    connection = await session.connection()
    rows = (await connection.execute(limit_to_page(statement, ServiceCenter, page))).all()
    return build_page(rows, page, CenterRead.model_validate)


async def get_center(session: AsyncSession, *, center_id: UUID) -> CenterRead:
    """An inactive center is returned too, since a client may still have a visit there."""
    connection = await session.connection()
    result = await connection.execute(select_centers().where(col(ServiceCenter.id) == center_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    return CenterRead.model_validate(row)


async def list_slots(session: AsyncSession, *, center_id: UUID) -> list[SlotRead]:
    """The center's calendar in time order, with taken slots marked as unavailable."""
    statement = (
        select(*Slot.metadata.tables["slots"].columns, IS_SLOT_OPEN.label("is_available"))
        .where(
            col(ServiceCenter.id) == center_id,
            ~col(Slot.is_closed),
            *filter_calendar_slots(),
        )
        .order_by(col(Slot.starts_at))
    )
    connection = await session.connection()
    rows = (await connection.execute(statement)).all()
    if not rows and await session.get(ServiceCenter, center_id) is None:
        raise NotFoundError
    return [SlotRead.model_validate(row) for row in rows]


def offers_service(service: CenterService | ColumnElement[str]) -> ColumnElement[bool]:
    """Match the active centers whose `services` include `service`."""
    return and_(col(ServiceCenter.is_active), any_(col(ServiceCenter.services)) == service)
