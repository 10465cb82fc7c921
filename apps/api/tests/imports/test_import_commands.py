import asyncio

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from milepost.accounts.models import Account
from milepost.admin.audit.models import AuditEntry
from milepost.cli import app


@pytest.fixture
def run_command(database, database_url, tmp_path):
    async def run(content, *options):
        path = tmp_path / "accounts.csv"
        path.write_bytes(content)
        environment = {"DATABASE_URL": database_url, "TIME_ZONE": "America/Chicago"}
        arguments = ["import-accounts", str(path), *options]
        return await asyncio.to_thread(CliRunner().invoke, app, arguments, env=environment)

    return run


async def test_dry_run_prints_totals(run_command, build_csv, session):
    result = await run_command(build_csv("accounts", {}), "--dry-run")

    assert "Net opening balance $120.00 $120.00" in " ".join(result.stdout.split())
    assert (await session.exec(select(Account))).all() == []


async def test_import_is_audited(run_command, build_csv, session):
    result = await run_command(build_csv("accounts", {}))

    summary = (await session.exec(select(AuditEntry.summary))).one()
    assert (result.exit_code, summary) == (0, "Imported accounts: 1 new.")


async def test_problem_fails_the_command(run_command, build_csv):
    result = await run_command(build_csv("accounts", {"Phone": "555"}))

    assert result.exit_code == 1
    assert result.stderr.startswith('Row 2, column K (Phone), "555": Enter a 10-digit')
