"""Calls to the payment processor. None of them runs inside a transaction or under a lock."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.billing import jobs, settlement
from milepost.billing.models import (
    FailureReason,
    Payment,
    PaymentKind,
    PaymentStatus,
    ProcessorWebhook,
)
from milepost.billing.payments import queue_payments
from milepost.core.batches import run_batches
from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, JobPriority, defer_job, handle_job
from milepost.core.runtime import Runtime
from milepost.gateways.errors import GatewayRejectedError, GatewayUnavailableError
from milepost.gateways.processor import Charge, ChargeRequest, PaymentProcessor

logger = structlog.get_logger()

MIN_CHECK_DELAY = timedelta(seconds=5)
MAX_CHECK_DELAY = timedelta(minutes=15)
CARD_DELETION_RETRY_DELAY = timedelta(minutes=5)
RECONCILIATION_BATCH_SIZE = 500
WEBHOOK_RETENTION = timedelta(days=90)


@handle_job(jobs.CHARGE_PAYMENT)
@handle_job(jobs.CHARGE_AUTOPAY)
async def charge_payment(runtime: Runtime, *, payment_id: UUID) -> None:
    await settle_payment(runtime, payment_id, is_first_attempt=True)


@handle_job(jobs.RECONCILE_PAYMENT)
async def reconcile_payment(runtime: Runtime, *, payment_id: UUID) -> None:
    await settle_payment(runtime, payment_id, is_first_attempt=False)


@handle_job(Job("billing.reconcile_due_payments", cron="* * * * * */10"))
async def reconcile_due_payments(runtime: Runtime) -> None:
    await run_batches(runtime.database, queue_due_checks, batch_size=RECONCILIATION_BATCH_SIZE)


async def queue_due_checks(session: AsyncSession, batch_size: int) -> int:
    statement = (
        select(Payment)
        .where(col(Payment.next_check_at) <= get_current_time())
        .order_by(col(Payment.next_check_at))
        .limit(batch_size)
        .with_for_update(key_share=True, skip_locked=True)
    )
    payments = (await session.exec(statement)).all()
    await queue_payments(session, jobs.RECONCILE_PAYMENT, payments)
    return len(payments)


@handle_job(jobs.REFUND_PAYMENT)
async def refund_payment(runtime: Runtime, *, payment_id: UUID) -> None:
    async with runtime.database.connect() as session:
        payment = await session.get_one(Payment, payment_id)
    if payment.status is not PaymentStatus.succeeded:
        return
    try:
        charge = await runtime.gateways.processor.refund_charge(payment.id, payment.amount_cents)
    except GatewayRejectedError:
        # `refund_requested_at` stays set, which lists the payment for staff as stuck.
        logger.error("refund_rejected", payment_id=str(payment_id))
        return
    async with runtime.database.begin() as session:
        await settlement.apply_charge(session, charge)


@handle_job(jobs.DELETE_CARD)
async def delete_card(runtime: Runtime, *, token: str) -> None:
    """Delete the card at the processor once no pending payment needs it."""
    async with runtime.database.begin() as session:
        statement = select(Payment.id).where(
            col(Payment.next_check_at).is_not(None), Payment.card_token == token
        )
        if (await session.exec(statement)).first():
            run_at = get_current_time() + CARD_DELETION_RETRY_DELAY
            await defer_job(session, jobs.DELETE_CARD, run_at=run_at, token=token)
            return
    await runtime.gateways.processor.delete_card(token)


@handle_job(Job("billing.delete_old_webhooks", JobPriority.bulk, cron="27 * * * *"))
async def delete_old_webhooks(runtime: Runtime) -> None:
    is_old = col(ProcessorWebhook.received_at) < get_current_time() - WEBHOOK_RETENTION
    async with runtime.database.begin() as session:
        await session.exec(delete(ProcessorWebhook).where(is_old))


async def settle_payment(runtime: Runtime, payment_id: UUID, *, is_first_attempt: bool) -> None:
    async with runtime.database.connect() as session:
        payment = await session.get_one(Payment, payment_id)
    if payment.status is not PaymentStatus.pending:
        return
    processor = runtime.gateways.processor
    try:
        charge = None if is_first_attempt else await processor.get_charge(payment_id)
        charge = charge or await send_charge(processor, payment)
    except GatewayUnavailableError as error:
        # The card may have been charged, so the payment stays pending.
        logger.warning("charge_outcome_unknown", payment_id=str(payment_id), cause=str(error))
    else:
        async with runtime.database.begin() as session:
            if charge is not None:
                await settlement.apply_charge(session, charge)
            else:
                payment = await session.get_one(Payment, payment_id)
                account = await settlement.lock_payment(session, payment)
                await settlement.mark_failed(
                    session, account, payment, FailureReason.processor_error
                )
    await schedule_next_check(runtime, payment)


async def send_charge(processor: PaymentProcessor, payment: Payment) -> Charge | None:
    """Return None if the processor refuses the charge and has none from an earlier attempt."""
    request = ChargeRequest(
        reference=payment.id,
        card_token=payment.card_token or "",
        amount_cents=payment.amount_cents,
        is_recurring=payment.kind is PaymentKind.autopay,
    )
    try:
        return await processor.create_charge(request)
    except GatewayRejectedError:
        return await processor.get_charge(payment.id)


async def schedule_next_check(runtime: Runtime, payment: Payment) -> None:
    """If the payment is still pending, check again after half its age."""
    now = get_current_time()
    delay = min(MAX_CHECK_DELAY, max(MIN_CHECK_DELAY, (now - payment.created_at) / 2))
    async with runtime.database.connect() as session:
        await session.exec(
            update(Payment)
            .where(col(Payment.id) == payment.id, col(Payment.status) == PaymentStatus.pending)
            .values(next_check_at=now + delay)
        )
