from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlmodel import col

from milepost.auth.dependencies import CurrentUser
from milepost.auth.models import UserSession
from milepost.auth.sessions import IDLE_LIFETIME, end_session, end_user_sessions
from milepost.core.clock import get_current_time
from milepost.core.dependencies import ReadSession, WriteSession
from milepost.core.ownership import get_owned, select_owned
from milepost.core.pagination import Page
from milepost.privacy.schemas import SignedInDevice

MAX_LISTED_DEVICES = 100

router = APIRouter(prefix="/me/sessions", tags=["me"])


@router.get("")
async def list_signed_in_devices(user: CurrentUser, session: ReadSession) -> Page[SignedInDevice]:
    """The caller's device first, then the most recently used."""
    user_sessions = await session.exec(
        select_owned(UserSession, user.id)
        .where(UserSession.last_seen_at >= get_current_time() - IDLE_LIFETIME)
        .order_by(col(UserSession.id) != user.session_id, col(UserSession.last_seen_at).desc())
        .limit(MAX_LISTED_DEVICES)
    )
    return Page(
        items=[
            SignedInDevice(
                **user_session.model_dump(include=set(SignedInDevice.model_fields)),
                is_current=user_session.id == user.session_id,
            )
            for user_session in user_sessions
        ]
    )


@router.delete("", status_code=204)
async def sign_out_other_devices(user: CurrentUser, session: WriteSession) -> None:
    await end_user_sessions(session, user_id=user.id, except_session_id=user.session_id)


@router.delete("/{sessionId}", status_code=204)
async def sign_out_device(
    session_id: Annotated[UUID, Path(alias="sessionId")], user: CurrentUser, session: WriteSession
) -> None:
    await get_owned(session, UserSession, session_id, user_id=user.id)
    await end_session(session, session_id)
