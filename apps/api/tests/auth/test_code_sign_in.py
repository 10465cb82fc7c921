import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlmodel import select

from dev.factories.users import create_profile, create_user
from milepost.core.clock import get_current_time
from milepost.users.models import User

PHONE = "+12145550188"
NEW_PASSWORD = "violet tractor humming 9"


def post_code(guest, **body):
    return guest.post("/auth/code/verify", json=body)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
async def absent_user(session):
    user = await create_user(session, last_seen_at=get_current_time() - timedelta(days=46))
    await create_profile(session, user)
    return user


async def test_texted_code_signs_in_its_user(guest, user, receive_code):
    code = await receive_code(phone=user.phone)

    response = await post_code(guest, phone=user.phone, code=code)

    assert response.json()["userId"] == str(user.id)


@pytest.mark.parametrize("spelling", ["(214) 555-0188", "214.555.0188", "1 214 555 0188"])
async def test_phone_spellings_share_one_code(guest, receive_code, spelling):
    code = await receive_code(phone=PHONE)

    assert (await post_code(guest, phone=spelling, code=code)).status_code == 200


@pytest.mark.parametrize("phone", ["+442079460123", "+14165550123", "555-0188"])
async def test_request_for_non_us_number_is_refused(guest, phone):
    response = await guest.post("/auth/code/request", json={"phone": phone})

    assert response.json()["fields"] == {"phone": "Enter a 10-digit US phone number."}


async def test_request_creates_no_user(session, receive_code):
    await receive_code(email="new@example.com")

    assert (await session.exec(select(User))).all() == []


async def test_sign_up_sets_password(guest, receive_code):
    email = "new@example.com"
    await post_code(
        guest, email=email, code=await receive_code(email=email), newPassword=NEW_PASSWORD
    )

    response = await guest.post("/auth/password", json={"email": email, "password": NEW_PASSWORD})

    assert response.status_code == 200


async def test_unknown_contact_without_create_user_keeps_code_valid(guest, receive_code):
    code = await receive_code(phone=PHONE)

    refusal = await post_code(guest, phone=PHONE, code=code, createUser=False)
    retry = await post_code(guest, phone=PHONE, code=code)

    assert (refusal.json()["code"], retry.status_code) == ("user_not_found", 200)


async def test_code_works_once_under_parallel_requests(guest, receive_code):
    code = await receive_code(phone=PHONE)

    responses = await asyncio.gather(*(post_code(guest, phone=PHONE, code=code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_code_expires_after_10_minutes(guest, receive_code, time_machine):
    code = await receive_code(phone=PHONE)
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    assert (await post_code(guest, phone=PHONE, code=code)).json()["code"] == "wrong_code"


async def test_resend_does_not_reset_five_wrong_codes(guest, receive_code):
    wrong_code = get_wrong_code(await receive_code(phone=PHONE))
    for _ in range(5):
        await post_code(guest, phone=PHONE, code=wrong_code)

    response = await post_code(guest, phone=PHONE, code=await receive_code(phone=PHONE))

    assert response.json()["code"] == "codes_locked"


async def test_sixth_request_for_one_destination_is_refused(guest):
    responses = [await guest.post("/auth/code/request", json={"phone": PHONE}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


async def test_queued_job_does_not_reveal_destination(guest, session):
    await guest.post("/auth/code/request", json={"phone": PHONE})

    arguments = await session.scalar(text("SELECT args::text FROM procrastinate_jobs"))

    assert PHONE not in arguments


@pytest.mark.parametrize("password", ["password1234", "short"])
async def test_weak_password_is_refused_beside_its_field(guest, receive_code, password):
    code = await receive_code(phone=PHONE)

    response = await post_code(guest, phone=PHONE, code=code, newPassword=password)

    assert list(response.json()["fields"]) == ["newPassword"]


async def test_password_reset_ends_other_sessions(guest, client, user, receive_code):
    code = await receive_code(email=user.email)

    await post_code(guest, email=user.email, code=code, newPassword=NEW_PASSWORD)

    assert (await client.get("/me")).status_code == 401


@pytest.mark.parametrize(
    ("dob", "expected_code"),
    [(None, "dob_required"), ("1991-02-03", "wrong_dob"), ("1990-01-01", None)],
)
async def test_text_after_45_days_needs_dob(guest, absent_user, receive_code, dob, expected_code):
    code = await receive_code(phone=absent_user.phone)

    response = await post_code(guest, phone=absent_user.phone, code=code, dob=dob)

    assert response.json().get("code") == expected_code


async def test_email_after_45_days_needs_no_dob(guest, absent_user, receive_code):
    code = await receive_code(email=absent_user.email)

    assert (await post_code(guest, email=absent_user.email, code=code)).status_code == 200
