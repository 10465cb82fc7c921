from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import ReadSession, WriteSession
from milepost.profiles import service
from milepost.profiles.schemas import (
    AddressUpdate,
    ChangeRequestCreate,
    ChangeRequestRead,
    ProfileRead,
)

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
async def get_profile(user: CurrentUser, session: ReadSession) -> ProfileRead:
    return await service.read_profile(session, user.id)


@router.put("")
async def update_profile(
    body: AddressUpdate, user: CurrentUser, session: WriteSession
) -> ProfileRead:
    await service.update_address(session, user.id, body)
    return await service.read_profile(session, user.id)


@router.post("/change-requests", status_code=201)
async def create_change_request(
    body: ChangeRequestCreate, user: CurrentUser, session: WriteSession
) -> ChangeRequestRead:
    return ChangeRequestRead.model_validate(await service.request_change(session, user.id, body))


@router.delete("/change-requests/{requestId}", status_code=204)
async def cancel_change_request(
    request_id: Annotated[UUID, Path(alias="requestId")], user: CurrentUser, session: WriteSession
) -> None:
    await service.cancel_request(session, request_id, user_id=user.id)
