from sqlmodel import select

from dev.factories.appointments import create_service_policies
from milepost.appointments.models import ServicePolicy


async def test_service_interval_shows_the_days_until_lockout(admin_client, session):
    url = "/admin/service-intervals/edit?program=mobile"

    await admin_client.submit(url, interval_days=60, grace_days=7)

    policy = await session.get(ServicePolicy, "mobile")
    assert (policy.interval_days, policy.grace_days) == (60, 7)
    assert "67 days" in (await admin_client.get("/admin/service-intervals")).text


async def test_removing_an_interval_keeps_the_other_program(admin_client, session):
    await create_service_policies(session)

    await admin_client.submit("/admin/service-intervals/remove?program=mobile")

    assert (await session.exec(select(ServicePolicy.program_type))).all() == ["interlock"]
