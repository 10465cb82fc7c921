from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from dev.factories.appointments import set_days_until_lockout
from dev.seed.documents import create_rejected_document
from milepost.accounts.models import Account, AccountStatus
from milepost.core.clock import get_local_date
from milepost.core.dependencies import AppRuntime, WriteSession
from milepost.core.schemas import Schema

router = APIRouter(prefix="/scenarios")


class HomeOptions(Schema):
    account_id: UUID
    status: AccountStatus = AccountStatus.active
    days_until_lockout: int = 20
    has_rejected_document: bool = False


@router.post("/home")
async def arrange_home(options: HomeOptions, session: WriteSession, runtime: AppRuntime) -> None:
    """Set the status of another scenario's account and, once installed, a term on its day 212."""
    account = await session.get_one(Account, options.account_id)
    account.status = options.status
    if options.status is AccountStatus.pending_install:
        return
    account.term_starts_on = get_local_date(account.time_zone) - timedelta(days=211)
    account.term_ends_on = account.term_starts_on + timedelta(days=364)
    set_days_until_lockout(account, options.days_until_lockout)
    if options.has_rejected_document:
        await create_rejected_document(session, runtime.gateways.files, account)
