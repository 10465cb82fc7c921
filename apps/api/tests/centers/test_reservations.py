import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories.centers import create_center, create_slot
from milepost.centers.errors import SlotClosedError, SlotJustTakenError, SlotTooSoonError
from milepost.centers.slots import move_reservation, release_slot, reserve_slot
from milepost.core.errors import NotFoundError


async def get_booked_counts(session, *slots):
    for slot in slots:
        await session.refresh(slot)
    return [slot.booked for slot in slots]


@pytest.mark.parametrize(("attempt_count", "capacity"), [(10, 1), (200, 5)])
async def test_parallel_reservations_fill_capacity_exactly(
    database, session, center, attempt_count, capacity
):
    slot = await create_slot(session, center, capacity=capacity)

    async def reserve():
        async with database.begin() as transaction:
            return await reserve_slot(transaction, slot_id=slot.id)

    results = await asyncio.gather(
        *(reserve() for _ in range(attempt_count)), return_exceptions=True
    )

    assert Counter(type(result).__name__ for result in results) == {
        "Slot": capacity,
        "SlotJustTakenError": attempt_count - capacity,
    }
    assert await get_booked_counts(session, slot) == [capacity]


async def test_full_slot_is_refused_as_just_taken(session, center):
    slot = await create_slot(session, center, booked=1)

    with pytest.raises(SlotJustTakenError) as refusal:
        await reserve_slot(session, slot_id=slot.id)

    assert refusal.value.status_code == 409
    assert "slot just taken" in refusal.value.message.en


async def test_slot_two_hours_away_is_refused(session, center):
    slot = await create_slot(session, center, starts_in=timedelta(hours=2))

    with pytest.raises(SlotTooSoonError):
        await reserve_slot(session, slot_id=slot.id)


async def test_slot_just_over_two_hours_away_is_reserved(session, center):
    slot = await create_slot(session, center, starts_in=timedelta(hours=2, minutes=1))

    assert (await reserve_slot(session, slot_id=slot.id)).booked == 1


async def test_waived_notice_allows_slot_inside_two_hours(session, center):
    slot = await create_slot(session, center, starts_in=timedelta(minutes=10))

    assert (await reserve_slot(session, slot_id=slot.id, is_notice_waived=True)).booked == 1


async def test_waived_notice_does_not_exceed_capacity(session, center):
    slot = await create_slot(session, center, starts_in=timedelta(minutes=10), booked=1)

    with pytest.raises(SlotJustTakenError):
        await reserve_slot(session, slot_id=slot.id, is_notice_waived=True)


async def test_closed_slot_is_refused(session, center):
    slot = await create_slot(session, center, is_closed=True)

    with pytest.raises(SlotClosedError):
        await reserve_slot(session, slot_id=slot.id)


async def test_slot_of_inactive_center_is_refused(session):
    slot = await create_slot(session, await create_center(session, is_active=False))

    with pytest.raises(SlotClosedError):
        await reserve_slot(session, slot_id=slot.id)


async def test_unknown_slot_is_not_found(session):
    with pytest.raises(NotFoundError):
        await reserve_slot(session, slot_id=uuid4())


async def test_release_frees_one_unit_of_capacity(session, center):
    slot = await create_slot(session, center, capacity=2, booked=2)

    await release_slot(session, slot_id=slot.id)

    assert await get_booked_counts(session, slot) == [1]


async def test_database_refuses_more_bookings_than_capacity(session, center):
    with pytest.raises(IntegrityError, match="booked_within_capacity"):
        await create_slot(session, center, capacity=1, booked=2)


async def test_refused_move_keeps_the_old_reservation(database, session, center):
    old_slot = await create_slot(session, center, booked=1)
    full_slot = await create_slot(session, center, booked=1)

    with pytest.raises(SlotJustTakenError):
        async with database.begin() as transaction:
            await move_reservation(transaction, from_slot_id=old_slot.id, to_slot_id=full_slot.id)

    assert await get_booked_counts(session, old_slot, full_slot) == [1, 1]


async def test_opposite_moves_do_not_deadlock(database, session, center):
    first = await create_slot(session, center, capacity=40, booked=20)
    second = await create_slot(session, center, capacity=40, booked=20)

    async def move(from_slot, to_slot):
        async with database.begin() as transaction:
            await move_reservation(transaction, from_slot_id=from_slot.id, to_slot_id=to_slot.id)

    await asyncio.gather(*(move(*pair) for pair in [(first, second), (second, first)] * 20))

    assert await get_booked_counts(session, first, second) == [20, 20]
