from datetime import timedelta

import pytest

from dev.factories.users import create_user
from dev.logins import CLIENT_PASSWORD
from milepost.auth.credentials import recover_sign_in
from milepost.auth.schemas import Contact
from milepost.core.clock import get_current_time
from milepost.users.models import User

NEW_PHONE = "+12145550188"
PASSWORD_CHANGE = {"newPassword": "violet tractor humming 9"}


@pytest.fixture
def stale_client(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=16))
    return client


async def put_phone(client, receive_code, phone=NEW_PHONE):
    code = await receive_code(phone=phone)
    return await client.put("/me/contact", json={"phone": phone, "code": code})


async def test_password_change_keeps_only_current_session(client, sign_in, user):
    other_client = await sign_in(user)

    await client.put("/me/password", json=PASSWORD_CHANGE)

    assert (await client.get("/me")).status_code == 200
    assert (await other_client.get("/me")).status_code == 401


async def test_password_change_needs_fresh_sign_in(stale_client):
    response = await stale_client.put("/me/password", json=PASSWORD_CHANGE)

    assert response.json()["code"] == "reauthentication_required"


async def test_reauthentication_allows_password_change(stale_client):
    await stale_client.post("/auth/reauthenticate", json={"password": CLIENT_PASSWORD})

    assert (await stale_client.put("/me/password", json=PASSWORD_CHANGE)).status_code == 204


async def test_reauthentication_refuses_code_sent_to_another_phone(stale_client, receive_code):
    proof = {"phone": NEW_PHONE, "code": await receive_code(phone=NEW_PHONE)}

    assert (await stale_client.post("/auth/reauthenticate", json=proof)).status_code == 400


async def test_proved_phone_replaces_old_one(client, receive_code):
    await put_phone(client, receive_code)

    assert (await client.get("/me")).json()["phone"] == NEW_PHONE


async def test_phone_change_tells_old_phone(client, user, receive_code, run_jobs, stand_ins):
    await put_phone(client, receive_code)
    await run_jobs()

    [message] = stand_ins.get_messages(user.phone)
    assert "phone number was updated" in message.body


async def test_phone_change_needs_fresh_sign_in(stale_client, receive_code):
    assert (await put_phone(stale_client, receive_code)).status_code == 403


async def test_first_phone_needs_fresh_sign_in(session, sign_in, receive_code, time_machine):
    client = await sign_in(await create_user(session, phone=None))
    time_machine.move_to(get_current_time() + timedelta(days=2))

    assert (await put_phone(client, receive_code)).status_code == 403


async def test_phone_of_another_user_is_refused(client, session, receive_code):
    await create_user(session, phone=NEW_PHONE)

    assert (await put_phone(client, receive_code)).json()["code"] == "contact_in_use"


async def test_recovery_leaves_new_contact_as_only_sign_in(database, session, client, user):
    async with database.begin() as transaction:
        stored_user = await transaction.get_one(User, user.id)
        await recover_sign_in(transaction, stored_user, Contact(phone=NEW_PHONE))

    await session.refresh(user)
    assert (user.email, user.phone, user.password_hash) == (None, NEW_PHONE, None)
    assert (await client.get("/me")).status_code == 401
