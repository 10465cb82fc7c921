import asyncio

import pytest

from dev.factories.accounts import create_account
from dev.factories.billing import create_card, create_charge
from dev.factories.users import create_user
from dev.stand_ins.cards import CardBehavior
from milepost.billing.models import Payment


async def test_payment_is_pending_and_leaves_the_balance_until_confirmed(
    pay, card, charge, get_balance
):
    response = await pay(card)

    assert (response.status_code, response.json()["status"]) == (201, "pending")
    assert await get_balance() == 12000


async def test_confirmed_payment_clears_the_balance(
    pay, card, charge, run_jobs, fetch_payment, get_balance
):
    response = await pay(card)

    await run_jobs()

    payment = await fetch_payment(response)
    assert (payment["status"], payment["balanceAfterCents"]) == ("succeeded", 0)
    assert await get_balance() == 0


async def test_overpayment_becomes_a_credit(pay, card, charge, run_jobs, get_balance):
    await pay(card, 15000)

    await run_jobs()

    assert await get_balance() == -3000


@pytest.mark.parametrize(
    ("balance_cents", "amount_cents", "expected"),
    [
        (12000, 99, "The minimum is $1.00."),
        (12000, -500, "The minimum is $1.00."),
        (12000, 120_001, "The maximum is $1,200.00."),
        (90000, 500_001, "The maximum is $5,000.00."),
        (5, 101, "The maximum is $1.00."),
    ],
)
async def test_amount_out_of_range_names_the_bound(
    session, account, pay, card, balance_cents, amount_cents, expected
):
    await create_charge(session, account, balance_cents)

    response = await pay(card, amount_cents)

    assert (response.status_code, response.json()["fields"]) == (422, {"amountCents": expected})


@pytest.mark.parametrize("amount_cents", [100, 120_000])
async def test_amount_at_a_bound_is_accepted(pay, card, charge, amount_cents):
    assert (await pay(card, amount_cents)).status_code == 201


async def test_fractional_cents_are_refused(pay, card, charge):
    assert (await pay(card, 120.5)).status_code == 422


async def test_payment_with_nothing_due_is_refused(pay, card):
    assert (await pay(card, 100)).json()["code"] == "nothing_due"


async def test_twenty_parallel_submits_with_one_key_charge_once(
    pay, card, charge, run_jobs, stand_ins
):
    responses = await asyncio.gather(*(pay(card, key="same") for _ in range(20)))
    await run_jobs()

    assert len({response.json()["id"] for response in responses}) == 1
    assert stand_ins.processor.compute_totals().succeeded_cents == 12000


async def test_twenty_parallel_submits_with_different_keys_start_one_payment(pay, card, charge):
    responses = await asyncio.gather(*(pay(card) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19


async def test_repeated_key_returns_the_payment_in_its_current_state(pay, card, charge, run_jobs):
    await pay(card, key="same")
    await run_jobs()

    assert (await pay(card, key="same")).json()["status"] == "succeeded"


async def test_repeated_key_with_another_amount_is_refused(pay, card, charge):
    await pay(card, key="same")

    assert (await pay(card, 5000, key="same")).status_code == 422


async def test_payment_against_a_balance_since_reduced_is_refused(pay, card, charge, run_jobs):
    await pay(card, 6000)
    await run_jobs()

    error = (await pay(card, 6000, expectedBalanceCents=12000)).json()

    assert error["code"] == "balance_changed"
    assert "$60.00" in error["message"]


@pytest.mark.parametrize("expected_balance_cents", [9500, 12000])
async def test_payment_against_a_balance_not_reduced_is_accepted(
    pay, card, charge, expected_balance_cents
):
    assert (await pay(card, 9500, expectedBalanceCents=expected_balance_cents)).status_code == 201


async def test_repeated_key_with_a_newer_balance_returns_the_same_payment(
    pay, card, charge, run_jobs
):
    first_response = await pay(card, 6000, key="same", expectedBalanceCents=12000)
    await run_jobs()

    response = await pay(card, 6000, key="same", expectedBalanceCents=6000)

    assert response.json()["id"] == first_response.json()["id"]


async def test_soft_decline_gives_its_reason_and_leaves_the_card_usable(
    session, user, pay, charge, run_jobs, fetch_payment
):
    card = await create_card(session, user, CardBehavior.SOFT_DECLINE)
    response = await pay(card)

    await run_jobs()

    assert (await fetch_payment(response))["failureReason"] == "insufficient_funds"
    assert (await pay(card)).status_code == 201


async def test_hard_declined_card_is_not_charged_again(session, user, pay, charge, run_jobs):
    card = await create_card(session, user, CardBehavior.HARD_DECLINE)
    await pay(card)
    await run_jobs()

    assert (await pay(card)).json()["code"] == "card_blocked"


async def test_expired_card_is_refused(session, user, pay, charge):
    card = await create_card(session, user, exp_year=2020)

    assert (await pay(card)).json()["code"] == "card_expired"


async def test_token_unknown_to_the_processor_fails_the_payment(
    session, user, pay, charge, run_jobs, fetch_payment
):
    response = await pay(await create_card(session, user, processor_token="unknown"))

    await run_jobs()

    assert (await fetch_payment(response))["failureReason"] == "processor_error"


async def test_card_of_another_user_is_not_found(session, pay, charge, list_rows):
    other_card = await create_card(session, await create_user(session))

    assert (await pay(other_card)).status_code == 404
    assert await list_rows(Payment) == []


@pytest.mark.parametrize(
    "path", ["/payments", "/balance", "/ledger", "/autopay", "/unlock-codes/offer"]
)
async def test_account_of_another_user_is_not_found(session, client, path):
    other_account = await create_account(session, await create_user(session))

    response = await client.get(path, params={"accountId": str(other_account.id)})

    assert response.status_code == 404


@pytest.mark.parametrize("suffix", ["", "/receipt"])
async def test_payment_of_another_user_is_not_found(
    session, sign_in, pay, card, charge, run_jobs, suffix
):
    payment_id = (await pay(card)).json()["id"]
    await run_jobs()
    other_client = await sign_in(await create_user(session))

    assert (await other_client.get(f"/payments/{payment_id}{suffix}")).status_code == 404
