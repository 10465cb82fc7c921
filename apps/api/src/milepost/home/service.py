from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus
from milepost.accounts.schemas import AccountRead
from milepost.alerts.inbox import get_inbox_summary
from milepost.appointments.queries import summarize_visits
from milepost.billing.fees import estimate_monthly_fees
from milepost.billing.schemas import BillingSummary
from milepost.billing.summaries import list_billing_summaries
from milepost.core.i18n import Language
from milepost.home.paperwork import summarize_paperwork
from milepost.home.schemas import HomeAccount, HomeRead, ProgramProgress


async def get_home(session: AsyncSession, *, user_id: UUID, language: Language) -> HomeRead:
    """Each domain answers for all the accounts at once, so the statement count is constant."""
    summaries = await list_billing_summaries(session, user_id=user_id, language=language)
    accounts = [account for account, _ in summaries]
    visits = await summarize_visits(session, accounts)
    paperwork = await summarize_paperwork(session, user_id=user_id, language=language)
    return HomeRead(
        accounts=[
            HomeAccount(
                **dict(AccountRead.model_validate(account)),
                billing=billing,
                visits=visits[account.id],
                paperwork=paperwork[account.id],
                progress=build_progress(account, billing),
            )
            for account, billing in summaries
            # An account unlinked between two statements has no paperwork.
            if account.status is not AccountStatus.enrolling and account.id in paperwork
        ],
        is_enrolling=any(account.status is AccountStatus.enrolling for account in accounts),
        inbox=await get_inbox_summary(session, user_id=user_id, language=language),
    )


def build_progress(account: Account, billing: BillingSummary) -> ProgramProgress | None:
    starts_on, ends_on = account.term_starts_on, account.term_ends_on
    if starts_on is None or ends_on is None or account.status is AccountStatus.closed:
        return None
    fees_to_come = estimate_monthly_fees(account, billing.monthly_fee_cents, through=ends_on)
    return ProgramProgress(
        starts_on=starts_on,
        ends_on=ends_on,
        paid_cents=billing.total_paid_cents,
        remaining_cents=max(0, account.balance_cents + fees_to_come),
    )
