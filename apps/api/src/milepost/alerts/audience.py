"""Who an alert is for. The inbox, the push fan-out and the staff's count share these rules."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Enum,
    SQLColumnExpression,
    all_,
    and_,
    any_,
    exists,
    func,
    literal,
    or_,
    true,
)
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus
from milepost.alerts.models import Alert, AlertKind
from milepost.alerts.schemas import AudienceSize
from milepost.notifications.models import Category, Channel, Preference, PushDevice
from milepost.users.models import User


def has_open_account(
    user_id: SQLColumnExpression[UUID], region_condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    return (
        exists()
        .where(col(Account.user_id) == user_id, col(Account.status) != AccountStatus.closed)
        .where(region_condition)
        .correlate_except(Account)
    )


def is_in_regions(
    user_id: SQLColumnExpression[UUID], regions: Sequence[str]
) -> ColumnElement[bool]:
    return has_open_account(user_id, col(Account.region).in_(regions)) if regions else true()


def is_alert_for_user() -> ColumnElement[bool]:
    """The join condition of `User` and `Alert`."""
    return and_(
        col(Alert.expires_at) > col(User.created_at),
        or_(
            func.cardinality(Alert.regions) == 0,
            has_open_account(col(User.id), col(Account.region) == any_(col(Alert.regions))),
        ),
    )


def is_push_recipient(kind: AlertKind, regions: Sequence[str]) -> ColumnElement[bool]:
    """A condition on `PushDevice`. A service alert follows the account category's preference."""
    is_in_audience = is_in_regions(col(PushDevice.user_id), regions)
    if kind is AlertKind.emergency_alert:
        return is_in_audience
    has_push_disabled = exists().where(
        col(Preference.user_id) == col(PushDevice.user_id),
        col(Preference.category) == Category.account,
        all_(col(Preference.channels)) != literal(Channel.push, Enum(Channel)),
    )
    return and_(is_in_audience, ~has_push_disabled)


async def count_audience(
    session: AsyncSession, *, kind: AlertKind, regions: Sequence[str]
) -> AudienceSize:
    clients = select(func.count()).select_from(User).where(is_in_regions(col(User.id), regions))
    devices = select(func.count()).select_from(PushDevice).where(is_push_recipient(kind, regions))
    return AudienceSize(
        client_count=(await session.exec(clients)).one(),
        device_count=(await session.exec(devices)).one(),
    )
