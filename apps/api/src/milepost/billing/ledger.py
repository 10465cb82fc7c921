"""The ledger: the only writer of an account's balance and due date."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.billing.models import EntrySubject, LedgerEntry
from milepost.billing.schemas import LedgerEntryRead, OpenChargeRead
from milepost.core.i18n import Language, Text

PAYMENT_TERM = timedelta(days=14)
MAX_OPEN_CHARGE_COUNT = 50

EARLIER_BALANCE = Text(en="Earlier balance", es="Saldo anterior")
DESCRIPTION_BY_SUBJECT = {
    EntrySubject.monthly_fee: Text(en="Monthly fee", es="Cuota mensual"),
    EntrySubject.installation: Text(en="First visit", es="Primera cita"),
    EntrySubject.calibration: Text(en="Calibration visit", es="Cita de calibración"),
    EntrySubject.removal: Text(en="Removal visit", es="Cita de retiro"),
    EntrySubject.opening_balance: Text(en="Opening balance", es="Saldo inicial"),
    EntrySubject.card_payment: Text(en="Card payment", es="Pago con tarjeta"),
    EntrySubject.cash_payment: Text(en="Cash payment", es="Pago en efectivo"),
    EntrySubject.autopay: Text(en="Autopay", es="Pago automático"),
    EntrySubject.refund: Text(en="Payment refunded", es="Pago reembolsado"),
    EntrySubject.other: Text(en="Adjustment", es="Ajuste"),
}


def describe_entry(entry: LedgerEntry) -> Text:
    if entry.description:
        return Text(en=entry.description, es=entry.description)
    return DESCRIPTION_BY_SUBJECT[entry.subject]


def build_entry_read(entry: LedgerEntry, *, user_id: UUID, language: Language) -> LedgerEntryRead:
    return LedgerEntryRead.model_validate(
        entry.model_dump()
        | {
            "description": describe_entry(entry).translate(language),
            "payment_id": entry.payment_id if entry.payer_id == user_id else None,
        }
    )


async def post_entries(
    session: AsyncSession, accounts: Sequence[Account], entries: Sequence[LedgerEntry]
) -> list[LedgerEntry]:
    """Append `entries` in order and update `accounts`, whose row locks the caller holds.

    An entry of zero cents, or whose `source_key` the account already has, is skipped. Returns the
    entries posted.
    """
    if not entries:
        return []
    account_by_id = {account.id: account for account in accounts}
    posted_keys = await find_posted_keys(session, entries)
    latest_times = await find_latest_times(session, list(account_by_id))
    posted_entries = []
    for entry in entries:
        if entry.amount_cents == 0 or (entry.account_id, entry.source_key) in posted_keys:
            continue
        if entry.source_key is not None:
            posted_keys.add((entry.account_id, entry.source_key))
        # Running totals are read in `created_at` order, which must not depend on clocks agreeing.
        if latest_time := latest_times.get(entry.account_id):
            entry.created_at = max(entry.created_at, latest_time + timedelta(microseconds=1))
        latest_times[entry.account_id] = entry.created_at
        apply_entry(account_by_id[entry.account_id], entry)
        posted_entries.append(entry)
    session.add_all(posted_entries)
    await session.flush()
    for account_id in {entry.account_id for entry in posted_entries if entry.amount_cents < 0}:
        await advance_due_date(session, account_by_id[account_id])
    return posted_entries


def reset_due_date_if_paid(account: Account) -> None:
    """With nothing owed, the next date that matters is that of the next monthly fee."""
    if account.balance_cents <= 0:
        account.next_due_date = account.next_fee_on


async def list_open_charges(
    session: AsyncSession, account: Account, language: Language = Language.en
) -> list[OpenChargeRead]:
    """Return what the balance consists of, oldest first. Payments cover the oldest charge first."""
    newest_debits = await session.exec(
        select(LedgerEntry)
        .where(LedgerEntry.account_id == account.id, LedgerEntry.amount_cents > 0)
        .order_by(col(LedgerEntry.created_at).desc())
        .limit(MAX_OPEN_CHARGE_COUNT)
    )
    open_charges = []
    remaining_cents = account.balance_cents
    for entry in newest_debits:
        if remaining_cents <= 0:
            break
        open_charges.append(
            OpenChargeRead(
                description=describe_entry(entry).translate(language),
                posted_on=entry.posted_on,
                unpaid_cents=min(entry.amount_cents, remaining_cents),
            )
        )
        remaining_cents -= entry.amount_cents
    if remaining_cents > 0:
        description = EARLIER_BALANCE.translate(language)
        open_charges.append(
            OpenChargeRead(description=description, posted_on=None, unpaid_cents=remaining_cents)
        )
    return open_charges[::-1]


def apply_entry(account: Account, entry: LedgerEntry) -> None:
    if account.balance_cents <= 0:
        account.next_due_date = entry.posted_on + PAYMENT_TERM
    account.balance_cents += entry.amount_cents
    entry.balance_after_cents = account.balance_cents
    reset_due_date_if_paid(account)


async def advance_due_date(session: AsyncSession, account: Account) -> None:
    """After a partial payment, move the due date to that of the oldest charge still open."""
    if account.balance_cents <= 0:
        return
    oldest_charge = (await list_open_charges(session, account))[0]
    if oldest_charge.posted_on is not None:
        due_date = oldest_charge.posted_on + PAYMENT_TERM
        account.next_due_date = max(due_date, account.next_due_date or due_date)


async def find_posted_keys(
    session: AsyncSession, entries: Sequence[LedgerEntry]
) -> set[tuple[UUID, str | None]]:
    source_keys = {entry.source_key for entry in entries if entry.source_key is not None}
    if not source_keys:
        return set()
    rows = await session.exec(
        select(LedgerEntry.account_id, LedgerEntry.source_key).where(
            col(LedgerEntry.account_id).in_({entry.account_id for entry in entries}),
            col(LedgerEntry.source_key).in_(source_keys),
        )
    )
    return {(account_id, source_key) for account_id, source_key in rows}


async def find_latest_times(
    session: AsyncSession, account_ids: Sequence[UUID]
) -> dict[UUID, datetime]:
    latest_time = select(func.max(LedgerEntry.created_at)).where(
        LedgerEntry.account_id == Account.id
    )
    rows = await session.exec(
        select(Account.id, latest_time.scalar_subquery()).where(col(Account.id).in_(account_ids))
    )
    return {account_id: time for account_id, time in rows if time is not None}
