from fastapi import APIRouter

from milepost.alerts.schemas import PushRegistration
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import WriteSession
from milepost.notifications.devices import register_device

router = APIRouter(tags=["push"])


@router.put("/push-device", status_code=204)
async def register_push_device(
    body: PushRegistration, user: CurrentUser, session: WriteSession
) -> None:
    """Send the user's pushes to this native device token until the session ends."""
    await register_device(
        session,
        user_id=user.id,
        session_id=user.session_id,
        token=body.token,
        platform=body.platform,
    )
