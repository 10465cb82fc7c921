"""Oversized input gets a refusal from a real server process, which dies above a memory cap."""

import asyncio
import struct
import zlib
from contextlib import suppress
from uuid import uuid4

import httpx
import psutil
import pytest

from dev.factories.forms import create_form
from dev.network import find_free_port
from dev.settings import build_environment, build_settings
from milepost.core.pagination import MAX_PAGE_SIZE
from milepost.documents.files import MAX_FILE_BYTES
from milepost.notes.service import NOTE_LIMIT
from tests.faults.processes import ApiProcess, get_connection_variables, wait_until

MEMORY_CAP_BYTES = 250 * 1024 * 1024
MEMORY_SAMPLING_INTERVAL_SECONDS = 0.01
REQUEST_TIMEOUT_SECONDS = 30
MEBIBYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


async def enforce_memory_cap(pid):
    with suppress(psutil.NoSuchProcess):
        process = psutil.Process(pid)
        while process.memory_info().rss <= MEMORY_CAP_BYTES:  # noqa: ASYNC110 (RSS has no event)
            await asyncio.sleep(MEMORY_SAMPLING_INTERVAL_SECONDS)
        process.kill()


@pytest.fixture(scope="module")
async def server(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    settings = build_settings(database_url=database_url, storage_directory=directory / "files")
    environment = get_connection_variables() | build_environment(settings)
    process = ApiProcess(find_free_port(), environment=environment, log_path=directory / "api.log")
    try:
        await process.start()
        watchdog = asyncio.create_task(enforce_memory_cap(process.popen.pid))
        yield process
        watchdog.cancel()
    finally:
        await process.kill()


@pytest.fixture
async def client(client, server):
    """The signed-in client, connected to the server process."""
    async with httpx.AsyncClient(
        base_url=server.url,
        headers={"Authorization": client.headers["Authorization"]},
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
    ) as network_client:
        yield network_client
    assert server.is_running, f"the server exited or exceeded {MEMORY_CAP_BYTES=}"


def get_refusal(response):
    return response.status_code, response.json()["code"]


def build_blank_png(side_pixels):
    """Return a valid one-bit PNG, without holding its pixels in memory."""

    def build_chunk(content):
        return (
            struct.pack(">I", len(content) - 4) + content + struct.pack(">I", zlib.crc32(content))
        )

    compressor = zlib.compressobj(level=1)
    row = bytes(1 + side_pixels // 8)
    data = b"".join(compressor.compress(row) for _ in range(side_pixels)) + compressor.flush()
    header = struct.pack(">IIBBBBB", side_pixels, side_pixels, 1, 0, 0, 0, 0)
    chunks = map(build_chunk, [b"IHDR" + header, b"IDAT" + data, b"IEND"])
    return b"\x89PNG\r\n\x1a\n" + b"".join(chunks)


async def upload_file(client, account, content):
    return await client.post(
        "/documents",
        headers={"Idempotency-Key": str(uuid4())},
        data={"accountId": str(account.id), "docType": "other"},
        files={"file": ("scan.png", content)},
    )


@pytest.mark.parametrize("path", ["/auth/password", "/webhooks/processor", "/documents"])
async def test_streamed_body_larger_than_memory_cap_answers_413(client, path):
    async def generate_body():
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for _ in range(MEMORY_CAP_BYTES // MEBIBYTE + 1):
            yield bytes(MEBIBYTE)

    response = await client.post(
        path,
        content=generate_body(),
        headers={"Content-Type": "multipart/form-data; boundary=part"},
    )

    assert get_refusal(response) == (413, "too_large")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
async def test_file_size_limit_is_exact(client, account, extra_bytes, expected_status):
    content = build_blank_png(800).ljust(MAX_FILE_BYTES + extra_bytes, b"\0")

    assert (await upload_file(client, account, content)).status_code == expected_status


async def test_twenty_parallel_uploads_of_maximum_size_are_stored(client, account):
    content = build_blank_png(800).ljust(MAX_FILE_BYTES, b"\0")

    responses = await asyncio.gather(*(upload_file(client, account, content) for _ in range(20)))

    assert [response.status_code for response in responses] == [201] * 20


async def test_killed_helper_process_is_replaced(client, server, account):
    parameters = {"accountId": str(account.id)}
    await client.get("/program-record", params=parameters)
    [helper] = psutil.Process(server.popen.pid).children()

    async def has_exited():
        return not helper.is_running()

    helper.kill()
    await wait_until(has_exited)

    assert (await client.get("/program-record", params=parameters)).content.startswith(b"%PDF")


@pytest.mark.parametrize("side_pixels", [7_280, 24_000])
async def test_image_with_too_many_pixels_is_refused(client, account, side_pixels):
    response = await upload_file(client, account, build_blank_png(side_pixels))

    assert get_refusal(response) == (422, "too_many_pixels")


@pytest.mark.parametrize("depth", [10, 500, 100_000])
async def test_deeply_nested_json_is_refused(client, session, account, depth):
    form = await create_form(session)
    nested_value = "[" * depth + "]" * depth
    body = f'{{"accountId": "{account.id}", "answers": {{"signature": {nested_value}}}}}'

    response = await client.put(f"/forms/{form.id}/draft", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json()["code"] == "invalid_input"


async def test_unpaired_surrogate_is_refused(client, account):
    body = f'{{"accountId": "{account.id}", "body": "\\ud83d"}}'

    response = await client.post(
        "/notes", content=body, headers=JSON_HEADERS | {"Idempotency-Key": "key"}
    )

    assert get_refusal(response) == (422, "invalid_input")


async def test_page_size_above_maximum_names_the_maximum(client):
    response = await client.get("/payments", params={"limit": MAX_PAGE_SIZE + 1})

    assert response.json()["fields"] == {"limit": "The maximum is 100."}


async def test_parallel_requests_cannot_pass_rate_limit(client, account):
    body = {"accountId": str(account.id), "body": "A note"}
    requests = [
        client.post("/notes", json=body, headers={"Idempotency-Key": str(index)})
        for index in range(NOTE_LIMIT.max_attempts + 20)
    ]

    statuses = sorted(response.status_code for response in await asyncio.gather(*requests))

    assert statuses == [201] * NOTE_LIMIT.max_attempts + [429] * 20


async def test_form_pattern_with_exponential_backtracking_is_answered(client, session, account):
    field = {"key": "reason", "type": "long_text", "label": "Reason", "pattern": "(a|aa)+(a+)+b"}
    form = await create_form(session, fields=[field])
    body = {"accountId": str(account.id), "answers": {"reason": "a" * 2000}}

    response = await client.post(f"/forms/{form.id}/submit", json=body)

    assert get_refusal(response) == (422, "invalid_input")
