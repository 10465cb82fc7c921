import re
from datetime import timedelta

import pytest

from dev.factories.users import create_profile, create_user
from milepost.core.clock import get_current_time


@pytest.fixture
def request_page_code(guest, run_jobs, stand_ins):
    async def request(contact):
        await guest.post("/delete-account", data={"contact": contact})
        await run_jobs()
        return {"contact": contact, "code": re.search(r"\d{6}", stand_ins.messages[-1].body)[0]}

    return request


async def is_deletion_requested(session, user):
    await session.refresh(user)
    return user.deletion_requested_at is not None


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "What we must keep"), ("es", "Lo que debemos conservar")]
)
async def test_page_explains_retention(guest, language, expected):
    assert expected in (await guest.get("/delete-account", params={"lang": language})).text


async def test_code_confirms_request(guest, client, session, user, account, request_page_code):
    form = await request_page_code(f" {user.email.upper()} ")

    response = await guest.post("/delete-account/confirm", data=form)

    assert "is still under supervision" in response.text
    assert await is_deletion_requested(session, user)
    assert (await client.get("/me")).status_code == 401


async def test_wrong_code_requests_nothing(guest, session, user, request_page_code):
    form = await request_page_code(user.phone)

    response = await guest.post("/delete-account/confirm", data=form | {"code": "wrong"})

    assert "That code is wrong or has expired" in response.text
    assert not await is_deletion_requested(session, user)


async def test_code_step_does_not_reveal_clients(guest, user):
    known = await guest.post("/delete-account", data={"contact": user.email})
    unknown = await guest.post("/delete-account", data={"contact": "nobody@example.com"})

    assert known.text.replace(user.email, "nobody@example.com") == unknown.text


async def test_proved_contact_without_user_is_told_so(guest, request_page_code):
    form = await request_page_code("nobody@example.com")

    assert "We found no sign-in" in (await guest.post("/delete-account/confirm", data=form)).text


async def test_long_unseen_phone_also_needs_dob(guest, session, request_page_code):
    user = await create_user(session, last_seen_at=get_current_time() - timedelta(days=46))
    await create_profile(session, user)
    form = await request_page_code(user.phone)

    challenge = await guest.post("/delete-account/confirm", data=form)
    assert 'name="dob"' in challenge.text
    assert not await is_deletion_requested(session, user)

    await guest.post("/delete-account/confirm", data=form | {"dob": "1990-01-01"})
    assert await is_deletion_requested(session, user)


async def test_invalid_contact_is_shown_again_as_text(guest):
    response = await guest.post("/delete-account", data={"contact": '"><b>'})

    assert "Enter an email address or a 10-digit US phone number." in response.text
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text
