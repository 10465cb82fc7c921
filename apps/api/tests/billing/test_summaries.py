import pytest

from dev.factories import billing as factories
from dev.factories.accounts import create_account
from milepost.billing.models import PaymentStatus
from milepost.billing.summaries import list_billing_summaries
from milepost.core.i18n import Language


@pytest.fixture
def list_summaries(database, user):
    async def read_summaries():
        async with database.connect() as session:
            rows = await list_billing_summaries(session, user_id=user.id, language=Language.en)
        return [summary for _, summary in rows]

    return read_summaries


async def test_each_account_gets_its_own_summary_from_one_statement(
    session, user, account, fees, card, charge, list_summaries, record_statements
):
    for amount_cents in (100, 200, 300):
        await factories.create_payment(session, account, card, amount_cents)
    await factories.create_unlock_code(session, account, card)
    await factories.create_autopay(session, account, card)
    await factories.create_payment(session, account, card, 400, status=PaymentStatus.pending)
    await create_account(session, user)

    with record_statements() as statements:
        active_summary, empty_summary = await list_summaries()

    assert len(statements) == 1
    assert [entry.amount_cents for entry in active_summary.latest_entries] == [-300, -200, -100]
    assert (active_summary.total_paid_cents, active_summary.pending_payment.amount_cents) == (
        5600,
        400,
    )
    assert (active_summary.autopay.next_amount_cents, active_summary.unlock_code.status) == (
        11400,
        "issued",
    )
    assert (
        empty_summary.latest_entries,
        empty_summary.total_paid_cents,
        empty_summary.autopay.enabled,
    ) == ([], 0, False)
    assert (empty_summary.pending_payment, empty_summary.unlock_code) == (None, None)


async def test_failed_payment_shows_until_a_later_one_succeeds(
    session, account, card, charge, list_summaries
):
    await factories.create_payment(session, account, card, 100, status=PaymentStatus.failed)
    assert (await list_summaries())[0].failed_payment is not None

    await factories.create_payment(session, account, card, 100)

    assert (await list_summaries())[0].failed_payment is None
