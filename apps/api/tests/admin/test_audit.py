import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import delete, select, update

from milepost.admin.audit.models import AuditEntry


async def test_change_is_recorded_with_its_author(admin_client, session, staff, account):
    await admin_client.submit(f"/admin/accounts/{account.id}/suspend")

    entry = (await session.exec(select(AuditEntry))).one()
    assert (entry.staff_id, entry.account_id) == (staff.id, account.id)
    assert entry.action == "account.suspend"


async def test_refused_change_is_not_recorded(admin_client, session, account):
    response = await admin_client.submit(f"/admin/accounts/{account.id}/reinstate")

    assert response.status_code == 409
    assert (await session.exec(select(AuditEntry))).all() == []


async def test_opening_a_document_is_recorded(admin_client, work):
    await admin_client.get(f"/admin/documents/{work.document.id}/file")

    page = (await admin_client.get("/admin/audit")).text
    assert f"Opened document {work.document.reference}" in page


async def test_log_is_filtered_by_account_number(admin_client, work, account):
    await admin_client.submit(f"/admin/accounts/{account.id}/suspend")
    await admin_client.submit(f"/admin/accounts/{work.account.id}/bar-codes")
    await admin_client.get("/admin/")

    page = await admin_client.get("/admin/audit", params={"account_number": account.number_key})

    assert "Suspended the account" in page.text
    assert "Barred unlock codes" not in page.text


@pytest.mark.parametrize("statement", [update(AuditEntry).values(summary=""), delete(AuditEntry)])
async def test_log_is_append_only(session, statement):
    session.add(AuditEntry(action="staff.invite", summary="Invited."))
    await session.flush()

    with pytest.raises(DBAPIError, match="append-only"):
        await session.exec(statement)
