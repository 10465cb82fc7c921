from uuid import UUID

from sqlmodel import col, or_, select

from milepost.centers.models import ServiceCenter
from milepost.centers.schedule import sync_schedule
from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, JobPriority, defer_jobs, handle_job
from milepost.core.runtime import Runtime

EXTEND_SCHEDULE = Job("centers.extend_schedule", JobPriority.bulk)


@handle_job(Job("centers.queue_schedule_extensions", JobPriority.bulk, cron="17 * * * *"))
async def queue_schedule_extensions(runtime: Runtime) -> None:
    """Queue one job for each active center whose slots were not generated today."""
    synced_on = col(ServiceCenter.schedule_synced_on)
    statement = select(ServiceCenter.id).where(
        col(ServiceCenter.is_active),
        or_(synced_on.is_(None), synced_on < get_current_time().date()),
    )
    async with runtime.database.begin() as session:
        center_ids = await session.exec(statement)
        await defer_jobs(
            session, EXTEND_SCHEDULE, [{"center_id": center_id} for center_id in center_ids]
        )


@handle_job(EXTEND_SCHEDULE)
async def extend_schedule(runtime: Runtime, *, center_id: UUID) -> None:
    async with runtime.database.begin() as session:
        await sync_schedule(session, center_id=center_id)
