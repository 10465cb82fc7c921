from datetime import date, timedelta

import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import delete, update

from dev.factories.billing import create_charge, create_payment, get_past_time
from dev.factories.users import create_user, save_row
from milepost.billing.models import EntrySubject, LedgerEntry


async def fetch_entries(client, account, **headers):
    response = await client.get(f"/ledger?accountId={account.id}", headers=headers)
    return response.json()["items"]


async def test_entries_are_newest_first_with_running_totals(session, account, client, card, charge):
    await create_payment(session, account, card, 2000)
    await create_charge(session, account, 2500, EntrySubject.calibration)

    entries = await fetch_entries(client, account)

    assert [(item["description"], item["balanceAfterCents"]) for item in entries] == [
        ("Calibration visit", 12500),
        ("Card payment", 10000),
        ("Monthly fee", 12000),
    ]


async def test_running_totals_keep_their_order_when_the_clock_steps_back(
    session, account, client, charge
):
    await create_charge(session, account, 100, created_at=charge.created_at - timedelta(minutes=1))

    entries = await fetch_entries(client, account)

    assert [entry["balanceAfterCents"] for entry in entries] == [12100, 12000]


async def test_descriptions_follow_the_request_language(account, client, charge):
    [entry] = await fetch_entries(client, account, **{"Accept-Language": "es-US"})

    assert entry["description"] == "Cuota mensual"


async def test_later_owner_gets_no_link_to_an_earlier_payment(
    session, account, sign_in, card, charge
):
    await create_payment(session, account, card, 2000)
    later_owner = await create_user(session)
    await save_row(session, account.sqlmodel_update({"user_id": later_owner.id}))

    entries = await fetch_entries(await sign_in(later_owner), account)

    assert entries[0]["paymentId"] is None


@pytest.mark.parametrize(
    "statement", [update(LedgerEntry).values(amount_cents=1), delete(LedgerEntry)]
)
async def test_entries_cannot_be_changed(session, charge, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        await session.exec(statement)


async def test_payment_covers_the_oldest_charges_and_moves_the_due_date(
    session, account, client, card
):
    await create_charge(session, account, 9500, created_at=get_past_time(60))
    second_charge = await create_charge(session, account, 9500, created_at=get_past_time(30))
    await create_charge(session, account, 2500, EntrySubject.calibration)

    await create_payment(session, account, card, 10000)

    balance = (await client.get(f"/balance?accountId={account.id}")).json()
    assert [item["unpaidCents"] for item in balance["openCharges"]] == [9000, 2500]
    assert balance["nextDueDate"] == str(second_charge.posted_on + timedelta(days=14))


async def test_paid_account_is_next_due_on_its_fee_date(session, account, card, charge):
    account.next_fee_on = date(2099, 1, 1)

    await create_payment(session, account, card, 12000)

    assert account.next_due_date == date(2099, 1, 1)


async def test_fees_are_public(guest, fees):
    interlock_fee = (await guest.get("/fees")).json()["items"][0]

    assert (interlock_fee["programType"], interlock_fee["monthlyCents"]) == ("interlock", 9500)
