from uuid import UUID

from milepost.core.jobs import Job, JobPriority, defer_jobs, handle_job
from milepost.core.runtime import Runtime
from milepost.privacy import erasure

ERASE_USER = Job("privacy.erase_user", JobPriority.bulk)
ERASE_RETAINED_RECORD = Job("privacy.erase_retained_record", JobPriority.bulk)


@handle_job(Job("privacy.queue_erasures", JobPriority.bulk, cron="37 * * * *"))
async def queue_erasures(runtime: Runtime) -> None:
    """One job for each user, so that a failure blocks no other erasure."""
    async with runtime.database.begin() as session:
        for job, user_ids in (
            (ERASE_USER, await erasure.list_due_user_ids(session)),
            (ERASE_RETAINED_RECORD, await erasure.list_released_user_ids(session)),
        ):
            await defer_jobs(session, job, [{"user_id": user_id} for user_id in user_ids])


@handle_job(ERASE_USER)
async def erase_user(runtime: Runtime, *, user_id: UUID) -> None:
    async with runtime.database.begin() as session:
        await erasure.erase_user(session, user_id)


@handle_job(ERASE_RETAINED_RECORD)
async def erase_retained_record(runtime: Runtime, *, user_id: UUID) -> None:
    async with runtime.database.begin() as session:
        await erasure.erase_retained_record(session, user_id)
