import asyncio
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from dev.factories.users import save_row
from milepost.accounts.service import lock_account
from milepost.appointments import staff
from milepost.appointments.errors import VisitNotOpenError, VisitNotStartedError
from milepost.appointments.models import AppointmentStatus, VisitKind
from milepost.notifications.models import Category, Preference


@pytest.fixture
def list_subjects(user, run_jobs, stand_ins):
    async def list_email_subjects():
        await run_jobs()
        return [message.title for message in stand_ins.get_messages(user.email)]

    return list_email_subjects


def get_center_date(slot, center):
    return slot.starts_at.astimezone(ZoneInfo(center.time_zone)).date()


async def test_staff_book_inside_two_hours(account, session, run_as_staff, list_subjects):
    slot = await create_slot(session, await create_center(session), starts_in=timedelta(hours=1))

    await run_as_staff(
        staff.book_visit, account_id=account.id, slot_id=slot.id, kind=VisitKind.calibration
    )

    assert await list_subjects() == ["Visit booked"]


async def test_staff_move_inside_24_hours(account, session, run_as_staff, list_subjects):
    visit = await create_appointment(session, account, starts_in=timedelta(hours=3))
    slot = await create_slot(session, await create_center(session), starts_in=timedelta(hours=1))

    moved_visit = await run_as_staff(staff.move_visit, visit.id, slot_id=slot.id)

    assert moved_visit.starts_at == slot.starts_at
    assert await list_subjects() == ["Visit moved"]


async def test_staff_cancel_inside_24_hours(account, session, run_as_staff, list_subjects):
    visit = await create_appointment(session, account, starts_in=timedelta(hours=3))

    await run_as_staff(staff.cancel_visit, visit.id)

    assert await list_subjects() == ["Visit canceled"]


async def test_staff_cancellation_ignores_the_preferences(
    user, account, session, run_as_staff, list_subjects
):
    await save_row(
        session, Preference(user_id=user.id, category=Category.appointments, channels=[])
    )
    visit = await create_appointment(session, account)

    await run_as_staff(staff.cancel_visit, visit.id)

    assert await list_subjects() == ["Visit canceled"]


async def test_visit_is_completed_only_once(account, session, run_as_staff):
    visit = await create_appointment(session, account)
    await run_as_staff(staff.complete_visit, visit.id)

    with pytest.raises(VisitNotOpenError):
        await run_as_staff(staff.complete_visit, visit.id)


async def test_no_show_tells_the_client(account, session, run_as_staff, list_subjects):
    visit = await create_appointment(session, account, starts_in=timedelta(hours=-1))

    await run_as_staff(staff.mark_no_show, visit.id)

    assert await list_subjects() == ["Visit missed"]


async def test_no_show_before_the_start_is_refused(account, session, run_as_staff):
    visit = await create_appointment(session, account)

    with pytest.raises(VisitNotStartedError):
        await run_as_staff(staff.mark_no_show, visit.id)


async def test_cancel_open_visits_keeps_past_ones(account, session, database):
    visits = [
        await create_appointment(session, account),
        await create_appointment(session, account, kind=VisitKind.removal),
        await create_appointment(session, account, status=AppointmentStatus.completed),
    ]

    async with database.begin() as transaction:
        await staff.cancel_open_visits(transaction, await lock_account(transaction, account.id))

    for visit in visits:
        await session.refresh(visit)
    assert [visit.status for visit in visits] == ["cancelled", "cancelled", "completed"]


async def test_closing_a_day_cancels_only_its_visits(account, session, run_as_staff, list_subjects):
    center = await create_center(session)
    slot = await create_slot(session, center)
    await create_appointment(session, account, slot)
    later_slot = await create_slot(session, center, starts_in=timedelta(days=5))
    await create_appointment(session, await create_account(session, None), later_slot)

    cancelled_count = await run_as_staff(
        staff.close_day, center_id=center.id, day=get_center_date(slot, center)
    )

    assert cancelled_count == 1
    assert await list_subjects() == ["Visit canceled"]


async def test_closing_a_day_during_a_cancellation_frees_the_slot_once(
    client, account, session, run_as_staff
):
    center = await create_center(session)
    slot = await create_slot(session, center)
    visit = await create_appointment(session, account, slot)

    response, _ = await asyncio.gather(
        client.post(f"/appointments/{visit.id}/cancel"),
        run_as_staff(staff.close_day, center_id=center.id, day=get_center_date(slot, center)),
    )

    await session.refresh(slot)
    assert (response.status_code, slot.booked) == (200, 0)
