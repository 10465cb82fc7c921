"""What staff do for a caller. Each function locks the account and tells the client.

`request_id` is generated when the staff form is shown, so that a second submit does nothing.
A refund is `settlement.request_refund`.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.service import lock_account, notify_account_holder
from milepost.billing import ledger, settlement
from milepost.billing.errors import DescriptionRequiredError
from milepost.billing.jobs import RECONCILE_PAYMENT
from milepost.billing.models import EntryKind, LedgerEntry, Payment, PaymentKind, PaymentStatus
from milepost.billing.payment_notices import build_bill_notice
from milepost.billing.payments import build_payment, validate_amount
from milepost.billing.unlock_purchases import check_eligibility
from milepost.core.clock import get_current_time, get_local_date
from milepost.core.jobs import defer_job

MAX_STAFF_AMOUNT_CENTS = 2_500_000
STUCK_AFTER = timedelta(minutes=15)


async def post_charge(
    session: AsyncSession,
    account_id: UUID,
    *,
    amount_cents: int,
    description: str,
    request_id: UUID,
) -> None:
    validate_amount(amount_cents, min_cents=1, max_cents=MAX_STAFF_AMOUNT_CENTS)
    await post_entry(session, account_id, EntryKind.charge, amount_cents, description, request_id)


async def post_adjustment(
    session: AsyncSession,
    account_id: UUID,
    *,
    amount_cents: int,
    description: str,
    request_id: UUID,
) -> None:
    """A negative `amount_cents` is a credit."""
    validate_amount(abs(amount_cents), min_cents=1, max_cents=MAX_STAFF_AMOUNT_CENTS)
    await post_entry(
        session, account_id, EntryKind.adjustment, amount_cents, description, request_id
    )


async def record_cash_payment(
    session: AsyncSession, account_id: UUID, *, amount_cents: int, request_id: UUID
) -> Payment:
    validate_amount(amount_cents, min_cents=1, max_cents=MAX_STAFF_AMOUNT_CENTS)
    account = await lock_account(session, account_id)
    if earlier_payment := await session.get(Payment, request_id):
        return earlier_payment
    payment = build_payment(
        account, kind=PaymentKind.balance, amount_cents=amount_cents, method=None
    )
    payment.id = request_id
    await settlement.mark_succeeded(session, account, payment)
    return payment


async def issue_unlock_code(
    session: AsyncSession, account_id: UUID, *, is_fee_waived: bool, request_id: UUID
) -> Payment:
    """Record the fee as paid in cash or waived. A job then gets the code from the gateway."""
    account = await lock_account(session, account_id)
    if earlier_payment := await session.get(Payment, request_id):
        return earlier_payment
    fee_cents = await check_eligibility(session, account)
    payment = build_payment(
        account,
        kind=PaymentKind.unlock_code,
        amount_cents=0 if is_fee_waived else fee_cents,
        method=None,
    )
    payment.id = request_id
    await settlement.mark_succeeded(session, account, payment)
    return payment


async def set_unlock_barred(session: AsyncSession, account_id: UUID, *, is_barred: bool) -> None:
    """A bar stops new codes, one being issued included. Refund a valid code to void it."""
    (await lock_account(session, account_id)).is_unlock_barred = is_barred


def is_stuck_payment() -> ColumnElement[bool]:
    """Match a payment whose charge or refund has waited longer than `STUCK_AFTER`."""
    deadline = get_current_time() - STUCK_AFTER
    return or_(
        and_(col(Payment.next_check_at).is_not(None), col(Payment.created_at) < deadline),
        col(Payment.refund_requested_at) < deadline,
    )


async def retry_stuck_payment(session: AsyncSession, payment_id: UUID) -> None:
    """Ask the processor again about a charge or a refund, without waiting for the schedule."""
    payment = await session.get_one(Payment, payment_id)
    if payment.status is PaymentStatus.pending:
        await defer_job(session, RECONCILE_PAYMENT, payment_id=payment_id)
    elif payment.refund_requested_at is not None:
        await settlement.request_refund(session, payment_id)


async def post_entry(
    session: AsyncSession,
    account_id: UUID,
    kind: EntryKind,
    amount_cents: int,
    description: str,
    request_id: UUID,
) -> None:
    if not description.strip():
        raise DescriptionRequiredError
    account = await lock_account(session, account_id)
    entry = LedgerEntry(
        account_id=account_id,
        kind=kind,
        description=" ".join(description.split()),
        amount_cents=amount_cents,
        posted_on=get_local_date(account.time_zone),
        source_key=f"staff:{request_id}",
    )
    if await ledger.post_entries(session, [account], [entry]):
        await notify_account_holder(session, account, build_bill_notice(account, entry))
