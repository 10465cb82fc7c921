from datetime import timedelta

import pytest
from sqlmodel import select

from milepost.accounts.models import Account
from milepost.imports import tasks
from milepost.imports.engine import read_example
from milepost.imports.files import MAX_FILE_BYTES, MEGABYTE
from milepost.imports.models import ImportKind, ImportRun

pytestmark = pytest.mark.usefixtures("example_date")

EXAMPLE = read_example(ImportKind.accounts)


@pytest.fixture
def post_file(admin_client):
    async def post(content, kind="accounts"):
        files = {"file": ("clients.csv", content)}
        return await admin_client.submit("/admin/imports/new", kind=kind, files=files)

    return post


@pytest.fixture
def check_file(post_file, run_jobs):
    async def check(content=EXAMPLE, kind="accounts"):
        response = await post_file(content, kind)
        await run_jobs()
        return response.headers["location"]

    return check


@pytest.fixture
def list_stored_files(tmp_path):
    return lambda: list((tmp_path / "files").glob("imports/*"))


async def list_account_ids(session):
    return (await session.exec(select(Account.id))).all()


async def test_upload_shows_totals_and_imports_nothing(check_file, admin_client, session):
    page = await admin_client.get(await check_file())

    assert "$1,299.25" in page.text
    assert await list_account_ids(session) == []


async def test_progress_is_reported_until_the_job_ends(post_file, admin_client, run_jobs):
    url = (await post_file(EXAMPLE)).headers["location"]
    queued_progress = (await admin_client.get(f"{url}/progress")).json()

    await run_jobs()

    assert queued_progress == {"isRunning": True, "percent": 0}
    assert (await admin_client.get(f"{url}/progress")).json() == {
        "isRunning": False,
        "percent": 100,
    }


async def test_confirming_imports_and_deletes_the_file(
    check_file, admin_client, run_jobs, session, list_stored_files
):
    url = await check_file()
    assert len(list_stored_files()) == 1

    await admin_client.submit(f"{url}/confirm")
    await run_jobs()

    assert (len(await list_account_ids(session)), list_stored_files()) == (4, [])
    assert "Completed" in (await admin_client.get("/admin/imports")).text


async def test_discarded_file_is_deleted_and_cannot_be_confirmed(
    check_file, admin_client, run_jobs, list_stored_files
):
    url = await check_file()

    await admin_client.submit(f"{url}/discard")
    await run_jobs()

    assert list_stored_files() == []
    assert (await admin_client.submit(f"{url}/confirm")).status_code == 409


async def test_invalid_file_is_deleted_and_its_value_shown_as_text(
    check_file, admin_client, build_csv, list_stored_files
):
    page = await admin_client.get(await check_file(build_csv("accounts", {"Program": "<b>x</b>"})))

    assert "&lt;b&gt;x&lt;/b&gt;" in page.text
    assert list_stored_files() == []


async def test_files_and_quoted_values_expire_after_a_day(
    check_file, build_csv, runtime, time_machine, session, list_stored_files
):
    await check_file()
    await check_file(build_csv("accounts", {"Email": "jordan at example.com"}))
    time_machine.shift(timedelta(hours=25))

    await tasks.expire_runs(runtime)

    runs = (await session.exec(select(ImportRun).order_by(ImportRun.created_at))).all()
    assert [(run.status, run.report.problems) for run in runs] == [
        ("discarded", []),
        ("failed", []),
    ]
    assert list_stored_files() == []


async def test_unexpected_error_ends_the_run(post_file, run_jobs, admin_client, list_stored_files):
    url = (await post_file(EXAMPLE)).headers["location"]
    list_stored_files()[0].unlink()

    await run_jobs()

    assert tasks.UNEXPECTED_FAILURE in (await admin_client.get(url)).text


@pytest.mark.parametrize(("excess_bytes", "status_code"), [(1, 422), (2 * MEGABYTE, 413)])
async def test_oversized_upload_is_not_stored(
    post_file, list_stored_files, excess_bytes, status_code
):
    response = await post_file(bytes(MAX_FILE_BYTES + excess_bytes))

    assert (response.status_code, list_stored_files()) == (status_code, [])


async def test_downloaded_examples_import_in_order(admin_client, run_import):
    for kind in ImportKind:
        example = await admin_client.get("/admin/imports/example", params={"kind": kind})

        report = await run_import(kind, example.content)

        assert (report.problems, report.ignored_columns) == ([], [])
