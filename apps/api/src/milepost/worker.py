"""Runs the jobs that the domains' `tasks.py` modules register."""

import asyncio
import signal
from collections.abc import Mapping
from contextlib import suppress
from typing import Any, get_type_hints

import structlog
from procrastinate import App, BaseRetryStrategy, JobContext, PsycopgConnector, RetryDecision
from procrastinate.exceptions import ConnectorException
from procrastinate.jobs import Job as QueuedJob
from psycopg import OperationalError
from pydantic import TypeAdapter

from milepost.core.error_handlers import DEPENDENCY_FAILURES
from milepost.core.jobs import JOB_HANDLERS, Handler, Job, JobPriority
from milepost.core.runtime import Runtime
from milepost.discovery import import_domain_modules
from milepost.gateways.errors import GatewayRejectedError

logger = structlog.get_logger()

MAX_ATTEMPTS = 12
MAX_RETRY_DELAY_SECONDS = 300
POLLING_INTERVAL_SECONDS = 1
RECONNECT_DELAY_SECONDS = 1
STALLED_AFTER_SECONDS = 30


class BackoffStrategy(BaseRetryStrategy):
    """Retry an outage until it ends, and any other failure `MAX_ATTEMPTS` times."""

    def get_retry_decision(
        self, *, exception: BaseException, job: QueuedJob
    ) -> RetryDecision | None:
        is_outage = isinstance(exception, DEPENDENCY_FAILURES) and not isinstance(
            exception, GatewayRejectedError
        )
        if not is_outage and job.attempts >= MAX_ATTEMPTS:
            return None
        return RetryDecision(retry_in={"seconds": min(2**job.attempts, MAX_RETRY_DELAY_SECONDS)})


async def call_handler(handler: Handler, runtime: Runtime, arguments: Mapping[str, Any]) -> None:
    """Call `handler` with its JSON `arguments` converted to the annotated types."""
    parameter_types = get_type_hints(handler)
    await handler(
        runtime,
        **{
            name: TypeAdapter(parameter_types[name]).validate_python(value)
            for name, value in arguments.items()
        },
    )


def register_job(app: App, runtime: Runtime, job: Job, handler: Handler) -> None:
    async def run_job(**arguments: Any) -> None:
        await call_handler(handler, runtime, arguments)

    async def run_scheduled_job(timestamp: int) -> None:
        await handler(runtime)

    if job.cron is None:
        app.task(name=job.name, retry=BackoffStrategy())(run_job)
    else:
        # A failed run is not retried: the next one finds the same due rows.
        task = app.task(name=job.name, priority=job.priority, queueing_lock=job.name)
        app.periodic(cron=job.cron)(task(run_scheduled_job))


def create_worker_app(runtime: Runtime) -> App:
    import_domain_modules("tasks")
    app = App(
        connector=PsycopgConnector(conninfo=runtime.settings.database_url, min_size=2, max_size=4)
    )
    for job, handler in JOB_HANDLERS.items():
        register_job(app, runtime, job, handler)

    @app.periodic(cron="* * * * * */15")
    @app.task(name="worker.retry_stalled_jobs", priority=JobPriority.interactive, pass_context=True)
    async def retry_stalled_jobs(context: JobContext, timestamp: int) -> None:
        """Queue again the jobs of workers that died."""
        job_manager = context.app.job_manager
        for job in await job_manager.get_stalled_jobs(
            seconds_since_heartbeat=STALLED_AFTER_SECONDS
        ):
            await job_manager.retry_job(job)

    return app


async def process_jobs(runtime: Runtime) -> None:
    """Run until cancellation or the loss of the database; running jobs end first."""
    app = create_worker_app(runtime)
    try:
        async with app.open_async():
            await app.run_worker_async(
                concurrency=runtime.settings.worker_concurrency,
                fetch_job_polling_interval=POLLING_INTERVAL_SECONDS,
                delete_jobs="successful",
                install_signal_handlers=False,
            )
    except (ConnectorException, OperationalError) as error:
        logger.error("job_queue_unavailable", exc_info=error)


async def run_worker(runtime: Runtime, *, install_signal_handlers: bool = True) -> None:
    """Run until cancellation, SIGINT or SIGTERM, and reconnect after a database restart."""
    task = asyncio.current_task()
    assert task is not None
    if install_signal_handlers:
        for stop_signal in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(stop_signal, task.cancel)
    with suppress(asyncio.CancelledError):
        # During an outage, a database error can replace the `CancelledError`.
        while not task.cancelling():
            await process_jobs(runtime)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
    await runtime.database.close()
