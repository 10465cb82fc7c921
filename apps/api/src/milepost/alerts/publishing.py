"""The staff side of alerts."""

from itertools import pairwise
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.alerts.audience import is_push_recipient
from milepost.alerts.models import Alert, AlertKind
from milepost.alerts.schemas import AlertCreate
from milepost.core.clock import get_current_time
from milepost.core.jobs import Job, JobPriority, defer_jobs
from milepost.gateways.messages import MAX_BATCH_SIZE
from milepost.notifications.models import PushDevice

PUSH_JOB_BY_KIND = {
    AlertKind.emergency_alert: Job("alerts.push_emergency_batch", JobPriority.emergency),
    AlertKind.service_alert: Job("alerts.push_service_batch", JobPriority.bulk),
}


async def publish_alert(session: AsyncSession, request: AlertCreate) -> Alert:
    """Store the alert and queue one push job per range of `MAX_BATCH_SIZE` devices."""
    alert = Alert(**request.model_dump())
    session.add(alert)
    await session.flush()
    # The first and last ranges are open-ended, to include devices that register meanwhile.
    boundaries = [UUID(int=0), *await list_batch_boundaries(session, alert), None]
    batches = [
        {"alert_id": alert.id, "start_id": start_id, "end_id": end_id}
        for start_id, end_id in pairwise(boundaries)
    ]
    await defer_jobs(session, PUSH_JOB_BY_KIND[alert.kind], batches)
    return alert


async def expire_alert(session: AsyncSession, alert_id: UUID) -> None:
    """Remove the alert from Home and cancel its unsent pushes. It stays in inboxes."""
    alert = await session.get_one(Alert, alert_id)
    alert.expires_at = min(alert.expires_at, get_current_time())


async def list_batch_boundaries(session: AsyncSession, alert: Alert) -> list[UUID]:
    """Return the id of the first device of each batch after the first."""
    position = func.row_number().over(order_by=col(PushDevice.id)) - 1
    devices = (
        select(col(PushDevice.id), position.label("position"))
        .where(is_push_recipient(alert.kind, alert.regions))
        .subquery()
    )
    statement = select(devices.c.id).where(
        devices.c.position > 0, devices.c.position % MAX_BATCH_SIZE == 0
    )
    return list(await session.exec(statement.order_by(devices.c.id)))
