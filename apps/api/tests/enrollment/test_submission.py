import asyncio

import pytest
from sqlmodel import select

from dev.factories.documents import create_document, create_document_type
from dev.factories.forms import create_form, create_submission
from dev.factories.users import create_user
from milepost.accounts.models import Account


@pytest.fixture
async def draft(client, session, draft_id, details):
    """An `enrolling` account whose personal details are saved."""
    await client.put("/enrollment/details", json=details)
    return (await session.exec(select(Account))).one()


def post_enrollment(client, account_id, slot):
    body = {
        "accountId": str(account_id),
        "slotId": str(slot.id),
        "reminderChannels": ["sms"],
        "reminderLeads": [24],
    }
    return client.post("/enrollment", json=body, headers={"Idempotency-Key": "enrollment-1"})


async def test_complete_draft_books_installation(client, session, draft, slot):
    await create_submission(session, draft, await create_form(session))
    await create_document_type(session)
    await create_document(session, draft)

    result = (await post_enrollment(client, draft.id, slot)).json()

    await session.refresh(slot)
    assert result["account"]["status"] == "pending_install"
    assert (result["appointment"]["status"], slot.booked) == ("booked", 1)


async def test_account_takes_holder_details_and_center_zone(client, session, draft, slot):
    await post_enrollment(client, draft.id, slot)

    await session.refresh(draft)
    assert (draft.holder_name, draft.licence_last4) == ("José O’Neil-Núñez", "0263")
    assert draft.time_zone == "America/Los_Angeles"


async def test_missing_document_is_named(client, session, draft, slot):
    await create_document_type(session)

    response = await post_enrollment(client, draft.id, slot)

    assert response.json()["message"] == "Still missing: Driver’s license."


async def test_unproved_phone_blocks_submission(client, session, user, draft, slot):
    user.phone = None
    await session.flush()

    assert (await post_enrollment(client, draft.id, slot)).json()["code"] == "enrollment_incomplete"


async def test_taken_slot_keeps_draft(client, session, draft, slot):
    slot.booked = 1
    await session.flush()

    response = await post_enrollment(client, draft.id, slot)

    assert response.json()["code"] == "slot_just_taken"
    assert (await client.get("/enrollment")).json()["draft"]["missingItems"] == []


async def test_parallel_repeats_return_one_appointment(client, draft, slot):
    responses = await asyncio.gather(*(post_enrollment(client, draft.id, slot) for _ in range(5)))

    assert len({response.json()["appointment"]["id"] for response in responses}) == 1


async def test_checkin_client_without_email_enrolls(session, sign_in, details, slot):
    client = await sign_in(await create_user(session, email=None, password_hash=None))
    enrollment = await client.put("/enrollment/program", json={"programType": "checkin"})
    await client.put("/enrollment/details", json=details)

    response = await post_enrollment(client, enrollment.json()["draft"]["accountId"], slot)

    assert response.status_code == 201
