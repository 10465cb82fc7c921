"""What staff publish: centers, their weekly templates and their closed dates."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.centers.models import ClosedDate, OpeningTemplate, ServiceCenter
from milepost.centers.schedule import lock_center, lock_slots, sync_schedule
from milepost.centers.schemas import CenterInput, TemplateInput
from milepost.centers.templates import get_day_start
from milepost.core.clock import get_current_time


async def create_center(session: AsyncSession, *, details: CenterInput) -> ServiceCenter:
    center = ServiceCenter(**details.model_dump())
    session.add(center)
    await session.flush()
    return center


async def update_center(
    session: AsyncSession, *, center_id: UUID, details: CenterInput
) -> ServiceCenter:
    center = await lock_center(session, center_id)
    center.sqlmodel_update(details.model_dump())
    await session.flush()
    # A new time zone moves every future slot.
    await sync_schedule(session, center_id=center_id)
    return center


async def replace_templates(
    session: AsyncSession, *, center_id: UUID, templates: Sequence[TemplateInput]
) -> None:
    """Set the center's whole week and generate its slots. No booking is lost."""
    await lock_center(session, center_id)
    await session.exec(delete(OpeningTemplate).where(col(OpeningTemplate.center_id) == center_id))
    session.add_all(
        OpeningTemplate(center_id=center_id, **template.model_dump()) for template in templates
    )
    await sync_schedule(session, center_id=center_id)


def get_remaining_period(center: ServiceCenter, day: date) -> tuple[datetime, datetime]:
    """Return the `[start, end)` of the part of `day`, in the center's zone, that has not passed."""
    start = max(get_current_time(), get_day_start(day, center.time_zone))
    return start, get_day_start(day + timedelta(days=1), center.time_zone)


async def close_day(session: AsyncSession, *, center_id: UUID, day: date) -> list[UUID]:
    """Close `day`, a date in the center's zone, and return the ids of its remaining slots.

    The caller cancels the appointments in those slots, in the same transaction.
    """
    center = await lock_center(session, center_id)
    closed_date = ClosedDate(center_id=center_id, closed_on=day)
    await session.exec(insert(ClosedDate).values(closed_date.model_dump()).on_conflict_do_nothing())

    slots = await lock_slots(session, center_id, *get_remaining_period(center, day))
    for slot in slots:
        slot.is_closed = True
    await session.flush()
    return [slot.id for slot in slots]


async def reopen_day(session: AsyncSession, *, center_id: UUID, day: date) -> None:
    await lock_center(session, center_id)
    await session.exec(
        delete(ClosedDate).where(
            col(ClosedDate.center_id) == center_id, col(ClosedDate.closed_on) == day
        )
    )
    await sync_schedule(session, center_id=center_id)
