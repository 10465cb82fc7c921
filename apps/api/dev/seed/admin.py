from dev.factories.staff import create_staff_user
from dev.logins import LOGINS
from dev.seed.clients import SeedContext


async def seed(context: SeedContext) -> None:
    settings = context.runtime.settings
    await create_staff_user(context.session, settings, email=LOGINS["staff"]["email"])
