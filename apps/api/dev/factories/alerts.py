from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.alerts.models import Alert, AlertKind
from milepost.alerts.schemas import AlertCreate
from milepost.auth.models import UserSession
from milepost.core.clock import get_current_time
from milepost.notifications.models import Category, Notification, Platform, PushDevice
from milepost.users.models import User

SAMPLE_TEXT_BY_KIND = {
    AlertKind.emergency_alert: {
        "title": "Centers closed today",
        "body": "Ice storm. Visits move at no charge.",
        "title_es": "Centros cerrados hoy",
        "body_es": "Tormenta de hielo. Las citas se cambian sin cargo.",
    },
    AlertKind.service_alert: {
        "title": "Shorter phone hours on Monday",
        "body": "Our help line closes at 3 PM. Centers keep their usual hours.",
        "title_es": "Horario telefónico reducido el lunes",
        "body_es": "La línea de ayuda cierra a las 3 p. m. Los centros mantienen su horario.",
    },
}


def build_alert_request(
    kind: AlertKind = AlertKind.emergency_alert, **overrides: Any
) -> AlertCreate:
    defaults = {"kind": kind, "expires_at": get_current_time() + timedelta(days=1)}
    return AlertCreate.model_validate(defaults | SAMPLE_TEXT_BY_KIND[kind] | overrides)


async def create_alert(
    session: AsyncSession, kind: AlertKind = AlertKind.emergency_alert, **overrides: Any
) -> Alert:
    """Create an alert for all clients, without pushing it."""
    return await save_row(session, Alert(**build_alert_request(kind).model_dump() | overrides))


async def create_notification(session: AsyncSession, user: User, **overrides: Any) -> Notification:
    defaults: dict[str, Any] = {
        "user_id": user.id,
        "category": Category.billing,
        "title": "Payment received",
        "body": "We received your payment. Thank you.",
        "link": "/payments",
    }
    return await save_row(session, Notification(**defaults | overrides))


async def create_push_device(session: AsyncSession, user: User) -> PushDevice:
    user_session = await save_row(session, UserSession(user_id=user.id, token_hash=uuid4().bytes))
    device = PushDevice(
        user_id=user.id, session_id=user_session.id, token=uuid4().hex, platform=Platform.android
    )
    return await save_row(session, device)


async def create_inbox_history(session: AsyncSession, user: User) -> None:
    """Create one unread and two read notifications, one of each category."""
    now = get_current_time()
    await create_notification(
        session,
        user,
        category=Category.appointments,
        title="Visit complete",
        body="Your visit is complete. Thank you.\n\nCalibration at Uptown\n"
        "4100 McKinney Ave, Dallas, TX 75204\n(214) 555-0160",
        link="/visits",
        created_at=now - timedelta(hours=2),
    )
    await create_notification(session, user, created_at=now - timedelta(days=9), read_at=now)
    await create_notification(
        session,
        user,
        category=Category.account,
        title="Welcome to Milepost",
        body="Pay, book visits and send documents here. We will tell you when something is due.",
        link=None,
        created_at=now - timedelta(days=30),
        read_at=now,
    )
