"""The scheduled work of autopay, on a batch of accounts whose row locks the caller holds."""

from collections.abc import Sequence
from uuid import uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.billing import settlement
from milepost.billing.autopay import (
    build_autopay_read,
    compute_run_cents,
    schedule_run,
    warn_if_card_expires,
)
from milepost.billing.autopay_notices import build_upcoming_notice
from milepost.billing.cards import get_card_status
from milepost.billing.fees import get_fees
from milepost.billing.jobs import CHARGE_AUTOPAY
from milepost.billing.models import Autopay, FailureReason, PaymentKind, PaymentMethod
from milepost.billing.monthly_fees import post_due_monthly_fees
from milepost.billing.payments import build_payment, find_pending_payment_ids, queue_payments
from milepost.billing.schedule import ONE_DAY
from milepost.core.clock import get_local_date
from milepost.notifications.service import notify_user

FAILURE_REASON_BY_CARD_STATUS = {
    "expired": FailureReason.card_expired,
    "declined": FailureReason.card_blocked,
}


async def start_due_runs(session: AsyncSession, accounts: Sequence[Account]) -> None:
    # A fee due on the day of the run belongs to that run, whichever job comes first.
    await post_due_monthly_fees(session, accounts)
    pending_payment_ids = await find_pending_payment_ids(session, [item.id for item in accounts])
    payments = []
    for account, autopay, method in await list_enabled_autopays(session, accounts):
        today = get_local_date(account.time_zone)
        run_on = autopay.next_run_on
        if run_on is None or run_on > today or account.id in pending_payment_ids:
            continue
        schedule_run(autopay, earliest=today + ONE_DAY)
        amount_cents = compute_run_cents(autopay, account.balance_cents)
        if amount_cents == 0:
            continue
        payment = build_payment(
            account, kind=PaymentKind.autopay, amount_cents=amount_cents, method=method
        )
        payment.autopay_month = run_on.replace(day=1)
        # A restored backup repeats the run. With the same id, the processor charges only once.
        payment.id = uuid5(account.id, payment.autopay_month.isoformat())
        if reason := FAILURE_REASON_BY_CARD_STATUS.get(get_card_status(method, today)):
            session.add(payment)
            await settlement.mark_failed(session, account, payment, reason)
        else:
            payments.append(payment)
    await queue_payments(session, CHARGE_AUTOPAY, payments)


async def send_due_notices(session: AsyncSession, accounts: Sequence[Account]) -> None:
    fees = await get_fees(session)
    for account, autopay, method in await list_enabled_autopays(session, accounts):
        if autopay.notice_on is None or autopay.notice_on > get_local_date(account.time_zone):
            continue
        autopay.notice_on = None
        next_run = build_autopay_read(account, autopay, fees.get(account.program_type))
        notice = build_upcoming_notice(account, method, next_run)
        await notify_user(session, user_id=autopay.user_id, notice=notice, is_mandatory=True)
        await warn_if_card_expires(session, autopay, method)


async def list_enabled_autopays(
    session: AsyncSession, accounts: Sequence[Account]
) -> list[tuple[Account, Autopay, PaymentMethod]]:
    account_by_id = {account.id: account for account in accounts}
    rows = await session.exec(
        select(Autopay, PaymentMethod)
        .join(PaymentMethod)
        .where(col(Autopay.account_id).in_(account_by_id))
    )
    return [(account_by_id[autopay.account_id], autopay, method) for autopay, method in rows]
