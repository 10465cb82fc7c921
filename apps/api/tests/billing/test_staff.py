from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from milepost.billing import errors, settlement, staff
from milepost.billing.models import Payment, UnlockCode
from milepost.core.clock import get_current_time


@pytest.fixture
def run_action(database):
    async def run(action, *arguments, **options):
        async with database.begin() as session:
            return await action(session, *arguments, **options)

    return run


@pytest.mark.parametrize(
    ("action", "options", "expected"),
    [
        (staff.post_charge, {"amount_cents": 1500, "description": "Missed visit"}, 13500),
        (staff.post_adjustment, {"amount_cents": -1500, "description": "Goodwill"}, 10500),
        (staff.record_cash_payment, {"amount_cents": 2000}, 10000),
    ],
)
async def test_form_submitted_twice_posts_and_notifies_once(
    run_action, account, charge, run_jobs, get_balance, list_subjects, action, options, expected
):
    request_id = uuid4()

    for _ in range(2):
        await run_action(action, account.id, request_id=request_id, **options)
    await run_jobs()

    assert (await get_balance(), len(list_subjects())) == (expected, 1)


async def test_charge_needs_a_description(run_action, account):
    with pytest.raises(errors.DescriptionRequiredError):
        await run_action(
            staff.post_charge, account.id, amount_cents=100, description=" ", request_id=uuid4()
        )


async def test_cash_receipt_of_an_unlinked_account_goes_to_its_contact(
    session, run_action, run_jobs, stand_ins
):
    account = await create_account(session, None, contact_email="holder@example.com")

    await run_action(staff.record_cash_payment, account.id, amount_cents=100, request_id=uuid4())
    await run_jobs()

    assert "Paid with: Cash" in stand_ins.get_messages("holder@example.com")[0].body


async def test_card_refund_goes_through_the_processor(
    run_action, pay, card, charge, run_jobs, stand_ins, get_balance
):
    payment_id = UUID((await pay(card)).json()["id"])
    await run_jobs()

    await run_action(settlement.request_refund, payment_id)
    await run_jobs()

    assert stand_ins.processor.compute_totals().refunded_cents == 12000
    assert await get_balance() == 12000


async def test_cash_refund_posts_at_once(run_action, account, charge, get_balance):
    payment = await run_action(
        staff.record_cash_payment, account.id, amount_cents=2000, request_id=uuid4()
    )

    await run_action(settlement.request_refund, payment.id)

    assert await get_balance() == 12000


async def test_pending_payment_cannot_be_refunded(run_action, pay, card, charge):
    payment_id = UUID((await pay(card)).json()["id"])

    with pytest.raises(errors.NotRefundableError):
        await run_action(settlement.request_refund, payment_id)


@pytest.mark.parametrize(("is_fee_waived", "expected"), [(True, 0), (False, 5000)])
async def test_staff_code_has_a_succeeded_payment(
    run_action, account, fees, run_jobs, list_rows, is_fee_waived, expected
):
    payment = await run_action(
        staff.issue_unlock_code, account.id, is_fee_waived=is_fee_waived, request_id=uuid4()
    )
    await run_jobs()

    assert (payment.status, payment.amount_cents) == ("succeeded", expected)
    assert (await list_rows(UnlockCode))[0].status == "issued"


@pytest.mark.parametrize(("minutes", "expected"), [(14, 0), (16, 1)])
async def test_payment_is_stuck_after_15_minutes(
    session, pay, card, charge, time_machine, minutes, expected
):
    await pay(card)

    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    stuck_payments = await session.exec(select(Payment).where(staff.is_stuck_payment()))
    assert len(stuck_payments.all()) == expected


async def test_retry_settles_a_stuck_payment(
    run_action, pay, card, charge, stand_ins, run_jobs, get_balance
):
    stand_ins.outages["processor"] = "unavailable"
    payment_id = UUID((await pay(card)).json()["id"])
    await run_jobs()
    stand_ins.outages.clear()

    await run_action(staff.retry_stuck_payment, payment_id)
    await run_jobs()

    assert await get_balance() == 0
