import asyncio
from datetime import timedelta

import pytest

from dev.factories.billing import create_autopay, create_card
from dev.factories.users import create_user
from dev.stand_ins.cards import CardBehavior
from milepost.billing.cards import MAX_CARD_COUNT
from milepost.core.clock import get_current_time

CARD_FORM = {"number": "4242 4242 4242 4242", "expiry": "08/99", "security_code": "123"}


async def open_card_page(client):
    response = await client.post("/card-sessions", json={"returnUrl": "milepost://card-added"})
    return response.json()


async def list_cards(client):
    return (await client.get("/payment-methods")).json()["items"]


@pytest.fixture
async def completed_session(client, stand_in_client):
    """The body of `POST /payment-methods`, after a card was entered on the hosted page."""
    card_session = await open_card_page(client)
    await stand_in_client.post(card_session["url"], data=CARD_FORM)
    return {"sessionId": card_session["id"]}


async def test_first_card_is_saved_as_the_default(client, completed_session):
    card = (await client.post("/payment-methods", json=completed_session)).json()

    assert (card["brand"], card["last4"], card["isDefault"]) == ("Visa", "4242", True)


async def test_second_card_leaves_the_default(client, card, completed_session):
    response = await client.post("/payment-methods", json=completed_session)

    assert response.json()["isDefault"] is False


async def test_webhook_saves_the_card_if_the_app_never_returns(
    client, guest, stand_ins, completed_session
):
    await stand_ins.webhooks.deliver_held(guest)

    assert [card["last4"] for card in await list_cards(client)] == ["4242"]


async def test_return_and_webhook_together_save_one_card(
    client, guest, stand_ins, completed_session
):
    response, _ = await asyncio.gather(
        client.post("/payment-methods", json=completed_session),
        stand_ins.webhooks.deliver_held(guest),
    )

    assert (response.status_code, len(await list_cards(client))) == (201, 1)


async def test_late_webhook_does_not_restore_a_deleted_card(
    client, guest, stand_ins, completed_session
):
    card = (await client.post("/payment-methods", json=completed_session)).json()
    await client.delete(f"/payment-methods/{card['id']}")

    await stand_ins.webhooks.deliver_held(guest)

    assert await list_cards(client) == []


@pytest.fixture
async def session_over_limit(session, user, completed_session):
    """A completed session whose user has since reached the limit."""
    for _ in range(MAX_CARD_COUNT):
        await create_card(session, user)
    return completed_session


async def test_card_page_does_not_open_at_the_limit(client, session_over_limit):
    assert (await open_card_page(client))["code"] == "too_many_cards"


async def test_card_over_the_limit_is_refused_on_save(client, session_over_limit):
    response = await client.post("/payment-methods", json=session_over_limit)

    assert response.json()["code"] == "too_many_cards"
    assert len(await list_cards(client)) == MAX_CARD_COUNT


async def test_card_over_the_limit_is_deleted_at_the_processor(
    guest, stand_ins, session_over_limit, run_jobs
):
    await stand_ins.webhooks.deliver_held(guest)
    await run_jobs()

    assert len(stand_ins.processor.deleted_tokens) == 1


async def test_dismissed_page_saves_no_card(client):
    card_session = await open_card_page(client)

    response = await client.post("/payment-methods", json={"sessionId": card_session["id"]})

    assert response.json()["code"] == "card_not_entered"


async def test_card_session_of_another_user_is_not_found(session, sign_in, completed_session):
    other_client = await sign_in(await create_user(session))

    assert (await other_client.post("/payment-methods", json=completed_session)).status_code == 404


async def test_return_url_that_is_not_an_app_link_is_refused(client):
    assert (await client.post("/card-sessions", json={"returnUrl": "data:,"})).status_code == 422


async def test_processor_outage_is_reported_as_unavailable(client, stand_ins):
    stand_ins.outages["processor"] = "unavailable"

    assert (await open_card_page(client))["code"] == "unavailable"


async def test_parallel_default_changes_leave_one_default(session, user, client):
    cards = [await create_card(session, user) for _ in range(5)]

    await asyncio.gather(*(client.put(f"/payment-methods/{card.id}/default") for card in cards))

    assert sum(card["isDefault"] for card in await list_cards(client)) == 1


async def test_setting_the_default_card_as_default_keeps_it(client, card):
    await client.put(f"/payment-methods/{card.id}/default")

    assert (await list_cards(client))[0]["isDefault"] is True


async def test_deleting_the_default_promotes_the_most_recent(session, user, client, card):
    await create_card(session, user)
    newest_card = await create_card(session, user)

    await client.delete(f"/payment-methods/{card.id}")

    defaults = [item["id"] for item in await list_cards(client) if item["isDefault"]]
    assert defaults == [str(newest_card.id)]


async def test_deleting_the_autopay_card_is_blocked(session, account, client, card):
    await create_autopay(session, account, card)

    response = await client.delete(f"/payment-methods/{card.id}")

    assert (response.status_code, response.json()["code"]) == (409, "card_used_by_autopay")
    assert (await list_cards(client))[0]["autopayAccountIds"] == [str(account.id)]


async def test_card_can_be_deleted_once_autopay_is_off(client, card, put_autopay):
    await put_autopay(card)
    await put_autopay(card, enabled=False)

    assert (await client.delete(f"/payment-methods/{card.id}")).status_code == 204


async def test_expired_and_hard_declined_cards_are_marked(
    session, user, client, pay, charge, run_jobs
):
    await pay(await create_card(session, user, CardBehavior.HARD_DECLINE))
    await create_card(session, user, exp_year=2020)

    await run_jobs()

    assert [card["status"] for card in await list_cards(client)] == ["declined", "expired"]


async def test_card_deleted_during_a_payment_stays_at_the_processor_until_it_settles(
    client, card, charge, pay, stand_ins, run_schedules, fetch_payment, time_machine
):
    stand_ins.outages["processor"] = "unavailable"
    response = await pay(card)
    await client.delete(f"/payment-methods/{card.id}")
    await run_schedules()

    stand_ins.outages.clear()
    for _ in range(2):
        time_machine.move_to(get_current_time() + timedelta(minutes=10))
        await run_schedules()

    payment = await fetch_payment(response)
    assert (payment["status"], payment["cardLast4"]) == ("succeeded", "4242")
    assert stand_ins.processor.deleted_tokens == {card.processor_token}
