from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import notify_account_holder
from milepost.billing import ledger
from milepost.billing.fees import get_fees, get_monthly_fee_cents, iterate_fee_dates
from milepost.billing.jobs import SEND_BILL_NOTICES
from milepost.billing.models import Autopay, EntryKind, EntrySubject, LedgerEntry
from milepost.billing.payment_notices import build_bill_notice
from milepost.billing.schedule import ONE_DAY, find_monthly_date
from milepost.core.clock import get_local_date
from milepost.core.jobs import defer_job


async def post_due_monthly_fees(session: AsyncSession, accounts: Sequence[Account]) -> None:
    """Post every fee due on the locked `accounts`, those missed during downtime included."""
    fees = await get_fees(session)
    entries = []
    for account in accounts:
        today = get_local_date(account.time_zone)
        fee_dates = list(iterate_fee_dates(account, through=today))
        if not fee_dates:
            continue
        entries += [
            LedgerEntry(
                account_id=account.id,
                kind=EntryKind.charge,
                subject=EntrySubject.monthly_fee,
                amount_cents=get_monthly_fee_cents(account, fees.get(account.program_type)),
                posted_on=fee_date,
                source_key=f"monthly-fee:{fee_date}",
            )
            for fee_date in fee_dates
        ]
        account.billing_day = account.billing_day or fee_dates[0].day
        account.next_fee_on = find_monthly_date(account.billing_day, earliest=today + ONE_DAY)
        ledger.reset_due_date_if_paid(account)
    # Without autoflush, each account's row and its indexes are written once instead of twice.
    with session.no_autoflush:
        posted_entries = await ledger.post_entries(session, accounts, entries)
    if posted_entries:
        await defer_job(session, SEND_BILL_NOTICES, entry_ids=[item.id for item in posted_entries])


async def send_bill_notices(session: AsyncSession, entry_ids: Sequence[UUID]) -> None:
    """Tell the owners who must pay by themselves. Autopay has its own notice."""
    has_autopay = select(Autopay).where(Autopay.account_id == Account.id, Autopay.enabled).exists()
    rows = await session.exec(
        select(Account, LedgerEntry)
        .join(LedgerEntry)
        .where(col(LedgerEntry.id).in_(entry_ids))
        .where(col(Account.user_id).is_not(None), Account.balance_cents > 0, ~has_autopay)
    )
    for account, entry in rows.all():
        await notify_account_holder(session, account, build_bill_notice(account, entry))
