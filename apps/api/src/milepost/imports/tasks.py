from uuid import UUID

import psycopg
import structlog
from sqlmodel import col, func, select, update

from milepost.core.clock import get_current_time
from milepost.core.error_handlers import DEPENDENCY_FAILURES
from milepost.core.jobs import handle_job
from milepost.core.runtime import Runtime
from milepost.imports.engine import import_file
from milepost.imports.models import ImportRun, ImportStatus
from milepost.imports.reports import ImportReport, Problem
from milepost.imports.runs import EXPIRE_RUNS, PROCESS_RUN

logger = structlog.get_logger()

UNEXPECTED_FAILURE = "The import stopped on an unexpected error, which the server has logged."


@handle_job(PROCESS_RUN)
async def process_run(runtime: Runtime, *, run_id: UUID) -> None:
    """Check or import the file, as the run's status asks, and delete it once the run has ended."""
    try:
        run = await advance_run(runtime, run_id)
    # COPY raises the driver's own exceptions.
    except (*DEPENDENCY_FAILURES, psycopg.OperationalError):
        raise
    except Exception as error:
        logger.error("import_failed", run_id=str(run_id), exc_info=error)
        async with runtime.database.begin() as session:
            run = await session.get_one(ImportRun, run_id)
            run.status = ImportStatus.failed
            report = ImportReport(problems=[Problem(message=UNEXPECTED_FAILURE)])
            run.report_data = report.model_dump()
    if not run.is_running and run.status is not ImportStatus.ready:
        await runtime.gateways.files.delete(run.storage_key)


async def advance_run(runtime: Runtime, run_id: UUID) -> ImportRun:
    async def save_progress(percent: int) -> None:
        async with runtime.database.connect() as progress_session:
            statement = update(ImportRun).where(col(ImportRun.id) == run_id)
            await progress_session.exec(statement.values(progress_percent=percent))

    async with runtime.database.begin() as session:
        # A row lock would block `save_progress`, which uses another connection.
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(str(run_id)))))
        run = await session.get_one(ImportRun, run_id)
        if not run.is_running:
            return run
        is_dry_run = run.status is ImportStatus.checking
        report = await import_file(
            session,
            run.kind,
            await runtime.gateways.files.read(run.storage_key),
            default_time_zone=runtime.settings.time_zone,
            is_dry_run=is_dry_run,
            report_progress=save_progress,
        )
        await session.refresh(run)
        run.report_data = report.model_dump()
        if report.problems:
            run.status = ImportStatus.failed
        elif is_dry_run and report.new_row_count:
            run.status = ImportStatus.ready
        else:
            run.status = ImportStatus.completed
        return run


@handle_job(EXPIRE_RUNS)
async def expire_runs(runtime: Runtime) -> None:
    """Erase the files that nobody confirmed, and the cell values that problems quote."""
    statement = select(ImportRun).where(col(ImportRun.expires_at) <= get_current_time())
    async with runtime.database.begin() as session:
        for run in (await session.exec(statement.with_for_update(skip_locked=True))).all():
            if run.is_running or run.status is ImportStatus.ready:
                run.status = ImportStatus.discarded
            run.report_data = run.report.model_copy(update={"problems": []}).model_dump()
            run.expires_at = None
            await runtime.gateways.files.delete(run.storage_key)
