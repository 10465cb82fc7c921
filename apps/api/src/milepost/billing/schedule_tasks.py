"""Monthly fees and autopay.

A scheduled job streams the ids of the due accounts into batch jobs, which any number of workers
share. A batch checks again under the row locks, so one queued twice does its work once.
"""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, cast, func
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from milepost.accounts.models import Account, AccountStatus
from milepost.billing import autopay_runs, jobs, monthly_fees
from milepost.billing.models import Autopay
from milepost.billing.schedule import ONE_DAY
from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, defer_job, handle_job, is_job_waiting
from milepost.core.runtime import Runtime

BATCH_SIZE = 200
SCHEDULE = "*/15 * * * *"
# The work of a day starts at 9:00 in the account's zone, so its texts and calls wake nobody.
START_OF_DAY = timedelta(hours=9)


@handle_job(Job("billing.queue_monthly_fees", cron=SCHEDULE))
async def queue_monthly_fees(runtime: Runtime) -> None:
    due_accounts = select(Account.id).where(
        Account.status == AccountStatus.active, is_due(col(Account.next_fee_on))
    )
    await queue_batches(runtime, jobs.POST_MONTHLY_FEES, due_accounts)


@handle_job(Job("billing.queue_autopay_runs", cron=SCHEDULE))
async def queue_autopay_runs(runtime: Runtime) -> None:
    due_accounts = select(Account.id).join(Autopay).where(is_due(col(Autopay.next_run_on)))
    await queue_batches(runtime, jobs.RUN_AUTOPAY, due_accounts)


@handle_job(Job("billing.queue_autopay_notices", cron=SCHEDULE))
async def queue_autopay_notices(runtime: Runtime) -> None:
    due_accounts = select(Account.id).join(Autopay).where(is_due(col(Autopay.notice_on)))
    await queue_batches(runtime, jobs.SEND_AUTOPAY_NOTICES, due_accounts)


@handle_job(jobs.POST_MONTHLY_FEES)
async def post_monthly_fees(runtime: Runtime, *, account_ids: list[UUID]) -> None:
    async with runtime.database.begin_long() as session:
        await monthly_fees.post_due_monthly_fees(session, await lock_accounts(session, account_ids))


@handle_job(jobs.SEND_BILL_NOTICES)
async def send_bill_notices(runtime: Runtime, *, entry_ids: list[UUID]) -> None:
    async with runtime.database.begin_long() as session:
        await monthly_fees.send_bill_notices(session, entry_ids)


@handle_job(jobs.RUN_AUTOPAY)
async def run_autopay(runtime: Runtime, *, account_ids: list[UUID]) -> None:
    async with runtime.database.begin_long() as session:
        await autopay_runs.start_due_runs(session, await lock_accounts(session, account_ids))


@handle_job(jobs.SEND_AUTOPAY_NOTICES)
async def send_autopay_notices(runtime: Runtime, *, account_ids: list[UUID]) -> None:
    async with runtime.database.begin_long() as session:
        await autopay_runs.send_due_notices(session, await lock_accounts(session, account_ids))


def is_due(date_column: Mapped[date | None]) -> ColumnElement[bool]:
    shifted_time = get_current_time() - START_OF_DAY
    local_date = cast(func.timezone(Account.time_zone, shifted_time), Date)
    # The first bound holds in every zone and lets the column's index narrow the scan.
    return (date_column <= shifted_time.date() + ONE_DAY) & (date_column <= local_date)


async def queue_batches(runtime: Runtime, job: Job, account_ids: SelectOfScalar[UUID]) -> None:
    async with runtime.database.begin() as session:
        # The accounts of a waiting batch are still due, and would be queued again.
        if await is_job_waiting(session, job):
            return
        stream = await session.stream_scalars(account_ids.execution_options(yield_per=BATCH_SIZE))
        async for batch in stream.partitions():
            await defer_job(session, job, account_ids=batch)


async def lock_accounts(session: AsyncSession, account_ids: Sequence[UUID]) -> Sequence[Account]:
    """Lock in id order, so that overlapping batches cannot deadlock."""
    statement = select(Account).where(col(Account.id).in_(account_ids)).order_by(col(Account.id))
    return (await session.exec(statement.with_for_update(key_share=True))).all()
