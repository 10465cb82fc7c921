from milepost.core.jobs import handle_job
from milepost.core.runtime import Runtime
from milepost.documents.service import DELETE_FILE


@handle_job(DELETE_FILE)
async def delete_file(runtime: Runtime, *, storage_key: str) -> None:
    await runtime.gateways.files.delete(storage_key)
