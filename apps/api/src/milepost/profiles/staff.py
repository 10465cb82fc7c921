"""Staff decisions on change requests. Each one notifies the client."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.clock import get_current_time
from milepost.core.errors import NotFoundError
from milepost.notifications.service import notify_user
from milepost.profiles import service
from milepost.profiles.errors import DeclineReasonRequiredError
from milepost.profiles.messages import build_review_notice
from milepost.profiles.models import ChangeRequest, ChangeRequestStatus


async def approve_change_request(session: AsyncSession, request_id: UUID) -> ChangeRequest:
    """Apply the value to the profile, and to the accounts of which the user is the holder."""
    user_id = await get_requester_id(session, request_id)
    accounts = await service.lock_user_and_accounts(session, user_id)
    request = await service.lock_pending_request(session, request_id, user_id=user_id)
    profile = await service.get_or_build_profile(session, user_id)
    for account in accounts:
        if service.is_account_holder(profile, account):
            account.holder_name = request.legal_name or account.holder_name
            account.holder_dob = request.dob or account.holder_dob
    profile.legal_name = request.legal_name or profile.legal_name
    profile.dob = request.dob or profile.dob
    session.add(profile)
    await record_decision(session, request, ChangeRequestStatus.approved)
    return request


async def decline_change_request(
    session: AsyncSession, request_id: UUID, *, reason: str
) -> ChangeRequest:
    """The client reads `reason`."""
    if not reason.strip():
        raise DeclineReasonRequiredError
    user_id = await get_requester_id(session, request_id)
    request = await service.lock_pending_request(session, request_id, user_id=user_id)
    request.decline_reason = reason.strip()
    await record_decision(session, request, ChangeRequestStatus.declined)
    return request


async def get_requester_id(session: AsyncSession, request_id: UUID) -> UUID:
    request = await session.get(ChangeRequest, request_id)
    if request is None:
        raise NotFoundError
    return request.user_id


async def record_decision(
    session: AsyncSession, request: ChangeRequest, status: ChangeRequestStatus
) -> None:
    request.status = status
    request.reviewed_at = get_current_time()
    await notify_user(session, user_id=request.user_id, notice=build_review_notice(request))
