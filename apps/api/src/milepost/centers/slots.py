"""Reserves and releases slots. A caller creates its appointment in the same transaction."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, exists
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.centers.errors import SlotClosedError, SlotJustTakenError, SlotTooSoonError
from milepost.centers.models import ServiceCenter, Slot
from milepost.core.clock import get_current_time
from milepost.core.errors import AppError, NotFoundError

MINIMUM_NOTICE = timedelta(hours=2)

# Matches the predicate of the index ix_slots_open.
IS_SLOT_OPEN = and_(col(Slot.booked) < col(Slot.capacity), ~col(Slot.is_closed))


async def reserve_slot(
    session: AsyncSession, *, slot_id: UUID, is_notice_waived: bool = False
) -> Slot:
    """Take one unit of capacity. Staff pass `is_notice_waived` to book inside two hours."""
    is_center_active = exists().where(
        col(ServiceCenter.id) == Slot.center_id, col(ServiceCenter.is_active)
    )
    statement = update(Slot).where(col(Slot.id) == slot_id, IS_SLOT_OPEN, is_center_active)
    if not is_notice_waived:
        statement = statement.where(col(Slot.starts_at) > get_current_time() + MINIMUM_NOTICE)
    result = await session.exec(statement.values(booked=Slot.booked + 1).returning(Slot))
    slot: Slot | None = result.scalar_one_or_none()
    if slot is None:
        raise await build_refusal(session, slot_id, is_notice_waived)
    return slot


async def build_refusal(session: AsyncSession, slot_id: UUID, is_notice_waived: bool) -> AppError:
    statement = select(Slot.starts_at, Slot.is_closed, ServiceCenter.is_active).join(ServiceCenter)
    row = (await session.exec(statement.where(Slot.id == slot_id))).one_or_none()
    if row is None:
        return NotFoundError()
    starts_at, is_closed, is_center_active = row
    if is_closed or not is_center_active:
        return SlotClosedError()
    if not is_notice_waived and starts_at <= get_current_time() + MINIMUM_NOTICE:
        return SlotTooSoonError()
    return SlotJustTakenError()


async def release_slot(session: AsyncSession, *, slot_id: UUID) -> None:
    await session.exec(update(Slot).where(col(Slot.id) == slot_id).values(booked=Slot.booked - 1))


async def lock_slots_by_id(session: AsyncSession, slot_ids: Collection[UUID]) -> None:
    """Lock in id order, so that two clients who swap slots cannot deadlock."""
    statement = select(Slot.id).where(col(Slot.id).in_(slot_ids)).order_by(col(Slot.id))
    await session.exec(statement.with_for_update(key_share=True))


async def move_reservation(
    session: AsyncSession, *, from_slot_id: UUID, to_slot_id: UUID, is_notice_waived: bool = False
) -> Slot:
    """Release `from_slot_id` and reserve `to_slot_id`; a refusal must roll the session back."""
    await lock_slots_by_id(session, [from_slot_id, to_slot_id])
    await release_slot(session, slot_id=from_slot_id)
    return await reserve_slot(session, slot_id=to_slot_id, is_notice_waived=is_notice_waived)
