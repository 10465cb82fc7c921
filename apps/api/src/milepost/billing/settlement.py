"""A payment's state machine. Results may repeat and arrive in any order.

pending -> failed -> succeeded -> refunded: a payment skips states but never goes back.
"""

from uuid import UUID

import structlog
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import lock_account, notify_account_holder
from milepost.billing import autopay, ledger, payment_notices, unlock_codes
from milepost.billing.errors import NotRefundableError
from milepost.billing.jobs import REFUND_PAYMENT, SEND_RECEIPT
from milepost.billing.models import (
    EntryKind,
    EntrySubject,
    FailureReason,
    LedgerEntry,
    Payment,
    PaymentKind,
    PaymentMethod,
    PaymentStatus,
)
from milepost.core.clock import get_current_time, get_local_date
from milepost.core.jobs import defer_job
from milepost.gateways.processor import Charge
from milepost.notifications.models import Notice
from milepost.notifications.service import notify_user

logger = structlog.get_logger()

HARD_DECLINES = frozenset({FailureReason.card_blocked, FailureReason.card_expired})
UNPAID_STATUSES = frozenset({PaymentStatus.pending, PaymentStatus.failed})


async def lock_payment(session: AsyncSession, payment: Payment) -> Account:
    """Take the account's row lock, which guards its payments, and re-read `payment`."""
    account = await lock_account(session, payment.account_id)
    await session.refresh(payment)
    return account


async def apply_charge(session: AsyncSession, charge: Charge) -> None:
    """Apply the processor's view of a charge, from a response, a webhook or a lookup."""
    payment = await session.get(Payment, charge.reference)
    if payment is None or payment.amount_cents != charge.amount_cents:
        logger.error("charge_matches_no_payment", reference=str(charge.reference))
        return
    account = await lock_payment(session, payment)
    payment.processor_ref = charge.id
    if charge.status == "failed":
        reason = FailureReason(charge.decline_code or FailureReason.card_declined)
        await mark_failed(session, account, payment, reason)
    elif charge.status == "succeeded":
        await mark_succeeded(session, account, payment)
    elif charge.status == "refunded":
        await mark_refunded(session, account, payment)


async def mark_succeeded(session: AsyncSession, account: Account, payment: Payment) -> None:
    if payment.status not in UNPAID_STATUSES:
        return
    await apply_success(session, account, payment)
    if payment.kind is PaymentKind.unlock_code:
        await unlock_codes.start_issuing(session, payment)
    if payment.kind is PaymentKind.autopay:
        await autopay.reset_failure_count(session, payment)
        # No PDF: one for every account in a run would take longer than the charges.
        notice = payment_notices.build_receipt_notice(account, payment)
        await notify_payer(session, account, payment, notice)
    elif payment.amount_cents > 0:
        await defer_job(session, SEND_RECEIPT, payment_id=payment.id)


async def mark_failed(
    session: AsyncSession, account: Account, payment: Payment, reason: FailureReason
) -> None:
    if payment.status is not PaymentStatus.pending:
        return
    end_pending(payment, PaymentStatus.failed)
    payment.failure_reason = reason
    if reason in HARD_DECLINES:
        await session.exec(
            update(PaymentMethod)
            .where(col(PaymentMethod.id) == payment.method_id)
            .values(is_hard_declined=True)
        )
    await notify_payer(session, account, payment, payment_notices.build_failure_notice(payment))
    if payment.kind is PaymentKind.autopay:
        await autopay.record_failure(session, account, payment)


async def mark_refunded(session: AsyncSession, account: Account, payment: Payment) -> None:
    if payment.status is PaymentStatus.refunded:
        return
    if payment.status in UNPAID_STATUSES:
        await apply_success(session, account, payment)
    payment.status = PaymentStatus.refunded
    payment.refunded_at = get_current_time()
    payment.refund_requested_at = None
    if payment.kind is PaymentKind.unlock_code:
        await unlock_codes.void_code(session, payment.id)
    else:
        await post_payment_entry(session, account, payment, EntryKind.refund)
    if payment.amount_cents > 0:
        await notify_payer(session, account, payment, payment_notices.build_refund_notice(payment))


async def request_refund(session: AsyncSession, payment_id: UUID) -> Payment:
    """Refund in full: through the processor for a card, and at once for cash."""
    payment = await session.get_one(Payment, payment_id)
    account = await lock_payment(session, payment)
    if payment.status is not PaymentStatus.succeeded:
        raise NotRefundableError
    if payment.method_id is None:
        await mark_refunded(session, account, payment)
    else:
        payment.refund_requested_at = payment.refund_requested_at or get_current_time()
        await defer_job(session, REFUND_PAYMENT, payment_id=payment.id)
    return payment


async def notify_payer(
    session: AsyncSession, account: Account, payment: Payment, notice: Notice
) -> None:
    """A card's details go only to its owner, who may have unlinked the account since."""
    if payment.user_id is not None:
        await notify_user(session, user_id=payment.user_id, notice=notice)
    elif payment.method_id is None:
        await notify_account_holder(session, account, notice)


def end_pending(payment: Payment, status: PaymentStatus) -> None:
    payment.status = status
    payment.card_token = None
    payment.next_check_at = None


async def apply_success(session: AsyncSession, account: Account, payment: Payment) -> None:
    """Set the status and credit the ledger, with no notice and no unlock code."""
    end_pending(payment, PaymentStatus.succeeded)
    payment.failure_reason = None
    # A payment taken by staff is not stored yet, and its entry or code refers to it.
    session.add(payment)
    await session.flush()
    if payment.kind is not PaymentKind.unlock_code:
        await post_payment_entry(session, account, payment, EntryKind.payment)
        payment.balance_after_cents = account.balance_cents


async def post_payment_entry(
    session: AsyncSession, account: Account, payment: Payment, kind: EntryKind
) -> None:
    is_refund = kind is EntryKind.refund
    entry = LedgerEntry(
        account_id=account.id,
        kind=kind,
        subject=EntrySubject.refund if is_refund else get_payment_subject(payment),
        amount_cents=payment.amount_cents if is_refund else -payment.amount_cents,
        posted_on=get_local_date(account.time_zone),
        payment_id=payment.id,
        payer_id=payment.user_id,
    )
    await ledger.post_entries(session, [account], [entry])


def get_payment_subject(payment: Payment) -> EntrySubject:
    if payment.kind is PaymentKind.autopay:
        return EntrySubject.autopay
    return EntrySubject.cash_payment if payment.method_id is None else EntrySubject.card_payment
