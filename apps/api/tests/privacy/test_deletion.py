from datetime import UTC, datetime

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.billing import create_autopay, create_card, create_charge
from milepost.accounts.models import AccountStatus
from milepost.billing.models import Autopay, PaymentMethod


@pytest.mark.parametrize(
    ("status", "balance_cents", "expected_reasons"),
    [
        (AccountStatus.active, 0, ["supervision"]),
        (AccountStatus.suspended, 0, ["supervision"]),
        (AccountStatus.pending_install, 0, ["supervision"]),
        (AccountStatus.closed, 500, ["unsettled_balance"]),
        (AccountStatus.closed, 0, []),
        (AccountStatus.enrolling, 0, []),
    ],
)
async def test_summary_names_retention_reason(
    client, session, user, status, balance_cents, expected_reasons
):
    await create_account(session, user, status=status, balance_cents=balance_cents)

    summary = (await client.get("/me/deletion")).json()

    assert [account["reason"] for account in summary["retainedAccounts"]] == expected_reasons


async def test_request_signs_out_every_device(client, sign_in, user):
    other_device = await sign_in(user)

    await client.post("/me/deletion")

    assert (await client.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 401


async def test_request_stops_autopay_and_removes_cards(client, session, user, account):
    await create_autopay(session, account, await create_card(session, user))

    await client.post("/me/deletion")

    assert (await session.exec(select(Autopay))).all() == []
    assert (await session.exec(select(PaymentMethod))).all() == []


async def test_confirmation_says_what_is_retained(
    client, session, user, account, run_jobs, stand_ins
):
    await create_charge(session, account, 7500)

    await client.post("/me/deletion")
    await run_jobs()

    [message] = stand_ins.get_messages(user.email)
    assert f"ending {account.account_number[-4:]} is still under supervision" in message.body
    assert "as tax law requires" in message.body


async def test_repeated_request_keeps_first_erasure_date(sign_in, user, time_machine):
    time_machine.move_to(datetime(2030, 3, 1, 18, tzinfo=UTC))
    await (await sign_in(user)).post("/me/deletion")
    time_machine.move_to(datetime(2030, 3, 10, 18, tzinfo=UTC))

    response = await (await sign_in(user)).post("/me/deletion")

    assert response.json()["erasesOn"] == "2030-03-31"


async def test_withdrawal_clears_request(client, sign_in, user):
    await client.post("/me/deletion")
    returning_client = await sign_in(user)

    await returning_client.delete("/me/deletion")

    assert (await returning_client.get("/me")).json()["deletionRequestedAt"] is None
