from uuid import UUID

from milepost.core.jobs import handle_job
from milepost.core.runtime import Runtime
from milepost.documents.models import Document
from milepost.documents.service import DELETE_FILE
from milepost.documents.uploads import DELETE_ORPHAN_FILE, build_storage_key


@handle_job(DELETE_FILE)
async def delete_file(runtime: Runtime, *, storage_key: str) -> None:
    await runtime.gateways.files.delete(storage_key)


@handle_job(DELETE_ORPHAN_FILE)
async def delete_orphan_file(runtime: Runtime, *, document_id: UUID) -> None:
    """Delete the file of an upload whose transaction never committed."""
    async with runtime.database.connect() as session:
        document = await session.get(Document, document_id)
    if document is None:
        await runtime.gateways.files.delete(build_storage_key(document_id))
