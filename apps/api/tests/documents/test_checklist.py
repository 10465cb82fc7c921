import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.documents import create_document, create_document_type
from dev.factories.users import create_user
from milepost.documents import service
from milepost.documents.models import Document

REJECTED = {"status": "rejected", "reject_reason": "Too blurry."}


async def list_missing_keys(session, account):
    return [item.key for item in await service.list_missing_document_types(session, account)]


async def list_rejected_ids(session):
    return (await session.exec(select(Document.id).where(service.AWAITS_REPLACEMENT))).all()


async def test_only_published_required_types_without_a_document_are_missing(session, account):
    await create_document_type(session, key="licence")
    await create_document_type(session, key="court_order")
    await create_document_type(session, key="insurance", is_required=False)
    await create_document_type(session, key="retired", is_published=False)
    await create_document(session, account, doc_type="licence")

    assert await list_missing_keys(session, account) == ["court_order"]


async def test_rejected_document_leaves_its_type_missing(session, account):
    await create_document_type(session)
    await create_document(session, account, **REJECTED)

    assert await list_missing_keys(session, account) == ["licence"]


async def test_later_owner_sees_no_earlier_document(session, account, sign_in):
    await create_document_type(session)
    await create_document(session, account)
    later_owner = await create_user(session)
    account.user_id = later_owner.id
    client = await sign_in(later_owner)

    checklist = await client.get("/documents/checklist", params={"accountId": str(account.id)})

    assert checklist.json()["items"][0]["document"] is None
    assert (await client.get("/documents")).json()["items"] == []


async def test_checklist_shows_a_rejection_before_a_newer_document(session, account, client):
    await create_document_type(session)
    await create_document(session, account, **REJECTED)
    await create_document(session, account)

    response = await client.get("/documents/checklist", params={"accountId": str(account.id)})

    [item] = response.json()["items"]
    assert (item["isProvided"], item["document"]["rejectReason"]) == (True, "Too blurry.")


async def test_checklist_is_in_the_requested_language(session, account, client):
    await create_document_type(session)

    response = await client.get(
        "/documents/checklist",
        params={"accountId": str(account.id)},
        headers={"Accept-Language": "es"},
    )

    assert response.json()["items"][0]["title"] == "Licencia de conducir"


async def test_upload_of_the_same_type_answers_a_rejection(session, account, upload):
    await create_document_type(session)
    await create_document(session, account, **REJECTED)

    await upload(docType="licence")

    assert await list_rejected_ids(session) == []


async def test_replacement_answers_only_the_rejection_it_names(session, account, upload):
    front = await create_document(session, account, doc_type="other", **REJECTED)
    back = await create_document(session, account, doc_type="other", **REJECTED)

    await upload(replacesId=str(front.id))

    assert await list_rejected_ids(session) == [back.id]


async def test_unrelated_other_document_answers_no_rejection(session, account, upload):
    rejected_document = await create_document(session, account, doc_type="other", **REJECTED)

    await upload()

    assert await list_rejected_ids(session) == [rejected_document.id]


async def test_list_filters_by_account_newest_first(session, user, account, client):
    older = await create_document(session, account)
    newer = await create_document(session, account)
    await create_document(session, await create_account(session, user))

    response = await client.get("/documents", params={"accountId": str(account.id)})

    assert [item["id"] for item in response.json()["items"]] == [str(newer.id), str(older.id)]


async def test_deletion_removes_the_files_of_that_account_only(
    session, user, account, runtime, run_jobs
):
    files = runtime.gateways.files
    deleted_document = await create_document(session, account, files)
    kept_document = await create_document(session, await create_account(session, user), files)

    await service.delete_documents(session, user_id=user.id, account_id=account.id)
    await run_jobs()

    assert await files.read(kept_document.storage_key)
    with pytest.raises(FileNotFoundError):
        await files.read(deleted_document.storage_key)
