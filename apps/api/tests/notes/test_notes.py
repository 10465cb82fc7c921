import asyncio
from uuid import uuid4

import pytest

from dev.factories.accounts import create_account
from dev.factories.notes import create_note
from dev.factories.users import create_user
from milepost.notes.service import NOTE_LIMIT


async def post_note(client, account, body="Repair is done.", key=None):
    return await client.post(
        "/notes",
        json={"accountId": str(account.id), "body": body},
        headers={"Idempotency-Key": key or uuid4().hex},
    )


async def list_bodies(client, account):
    response = await client.get("/notes", params={"accountId": str(account.id)})
    return [note["body"] for note in response.json()["items"]]


async def test_notes_are_listed_newest_first(client, account):
    await post_note(client, account, "First")
    await post_note(client, account, "Second")

    assert await list_bodies(client, account) == ["Second", "First"]


async def test_resend_after_lost_response_returns_the_same_note(client, account):
    first_response = await post_note(client, account, key="key-1")

    second_response = await post_note(client, account, key="key-1")

    assert second_response.json() == first_response.json()
    assert len(await list_bodies(client, account)) == 1


async def test_parallel_resends_store_one_note(client, account):
    responses = await asyncio.gather(*(post_note(client, account, key="key-1") for _ in range(5)))

    assert {response.status_code for response in responses} == {201}
    assert len(await list_bodies(client, account)) == 1


@pytest.mark.parametrize("body", ["a", "🚗" * 1000, "<b>Line one</b>\nLine two"])
async def test_valid_body_is_stored_trimmed(client, account, body):
    await post_note(client, account, f"  {body}\n")

    assert await list_bodies(client, account) == [body]


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [(" \n ", "This is required."), ("a" * 1001, "Use at most 1000 characters.")],
)
async def test_invalid_length_is_refused(client, account, body, expected_message):
    response = await post_note(client, account, body)

    assert (response.status_code, response.json()["fields"]) == (422, {"body": expected_message})


async def test_nul_character_is_refused(client, account):
    assert (await post_note(client, account, "a\x00b")).status_code == 422


async def test_account_of_another_user_is_not_found(client, session):
    other_account = await create_account(session, await create_user(session))

    post_response = await post_note(client, other_account)
    list_response = await client.get("/notes", params={"accountId": str(other_account.id)})

    assert (post_response.status_code, list_response.status_code) == (404, 404)


async def test_later_owner_does_not_see_earlier_notes(client, session, account):
    await create_note(session, account, user_id=(await create_user(session)).id)

    assert await list_bodies(client, account) == []


async def test_rate_limit_refuses_new_notes_but_not_resends(client, account):
    for index in range(NOTE_LIMIT.max_attempts):
        await post_note(client, account, key=f"key-{index}")

    assert (await post_note(client, account)).status_code == 429
    assert (await post_note(client, account, key="key-0")).status_code == 201
