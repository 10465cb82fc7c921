from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.factories.billing import create_payment
from dev.factories.users import save_row
from milepost.billing.models import PaymentStatus
from milepost.billing.receipt_tasks import send_receipt
from milepost.core.clock import get_current_time
from milepost.core.i18n import Language
from milepost.notifications.models import Notification


def extract_text(pdf_content):
    # pypdf splits the CJK font's two-byte codes and reports each high byte as NUL.
    return PdfReader(BytesIO(pdf_content)).pages[0].extract_text().replace("\0", "")


async def read_receipt(client, payment, language="en"):
    response = await client.get(
        f"/payments/{payment.id}/receipt", headers={"Accept-Language": language}
    )
    return extract_text(response.content)


async def test_receipt_is_emailed(pay, card, charge, run_jobs, stand_ins, user):
    response = await pay(card)

    await run_jobs()

    [email] = stand_ins.get_messages(user.email)
    assert f"Confirmation: {response.json()['confirmationNumber']}" in email.body
    assert "Paid with: Visa ending 4242" in email.body


async def test_email_attaches_the_pdf_in_the_payers_language(
    session, user, pay, card, charge, run_jobs, stand_ins
):
    await save_row(session, user.sqlmodel_update({"language": Language.es}))
    response = await pay(card)

    await run_jobs()

    [email] = stand_ins.get_messages(user.email)
    assert email.attachment.filename == f"milepost-{response.json()['confirmationNumber']}.pdf"
    assert "Pago recibido" in extract_text(email.attachment.content)


async def test_repeated_job_sends_one_receipt(
    runtime, session, account, card, run_jobs, list_subjects
):
    payment = await create_payment(session, account, card, 100)

    for _ in range(2):
        await send_receipt(runtime, payment_id=payment.id)
    await run_jobs()

    assert list_subjects() == ["Payment received"]


async def test_payment_refunded_before_the_job_gets_no_receipt(
    runtime, session, account, card, list_rows
):
    payment = await create_payment(session, account, card, 100, status=PaymentStatus.refunded)

    await send_receipt(runtime, payment_id=payment.id)

    assert await list_rows(Notification) == []


async def test_receipt_link_names_its_account(account, pay, card, charge, run_jobs, list_rows):
    response = await pay(card)

    await run_jobs()

    [notification] = await list_rows(Notification)
    assert notification.link == f"/receipts/{response.json()['id']}?accountId={account.id}"


@pytest.mark.parametrize("name", ["Nguyễn Thị Łucja", "Дмитрий Орлов", "王伟", "김민준", "<b>{x}"])
async def test_pdf_prints_the_holder_name_as_written(session, account, client, card, name):
    await save_row(session, account.sqlmodel_update({"holder_name": name}))

    assert name in await read_receipt(client, await create_payment(session, account, card, 100))


async def test_pdf_follows_the_request_language(session, account, client, card, charge):
    payment = await create_payment(session, account, card, 15000)

    assert "$30.00 a favor" in await read_receipt(client, payment, "es")


async def test_pdf_of_a_refunded_payment_says_so(session, account, client, card):
    payment = await create_payment(
        session, account, card, 100, status=PaymentStatus.refunded, refunded_at=get_current_time()
    )

    assert "Payment refunded" in await read_receipt(client, payment)


@pytest.mark.parametrize("status", [PaymentStatus.pending, PaymentStatus.failed])
async def test_unpaid_payment_has_no_receipt(session, account, client, card, status):
    payment = await create_payment(session, account, card, 100, status=status)

    assert (await client.get(f"/payments/{payment.id}/receipt")).json()["code"] == "no_receipt"


async def test_receipt_downloads_are_rate_limited(session, account, client, card):
    payment = await create_payment(session, account, card, 100, status=PaymentStatus.failed)

    responses = [await client.get(f"/payments/{payment.id}/receipt") for _ in range(21)]

    assert [response.status_code for response in responses] == [409] * 20 + [429]
