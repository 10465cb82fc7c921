from importlib import import_module
from importlib.util import find_spec

from sqlmodel import select

from dev.seed.clients import seed_clients
from milepost.core.runtime import Runtime
from milepost.users.models import User

# In dependency order. Each module has `async def seed(context: SeedContext) -> None`.
SEED_MODULES = (
    "centers",
    "billing",
    "forms",
    "documents",
    "training",
    "appointments",
    "notes",
    "alerts",
    "admin",
)


async def seed_once(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        if (await session.exec(select(User.id).limit(1))).first():
            return
        context = await seed_clients(session, runtime)
        for name in SEED_MODULES:
            if find_spec(f"dev.seed.{name}"):
                await import_module(f"dev.seed.{name}").seed(context)
