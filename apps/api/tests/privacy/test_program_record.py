from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.billing import create_card, create_charge, create_long_history
from dev.factories.documents import create_document
from dev.factories.notes import create_note
from dev.factories.users import create_user
from milepost.appointments.models import AppointmentStatus
from milepost.privacy.record import MAX_ROW_COUNT


@pytest.fixture
def read_record(client):
    async def read(account, **params):
        response = await client.get("/program-record", params={"accountId": account.id} | params)
        pages = PdfReader(BytesIO(response.content)).pages
        return " ".join(" ".join(page.extract_text() for page in pages).split())

    return read


async def test_record_lists_statement_visits_and_documents(session, populated_account, read_record):
    await create_appointment(
        session, populated_account, starts_in=-timedelta(days=9), status=AppointmentStatus.completed
    )

    text = await read_record(populated_account)

    assert "Account holder Zenobia Quillfeather" in text
    assert "Monthly fee $75.00 $75.00" in text
    assert "Payments, net of refunds $75.00" in text
    assert "Unlock code purchases" in text
    assert "Attended: 1 · Missed: 0 · Booked: 1" in text
    assert "Driver’s license" in text


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "It is not a breath-test compliance report"),
        ("es", "No es un informe de cumplimiento de pruebas de aliento"),
    ],
)
async def test_record_disclaims_compliance(account, read_record, language, expected):
    assert expected in await read_record(account, language=language)


@pytest.mark.parametrize("include_notes", [True, False])
async def test_notes_appear_only_on_request(populated_account, read_record, include_notes):
    text = await read_record(populated_account, includeNotes=include_notes)

    assert ("Thistledown" in text) is include_notes


async def test_note_with_many_line_breaks_renders(session, account, read_record):
    await create_note(session, account, body="a\n" * 499 + "z")

    assert "a a z" in await read_record(account, includeNotes=True)


async def test_period_carries_opening_balance(session, account, read_record):
    for month, amount_cents in ((1, 1100), (2, 2200), (3, 4400)):
        created_at = datetime(2026, month, 15, 18, tzinfo=UTC)
        await create_charge(session, account, amount_cents, created_at=created_at)

    text = await read_record(account, startsOn="2026-02-01", endsOn="2026-02-28")

    assert "Balance at start $11.00" in text
    assert "Balance at end $33.00" in text
    assert "$44.00" not in text


async def test_period_ends_at_midnight_in_account_zone(session, account, read_record):
    await create_document(session, account, created_at=datetime(2026, 3, 1, 5, 30, tzinfo=UTC))

    text = await read_record(account, startsOn="2026-02-01", endsOn="2026-02-28")

    assert "Feb 28, 2026, 11:30 PM CST" in text


async def test_record_omits_earlier_owners_documents(session, account, read_record):
    await create_document(session, account, user_id=(await create_user(session)).id)

    assert "Documents uploaded 0" in await read_record(account)


async def test_reversed_period_is_refused(client, account):
    params = {"accountId": account.id, "startsOn": "2026-02-01", "endsOn": "2026-01-01"}

    assert (await client.get("/program-record", params=params)).json()["code"] == "period_order"


@pytest.mark.parametrize("language", ["en", "es"])
async def test_record_of_500_rows_lists_each_one(session, user, account, read_record, language):
    await create_long_history(session, account, await create_card(session, user), 500)

    text = await read_record(account, startsOn="2000-01-01", language=language)

    assert text.count("$50.00") == 500


async def test_oversized_record_is_refused(client, session, user, account):
    await create_long_history(session, account, await create_card(session, user), MAX_ROW_COUNT + 1)
    params = {"accountId": account.id, "startsOn": "2000-01-01"}

    assert (await client.get("/program-record", params=params)).json()["code"] == "record_too_long"


async def test_other_users_account_is_not_found(client, session):
    account = await create_account(session, await create_user(session))

    response = await client.get("/program-record", params={"accountId": account.id})

    assert response.status_code == 404
