"""A day with more autopay runs than the workers can charge at once."""

import pytest
from sqlalchemy import text

from dev.factories.accounts import create_account
from dev.factories.billing import create_charge
from milepost.billing import jobs, payment_tasks, schedule_tasks
from milepost.billing.models import Payment, PaymentStatus

ACCOUNT_COUNT = 3
COUNT_JOBS = text("SELECT count(*) FROM procrastinate_jobs WHERE task_name = :name")


@pytest.fixture
def start_on_march_first(travel_to):
    travel_to("2031-03-01")


@pytest.fixture(autouse=True)
async def queue_one_batch_per_account(
    start_on_march_first, session, runtime, user, card, put_autopay, travel_to, monkeypatch
):
    monkeypatch.setattr(schedule_tasks, "BATCH_SIZE", 1)
    for _ in range(ACCOUNT_COUNT):
        account = await create_account(session, user)
        await create_charge(session, account, 12000)
        await put_autopay(card, accountId=str(account.id))
    travel_to("2031-03-15")
    await schedule_tasks.queue_autopay_runs(runtime)


async def test_batch_starts_after_the_charges_of_earlier_batches(run_jobs, list_rows, monkeypatch):
    pending_counts = []
    send_charge = payment_tasks.send_charge

    async def count_pending_and_send(processor, payment):
        statuses = [row.status for row in await list_rows(Payment)]
        pending_counts.append(statuses.count(PaymentStatus.pending))
        return await send_charge(processor, payment)

    monkeypatch.setattr(payment_tasks, "send_charge", count_pending_and_send)

    await run_jobs()

    assert pending_counts == [1] * ACCOUNT_COUNT


async def test_waiting_batches_are_not_queued_again(runtime, session):
    await schedule_tasks.queue_autopay_runs(runtime)

    assert await session.scalar(COUNT_JOBS, {"name": jobs.RUN_AUTOPAY.name}) == ACCOUNT_COUNT


async def test_failing_batches_do_not_stop_the_schedule(runtime, session):
    await session.exec(text("UPDATE procrastinate_jobs SET attempts = 1"))

    await schedule_tasks.queue_autopay_runs(runtime)

    assert await session.scalar(COUNT_JOBS, {"name": jobs.RUN_AUTOPAY.name}) == 2 * ACCOUNT_COUNT
