from fastapi import APIRouter

from milepost.alerts import preferences
from milepost.alerts.schemas import PreferencesRead, PreferencesUpdate
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import ReadSession, WriteSession

router = APIRouter(tags=["preferences"])


@router.get("/preferences")
async def get_preferences(user: CurrentUser, session: ReadSession) -> PreferencesRead:
    return await preferences.get_preferences(session, user_id=user.id)


@router.put("/preferences", status_code=204)
async def update_preferences(
    body: PreferencesUpdate, user: CurrentUser, session: WriteSession
) -> None:
    await preferences.update_preferences(session, user_id=user.id, request=body)
