"""The interlock login has a calibration booked. The mobile login is five days from lockout."""

from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.appointments import (
    GRACE_DAYS,
    INTERVAL_DAYS,
    create_appointment,
    create_service_policies,
    create_visit_history,
    set_days_until_lockout,
)
from dev.seed.clients import TERM_DAYS_ELAPSED, SeedContext
from milepost.accounts.models import Account
from milepost.centers.models import ServiceCenter, Slot
from milepost.centers.slots import IS_SLOT_OPEN
from milepost.core.clock import get_current_time


async def get_center(session: AsyncSession, external_code: str) -> ServiceCenter:
    statement = select(ServiceCenter).where(ServiceCenter.external_code == external_code)
    return (await session.exec(statement)).one()


async def seed_service_history(
    session: AsyncSession, account: Account, center: ServiceCenter, *, days_until_lockout: int
) -> None:
    days_since_service = INTERVAL_DAYS + GRACE_DAYS - days_until_lockout
    calibrations = range(days_since_service, TERM_DAYS_ELAPSED - GRACE_DAYS, INTERVAL_DAYS)
    days_ago = [TERM_DAYS_ELAPSED, *reversed(calibrations)]
    await create_visit_history(session, account, center, days_ago=days_ago)
    set_days_until_lockout(account, days_until_lockout)


async def seed(context: SeedContext) -> None:
    session = context.session
    await create_service_policies(session)
    [interlock], [mobile], [checkin] = (
        context.accounts[login] for login in ("interlock", "mobile", "checkin")
    )
    uptown = await get_center(session, "C001")
    oak_cliff = await get_center(session, "C002")

    await seed_service_history(session, interlock, uptown, days_until_lockout=12)
    await seed_service_history(session, mobile, oak_cliff, days_until_lockout=5)
    await create_visit_history(
        session, checkin, await get_center(session, "C003"), days_ago=[TERM_DAYS_ELAPSED]
    )
    for index, account in enumerate(context.accounts["multipleAccounts"]):
        center = await get_center(session, f"C00{4 + index}")
        await seed_service_history(session, account, center, days_until_lockout=25)

    statement = select(Slot).where(
        Slot.center_id == uptown.id,
        Slot.starts_at > get_current_time() + timedelta(days=3),
        IS_SLOT_OPEN,
    )
    slot = (await session.exec(statement.order_by(col(Slot.starts_at)).limit(1))).one()
    await create_appointment(session, interlock, slot)
