from fastapi import APIRouter

from milepost.accounts import service
from milepost.accounts.schemas import AccountRead
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import ReadSession
from milepost.core.pagination import Page

router = APIRouter(tags=["accounts"])


@router.get("/accounts")
async def list_accounts(user: CurrentUser, session: ReadSession) -> Page[AccountRead]:
    accounts = await service.list_accounts(session, user_id=user.id)
    return Page(items=[AccountRead.model_validate(account) for account in accounts])
