from fastapi import APIRouter

from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import AppRuntime, ReadSession, WriteSession
from milepost.privacy import deletion
from milepost.privacy.schemas import DeletionSummary

router = APIRouter(prefix="/me/deletion", tags=["me"])


@router.get("")
async def get_deletion_summary(
    user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> DeletionSummary:
    """What a deletion request would retain, and why."""
    return await deletion.summarize_deletion(session, user.id, time_zone=runtime.settings.time_zone)


@router.post("")
async def request_deletion(
    user: CurrentUser, session: WriteSession, runtime: AppRuntime
) -> DeletionSummary:
    """End every session, stop autopay, remove saved cards and schedule the erasure."""
    return await deletion.request_deletion(session, user.id, time_zone=runtime.settings.time_zone)


@router.delete("", status_code=204)
async def withdraw_deletion(user: CurrentUser, session: WriteSession) -> None:
    await deletion.withdraw_deletion(session, user.id)
