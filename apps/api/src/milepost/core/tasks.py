from datetime import timedelta

from sqlalchemy import text
from sqlmodel import col, delete

from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, JobPriority, handle_job
from milepost.core.models import RateLimitCounter
from milepost.core.runtime import Runtime

MAX_JOB_DURATION = timedelta(hours=1)
# The worker queues a running job again once it has no `worker_id`.
RELEASE_JOBS = text(
    "UPDATE procrastinate_jobs SET worker_id = NULL WHERE status = 'doing' AND"
    " (SELECT max(at) FROM procrastinate_events WHERE job_id = procrastinate_jobs.id) < :cutoff"
)


@handle_job(Job("core.delete_expired_counters", JobPriority.bulk, cron="7 * * * *"))
async def delete_expired_counters(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        is_expired = col(RateLimitCounter.expires_at) <= get_current_time()
        await session.exec(delete(RateLimitCounter).where(is_expired))


@handle_job(Job("core.release_abandoned_jobs", cron="*/5 * * * *"))
async def release_abandoned_jobs(runtime: Runtime) -> None:
    """A live worker that loses its connection while it records a result leaves the job running."""
    async with runtime.database.transaction_engine.begin() as connection:
        await connection.execute(RELEASE_JOBS, {"cutoff": get_current_time() - MAX_JOB_DURATION})
