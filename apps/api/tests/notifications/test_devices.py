import pytest
from sqlmodel import select

from dev.factories.users import create_user
from milepost.core.i18n import Text
from milepost.notifications.models import Category, Notice, PushDevice
from milepost.notifications.service import notify_user


async def register(client, token="token-1"):
    return await client.put("/push-device", json={"token": token, "platform": "ios"})


async def list_devices(session):
    return (await session.exec(select(PushDevice.user_id, PushDevice.token))).all()


async def test_rotated_token_replaces_the_previous_one(client, session, user):
    await register(client, "token-1")

    await register(client, "token-2")

    assert await list_devices(session) == [(user.id, "token-2")]


async def test_token_moves_to_the_next_user_of_the_phone(client, session, sign_in):
    other_user = await create_user(session)
    await register(client)

    await register(await sign_in(other_user))

    assert await list_devices(session) == [(other_user.id, "token-1")]


async def test_sign_out_deletes_only_that_device(client, session, user, sign_in):
    await register(client, "token-1")
    await register(await sign_in(user), "token-2")

    await client.post("/auth/sign-out")

    assert await list_devices(session) == [(user.id, "token-2")]


async def test_push_queued_before_sign_out_is_not_sent(client, database, user, run_jobs, stand_ins):
    await register(client)
    text = Text(en="Receipt", es="Recibo")
    async with database.begin() as session:
        notice = Notice(category=Category.billing, title=text, body=text)
        await notify_user(session, user_id=user.id, notice=notice)

    await client.post("/auth/sign-out")
    await run_jobs()

    assert stand_ins.get_messages("token-1") == []


@pytest.mark.parametrize("token", ["", "two words", "a" * 2001])
async def test_malformed_token_is_refused(client, token):
    assert (await register(client, token)).status_code == 422


@pytest.mark.parametrize(
    ("link", "expected_link"),
    [
        ("/notes?accountId=1", "/notes?accountId=1&notificationId={id}"),
        (None, "/inbox/{id}?notificationId={id}"),
    ],
)
async def test_push_link_names_its_inbox_item(
    client, session, user, run_jobs, stand_ins, link, expected_link
):
    await register(client)
    text = Text(en="Reply", es="Respuesta")
    notice = Notice(category=Category.account, title=text, body=text, link=link)

    await notify_user(session, user_id=user.id, notice=notice)
    await run_jobs()

    [item] = (await client.get("/notifications")).json()["items"]
    assert stand_ins.get_messages("token-1")[0].link == expected_link.format(id=item["id"])
