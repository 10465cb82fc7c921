from fastapi import APIRouter

from dev.factories.accounts import create_account
from milepost.account_lifecycle.schemas import AccountLink
from milepost.accounts.models import ProgramType
from milepost.core.dependencies import WriteSession

router = APIRouter(prefix="/scenarios")


@router.post("/unlinked-account")
async def create_unlinked_account(session: WriteSession) -> AccountLink:
    account = await create_account(session, None, program_type=ProgramType.mobile)
    return AccountLink.model_validate(account)
