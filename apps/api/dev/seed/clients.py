from dataclasses import dataclass
from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.accounts import create_account
from dev.factories.users import create_profile, create_user
from dev.logins import LOGINS
from milepost.accounts.models import Account, ProgramType
from milepost.core.clock import get_local_date
from milepost.core.runtime import Runtime
from milepost.users.models import User

ACCOUNTS_BY_LOGIN = {
    "interlock": {"4821-0937": ProgramType.interlock},
    "mobile": {"5310-2284": ProgramType.mobile},
    "checkin": {"6072-4418": ProgramType.checkin},
    "multipleAccounts": {"7145-3306": ProgramType.interlock, "7145-8852": ProgramType.mobile},
    "noAccounts": {},
}
NAME_BY_LOGIN = {
    "interlock": "Jordan Sample",
    "mobile": "Marisol Ejemplo",
    "checkin": "Taylor Testcase",
    "multipleAccounts": "Avery Demo",
}
UNLINKED_ACCOUNT_NUMBER = "9034-1176"
TERM_DAYS_ELAPSED = 211
TERM_DAYS_REMAINING = 153
DAYS_SINCE_ENROLLMENT = TERM_DAYS_ELAPSED + 3


@dataclass(frozen=True)
class SeedContext:
    """What each domain's `seed` function builds on. Keys are those of `logins.json`."""

    session: AsyncSession
    runtime: Runtime
    users: dict[str, User]
    accounts: dict[str, list[Account]]


def set_sample_term(account: Account) -> None:
    today = get_local_date(account.time_zone)
    account.term_starts_on = today - timedelta(days=TERM_DAYS_ELAPSED)
    account.term_ends_on = today + timedelta(days=TERM_DAYS_REMAINING)


async def seed_clients(session: AsyncSession, runtime: Runtime) -> SeedContext:
    context = SeedContext(session, runtime, users={}, accounts={})
    for index, (login, programs) in enumerate(ACCOUNTS_BY_LOGIN.items()):
        user = await create_user(session, email=LOGINS[login]["email"], phone=f"+1214555011{index}")
        if programs:
            await create_profile(session, user, legal_name=NAME_BY_LOGIN[login])
        context.users[login] = user
        context.accounts[login] = [
            await create_account(
                session,
                user,
                account_number=account_number,
                holder_name=NAME_BY_LOGIN[login],
                program_type=program_type,
            )
            for account_number, program_type in programs.items()
        ]
        for account in context.accounts[login]:
            set_sample_term(account)
    await create_account(
        session,
        None,
        account_number=UNLINKED_ACCOUNT_NUMBER,
        holder_name="Quinn Placeholder",
        contact_email="holder@example.com",
    )
    return context
