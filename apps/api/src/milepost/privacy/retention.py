"""Which accounts outlive a deletion request. docs/privacy.md states the policy."""

from datetime import timedelta

from sqlalchemy import or_
from sqlmodel import col

from milepost.accounts.models import Account, AccountStatus
from milepost.privacy.schemas import RetentionReason

GRACE_PERIOD = timedelta(days=30)
SUPERVISED_STATUSES = (AccountStatus.pending_install, AccountStatus.active, AccountStatus.suspended)

IS_RETAINED = or_(col(Account.status).in_(SUPERVISED_STATUSES), col(Account.balance_cents) != 0)
"""The SQL form of `find_retention_reason(account) is not None`."""


def find_retention_reason(account: Account) -> RetentionReason | None:
    if account.status in SUPERVISED_STATUSES:
        return RetentionReason.supervision
    return RetentionReason.unsettled_balance if account.balance_cents != 0 else None
