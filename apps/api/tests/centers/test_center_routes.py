from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from dev.factories.centers import create_center, create_slot
from milepost.centers.publishing import close_day


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 18, tzinfo=UTC), tick=False)


async def get_items(guest, path, **params):
    return (await guest.get(path, params=params)).json()["items"]


async def test_center_counts_only_bookable_slots(guest, session, center):
    await create_slot(session, center, starts_in=timedelta(hours=2))
    await create_slot(session, center, starts_in=timedelta(days=1), booked=1)
    await create_slot(session, center, starts_in=timedelta(days=2), is_closed=True)
    earliest = await create_slot(session, center, starts_in=timedelta(days=3))
    await create_slot(session, center, starts_in=timedelta(days=29), capacity=2, booked=1)
    await create_slot(session, center, starts_in=timedelta(days=30))

    [item] = await get_items(guest, "/centers")

    assert item["openSlotCount"] == 2
    assert datetime.fromisoformat(item["earliestSlotAt"]) == earliest.starts_at


async def test_center_without_slots_has_no_earliest_slot(guest, center):
    [item] = await get_items(guest, "/centers")

    assert (item["openSlotCount"], item["earliestSlotAt"]) == (0, None)


async def test_center_lists_its_own_upcoming_closed_dates(guest, session, center):
    other_center = await create_center(session)
    await close_day(session, center_id=other_center.id, day=date(2027, 1, 12))
    await close_day(session, center_id=center.id, day=date(2027, 1, 1))
    await close_day(session, center_id=center.id, day=date(2027, 1, 18))

    assert (await guest.get(f"/centers/{center.id}")).json()["closedDates"] == ["2027-01-18"]


async def test_inactive_center_is_unlisted(guest, session):
    await create_center(session, is_active=False)

    assert await get_items(guest, "/centers") == []


async def test_inactive_center_keeps_its_phone_but_offers_no_slots(guest, session):
    center = await create_center(session, is_active=False)
    await create_slot(session, center)

    assert (await guest.get(f"/centers/{center.id}")).json()["phone"] == center.phone
    assert await get_items(guest, f"/centers/{center.id}/slots") == []


async def test_pages_cover_every_center_once(guest, session):
    expected_ids = [str((await create_center(session)).id) for _ in range(3)]

    first_page = (await guest.get("/centers", params={"limit": 2})).json()
    last_items = await get_items(guest, "/centers", limit=2, cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in first_page["items"] + last_items) == sorted(expected_ids)


@pytest.mark.parametrize("center_count", [1, 100])
async def test_page_of_centers_costs_one_statement(guest, session, record_statements, center_count):
    for _ in range(center_count):
        await create_slot(session, await create_center(session))

    with record_statements() as statements:
        items = await get_items(guest, "/centers", limit=100)

    assert (len(items), len(statements)) == (center_count, 1)


async def test_calendar_marks_taken_slots_and_omits_closed_ones(guest, session, center):
    free_slot = await create_slot(session, center, starts_in=timedelta(days=2))
    taken_slot = await create_slot(session, center, starts_in=timedelta(days=1), booked=1)
    await create_slot(session, center, starts_in=timedelta(days=3), is_closed=True)
    await create_slot(session, await create_center(session))

    items = await get_items(guest, f"/centers/{center.id}/slots")

    assert [(item["id"], item["isAvailable"]) for item in items] == [
        (str(taken_slot.id), False),
        (str(free_slot.id), True),
    ]


async def test_calendar_ends_at_midnight_in_the_center_zone(guest, session):
    center = await create_center(session, time_zone="America/Los_Angeles")
    last_evening = datetime.fromisoformat("2027-02-09T19:30-08:00")
    last_slot = await create_slot(session, center, starts_at=last_evening)
    await create_slot(session, center, starts_at=datetime.fromisoformat("2027-02-10T00:00-08:00"))

    items = await get_items(guest, f"/centers/{center.id}/slots")

    assert [item["id"] for item in items] == [str(last_slot.id)]


@pytest.mark.parametrize("suffix", ["", "/slots"])
async def test_unknown_center_answers_404(guest, suffix):
    assert (await guest.get(f"/centers/{uuid4()}{suffix}")).status_code == 404
