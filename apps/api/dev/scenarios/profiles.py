from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlmodel import update

from dev.factories.users import save_row
from milepost.auth.models import UserSession
from milepost.core.clock import get_current_time
from milepost.core.dependencies import WriteSession
from milepost.core.ownership import is_owned_by, select_owned
from milepost.core.schemas import Schema
from milepost.profiles import staff
from milepost.profiles.models import ChangeRequest, ChangeRequestStatus

router = APIRouter(prefix="/scenarios")


class UserOptions(Schema):
    user_id: UUID


class ReviewOptions(UserOptions):
    decline_reason: str | None = None


@router.post("/review-change-request")
async def review_change_request(options: ReviewOptions, session: WriteSession) -> None:
    """Approve the user's one pending request or, with `decline_reason`, decline it."""
    statement = select_owned(ChangeRequest, options.user_id).where(
        ChangeRequest.status == ChangeRequestStatus.pending
    )
    request = (await session.exec(statement)).one()
    if options.decline_reason is None:
        await staff.approve_change_request(session, request.id)
    else:
        await staff.decline_change_request(session, request.id, reason=options.decline_reason)


@router.post("/stale-sign-in")
async def backdate_authentication(options: UserOptions, session: WriteSession) -> None:
    """Make a sensitive change require reauthentication."""
    await session.exec(
        update(UserSession)
        .where(is_owned_by(UserSession, options.user_id))
        .values(authenticated_at=get_current_time() - timedelta(days=1))
    )


@router.post("/other-device")
async def add_device(options: UserOptions, session: WriteSession) -> None:
    """Name the user's sessions, and add one that was last used 12 days ago."""
    await session.exec(
        update(UserSession)
        .where(is_owned_by(UserSession, options.user_id))
        .values(device_name="iPhone 15")
    )
    last_seen_at = get_current_time() - timedelta(days=12)
    await save_row(
        session,
        UserSession(
            user_id=options.user_id,
            token_hash=uuid4().bytes,
            device_name="Pixel 8",
            last_seen_at=last_seen_at,
        ),
    )
