import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import pytest

from dev.factories.billing import create_card, create_unlock_code
from dev.factories.users import create_user, save_row
from dev.stand_ins.cards import CardBehavior
from milepost.accounts.models import AccountStatus, ProgramType
from milepost.billing import staff
from milepost.billing.models import Fee, Payment, UnlockCode
from milepost.core.clock import get_current_time
from milepost.gateways.errors import GatewayUnavailableError


async def fetch_offer(client, account):
    return (await client.get(f"/unlock-codes/offer?accountId={account.id}")).json()


async def test_purchase_gives_the_device_code_for_seven_days(
    buy_code, card, run_jobs, fetch_payment, stand_ins
):
    response = await buy_code(card)

    await run_jobs()

    unlock_code = (await fetch_payment(response))["unlockCode"]
    lifetime = datetime.fromisoformat(unlock_code["expiresAt"]) - get_current_time()
    assert unlock_code["code"] == stand_ins.device_codes[UUID(unlock_code["id"])].code
    assert round(lifetime / timedelta(hours=1)) == 7 * 24


async def test_fee_does_not_touch_the_balance(buy_code, card, charge, run_jobs, get_balance):
    await buy_code(card)

    await run_jobs()

    assert await get_balance() == 12000


@pytest.mark.parametrize("behavior", [CardBehavior.SOFT_DECLINE, CardBehavior.CONFIRM_LATE])
async def test_no_code_exists_before_the_payment_succeeds(
    session, user, buy_code, run_jobs, list_rows, stand_ins, behavior
):
    await buy_code(await create_card(session, user, behavior))

    await run_jobs()

    assert (await list_rows(UnlockCode), stand_ins.device_codes) == ([], {})


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"program_type": ProgramType.checkin}, "program"),
        ({"status": AccountStatus.suspended}, "inactive"),
        ({"is_unlock_barred": True}, "barred"),
        ({"device_serial": None}, "not_set_up"),
    ],
)
async def test_ineligible_account_is_refused_before_any_charge(
    session, account, client, buy_code, card, list_rows, changes, expected
):
    await save_row(session, account.sqlmodel_update(changes))

    response = await buy_code(card)

    assert (response.json()["code"], await list_rows(Payment)) == ("unlock_unavailable", [])
    assert (await fetch_offer(client, account))["unavailableReason"] == expected


async def test_changed_fee_is_refused_with_the_new_fee(buy_code, card):
    error = (await buy_code(card, expected_fee_cents=4000)).json()

    assert error["code"] == "fee_changed"
    assert "$50.00" in error["message"]


async def test_code_with_a_fee_needs_a_card(buy_code):
    assert (await buy_code(None)).json()["code"] == "card_required"


@pytest.mark.parametrize("has_card", [True, False])
async def test_free_code_needs_no_charge(
    session, buy_code, card, run_jobs, fetch_payment, stand_ins, has_card
):
    fee = await session.get_one(Fee, ProgramType.interlock)
    await save_row(session, fee.sqlmodel_update({"unlock_code_cents": 0}))

    response = await buy_code(card if has_card else None, expected_fee_cents=0)
    await run_jobs()

    assert (await fetch_payment(response))["unlockCode"]["status"] == "issued"
    assert stand_ins.processor.charges == {}


async def test_parallel_purchases_start_one_payment(buy_code, card):
    responses = await asyncio.gather(*(buy_code(card) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


async def test_purchase_is_refused_while_a_code_is_being_issued(
    buy_code, card, run_jobs, stand_ins
):
    stand_ins.outages["devices"] = "unavailable"
    await buy_code(card)
    await run_jobs()

    assert (await buy_code(card)).json()["code"] == "unlock_pending"


async def test_purchase_is_refused_while_the_app_has_not_seen_a_valid_code(
    session, account, buy_code, card
):
    await create_unlock_code(session, account, card)

    assert (await buy_code(card, knownCodeIds=[])).json()["code"] == "code_already_issued"


async def test_client_who_has_seen_the_valid_code_can_buy_another(session, account, buy_code, card):
    unlock_code = await create_unlock_code(session, account, card)

    assert (await buy_code(card, knownCodeIds=[str(unlock_code.id)])).status_code == 201


async def test_purchase_without_known_code_ids_ignores_a_valid_code(
    session, account, buy_code, card
):
    await create_unlock_code(session, account, card)

    assert (await buy_code(card)).status_code == 201


async def test_pending_balance_payment_does_not_block_a_code(pay, buy_code, card, charge):
    await pay(card)

    assert (await buy_code(card)).status_code == 201


async def test_short_device_outage_still_gives_the_code(
    buy_code, card, run_jobs, stand_ins, fetch_payment, time_machine
):
    stand_ins.outages["devices"] = "timeout"
    response = await buy_code(card)
    await run_jobs()

    stand_ins.outages.clear()
    time_machine.move_to(get_current_time() + timedelta(seconds=30))
    await run_jobs()

    assert (await fetch_payment(response))["unlockCode"]["status"] == "issued"
    assert len(stand_ins.device_codes) == 1


async def test_long_device_outage_refunds_the_payment(
    buy_code, card, run_jobs, stand_ins, fetch_payment, time_machine
):
    stand_ins.outages["devices"] = "timeout"
    response = await buy_code(card)
    await run_jobs()

    time_machine.move_to(get_current_time() + timedelta(minutes=3))
    # The revocation meets the same outage and stays queued.
    with pytest.raises(GatewayUnavailableError):
        await run_jobs()
    stand_ins.outages.clear()
    await run_jobs()

    assert (await fetch_payment(response))["status"] == "refunded"
    assert stand_ins.revoked_code_references == set(stand_ins.device_codes)


async def test_unknown_device_refunds_the_payment_and_tells_the_client(
    account, buy_code, card, run_jobs, stand_ins, fetch_payment, list_subjects
):
    stand_ins.unknown_device_serials.add(account.device_serial)
    response = await buy_code(card)

    await run_jobs()

    payment = await fetch_payment(response)
    assert (payment["status"], payment["unlockCode"]["status"]) == ("refunded", "failed")
    assert "We could not complete your order" in list_subjects()


async def test_bar_during_a_purchase_refunds_it(
    database, account, buy_code, card, run_jobs, stand_ins
):
    await buy_code(card)
    async with database.begin() as session:
        await staff.set_unlock_barred(session, account.id, is_barred=True)

    await run_jobs()

    assert stand_ins.device_codes == {}
    assert stand_ins.processor.compute_totals().refunded_cents == 5000


async def test_bar_during_the_gateway_call_revokes_the_code_and_refunds_it(
    database, gateways, account, buy_code, card, run_jobs, stand_ins, fetch_payment, monkeypatch
):
    issue_code = gateways.devices.issue_code

    async def bar_and_issue_code(request):
        async with database.begin() as session:
            await staff.set_unlock_barred(session, account.id, is_barred=True)
        return await issue_code(request)

    monkeypatch.setattr(gateways.devices, "issue_code", bar_and_issue_code)
    response = await buy_code(card)

    await run_jobs()

    payment = await fetch_payment(response)
    assert (payment["status"], payment["unlockCode"]["code"]) == ("refunded", None)
    assert stand_ins.revoked_code_references == {UUID(payment["unlockCode"]["id"])}


async def test_refund_voids_the_code_and_leaves_the_balance(
    account, client, guest, buy_code, card, run_jobs, stand_ins, get_balance
):
    response = await buy_code(card)
    await run_jobs()

    stand_ins.processor.refund_charge(UUID(response.json()["id"]))
    await stand_ins.webhooks.deliver_held(guest)
    await run_jobs()

    assert ((await fetch_offer(client, account))["validCode"], await get_balance()) == (None, 0)
    assert stand_ins.revoked_code_references == set(stand_ins.device_codes)


@pytest.mark.parametrize(("days_ago", "is_shown"), [(6.9, True), (7.1, False)])
async def test_offer_shows_a_code_until_it_expires(
    session, account, client, fees, card, days_ago, is_shown
):
    await create_unlock_code(session, account, card, days_ago=days_ago)

    assert ((await fetch_offer(client, account))["validCode"] is not None) is is_shown


async def test_later_owner_does_not_see_the_code(session, account, sign_in, fees, card):
    await create_unlock_code(session, account, card)
    later_owner = await create_user(session)
    await save_row(session, account.sqlmodel_update({"user_id": later_owner.id}))

    assert (await fetch_offer(await sign_in(later_owner), account))["validCode"] is None


async def test_email_subjects_do_not_mention_the_code(buy_code, card, run_jobs, list_subjects):
    await buy_code(card)

    await run_jobs()

    assert list_subjects() == ["Your order is ready", "Payment received"]
