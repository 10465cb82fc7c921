import asyncio
from datetime import date, timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.profiles import create_change_request
from dev.factories.users import create_profile, create_user
from milepost.core.clock import get_current_time
from milepost.profiles import staff
from milepost.profiles.errors import AlreadyReviewedError, DeclineReasonRequiredError
from milepost.profiles.models import IdentityField

PATH = "/profile/change-requests"


@pytest.fixture(autouse=True)
async def profile(session, user):
    return await create_profile(session, user)


@pytest.fixture
def approve(database):
    async def approve_request(request):
        async with database.begin() as session:
            await staff.approve_change_request(session, request.id)

    return approve_request


async def list_requests(client):
    return (await client.get("/profile")).json()["changeRequests"]


async def test_request_is_pending_and_leaves_name_unchanged(client):
    await client.post(PATH, json={"legalName": " Jordan  Example "})

    profile = (await client.get("/profile")).json()
    [request] = profile["changeRequests"]
    assert profile["legalName"] == "Jordan Sample"
    assert (request["legalName"], request["status"]) == ("Jordan Example", "pending")


async def test_parallel_requests_leave_one_pending_request(client):
    responses = await asyncio.gather(
        *(client.post(PATH, json={"dob": "1991-02-03"}) for _ in range(3))
    )

    assert {response.status_code for response in responses} == {201}
    assert len(await list_requests(client)) == 1


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({"legalName": "Jordan Sample"}, "unchanged_value"),
        ({"dob": "1990-01-01"}, "unchanged_value"),
        ({"dob": "2020-01-01"}, "invalid_input"),
        ({"legalName": "Jordan Example", "dob": "1991-01-01"}, "invalid_input"),
        ({}, "invalid_input"),
    ],
)
async def test_invalid_request_is_refused(client, body, code):
    assert (await client.post(PATH, json=body)).json()["code"] == code


async def test_cancel_removes_pending_request(client, session, user):
    request = await create_change_request(session, user)

    await client.delete(f"{PATH}/{request.id}")

    assert await list_requests(client) == []


async def test_cancel_of_other_users_request_is_not_found(client, session):
    request = await create_change_request(session, await create_user(session))

    assert (await client.delete(f"{PATH}/{request.id}")).status_code == 404


async def test_approval_updates_profile_and_holder(session, user, profile, account, approve):
    await approve(await create_change_request(session, user))

    await session.refresh(profile)
    await session.refresh(account)
    assert profile.legal_name == account.holder_name == "Jordan Example"


async def test_dob_approval_keeps_name(session, user, account, approve):
    dob = date(1991, 2, 3)

    await approve(
        await create_change_request(
            session, user, field=IdentityField.dob, legal_name=None, dob=dob
        )
    )

    await session.refresh(account)
    assert (account.holder_name, account.holder_dob) == ("Jordan Sample", dob)


async def test_approval_skips_account_held_by_another_person(session, user, approve):
    account = await create_account(
        session, user, holder_name="Casey Sample", holder_dob=date(2001, 5, 5)
    )

    await approve(await create_change_request(session, user))

    await session.refresh(account)
    assert account.holder_name == "Casey Sample"


async def test_approval_notifies_client(session, user, approve, run_jobs, stand_ins):
    await approve(await create_change_request(session, user))
    await run_jobs()

    [message] = stand_ins.get_messages(user.email)
    assert message.title == "Your profile change was approved"


async def test_second_review_is_refused(session, user, approve):
    request = await create_change_request(session, user)
    await approve(request)

    with pytest.raises(AlreadyReviewedError):
        await approve(request)


async def test_decline_shows_and_sends_reason(client, session, user, run_jobs, stand_ins):
    request = await create_change_request(session, user)

    await staff.decline_change_request(session, request.id, reason="Upload the {court} order.")
    await run_jobs()

    [declined] = await list_requests(client)
    assert declined["declineReason"] == "Upload the {court} order."
    assert "Upload the {court} order." in stand_ins.get_messages(user.email)[0].body


async def test_decline_without_reason_is_refused(session, user):
    request = await create_change_request(session, user)

    with pytest.raises(DeclineReasonRequiredError):
        await staff.decline_change_request(session, request.id, reason=" ")


async def test_reviewed_request_is_hidden_after_30_days(
    client, session, user, approve, time_machine
):
    await approve(await create_change_request(session, user))

    time_machine.move_to(get_current_time() + timedelta(days=31))

    assert await list_requests(client) == []
