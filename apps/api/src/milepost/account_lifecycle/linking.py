"""Gives an imported or walk-in account its owner, and takes it away."""

import hmac
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.account_lifecycle import messages
from milepost.account_lifecycle.errors import (
    AccountNotLinkedError,
    LinkingLockedError,
    LinkMismatchError,
    ProgramNotLinkableError,
)
from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.accounts.service import find_account_by_number, list_accounts, lock_account
from milepost.billing.lifecycle import end_autopay
from milepost.core.clock import get_current_time
from milepost.core.field_types import normalize_identifier
from milepost.core.rate_limits import RateLimit, count_attempt, refund_attempt
from milepost.core.runtime import Runtime
from milepost.notifications.service import notify_contact, notify_user
from milepost.profiles.service import get_or_build_profile

FAILURES_PER_USER = RateLimit("link_failures_per_user", 5, timedelta(hours=1), LinkingLockedError)
FAILURES_PER_NUMBER = RateLimit(
    "link_failures_per_number", 10, timedelta(days=1), LinkingLockedError
)


async def link_account(
    session: AsyncSession,
    runtime: Runtime,
    *,
    user_id: UUID,
    account_number: str,
    licence_last4: str,
) -> Account:
    number_key = normalize_identifier(account_number)
    await count_attempt(runtime, FAILURES_PER_USER, user_id)
    await count_attempt(runtime, FAILURES_PER_NUMBER, number_key)
    account = await lock_matching_account(session, number_key, licence_last4, user_id=user_id)
    await refund_attempt(runtime, FAILURES_PER_USER, user_id)
    await refund_attempt(runtime, FAILURES_PER_NUMBER, number_key)
    # The client repeats the request when its response is lost.
    if account.user_id == user_id:
        return account

    owned_accounts = await list_accounts(session, user_id=user_id)
    has_account = any(owned.status is not AccountStatus.enrolling for owned in owned_accounts)
    if has_account and account.program_type is ProgramType.checkin:
        raise ProgramNotLinkableError
    account.user_id = user_id
    account.linked_at = get_current_time()
    if not has_account:
        await copy_holder_to_profile(session, account, user_id=user_id)
    await notify_contact(
        session,
        email=account.contact_email,
        phone=account.contact_phone,
        notice=messages.build_linked_notice(account),
    )
    return account


async def lock_matching_account(
    session: AsyncSession, number_key: str, licence_last4: str, *, user_id: UUID
) -> Account:
    """Raise the same error for an unknown number, wrong digits and another user's account."""
    account = await find_account_by_number(session, number_key)
    if account is None:
        raise LinkMismatchError
    account = await lock_account(session, account.id)
    is_match = hmac.compare_digest(account.licence_last4 or "", licence_last4)
    if not is_match or account.user_id not in (None, user_id):
        raise LinkMismatchError
    return account


async def copy_holder_to_profile(session: AsyncSession, account: Account, *, user_id: UUID) -> None:
    profile = await get_or_build_profile(session, user_id)
    profile.legal_name = account.holder_name
    profile.dob = account.holder_dob or profile.dob
    profile.region = profile.region or account.region
    session.add(profile)


async def unlink_account(session: AsyncSession, account_id: UUID) -> None:
    """Cards, notes and documents keep their own `user_id`, so a later owner sees none of them."""
    account = await lock_account(session, account_id)
    if account.user_id is None or account.status is AccountStatus.enrolling:
        raise AccountNotLinkedError
    await end_autopay(session, account)
    notice = messages.build_unlinked_notice(account)
    await notify_user(session, user_id=account.user_id, notice=notice, is_mandatory=True)
    account.user_id = None
    account.linked_at = None
