import asyncio
import csv
from uuid import uuid4

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.billing import create_fees
from milepost.admin import exports
from milepost.billing.models import Payment, UnlockCode


@pytest.fixture
def submit(agent_client, account):
    async def submit_action(action, **values):
        return await agent_client.submit(f"/admin/accounts/{account.id}/{action}", **values)

    return submit_action


def parse_csv(response):
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


@pytest.mark.parametrize(
    ("amount", "expected_cents"),
    [("75", 7_500), (" $1,200.50 ", 120_050), ("19.9", 1_990), (".07", 7), ("4.35", 435)],
)
async def test_charge_reads_dollars_as_people_type_them(
    submit, get_balance, amount, expected_cents
):
    await submit("charge", amount_cents=amount, description="Tow")

    assert await get_balance() == expected_cents


@pytest.mark.parametrize("amount", ["", "0", "-5", "12,50", "1.234", "1e3", "ten", "9999999"])
async def test_invalid_amount_is_refused_and_input_is_kept(submit, get_balance, amount):
    response = await submit("charge", amount_cents=amount, description="Tow to Uptown")

    assert 'aria-invalid="true"' in response.text
    assert 'value="Tow to Uptown"' in response.text
    assert await get_balance() == 0


@pytest.mark.parametrize(("direction", "expected_cents"), [("credit", -500), ("debit", 500)])
async def test_adjustment_moves_the_balance(submit, get_balance, direction, expected_cents):
    await submit("adjustment", direction=direction, amount_cents="5", description="Correction")

    assert await get_balance() == expected_cents


@pytest.mark.parametrize(
    ("action", "expected_cents"), [("charge", 500), ("adjustment", -500), ("cash-payment", -500)]
)
async def test_parallel_submits_of_one_form_post_once(
    agent_client, submit, get_balance, action, expected_cents
):
    await agent_client.get("/admin/")
    values = {"amount_cents": "5", "description": "Tow", "direction": "credit"}
    request_id = uuid4()

    responses = await asyncio.gather(
        *(submit(action, request_id=request_id, **values) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {303}
    assert await get_balance() == expected_cents


@pytest.mark.parametrize(("rate", "expected_cents"), [("$59.50", 5950), ("0", 0), ("", None)])
async def test_monthly_rate_is_set_or_cleared(submit, session, account, rate, expected_cents):
    account.monthly_fee_cents = 8900
    await session.flush()

    await submit("monthly-rate", rate_cents=rate)

    await session.refresh(account)
    assert account.monthly_fee_cents == expected_cents


async def test_voiding_a_waived_code_revokes_it(agent_client, submit, session, run_jobs, stand_ins):
    await create_fees(session)
    await submit("unlock-code", fee="waived")
    await run_jobs()
    url = f"/admin/payments/{(await session.exec(select(Payment.id))).one()}/refund"

    response = await agent_client.submit(url)
    await run_jobs()

    assert "Voided the unlock code" in (await agent_client.get(response.headers["location"])).text
    assert len(stand_ins.revoked_code_references) == 1


async def test_second_refund_is_refused(agent_client, submit, session, get_balance):
    await submit("cash-payment", amount_cents="20")
    url = f"/admin/payments/{(await session.exec(select(Payment.id))).one()}/refund"

    responses = [await agent_client.submit(url), await agent_client.submit(url)]

    assert [response.status_code for response in responses] == [303, 409]
    assert await get_balance() == 0


async def test_issued_code_shows_on_the_account(agent_client, submit, session, account, run_jobs):
    await create_fees(session)

    await submit("unlock-code", fee="waived")
    await run_jobs()

    code = (await session.exec(select(UnlockCode.code))).one()
    assert f">{code}<" in (await agent_client.get(f"/admin/accounts/{account.id}")).text


@pytest.mark.parametrize(
    ("actions", "expected_count"), [(["bar-codes"], 0), (["bar-codes", "allow-codes"], 1)]
)
async def test_bar_stops_codes_until_lifted(submit, session, actions, expected_count):
    await create_fees(session)
    for action in actions:
        await submit(action)

    await submit("unlock-code", fee="cash")

    assert len((await session.exec(select(UnlockCode))).all()) == expected_count


async def test_ledger_export_escapes_formulas_but_not_amounts(admin_client, submit, account):
    await submit("adjustment", direction="credit", amount_cents="5", description="=1+1")

    [row] = parse_csv(await admin_client.get(f"/admin/exports/ledger/{account.id}"))

    assert (row["Description"], row["Amount"]) == ("'=1+1", "-5.00")


async def test_account_export_spans_batches(admin_client, session, monkeypatch):
    monkeypatch.setattr(exports, "BATCH_SIZE", 2)
    for name in ("@Ana", "+Bo", "José"):
        await create_account(session, None, holder_name=name)

    rows = parse_csv(await admin_client.get("/admin/exports/accounts"))

    assert [row["Holder name"] for row in rows] == ["José", "'+Bo", "'@Ana"]
