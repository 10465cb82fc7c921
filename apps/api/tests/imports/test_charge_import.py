from datetime import date

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from milepost.accounts.models import Account
from milepost.imports import engine

pytestmark = pytest.mark.usefixtures("example_date")


async def test_repeat_posts_each_charge_once(run_import, session):
    await run_import("accounts")

    await run_import("charges")
    await run_import("charges")

    balances = await session.exec(select(Account.balance_cents).order_by(Account.account_number))
    assert balances.all() == [15500, 112450, 118475, 0]


async def test_charges_of_one_account_add_up_across_batches(
    run_import, build_csv, session, monkeypatch
):
    monkeypatch.setattr(engine, "BATCH_SIZE", 2)
    account = await create_account(session, None, account_number="EX-100241")

    await run_import("charges", build_csv("charges", *({"Reference": n} for n in range(5))))

    await session.refresh(account)
    assert account.balance_cents == 5 * 3500


async def test_old_charge_is_due_after_the_full_payment_term(run_import, build_csv, session):
    account = await create_account(session, None, account_number="EX-100241")

    await run_import("charges", build_csv("charges", {"Date": "6/1/2026"}))

    await session.refresh(account)
    assert account.next_due_date == date(2027, 1, 25)


async def test_owner_is_told_about_the_charge(run_import, build_csv, account, client, run_jobs):
    await run_import("charges", build_csv("charges", {"Account number": account.account_number}))
    await run_jobs()

    assert "$35.00" in (await client.get("/notifications")).text


async def test_number_without_leading_zeros_finds_its_account(run_import, build_csv, session):
    account = await create_account(session, None, account_number="000412")

    await run_import("charges", build_csv("charges", {"Account number": "412"}))

    await session.refresh(account)
    assert account.balance_cents == 3500


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"Amount": "36"}, "already posted to this account as $35.00"),
        ({"Reference": "2", "Date": "1/12/2027"}, "on or after its date"),
        ({"Reference": "2", "Amount": "0"}, "zero"),
    ],
)
async def test_invalid_charge_is_reported(run_import, build_csv, changes, expected):
    await run_import("accounts")
    await run_import("charges")

    [problem] = (await run_import("charges", build_csv("charges", changes))).problems

    assert expected in problem.message
