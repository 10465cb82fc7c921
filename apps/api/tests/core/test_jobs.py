import asyncio
from types import SimpleNamespace

import pytest
from sqlalchemy import text

from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, defer_job
from milepost.core.tasks import MAX_JOB_DURATION, release_abandoned_jobs
from milepost.gateways.errors import GatewayUnavailableError
from milepost.worker import MAX_ATTEMPTS, BackoffStrategy, create_worker_app

COUNT_JOBS = text("SELECT count(*) FROM procrastinate_jobs")


async def test_commit_queues_job(database, session):
    async with database.begin() as transaction:
        await defer_job(transaction, Job("example"))

    assert await session.scalar(COUNT_JOBS) == 1


async def test_rollback_leaves_no_job(database, session):
    async with database.begin() as transaction:
        await defer_job(transaction, Job("example"))
        await transaction.rollback()

    assert await session.scalar(COUNT_JOBS) == 0


async def test_worker_runs_deferred_job(runtime, guest, stand_ins):
    await guest.post("/auth/code/request", json={"email": "new@example.com"})
    worker_app = create_worker_app(runtime)

    async with worker_app.open_async(), asyncio.timeout(60):
        await worker_app.run_worker_async(wait=False, install_signal_handlers=False)

    assert len(stand_ins.get_messages("new@example.com")) == 1


@pytest.mark.parametrize(
    ("error", "is_retried"), [(GatewayUnavailableError("timeout"), True), (ValueError(), False)]
)
def test_only_outage_is_retried_past_max_attempts(error, is_retried):
    job = SimpleNamespace(attempts=MAX_ATTEMPTS * 100)

    decision = BackoffStrategy().get_retry_decision(exception=error, job=job)

    assert (decision is not None) == is_retried


@pytest.mark.parametrize(
    ("age", "stalled_count"), [(MAX_JOB_DURATION / 2, 0), (MAX_JOB_DURATION * 2, 1)]
)
async def test_job_of_live_worker_is_stalled_after_max_duration(
    runtime, session, time_machine, age, stalled_count
):
    await defer_job(session, Job("example"))
    async with create_worker_app(runtime).open_async() as worker_app:
        job_manager = worker_app.job_manager
        await job_manager.fetch_job(queues=None, worker_id=await job_manager.register_worker())
        time_machine.move_to(get_current_time() + age)

        await release_abandoned_jobs(runtime)

        assert len(await job_manager.get_stalled_jobs()) == stalled_count
