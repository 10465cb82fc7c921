"""Random sequences of billing events, through the API, the jobs and the stand-in processor."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from functools import wraps
from itertools import accumulate
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from dev.factories.accounts import create_account
from dev.factories.billing import create_card, create_charge, create_fees
from dev.factories.users import create_user
from dev.stand_ins.cards import CardBehavior
from milepost.billing import settlement
from milepost.billing.models import LedgerEntry, Payment, UnlockCode
from milepost.billing.payment_tasks import reconcile_due_payments
from milepost.core.clock import get_local_date
from milepost.gateways.errors import GatewayUnavailableError
from tests.fixtures.database import delete_all_rows

indexes = st.integers(0, 7)
MACHINE_SETTINGS = settings(
    max_examples=8,
    stateful_step_count=35,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)


def run_on_loop(method):
    """Hypothesis is synchronous, so it runs in a thread and hands each step to the test's loop."""

    @wraps(method)
    def run(self, **arguments):
        return asyncio.run_coroutine_threadsafe(method(self, **arguments), self.loop).result()

    return run


def choose_item(items, index):
    return items[index % len(items)]


class BillingMachine(RuleBasedStateMachine):
    def __init__(self, loop, fixtures):
        super().__init__()
        self.loop = loop
        vars(self).update(fixtures)
        self.processor = self.stand_ins.processor

    @initialize()
    @run_on_loop
    async def create_client(self):
        await delete_all_rows(self.database)
        self.processor.charges.clear()
        self.stand_ins.webhooks.held.clear()
        self.stand_ins.outages.clear()
        self.travel_to("2031-01-31")
        async with self.database.begin() as session:
            await create_fees(session)
            user = await create_user(session, email=None)
            today = get_local_date("America/Chicago")
            self.account = await create_account(session, user, next_fee_on=today)
            await create_charge(session, self.account, 12000)
            self.cards = [await create_card(session, user, behavior) for behavior in CardBehavior]
        self.client = await self.sign_in(user)

    async def submit(self, method, path, card_index, key=None, **fields):
        card = choose_item(self.cards, card_index)
        body = {"accountId": str(self.account.id), "methodId": str(card.id), **fields}
        headers = {"Idempotency-Key": key or str(uuid4())}
        response = await self.client.request(method, path, json=body, headers=headers)
        assert response.status_code < 500

    async def run_worker(self):
        with suppress(GatewayUnavailableError):
            await self.run_schedules()

    @rule(
        card_index=indexes,
        amount_cents=st.sampled_from([100, 1999, 12000]),
        key=st.sampled_from([None, "repeated"]),
    )
    @run_on_loop
    async def pay(self, card_index, amount_cents, key):
        await self.submit("POST", "/payments", card_index, key, amountCents=amount_cents)

    @rule(card_index=indexes)
    @run_on_loop
    async def buy_code(self, card_index):
        await self.submit("POST", "/unlock-codes", card_index, expectedFeeCents=5000)
        await self.run_worker()

    @rule(card_index=indexes, day=st.integers(1, 28), enabled=st.sampled_from([True, True, False]))
    @run_on_loop
    async def set_autopay(self, card_index, day, enabled):
        await self.submit("PUT", "/autopay", card_index, enabled=enabled, dayOfMonth=day)

    @rule(card_index=indexes)
    @run_on_loop
    async def delete_card(self, card_index):
        card = choose_item(self.cards, card_index)
        response = await self.client.delete(f"/payment-methods/{card.id}")
        assert response.status_code in {204, 404, 409}

    @rule(
        service=st.sampled_from(["processor", "devices"]),
        mode=st.sampled_from(["unavailable", "timeout"]),
    )
    @run_on_loop
    async def run_worker_during_outage(self, service, mode):
        self.stand_ins.outages[service] = mode
        await self.run_worker()
        self.stand_ins.outages.clear()

    @rule(minutes=st.sampled_from([0, 1, 30, 10 * 24 * 60, 31 * 24 * 60]))
    @run_on_loop
    async def advance_time(self, minutes):
        self.time_machine.shift(timedelta(minutes=minutes))
        await self.run_worker()

    @rule(webhook_indexes=st.lists(indexes, min_size=1, max_size=4))
    @run_on_loop
    async def deliver_webhooks_in_parallel(self, webhook_indexes):
        if newest_first := self.stand_ins.webhooks.held[::-1]:
            webhooks = [choose_item(newest_first, index) for index in webhook_indexes]
            responses = await asyncio.gather(*(item.deliver(self.client) for item in webhooks))
            assert {response.status_code for response in responses} == {204}

    @rule(charge_index=indexes)
    @run_on_loop
    async def confirm_and_refund_at_processor(self, charge_index):
        if references := list(self.processor.charges):
            self.processor.confirm_charge(choose_item(references, charge_index))
            self.processor.refund_charge(choose_item(references, charge_index))

    @rule(payment_index=indexes)
    @run_on_loop
    async def refund_by_staff(self, payment_index):
        if payments := [
            item for item in await self.list_rows(Payment) if item.status == "succeeded"
        ]:
            async with self.database.begin() as session:
                await settlement.request_refund(session, choose_item(payments, payment_index).id)

    @invariant()
    @run_on_loop
    async def check_balance_equals_ledger(self):
        entries = await self.list_rows(LedgerEntry)
        running_totals = list(accumulate(entry.amount_cents for entry in entries))
        balance = (await self.client.get(f"/balance?accountId={self.account.id}")).json()
        assert running_totals == [entry.balance_after_cents for entry in entries]
        assert running_totals[-1] == balance["balanceCents"]

    @invariant()
    @run_on_loop
    async def check_codes_and_entries_have_succeeded_payments(self):
        paid = {
            item.id: item for item in await self.list_rows(Payment) if item.status == "succeeded"
        }
        unlock_codes = await self.list_rows(UnlockCode)
        entries = await self.list_rows(LedgerEntry)
        assert {item.payment_id for item in unlock_codes if item.code} <= paid.keys()
        assert -sum(entry.amount_cents for entry in entries if entry.payment_id) == sum(
            payment.amount_cents for payment in paid.values() if payment.kind != "unlock_code"
        )

    @run_on_loop
    async def teardown(self):
        """Once the processor finishes and every webhook arrives, both sides agree."""
        # A resent charge, its confirmation and a refund that follows it each take one round.
        for _ in range(3):
            self.time_machine.shift(timedelta(hours=2))
            await reconcile_due_payments(self.runtime)
            await self.run_jobs()
            for reference in list(self.processor.charges):
                self.processor.confirm_charge(reference)
            await self.stand_ins.webhooks.deliver_held(self.client)

        payments = await self.list_rows(Payment)
        assert all(payment.status != "pending" for payment in payments)
        assert {
            item.id: (item.status, item.amount_cents)
            for item in payments
            if item.status != "failed"
        } == {
            charge.reference: (charge.status, charge.amount_cents)
            for charge in self.processor.charges.values()
            if charge.status != "failed"
        }


@pytest.fixture
def machine_fixtures(
    runtime,
    database,
    stand_ins,
    sign_in,
    run_jobs,
    run_schedules,
    list_rows,
    travel_to,
    time_machine,
):
    return locals()


async def test_balance_ledger_processor_and_codes_agree(machine_fixtures):
    loop = asyncio.get_running_loop()

    @seed(4)
    def create_machine():
        return BillingMachine(loop, machine_fixtures)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
