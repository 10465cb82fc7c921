from datetime import timedelta

from milepost.core.clock import get_current_time


async def test_missing_token_answers_401(guest):
    assert (await guest.get("/me")).status_code == 401


async def test_unknown_token_answers_401(create_client):
    assert (await create_client("unknown").get("/me")).status_code == 401


async def test_token_expires_after_90_idle_days(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=91))

    assert (await client.get("/me")).status_code == 401


async def test_activity_extends_session(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=60))
    await client.get("/me")
    time_machine.shift(timedelta(days=60))

    assert (await client.get("/me")).status_code == 200


async def test_sign_out_ends_only_its_session(client, sign_in, user):
    other_client = await sign_in(user)

    await client.post("/auth/sign-out")

    assert (await client.get("/me")).status_code == 401
    assert (await other_client.get("/me")).status_code == 200


async def test_get_me_runs_one_statement(client, record_statements):
    with record_statements() as statements:
        await client.get("/me")

    assert len(statements) == 1
