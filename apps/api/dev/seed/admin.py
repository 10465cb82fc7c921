from sqlmodel import select

from dev.factories.queues import create_queued_work
from dev.factories.staff import create_staff_user
from dev.logins import LOGINS
from dev.seed.clients import SeedContext
from milepost.centers.models import ServiceCenter


async def seed(context: SeedContext) -> None:
    session, runtime = context.session, context.runtime
    await create_staff_user(session, runtime.settings, email=LOGINS["staff"]["email"])
    centers = await session.exec(select(ServiceCenter).order_by(ServiceCenter.name))
    await create_queued_work(
        session,
        runtime.gateways.files,
        centers.all()[0],
        email="casey@example.com",
        phone="+12145550139",
    )
