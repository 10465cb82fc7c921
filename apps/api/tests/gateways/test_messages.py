import pytest

from milepost.gateways.email import Attachment, Email
from milepost.gateways.messages import GatewayMessage

PHONE = "+12145550101"
TEXT = GatewayMessage(deduplication_key="a", channel="sms", to=PHONE, body="Hello", language="en")


async def test_repeated_deduplication_key_sends_once(gateways, stand_in_client):
    await gateways.messages.send([TEXT])
    await gateways.messages.send([TEXT])

    response = await stand_in_client.get("/messages", params={"to": PHONE})

    assert [(item["channel"], item["body"]) for item in response.json()] == [("sms", "Hello")]


async def test_invalid_destination_is_reported(gateways, stand_ins):
    stand_ins.invalid_destinations.add(PHONE)

    [result] = await gateways.messages.send([TEXT])

    assert result.status == "invalid_destination"


async def test_outbox_page_escapes_message_text(gateways, stand_in_client):
    await gateways.messages.send([TEXT.model_copy(update={"body": "<b>bold</b>"})])

    response = await stand_in_client.get("/")

    assert "&lt;b&gt;bold" in response.text


@pytest.mark.parametrize(("query", "is_listed"), [("(214) 555-0101", True), ("555-0199", False)])
async def test_outbox_page_filters_by_a_phone_as_typed(gateways, stand_in_client, query, is_listed):
    await gateways.messages.send([TEXT])

    response = await stand_in_client.get("/", params={"to": query})

    assert ("Hello" in response.text) is is_listed


async def test_outbox_serves_an_email_attachment(gateways, stand_in_client):
    attachment = Attachment("receipt.pdf", "application/pdf", b"%PDF-1.7")
    await gateways.email.send(Email("a", "ana@example.com", "Receipt", "Attached.", attachment))

    response = await stand_in_client.get("/messages/0/attachment")

    assert response.content == b"%PDF-1.7"
