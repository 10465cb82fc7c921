from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from sqlmodel import select

from dev.factories.billing import create_card, create_charge, create_fees
from milepost.billing import payment_tasks, schedule_tasks


@pytest.fixture
async def fees(session):
    await create_fees(session)


@pytest.fixture
async def card(session, user):
    return await create_card(session, user)


@pytest.fixture
async def charge(session, account):
    """Leaves `account` owing 120.00."""
    return await create_charge(session, account, 12000)


@pytest.fixture
def pay(client, account):
    async def post_payment(card, amount_cents=12000, key=None, **fields):
        body = {
            "accountId": str(account.id),
            "methodId": str(card.id),
            "amountCents": amount_cents,
        }
        headers = {"Idempotency-Key": key or str(uuid4())}
        return await client.post("/payments", json=body | fields, headers=headers)

    return post_payment


@pytest.fixture
def buy_code(client, account, fees):
    async def post_purchase(card, expected_fee_cents=5000, key=None, **fields):
        body = {
            "accountId": str(account.id),
            "methodId": card and str(card.id),
            "expectedFeeCents": expected_fee_cents,
        }
        headers = {"Idempotency-Key": key or str(uuid4())}
        return await client.post("/unlock-codes", json=body | fields, headers=headers)

    return post_purchase


@pytest.fixture
def put_autopay(client, account):
    async def put(card, **overrides):
        body = {
            "accountId": str(account.id),
            "enabled": True,
            "methodId": str(card.id),
            "dayOfMonth": 15,
        }
        return await client.put("/autopay", json=body | overrides)

    return put


@pytest.fixture
def fetch_payment(client):
    """`await fetch_payment(response)` returns the current state of the payment in `response`."""

    async def fetch(response):
        return (await client.get(f"/payments/{response.json()['id']}")).json()

    return fetch


@pytest.fixture
def list_rows(database):
    """`await list_rows(Model)` reads a whole table afresh, oldest row first."""

    async def read_table(model):
        statement = select(model).order_by(getattr(model, "created_at", None))
        async with database.connect() as session:
            return (await session.exec(statement)).all()

    return read_table


@pytest.fixture
def list_subjects(stand_ins, user):
    """`list_subjects()` returns the subjects of the emails sent to `user`."""
    return lambda: [message.title for message in stand_ins.get_messages(user.email)]


@pytest.fixture
def travel_to(time_machine):
    """`travel_to("2031-03-15")` sets the clock to that day's noon in Chicago."""

    def travel(day, time="12:00"):
        local_time = datetime.fromisoformat(f"{day}T{time}")
        time_machine.move_to(local_time.replace(tzinfo=ZoneInfo("America/Chicago")).timestamp())

    return travel


@pytest.fixture
def run_schedules(runtime, run_jobs):
    """Runs each scheduled billing job once, and then the jobs that they defer."""

    async def run():
        await schedule_tasks.queue_autopay_runs(runtime)
        await schedule_tasks.queue_monthly_fees(runtime)
        await schedule_tasks.queue_autopay_notices(runtime)
        await payment_tasks.reconcile_due_payments(runtime)
        await run_jobs()

    return run
