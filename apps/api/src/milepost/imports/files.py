"""Reads CSV and XLSX bytes as rows of text. Blocking: call it in a thread."""

import csv
import io
import re
import sys
import zlib
from collections.abc import Iterator, Sequence
from copy import copy
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from itertools import islice
from string import ascii_uppercase
from zipfile import BadZipFile, ZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from milepost.imports.errors import InvalidFileError

MEGABYTE = 2**20
MAX_FILE_BYTES = 25 * MEGABYTE
MAX_UNZIPPED_BYTES = 150 * MEGABYTE
MAX_CELL_COUNT = 3_000_000
MAX_HEADER_ROW_NUMBER = 50
MAX_DECIMAL_COUNT = 8
FILE_TOO_LARGE = (
    f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it and import each part."
)
WORKBOOK_TOO_LARGE = (
    f"The workbook unzips to more than {MAX_UNZIPPED_BYTES // MEGABYTE} MB or spans more than "
    f"{MAX_CELL_COUNT:,} cells. Delete stray cells, split it, or save it as CSV."
)
SAVE_AS_UTF8 = 'Save it as "CSV UTF-8" or as XLSX.'

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t|"
# The opening tag of a cell that has content; a cell that is only formatted closes itself.
CELL_TAG_PATTERN = re.compile(rb"""[<:]c (?:[^<>]* )??r=["']([A-Z]{1,9})(\d{1,9})[^<>]*[^/<>]>""")
MAX_CELL_TAG_BYTES = 200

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
        require_bounded_workbook(content)
        with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
            for item in workbook.sheets_metadata:
                if (item.typ, item.visible) == (SheetTypeEnum.WorkSheet, SheetVisibleEnum.Visible):
                    sheet = workbook.get_sheet_by_name(item.name, load_merged_cells=False)
                    if sheet.end is not None:
                        first_rows = list_first_rows(iterate_cells(sheet))
                        yield Sheet(item.name, sheet.end[0] + 1, first_rows, iterate_cells(sheet))
    # zipfile raises RuntimeError for an encrypted member or an unknown compression method.
    except (BadZipFile, CalamineError, EOFError, RuntimeError, zlib.error) as error:
        raise InvalidFileError("The file is damaged or is not an XLSX workbook.") from error


def require_bounded_workbook(content: bytes) -> None:
    """Calamine allocates the whole rectangle of a sheet's cells, however few have a value."""
    unzipped_bytes = row_count = column_count = 0
    previous_tail = b""
    for chunk in iterate_unzipped_chunks(content):
        unzipped_bytes += len(chunk)
        references = CELL_TAG_PATTERN.findall(previous_tail + chunk)
        previous_tail = chunk[-MAX_CELL_TAG_BYTES:]
        row_count = max([row_count, *map(int, {digits for _, digits in references})])
        column_letters = {letters for letters, _ in references}
        column_count = max([column_count, *map(parse_column_number, column_letters)])
        if unzipped_bytes > MAX_UNZIPPED_BYTES or row_count * column_count > MAX_CELL_COUNT:
            raise InvalidFileError(WORKBOOK_TOO_LARGE)


def iterate_unzipped_chunks(content: bytes) -> Iterator[bytes]:
    with ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if sum(member.file_size for member in members) > MAX_UNZIPPED_BYTES:
            raise InvalidFileError(WORKBOOK_TOO_LARGE)
        for member in map(copy, members):
            # zipfile stops at the declared size, which may understate what calamine would read.
            member.file_size = sys.maxsize
            with archive.open(member) as stream:
                yield from iter(partial(stream.read, MEGABYTE), b"")


def parse_column_number(letters: bytes) -> int:
    number = 0
    for letter in letters.decode():
        number = number * len(ascii_uppercase) + ascii_uppercase.index(letter) + 1
    return number


def iterate_cells(sheet: CalamineSheet) -> Iterator[NumberedRow]:
    # Calamine yields the empty rows above the data, but not the empty columns before it.
    padding = [""] * (sheet.start[1] if sheet.start else 0)
    rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    for row_number, cells in enumerate(rows, start=1):
        yield row_number, [*padding, *map(format_cell, cells)]


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Formulas leave binary rounding errors, and a spreadsheet keeps 15 significant digits.
        return f"{round(value, MAX_DECIMAL_COUNT):.15g}"
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, timedelta):
        return str(timedelta(seconds=round(value.total_seconds())))
    return str(value)
