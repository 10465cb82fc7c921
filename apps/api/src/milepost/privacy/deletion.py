"""The deletion request and its withdrawal. `erasure` carries it out after the grace period."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.service import list_accounts
from milepost.auth.sessions import end_user_sessions
from milepost.billing.lifecycle import remove_user_billing
from milepost.billing.models import LedgerEntry
from milepost.core.clock import get_current_time
from milepost.notifications.service import notify_user
from milepost.privacy import messages
from milepost.privacy.retention import GRACE_PERIOD, find_retention_reason
from milepost.privacy.schemas import DeletionSummary, RetainedAccount
from milepost.profiles.service import lock_user_and_accounts
from milepost.users.models import User


async def summarize_deletion(
    session: AsyncSession, user_id: UUID, *, time_zone: str
) -> DeletionSummary:
    user = await session.get_one(User, user_id)
    accounts = await list_accounts(session, user_id=user_id)
    entry_ids = select(LedgerEntry.id).where(
        col(LedgerEntry.account_id).in_([account.id for account in accounts])
    )
    erases_at = (user.deletion_requested_at or get_current_time()) + GRACE_PERIOD
    return DeletionSummary(
        requested_at=user.deletion_requested_at,
        erases_on=erases_at.astimezone(ZoneInfo(time_zone)).date(),
        retained_accounts=[
            RetainedAccount(
                **account.model_dump(include=set(RetainedAccount.model_fields)), reason=reason
            )
            for account in accounts
            if (reason := find_retention_reason(account))
        ],
        has_payment_records=(await session.exec(entry_ids.limit(1))).first() is not None,
    )


async def request_deletion(
    session: AsyncSession, user_id: UUID, *, time_zone: str
) -> DeletionSummary:
    """A repeated request keeps the date of the first."""
    await remove_user_billing(session, user_id=user_id)
    user = await session.get_one(User, user_id)
    is_first_request = user.deletion_requested_at is None
    user.deletion_requested_at = user.deletion_requested_at or get_current_time()
    await end_user_sessions(session, user_id=user_id)
    summary = await summarize_deletion(session, user_id, time_zone=time_zone)
    if is_first_request:
        notice = messages.build_requested_notice(summary)
        await notify_user(session, user_id=user_id, notice=notice, is_mandatory=True)
    return summary


async def withdraw_deletion(session: AsyncSession, user_id: UUID) -> None:
    await lock_user_and_accounts(session, user_id)
    user = await session.get_one(User, user_id)
    if user.deletion_requested_at is not None:
        user.deletion_requested_at = None
        await notify_user(session, user_id=user_id, notice=messages.WITHDRAWN, is_mandatory=True)
