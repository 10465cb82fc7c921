import json
from io import BytesIO
from zipfile import ZipFile

from sqlmodel import SQLModel, select

from dev.factories.accounts import create_account
from dev.factories.alerts import create_push_device
from dev.factories.notes import create_note
from dev.factories.users import create_user
from milepost.billing.models import PaymentMethod
from milepost.documents.models import Document
from milepost.notifications.service import notify_user
from milepost.privacy.messages import WITHDRAWN


async def download_archive(client):
    return ZipFile(BytesIO((await client.get("/me/export")).content))


async def test_archive_holds_records_and_documents(client, session, runtime, populated_account):
    document = (await session.exec(select(Document))).one()

    archive = await download_archive(client)

    [profile] = json.loads(archive.read("data/profiles.json"))
    assert profile["legal_name"] == "Zenobia Quillfeather"
    assert len(json.loads(archive.read("data/ledger_entries.json"))) == 2
    expected_content = await runtime.gateways.files.read(document.storage_key)
    assert archive.read(f"documents/{document.reference}.jpg") == expected_content


async def test_archive_covers_every_table_of_client_data(client):
    internal_tables = {"idempotency_records", "card_sessions", "retained_records"}
    user_tables = {name for name, table in SQLModel.metadata.tables.items() if "user_id" in table.c}

    names = (await download_archive(client)).namelist()

    assert {name for name in user_tables if f"data/{name}.json" not in names} == internal_tables


async def test_archive_holds_no_credential(client, session, user, populated_account):
    card = (await session.exec(select(PaymentMethod))).one()

    archive = await download_archive(client)

    content = b"".join(archive.read(name) for name in archive.namelist())
    assert user.password_hash.encode() not in content
    assert card.processor_token.encode() not in content


async def test_archive_holds_no_push_token(client, session, user):
    device = await create_push_device(session, user)
    await notify_user(session, user_id=user.id, notice=WITHDRAWN)

    archive = await download_archive(client)

    content = b"".join(archive.read(name) for name in archive.namelist())
    assert b'"channel": "push"' in content
    assert device.token.encode() not in content


async def test_archive_omits_other_users_rows(client, session):
    await create_note(session, await create_account(session, await create_user(session)))

    assert json.loads((await download_archive(client)).read("data/notes.json")) == []


async def test_fourth_export_in_an_hour_is_refused(client):
    statuses = [(await client.get("/me/export")).status_code for _ in range(4)]

    assert statuses == [200, 200, 200, 429]
