import pytest

from dev.scenarios.billing import BillingOptions, create_billing_client
from dev.seed.billing import seed
from dev.seed.clients import seed_clients


async def test_seeded_interlock_client_owes_120(session, runtime):
    context = await seed_clients(session, runtime)

    await seed(context)

    assert context.accounts["interlock"][0].balance_cents == 12000


@pytest.mark.parametrize(
    "options",
    [
        BillingOptions(cards=[]),
        BillingOptions(
            cards=["succeed", "mastercard", "expired", "blocked"],
            paid_month_count=3,
            has_autopay=True,
            has_unlock_code=True,
            has_refund_and_failure=True,
            has_pending_payment=True,
            has_second_account=True,
            long_history_count=5,
        ),
    ],
)
async def test_scenario_client_owes_120(database, create_client, options):
    async with database.begin() as session:
        scenario = await create_billing_client(session, options)

    response = await create_client(scenario.token).get(f"/balance?accountId={scenario.account_id}")

    assert response.json()["balanceCents"] == 12000
