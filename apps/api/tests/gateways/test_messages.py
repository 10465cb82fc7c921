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
