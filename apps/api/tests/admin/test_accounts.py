from datetime import date

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.users import create_user
from milepost.accounts.models import Account, AccountStatus

WALK_IN = {
    "program_type": "mobile",
    "holder_name": "Riley Sample",
    "licence_last4": "0042",
    "contact_phone": "(214) 555-0133",
    "contact_email": "",
    "region": "tx",
    "time_zone": "America/Chicago",
}


async def test_walk_in_account_can_be_linked_in_the_app(agent_client, session, client):
    await agent_client.submit("/admin/accounts/new", **WALK_IN)
    account = (await session.exec(select(Account))).one()

    response = await client.post(
        "/accounts/link", json={"accountNumber": account.account_number, "licenceLast4": "0042"}
    )

    assert response.is_success


async def test_walk_in_state_name_is_stored_as_its_code(agent_client, session):
    await agent_client.submit("/admin/accounts/new", **WALK_IN | {"region": "north carolina"})

    assert (await session.exec(select(Account.region))).one() == "NC"


async def test_each_invalid_field_gets_its_own_message(agent_client):
    invalid_values = {"licence_last4": "", "contact_phone": "555", "region": "Texs"}

    page = (await agent_client.submit("/admin/accounts/new", **WALK_IN | invalid_values)).text

    assert page.count('aria-invalid="true"') == 3
    assert "Enter a 10-digit US phone number." in page


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [
        (["suspend"], AccountStatus.suspended),
        (["suspend", "reinstate"], AccountStatus.active),
        (["close"], AccountStatus.closed),
    ],
)
async def test_status_changes(agent_client, session, account, actions, expected_status):
    for action in actions:
        await agent_client.submit(f"/admin/accounts/{account.id}/{action}")

    await session.refresh(account)
    assert account.status is expected_status


@pytest.mark.parametrize(
    ("action", "values", "attribute", "expected"),
    [
        ("unlink", {}, "user_id", None),
        ("device", {"device_serial": "SN-9"}, "device_serial", "SN-9"),
        (
            "service-dates",
            {"next_service_on": "2030-03-01", "lockout_on": "2030-03-08"},
            "lockout_on",
            date(2030, 3, 8),
        ),
        (
            "term",
            {"starts_on": "2030-01-01", "ends_on": "2030-12-31"},
            "term_ends_on",
            date(2030, 12, 31),
        ),
    ],
)
async def test_action_is_saved(agent_client, session, account, action, values, attribute, expected):
    await agent_client.submit(f"/admin/accounts/{account.id}/{action}", **values)

    await session.refresh(account)
    assert getattr(account, attribute) == expected


@pytest.mark.parametrize("ends_on", ["2029-12-31", "0031-12-31"])
async def test_term_that_ends_before_it_starts_is_refused(agent_client, account, ends_on):
    response = await agent_client.submit(
        f"/admin/accounts/{account.id}/term", starts_on="2030-01-01", ends_on=ends_on
    )

    assert response.status_code == 422


async def test_holder_of_an_unlinked_account_is_editable(agent_client, session):
    unlinked_account = await create_account(session, None)

    response = await agent_client.submit(f"/admin/accounts/{unlinked_account.id}/holder", **WALK_IN)

    await session.refresh(unlinked_account)
    assert (response.status_code, unlinked_account.licence_last4) == (303, "0042")


async def test_holder_of_a_linked_account_is_not_editable(agent_client, account):
    response = await agent_client.submit(f"/admin/accounts/{account.id}/holder", **WALK_IN)

    assert response.status_code == 422


async def test_recovery_replaces_the_contact_and_ends_sessions(
    agent_client, session, user, account, client
):
    await agent_client.submit(
        f"/admin/accounts/{account.id}/recover", phone="214-555-0144", identity_check="in_person"
    )

    await session.refresh(user)
    assert (user.phone, user.email) == ("+12145550144", None)
    assert (await client.get("/me")).status_code == 401


@pytest.mark.parametrize("values", [{"phone": "214-555-0144"}, {"identity_check": "in_person"}])
async def test_recovery_needs_a_contact_and_an_identity_check(
    agent_client, account, client, values
):
    response = await agent_client.submit(f"/admin/accounts/{account.id}/recover", **values)

    assert response.status_code == 422
    assert (await client.get("/me")).status_code == 200


async def test_staff_record_a_callers_deletion_request(agent_client, session, user):
    await agent_client.submit(f"/admin/deletions/{user.id}/request")

    await session.refresh(user)
    assert user.deletion_requested_at is not None


async def test_deletion_form_names_the_client(agent_client, user, account):
    page = (await agent_client.get(f"/admin/deletions/{user.id}/request")).text

    assert f"{account.holder_name} · {account.account_number}" in page


async def test_recovery_with_a_used_phone_is_worded_for_staff(agent_client, session, account):
    other_user = await create_user(session)

    response = await agent_client.submit(
        f"/admin/accounts/{account.id}/recover", phone=other_user.phone, identity_check="in_person"
    )

    assert "Another app user signs in with this." in response.text


async def test_dialog_is_told_where_the_confirmation_waits(agent_client, account):
    agent_client.headers["X-Form-Dialog"] = "true"

    response = await agent_client.submit(f"/admin/accounts/{account.id}/suspend")

    assert response.status_code == 204
    assert "Suspended the account." in (await agent_client.get(response.headers["location"])).text
