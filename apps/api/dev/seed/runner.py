from sqlmodel import select

from dev.seed import (
    admin,
    alerts,
    appointments,
    billing,
    centers,
    documents,
    forms,
    notes,
    training,
)
from dev.seed.clients import seed_clients
from milepost.core.runtime import Runtime
from milepost.users.models import User

# In dependency order.
SEED_MODULES = (centers, billing, forms, documents, training, appointments, notes, alerts, admin)


async def seed_once(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        if (await session.exec(select(User.id).limit(1))).first():
            return
        context = await seed_clients(session, runtime)
        for module in SEED_MODULES:
            await module.seed(context)
