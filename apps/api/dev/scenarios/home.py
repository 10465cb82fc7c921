from uuid import UUID

from fastapi import APIRouter

from dev.factories.appointments import set_days_until_lockout
from dev.seed.clients import set_sample_term
from dev.seed.documents import create_rejected_document
from milepost.accounts.models import Account, AccountStatus
from milepost.core.dependencies import AppRuntime, WriteSession
from milepost.core.schemas import Schema

router = APIRouter(prefix="/scenarios")


class HomeOptions(Schema):
    account_id: UUID
    status: AccountStatus = AccountStatus.active
    days_until_lockout: int = 20
    has_rejected_document: bool = False


@router.post("/home")
async def set_account_state(
    options: HomeOptions, session: WriteSession, runtime: AppRuntime
) -> None:
    """Set the status of another scenario's account and, once installed, its term and lockout."""
    account = await session.get_one(Account, options.account_id)
    account.status = options.status
    if options.status is AccountStatus.pending_install:
        return
    set_sample_term(account)
    set_days_until_lockout(account, options.days_until_lockout)
    if options.has_rejected_document:
        await create_rejected_document(session, runtime.gateways.files, account)
