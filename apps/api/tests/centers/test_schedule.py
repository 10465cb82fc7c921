from datetime import UTC, date, datetime, time, timedelta

import pytest
from pydantic import ValidationError
from sqlmodel import col, select

from milepost.centers import publishing
from milepost.centers.errors import OverlappingTemplatesError
from milepost.centers.models import Slot
from milepost.centers.schedule import sync_schedule
from milepost.centers.schemas import CenterInput, TemplateInput
from milepost.centers.slots import reserve_slot
from milepost.centers.tasks import queue_schedule_extensions
from milepost.centers.templates import get_day_start

FRIDAY_NOON = datetime(2027, 3, 12, 18, tzinfo=UTC)
SATURDAY, SUNDAY, MONDAY = date(2027, 3, 13), date(2027, 3, 14), date(2027, 3, 15)


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(FRIDAY_NOON)


@pytest.fixture
def publish_week(database, center):
    """Give the center the same period on every day of the week."""

    async def publish(**overrides):
        templates = [build_template(weekday=weekday, **overrides) for weekday in range(1, 8)]
        async with database.begin() as session:
            await publishing.replace_templates(session, center_id=center.id, templates=templates)

    return publish


@pytest.fixture
def list_slots(database, center):
    async def list_day(day):
        statement = select(Slot).where(
            Slot.starts_at >= get_day_start(day, center.time_zone),
            Slot.starts_at < get_day_start(day + timedelta(days=1), center.time_zone),
        )
        async with database.connect() as session:
            return (await session.exec(statement.order_by(col(Slot.starts_at)))).all()

    return list_day


def build_template(**overrides):
    defaults = {"weekday": 1, "opens_at": time(9), "closes_at": time(11)}
    return TemplateInput(**defaults | {"slot_duration_min": 60, "capacity": 1} | overrides)


def get_open_utc_times(slots):
    return [
        f"{slot.starts_at.astimezone(UTC):%H:%M}"
        for slot in slots
        if not slot.is_closed and slot.booked < slot.capacity
    ]


async def test_chicago_opening_time_follows_daylight_saving_time(publish_week, list_slots):
    await publish_week(closes_at=time(10))

    assert get_open_utc_times(await list_slots(SATURDAY)) == ["15:00"]
    assert get_open_utc_times(await list_slots(MONDAY)) == ["14:00"]


async def test_hour_skipped_by_daylight_saving_time_has_no_slot(publish_week, list_slots):
    await publish_week(opens_at=time(1), closes_at=time(4))

    assert get_open_utc_times(await list_slots(SUNDAY)) == ["07:00", "08:00"]


async def test_no_slot_runs_past_closing_time(publish_week, list_slots):
    await publish_week(slot_duration_min=90)

    assert get_open_utc_times(await list_slots(MONDAY)) == ["14:00"]


async def test_repeated_sync_changes_no_slot(session, center, publish_week, list_slots):
    await publish_week()
    expected = await list_slots(MONDAY)

    await sync_schedule(session, center_id=center.id)

    assert await list_slots(MONDAY) == expected


async def test_template_change_keeps_booked_slot(session, publish_week, list_slots):
    await publish_week()
    booked_slot = await reserve_slot(session, slot_id=(await list_slots(MONDAY))[0].id)

    await publish_week(opens_at=time(13), closes_at=time(14))

    slots = await list_slots(MONDAY)
    assert (slots[0].id, slots[0].booked) == (booked_slot.id, 1)
    assert get_open_utc_times(slots) == ["18:00"]


@pytest.mark.parametrize(
    ("change", "expected_times"),
    [
        ({"opens_at": time(9, 30), "closes_at": time(11, 30)}, ["15:30"]),
        ({"slot_duration_min": 30}, ["15:00", "15:30"]),
    ],
)
async def test_new_slots_do_not_overlap_an_earlier_booking(
    session, publish_week, list_slots, change, expected_times
):
    await publish_week()
    await reserve_slot(session, slot_id=(await list_slots(MONDAY))[0].id)

    await publish_week(**change)

    assert get_open_utc_times(await list_slots(MONDAY)) == expected_times


async def test_capacity_never_drops_below_bookings(session, publish_week, list_slots):
    await publish_week(capacity=3)
    slot_id = (await list_slots(MONDAY))[0].id
    await reserve_slot(session, slot_id=slot_id)
    await reserve_slot(session, slot_id=slot_id)

    await publish_week(capacity=1)

    assert [(slot.booked, slot.capacity) for slot in await list_slots(MONDAY)] == [(2, 2), (0, 1)]


async def test_overlapping_templates_are_refused(session, center):
    templates = [build_template(), build_template(opens_at=time(10), closes_at=time(12))]

    with pytest.raises(OverlappingTemplatesError):
        await publishing.replace_templates(session, center_id=center.id, templates=templates)


def test_period_shorter_than_one_slot_is_refused():
    with pytest.raises(ValidationError, match="at least one slot"):
        build_template(closes_at=time(9, 30))


async def test_hours_join_adjacent_periods_and_group_weekdays(session, center):
    templates = [
        build_template(weekday=1),
        build_template(weekday=1, opens_at=time(11), closes_at=time(17), capacity=2),
        build_template(weekday=2, closes_at=time(17)),
    ]

    await publishing.replace_templates(session, center_id=center.id, templates=templates)

    assert center.hours == [{"weekdays": [1, 2], "opens_at": "09:00:00", "closes_at": "17:00:00"}]


async def test_new_time_zone_moves_the_slots(session, center, publish_week, list_slots):
    await publish_week(closes_at=time(10))
    details = CenterInput.model_validate(center).model_copy(update={"time_zone": "America/Denver"})

    await publishing.update_center(session, center_id=center.id, details=details)

    assert get_open_utc_times(await list_slots(MONDAY)) == ["15:00"]


async def test_close_day_closes_the_slots_of_the_local_day(
    session, center, publish_week, list_slots
):
    await publish_week(opens_at=time(18), closes_at=time(21))

    slot_ids = await publishing.close_day(session, center_id=center.id, day=MONDAY)

    slots = await list_slots(MONDAY)
    assert sorted(slot_ids) == sorted(slot.id for slot in slots)
    assert [slot.is_closed for slot in slots] == [True, True, True]


async def test_close_day_leaves_slots_that_have_started(
    session, center, publish_week, list_slots, time_machine
):
    await publish_week()
    _, later_slot = await list_slots(MONDAY)
    time_machine.move_to(later_slot.starts_at - timedelta(minutes=30))

    assert await publishing.close_day(session, center_id=center.id, day=MONDAY) == [later_slot.id]


async def test_closed_day_stays_closed_after_template_change(
    session, center, publish_week, list_slots
):
    await publishing.close_day(session, center_id=center.id, day=MONDAY)

    await publish_week()

    assert await list_slots(MONDAY) == []


async def test_reopen_day_offers_its_slots_again(session, center, publish_week, list_slots):
    await publish_week()
    await publishing.close_day(session, center_id=center.id, day=MONDAY)

    await publishing.reopen_day(session, center_id=center.id, day=MONDAY)

    assert get_open_utc_times(await list_slots(MONDAY)) == ["14:00", "15:00"]


async def test_periodic_job_extends_the_schedule(
    runtime, run_jobs, publish_week, list_slots, time_machine
):
    await publish_week()
    later_monday = MONDAY + timedelta(weeks=10)
    assert await list_slots(later_monday) == []
    time_machine.shift(timedelta(days=20))

    await queue_schedule_extensions(runtime)
    await run_jobs()

    assert get_open_utc_times(await list_slots(later_monday)) == ["14:00", "15:00"]
