import csv
import io
import struct
from dataclasses import replace
from datetime import date, time
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from milepost.imports import files, workbook_scan
from milepost.imports.accounts import AccountRow
from milepost.imports.charges import ChargeRow
from milepost.imports.columns import RowReader
from milepost.imports.engine import read_example
from milepost.imports.errors import InvalidFileError
from milepost.imports.models import ImportKind
from milepost.imports.visits import VisitRow

EXAMPLE = read_example(ImportKind.accounts).decode()
HEADER, *ROWS = csv.reader(EXAMPLE.splitlines())


def read_batch(content, row_type=AccountRow):
    return RowReader(content, row_type).read_batch(100)


def read_rows(content):
    rows, problems = read_batch(content)
    assert problems == []
    return [replace(row, row_number=0) for row in rows]


def write_csv(rows, **options):
    output = io.StringIO()
    csv.writer(output, **options).writerows(rows)
    return output.getvalue().encode()


def write_workbook(*sheets, cells=None):
    workbook = Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    for reference, value in (cells or {}).items():
        sheet[reference] = value
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def write_zip(unzipped_bytes):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * unzipped_bytes)
    return output.getvalue()


SAVED_FORMS = {
    "byte order mark": EXAMPLE.encode("utf-8-sig"),
    "carriage returns": write_csv([HEADER, *ROWS], lineterminator="\r"),
    "semicolons": write_csv([HEADER, *ROWS], delimiter=";", quoting=csv.QUOTE_ALL),
    "tabs": write_csv([HEADER, *ROWS], delimiter="\t"),
    "header spelling": write_csv(
        [[f" {name.upper().replace(' ', '_')} " for name in HEADER], *ROWS]
    ),
    "title and empty rows": write_csv([["Accounts"], [], HEADER, [""] * 18, *ROWS, []]),
    "total row": write_csv([HEADER, *ROWS, ["Total", "", "", "", "", "1,299.25"]]),
    "column order": write_csv(row[::-1] for row in [HEADER, *ROWS]),
    "uncalculated total": write_workbook([HEADER, *ROWS, ["Total", *[None] * 4, "=SUM(F2:F5)"]]),
    "workbook": write_workbook([["Notes"]], [["Accounts"], [], HEADER, *ROWS]),
}


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_form_gives_the_same_rows(form):
    assert read_rows(SAVED_FORMS[form]) == read_rows(EXAMPLE.encode())


def test_typed_workbook_cells_give_the_same_row():
    cells = {"E2": 482, "F2": 131120.01 - 131000.01, "H2": date(2027, 2, 15), "K2": 2145550161}

    rows = read_rows(write_workbook([HEADER, ROWS[0]], cells=cells))

    assert rows == read_rows(EXAMPLE.encode())[:1]


def test_uncalculated_formula_is_not_read_as_a_zero_balance():
    _, [problem] = read_batch(write_workbook([HEADER, ROWS[0]], cells={"F2": "=100+20"}))

    assert problem.column == "F (Opening balance)"
    assert "formula has no result" in problem.message


@pytest.mark.parametrize("marker", ["NaN", "None", "NULL", "n/a"])
def test_empty_marker_is_not_stored_as_a_device_serial(marker):
    [row] = read_rows(write_workbook([HEADER, ROWS[0]], cells={"I2": marker}))

    assert row.device_serial is None


def test_complete_row_that_starts_with_total_is_data():
    [row], _ = read_batch(b"Description,Account,Reference,Amount\nTotal,412,INV-1,35", ChargeRow)

    assert row.amount_cents == 3500


def test_workbook_time_cell_is_read():
    header = ["Account", "Center code", "Type", "Date", "Time"]
    content = write_workbook([header, [1, 1, "Removal", date(2027, 2, 3), time(14, 20)]])

    [row], _ = read_batch(content, VisitRow)

    assert row.local_time == time(14, 20)


@pytest.mark.parametrize("write", [write_csv, write_workbook])
def test_problem_names_the_row_and_column_of_the_spreadsheet(write):
    bad_row = [*ROWS[0][:5], "12,50", *ROWS[0][6:]]

    _, [problem] = read_batch(write([[], [], [None, *HEADER], [], [None, *bad_row]]))

    assert str(problem).startswith('Row 5, column G (Opening balance), "12,50": A decimal comma')


def test_unquoted_separator_is_a_problem():
    _, [problem] = read_batch(EXAMPLE.replace('"1,204.75"', "1,204.75").encode())

    assert (problem.row_number, "more cells" in problem.message) == (4, True)


def test_unknown_column_is_listed():
    content = write_csv([[*HEADER, "Officer"], *ROWS])

    assert RowReader(content, AccountRow).list_ignored_columns() == ["Officer"]


REFUSED_FILES = {
    r"not UTF-8 \(line 3\)": EXAMPLE.encode("cp1252"),
    r"not UTF-8 \(line 1\)": EXAMPLE.encode("utf-16"),
    "No header row": b"",
    "missing: Opening balance": EXAMPLE.replace("Opening balance", "Opening balanse").encode(),
    "Column F is in cents": EXAMPLE.replace("Opening balance", "Balance (cents)").encode(),
    "Columns F and S both mean": write_csv([[*HEADER, "Balance"], *ROWS]),
    "quotation mark": EXAMPLE.replace("Riley", '"Riley').encode(),
    "Several sheets": write_workbook([HEADER, *ROWS], [HEADER, *ROWS]),
    "damaged": write_workbook([HEADER, *ROWS])[:-100],
    "not an XLSX workbook": write_zip(10),
    "password": files.COMPOUND_FILE_SIGNATURE,
    "stray cells": write_workbook([HEADER, *ROWS], cells={"XFD1048576": "x"}),
}


@pytest.mark.parametrize("cause", REFUSED_FILES)
def test_file_refusal_names_its_cause(cause):
    with pytest.raises(InvalidFileError, match=cause):
        read_batch(REFUSED_FILES[cause])


def test_file_past_the_size_limit_is_refused():
    with pytest.raises(InvalidFileError, match="larger than 25 MB"):
        read_batch(bytes(files.MAX_FILE_BYTES + 1))


def test_zip_bomb_is_refused():
    with pytest.raises(InvalidFileError, match="unzips to more than 150 MB"):
        read_batch(write_zip(workbook_scan.MAX_UNZIPPED_BYTES + 1))


def test_zip_bomb_that_understates_its_size_is_refused(monkeypatch):
    monkeypatch.setattr(workbook_scan, "MAX_UNZIPPED_BYTES", files.MEGABYTE)
    true_size = 3 * files.MEGABYTE
    content = write_zip(true_size).replace(struct.pack("<I", true_size), struct.pack("<I", 10))

    with pytest.raises(InvalidFileError, match="unzips to more than"):
        read_batch(content)
