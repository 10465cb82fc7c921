from datetime import date, time

import pytest

from milepost.imports import dates, values

pytestmark = pytest.mark.usefixtures("example_date")


@pytest.mark.parametrize(
    ("parse", "text", "expected"),
    [
        (values.parse_cents, "120", 12000),
        (values.parse_cents, "$1,200.5", 120050),
        (values.parse_cents, "1,200", 120000),
        (values.parse_cents, "USD 19.99", 1999),
        (values.parse_cents, "19.9900", 1999),
        (values.parse_cents, ".50", 50),
        (values.parse_cents, "($25.50)", -2550),
        (values.parse_cents, "$ (25.50)", -2550),
        (values.parse_cents, "-$25.50", -2550),
        (values.parse_cents, "25.50-", -2550),
        (values.parse_cents, "25.50 CR", -2550),
        (values.parse_cents, "$ -", 0),
        (values.parse_licence_last4, "482", "0482"),
        (values.parse_licence_last4, "0", "0000"),
        (values.parse_licence_last4, "7263.0", "7263"),
        (values.parse_licence_last4, "D123-4567-890a", "890A"),
        (values.parse_licence_last4, "1E23", "1E23"),
        (values.parse_zip_code, "7102", "07102"),
        (values.parse_zip_code, "901", "00901"),
        (values.parse_zip_code, "71021234", "07102"),
        (values.parse_zip_code, "07102-1234", "07102"),
        (values.parse_phone, "2145550161.0", "+12145550161"),
        (values.parse_time_zone, "Central Time", "America/Chicago"),
        (values.parse_time_zone, "america/new_york", "America/New_York"),
        (values.clean_cell, '="0482"', "0482"),
        (values.clean_cell, "'0482", "0482"),
        (values.clean_cell, " Ana\u00a0 Sample\u200b ", "Ana Sample"),
        (dates.parse_date, "2/3/2027", date(2027, 2, 3)),
        (dates.parse_date, "02-03-27", date(2027, 2, 3)),
        (dates.parse_date, "2027-02-03 00:00:00", date(2027, 2, 3)),
        (dates.parse_date, "2/3/2027 12:00 AM", date(2027, 2, 3)),
        (dates.parse_date, "3-Feb-27", date(2027, 2, 3)),
        (dates.parse_date, "Wednesday, February 3rd, 2027", date(2027, 2, 3)),
        (dates.parse_birth_date, "4/23/45", date(1945, 4, 23)),
        (dates.parse_birth_date, "4/23/01", date(2001, 4, 23)),
        (dates.parse_time, "2:30 p.m.", time(14, 30)),
        (dates.parse_time, "14:30:00", time(14, 30)),
        (dates.parse_time, "12 PM", time(12)),
        (dates.parse_opening_periods, "8am – noon", ((time(8), time(12)),)),
    ],
)
def test_spelling_is_parsed(parse, text, expected):
    assert parse(text) == expected


@pytest.mark.parametrize(
    ("parse", "text", "cause"),
    [
        (values.parse_cents, "120,50", "decimal comma"),
        (values.parse_cents, "1.204,75", "decimal comma"),
        (values.parse_cents, "1.200", "two decimals"),
        (values.parse_cents, "33.3333", "two decimals"),
        (values.parse_cents, "€120", "in dollars"),
        (values.parse_cents, "12 50", "in dollars"),
        (values.parse_cents, "1.23E+04", "Scientific notation"),
        (values.clean_cell, "Ana\x1b[0m", "control character"),
        (values.parse_cents, "(120", "in dollars"),
        (values.parse_cents, "100000.01", "maximum"),
        (values.parse_price_cents, "-5", "negative"),
        (values.parse_identifier, "1.23457E+11", "Scientific notation"),
        (values.parse_licence_last4, "***12", "last 4"),
        (values.clean_cell, "#REF!", "spreadsheet error"),
        (values.clean_cell, "JosÃ©", "encoding"),
        (dates.parse_date, "15/2/2027", "day seems to come first"),
        (dates.parse_date, "03.02.2027", "ambiguous"),
        (dates.parse_date, "46433", "day number"),
        (dates.parse_date, "2/30/2027", "not a calendar date"),
        (dates.parse_date, "15-Feb", "with its year"),
        (dates.parse_birth_date, "4/23/2020", "holder must be from 18"),
        (dates.parse_time, "2:30", "Add AM or PM"),
        (dates.parse_opening_periods, "8:00-7:00", "out of order"),
    ],
)
def test_refusal_names_its_cause(parse, text, cause):
    with pytest.raises(ValueError, match=cause):
        parse(text)
