"""Timeouts, webhooks in any order, reconciliation and refunds."""

import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from dev.factories.billing import create_autopay, create_card
from dev.stand_ins.cards import CardBehavior
from dev.stand_ins.processor_state import WEBHOOK_PATH
from dev.stand_ins.webhooks import OutgoingWebhook
from milepost.billing.models import LedgerEntry, Payment, ProcessorWebhook, UnlockCode
from milepost.gateways.messages import InboundText
from milepost.gateways.processor import Charge, ChargeUpdated


def build_webhook(response, status, **overrides):
    payment = response.json()
    fields = {"reference": payment["id"], "amount_cents": payment["amountCents"]} | overrides
    return OutgoingWebhook(
        WEBHOOK_PATH, ChargeUpdated(data=Charge(id="ch_1", status=status, **fields))
    )


@pytest.fixture
def send_webhooks(guest):
    async def send(response, *statuses):
        for status in statuses:
            (await build_webhook(response, status).deliver(guest)).raise_for_status()

    return send


async def test_timeout_then_client_retry_and_autopay_charge_once(
    session, account, card, charge, pay, stand_ins, run_schedules, get_balance, time_machine
):
    autopay = await create_autopay(session, account, card)
    stand_ins.outages["processor"] = "timeout"
    await pay(card, key="first")
    await run_schedules()

    await pay(card, key="first")
    await pay(card, key="second")
    time_machine.move_to(autopay.next_run_on + timedelta(days=1))
    await run_schedules()
    stand_ins.outages.clear()
    time_machine.shift(timedelta(hours=1))
    await run_schedules()
    await run_schedules()

    totals = stand_ins.processor.compute_totals()
    assert (totals.charge_count, totals.succeeded_cents, await get_balance()) == (1, 12000, 0)


async def test_timeout_leaves_the_payment_pending(
    pay, card, charge, stand_ins, run_jobs, fetch_payment
):
    stand_ins.outages["processor"] = "timeout"
    response = await pay(card)

    await run_jobs()

    assert (await fetch_payment(response))["status"] == "pending"


async def test_reconciliation_resends_a_charge_that_never_arrived(
    pay, card, charge, stand_ins, run_schedules, get_balance, time_machine
):
    stand_ins.outages["processor"] = "unavailable"
    response = await pay(card)
    await run_schedules()
    stand_ins.outages.clear()

    time_machine.move_to(response.json()["createdAt"])
    time_machine.shift(timedelta(minutes=1))
    await run_schedules()

    assert await get_balance() == 0


async def test_reconciliation_settles_a_payment_without_a_webhook(
    session, user, pay, charge, run_schedules, get_balance, time_machine
):
    response = await pay(await create_card(session, user, CardBehavior.NO_WEBHOOK))
    await run_schedules()
    assert await get_balance() == 12000

    time_machine.move_to(response.json()["createdAt"])
    time_machine.shift(timedelta(minutes=1))
    await run_schedules()

    assert await get_balance() == 0


async def test_late_confirmation_arrives_by_webhook(
    session, user, pay, charge, run_jobs, stand_ins, guest, get_balance
):
    response = await pay(await create_card(session, user, CardBehavior.CONFIRM_LATE))
    await run_jobs()

    stand_ins.processor.confirm_charge(UUID(response.json()["id"]))
    await stand_ins.webhooks.deliver_held(guest)

    assert await get_balance() == 0


async def test_succeeded_succeeded_pending_posts_one_entry(
    pay, card, charge, send_webhooks, list_rows, fetch_payment
):
    response = await pay(card)

    await send_webhooks(response, "succeeded", "succeeded", "pending")

    assert [entry.amount_cents for entry in await list_rows(LedgerEntry)] == [12000, -12000]
    assert (await fetch_payment(response))["status"] == "succeeded"


async def test_succeeded_succeeded_pending_issues_one_code(
    buy_code, card, send_webhooks, run_jobs, list_rows, stand_ins
):
    await send_webhooks(await buy_code(card), "succeeded", "succeeded", "pending")
    await run_jobs()

    assert (len(await list_rows(UnlockCode)), len(stand_ins.device_codes)) == (1, 1)


async def test_webhook_before_the_charge_call_returns_settles_once(
    pay, card, charge, gateways, stand_ins, guest, run_jobs, get_balance, list_subjects, monkeypatch
):
    create_charge = gateways.processor.create_charge

    async def create_charge_and_deliver_webhook(request):
        result = await create_charge(request)
        await stand_ins.webhooks.deliver_held(guest)
        return result

    monkeypatch.setattr(gateways.processor, "create_charge", create_charge_and_deliver_webhook)
    await pay(card)

    await run_jobs()

    assert (await get_balance(), list_subjects()) == (0, ["Payment received"])


async def test_parallel_webhooks_settle_once(pay, card, charge, send_webhooks, get_balance):
    response = await pay(card)

    await asyncio.gather(*(send_webhooks(response, "succeeded") for _ in range(10)))

    assert await get_balance() == 0


@pytest.mark.parametrize(
    ("statuses", "expected_status", "expected_balance"),
    [
        (["succeeded", "failed"], "succeeded", 0),
        (["failed", "succeeded"], "succeeded", 0),
        (["failed", "pending"], "failed", 12000),
        (["succeeded", "refunded", "refunded"], "refunded", 12000),
        (["refunded", "succeeded"], "refunded", 12000),
    ],
)
async def test_webhook_order_does_not_change_the_result(
    pay,
    card,
    charge,
    send_webhooks,
    fetch_payment,
    get_balance,
    statuses,
    expected_status,
    expected_balance,
):
    response = await pay(card)

    await send_webhooks(response, *statuses)

    assert (await fetch_payment(response))["status"] == expected_status
    assert await get_balance() == expected_balance


async def test_redelivered_webhook_is_stored_once(pay, card, charge, guest, list_rows):
    webhook = build_webhook(await pay(card), "succeeded")

    responses = [await webhook.deliver(guest) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert len(await list_rows(ProcessorWebhook)) == 1


async def test_webhook_with_a_bad_signature_is_refused(pay, card, charge, guest, get_balance):
    webhook = build_webhook(await pay(card), "succeeded")

    response = await webhook.deliver(guest, secret="whsec_" + "b3RoZXIt" * 5)

    assert (response.json()["code"], await get_balance()) == ("invalid_signature", 12000)


async def test_webhook_without_a_signature_is_refused(guest):
    assert (await guest.post(WEBHOOK_PATH, json={})).status_code == 400


@pytest.mark.parametrize(
    "overrides", [{"amount_cents": 1}, {"reference": uuid4()}], ids=["amount", "reference"]
)
async def test_webhook_that_matches_no_payment_changes_nothing(
    pay, card, charge, guest, list_rows, overrides
):
    response = await build_webhook(await pay(card), "succeeded", **overrides).deliver(guest)

    [payment] = await list_rows(Payment)
    assert (response.status_code, payment.status) == (204, "pending")


async def test_webhook_of_another_type_is_acknowledged(guest):
    webhook = OutgoingWebhook(WEBHOOK_PATH, InboundText(phone="+12145550101", body=""))

    assert (await webhook.deliver(guest)).status_code == 204
