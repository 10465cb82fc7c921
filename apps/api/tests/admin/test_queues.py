import html
import re
from datetime import UTC, datetime, timedelta

import pytest

from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from dev.factories.documents import build_sample_image, create_document
from dev.factories.notes import create_note
from dev.factories.queues import create_queued_work
from milepost.admin.paging import PAGE_SIZE
from milepost.admin.queues.definitions import QUEUES, count_queues
from milepost.billing.models import PaymentStatus
from milepost.documents.models import DocumentStatus


async def test_each_queue_counts_its_waiting_items(session, work):
    assert await count_queues(session) == dict.fromkeys(QUEUES, 1) | {"overdue": 0}


async def test_first_page_statement_count_does_not_grow(
    agent_client, session, gateways, center, work, record_statements
):
    with record_statements() as statements_for_one:
        await agent_client.get("/admin/")
    for _ in range(6):
        await create_queued_work(session, gateways.files, center)

    with record_statements() as statements_for_many:
        await agent_client.get("/admin/")

    assert len(statements_for_many) == len(statements_for_one)


async def test_queue_pages_list_each_item_once_oldest_first(agent_client, session, account):
    bodies = [f"note-{index}" for index in range(PAGE_SIZE + 2)]
    for body in bodies:
        await create_note(session, account, body=body)

    first_page = (await agent_client.get("/admin/queues/notes")).text
    query = html.unescape(re.search(r'href="(\?cursor=[^"]+)"', first_page)[1])
    second_page = (await agent_client.get(f"/admin/queues/notes{query}")).text

    assert re.findall(r">(note-\d+)<", first_page + second_page) == bodies


async def test_today_is_each_centers_own_day(session, account, time_machine):
    time_machine.move_to(datetime(2027, 3, 2, 6, tzinfo=UTC))
    for time_zone, kind in (
        ("America/Los_Angeles", "calibration"),
        ("America/New_York", "removal"),
    ):
        center = await create_center(session, time_zone=time_zone)
        slot = await create_slot(session, center, starts_at=datetime(2027, 3, 1, 20, tzinfo=UTC))
        await create_appointment(session, account, slot, kind=kind)

    [today] = (await QUEUES["visits"].build_listing().fetch(session)).rows
    [overdue] = (await QUEUES["overdue"].build_listing().fetch(session)).rows

    assert today.ServiceCenter.time_zone == "America/Los_Angeles"
    assert overdue.ServiceCenter.time_zone == "America/New_York"


@pytest.mark.parametrize(
    ("queue_key", "path", "values"),
    [
        ("documents", "documents/{work.document.id}/accept", {}),
        ("documents", "documents/{work.document.id}/reject", {"reason": "Too blurry"}),
        ("notes", "notes/{work.note.id}/reply", {"body": "Thank you."}),
        ("notes", "notes/{work.note.id}/dismiss", {}),
        ("requests", "requests/{work.change_request.id}/approve", {}),
        ("requests", "requests/{work.change_request.id}/decline", {"reason": "Send the order"}),
        ("visits", "visits/{work.visit.id}/complete", {}),
        ("visits", "visits/{work.visit.id}/no-show", {}),
        ("visits", "visits/{work.visit.id}/cancel", {}),
        ("messages", "messages/{work.message.id}/resend", {}),
        ("messages", "messages/{work.message.id}/dismiss", {}),
        ("deletions", "deletions/{work.user.id}/withdraw", {}),
    ],
)
async def test_action_takes_its_item_off_the_queue(
    agent_client, session, work, queue_key, path, values
):
    await agent_client.submit("/admin/" + path.format(work=work), **values)

    assert (await count_queues(session))[queue_key] == 0


async def test_client_sees_the_rejection_reason(agent_client, sign_in, work):
    await agent_client.submit(f"/admin/documents/{work.document.id}/reject", reason="Too blurry")

    documents = (await (await sign_in(work.user)).get("/documents")).json()
    assert documents["items"][0]["rejectReason"] == "Too blurry"


async def test_rejection_needs_a_reason(agent_client, session, work):
    response = await agent_client.submit(f"/admin/documents/{work.document.id}/reject", reason=" ")

    await session.refresh(work.document)
    assert "This is required." in response.text
    assert work.document.status is DocumentStatus.uploaded


async def test_review_continues_with_the_next_document(agent_client, session, work):
    next_document = await create_document(
        session, work.account, created_at=work.document.created_at + timedelta(seconds=1)
    )
    agent_client.follow_redirects = True

    response = await agent_client.submit(f"/admin/documents/{work.document.id}/accept")

    assert response.url.path == f"/admin/documents/{next_document.id}"
    assert f"Accepted document {work.document.reference}" in response.text


@pytest.mark.parametrize(
    ("mime", "content", "expected_mime"),
    [
        ("image/heic", build_sample_image(image_format="HEIF"), "image/jpeg"),
        ("application/pdf", b"%PDF-1.7", "application/pdf"),
    ],
    ids=["heic", "pdf"],
)
async def test_preview_is_in_a_format_that_browsers_show(
    agent_client, session, gateways, account, mime, content, expected_mime
):
    document = await create_document(session, account, mime=mime)
    await gateways.files.put(document.storage_key, content)

    response = await agent_client.get(f"/admin/documents/{document.id}/file")

    assert response.headers["content-type"] == expected_mime
    assert response.headers["cache-control"] == "no-store"


async def test_resent_message_is_delivered_once(agent_client, work, run_jobs, stand_ins):
    url = f"/admin/messages/{work.message.id}/resend"
    await agent_client.submit(url)
    await run_jobs()

    response = await agent_client.submit(url)

    assert "already resent" in response.text
    assert len(stand_ins.get_messages(work.user.email)) == 1


async def test_checking_a_stuck_payment_settles_it(agent_client, session, work, run_jobs):
    await agent_client.submit(f"/admin/payments/{work.payment.id}/retry")
    await run_jobs()

    await session.refresh(work.payment)
    assert work.payment.status is PaymentStatus.succeeded
