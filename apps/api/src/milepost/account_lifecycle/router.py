from fastapi import APIRouter

from milepost.account_lifecycle import linking
from milepost.account_lifecycle.schemas import AccountLink
from milepost.accounts.schemas import AccountRead
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import AppRuntime, WriteSession

router = APIRouter(tags=["accounts"])


@router.post("/accounts/link")
async def link_account(
    body: AccountLink, user: CurrentUser, session: WriteSession, runtime: AppRuntime
) -> AccountRead:
    account = await linking.link_account(
        session,
        runtime,
        user_id=user.id,
        account_number=body.account_number,
        licence_last4=body.licence_last4,
    )
    return AccountRead.model_validate(account)
