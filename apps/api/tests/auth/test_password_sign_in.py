from datetime import timedelta

import pytest

from dev.factories.users import create_user
from dev.logins import CLIENT_PASSWORD
from milepost.core.clock import get_current_time


def post_password(guest, email, password=CLIENT_PASSWORD, **options):
    return guest.post("/auth/password", json={"email": email, "password": password}, **options)


async def test_correct_password_returns_token_of_user(guest, create_client, user):
    token = (await post_password(guest, user.email)).json()["token"]

    assert (await create_client(token).get("/me")).json()["id"] == str(user.id)


async def test_email_case_and_spaces_are_ignored(guest, user):
    assert (await post_password(guest, f" {user.email.upper()} ")).status_code == 200


async def test_wrong_password_answers_400(guest, user):
    response = await post_password(guest, user.email, "not the password")

    assert (response.status_code, response.json()["code"]) == (400, "wrong_credentials")


@pytest.mark.parametrize("email", ["unknown@example.com", "passwordless@example.com"])
async def test_refusal_does_not_reveal_whether_email_is_known(guest, session, user, email):
    await create_user(session, email="passwordless@example.com", password_hash=None)
    expected = await post_password(guest, user.email, "not the password")

    assert (await post_password(guest, email)).content == expected.content


async def test_refusal_follows_accept_language(guest, user):
    response = await post_password(guest, user.email, "x", headers={"Accept-Language": "es-MX"})

    assert "contraseña" in response.json()["message"]


async def test_ten_wrong_passwords_lock_sign_in(guest, user):
    for _ in range(10):
        await post_password(guest, user.email, "not the password")

    assert (await post_password(guest, user.email)).status_code == 429


async def test_lock_ends_after_15_minutes(guest, user, time_machine):
    for _ in range(11):
        await post_password(guest, user.email, "not the password")
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert (await post_password(guest, user.email)).status_code == 200
