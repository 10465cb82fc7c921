from sqlmodel import select

from dev.factories.documents import create_document_type
from milepost.documents.models import DocumentType


async def test_document_type_is_published_for_each_program(admin_client, session):
    await admin_client.submit(
        "/admin/document-types/new",
        program_types=["interlock", "mobile"],
        title="Court order",
        is_required="on",
    )

    first, second = await session.exec(select(DocumentType))
    assert {first.program_type, second.program_type} == {"interlock", "mobile"}
    assert first.key == second.key
    assert "Court order" in (await admin_client.get("/admin/document-types")).text


async def test_duplicate_document_title_is_refused(admin_client, session):
    await create_document_type(session, title="Court order")

    response = await admin_client.submit(
        "/admin/document-types/new", program_types=["interlock"], title="court order"
    )

    assert "Interlock already has a type with this title." in response.text


async def test_edited_document_type_keeps_its_key(admin_client, session):
    document_type = await create_document_type(session, key="licence")

    await admin_client.submit(f"/admin/document-types/{document_type.id}/edit", title="Photo ID")

    rows = await session.exec(select(DocumentType.key, DocumentType.title))
    assert rows.all() == [("licence", "Photo ID")]
