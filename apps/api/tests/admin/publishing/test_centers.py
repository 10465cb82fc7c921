from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from sqlmodel import select

from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from milepost.admin.audit.models import AuditEntry
from milepost.admin.publishing.center_inputs import parse_coordinates
from milepost.appointments.models import AppointmentStatus
from milepost.centers.models import ClosedDate, OpeningTemplate, ServiceCenter, Slot
from milepost.core.clock import get_local_date
from milepost.notifications.models import Notification

CENTER = {
    "name": "Uptown",
    "phone": "(214) 555-0150",
    "address_text": "100 Sample St, Dallas, TX 75201",
    "coordinates": "32.7969, -96.8013",
    "time_zone": "America/Chicago",
    "services": ["install", "remove"],
    "is_active": "on",
}
PERIOD = {
    "weekdays": [1, 2],
    "opens_at": "09:00",
    "closes_at": "12:00",
    "slot_duration_min": 90,
    "capacity": 2,
}


def build_week(*periods):
    inputs = {
        f"periods.{index}.{name}": value
        for index, period in enumerate(periods)
        for name, value in period.items()
    }
    return {"periods": list(range(len(periods))), **inputs}


@pytest.fixture
async def center(session):
    return await create_center(session)


@pytest.fixture
async def visit(session, account, center):
    return await create_appointment(session, account, await create_slot(session, center))


@pytest.fixture
def submit_closure(admin_client, center, visit):
    visit_day = visit.starts_at.astimezone(ZoneInfo(center.time_zone)).date()

    def submit(day=visit_day, **values):
        url = f"/admin/centers/closed-dates/new/{center.id}"
        return admin_client.submit(url, day=day, **values)

    return submit


async def test_new_center_is_audited_and_leads_to_its_hours(admin_client, session, staff):
    response = await admin_client.submit("/admin/centers/new", **CENTER)

    center = (await session.exec(select(ServiceCenter))).one()
    entry = (await session.exec(select(AuditEntry))).one()
    assert response.headers["location"] == f"/admin/centers/{center.id}/hours"
    assert (center.lat, center.lng, center.phone) == (32.7969, -96.8013, "+12145550150")
    assert (entry.action, entry.staff_id) == ("center.create", staff.id)


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"coordinates": "32.7969, 96.8013"}, "longitude has a minus sign"),
        ({"coordinates": "Dallas"}, "Enter the latitude, then the longitude"),
        ({"services": []}, "Choose at least one."),
        ({"phone": "555"}, "Enter a 10-digit US phone number."),
        ({"external_code": "C001"}, "Sample Center already has this code."),
    ],
)
async def test_invalid_center_keeps_its_input(admin_client, session, overrides, message):
    await create_center(session, external_code="C001")

    response = await admin_client.submit("/admin/centers/new", **CENTER | overrides)

    assert response.status_code == 422
    assert message in response.text
    assert 'value="Uptown"' in response.text


@pytest.mark.parametrize(
    "text", ["32.7969° N, 96.8013° W", "32.7969n 96.8013w", "(32.7969,\N{MINUS SIGN}96.8013)"]
)
def test_coordinates_are_read_as_map_apps_copy_them(text):
    assert parse_coordinates(text) == (32.7969, -96.8013)


async def test_center_is_hidden_by_clearing_its_checkbox(admin_client, session, center):
    values = {name: value for name, value in CENTER.items() if name != "is_active"}

    await admin_client.submit(f"/admin/centers/{center.id}/edit", **values)

    await session.refresh(center)
    assert (center.name, center.is_active) == ("Uptown", False)


async def test_search_lists_only_matching_centers(admin_client, session, center):
    await create_center(session, name="Lakewood")

    response = await admin_client.get("/admin/centers", params={"search": "lakew"})

    assert "Lakewood" in response.text
    assert center.name not in response.text


async def test_hours_generate_slots_in_the_center_zone(admin_client, session, center):
    await admin_client.submit(f"/admin/centers/{center.id}/hours", **build_week(PERIOD))

    zone = ZoneInfo(center.time_zone)
    slots = await session.exec(select(Slot))
    local_starts = {f"{slot.starts_at.astimezone(zone):%a %H:%M}" for slot in slots}
    assert local_starts == {"Mon 09:00", "Mon 10:30", "Tue 09:00", "Tue 10:30"}
    assert "9:00 AM – 12:00 PM" in (await admin_client.get(f"/admin/centers/{center.id}")).text


async def test_hours_editor_joins_days_with_the_same_period(admin_client, center):
    url = f"/admin/centers/{center.id}/hours"
    await admin_client.submit(url, **build_week(PERIOD))

    response = await admin_client.get(url)

    assert 'value="12:00"' in response.text
    assert "periods.1." not in response.text


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"opens_at": "11:00"}, "Two opening periods overlap"),
        ({"opens_at": "13:30"}, "at least one slot after the opening time"),
        ({"weekdays": []}, "Choose at least one."),
        ({"slot_duration_min": ""}, "This is required."),
        ({"capacity": 0}, "The minimum is 1."),
    ],
)
async def test_invalid_period_saves_nothing(admin_client, session, center, overrides, message):
    week = build_week(PERIOD, PERIOD | {"opens_at": "12:00", "closes_at": "14:00"} | overrides)

    response = await admin_client.submit(f"/admin/centers/{center.id}/hours", **week)

    assert message in response.text
    assert 'value="14:00"' in response.text
    assert (await session.exec(select(OpeningTemplate))).all() == []


async def test_closure_review_counts_visits_and_cancels_none(
    submit_closure, session, account, center, visit
):
    next_day_slot = await create_slot(session, center, starts_in=timedelta(days=4, hours=1))
    await create_appointment(session, account, next_day_slot, kind="removal")

    response = await submit_closure()

    await session.refresh(visit)
    assert "Close day and cancel 1 visit<" in response.text
    assert visit.status is AppointmentStatus.booked


async def test_confirmed_closure_cancels_and_notifies_once(submit_closure, session, user, visit):
    request_id = uuid4()

    await submit_closure(step="confirm", request_id=request_id)
    await submit_closure(step="confirm", request_id=request_id)

    await session.refresh(visit)
    entry = (await session.exec(select(AuditEntry))).one()
    assert visit.status is AppointmentStatus.cancelled
    assert (await session.exec(select(Notification.user_id))).all() == [user.id]
    assert "Canceled 1 visit" in entry.summary


async def test_past_day_cannot_be_closed(submit_closure, center):
    yesterday = get_local_date(center.time_zone) - timedelta(days=1)

    response = await submit_closure(yesterday, step="confirm")

    assert "Choose today or a later date." in response.text


async def test_reopening_removes_the_closed_date(admin_client, submit_closure, session):
    await submit_closure(step="confirm")
    closed_date = (await session.exec(select(ClosedDate))).one()

    await admin_client.submit(f"/admin/centers/closed-dates/{closed_date.id}/reopen")

    assert (await session.exec(select(ClosedDate))).all() == []
