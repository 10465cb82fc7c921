from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.accounts import create_account
from dev.factories.users import create_profile, create_user
from dev.logins import CLIENT_PASSWORD
from milepost.accounts.models import Account, ProgramType
from milepost.auth.sessions import start_session
from milepost.core.clock import get_current_time
from milepost.core.dependencies import WriteSession
from milepost.core.schemas import Schema
from milepost.users.models import User

router = APIRouter(prefix="/scenarios")


class ScenarioClient(Schema):
    user_id: UUID
    email: str | None
    phone: str | None
    password: str
    token: str
    account_id: UUID | None
    account_number: str | None


def sign_in_client(session: AsyncSession, user: User, account: Account | None) -> ScenarioClient:
    return ScenarioClient(
        user_id=user.id,
        email=user.email,
        phone=user.phone,
        password=CLIENT_PASSWORD,
        token=start_session(session, user_id=user.id),
        account_id=account.id if account else None,
        account_number=account.account_number if account else None,
    )


class ClientOptions(Schema):
    program_type: ProgramType = ProgramType.interlock
    days_unseen: int = 0


@router.post("/client")
async def create_client(
    session: WriteSession, options: ClientOptions | None = None
) -> ScenarioClient:
    """A client with one active account and nothing due."""
    options = options or ClientOptions()
    last_seen_at = get_current_time() - timedelta(days=options.days_unseen)
    user = await create_user(session, last_seen_at=last_seen_at)
    await create_profile(session, user)
    account = await create_account(session, user, program_type=options.program_type)
    return sign_in_client(session, user, account)


@router.post("/no-accounts")
async def create_client_without_accounts(session: WriteSession) -> ScenarioClient:
    return sign_in_client(session, await create_user(session), None)
