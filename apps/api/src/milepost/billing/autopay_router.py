from uuid import UUID

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import AccountIdQuery
from milepost.auth.dependencies import CurrentUser
from milepost.billing import autopay
from milepost.billing.autopay_notices import AUTHORIZATION_TEXT
from milepost.billing.models import Fee
from milepost.billing.schemas import AutopayDetail, AutopayUpdate
from milepost.core.dependencies import ReadSession, RequestLanguage, WriteSession
from milepost.core.i18n import Language
from milepost.core.ownership import get_owned

router = APIRouter(tags=["autopay"])


async def build_detail(
    session: AsyncSession, account_id: UUID, *, user_id: UUID, language: Language
) -> AutopayDetail:
    account = await get_owned(session, Account, account_id, user_id=user_id)
    settings = await autopay.get_autopay(session, account_id, user_id=user_id)
    fee = await session.get(Fee, account.program_type)
    return AutopayDetail(
        **autopay.build_autopay_read(account, settings, fee).model_dump(by_alias=False),
        authorization_text=AUTHORIZATION_TEXT.translate(language),
        earliest_run_on=await autopay.find_earliest_run_date(session, account),
    )


@router.get("/autopay")
async def get_autopay(
    account_id: AccountIdQuery, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> AutopayDetail:
    return await build_detail(session, account_id, user_id=user.id, language=language)


@router.put("/autopay")
async def update_autopay(
    body: AutopayUpdate, user: CurrentUser, session: WriteSession, language: RequestLanguage
) -> AutopayDetail:
    await autopay.update_autopay(session, body, user_id=user.id, language=language)
    return await build_detail(session, body.account_id, user_id=user.id, language=language)
