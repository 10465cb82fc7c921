from fastapi import APIRouter
from sqlmodel import select

from milepost.core.dependencies import ReadSession

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/health/ready")
async def check_readiness(session: ReadSession) -> dict[str, str]:
    await session.exec(select(1))
    return {"status": "ok"}
