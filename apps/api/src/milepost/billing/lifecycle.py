"""What billing does when an account or its owner changes state.

The caller holds the row lock of `account` (`lock_account`) and has already set its status.
"""

from datetime import date
from typing import Literal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import lock_owned_accounts
from milepost.billing import ledger
from milepost.billing.autopay import stop_autopay
from milepost.billing.cards import delete_all_cards
from milepost.billing.models import Autopay, EntryKind, EntrySubject, Fee, LedgerEntry
from milepost.billing.monthly_fees import post_due_monthly_fees
from milepost.billing.schedule import find_monthly_date
from milepost.core.clock import get_local_date

VisitService = Literal["install", "calibrate", "remove"]


def schedule_monthly_fees(account: Account, first_fee_on: date | None = None) -> None:
    """Set the next fee date, never in the past: an earlier one moves forward by whole months.

    Without `first_fee_on`, an account keeps its billing day or, if it has none, starts today.
    """
    today = get_local_date(account.time_zone)
    account.billing_day = first_fee_on.day if first_fee_on else account.billing_day or today.day
    earliest = max(first_fee_on or today, today)
    account.next_fee_on = find_monthly_date(account.billing_day, earliest=earliest)
    ledger.reset_due_date_if_paid(account)


async def start_billing(session: AsyncSession, account: Account) -> None:
    """On activation and reinstatement. A fee that falls today posts at once."""
    if account.next_fee_on is None or account.next_fee_on < get_local_date(account.time_zone):
        schedule_monthly_fees(account)
    await post_due_monthly_fees(session, [account])


def pause_billing(account: Account) -> None:
    """On suspension. Monthly fees stop; autopay goes on collecting what is already owed."""
    account.next_fee_on = None
    ledger.reset_due_date_if_paid(account)


async def stop_billing(session: AsyncSession, account: Account) -> None:
    """On closure. Monthly fees and autopay stop; the balance can still be paid."""
    pause_billing(account)
    await end_autopay(session, account)


async def end_autopay(session: AsyncSession, account: Account) -> None:
    """On unlinking. The settings are deleted, so that a later owner starts without them."""
    if autopay := await session.get(Autopay, account.id):
        await stop_autopay(session, account, autopay)
        await session.delete(autopay)


async def remove_user_billing(session: AsyncSession, *, user_id: UUID) -> None:
    """On a deletion request: end autopay and remove saved cards. Locks the user's accounts."""
    for account in await lock_owned_accounts(session, user_id=user_id):
        await end_autopay(session, account)
    await delete_all_cards(session, user_id=user_id)


async def post_visit_fee(
    session: AsyncSession, account: Account, *, service: VisitService, appointment_id: UUID
) -> None:
    """Post today's price of a completed visit, once per appointment."""
    fee = await session.get(Fee, account.program_type)
    if fee is None:
        return
    subject, amount_cents = {
        "install": (EntrySubject.installation, fee.installation_cents),
        "calibrate": (EntrySubject.calibration, fee.calibration_cents),
        "remove": (EntrySubject.removal, fee.removal_cents),
    }[service]
    entry = LedgerEntry(
        account_id=account.id,
        kind=EntryKind.charge,
        subject=subject,
        amount_cents=amount_cents,
        posted_on=get_local_date(account.time_zone),
        source_key=f"visit:{appointment_id}",
    )
    await ledger.post_entries(session, [account], [entry])
