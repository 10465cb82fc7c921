import asyncio
from datetime import date

import pytest
from sqlmodel import select

from dev.factories.billing import create_card, create_charge
from dev.factories.users import save_row
from dev.stand_ins.cards import CardBehavior
from milepost.accounts.models import AccountStatus
from milepost.billing import schedule_tasks
from milepost.billing.autopay_runs import start_due_runs
from milepost.billing.models import Autopay, AutopayAuthorization, Payment
from milepost.billing.payment_tasks import send_charge
from milepost.notifications.models import Category, Preference


@pytest.fixture(autouse=True)
def start_on_march_first(travel_to):
    travel_to("2031-03-01")


@pytest.fixture
def run_on(travel_to, run_schedules):
    async def run(*days):
        for day in days:
            travel_to(day)
            await run_schedules()

    return run


async def test_turning_on_records_the_authorization_and_sends_a_copy(
    put_autopay, card, run_jobs, list_rows, stand_ins, user
):
    response = await put_autopay(card, limitCents=20000)
    await run_jobs()

    [authorization] = await list_rows(AutopayAuthorization)
    [email] = stand_ins.get_messages(user.email)
    assert authorization.agreement_text == response.json()["authorizationText"]
    assert authorization.agreement_text in email.body
    assert "$1.00 to $200.00" in email.body


async def test_saving_the_same_settings_records_nothing(put_autopay, card, list_rows):
    await put_autopay(card)

    await put_autopay(card)

    assert len(await list_rows(AutopayAuthorization)) == 1


@pytest.mark.parametrize(("day", "expected"), [(2, "2031-03-02"), (1, "2031-04-01")])
async def test_first_run_is_after_today(put_autopay, card, day, expected):
    assert (await put_autopay(card, dayOfMonth=day)).json()["nextRunOn"] == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"dayOfMonth": 0},
        {"dayOfMonth": 29},
        {"limitCents": 99},
        {"limitCents": 500_001},
        {"methodId": None},
    ],
)
async def test_invalid_setting_is_named(put_autopay, card, overrides):
    response = await put_autopay(card, **overrides)

    assert response.json()["fields"].keys() == overrides.keys()


async def test_closed_account_cannot_turn_it_on(session, account, put_autopay, card):
    await save_row(session, account.sqlmodel_update({"status": AccountStatus.closed}))

    assert (await put_autopay(card)).json()["code"] == "autopay_unavailable"


async def test_estimate_includes_a_fee_that_posts_before_the_run(
    session, account, fees, charge, put_autopay, card
):
    await save_row(session, account.sqlmodel_update({"next_fee_on": date(2031, 3, 10)}))

    assert (await put_autopay(card)).json()["nextAmountCents"] == 12000 + 9500


@pytest.mark.parametrize(
    ("day", "time", "expected"),
    [("2031-03-14", "23:00", 12000), ("2031-03-15", "08:45", 12000), ("2031-03-15", "09:00", 0)],
)
async def test_run_starts_at_nine_in_the_account_zone(
    put_autopay, card, charge, travel_to, run_schedules, get_balance, day, time, expected
):
    await put_autopay(card)

    travel_to(day, time)
    await run_schedules()

    assert await get_balance() == expected


async def test_run_includes_the_fee_due_that_day(
    session, account, fees, put_autopay, card, run_on, list_rows
):
    await save_row(session, account.sqlmodel_update({"next_fee_on": date(2031, 3, 15)}))
    await put_autopay(card)

    await run_on("2031-03-15")

    assert [payment.amount_cents for payment in await list_rows(Payment)] == [9500]


async def test_run_charges_at_most_the_limit_once_a_month(
    put_autopay, card, charge, run_on, get_balance
):
    await put_autopay(card, limitCents=5000)

    await run_on("2031-03-15", "2031-03-15", "2031-03-31")

    assert await get_balance() == 7000


async def test_parallel_workers_run_once(
    runtime, account, put_autopay, card, charge, travel_to, list_rows
):
    await put_autopay(card, limitCents=5000)
    travel_to("2031-03-15")

    await asyncio.gather(
        *(schedule_tasks.run_autopay(runtime, account_ids=[account.id]) for _ in range(5))
    )

    assert len(await list_rows(Payment)) == 1


async def test_run_repeated_after_a_restore_charges_once(
    runtime, account, put_autopay, card, charge, travel_to, run_schedules, stand_ins, get_balance
):
    await put_autopay(card)
    travel_to("2031-03-15")
    async with runtime.database.begin() as transaction:
        accounts = await schedule_tasks.lock_accounts(transaction, [account.id])
        await start_due_runs(transaction, accounts)
        await send_charge(runtime.gateways.processor, await transaction.scalar(select(Payment)))
        await transaction.rollback()

    await run_schedules()

    assert (len(stand_ins.processor.charges), await get_balance()) == (1, 0)


async def test_downtime_of_two_months_runs_once(put_autopay, card, charge, run_on, list_rows):
    await put_autopay(card, limitCents=5000)

    await run_on("2031-05-20", "2031-05-20")

    assert len(await list_rows(Payment)) == 1
    assert (await list_rows(Autopay))[0].next_run_on == date(2031, 6, 15)


async def test_new_day_after_a_run_waits_for_next_month(put_autopay, card, charge, run_on):
    await put_autopay(card)
    await run_on("2031-03-15")

    assert (await put_autopay(card, dayOfMonth=20)).json()["nextRunOn"] == "2031-04-20"


async def test_earliest_run_date_follows_the_month_that_has_run(
    client, account, put_autopay, card, charge, run_on
):
    await put_autopay(card)
    await run_on("2031-03-15")

    response = await client.get(f"/autopay?accountId={account.id}")

    assert response.json()["earliestRunOn"] == "2031-04-01"


async def test_run_sends_a_receipt(put_autopay, card, charge, run_on, list_subjects):
    await put_autopay(card)

    await run_on("2031-03-15")

    assert "Payment received" in list_subjects()


async def test_new_card_on_the_run_day_keeps_the_run(session, user, put_autopay, card, travel_to):
    await put_autopay(card)
    travel_to("2031-03-15", "07:00")

    response = await put_autopay(await create_card(session, user))

    assert response.json()["nextRunOn"] == "2031-03-15"


async def test_balance_under_one_dollar_is_skipped(
    session, account, put_autopay, card, run_on, list_rows
):
    await create_charge(session, account, 99)
    await put_autopay(card)

    await run_on("2031-03-15")

    [autopay] = await list_rows(Autopay)
    assert (await list_rows(Payment), autopay.failure_count) == ([], 0)
    assert autopay.next_run_on == date(2031, 4, 15)


async def test_pending_payment_postpones_the_run(
    session, user, pay, put_autopay, card, charge, run_on, stand_ins, list_rows
):
    await put_autopay(card)
    await pay(await create_card(session, user, CardBehavior.CONFIRM_LATE), 2000)
    await run_on("2031-03-15")

    stand_ins.processor.confirm_charge(next(iter(stand_ins.processor.charges)))
    await run_on("2031-03-16", "2031-03-17")

    assert [payment.amount_cents for payment in await list_rows(Payment)] == [2000, 10000]


async def test_failure_notifies_and_leaves_it_on(
    session, user, put_autopay, charge, run_on, list_rows, list_subjects
):
    await put_autopay(await create_card(session, user, CardBehavior.SOFT_DECLINE))

    await run_on("2031-03-15")

    assert "Autopay did not go through" in list_subjects()
    assert (await list_rows(Autopay))[0].enabled is True


async def test_third_failure_in_a_row_turns_it_off(
    session, user, put_autopay, charge, run_on, list_rows, list_subjects
):
    await put_autopay(await create_card(session, user, CardBehavior.SOFT_DECLINE))

    await run_on("2031-03-15", "2031-04-15", "2031-05-15", "2031-06-15")

    assert (len(await list_rows(Payment)), (await list_rows(Autopay))[0].enabled) == (3, False)
    assert list_subjects()[-1] == "Autopay was turned off"


async def test_success_resets_the_failure_count(
    session, account, put_autopay, card, charge, run_on, list_rows
):
    await put_autopay(card)
    autopay = await session.get_one(Autopay, account.id)
    await save_row(session, autopay.sqlmodel_update({"failure_count": 2}))

    await run_on("2031-03-15")

    assert (await list_rows(Autopay))[0].failure_count == 0


async def test_hard_declined_card_is_not_sent_to_the_processor_again(
    session, user, put_autopay, charge, run_on, stand_ins, list_rows
):
    await put_autopay(await create_card(session, user, CardBehavior.HARD_DECLINE))

    await run_on("2031-03-15", "2031-04-15")

    assert len(stand_ins.processor.charges) == 1
    assert (await list_rows(Autopay))[0].failure_count == 2


async def test_notice_is_sent_once_ten_days_before_whatever_the_preferences(
    session, user, put_autopay, card, charge, run_on, stand_ins
):
    await save_row(session, Preference(user_id=user.id, category=Category.billing, channels=[]))
    await put_autopay(card)
    await run_on("2031-03-04")
    assert len(stand_ins.get_messages(user.email)) == 1

    await run_on("2031-03-05", "2031-03-06")

    [_, notice] = stand_ins.get_messages(user.email)
    assert "March 15, 2031, autopay will charge Visa ending 4242 about $120.00" in notice.body


async def test_authorization_copy_is_the_notice_of_a_first_run_within_ten_days(
    put_autopay, card, run_on, list_subjects
):
    await put_autopay(card, dayOfMonth=8)

    await run_on("2031-03-02")

    assert list_subjects() == ["Your autopay authorization"]


async def test_client_is_warned_once_before_the_card_expires(
    session, user, put_autopay, run_on, list_subjects
):
    warning = "Your autopay card expires soon"
    await put_autopay(await create_card(session, user, exp_month=4, exp_year=2031))
    await run_on("2031-03-05", "2031-03-15")
    assert warning not in list_subjects()

    await run_on("2031-04-05")
    assert warning in list_subjects()

    await run_on("2031-04-15", "2031-05-05")
    assert list_subjects().count(warning) == 1
