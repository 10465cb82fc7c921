"""Billing for Home: every account of a user, in one statement."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, func, or_, select, true
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.billing.autopay import build_autopay_read
from milepost.billing.fees import get_monthly_fee_cents
from milepost.billing.ledger import build_entry_read
from milepost.billing.models import (
    Autopay,
    Fee,
    LedgerEntry,
    Payment,
    PaymentKind,
    PaymentStatus,
    UnlockCode,
    UnlockCodeStatus,
)
from milepost.billing.schemas import BillingSummary, PaymentRead, UnlockCodeRead
from milepost.billing.unlock_codes import is_valid_code
from milepost.core.i18n import Language
from milepost.core.models import Record
from milepost.core.ownership import is_owned_by

LATEST_ENTRY_COUNT = 3

RecordT = TypeVar("RecordT", bound=Record)


def alias_latest(
    model: type[RecordT], *conditions: ColumnElement[bool], row_count: int = 1
) -> type[RecordT]:
    """Alias `model` to a lateral subquery of its newest rows that meet `conditions`."""
    statement = select(model).where(*conditions).order_by(col(model.created_at).desc())
    return aliased(model, statement.limit(row_count).correlate(Account).lateral())


@cache
def build_statement() -> Select[*tuple[Any, ...]]:
    user_id: BindParameter[UUID] = bindparam("user_id")
    is_account_payment = col(Payment.account_id) == Account.id
    is_own_payment = is_account_payment & is_owned_by(Payment, user_id)
    pending_payment = alias_latest(
        Payment, is_own_payment, col(Payment.status) == PaymentStatus.pending
    )
    latest_payment = alias_latest(
        Payment, is_own_payment, col(Payment.kind) != PaymentKind.unlock_code
    )
    unlock_code = alias_latest(
        UnlockCode,
        col(UnlockCode.account_id) == Account.id,
        is_owned_by(UnlockCode, user_id),
        or_(is_valid_code(), col(UnlockCode.status) == UnlockCodeStatus.issuing),
    )
    entry = alias_latest(
        LedgerEntry, col(LedgerEntry.account_id) == Account.id, row_count=LATEST_ENTRY_COUNT
    )
    total_paid = (
        select(func.coalesce(func.sum(Payment.amount_cents), 0).label("cents"))
        .where(is_account_payment, col(Payment.status) == PaymentStatus.succeeded)
        .correlate(Account)
        .lateral()
    )
    statement = (
        select(Account, Autopay, Fee, pending_payment, latest_payment, unlock_code, entry)
        .add_columns(total_paid.c.cents)
        .select_from(Account)
        .outerjoin(Autopay, col(Autopay.account_id) == Account.id)
        .outerjoin(Fee, col(Fee.program_type) == Account.program_type)
    )
    for lateral in (total_paid, pending_payment, latest_payment, unlock_code, entry):
        statement = statement.outerjoin(lateral, true())
    return statement.where(is_owned_by(Account, user_id)).order_by(
        col(Account.created_at), col(Account.id), col(entry.created_at).desc()
    )


async def list_billing_summaries(
    session: AsyncSession, *, user_id: UUID, language: Language
) -> list[tuple[Account, BillingSummary]]:
    """Return each of the user's accounts, oldest first, with its summary."""
    results: dict[UUID, tuple[Account, BillingSummary]] = {}
    rows = await session.exec(build_statement(), params={"user_id": user_id})  # type: ignore[call-overload]
    for account, autopay, fee, pending, latest, unlock_code, entry, total_paid_cents in rows:
        if account.id not in results:
            has_failed = latest and latest.status is PaymentStatus.failed
            is_failure_open = has_failed and account.balance_cents > 0
            summary = BillingSummary(
                autopay=build_autopay_read(
                    account, autopay or Autopay(account_id=account.id, user_id=user_id), fee
                ),
                pending_payment=PaymentRead.model_validate(pending) if pending else None,
                failed_payment=PaymentRead.model_validate(latest) if is_failure_open else None,
                unlock_code=UnlockCodeRead.model_validate(unlock_code) if unlock_code else None,
                latest_entries=[],
                total_paid_cents=total_paid_cents,
                monthly_fee_cents=get_monthly_fee_cents(account, fee),
            )
            results[account.id] = (account, summary)
        if entry is not None:
            entry_read = build_entry_read(entry, user_id=user_id, language=language)
            results[account.id][1].latest_entries.append(entry_read)
    return list(results.values())
