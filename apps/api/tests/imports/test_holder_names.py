import pytest
from sqlmodel import select

from milepost.accounts.models import Account

OTHER_HEADERS = "Account number,Program,Status,License,Balance,Rate,Due date"
OTHER_CELLS = "100,Mobile,Closed,0482,,,"


@pytest.fixture
def import_name(run_import):
    """`await import_name(headers, cells)` imports one account with these name columns."""

    async def run(headers, cells):
        content = f"{headers},{OTHER_HEADERS}\n{cells},{OTHER_CELLS}\n"
        return await run_import("accounts", content.encode())

    return run


@pytest.mark.parametrize(
    ("headers", "cells", "expected_name"),
    [
        ("First name,Last name", "José, de la Muestra ", "José de la Muestra"),
        ("LAST_NAME,FirstName,M.I.,Suffix", "Sample,Jordan,Q.,Jr.", "Jordan Q. Sample Jr."),
        ("First,Middle,Last,Suffix", "Jordan,NMN,Sample,n/a", "Jordan Sample"),
        ("First name,Last name", "Nan,Null", "Nan Null"),
        ("Name,First name,Last name", ",Jordan,Sample", "Jordan Sample"),
    ],
)
async def test_separate_columns_are_joined(import_name, session, headers, cells, expected_name):
    await import_name(headers, cells)

    assert (await session.exec(select(Account.holder_name))).one() == expected_name


@pytest.mark.parametrize("parts", ["JOSE,ONEIL", "NULL,NULL", ","])
async def test_full_name_is_kept_unless_its_parts_differ(import_name, session, parts):
    await import_name("Full name,First name,Last name", f"José Q. O'Neil,{parts}")

    assert (await session.exec(select(Account.holder_name))).one() == "José Q. O'Neil"


@pytest.mark.parametrize(
    ("headers", "cells", "expected_message"),
    [
        ("Name,Last name", "Jordan,Sample", "A (Name): This does not include the row's last name"),
        ("Name,First,Last", "Casey Sample,Jordan,Sample", "not include the row's first name"),
        ("First name,Last name", "Jordan,NULL", "B (Last name): Give both a first and a last"),
        ("First name,Last name", ",Sample", "A (First name): Give both a first and a last"),
        ("First name,Last name", f"{'a' * 100},{'b' * 100}", "at most 200 characters"),
        ("First name", "Jordan", "missing: Name (or First name and Last name)."),
    ],
)
async def test_invalid_name_is_reported(import_name, headers, cells, expected_message):
    [problem] = (await import_name(headers, cells)).problems

    assert expected_message in str(problem)
