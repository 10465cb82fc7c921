from datetime import UTC, date, datetime

import pytest
from sqlmodel import col, select

from milepost.appointments import staff
from milepost.appointments.models import Appointment
from milepost.centers.models import ServiceCenter, Slot
from milepost.centers.publishing import close_day

TEN_O_CLOCK = datetime(2027, 2, 19, 16, tzinfo=UTC)


@pytest.fixture(autouse=True)
async def import_centers_and_accounts(example_date, run_import, build_csv):
    await run_import("centers", build_csv("centers", {"Services": "Calibration"}))
    rows = [{"Account number": number} for number in ("EX-100241", "2", "3")]
    await run_import("accounts", build_csv("accounts", *rows))


async def get_slot(session, starts_at):
    return (await session.exec(select(Slot).where(col(Slot.starts_at) == starts_at))).one()


async def test_visit_takes_its_slot_in_the_center_zone(run_import, build_csv, session):
    await run_import("visits", build_csv("visits", {}))

    visit = (await session.exec(select(Appointment))).one()
    slot = await get_slot(session, TEN_O_CLOCK)
    assert (visit.slot_id, slot.booked) == (slot.id, 1)
    assert visit.next_reminder_at == datetime(2027, 2, 18, 16, tzinfo=UTC)


async def test_import_sends_no_message(run_import, build_csv, run_jobs, stand_ins):
    await run_import("visits", build_csv("visits", {}))
    await run_jobs()

    assert stand_ins.messages == []


async def test_full_slot_keeps_every_promised_visit(run_import, build_csv, session):
    content = build_csv("visits", {}, {"Account number": "2"}, {"Account number": "3"})

    await run_import("visits", content)

    slot = await get_slot(session, TEN_O_CLOCK)
    assert (slot.booked, slot.capacity) == (3, 3)


async def test_visit_between_slots_reduces_their_capacity(run_import, build_csv, session):
    report = await run_import("visits", build_csv("visits", {"Time": "10:15 AM"}))

    assert (await get_slot(session, TEN_O_CLOCK.replace(minute=15))).is_closed
    assert (await get_slot(session, TEN_O_CLOCK)).capacity == 1
    assert report.totals[-1].new_sum == 1


async def test_repeat_does_not_restore_a_moved_visit(run_import, build_csv, session, database):
    await run_import("visits", build_csv("visits", {}))
    visit = (await session.exec(select(Appointment))).one()
    later_slot = await get_slot(session, TEN_O_CLOCK.replace(hour=17))
    async with database.begin() as transaction:
        await staff.move_visit(transaction, visit.id, slot_id=later_slot.id)

    report = await run_import("visits", build_csv("visits", {}))

    assert (report.problems, report.new_row_count) == ([], 0)


async def test_repeat_after_the_visit_has_no_problem(run_import, build_csv, time_machine):
    await run_import("visits", build_csv("visits", {}))
    time_machine.move_to(TEN_O_CLOCK.replace(day=20))

    report = await run_import("visits", build_csv("visits", {}))

    assert (report.problems, report.new_row_count) == ([], 0)


async def test_second_open_visit_of_a_kind_is_a_problem(run_import, build_csv):
    await run_import("visits", build_csv("visits", {}))

    [problem] = (await run_import("visits", build_csv("visits", {"Time": "3 PM"}))).problems

    assert "booked at another time" in problem.message


async def test_visit_on_a_closed_date_is_a_problem(run_import, build_csv, session):
    center_id = (await session.exec(select(ServiceCenter.id))).one()
    await close_day(session, center_id=center_id, day=date(2027, 2, 19))

    [problem] = (await run_import("visits", build_csv("visits", {}))).problems

    assert "closed on this date" in problem.message


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"Account number": "9"}, "No account has the number 9"),
        ({"Center code": "9"}, "No center has the code 9"),
        ({"Date": "1/4/2027"}, "in the past"),
        ({"Visit type": "Installation"}, "status or program"),
        ({"Visit type": "Removal"}, "does not offer"),
    ],
)
async def test_invalid_visit_is_reported(run_import, build_csv, changes, expected):
    [problem] = (await run_import("visits", build_csv("visits", changes))).problems

    assert expected in problem.message
