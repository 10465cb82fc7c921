import asyncio
from datetime import timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.users import create_user
from milepost.account_lifecycle.linking import unlink_account
from milepost.accounts.models import AccountStatus, ProgramType
from milepost.core.clock import get_current_time
from milepost.users.models import Profile

NUMBER = "9034-1176"


@pytest.fixture
async def unlinked_account(session):
    return await create_account(
        session,
        None,
        account_number=NUMBER,
        licence_last4="0263",
        contact_email="holder@example.com",
    )


def post_link(client, number=NUMBER, last4="0263"):
    return client.post("/accounts/link", json={"accountNumber": number, "licenceLast4": last4})


async def list_account_numbers(client):
    return [item["accountNumber"] for item in (await client.get("/accounts")).json()["items"]]


@pytest.mark.parametrize("spelling", [NUMBER, "9034 1176", " 90341176 "])
async def test_matching_details_link_account(client, unlinked_account, spelling):
    await post_link(client, spelling)

    assert await list_account_numbers(client) == [NUMBER]


async def test_first_link_fills_profile(client, session, user, unlinked_account):
    await post_link(client)

    assert (await session.get_one(Profile, user.id)).dob == unlinked_account.holder_dob


async def test_link_tells_contact_on_file(client, unlinked_account, run_jobs, stand_ins):
    await post_link(client)
    await run_jobs()

    [message] = stand_ins.get_messages("holder@example.com")
    assert "ending 1176 was linked" in message.body


async def test_repeated_link_succeeds(client, unlinked_account):
    await post_link(client)

    assert (await post_link(client)).status_code == 200


async def test_each_mismatch_gives_same_error(client, session, unlinked_account):
    owned_account = await create_account(session, await create_user(session), licence_last4="0263")

    responses = [
        await post_link(client, number="1111-2222"),
        await post_link(client, last4="9999"),
        await post_link(client, number=owned_account.account_number),
    ]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (400, "link_mismatch")
    }


async def test_five_failures_lock_linking_for_one_hour(client, unlinked_account, time_machine):
    await post_link(client, last4="9999")
    time_machine.move_to(get_current_time() + timedelta(minutes=50))
    for _ in range(4):
        await post_link(client, last4="9999")

    time_machine.shift(timedelta(minutes=59))
    assert (await post_link(client)).json()["code"] == "linking_locked"
    time_machine.shift(timedelta(minutes=2))
    assert (await post_link(client)).status_code == 200


async def test_ten_failures_lock_account_number(client, session, sign_in, unlinked_account):
    for _ in range(10):
        await post_link(await sign_in(await create_user(session)), last4="9999")

    assert (await post_link(client)).json()["code"] == "linking_locked"


async def test_parallel_links_give_one_owner(session, sign_in, unlinked_account):
    clients = [await sign_in(await create_user(session)) for _ in range(4)]

    responses = await asyncio.gather(*(post_link(client) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(
    ("owned_status", "expected_status_code"),
    [(AccountStatus.enrolling, 200), (AccountStatus.active, 409)],
)
async def test_checkin_links_only_as_first_account(
    client, session, user, owned_status, expected_status_code
):
    await create_account(session, user, status=owned_status)
    checkin = await create_account(session, None, program_type=ProgramType.checkin)

    response = await post_link(client, checkin.account_number, checkin.licence_last4)

    assert response.status_code == expected_status_code


async def test_unlinked_account_leaves_list(client, database, account):
    async with database.begin() as transaction:
        await unlink_account(transaction, account.id)

    assert await list_account_numbers(client) == []
