"""Runs the built wheel's commands from a new virtual environment outside the checkout."""

import asyncio
import site
import subprocess
import sys
import sysconfig
import venv
from contextlib import ExitStack, suppress
from pathlib import Path
from zipfile import ZipFile

import httpx
import pytest
from sqlmodel import select

from dev.databases import create_empty_database
from dev.network import find_free_port
from milepost.admin.access.sessions import SESSION_COOKIE, start_staff_session
from milepost.admin.audit.models import AuditEntry
from tests.faults.processes import get_connection_variables
from tests.fixtures.admin import BackOfficeClient

PROJECT_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2
FORWARDED_ADDRESS = "203.0.113.7"


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    command = ["poetry", "build", "--format", "wheel", "--output", output_directory]
    subprocess.run(command, cwd=PROJECT_DIRECTORY, check=True)
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module")
def executable_path(wheel_path, tmp_path_factory):
    """Dependencies come from the running environment, so that the test downloads nothing."""
    directory = tmp_path_factory.mktemp("venv")
    venv.create(directory, symlinks=True)
    pip = [sys.executable, "-m", "pip", "--python", directory / "bin/python"]
    subprocess.run([*pip, "install", "--no-deps", "--no-index", wheel_path], check=True)
    packages_directory = Path(sysconfig.get_path("purelib", "venv", {"base": directory}))
    (packages_directory / "dependencies.pth").write_text("\n".join(site.getsitepackages()))
    return directory / "bin/milepost"


@pytest.fixture
def start_command(executable_path, environment, tmp_path):
    with ExitStack() as stack:

        def start(*arguments, stdout=None, **changes):
            process = subprocess.Popen(
                [executable_path, *arguments],
                cwd=tmp_path,
                env=get_connection_variables() | environment | changes,
                stdout=stdout,
                text=True,
            )
            stack.enter_context(process)
            stack.callback(process.terminate)
            return process

        yield start


@pytest.fixture
def start_server(start_command, session, staff):
    """Return a client of a new `serve` process that is ready, signed in as an admin."""

    async def start(*options, **changes):
        port = find_free_port()
        start_command("serve", "--port", str(port), *options, **changes)
        client = BackOfficeClient(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS)
        client.cookies.set(SESSION_COOKIE, await start_staff_session(session, staff))
        await wait_for_text(client, "/health/ready", "ok")
        return client

    return start


async def wait_for_text(client, url, expected):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            with suppress(httpx.ConnectError):
                if expected in (response := await client.get(url)).text:
                    return response
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def upload_example(client):
    example = await client.get("/admin/imports/example")
    files = {"file": ("accounts.csv", example.content)}
    return await client.submit("/admin/imports/new", kind="accounts", files=files)


def test_wheel_holds_the_whole_package_and_nothing_else(wheel_path):
    source_directory = PROJECT_DIRECTORY / "src"
    expected = {
        path.relative_to(source_directory).as_posix()
        for path in source_directory.rglob("[!.]*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected


@pytest.fixture
def empty_url(database_url):
    with create_empty_database(database_url) as url:
        yield url


def test_empty_database_is_migrated_and_gets_its_first_admin(start_command, empty_url):
    assert start_command("migrate", DATABASE_URL=empty_url).wait(TIMEOUT_SECONDS) == 0
    arguments = ["create-staff", "--email", "first@example.com", "--name", "First Sample"]
    process = start_command(*arguments, stdout=subprocess.PIPE, DATABASE_URL=empty_url)

    assert "http://127.0.0.1:8000/admin/" in process.communicate(timeout=TIMEOUT_SECONDS)[0]


async def test_server_and_worker_process_an_upload(start_command, start_server):
    start_command("worker")
    client = await start_server("--workers", "2")

    response = await upload_example(client)

    page = await wait_for_text(client, response.headers["location"], "Ready to import")
    assert "max-age" in page.headers["strict-transport-security"]
    assert (await client.get("/admin/static/theme.css")).status_code == 200


@pytest.mark.parametrize(
    ("trusted_proxies", "expected"), [("", "127.0.0.1"), ("127.0.0.0/8", FORWARDED_ADDRESS)]
)
async def test_only_a_trusted_proxy_is_believed(start_server, session, trusted_proxies, expected):
    client = await start_server(TRUSTED_PROXIES=trusted_proxies)
    client.headers["X-Forwarded-For"] = f"198.51.100.1, {FORWARDED_ADDRESS}"

    await upload_example(client)

    assert (await session.exec(select(AuditEntry.ip_address))).all() == [expected]
