import asyncio
from datetime import date
from uuid import uuid4

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.billing import create_card, create_charge
from milepost.accounts.models import Account
from milepost.accounts.service import find_account_by_number
from milepost.billing.lifecycle import schedule_monthly_fees
from milepost.billing.models import LedgerEntry
from milepost.billing.monthly_fees import post_due_monthly_fees
from milepost.imports import engine

pytestmark = pytest.mark.usefixtures("example_date")


async def list_entry_amounts(session):
    return sorted(await session.exec(select(LedgerEntry.amount_cents)))


async def count_accounts(session):
    return len((await session.exec(select(Account.id))).all())


async def test_account_carries_every_column(run_import, session):
    await run_import("accounts")

    account = await find_account_by_number(session, "ex 100241")
    assert account.model_dump(exclude={"id", "created_at", "number_key"}, exclude_none=True) == {
        "account_number": "EX-100241",
        "holder_name": "Jordan Sample",
        "holder_dob": date(1988, 4, 23),
        "program_type": "interlock",
        "status": "active",
        "time_zone": "America/Chicago",
        "contact_email": "jordan@example.com",
        "contact_phone": "+12145550161",
        "region": "TX",
        "licence_last4": "0482",
        "device_serial": "SN-48213",
        "balance_cents": 12000,
        "monthly_fee_cents": 8900,
        "next_due_date": date(2027, 2, 15),
        "next_fee_on": date(2027, 2, 15),
        "billing_day": 15,
        "is_unlock_barred": False,
        "next_service_on": date(2027, 2, 22),
        "lockout_on": date(2027, 3, 1),
        "term_starts_on": date(2026, 8, 15),
        "term_ends_on": date(2027, 8, 14),
    }


async def test_state_name_is_stored_as_its_code(run_import, build_csv, session):
    await run_import("accounts", build_csv("accounts", {"State": "new york"}))

    assert (await session.exec(select(Account.region))).one() == "NY"


async def test_each_balance_is_one_ledger_entry(run_import, session):
    await run_import("accounts")

    assert await list_entry_amounts(session) == [-2550, 12000, 120475]


async def test_dry_run_reports_totals_and_writes_nothing(run_import, session):
    report = await run_import("accounts", is_dry_run=True)

    totals = {total.label: total.new_sum for total in report.totals}
    assert (totals["Rows"], totals["Active"]) == (4, 2)
    assert (totals["Balances owed"], totals["Credits"]) == (132475, -2550)
    assert await count_accounts(session) == 0


async def test_past_due_date_is_not_back_billed(run_import, build_csv, session):
    await run_import("accounts", build_csv("accounts", {"Next due date": "8/31/2026"}))
    account = await find_account_by_number(session, "EX-100241")

    await post_due_monthly_fees(session, [account])

    assert await list_entry_amounts(session) == [12000]
    assert (account.next_due_date, account.next_fee_on) == (date(2026, 8, 31), date(2027, 1, 31))


@pytest.mark.parametrize("due_date", [date(2026, 3, 5), date(2027, 1, 11), date(2027, 4, 30)])
async def test_fee_schedule_is_the_one_that_billing_sets(run_import, build_csv, session, due_date):
    changes = {"Next due date": due_date, "Opening balance": "0"}
    await run_import("accounts", build_csv("accounts", changes))
    account = await find_account_by_number(session, "EX-100241")
    imported_values = account.model_dump()

    schedule_monthly_fees(account, due_date)

    assert account.model_dump() == imported_values


async def test_suspended_account_has_no_monthly_fee(run_import, session):
    await run_import("accounts")

    assert (await find_account_by_number(session, "EX-100243")).next_fee_on is None


async def test_repeat_keeps_later_changes(run_import, session):
    await run_import("accounts")
    account = await find_account_by_number(session, "EX-100241")
    account.holder_name = "Jordan Renamed"
    await create_charge(session, account, 500)

    report = await run_import("accounts")

    await session.refresh(account)
    assert (report.problems, report.row_count, report.new_row_count) == ([], 4, 0)
    assert (account.holder_name, account.balance_cents) == ("Jordan Renamed", 12500)


async def test_concurrent_imports_create_each_account_once(run_import, session):
    reports = await asyncio.gather(run_import("accounts"), run_import("accounts"))

    assert sorted(report.new_row_count for report in reports) == [0, 4]
    assert await list_entry_amounts(session) == [-2550, 12000, 120475]


async def test_repeat_without_leading_zeros_adds_no_account(run_import, build_csv, session):
    await run_import("accounts", build_csv("accounts", {"Account number": "000412"}))

    await run_import("accounts", build_csv("accounts", {"Account number": "412"}))

    assert await list_entry_amounts(session) == [12000]


async def test_problem_in_a_later_batch_imports_nothing(
    run_import, build_csv, session, monkeypatch
):
    monkeypatch.setattr(engine, "BATCH_SIZE", 1)
    content = build_csv("accounts", {}, {"Account number": "2", "Program": "Ankle"})

    report = await run_import("accounts", content)

    assert [str(problem) for problem in report.problems] == [
        'Row 3, column C (Program), "Ankle": Enter one of: Check-in, Interlock, Mobile.'
    ]
    assert (await count_accounts(session), await list_entry_amounts(session)) == (0, [])


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"Account number": "ex100241"}, "column A (Account number): This repeats row 2."),
        ({"Name": ""}, "column B (Name): This is required."),
        ({"Opening balance": "n/a"}, 'column F (Opening balance), "n/a": Enter an amount'),
        ({"Next due date": ""}, "column H (Next due date): An active account needs"),
        ({"Lockout date": "2/21/2027"}, "column P (Lockout date): Give a next service date"),
        ({"Term start": ""}, "column R (Term end): Give a term start"),
    ],
)
async def test_invalid_row_is_reported(run_import, build_csv, changes, expected):
    content = build_csv("accounts", {}, {"Account number": "2"} | changes)

    [problem] = (await run_import("accounts", content)).problems

    assert str(problem).startswith(f"Row 3, {expected}")


async def test_number_of_another_person_is_a_problem(run_import, session):
    await create_account(session, None, account_number="EX-100241", holder_name="Other Sample")

    [problem] = (await run_import("accounts")).problems

    assert "exists with another name and license" in problem.message


async def test_statement_count_does_not_grow_with_rows(run_import, build_csv, record_statements):
    with record_statements() as one_row_statements:
        await run_import("accounts", build_csv("accounts", {}))
    with record_statements() as statements:
        rows = [{"Account number": number} for number in range(1, 200)]
        await run_import("accounts", build_csv("accounts", *rows))

    assert len(statements) == len(one_row_statements)


async def test_imported_account_can_be_linked_and_paid(
    run_import, session, user, client, stand_ins, run_jobs
):
    await run_import("accounts")
    card = await create_card(session, user)

    link = {"accountNumber": "ex 100241", "licenceLast4": "0482"}
    account = (await client.post("/accounts/link", json=link)).json()
    payment = {"accountId": account["id"], "methodId": str(card.id), "amountCents": 12000}
    await client.post("/payments", json=payment, headers={"Idempotency-Key": str(uuid4())})
    await run_jobs()
    await stand_ins.webhooks.deliver_held(client)
    await run_jobs()

    [paid_account] = (await client.get("/accounts")).json()["items"]
    assert (account["balanceCents"], paid_account["balanceCents"]) == (12000, 0)
