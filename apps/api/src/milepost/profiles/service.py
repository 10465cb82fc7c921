from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import lock_owned_accounts
from milepost.core.clock import get_current_time
from milepost.core.ownership import get_owned, is_owned_by, select_owned
from milepost.profiles.errors import AlreadyReviewedError, UnchangedValueError
from milepost.profiles.models import ChangeRequest, ChangeRequestStatus
from milepost.profiles.schemas import (
    AddressUpdate,
    ChangeRequestCreate,
    ChangeRequestRead,
    ProfileRead,
)
from milepost.users.models import Profile, User

REVIEW_DISPLAY_PERIOD = timedelta(days=30)


async def get_or_build_profile(session: AsyncSession, user_id: UUID) -> Profile:
    """A built profile is empty and is not added to `session`."""
    return await session.get(Profile, user_id) or Profile(user_id=user_id, legal_name="")


async def lock_user_and_accounts(session: AsyncSession, user_id: UUID) -> Sequence[Account]:
    """Lock the user's accounts, which are returned, and then the user: billing's lock order."""
    accounts = await lock_owned_accounts(session, user_id=user_id)
    await session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    return accounts


def is_account_holder(profile: Profile, account: Account) -> bool:
    """Return False for an account that the user linked on behalf of another person."""
    is_same_name = account.holder_name.casefold() == profile.legal_name.casefold()
    return is_same_name or (profile.dob is not None and account.holder_dob == profile.dob)


async def read_profile(session: AsyncSession, user_id: UUID) -> ProfileRead:
    profile = await get_or_build_profile(session, user_id)
    latest_requests = await session.exec(
        select_owned(ChangeRequest, user_id)
        .ext(distinct_on(col(ChangeRequest.field)))
        .order_by(col(ChangeRequest.field), col(ChangeRequest.created_at).desc())
    )
    display_start = get_current_time() - REVIEW_DISPLAY_PERIOD
    return ProfileRead(
        **profile.model_dump(include={"dob", "case_number", *AddressUpdate.model_fields}),
        legal_name=profile.legal_name or None,
        licence_last4=profile.licence_number and profile.licence_number[-4:],
        change_requests=[
            ChangeRequestRead.model_validate(request)
            for request in latest_requests
            if request.reviewed_at is None or request.reviewed_at > display_start
        ],
    )


async def update_address(session: AsyncSession, user_id: UUID, address: AddressUpdate) -> None:
    """Also sets the `region` of the user's accounts, which alerts are targeted by."""
    for account in await lock_user_and_accounts(session, user_id):
        account.region = address.region
    profile = await get_or_build_profile(session, user_id)
    session.add(profile.sqlmodel_update(address.model_dump()))


async def request_change(
    session: AsyncSession, user_id: UUID, change: ChangeRequestCreate
) -> ChangeRequest:
    """Replaces a pending request for the same field, so a repeated call leaves one request."""
    await lock_user_and_accounts(session, user_id)
    profile = await get_or_build_profile(session, user_id)
    request = ChangeRequest(
        **change.model_dump(exclude={"reason"}),
        user_id=user_id,
        field=change.field,
        reason=change.reason or None,
    )
    if getattr(request, request.field) == getattr(profile, request.field):
        raise UnchangedValueError
    await session.exec(
        delete(ChangeRequest).where(
            is_owned_by(ChangeRequest, user_id),
            col(ChangeRequest.field) == request.field,
            col(ChangeRequest.status) == ChangeRequestStatus.pending,
        )
    )
    session.add(request)
    return request


async def lock_pending_request(
    session: AsyncSession, request_id: UUID, *, user_id: UUID
) -> ChangeRequest:
    request = await get_owned(session, ChangeRequest, request_id, user_id=user_id, lock=True)
    if request.status is not ChangeRequestStatus.pending:
        raise AlreadyReviewedError
    return request


async def cancel_request(session: AsyncSession, request_id: UUID, *, user_id: UUID) -> None:
    await session.delete(await lock_pending_request(session, request_id, user_id=user_id))
