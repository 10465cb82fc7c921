from datetime import timedelta

from dateutil.relativedelta import relativedelta
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories import billing as factories
from dev.seed.clients import SeedContext
from dev.stand_ins.cards import CardBehavior
from milepost.accounts.models import Account
from milepost.billing.lifecycle import schedule_monthly_fees
from milepost.billing.models import (
    EntrySubject,
    FailureReason,
    Fee,
    PaymentKind,
    PaymentMethod,
    PaymentStatus,
)

DAYS_SINCE_LAST_FEE = 9


async def create_billing_history(
    session: AsyncSession, account: Account, card: PaymentMethod, *, paid_month_count: int
) -> None:
    """Bill and pay some months, then leave a fee and a visit unpaid: 120.00 for an interlock."""
    fee = await session.get_one(Fee, account.program_type)
    last_fee_at = factories.get_past_time(DAYS_SINCE_LAST_FEE)
    for months_ago in range(paid_month_count, 0, -1):
        fee_at = last_fee_at - relativedelta(months=months_ago)
        if months_ago == paid_month_count:
            await factories.create_charge(
                session,
                account,
                fee.installation_cents,
                EntrySubject.installation,
                created_at=fee_at,
            )
        await factories.create_charge(session, account, fee.monthly_cents, created_at=fee_at)
        paid_at = fee_at + timedelta(days=3 + months_ago % 4, minutes=47 * months_ago)
        await factories.create_payment(
            session, account, card, account.balance_cents, created_at=paid_at
        )
    await factories.create_charge(session, account, fee.monthly_cents, created_at=last_fee_at)
    await factories.create_charge(
        session,
        account,
        fee.calibration_cents,
        EntrySubject.calibration,
        created_at=last_fee_at + timedelta(days=2),
    )
    last_fee_on = factories.convert_to_local_date(account, last_fee_at)
    schedule_monthly_fees(account, last_fee_on + relativedelta(months=1))
    await session.flush()


async def create_refunded_and_failed_payments(
    session: AsyncSession, account: Account, card: PaymentMethod
) -> None:
    """Add a refunded unlock code purchase and a payment that the bank declined."""
    await factories.create_payment(
        session,
        account,
        card,
        5000,
        kind=PaymentKind.unlock_code,
        status=PaymentStatus.refunded,
        created_at=factories.get_past_time(20),
        refunded_at=factories.get_past_time(19),
    )
    await factories.create_payment(
        session,
        account,
        card,
        account.balance_cents,
        status=PaymentStatus.failed,
        failure_reason=FailureReason.insufficient_funds,
        created_at=factories.get_past_time(2),
    )


async def seed(context: SeedContext) -> None:
    session = context.session
    await factories.create_fees(session)
    cards = {}
    for login, accounts in context.accounts.items():
        if accounts:
            cards[login] = await factories.create_card(session, context.users[login])
        for account in accounts:
            await create_billing_history(session, account, cards[login], paid_month_count=6)

    await factories.create_autopay(session, context.accounts["mobile"][0], cards["mobile"])
    await factories.create_unlock_code(
        session, context.accounts["mobile"][0], cards["mobile"], days_ago=2
    )
    declining_card = await factories.create_card(
        session, context.users["multipleAccounts"], CardBehavior.SOFT_DECLINE
    )
    await create_refunded_and_failed_payments(
        session, context.accounts["multipleAccounts"][0], declining_card
    )
