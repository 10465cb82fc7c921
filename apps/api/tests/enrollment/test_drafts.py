import asyncio
from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlmodel import select, text

from dev.factories.documents import create_document, create_document_type
from dev.factories.forms import create_form, create_submission
from dev.factories.users import create_profile
from milepost.accounts.models import Account
from milepost.accounts.service import lock_account
from milepost.profiles.service import lock_user_and_accounts


async def get_enrollment(client):
    return (await client.get("/enrollment")).json()


async def test_parallel_starts_create_one_draft(client, session):
    body = {"programType": "mobile"}

    await asyncio.gather(*(client.put("/enrollment/program", json=body) for _ in range(5)))

    assert (await session.exec(select(Account.status))).all() == ["enrolling"]


async def wait_until_lock_is_awaited(session):
    statement = text(
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    for _ in range(1000):
        if await session.scalar(statement):
            return
        await asyncio.sleep(0.01)
    pytest.fail("No transaction waited for a lock")


async def test_discard_does_not_deadlock_with_a_profile_change(
    client, database, session, user, draft_id
):
    async with database.begin() as profile_change:
        await lock_account(profile_change, UUID(draft_id))
        discard = asyncio.create_task(client.delete("/enrollment"))
        await wait_until_lock_is_awaited(session)
        await lock_user_and_accounts(profile_change, user.id)

    assert (await discard).status_code == 204


async def test_program_change_keeps_draft(client, draft_id):
    response = await client.put("/enrollment/program", json={"programType": "checkin"})

    draft = response.json()["draft"]
    assert (draft["accountId"], draft["programType"]) == (draft_id, "checkin")


async def test_progress_resumes_on_another_phone(client, sign_in, user, draft_id, slot):
    progress = {
        "accountId": draft_id,
        "step": "forms",
        "centerId": str(slot.center_id),
        "slotId": str(slot.id),
        "reminders": {"reminderChannels": ["sms"], "reminderLeads": [2]},
    }
    await client.put("/enrollment/progress", json=progress)

    draft = (await get_enrollment(await sign_in(user)))["draft"]

    assert progress.items() <= draft.items()


async def test_progress_of_discarded_draft_is_not_found(client, draft_id):
    await client.delete("/enrollment")

    response = await client.put(
        "/enrollment/progress", json={"accountId": draft_id, "step": "slot"}
    )

    assert response.status_code == 404


async def test_details_are_normalized(client, draft_id, details):
    await client.put("/enrollment/details", json=details)

    assert (await get_enrollment(client))["details"] == details | {
        "region": "TX",
        "postcode": "75201",
        "licenceNumber": "40910263",
        "caseNumber": None,
    }


@pytest.mark.parametrize(
    ("dob", "expected_status_code"), [("2000-06-15", 204), ("2000-06-16", 422)]
)
async def test_enrollment_starts_on_18th_birthday(
    client, draft_id, details, time_machine, dob, expected_status_code
):
    time_machine.move_to(datetime(2018, 6, 15, 18, tzinfo=UTC))

    response = await client.put("/enrollment/details", json=details | {"dob": dob})

    assert response.status_code == expected_status_code


async def test_existing_client_cannot_change_name(
    client, session, user, account, draft_id, details
):
    await create_profile(session, user)

    response = await client.put("/enrollment/details", json=details)

    assert response.json()["code"] == "identity_locked"


async def test_review_names_missing_items(client, session, draft_id):
    await create_form(session)
    await create_document_type(session)

    assert (await get_enrollment(client))["draft"]["missingItems"] == [
        {"step": "details", "label": "Personal details"},
        {"step": "forms", "label": "Program agreement"},
        {"step": "documents", "label": "Driver’s license"},
    ]


async def test_discard_deletes_account_with_forms_and_documents(client, session, draft_id):
    account = (await session.exec(select(Account))).one()
    await create_submission(session, account, await create_form(session))
    await create_document(session, account)

    await client.delete("/enrollment")

    assert (await client.get("/accounts")).json()["items"] == []
