from datetime import timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.centers.models import CenterService, ServiceCenter, Slot
from milepost.core.clock import get_current_time


async def create_center(session: AsyncSession, **overrides: Any) -> ServiceCenter:
    """Create an active center in Dallas that offers every service and has no slots."""
    defaults: dict[str, Any] = {
        "name": "Sample Center",
        "address_text": "100 Sample St, Dallas, TX 75201",
        "phone": "+12145550150",
        "lat": 32.78,
        "lng": -96.8,
        "time_zone": "America/Chicago",
        "services": list(CenterService),
    }
    return await save_row(session, ServiceCenter(**defaults | overrides))


async def create_slot(
    session: AsyncSession,
    center: ServiceCenter,
    *,
    starts_in: timedelta = timedelta(days=3),
    **overrides: Any,
) -> Slot:
    """Create a free 90-minute slot of capacity 1."""
    defaults: dict[str, Any] = {
        "center_id": center.id,
        "starts_at": get_current_time() + starts_in,
        "duration_min": 90,
        "capacity": 1,
    }
    return await save_row(session, Slot(**defaults | overrides))
