from sqlmodel import col, delete

from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, JobPriority, handle_job
from milepost.core.models import RateLimitCounter
from milepost.core.runtime import Runtime


@handle_job(Job("core.delete_expired_counters", JobPriority.bulk, cron="7 * * * *"))
async def delete_expired_counters(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        is_expired = col(RateLimitCounter.expires_at) <= get_current_time()
        await session.exec(delete(RateLimitCounter).where(is_expired))
