import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from dev.factories.users import create_user
from milepost.accounts.models import AccountStatus, ProgramType
from milepost.appointments.models import AppointmentStatus
from milepost.centers.models import CenterService


@pytest.fixture
async def slot(session, center):
    return await create_slot(session, center, capacity=2)


async def test_booking_takes_one_unit_of_the_slot(book_visit, client, account, slot, session):
    response = await book_visit(client, account, slot)

    await session.refresh(slot)
    assert (response.status_code, response.json()["status"]) == (201, "booked")
    assert response.json()["center"]["name"] == "Sample Center"
    assert slot.booked == 1


async def test_repeated_key_returns_the_same_visit(book_visit, client, account, slot, session):
    first, second = await asyncio.gather(
        book_visit(client, account, slot, key="key-1"),
        book_visit(client, account, slot, key="key-1"),
    )

    await session.refresh(slot)
    assert first.json()["id"] == second.json()["id"]
    assert slot.booked == 1


@pytest.mark.parametrize(("client_count", "capacity"), [(10, 1), (200, 5)])
async def test_parallel_bookings_fill_exactly_the_capacity(
    book_visit, session, sign_in, center, client_count, capacity
):
    slot = await create_slot(session, center, capacity=capacity)
    users = [await create_user(session, phone=None) for _ in range(client_count)]
    callers = [(await sign_in(user), await create_account(session, user)) for user in users]

    responses = await asyncio.gather(*(book_visit(*caller, slot) for caller in callers))

    await session.refresh(slot)
    assert Counter((r.status_code, r.json().get("code")) for r in responses) == {
        (201, None): capacity,
        (409, "slot_just_taken"): client_count - capacity,
    }
    assert slot.booked == capacity


async def test_slot_within_two_hours_is_refused(book_visit, client, account, center, session):
    slot = await create_slot(session, center, starts_in=timedelta(minutes=119))

    response = await book_visit(client, account, slot)

    assert response.json()["code"] == "slot_too_soon"


async def test_center_must_offer_the_service(book_visit, client, account, session):
    center = await create_center(session, services=[CenterService.install])

    response = await book_visit(client, account, await create_slot(session, center))

    assert (response.status_code, response.json()["code"]) == (422, "service_not_offered")


async def test_parallel_bookings_of_one_kind_leave_one_open_visit(
    book_visit, client, account, slot
):
    responses = await asyncio.gather(*(book_visit(client, account, slot) for _ in range(2)))

    assert {response.json().get("code") for response in responses} == {None, "visit_already_booked"}


@pytest.mark.parametrize("status", [AppointmentStatus.cancelled, AppointmentStatus.no_show])
async def test_client_books_again_after(status, book_visit, client, account, slot, session):
    await create_appointment(session, account, status=status)

    response = await book_visit(client, account, slot)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("status", "program_type", "kind", "expected_status_code"),
    [
        (AccountStatus.pending_install, ProgramType.checkin, "install", 201),
        (AccountStatus.active, ProgramType.mobile, "removal", 201),
        (AccountStatus.enrolling, ProgramType.interlock, "install", 409),
        (AccountStatus.pending_install, ProgramType.interlock, "calibration", 409),
        (AccountStatus.active, ProgramType.interlock, "install", 409),
        (AccountStatus.active, ProgramType.checkin, "calibration", 409),
        (AccountStatus.suspended, ProgramType.interlock, "calibration", 409),
        (AccountStatus.closed, ProgramType.interlock, "removal", 409),
    ],
)
async def test_account_status_and_program_decide_the_bookable_kinds(
    book_visit, client, user, slot, session, status, program_type, kind, expected_status_code
):
    account = await create_account(session, user, status=status, program_type=program_type)

    response = await book_visit(client, account, slot, kind=kind)

    assert response.status_code == expected_status_code


async def test_account_of_another_user_is_not_found(book_visit, client, slot, session):
    other_account = await create_account(session, await create_user(session))

    response = await book_visit(client, other_account, slot)

    assert response.status_code == 404
