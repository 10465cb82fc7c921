"""Keeps a center's future slots in line with its templates and closed dates."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, timedelta
from itertools import pairwise
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.centers.errors import OverlappingTemplatesError
from milepost.centers.models import ClosedDate, OpeningTemplate, ServiceCenter, Slot
from milepost.centers.templates import PlannedSlot, plan_slots, summarize_hours
from milepost.core.clock import get_current_time, get_local_date
from milepost.core.errors import NotFoundError

# Twice the calendar that clients see, so that worker downtime leaves no gap in it.
SCHEDULE_DAY_COUNT = 60


async def lock_center(session: AsyncSession, center_id: UUID) -> ServiceCenter:
    """Serialize changes to the schedule of `center_id`."""
    center = await session.get(ServiceCenter, center_id, with_for_update={"key_share": True})
    if center is None:
        raise NotFoundError
    return center


async def lock_slots(
    session: AsyncSession, center_id: UUID, start: datetime, end: datetime | None = None
) -> Sequence[Slot]:
    """Lock the slots that start in `[start, end)`, in the order that `move_reservation` uses."""
    statement = select(Slot).where(Slot.center_id == center_id, Slot.starts_at >= start)
    if end is not None:
        statement = statement.where(Slot.starts_at < end)
    statement = statement.order_by(col(Slot.id)).with_for_update(key_share=True)
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def sync_schedule(session: AsyncSession, *, center_id: UUID) -> None:
    """Apply the center's templates to its hours and future slots. Safe to repeat.

    A slot that the templates no longer produce is closed, and keeps its time and bookings.
    """
    center = await lock_center(session, center_id)
    templates = await list_templates(session, center_id)
    now = get_current_time()
    open_days = await list_open_days(session, center)
    plan = [
        planned_slot
        for planned_slot in plan_slots(templates, open_days, center.time_zone)
        if planned_slot.starts_at >= now
    ]
    session.add_all(apply_plan(center_id, plan, await lock_slots(session, center_id, now)))
    center.hours = [hours.model_dump(mode="json") for hours in summarize_hours(templates)]
    center.schedule_synced_on = now.date()
    await session.flush()


async def list_templates(session: AsyncSession, center_id: UUID) -> Sequence[OpeningTemplate]:
    statement = select(OpeningTemplate).where(OpeningTemplate.center_id == center_id)
    weekly_order = (col(OpeningTemplate.weekday), col(OpeningTemplate.opens_at))
    templates = (await session.exec(statement.order_by(*weekly_order))).all()
    for earlier, later in pairwise(templates):
        if earlier.weekday == later.weekday and later.opens_at < earlier.closes_at:
            raise OverlappingTemplatesError
    return templates


async def list_open_days(session: AsyncSession, center: ServiceCenter) -> list[date]:
    today = get_local_date(center.time_zone)
    statement = select(col(ClosedDate.closed_on)).where(
        ClosedDate.center_id == center.id, ClosedDate.closed_on >= today
    )
    closed_dates = set(await session.exec(statement))
    days = (today + timedelta(days=offset) for offset in range(SCHEDULE_DAY_COUNT))
    return [day for day in days if day not in closed_dates]


def apply_plan(center_id: UUID, plan: list[PlannedSlot], slots: Sequence[Slot]) -> list[Slot]:
    """Update `slots` to match `plan`, and return the slots that are missing."""
    planned_durations = {planned.starts_at: planned.duration_min for planned in plan}
    for slot in slots:
        planned_duration = planned_durations.get(slot.starts_at)
        is_resized = slot.booked > 0 and planned_duration != slot.duration_min
        slot.is_closed = planned_duration is None or is_resized

    slots_by_start = {slot.starts_at: slot for slot in slots}
    closed_booked_slots = [slot for slot in slots if slot.is_closed and slot.booked > 0]
    new_slots = []
    for planned_slot in (deduct_bookings(planned, closed_booked_slots) for planned in plan):
        existing_slot = slots_by_start.get(planned_slot.starts_at)
        if existing_slot is None:
            new_slots.append(Slot(center_id=center_id, **vars(planned_slot)))
        elif not existing_slot.is_closed:
            existing_slot.capacity = max(planned_slot.capacity, existing_slot.booked)
            existing_slot.duration_min = planned_slot.duration_min
    return new_slots


def get_end(slot: Slot | PlannedSlot) -> datetime:
    return slot.starts_at + timedelta(minutes=slot.duration_min)


def deduct_bookings(planned_slot: PlannedSlot, booked_slots: list[Slot]) -> PlannedSlot:
    """A visit booked under an earlier template still occupies the center during its time."""
    booking_count = sum(
        slot.booked
        for slot in booked_slots
        if slot.starts_at < get_end(planned_slot) and planned_slot.starts_at < get_end(slot)
    )
    return replace(planned_slot, capacity=max(0, planned_slot.capacity - booking_count))
