import asyncio
import re
from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from PIL import Image
from pypdf import PdfWriter
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.documents import build_sample_image, create_document_type
from dev.factories.users import create_user
from milepost.core.clock import get_current_time
from milepost.core.errors import NotFoundError
from milepost.documents import uploads
from milepost.documents.files import MAX_FILE_BYTES
from milepost.documents.models import Document
from milepost.documents.uploads import ORPHAN_CHECK_DELAY, UPLOAD_LIMIT
from milepost.gateways.errors import GatewayUnavailableError
from tests.faults.processes import wait_until


def build_pdf(**encryption):
    writer = PdfWriter()
    writer.add_blank_page(612, 792)
    if encryption:
        writer.encrypt(algorithm="AES-256", **encryption)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_padded_jpeg(size_bytes):
    return build_sample_image().ljust(size_bytes, b"\0")


async def count_documents(session):
    return len((await session.exec(select(Document.id))).all())


async def test_upload_returns_reference_and_time_as_proof(upload, session):
    await create_document_type(session)

    response = await upload(docType="licence")

    document = response.json()
    assert response.status_code == 201
    assert (document["status"], document["title"]) == ("uploaded", "Driver’s license")
    assert re.fullmatch(r"\w{4}-\w{4}", document["reference"])
    assert document["uploadedAt"]


@pytest.mark.parametrize(
    ("image_format", "expected_mime"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/heic")],
)
async def test_image_type_is_read_from_the_bytes(upload, image_format, expected_mime):
    response = await upload(build_sample_image(image_format=image_format))

    assert response.json()["mime"] == expected_mime


async def test_pdf_named_as_a_photo_is_stored_as_pdf(upload):
    assert (await upload(build_pdf())).json()["mime"] == "application/pdf"


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", build_sample_image(image_format="GIF")],
    ids=["empty", "html", "gif"],
)
async def test_other_file_types_get_415(upload, content):
    response = await upload(content)

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_file")


@pytest.mark.parametrize(
    "content",
    [
        build_pdf()[:100],
        *(build_sample_image(image_format=name)[:-100] for name in ("PNG", "JPEG", "HEIF")),
    ],
    ids=["pdf", "png", "jpeg", "heic"],
)
async def test_damaged_file_is_refused(upload, content):
    assert (await upload(content)).json()["code"] == "unreadable_file"


async def test_pdf_that_needs_a_password_is_refused_with_that_reason(upload):
    response = await upload(build_pdf(user_password="secret"))

    assert (response.status_code, response.json()["code"]) == (422, "password_protected")


async def test_pdf_that_only_restricts_editing_is_accepted(upload):
    response = await upload(build_pdf(user_password="", owner_password="secret"))

    assert response.status_code == 201


async def test_file_of_exactly_10_mb_is_accepted(upload):
    assert (await upload(build_padded_jpeg(MAX_FILE_BYTES))).status_code == 201


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 12 * 1024 * 1024])
async def test_file_over_10_mb_gets_413(upload, size_bytes):
    response = await upload(build_padded_jpeg(size_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize("side", [8000, 14_000])
async def test_small_file_with_too_many_pixels_is_refused(upload, side):
    output = BytesIO()
    Image.new("1", (side, side)).save(output, "PNG")

    assert (await upload(output.getvalue())).json()["code"] == "too_many_pixels"


async def test_type_of_another_program_is_refused(upload, session):
    await create_document_type(session, program_type="mobile")

    assert (await upload(docType="licence")).json()["code"] == "unknown_document_type"


async def test_parallel_repeats_create_one_document(upload, session):
    responses = await asyncio.gather(*(upload(key="same") for _ in range(4)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await count_documents(session) == 1


async def test_same_key_with_another_file_is_refused(upload):
    await upload(key="same")

    assert (await upload(build_pdf(), key="same")).json()["code"] == "idempotency_key_reused"


async def test_store_outage_leaves_no_document(upload, session, runtime, monkeypatch):
    async def fail_to_put(*_):
        raise GatewayUnavailableError("file store is down")

    monkeypatch.setattr(runtime.gateways.files, "put", fail_to_put)

    assert (await upload()).status_code == 503
    assert await count_documents(session) == 0


async def test_retries_during_a_store_outage_do_not_count_toward_the_limit(
    upload, runtime, monkeypatch
):
    content = build_pdf()
    with monkeypatch.context() as outage:
        outage.setattr(
            runtime.gateways.files, "put", AsyncMock(side_effect=GatewayUnavailableError)
        )
        for _ in range(UPLOAD_LIMIT.max_attempts):
            await upload(content)

    assert (await upload(content)).status_code == 201


async def test_stalled_store_leaves_connections_for_other_writes(upload, runtime, monkeypatch):
    store_recovered = asyncio.Event()
    monkeypatch.setattr(runtime.gateways.files, "put", lambda *_: store_recovered.wait())
    pool = runtime.database.transaction_engine.pool

    async def are_uploads_queued():
        return uploads.STORAGE_LIMITER.statistics().tasks_waiting >= pool.size()

    requests = asyncio.gather(*(upload() for _ in range(2 * pool.size())))
    await wait_until(are_uploads_queued)
    connection_count = pool.checkedout()
    store_recovered.set()
    await requests

    assert connection_count < pool.size() / 2


async def test_file_of_a_rolled_back_upload_is_deleted(
    upload, runtime, run_jobs, time_machine, monkeypatch
):
    put_file = AsyncMock(wraps=runtime.gateways.files.put)
    monkeypatch.setattr(runtime.gateways.files, "put", put_file)
    monkeypatch.setattr(uploads, "mark_replaced", AsyncMock(side_effect=NotFoundError))
    await upload()

    time_machine.move_to(get_current_time() + ORPHAN_CHECK_DELAY)
    await run_jobs()

    with pytest.raises(FileNotFoundError):
        await runtime.gateways.files.read(put_file.call_args.args[0])


async def test_orphan_check_keeps_the_file_of_a_document(upload, client, run_jobs, time_machine):
    document = (await upload()).json()

    time_machine.move_to(get_current_time() + ORPHAN_CHECK_DELAY)
    await run_jobs()

    assert (await client.get(f"/documents/{document['id']}/file")).content == build_sample_image()


async def test_upload_to_another_users_account_gets_404(upload, session):
    other_account = await create_account(session, await create_user(session))

    assert (await upload(accountId=str(other_account.id))).status_code == 404


async def test_uploads_past_the_hourly_limit_get_429(upload):
    for _ in range(UPLOAD_LIMIT.max_attempts):
        await upload(b"")

    assert (await upload()).status_code == 429


async def test_owner_downloads_the_original_bytes(upload, client):
    content = build_pdf()
    document = (await upload(content)).json()

    response = await client.get(f"/documents/{document['id']}/file")

    assert (response.content, response.headers["content-type"]) == (content, "application/pdf")


async def test_download_by_another_user_gets_404(upload, session, sign_in):
    document = (await upload()).json()
    other_client = await sign_in(await create_user(session))

    assert (await other_client.get(f"/documents/{document['id']}/file")).status_code == 404
