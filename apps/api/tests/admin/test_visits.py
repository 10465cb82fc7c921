from datetime import timedelta

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.billing import create_fees
from dev.factories.centers import create_center, create_slot
from milepost.accounts.models import AccountStatus
from milepost.appointments.models import Appointment, AppointmentStatus, VisitKind


@pytest.fixture
async def new_account(session, user):
    await create_fees(session)
    return await create_account(
        session, user, status=AccountStatus.pending_install, device_serial=None
    )


@pytest.fixture
async def installation(session, new_account):
    return await create_appointment(session, new_account, kind=VisitKind.install)


async def test_completed_installation_activates_the_account(
    agent_client, session, new_account, installation
):
    await agent_client.submit(f"/admin/visits/{installation.id}/complete", device_serial=" SN-7 ")

    await session.refresh(new_account)
    assert (new_account.status, new_account.device_serial) == (AccountStatus.active, "SN-7")
    assert new_account.balance_cents > 0


async def test_installation_without_a_serial_stays_open(agent_client, session, installation):
    response = await agent_client.submit(f"/admin/visits/{installation.id}/complete")

    await session.refresh(installation)
    assert 'aria-invalid="true"' in response.text
    assert installation.status is AppointmentStatus.booked


async def test_staff_book_a_slot_in_progress(agent_client, session, account, center):
    slot = await create_slot(session, center, starts_in=timedelta(minutes=-5))
    day = (slot.starts_at - timedelta(days=1)).date()
    url = f"/admin/visits/book/{account.id}?center_id={center.id}&kind=removal&day={day}"

    picker = await agent_client.get(url)
    await agent_client.submit(url, slot_id=slot.id)

    visit = (await session.exec(select(Appointment))).one()
    assert str(slot.id) in picker.text
    assert (visit.slot_id, visit.kind) == (slot.id, VisitKind.removal)


async def test_taken_slot_is_refused_with_the_reason(agent_client, session, account, center):
    slot = await create_slot(session, center, booked=1)

    response = await agent_client.submit(f"/admin/visits/book/{account.id}", slot_id=slot.id)

    assert response.status_code == 409
    assert "just taken" in response.text


async def test_staff_move_a_visit_inside_24_hours(agent_client, session, account, center):
    visit = await create_appointment(session, account, starts_in=timedelta(hours=3))
    slot = await create_slot(session, center)

    await agent_client.submit(f"/admin/visits/{visit.id}/move", slot_id=slot.id)

    await session.refresh(visit)
    assert visit.slot_id == slot.id


async def test_day_list_is_filtered_by_center(agent_client, session, work, center, account):
    await create_appointment(session, account, starts_in=timedelta())

    page = (await agent_client.get(f"/admin/visits?center_id={center.id}")).text

    assert work.account.account_number in page
    assert account.account_number not in page


async def test_booking_page_offers_to_move_the_booked_visit(agent_client, session, account):
    visit = await create_appointment(session, account, kind=VisitKind.calibration)

    page = (await agent_client.get(f"/admin/visits/book/{account.id}")).text

    assert f"/admin/visits/{visit.id}/move" in page
    assert 'name="slot_id"' not in page


async def test_move_page_names_the_time_in_the_center_zone(agent_client, session, account):
    center = await create_center(session, time_zone="Pacific/Honolulu")
    visit = await create_appointment(session, account, await create_slot(session, center))

    page = (await agent_client.get(f"/admin/visits/{visit.id}/move")).text

    assert f"HST at {center.name}" in page


@pytest.mark.parametrize(("day_count", "has_warning"), [(0, False), (2, True)])
async def test_completing_before_the_visit_day_warns(
    agent_client, session, account, day_count, has_warning
):
    visit = await create_appointment(session, account, starts_in=timedelta(days=day_count))

    page = (await agent_client.get(f"/admin/visits/{visit.id}/complete")).text

    assert ("booked for a later day" in page) is has_warning
