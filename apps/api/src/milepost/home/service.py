from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import AccountStatus
from milepost.accounts.schemas import AccountRead
from milepost.alerts.inbox import get_inbox_summary
from milepost.appointments.queries import summarize_visits
from milepost.billing.summaries import list_billing_summaries
from milepost.core.i18n import Language
from milepost.home.progress import build_progress
from milepost.home.queries import load_account_details
from milepost.home.schemas import HomeAccount, HomeRead


async def get_home(session: AsyncSession, *, user_id: UUID, language: Language) -> HomeRead:
    """Each domain answers for all the accounts at once, so the statement count is constant."""
    summaries = await list_billing_summaries(session, user_id=user_id, language=language)
    accounts = [account for account, _ in summaries]
    visits = await summarize_visits(session, accounts)
    details = await load_account_details(session, user_id=user_id, language=language)
    return HomeRead(
        accounts=[
            HomeAccount(
                **dict(AccountRead.model_validate(account)),
                billing=billing,
                visits=visits[account.id],
                paperwork=details[account.id].paperwork,
                progress=build_progress(account, billing, details[account.id]),
            )
            for account, billing in summaries
            # An account unlinked between two statements has no details.
            if account.status is not AccountStatus.enrolling and account.id in details
        ],
        is_enrolling=any(account.status is AccountStatus.enrolling for account in accounts),
        inbox=await get_inbox_summary(session, user_id=user_id, language=language),
    )
