"""Reads a workbook's XML for what calamine does not report, before calamine opens it."""

import io
import re
import sys
from collections import defaultdict
from collections.abc import Iterator, Mapping, Set
from copy import copy
from functools import partial
from string import ascii_uppercase
from zipfile import ZipFile

from milepost.imports.errors import InvalidFileError

MEGABYTE = 2**20
MAX_UNZIPPED_BYTES = 150 * MEGABYTE
MAX_CELL_COUNT = 3_000_000
WORKBOOK_TOO_LARGE = (
    f"The workbook unzips to more than {MAX_UNZIPPED_BYTES // MEGABYTE} MB or spans more than "
    f"{MAX_CELL_COUNT:,} cells. Delete stray cells, split it, or save it as CSV."
)

# The opening tag of a cell that has content; a cell that is only formatted closes itself.
CELL_TAG_PATTERN = re.compile(rb"""[<:]c (?:[^<>]* )??r=["']([A-Z]{1,9})(\d{1,9})[^<>]*[^/<>]>""")
# A formula without a saved result. With t="str", an empty value is a result: the empty string.
UNCALCULATED_CELL_PATTERN = re.compile(
    rb'<c r="([A-Z]{1,3})(\d{1,7})"(?![^<>]*t="str")[^<>]*>'
    rb"<f[^<>]*>(?:[^<]*</f>)?(?:<v ?/>|<v></v>)?</c>"
)
# A formula has up to 8,192 characters, and its cell may span two chunks.
CHUNK_OVERLAP_BYTES = 10_000

ColumnsByRow = Mapping[int, Set[int]]
"""Column numbers by row number, both counted from 1."""


def scan_workbook(content: bytes) -> ColumnsByRow:
    """Refuse an oversized workbook, and return the uncalculated formulas of all its sheets.

    Calamine allocates the whole rectangle of a sheet's cells, however few have a value, and
    reads an uncalculated formula as an empty cell.
    """
    row_count = column_count = 0
    uncalculated_cells = defaultdict(set)
    previous_tail = b""
    for chunk in iterate_unzipped_chunks(content):
        xml, previous_tail = previous_tail + chunk, chunk[-CHUNK_OVERLAP_BYTES:]
        references = CELL_TAG_PATTERN.findall(xml)
        row_count = max([row_count, *map(int, {digits for _, digits in references})])
        column_letters = {letters for letters, _ in references}
        column_count = max([column_count, *map(parse_column_number, column_letters)])
        if row_count * column_count > MAX_CELL_COUNT:
            raise InvalidFileError(WORKBOOK_TOO_LARGE)
        if b"<f" in xml:
            for letters, digits in UNCALCULATED_CELL_PATTERN.findall(xml):
                uncalculated_cells[int(digits)].add(parse_column_number(letters))
    return uncalculated_cells


def iterate_unzipped_chunks(content: bytes) -> Iterator[bytes]:
    unzipped_bytes = 0
    with ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if sum(member.file_size for member in members) > MAX_UNZIPPED_BYTES:
            raise InvalidFileError(WORKBOOK_TOO_LARGE)
        for member in map(copy, members):
            # zipfile stops at the declared size, which may understate what calamine would read.
            member.file_size = sys.maxsize
            with archive.open(member) as stream:
                for chunk in iter(partial(stream.read, MEGABYTE), b""):
                    unzipped_bytes += len(chunk)
                    if unzipped_bytes > MAX_UNZIPPED_BYTES:
                        raise InvalidFileError(WORKBOOK_TOO_LARGE)
                    yield chunk


def parse_column_number(letters: bytes) -> int:
    number = 0
    for letter in letters.decode():
        number = number * len(ascii_uppercase) + ascii_uppercase.index(letter) + 1
    return number
