from uuid import uuid4

import pytest

from dev.stand_ins.cards import CardBehavior, get_sample_card
from milepost.gateways.errors import GatewayUnavailableError
from milepost.gateways.processor import CardSessionRequest, ChargeRequest

CARD_FORM = {"number": "4242424242424242", "expiry": "08/99", "security_code": "123"}


async def open_card_session(gateways, return_url="milepost://card-added", language="en"):
    request = CardSessionRequest(reference=uuid4(), return_url=return_url, language=language)
    return await gateways.processor.create_card_session(request)


async def test_card_page_saves_the_card_and_returns_to_the_app(gateways, stand_in_client):
    card_session = await open_card_session(gateways)

    response = await stand_in_client.post(card_session.url, data=CARD_FORM)

    assert response.headers["location"] == "milepost://card-added"
    assert (await gateways.processor.get_card_session(card_session.reference)).card.last4 == "4242"


async def test_card_page_refuses_a_number_that_is_not_a_test_card(gateways, stand_in_client):
    card_session = await open_card_session(gateways)

    response = await stand_in_client.post(card_session.url, data=CARD_FORM | {"number": "1234"})

    assert "Use one of the test cards" in response.text


async def test_card_page_is_in_the_language_of_its_session(gateways, stand_in_client):
    card_session = await open_card_session(gateways, language="es")

    response = await stand_in_client.get(card_session.url)

    assert "Guardar tarjeta" in response.text


async def test_card_page_is_on_the_host_that_the_app_uses(gateways):
    card_session = await open_card_session(gateways, "exp://localhost:8081/--/card-added")

    assert card_session.url.startswith("http://localhost/")


async def test_charge_resent_after_a_timeout_is_made_once(gateways, stand_ins):
    card = get_sample_card(CardBehavior.SUCCEED).tokenize(exp_month=8, exp_year=2099)
    request = ChargeRequest(reference=uuid4(), card_token=card.token, amount_cents=12000)
    stand_ins.outages["processor"] = "timeout"
    with pytest.raises(GatewayUnavailableError):
        await gateways.processor.create_charge(request)
    stand_ins.outages.clear()

    await gateways.processor.create_charge(request)

    assert stand_ins.processor.compute_totals().succeeded_cents == 12000


async def test_unknown_charge_is_none(gateways):
    assert await gateways.processor.get_charge(uuid4()) is None
