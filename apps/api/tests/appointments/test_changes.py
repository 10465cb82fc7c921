import asyncio
from datetime import timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from dev.factories.users import create_user
from milepost.appointments.models import AppointmentStatus
from milepost.centers.models import CenterService


@pytest.fixture
async def slots(session):
    center = await create_center(session)
    return [
        await create_slot(session, center, starts_in=timedelta(days=day), capacity=2)
        for day in (3, 4)
    ]


async def move_visit(client, visit, slot):
    return await client.put(f"/appointments/{visit.id}/slot", json={"slotId": str(slot.id)})


async def get_booked_counts(session, slots):
    for slot in slots:
        await session.refresh(slot)
    return [slot.booked for slot in slots]


async def test_reschedule_moves_the_same_visit_once(client, account, slots, session):
    visit = await create_appointment(session, account, slots[0])

    await move_visit(client, visit, slots[1])
    repeated = (await move_visit(client, visit, slots[1])).json()

    assert (repeated["id"], repeated["status"]) == (str(visit.id), "rescheduled")
    assert await get_booked_counts(session, slots) == [0, 1]


async def test_reschedule_to_a_taken_slot_keeps_the_old_one(client, account, slots, session):
    slots[1].booked = slots[1].capacity
    visit = await create_appointment(session, account, slots[0])

    response = await move_visit(client, visit, slots[1])

    assert response.json()["code"] == "slot_just_taken"
    assert await get_booked_counts(session, slots) == [1, 2]


async def test_reschedule_needs_a_center_with_the_service(client, account, session):
    visit = await create_appointment(session, account)
    center = await create_center(session, services=[CenterService.remove])

    response = await move_visit(client, visit, await create_slot(session, center))

    assert response.json()["code"] == "service_not_offered"


async def test_two_clients_swapping_slots_do_not_deadlock(sign_in, slots, session):
    callers = []
    for slot in slots:
        user = await create_user(session)
        visit = await create_appointment(session, await create_account(session, user), slot)
        callers.append((await sign_in(user), visit))

    responses = []
    for targets in [slots[::-1], slots] * 10:
        moves = (move_visit(*caller, slot) for caller, slot in zip(callers, targets, strict=True))
        responses += await asyncio.gather(*moves)

    assert {response.status_code for response in responses} == {200}
    assert await get_booked_counts(session, slots) == [1, 1]


async def test_parallel_cancellations_free_the_slot_once(client, account, slots, session):
    await create_appointment(session, await create_account(session, None), slots[0])
    visit = await create_appointment(session, account, slots[0])

    responses = await asyncio.gather(
        *(client.post(f"/appointments/{visit.id}/cancel") for _ in range(2))
    )

    assert [response.json()["status"] for response in responses] == ["cancelled", "cancelled"]
    assert await get_booked_counts(session, slots) == [1, 0]


async def test_cancel_within_24_hours_returns_center_phone(client, account, session):
    visit = await create_appointment(session, account, starts_in=timedelta(hours=20))

    response = await client.post(f"/appointments/{visit.id}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "too_late_to_change")
    assert "(214) 555-0150" in response.json()["message"]


async def test_reschedule_within_24_hours_is_refused(client, account, slots, session):
    visit = await create_appointment(session, account, starts_in=timedelta(hours=23, minutes=59))

    response = await move_visit(client, visit, slots[0])

    assert response.json()["code"] == "too_late_to_change"


async def test_cancelled_visit_cannot_be_rescheduled(client, account, slots, session):
    visit = await create_appointment(session, account, status=AppointmentStatus.cancelled)

    response = await move_visit(client, visit, slots[0])

    assert response.json()["code"] == "visit_not_open"


async def test_visit_of_another_user_is_not_found(sign_in, account, slots, session):
    visit = await create_appointment(session, account)
    other_client = await sign_in(await create_user(session))
    no_reminders = {"reminderChannels": [], "reminderLeads": []}

    responses = [
        await move_visit(other_client, visit, slots[0]),
        await other_client.post(f"/appointments/{visit.id}/cancel"),
        await other_client.put(f"/appointments/{visit.id}/reminders", json=no_reminders),
        await other_client.get(f"/appointments/overview?accountId={account.id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
