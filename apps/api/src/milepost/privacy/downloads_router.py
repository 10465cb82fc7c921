"""Each route reads in a session of its own, so that no connection waits on the rendering."""

from collections.abc import AsyncIterator
from datetime import timedelta
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import StreamingResponse

from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import AppRuntime, RequestLanguage
from milepost.core.pdf import render_pdf
from milepost.core.rate_limits import RateLimit, count_attempt
from milepost.gateways.storage import STREAM_CHUNK_BYTES
from milepost.privacy import export
from milepost.privacy.record import load_program_record
from milepost.privacy.record_pdf import build_record_pdf
from milepost.privacy.schemas import ProgramRecordQuery

EXPORTS_PER_USER = RateLimit("exports_per_user", 3, timedelta(hours=1))
RECORDS_PER_USER = RateLimit("program_records_per_user", 20, timedelta(minutes=30))

router = APIRouter(tags=["privacy"])


async def open_temporary_file() -> AsyncIterator[IO[bytes]]:
    """The file is deleted once the response is sent, or has failed."""
    with TemporaryFile() as file:
        yield file


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def download_my_data(
    user: CurrentUser,
    runtime: AppRuntime,
    language: RequestLanguage,
    archive: Annotated[IO[bytes], Depends(open_temporary_file)],
) -> StreamingResponse:
    await count_attempt(runtime, EXPORTS_PER_USER, user.id)
    async with runtime.database.connect() as session:
        data = await export.load_user_data(session, user.id)
    await export.write_archive(archive, data, runtime.gateways.files, language)
    size_bytes = archive.tell()
    archive.seek(0)
    return StreamingResponse(
        iter(partial(archive.read, STREAM_CHUNK_BYTES), b""),
        media_type="application/zip",
        headers={
            "Content-Disposition": 'attachment; filename="milepost-data.zip"',
            "Content-Length": str(size_bytes),
        },
    )


@router.get(
    "/program-record",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}},
)
async def download_program_record(
    query: Annotated[ProgramRecordQuery, Query()],
    user: CurrentUser,
    runtime: AppRuntime,
    language: RequestLanguage,
) -> Response:
    await count_attempt(runtime, RECORDS_PER_USER, user.id)
    async with runtime.database.connect() as session:
        record = await load_program_record(session, user.id, query)
    document = build_record_pdf(
        record, language=query.language or language, help_phone=runtime.settings.help_phone
    )
    return Response(
        await render_pdf(document),
        media_type="application/pdf",
        headers={"Content-Disposition": 'attachment; filename="milepost-program-record.pdf"'},
    )
