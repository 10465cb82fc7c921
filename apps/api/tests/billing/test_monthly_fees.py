import asyncio
from datetime import date
from uuid import uuid4

import pytest

from dev.factories.accounts import create_account
from dev.factories.billing import create_autopay
from dev.factories.users import save_row
from milepost.accounts.models import AccountStatus
from milepost.accounts.service import lock_account
from milepost.billing import lifecycle, schedule_tasks
from milepost.billing.models import Autopay, LedgerEntry, PaymentMethod


@pytest.fixture(autouse=True)
def start_on_january_31(travel_to, fees):
    travel_to("2031-01-31")


@pytest.fixture
def change_status(database, account):
    async def change(status):
        async with database.begin() as session:
            locked_account = await lock_account(session, account.id)
            locked_account.status = status
            if status is AccountStatus.active:
                await lifecycle.start_billing(session, locked_account)
            elif status is AccountStatus.suspended:
                lifecycle.pause_billing(locked_account)
            else:
                await lifecycle.stop_billing(session, locked_account)

    return change


@pytest.fixture
async def active_billing(change_status):
    await change_status(AccountStatus.active)


@pytest.fixture
def list_fee_dates(list_rows):
    async def list_dates():
        return [str(entry.posted_on) for entry in await list_rows(LedgerEntry)]

    return list_dates


async def test_activation_posts_the_first_fee_due_in_14_days(account, active_billing, get_balance):
    assert (await get_balance(), account.next_due_date) == (9500, date(2031, 2, 14))


async def test_billing_day_31_survives_shorter_months(
    active_billing, travel_to, run_schedules, list_fee_dates
):
    for day in ["2031-02-27", "2031-02-28", "2031-03-30", "2031-03-31", "2031-04-30"]:
        travel_to(day)
        await run_schedules()

    assert await list_fee_dates() == ["2031-01-31", "2031-02-28", "2031-03-31", "2031-04-30"]


async def test_downtime_skips_no_cycle(active_billing, travel_to, run_schedules, list_fee_dates):
    travel_to("2031-04-10")

    await run_schedules()

    assert await list_fee_dates() == ["2031-01-31", "2031-02-28", "2031-03-31"]


async def test_parallel_workers_post_once(runtime, account, active_billing, travel_to, get_balance):
    travel_to("2031-02-28")

    await asyncio.gather(
        *(schedule_tasks.post_monthly_fees(runtime, account_ids=[account.id]) for _ in range(5))
    )

    assert await get_balance() == 2 * 9500


async def test_account_rate_overrides_the_fee(session, account, change_status, get_balance):
    await save_row(session, account.sqlmodel_update({"monthly_fee_cents": 4000}))

    await change_status(AccountStatus.active)

    assert await get_balance() == 4000


async def test_closure_stops_fees_and_autopay(
    session, account, card, active_billing, change_status, travel_to, run_schedules, get_balance
):
    await create_autopay(session, account, card)

    await change_status(AccountStatus.closed)
    travel_to("2031-04-30")
    await run_schedules()

    assert await get_balance() == 9500


async def test_reinstatement_does_not_back_bill(
    active_billing, change_status, travel_to, run_schedules, list_fee_dates
):
    await change_status(AccountStatus.suspended)
    travel_to("2031-04-10")

    await change_status(AccountStatus.active)
    travel_to("2031-04-30")
    await run_schedules()

    assert await list_fee_dates() == ["2031-01-31", "2031-04-30"]


async def test_reinstatement_on_the_fee_day_does_not_bill_twice(
    active_billing, change_status, get_balance
):
    await change_status(AccountStatus.suspended)

    await change_status(AccountStatus.active)

    assert await get_balance() == 9500


@pytest.mark.parametrize(
    ("first_fee_on", "expected"),
    [(date(2030, 6, 12), date(2031, 2, 12)), (date(2031, 5, 3), date(2031, 5, 3))],
)
async def test_imported_fee_date_is_never_in_the_past(account, first_fee_on, expected):
    lifecycle.schedule_monthly_fees(account, first_fee_on)

    assert account.next_fee_on == expected


async def test_client_without_autopay_is_told_of_the_fee(active_billing, run_jobs, list_subjects):
    await run_jobs()

    assert list_subjects() == ["New charge on your account"]


async def test_every_batch_is_posted(session, run_schedules, list_rows, monkeypatch):
    monkeypatch.setattr(schedule_tasks, "BATCH_SIZE", 2)
    for _ in range(5):
        await create_account(session, None, next_fee_on=date(2031, 1, 31))

    await run_schedules()

    assert len(await list_rows(LedgerEntry)) == 5


async def test_statement_count_does_not_grow_with_the_batch(runtime, session, record_statements):
    async def count_statements(account_count):
        accounts = [
            await create_account(session, None, next_fee_on=date(2031, 1, 31))
            for _ in range(account_count)
        ]
        account_ids = [account.id for account in accounts]
        with record_statements() as statements:
            await schedule_tasks.post_monthly_fees(runtime, account_ids=account_ids)
        return len(statements)

    assert await count_statements(20) == await count_statements(2)


async def test_visit_fee_posts_once_per_appointment(session, account, get_balance):
    appointment_id = uuid4()

    for _ in range(2):
        await lifecycle.post_visit_fee(
            session, account, service="calibrate", appointment_id=appointment_id
        )

    assert await get_balance() == 2500


async def test_deletion_request_ends_autopay_and_removes_cards(
    database, session, user, account, card, run_jobs, list_rows, stand_ins
):
    await create_autopay(session, account, card)

    async with database.begin() as transaction:
        await lifecycle.remove_user_billing(transaction, user_id=user.id)
    await run_jobs()

    assert (await list_rows(Autopay), await list_rows(PaymentMethod)) == ([], [])
    assert stand_ins.processor.deleted_tokens == {card.processor_token}
