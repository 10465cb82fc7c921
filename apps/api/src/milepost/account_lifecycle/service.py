"""Staff actions that change an account's status, with their effects on billing and visits."""

from datetime import date
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.account_lifecycle import messages
from milepost.account_lifecycle.errors import (
    DeviceSerialRequiredError,
    TermOrderError,
    WrongAccountStatusError,
)
from milepost.account_lifecycle.schemas import WalkInAccount
from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.accounts.service import generate_account_number, lock_account, notify_account_holder
from milepost.appointments import service_dates
from milepost.appointments import staff as visits
from milepost.appointments.models import Appointment, VisitKind
from milepost.appointments.rules import SERVICE_BY_KIND
from milepost.billing import lifecycle as billing
from milepost.core.clock import get_local_date


async def create_walk_in_account(session: AsyncSession, details: WalkInAccount) -> Account:
    """The account has no owner until its holder links it."""
    account = Account(
        **details.model_dump(),
        account_number=await generate_account_number(session),
        status=AccountStatus.pending_install,
    )
    session.add(account)
    await session.flush()
    return account


async def complete_visit(
    session: AsyncSession, visit_id: UUID, *, device_serial: str | None = None
) -> Appointment:
    """Post the visit's fee. An installation activates the account; a removal closes it."""
    account, visit = await visits.complete_visit(session, visit_id)
    account.device_serial = device_serial or account.device_serial
    await billing.post_visit_fee(
        session, account, service=SERVICE_BY_KIND[visit.kind].value, appointment_id=visit.id
    )
    if visit.kind is VisitKind.install:
        await activate_account(session, account)
    elif visit.kind is VisitKind.removal and account.status is not AccountStatus.closed:
        await close_account(session, account.id)
    return visit


async def activate_account(session: AsyncSession, account: Account) -> None:
    require_status(account, AccountStatus.pending_install)
    if account.program_type is not ProgramType.checkin and not account.device_serial:
        raise DeviceSerialRequiredError
    today = get_local_date(account.time_zone)
    account.status = AccountStatus.active
    account.term_starts_on = account.term_starts_on or today
    await service_dates.start_service_interval(session, account, today)
    await billing.start_billing(session, account)
    await notify_account_holder(session, account, messages.build_activated_notice(account))


async def suspend_account(session: AsyncSession, account_id: UUID) -> None:
    account = await lock_account(session, account_id)
    require_status(account, AccountStatus.active)
    account.status = AccountStatus.suspended
    billing.pause_billing(account)
    await notify_account_holder(session, account, messages.build_suspended_notice(account))


async def reinstate_account(session: AsyncSession, account_id: UUID) -> None:
    account = await lock_account(session, account_id)
    require_status(account, AccountStatus.suspended)
    account.status = AccountStatus.active
    await billing.start_billing(session, account)
    await notify_account_holder(session, account, messages.build_activated_notice(account))


async def close_account(session: AsyncSession, account_id: UUID) -> None:
    account = await lock_account(session, account_id)
    require_status(
        account, AccountStatus.pending_install, AccountStatus.active, AccountStatus.suspended
    )
    account.status = AccountStatus.closed
    service_dates.clear_service_dates(account)
    await visits.cancel_open_visits(session, account)
    await billing.stop_billing(session, account)
    await notify_account_holder(session, account, messages.build_closed_notice(account))


async def set_term(
    session: AsyncSession, account_id: UUID, *, starts_on: date, ends_on: date
) -> None:
    if ends_on < starts_on:
        raise TermOrderError
    account = await lock_account(session, account_id)
    account.term_starts_on, account.term_ends_on = starts_on, ends_on
    await notify_account_holder(session, account, messages.build_term_notice(account, ends_on))


def require_status(account: Account, *allowed_statuses: AccountStatus) -> None:
    if account.status not in allowed_statuses:
        raise WrongAccountStatusError(status=account.status)
