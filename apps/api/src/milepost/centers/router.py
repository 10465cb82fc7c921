"""Public routes. None takes a position: the app computes distances on the phone."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from milepost.centers import service
from milepost.centers.schemas import CenterRead, SlotRead
from milepost.core.dependencies import ReadSession
from milepost.core.pagination import Page, PageQuery

CenterId = Annotated[UUID, Path(alias="centerId")]

router = APIRouter(tags=["centers"])


@router.get("/centers")
async def list_centers(page: PageQuery, session: ReadSession) -> Page[CenterRead]:
    return await service.list_centers(session, page=page)


@router.get("/centers/{centerId}")
async def get_center(center_id: CenterId, session: ReadSession) -> CenterRead:
    return await service.get_center(session, center_id=center_id)


@router.get("/centers/{centerId}/slots")
async def list_slots(center_id: CenterId, session: ReadSession) -> Page[SlotRead]:
    return Page(items=await service.list_slots(session, center_id=center_id))
