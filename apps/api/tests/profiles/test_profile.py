from dev.factories.accounts import create_account
from dev.factories.users import create_profile, create_user

ADDRESS = {"addressLine": "5 Sample Ave", "city": "Tulsa", "region": "OK", "postcode": "74103"}


async def test_user_without_profile_reads_null_fields(client):
    profile = (await client.get("/profile")).json()

    assert profile["legalName"] is None
    assert profile["changeRequests"] == []


async def test_profile_shows_only_last_four_licence_digits(client, session, user):
    await create_profile(session, user, licence_number="40917263")

    response = await client.get("/profile")

    assert response.json()["licenceLast4"] == "7263"
    assert "40917263" not in response.text


async def test_address_is_normalized_and_saved_without_earlier_profile(client):
    await client.put("/profile", json=ADDRESS | {"region": " ok", "postcode": "74103-1234"})

    assert (await client.get("/profile")).json().items() >= ADDRESS.items()


async def test_address_updates_region_of_owned_accounts_only(client, session, account):
    other_account = await create_account(session, await create_user(session))

    await client.put("/profile", json=ADDRESS)

    await session.refresh(account)
    await session.refresh(other_account)
    assert (account.region, other_account.region) == ("OK", "TX")


async def test_address_update_ignores_identity_fields(client, session, user):
    await create_profile(session, user)

    response = await client.put("/profile", json=ADDRESS | {"legalName": "Other Name"})

    assert response.json()["legalName"] == "Jordan Sample"


async def test_invalid_zip_code_is_refused_by_field(client):
    response = await client.put("/profile", json=ADDRESS | {"postcode": "741"})

    assert response.json()["fields"] == {"postcode": "Enter a 5-digit ZIP code."}
