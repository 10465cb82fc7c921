"""Reads CSV and XLSX bytes as rows of text. Blocking: call it in a thread."""

import csv
import io
import re
import zlib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import timedelta
from itertools import islice
from string import ascii_uppercase
from zipfile import BadZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from milepost.imports.errors import InvalidFileError
from milepost.imports.values import UNCALCULATED_FORMULA
from milepost.imports.workbook_scan import ColumnsByRow, scan_workbook

MEGABYTE = 2**20
MAX_FILE_BYTES = 25 * MEGABYTE
MAX_HEADER_ROW_NUMBER = 50
MAX_DECIMAL_COUNT = 8
FILE_TOO_LARGE = (
    f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it and import each part."
)
SAVE_AS_UTF8 = 'Save it as "CSV UTF-8" or as XLSX.'

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t|"

NumberedRow = tuple[int, list[str]]


@dataclass(frozen=True)
class Sheet:
    name: str | None
    """None for CSV."""
    row_count: int
    first_rows: list[NumberedRow]
    """The rows among which the header must be."""
    rows: Iterator[NumberedRow]


def iterate_sheets(content: bytes) -> Iterator[Sheet]:
    """Yield each visible worksheet or, for CSV, one reading per delimiter."""
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFileError(FILE_TOO_LARGE)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise InvalidFileError(
            "This workbook has a password or is in the older XLS format. "
            "Save it as XLSX without a password."
        )
    if content.startswith(ZIP_SIGNATURE):
        yield from iterate_worksheets(content)
        return
    text = decode_text(content)
    for delimiter in DELIMITERS:
        first_rows = list_first_rows(iterate_csv_rows(text, delimiter, is_strict=False))
        rows = iterate_csv_rows(text, delimiter, is_strict=True)
        yield Sheet(None, max(text.count("\n"), text.count("\r"), 1), first_rows, rows)


def list_first_rows(rows: Iterator[NumberedRow]) -> list[NumberedRow]:
    return list(islice(rows, MAX_HEADER_ROW_NUMBER))


def format_column_letters(index: int) -> str:
    quotient, remainder = divmod(index, len(ascii_uppercase))
    return (format_column_letters(quotient - 1) if quotient else "") + ascii_uppercase[remainder]


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise InvalidFileError(
            f"The file's encoding is not UTF-8 (line {line_number}). {SAVE_AS_UTF8}"
        ) from error


def iterate_csv_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[NumberedRow]:
    if "\0" in text:
        raise InvalidFileError(f"The file's encoding is not UTF-8. {SAVE_AS_UTF8}")
    lines = (match[0] for match in re.finditer(r"[^\r\n]*(?:\r\n?|\n)|[^\r\n]+", text))
    # Strict mode keeps an unclosed quotation mark from swallowing the rows after it.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, cells
    except csv.Error as error:
        message = "A quotation mark is not closed, or text follows it."
        raise InvalidFileError(message, row_number + 1) from error


def iterate_worksheets(content: bytes) -> Iterator[Sheet]:
    try:
        uncalculated_cells = scan_workbook(content)
        with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
            for item in workbook.sheets_metadata:
                if (item.typ, item.visible) == (SheetTypeEnum.WorkSheet, SheetVisibleEnum.Visible):
                    sheet = workbook.get_sheet_by_name(item.name, load_merged_cells=False)
                    if sheet.end is not None:
                        first_rows = list_first_rows(iterate_cells(sheet, uncalculated_cells))
                        rows = iterate_cells(sheet, uncalculated_cells)
                        yield Sheet(item.name, sheet.end[0] + 1, first_rows, rows)
    # zipfile raises RuntimeError for an encrypted member or an unknown compression method.
    except (BadZipFile, CalamineError, EOFError, RuntimeError, zlib.error) as error:
        raise InvalidFileError("The file is damaged or is not an XLSX workbook.") from error


def iterate_cells(sheet: CalamineSheet, uncalculated_cells: ColumnsByRow) -> Iterator[NumberedRow]:
    # Calamine yields the empty rows above the data, but not the empty columns before it.
    padding = [""] * (sheet.start[1] if sheet.start else 0)
    rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    for row_number, values in enumerate(rows, start=1):
        cells = [*padding, *map(format_cell, values)]
        for column_number in uncalculated_cells.get(row_number, ()):
            if cells[column_number - 1 : column_number] == [""]:
                cells[column_number - 1] = UNCALCULATED_FORMULA
        yield row_number, cells


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Formulas leave binary rounding errors, and a spreadsheet keeps 15 significant digits.
        return f"{round(value, MAX_DECIMAL_COUNT):.15g}"
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, timedelta):
        return str(timedelta(seconds=round(value.total_seconds())))
    return str(value)
