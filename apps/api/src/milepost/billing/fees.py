"""Published prices, and what they come to for one account."""

from collections.abc import Iterator
from datetime import date

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.billing.models import Fee
from milepost.billing.schedule import ONE_DAY, find_monthly_date


async def get_fees(session: AsyncSession) -> dict[ProgramType, Fee]:
    fees = await session.exec(select(Fee).order_by(col(Fee.program_type)))
    return {fee.program_type: fee for fee in fees}


def get_monthly_fee_cents(account: Account, fee: Fee | None) -> int:
    if account.monthly_fee_cents is not None:
        return account.monthly_fee_cents
    return fee.monthly_cents if fee else 0


def iterate_fee_dates(account: Account, *, through: date) -> Iterator[date]:
    """Yield the dates of the monthly fees not yet posted, up to and including `through`."""
    fee_date = account.next_fee_on
    if fee_date is None or account.status is not AccountStatus.active:
        return
    billing_day = account.billing_day or fee_date.day
    while fee_date <= through:
        yield fee_date
        fee_date = find_monthly_date(billing_day, earliest=fee_date + ONE_DAY)


def estimate_monthly_fees(account: Account, monthly_fee_cents: int, *, through: date) -> int:
    """Return the cents of the monthly fees still to post, up to and including `through`."""
    return monthly_fee_cents * len(list(iterate_fee_dates(account, through=through)))
