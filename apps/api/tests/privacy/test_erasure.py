from datetime import date, timedelta

import pytest
from sqlalchemy import text
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.documents import create_document
from dev.factories.users import create_profile, create_user
from milepost.account_lifecycle.linking import unlink_account
from milepost.account_lifecycle.service import close_account
from milepost.accounts.models import AccountStatus
from milepost.billing.models import LedgerEntry, Payment
from milepost.core.clock import get_current_time
from milepost.notifications.consent import is_opted_out, revoke_consent
from milepost.notifications.models import Channel
from milepost.privacy import erasure
from milepost.privacy.tasks import queue_erasures

PERSONAL_VALUES = ["Zenobia", "1973-08-19", "Marigold", "QX55501234", "CR-2026", "Thistledown"]
LIST_TABLES = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")


@pytest.fixture
def find_personal_tables(session, user):
    """Scans every row of every table, so a table added later is covered too."""
    values = [*PERSONAL_VALUES, user.email, user.phone.removeprefix("+1")]
    parameters = {"patterns": [f"%{value}%" for value in values]}

    async def find():
        table_names = set()
        for (name,) in (await session.exec(LIST_TABLES)).all():
            statement = text(f'SELECT 1 FROM "{name}" AS t WHERE t::text ILIKE ANY(:patterns)')
            if (await session.exec(statement, params=parameters)).first():
                table_names.add(name)
        return table_names

    return find


@pytest.fixture
def count_files(tmp_path):
    return lambda: sum(path.is_file() for path in (tmp_path / "files").rglob("*"))


@pytest.fixture
def run_erasure(runtime, run_jobs, time_machine):
    async def run(after_days=30):
        await run_jobs()
        time_machine.move_to(get_current_time() + timedelta(days=after_days, minutes=1))
        await queue_erasures(runtime)
        await run_jobs()

    return run


@pytest.fixture
def close(database):
    async def close_in_transaction(account):
        async with database.begin() as session:
            await close_account(session, account.id)

    return close_in_transaction


async def test_closed_account_leaves_no_personal_data_and_no_file(
    client, session, user, populated_account, close, run_erasure, find_personal_tables, count_files
):
    await close(populated_account)
    await revoke_consent(session, phone=user.phone)
    await client.post("/me/deletion")
    assert {"users", "accounts", "notes", "phone_consents"} <= await find_personal_tables()
    assert count_files() == 1

    await run_erasure()

    assert await find_personal_tables() == set()
    assert count_files() == 0


async def test_closed_account_keeps_ledger_and_payments(
    client, session, populated_account, close, run_erasure
):
    await close(populated_account)
    await client.post("/me/deletion")

    await run_erasure()

    assert sorted(await session.exec(select(LedgerEntry.amount_cents))) == [-7500, 7500]
    assert (await session.exec(select(Payment.user_id))).all() == [None, None]


async def test_supervised_account_keeps_only_its_records(
    client, populated_account, run_erasure, find_personal_tables, count_files
):
    await client.post("/me/deletion")

    await run_erasure()

    assert await find_personal_tables() == {"accounts", "profiles", "notes", "form_submissions"}
    assert count_files() == 1


async def test_retained_records_are_erased_after_closure(
    client, populated_account, close, run_erasure, find_personal_tables, count_files
):
    await client.post("/me/deletion")
    await run_erasure()
    await close(populated_account)

    await run_erasure(after_days=0)

    assert await find_personal_tables() == set()
    assert count_files() == 0


async def test_retained_account_takes_latest_contact(client, session, user, run_erasure):
    await create_profile(session, user)
    account = await create_account(session, user, contact_email="outdated@example.com")
    await client.post("/me/deletion")

    await run_erasure()

    await session.refresh(account)
    assert account.contact_email == user.email


async def test_retained_account_can_be_linked_again(
    client, session, sign_in, populated_account, run_erasure
):
    await client.post("/me/deletion")
    await run_erasure()
    new_client = await sign_in(await create_user(session))

    response = await new_client.post(
        "/accounts/link",
        json={"accountNumber": populated_account.account_number, "licenceLast4": "7263"},
    )

    assert response.is_success
    assert (await new_client.get("/documents")).json()["items"] == []


async def test_documents_on_unlinked_supervised_account_are_retained(
    client, database, populated_account, run_erasure, count_files
):
    async with database.begin() as session:
        await unlink_account(session, populated_account.id)
    await client.post("/me/deletion")

    await run_erasure()

    assert count_files() == 1


async def test_enrollment_draft_is_erased_with_its_files(
    client, session, runtime, user, run_erasure, find_personal_tables, count_files
):
    await client.put("/enrollment/program", json={"programType": "interlock"})
    [draft_account] = await erasure.list_used_accounts(session, user.id)
    await create_document(session, draft_account, runtime.gateways.files)
    await client.post("/me/deletion")

    await run_erasure()

    assert await find_personal_tables() == set()
    assert count_files() == 0


async def test_account_held_by_another_person_keeps_its_holder(client, session, user, run_erasure):
    await create_profile(session, user)
    account = await create_account(
        session,
        user,
        status=AccountStatus.closed,
        holder_name="Casey Sample",
        holder_dob=date(2001, 5, 5),
    )
    await client.post("/me/deletion")

    await run_erasure()

    await session.refresh(account)
    assert (account.user_id, account.holder_name) == (None, "Casey Sample")


async def test_opt_out_survives_while_account_is_retained(
    client, session, user, populated_account, run_erasure
):
    await revoke_consent(session, phone=user.phone)
    await client.post("/me/deletion")

    await run_erasure()

    assert await is_opted_out(session, phone=user.phone, channel=Channel.sms)


async def test_nothing_is_erased_before_30_days(client, run_erasure, find_personal_tables):
    await client.post("/me/deletion")

    await run_erasure(after_days=29)

    assert "users" in await find_personal_tables()


async def test_withdrawal_cancels_queued_erasure(
    client, sign_in, user, runtime, run_jobs, time_machine
):
    await client.post("/me/deletion")
    time_machine.move_to(get_current_time() + timedelta(days=31))
    await queue_erasures(runtime)
    returning_client = await sign_in(user)

    await returning_client.delete("/me/deletion")
    await run_jobs()

    assert (await returning_client.get("/me")).status_code == 200
