"""A user's inbox: their notifications, merged with the alerts that are for them."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import BindParameter, and_, bindparam, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from milepost.alerts.audience import is_alert_for_user
from milepost.alerts.models import Alert, AlertKind, AlertReceipt
from milepost.alerts.schemas import InboxItem, InboxSummary
from milepost.core.clock import get_current_time
from milepost.core.errors import NotFoundError
from milepost.core.i18n import Language
from milepost.core.ownership import is_owned_by, select_owned
from milepost.core.pagination import Page, PageRequest, build_page, limit_to_any_page
from milepost.notifications.models import Notification
from milepost.users.models import User

IS_RECEIPT_OF_USER = and_(
    col(AlertReceipt.user_id) == col(User.id), col(AlertReceipt.alert_id) == col(Alert.id)
)

# Built once, since Home runs it. With no active alert it returns one row, whose alert is null.
SELECT_SUMMARY = (
    select(
        select(func.count())
        .where(is_owned_by(Notification, bindparam("user_id")), col(Notification.read_at).is_(None))
        .scalar_subquery(),
        Alert,
        col(AlertReceipt.read_at),
    )
    .select_from(User)
    .outerjoin(Alert, and_(col(Alert.expires_at) > bindparam("now"), is_alert_for_user()))
    .outerjoin(AlertReceipt, IS_RECEIPT_OF_USER)
    .where(col(User.id) == bindparam("user_id"))
    .order_by(col(Alert.kind) != AlertKind.emergency_alert, col(Alert.created_at).desc())
)


async def get_inbox_summary(
    session: AsyncSession, *, user_id: UUID, language: Language
) -> InboxSummary:
    """Return the active alerts and the unread count, in one statement."""
    parameters = {"user_id": user_id, "now": get_current_time()}
    rows = (await session.exec(SELECT_SUMMARY, params=parameters)).all()
    alerts = [build_alert_item(alert, read_at, language) for _, alert, read_at in rows if alert]
    unread_notification_count = rows[0][0]
    return InboxSummary(
        unread_count=unread_notification_count + sum(alert.is_unread for alert in alerts),
        alerts=alerts,
    )


@cache
def select_inbox_pages(
    *, has_cursor: bool
) -> tuple[SelectOfScalar[Notification], Select[Alert, datetime]]:
    notifications = select_owned(Notification, bindparam("user_id"))
    return (
        limit_to_any_page(notifications, Notification, has_cursor=has_cursor),
        limit_to_any_page(select_alerts(bindparam("user_id")), Alert, has_cursor=has_cursor),
    )


async def list_inbox_items(
    session: AsyncSession, *, user_id: UUID, language: Language, page: PageRequest
) -> Page[InboxItem]:
    notification_page, alert_page = select_inbox_pages(has_cursor=page.before is not None)
    parameters = {"user_id": user_id} | page.parameters
    notifications = await session.exec(notification_page, params=parameters)
    alerts = await session.exec(alert_page, params=parameters)
    items = [
        *map(build_notification_item, notifications),
        *(build_alert_item(alert, read_at, language) for alert, read_at in alerts),
    ]
    items.sort(key=lambda item: (item.created_at, item.id), reverse=True)
    return build_page(items, page, InboxItem.model_validate)


async def get_inbox_item(
    session: AsyncSession, *, user_id: UUID, item_id: UUID, language: Language
) -> InboxItem:
    notifications = select_owned(Notification, user_id).where(Notification.id == item_id)
    if notification := (await session.exec(notifications)).first():
        return build_notification_item(notification)
    if row := (await session.exec(select_alerts(user_id).where(Alert.id == item_id))).first():
        return build_alert_item(*row, language)
    raise NotFoundError


async def mark_read(session: AsyncSession, *, user_id: UUID, item_id: UUID | None = None) -> None:
    """Mark the item `item_id` as read or, without it, every item."""
    now = get_current_time()
    unread_notifications = update(Notification).where(
        is_owned_by(Notification, user_id), col(Notification.read_at).is_(None)
    )
    receipts = (
        select(User.id, Alert.id, literal(now))
        .join_from(User, Alert, is_alert_for_user())
        .where(User.id == user_id, Alert.expires_at > now)
    )
    if item_id is not None:
        unread_notifications = unread_notifications.where(col(Notification.id) == item_id)
        receipts = receipts.where(Alert.id == item_id)
    await session.exec(unread_notifications.values(read_at=now))
    await session.exec(
        insert(AlertReceipt)
        .from_select(["user_id", "alert_id", "read_at"], receipts)
        .on_conflict_do_nothing()
    )


def select_alerts(user_id: UUID | BindParameter[UUID]) -> Select[Alert, datetime]:
    """Select each alert for the user with its `read_at`, which is null while it is unread."""
    return (
        select(Alert, col(AlertReceipt.read_at))
        .join_from(User, Alert, is_alert_for_user())
        .outerjoin(AlertReceipt, IS_RECEIPT_OF_USER)
        .where(User.id == user_id)
    )


def build_notification_item(notification: Notification) -> InboxItem:
    return InboxItem(
        id=notification.id,
        kind="account",
        category=notification.category,
        title=notification.title,
        body=notification.body,
        link=notification.link,
        created_at=notification.created_at,
        read_at=notification.read_at,
        is_unread=notification.read_at is None,
    )


def build_alert_item(alert: Alert, read_at: datetime | None, language: Language) -> InboxItem:
    return InboxItem(
        id=alert.id,
        kind=alert.kind.value,
        title=alert.title_text.translate(language),
        body=alert.body_text.translate(language),
        created_at=alert.created_at,
        expires_at=alert.expires_at,
        read_at=read_at,
        is_unread=read_at is None and alert.expires_at > get_current_time(),
    )
