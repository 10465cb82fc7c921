from fastapi import APIRouter

from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import ReadSession, RequestLanguage
from milepost.home import service
from milepost.home.schemas import HomeRead

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(user: CurrentUser, session: ReadSession, language: RequestLanguage) -> HomeRead:
    return await service.get_home(session, user_id=user.id, language=language)
