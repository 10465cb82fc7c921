from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.alerts.audience import is_push_recipient
from milepost.alerts.models import Alert, AlertKind
from milepost.alerts.publishing import PUSH_JOB_BY_KIND
from milepost.core.clock import get_current_time
from milepost.core.i18n import Text
from milepost.core.jobs import handle_job
from milepost.core.runtime import Runtime
from milepost.gateways.messages import MAX_BATCH_SIZE, GatewayMessage
from milepost.notifications.models import PushDevice
from milepost.notifications.wording import build_preview
from milepost.users.models import User

PUSH_TITLE_BY_KIND = {
    AlertKind.emergency_alert: Text(en="Emergency alert", es="Alerta de emergencia"),
    AlertKind.service_alert: Text(en="Service alert", es="Aviso de servicio"),
}


@handle_job(PUSH_JOB_BY_KIND[AlertKind.emergency_alert])
@handle_job(PUSH_JOB_BY_KIND[AlertKind.service_alert])
async def push_alert_batch(
    runtime: Runtime, *, alert_id: UUID, start_id: UUID, end_id: UUID | None
) -> None:
    """Push to the devices in `[start_id, end_id)`. A repeat sends the same deduplication keys."""
    async with runtime.database.connect() as session:
        alert = await session.get(Alert, alert_id)
        if alert is None or alert.expires_at <= get_current_time():
            return
        messages = await build_push_messages(session, alert, start_id, end_id)
    # Devices registered since the alert was published can overfill the range.
    for offset in range(0, len(messages), MAX_BATCH_SIZE):
        await send_push_messages(runtime, messages[offset : offset + MAX_BATCH_SIZE])


async def build_push_messages(
    session: AsyncSession, alert: Alert, start_id: UUID, end_id: UUID | None
) -> list[GatewayMessage]:
    # A subquery, unlike a join, is never planned as a scan of all users for each batch.
    user_language = select(User.language).where(User.id == PushDevice.user_id).scalar_subquery()
    statement = select(PushDevice.id, PushDevice.token, PushDevice.platform, user_language).where(
        PushDevice.id >= start_id, is_push_recipient(alert.kind, alert.regions)
    )
    if end_id is not None:
        statement = statement.where(PushDevice.id < end_id)
    title = PUSH_TITLE_BY_KIND[alert.kind]
    body = build_preview(alert.title_text)
    alert_id = str(alert.id)
    is_emergency = alert.kind is AlertKind.emergency_alert
    return [
        GatewayMessage(
            deduplication_key=f"{alert_id}:{device_id}",
            channel="push",
            to=token,
            platform=platform,
            language=language,
            title=title.translate(language),
            body=body.translate(language),
            link=f"/inbox/{alert_id}",
            is_emergency=is_emergency,
        )
        for device_id, token, platform, language in await session.exec(statement)
    ]


async def send_push_messages(runtime: Runtime, messages: Sequence[GatewayMessage]) -> None:
    results = await runtime.gateways.messages.send(messages)
    invalid_keys = {result.deduplication_key for result in results if result.status != "accepted"}
    if not invalid_keys:
        return
    tokens = [message.to for message in messages if message.deduplication_key in invalid_keys]
    async with runtime.database.begin() as session:
        await session.exec(delete(PushDevice).where(col(PushDevice.token).in_(tokens)))
