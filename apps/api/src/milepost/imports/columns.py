"""Finds the header row of a file and converts the rows below it to `Row` instances."""

import re
from collections.abc import Callable, Iterator, Mapping
from dataclasses import MISSING, dataclass, fields
from itertools import islice
from typing import Generic, TypeVar, get_type_hints

from milepost.imports.errors import InvalidCellError, InvalidFileError
from milepost.imports.files import Sheet, format_column_letters, iterate_sheets
from milepost.imports.reports import Problem
from milepost.imports.values import clean_cell

MAX_QUOTED_LENGTH = 60
TOTAL_ROW_LABELS = {"total", "totals", "grandtotal"}
CENTS_PATTERN = re.compile(r"\bcents?\b|¢", re.IGNORECASE)
HEADER_SYNONYMS = {"licence": "license", "no": "number", "num": "number", "acct": "account"}
EMPTY_MARKERS = frozenset({"-", "--", "–", "—", "n/a", "nan", "none", "null"})


@dataclass(frozen=True)
class Column:
    """Annotates a field of a `Row`. `parse` raises a ValueError whose message is for staff."""

    title: str
    parse: Callable[[str], object]
    aliases: tuple[str, ...] = ()
    is_header_required: bool = False
    """For a field with a default: its cells may be empty, but the column must be present."""
    alternative_fields: tuple[str, ...] = ()
    """Fields whose columns, if all are present, make this one unnecessary."""
    empty_markers: frozenset[str] = EMPTY_MARKERS
    """What exports write for an empty cell."""


@dataclass(kw_only=True)
class Row:
    """A field without a default is required. `__post_init__` may raise `InvalidCellError`."""

    row_number: int


RowT = TypeVar("RowT", bound=Row)


def get_columns(row_type: type[Row]) -> Mapping[str, Column]:
    hints = get_type_hints(row_type, include_extras=True)
    return {name: hint.__metadata__[0] for name, hint in hints.items() if name != "row_number"}


def list_required_fields(row_type: type[Row]) -> list[str]:
    columns = get_columns(row_type)
    return [
        field.name
        for field in fields(row_type)
        if field.name in columns and field.default is MISSING
    ]


def normalize_header(text: str) -> str:
    words = re.findall(r"[a-z0-9]+", re.sub(r"\(.*?\)", "", text.lower()).replace("#", " number "))
    return "".join(HEADER_SYNONYMS.get(word, word) for word in words)


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    row_number: int
    cells: list[str]
    field_by_index: dict[int, str]


def find_header(content: bytes, row_type: type[Row]) -> Header:
    """Return the row that names the most columns, which also settles the sheet or delimiter."""
    field_by_header = {
        normalize_header(name): field_name
        for field_name, column in get_columns(row_type).items()
        for name in (column.title, *column.aliases)
    }
    headers = []
    for sheet in iterate_sheets(content):
        for row_number, cells in sheet.first_rows:
            field_by_index = {
                index: field_by_header[name]
                for index, name in enumerate(map(normalize_header, cells))
                if name in field_by_header
            }
            if field_by_index:
                headers.append(Header(sheet, row_number, cells, field_by_index))
    if not headers:
        titles = ", ".join(column.title for column in get_columns(row_type).values())
        raise InvalidFileError(f"No header row was found. The columns are: {titles}.")
    complete_headers = [header for header in headers if not list_missing_titles(header, row_type)]
    if len(sheet_names := {header.sheet.name for header in complete_headers}) > 1:
        raise InvalidFileError(
            f"Several sheets have these columns: {', '.join(sorted(map(str, sheet_names)))}. "
            "Keep only the sheet to import."
        )
    return max(complete_headers or headers, key=lambda header: len(header.field_by_index))


def list_missing_titles(header: Header, row_type: type[Row]) -> list[str]:
    columns, required_fields = get_columns(row_type), list_required_fields(row_type)
    present_fields = set(header.field_by_index.values())
    titles = []
    for name, column in columns.items():
        if name in present_fields or not (name in required_fields or column.is_header_required):
            continue
        if not column.alternative_fields:
            titles.append(column.title)
        elif not present_fields.issuperset(column.alternative_fields):
            alternative = " and ".join(columns[field].title for field in column.alternative_fields)
            titles.append(f"{column.title} (or {alternative})")
    return titles


class RowReader(Generic[RowT]):
    """Blocking: construct it and call `read_batch` in a thread."""

    def __init__(self, content: bytes, row_type: type[RowT]) -> None:
        self._row_type = row_type
        self._columns = get_columns(row_type)
        self._required_fields = set(list_required_fields(row_type))
        self._header = find_header(content, row_type)
        if titles := list_missing_titles(self._header, row_type):
            message = f"These columns are missing: {', '.join(titles)}."
            raise InvalidFileError(message, self._header.row_number)
        self._index_by_field = self._index_fields()
        self._rows = islice(self._header.sheet.rows, self._header.row_number, None)
        self.progress_percent = 0

    def list_ignored_columns(self) -> list[str]:
        return [
            title.strip()[:MAX_QUOTED_LENGTH]
            for index, title in enumerate(self._header.cells)
            if title.strip() and index not in self._header.field_by_index
        ]

    def read_batch(self, batch_size: int) -> tuple[list[RowT], list[Problem]] | None:
        """Return the valid rows and the problems of the others, or None at the end."""
        batch = list(islice(self._rows, batch_size))
        if not batch:
            return None
        percent = batch[-1][0] * 100 // self._header.sheet.row_count
        self.progress_percent = 100 if len(batch) < batch_size else min(100, percent)
        results = [
            result
            for row_number, cells in batch
            if self._is_data_row(cells)
            for result in self._parse_row(row_number, cells)
        ]
        return (
            [result for result in results if not isinstance(result, Problem)],
            [result for result in results if isinstance(result, Problem)],
        )

    def build_problem(
        self, row_number: int, field_name: str, message: str, value: str = ""
    ) -> Problem:
        column = self._columns[field_name].title
        if field_name in self._index_by_field:
            column = f"{format_column_letters(self._index_by_field[field_name])} ({column})"
        quoted_value = "".join(filter(str.isprintable, value.strip()[:MAX_QUOTED_LENGTH])) or None
        return Problem(message=message, row_number=row_number, column=column, value=quoted_value)

    def _index_fields(self) -> dict[str, int]:
        index_by_field: dict[str, int] = {}
        for index, name in self._header.field_by_index.items():
            if CENTS_PATTERN.search(self._header.cells[index]):
                raise InvalidFileError(
                    f"Column {format_column_letters(index)} is in cents. Give amounts in dollars.",
                    self._header.row_number,
                )
            if (first_index := index_by_field.setdefault(name, index)) != index:
                raise InvalidFileError(
                    f"Columns {format_column_letters(first_index)} and "
                    f'{format_column_letters(index)} both mean "{self._columns[name].title}". '
                    "Rename or delete one.",
                    self._header.row_number,
                )
        return index_by_field

    def _is_data_row(self, cells: list[str]) -> bool:
        first_value = next((cell.strip() for cell in cells if cell.strip()), None)
        if first_value is None or cells == self._header.cells:
            return False
        has_total_label = first_value.lower().replace(" ", "").rstrip(":") in TOTAL_ROW_LABELS
        # A complete row is data, even if its first cell is a code or description such as "Total".
        return not has_total_label or all(
            self._get_cell(cells, name).strip() for name in self._required_fields
        )

    def _get_cell(self, cells: list[str], field_name: str) -> str:
        index = self._index_by_field[field_name]
        return cells[index] if index < len(cells) else ""

    def _parse_row(self, row_number: int, cells: list[str]) -> Iterator[RowT | Problem]:
        """Yield either the row or its problems."""
        if any(cell.strip() for cell in cells[len(self._header.cells) :]):
            message = "This row has more cells than the header. Quote values that hold a separator."
            yield Problem(message=message, row_number=row_number)
            return
        values = {}
        is_valid = True
        for name in self._index_by_field:
            cell = self._get_cell(cells, name)
            try:
                text, column = clean_cell(cell), self._columns[name]
                if text and text.lower() not in column.empty_markers:
                    values[name] = column.parse(text)
                elif name in self._required_fields:
                    raise ValueError("This is required.")
            except ValueError as error:
                is_valid = False
                yield self.build_problem(row_number, name, str(error), cell)
        if is_valid:
            try:
                yield self._row_type(row_number=row_number, **values)
            except InvalidCellError as error:
                yield self.build_problem(row_number, error.field_name, str(error))
