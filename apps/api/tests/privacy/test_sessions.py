from dev.factories.users import create_user


async def list_devices(client):
    return (await client.get("/me/sessions")).json()["items"]


async def test_list_puts_current_device_first(client, sign_in, user):
    await sign_in(user)

    assert [device["isCurrent"] for device in await list_devices(client)] == [True, False]


async def test_sign_out_ends_only_that_session(client, sign_in, user):
    other_device = await sign_in(user)

    await client.delete(f"/me/sessions/{(await list_devices(client))[1]['id']}")

    assert (await other_device.get("/me")).status_code == 401
    assert (await client.get("/me")).status_code == 200


async def test_sign_out_of_other_devices_keeps_current_session(client, sign_in, user):
    await sign_in(user)
    await sign_in(user)

    await client.delete("/me/sessions")

    assert [device["isCurrent"] for device in await list_devices(client)] == [True]


async def test_other_users_session_is_not_found(client, sign_in, session):
    [device] = await list_devices(await sign_in(await create_user(session)))

    assert (await client.delete(f"/me/sessions/{device['id']}")).status_code == 404
