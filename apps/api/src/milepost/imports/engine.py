"""Checks or imports one file, a batch at a time, in the caller's transaction."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator, Awaitable, Callable, Hashable, Mapping
from importlib.resources import files
from typing import Any, Generic

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.imports.accounts import AccountImporter
from milepost.imports.centers import CenterImporter
from milepost.imports.charges import ChargeImporter
from milepost.imports.columns import RowReader, RowT
from milepost.imports.errors import InvalidCellError, InvalidFileError
from milepost.imports.importer import Importer
from milepost.imports.models import ImportKind
from milepost.imports.reports import ImportReport, Problem, Total
from milepost.imports.visits import VisitImporter

BATCH_SIZE = 2000
IMPORTER_BY_KIND: Mapping[ImportKind, type[Importer[Any]]] = {
    ImportKind.centers: CenterImporter,
    ImportKind.accounts: AccountImporter,
    ImportKind.visits: VisitImporter,
    ImportKind.charges: ChargeImporter,
}

ProgressCallback = Callable[[int], Awaitable[None]]


def read_example(kind: ImportKind) -> bytes:
    return files("milepost.imports").joinpath("examples", f"{kind}.csv").read_bytes()


async def import_file(
    session: AsyncSession,
    kind: ImportKind,
    content: bytes,
    *,
    default_time_zone: str,
    is_dry_run: bool,
    report_progress: ProgressCallback,
) -> ImportReport:
    """Write every new row or, if the report has a problem or `is_dry_run` is set, none."""
    if not is_dry_run:
        # One import at a time, so that each sees the rows of the one before.
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtext("imports"))))
    importer = IMPORTER_BY_KIND[kind](
        session, default_time_zone=default_time_zone, is_dry_run=is_dry_run
    )
    file_import = FileImport(importer)
    async with session.begin_nested() as savepoint:
        try:
            await file_import.process_file(content, report_progress)
        except InvalidFileError as error:
            problem = Problem(message=str(error), row_number=error.row_number)
            file_import.report.add_problems([problem])
        if file_import.report.problems:
            await savepoint.rollback()
    return file_import.report


async def iterate_batches(
    reader: RowReader[RowT],
) -> AsyncIterator[tuple[list[RowT], list[Problem]]]:
    """Parse the next batch in a thread while the caller waits for the database."""
    loop = asyncio.get_running_loop()
    next_batch = loop.run_in_executor(None, reader.read_batch, BATCH_SIZE)
    try:
        while batch := await next_batch:
            next_batch = loop.run_in_executor(None, reader.read_batch, BATCH_SIZE)
            yield batch
    finally:
        next_batch.cancel()


class FileImport(Generic[RowT]):
    def __init__(self, importer: Importer[RowT]) -> None:
        self.report = ImportReport()
        self._importer = importer
        self._row_number_by_key: dict[Hashable, int] = {}
        self._file_sums: Counter[str] = Counter()
        self._new_sums: Counter[str] = Counter()

    async def process_file(self, content: bytes, report_progress: ProgressCallback) -> None:
        reader = await asyncio.to_thread(RowReader, content, self._importer.row_type)
        self.report.ignored_columns = reader.list_ignored_columns()
        async for rows, problems in iterate_batches(reader):
            await self._importer.load_batch(rows)
            new_rows = []
            for row in rows:
                try:
                    if self._check_row(row):
                        new_rows.append(row)
                except InvalidCellError as error:
                    problems.append(
                        reader.build_problem(row.row_number, error.field_name, str(error))
                    )
            self.report.add_problems(problems)
            if self.report.is_truncated:
                return
            if not self._importer.is_dry_run and not self.report.problems:
                await self._importer.write_batch(new_rows)
            await report_progress(reader.progress_percent)
        if not self.report.row_count and not self.report.problems:
            raise InvalidFileError("The file has no rows below its header.")
        self.report.totals = self._build_totals()

    def _check_row(self, row: RowT) -> bool:
        """Add `row` to the sums, and return whether it is new."""
        key = self._importer.build_key(row)
        first_row_number = self._row_number_by_key.setdefault(key, row.row_number)
        if first_row_number != row.row_number:
            raise InvalidCellError(
                self._importer.key_field, f"This repeats row {first_row_number}."
            )
        is_new = self._importer.is_new(row)
        measures = self._importer.measure_row(row)
        self.report.row_count += 1
        self._file_sums.update(measures)
        if is_new:
            self.report.new_row_count += 1
            self._new_sums.update(measures)
        return is_new

    def _build_totals(self) -> list[Total]:
        report, money_labels = self.report, self._importer.money_labels
        return [
            Total(
                label="Rows",
                is_money=False,
                file_sum=report.row_count,
                new_sum=report.new_row_count,
            ),
            *(
                Total(
                    label=label,
                    is_money=label in money_labels,
                    file_sum=self._file_sums[label],
                    new_sum=self._new_sums[label],
                )
                for label in (*self._importer.total_labels, *money_labels)
            ),
        ]
