"""What the `import-*` commands run and print."""

from pathlib import Path

import typer

from milepost.admin.audit.models import AuditEntry
from milepost.core.database import Database
from milepost.core.settings import ImportSettings
from milepost.imports.engine import import_file
from milepost.imports.files import MAX_FILE_BYTES
from milepost.imports.models import ImportKind
from milepost.imports.reports import ImportReport

PROGRESS_STEP_PERCENT = 10


def read_file(path: Path) -> bytes:
    """Read one byte past the limit at most, which is enough for the import to refuse the file."""
    with path.open("rb") as file:
        return file.read(MAX_FILE_BYTES + 1)


async def import_from_command_line(
    settings: ImportSettings, kind: ImportKind, content: bytes, *, is_dry_run: bool
) -> ImportReport:
    printed_percent = 0

    async def print_progress(percent: int) -> None:
        nonlocal printed_percent
        if printed_percent + PROGRESS_STEP_PERCENT <= percent < 100:
            printed_percent = percent
            typer.echo(f"{percent}%", err=True)

    database = Database(settings.database_url, settings.database_pool_size)
    try:
        async with database.begin() as session:
            report = await import_file(
                session,
                kind,
                content,
                default_time_zone=settings.time_zone,
                is_dry_run=is_dry_run,
                report_progress=print_progress,
            )
            if not is_dry_run and not report.problems:
                summary = f"Imported {kind}: {report.new_row_count:,} new."
                session.add(AuditEntry(action="import.confirm", summary=summary))
            return report
    finally:
        await database.close()


def format_report(report: ImportReport, *, is_dry_run: bool) -> str:
    lines = []
    if report.ignored_columns:
        lines.append(f"Ignored columns: {', '.join(report.ignored_columns)}")
    if report.problems:
        lines += map(str, report.problems)
        if report.is_truncated:
            lines.append(f"Checking stopped after {len(report.problems)} problems.")
        return "\n".join([*lines, "Nothing was imported."])
    table = [("", "In the file", "New")] + [
        (total.label, total.format_sum(total.file_sum), total.format_sum(total.new_sum))
        for total in report.totals
    ]
    lines += [f"{label:<36}{file_sum:>18}{new_sum:>18}" for label, file_sum, new_sum in table]
    lines.append("Dry run: nothing was imported." if is_dry_run else "The import is complete.")
    return "\n".join(lines)
