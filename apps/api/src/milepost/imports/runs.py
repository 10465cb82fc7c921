"""The life of an uploaded file: checking, ready, then importing and completed, or discarded."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.clock import get_current_time
from milepost.core.errors import ConflictError
from milepost.core.i18n import Text
from milepost.core.jobs import Job, defer_job
from milepost.gateways.storage import FileStore
from milepost.imports.models import ImportKind, ImportRun, ImportStatus

RETENTION = timedelta(hours=24)

PROCESS_RUN = Job("imports.process_run")
EXPIRE_RUNS = Job("imports.expire_runs", cron="*/10 * * * *")


class ImportNotReadyError(ConflictError):
    code = "import_not_ready"
    message = Text(
        en="This file is no longer waiting to be imported.",
        es="Este archivo ya no está pendiente de importación.",
    )


async def start_run(
    session: AsyncSession,
    files: FileStore,
    *,
    kind: ImportKind,
    filename: str,
    content: bytes,
    staff_id: UUID,
) -> ImportRun:
    run = ImportRun(
        kind=kind, filename=filename, staff_id=staff_id, expires_at=get_current_time() + RETENTION
    )
    session.add(run)
    await session.flush()
    await defer_job(session, PROCESS_RUN, run_id=run.id)
    await files.put(run.storage_key, content)
    return run


async def confirm_run(session: AsyncSession, run_id: UUID) -> None:
    run = await lock_ready_run(session, run_id)
    run.status = ImportStatus.importing
    run.progress_percent = 0
    run.expires_at = get_current_time() + RETENTION
    await defer_job(session, PROCESS_RUN, run_id=run.id)


async def discard_run(session: AsyncSession, run_id: UUID) -> None:
    run = await lock_ready_run(session, run_id)
    run.status = ImportStatus.discarded
    await defer_job(session, PROCESS_RUN, run_id=run.id)


async def lock_ready_run(session: AsyncSession, run_id: UUID) -> ImportRun:
    run = await session.get_one(ImportRun, run_id, with_for_update=True)
    if run.status is not ImportStatus.ready:
        raise ImportNotReadyError
    return run
