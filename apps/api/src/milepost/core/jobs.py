"""Declares and defers background jobs. `milepost.worker` runs them with Procrastinate."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum
from typing import TypeVar

from procrastinate import App, PsycopgConnector
from pydantic_core import to_jsonable_python
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

Handler = Callable[..., Awaitable[None]]
HandlerT = TypeVar("HandlerT", bound=Handler)


class JobPriority(IntEnum):
    backlog = -20
    """The job queues many `bulk` jobs, so it waits until the earlier ones have started."""
    bulk = -10
    normal = 0
    interactive = 10
    """A client is watching a screen that waits for the job."""
    emergency = 20


@dataclass(frozen=True)
class Job:
    """A job type. With `cron` (UTC), the worker defers it on that schedule."""

    name: str
    priority: JobPriority = JobPriority.normal
    cron: str | None = None


JOB_HANDLERS: dict[Job, Handler] = {}

# Its connector is never opened: each job is inserted on the caller's connection.
deferring_app = App(connector=PsycopgConnector())

SELECT_IS_WAITING = text(
    "SELECT EXISTS (SELECT FROM procrastinate_jobs"
    " WHERE status = 'todo' AND attempts = 0 AND task_name = :name)"
)


def handle_job(job: Job) -> Callable[[HandlerT], HandlerT]:
    """Register `async def handler(runtime, *, **arguments)`, which must be safe to run twice."""

    def register_handler(handler: HandlerT) -> HandlerT:
        JOB_HANDLERS[job] = handler
        return handler

    return register_handler


async def defer_job(
    session: AsyncSession, job: Job, *, run_at: datetime | None = None, **arguments: object
) -> None:
    """Queue `job` in the transaction of `session`: a rollback leaves no job."""
    await defer_jobs(session, job, [arguments], run_at=run_at)


async def defer_jobs(
    session: AsyncSession,
    job: Job,
    argument_sets: Sequence[Mapping[str, object]],
    *,
    run_at: datetime | None = None,
) -> None:
    """Queue one `job` per item of `argument_sets`, in one statement."""
    if not argument_sets:
        return
    pooled_connection = await (await session.connection()).get_raw_connection()
    deferrer = deferring_app.configure_task(
        job.name,
        priority=int(job.priority),
        schedule_at=run_at,
        connection=pooled_connection.driver_connection,
    )
    await deferrer.batch_defer_async(*to_jsonable_python(argument_sets))


async def is_job_waiting(session: AsyncSession, job: Job) -> bool:
    """Return whether a `job` is queued for its first attempt."""
    return bool(await session.scalar(SELECT_IS_WAITING, {"name": job.name}))
