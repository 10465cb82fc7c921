"""Starts payments. A request only commits a pending row; a job calls the processor."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.billing import errors
from milepost.billing.cards import get_usable_card
from milepost.billing.jobs import CHARGE_PAYMENT
from milepost.billing.models import (
    MAX_PAYMENT_CENTS,
    MIN_PAYMENT_CENTS,
    Payment,
    PaymentKind,
    PaymentMethod,
    PaymentStatus,
)
from milepost.billing.schemas import PaymentCreate
from milepost.core.clock import get_current_time, get_local_date
from milepost.core.i18n import format_money
from milepost.core.jobs import Job, defer_jobs
from milepost.core.ownership import get_owned
from milepost.core.references import build_reference

MAX_BALANCE_MULTIPLE = 10
# A queued job sets the next check itself. This delay only covers a job that never finishes:
# the priority of `RUN_AUTOPAY` keeps the queue of charges far shorter.
QUEUED_CHECK_DELAY = timedelta(hours=1)


def compute_max_payment_cents(balance_cents: int) -> int:
    return min(MAX_PAYMENT_CENTS, max(MIN_PAYMENT_CENTS, MAX_BALANCE_MULTIPLE * balance_cents))


def validate_amount(amount_cents: int, *, min_cents: int, max_cents: int) -> None:
    if amount_cents < min_cents:
        raise errors.AmountTooSmallError(minimum=format_money(min_cents))
    if amount_cents > max_cents:
        raise errors.AmountTooLargeError(maximum=format_money(max_cents))


def build_payment(
    account: Account, *, kind: PaymentKind, amount_cents: int, method: PaymentMethod | None
) -> Payment:
    payment = Payment(
        account_id=account.id,
        account_number=account.account_number,
        user_id=account.user_id,
        kind=kind,
        amount_cents=amount_cents,
        confirmation_number=build_reference(uuid4()),
    )
    if method is not None:
        payment.method_id = method.id
        payment.card_brand = method.brand
        payment.card_last4 = method.last4
        payment.card_token = method.processor_token
    return payment


async def queue_payments(session: AsyncSession, job: Job, payments: Sequence[Payment]) -> None:
    """Store the pending `payments` and defer `job` for each."""
    for payment in payments:
        payment.next_check_at = get_current_time() + QUEUED_CHECK_DELAY
    session.add_all(payments)
    await session.flush()
    await defer_jobs(session, job, [{"payment_id": payment.id} for payment in payments])


async def find_pending_payment_ids(
    session: AsyncSession, account_ids: Collection[UUID]
) -> dict[UUID, UUID]:
    """Map each account that has a pending payment toward its balance to that payment's id."""
    rows = await session.exec(
        select(Payment.account_id, Payment.id).where(
            col(Payment.account_id).in_(account_ids),
            Payment.status == PaymentStatus.pending,
            Payment.kind != PaymentKind.unlock_code,
        )
    )
    return dict(rows.all())


async def start_payment(
    session: AsyncSession, request: PaymentCreate, *, payment_id: UUID, user_id: UUID
) -> Payment:
    account = await get_owned(session, Account, request.account_id, user_id=user_id, lock=True)
    today = get_local_date(account.time_zone)
    method = await get_usable_card(session, request.method_id, user_id=user_id, today=today)
    if await find_pending_payment_ids(session, [account.id]):
        raise errors.PaymentPendingError
    if account.balance_cents <= 0:
        raise errors.NothingDueError
    # The app may be showing a cached balance from before an earlier payment settled.
    if account.balance_cents < (request.expected_balance_cents or 0):
        raise errors.BalanceChangedError(balance=format_money(account.balance_cents))
    validate_amount(
        request.amount_cents,
        min_cents=MIN_PAYMENT_CENTS,
        max_cents=compute_max_payment_cents(account.balance_cents),
    )
    payment = build_payment(
        account, kind=PaymentKind.balance, amount_cents=request.amount_cents, method=method
    )
    payment.id = payment_id
    await queue_payments(session, CHARGE_PAYMENT, [payment])
    return payment
