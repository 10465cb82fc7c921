from dataclasses import replace

import pytest

from milepost.gateways.email import Attachment, Email, SmtpEmailSender
from milepost.gateways.errors import GatewayRejectedError, GatewayUnavailableError

EMAIL = Email(deduplication_key="a", to="ana@example.com", subject="Su recibo", body="Pagó $120.")


async def test_email_arrives_with_its_attachment(gateways, stand_ins):
    attachment = Attachment("receipt.pdf", "application/pdf", b"%PDF\xff")

    await gateways.email.send(replace(EMAIL, attachment=attachment))

    [message] = stand_ins.get_messages(EMAIL.to)
    assert (message.title, message.body) == (EMAIL.subject, EMAIL.body)
    assert message.attachment == attachment


async def test_line_break_in_subject_stays_in_the_subject(gateways, stand_ins):
    await gateways.email.send(replace(EMAIL, subject="First\r\nSecond: line"))

    assert stand_ins.get_messages(EMAIL.to)[0].title == "First Second: line"


async def test_unknown_mailbox_is_rejected(gateways, stand_ins):
    stand_ins.invalid_destinations.add(EMAIL.to)

    with pytest.raises(GatewayRejectedError, match="550"):
        await gateways.email.send(EMAIL)


async def test_temporary_refusal_is_unavailable(gateways, stand_ins):
    stand_ins.outages["email"] = "unavailable"

    with pytest.raises(GatewayUnavailableError, match="451"):
        await gateways.email.send(EMAIL)


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("smtp://mail.example.com", True),
        ("smtps://mail.example.com", False),
        ("smtp://127.0.0.1:2525", False),
    ],
)
def test_plain_smtp_requires_starttls_except_on_loopback(url, expected):
    assert SmtpEmailSender(url, "help@example.com").requires_starttls is expected
