"""An account's next service date and lockout date, and the notices that precede a lockout."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, case, cast, exists, extract, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus
from milepost.accounts.service import lock_account, notify_account_holder
from milepost.appointments import messages
from milepost.appointments.errors import LockoutBeforeServiceError, ServicePolicyMissingError
from milepost.appointments.models import IS_VISIT_OPEN, Appointment, LockoutNotice, ServicePolicy
from milepost.appointments.schemas import ServicePolicyInput
from milepost.core.clock import get_current_time

NOTICE_LEAD_DAYS = (0, 1, 3, 7)
# In the account's zone, since a notice can be a phone call.
FIRST_NOTICE_HOUR = 9
LAST_NOTICE_HOUR = 19


async def set_service_policy(session: AsyncSession, policy: ServicePolicyInput) -> None:
    """It applies from each account's next completed visit; current dates stay."""
    values = policy.model_dump()
    statement = insert(ServicePolicy).values(values)
    await session.exec(
        statement.on_conflict_do_update(index_elements=["program_type"], set_=values)
    )


async def start_service_interval(session: AsyncSession, account: Account, starts_on: date) -> None:
    """Set both dates of the locked `account`, at activation or after a calibration."""
    policy = await session.get(ServicePolicy, account.program_type)
    if policy is None:
        # Imported dates can be neither kept, which warns of a false lockout, nor dropped.
        if account.next_service_on or account.lockout_on:
            raise ServicePolicyMissingError
        return
    account.next_service_on = starts_on + timedelta(days=policy.interval_days)
    account.lockout_on = account.next_service_on + timedelta(days=policy.grace_days)


def clear_service_dates(account: Account) -> None:
    account.next_service_on = None
    account.lockout_on = None


async def extend_service_dates(
    session: AsyncSession, *, account_id: UUID, next_service_on: date, lockout_on: date
) -> Account:
    if lockout_on < next_service_on:
        raise LockoutBeforeServiceError
    account = await lock_account(session, account_id)
    account.next_service_on = next_service_on
    account.lockout_on = lockout_on
    notice = messages.build_dates_notice(account, next_service_on, lockout_on)
    await notify_account_holder(session, account, notice)
    return account


async def send_lockout_notice_batch(session: AsyncSession, batch_size: int) -> int:
    """Notify up to `batch_size` accounts that have no visit in time, and return their number.

    A notice missed during downtime is sent late, unless the next one is already due.
    """
    now = get_current_time()
    local_time = func.timezone(Account.time_zone, now)
    lockout_on = col(Account.lockout_on)
    days_left = lockout_on - cast(local_time, Date)
    lead_days = case(*((days_left <= lead, lead) for lead in NOTICE_LEAD_DAYS))
    has_visit_in_time = exists().where(
        col(Appointment.account_id) == Account.id,
        IS_VISIT_OPEN,
        col(Appointment.starts_at) > now - timedelta(days=1),
        cast(func.timezone(Account.time_zone, Appointment.starts_at), Date) <= lockout_on,
    )
    is_notified = exists().where(
        col(LockoutNotice.account_id) == Account.id,
        col(LockoutNotice.lockout_on) == lockout_on,
        col(LockoutNotice.lead_days) == lead_days,
    )
    statement = select(Account, cast(lockout_on, Date).label("deadline"), lead_days).where(
        # This range selects by the index; `days_left` then applies the account's zone.
        lockout_on.between(
            now.date() - timedelta(days=1), now.date() + timedelta(days=max(NOTICE_LEAD_DAYS) + 1)
        ),
        days_left.between(0, max(NOTICE_LEAD_DAYS)),
        extract("hour", local_time).between(FIRST_NOTICE_HOUR, LAST_NOTICE_HOUR),
        col(Account.status).in_([AccountStatus.active, AccountStatus.suspended]),
        ~has_visit_in_time,
        ~is_notified,
    )
    statement = statement.limit(batch_size).with_for_update(key_share=True, skip_locked=True)
    rows = (await session.exec(statement)).all()
    for account, deadline, lead in rows:
        session.add(LockoutNotice(account_id=account.id, lockout_on=deadline, lead_days=lead))
        notice = messages.build_lockout_notice(account, deadline)
        await notify_account_holder(session, account, notice, is_mandatory=True)
    return len(rows)
