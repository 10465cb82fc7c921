from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.users import save_row
from milepost.accounts.models import AccountStatus, ProgramType
from milepost.appointments import staff
from milepost.appointments.errors import LockoutBeforeServiceError, ServicePolicyMissingError
from milepost.appointments.models import VisitKind
from milepost.appointments.schemas import ServicePolicyInput
from milepost.appointments.service_dates import extend_service_dates, set_service_policy
from milepost.appointments.tasks import send_lockout_notices
from milepost.notifications.models import Category, Preference

CHICAGO = ZoneInfo("America/Chicago")


@pytest.fixture
async def account(session, user, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 20, tzinfo=CHICAGO))
    return await create_account(
        session, user, next_service_on=date(2027, 3, 5), lockout_on=date(2027, 3, 10)
    )


@pytest.fixture
def count_notices_on(runtime, run_jobs, stand_ins, time_machine, user):
    """Run the job on a day of March, and return the number of emails that it sent."""

    async def count_notices(day, hour=10):
        earlier_count = len(stand_ins.get_messages(user.email))
        time_machine.move_to(datetime(2027, 3, day, hour, tzinfo=CHICAGO))
        await send_lockout_notices(runtime)
        await run_jobs()
        return len(stand_ins.get_messages(user.email)) - earlier_count

    return count_notices


@pytest.mark.parametrize(
    ("kind", "starts_in_days", "expected_dates"),
    [
        (VisitKind.calibration, 0, (date(2027, 3, 31), date(2027, 4, 5))),
        (VisitKind.calibration, -2, (date(2027, 3, 29), date(2027, 4, 3))),
        (VisitKind.calibration, 2, (date(2027, 3, 31), date(2027, 4, 5))),
        (VisitKind.removal, 0, (None, None)),
    ],
)
async def test_completed_visit_sets_the_dates_from_the_day_of_service(
    account, session, database, kind, starts_in_days, expected_dates
):
    policy = ServicePolicyInput(program_type=ProgramType.interlock, interval_days=30, grace_days=5)
    await set_service_policy(session, policy)
    starts_in = timedelta(days=starts_in_days)
    visit = await create_appointment(session, account, kind=kind, starts_in=starts_in)

    async with database.begin() as transaction:
        await staff.complete_visit(transaction, visit.id)

    await session.refresh(account)
    assert (account.next_service_on, account.lockout_on) == expected_dates


async def test_calibration_without_a_policy_is_refused_if_the_account_has_dates(
    account, session, database
):
    visit = await create_appointment(session, account, starts_in=timedelta(0))

    with pytest.raises(ServicePolicyMissingError):
        async with database.begin() as transaction:
            await staff.complete_visit(transaction, visit.id)


async def test_lockout_before_the_service_date_is_refused(account, session):
    dates = {"next_service_on": date(2027, 3, 20), "lockout_on": date(2027, 3, 19)}

    with pytest.raises(LockoutBeforeServiceError):
        await extend_service_dates(session, account_id=account.id, **dates)


async def test_notices_go_out_7_3_and_1_days_before_lockout_and_on_its_date(
    account, count_notices_on
):
    notice_days = [day for day in range(2, 13) if await count_notices_on(day)]

    assert notice_days == [3, 7, 9, 10]


async def test_notice_waits_for_daytime_and_is_sent_once(account, count_notices_on):
    counts = [await count_notices_on(3, hour) for hour in (3, 9, 10)]

    assert counts == [0, 1, 0]


async def test_notice_missed_during_downtime_is_sent_late(account, count_notices_on):
    assert await count_notices_on(5) == 1


@pytest.mark.parametrize(("starts_in_days", "expected_count"), [(9, 0), (10, 1)])
async def test_only_a_visit_by_the_lockout_date_stops_the_notice(
    account, session, count_notices_on, starts_in_days, expected_count
):
    await create_appointment(session, account, starts_in=timedelta(days=starts_in_days))

    assert await count_notices_on(3) == expected_count


async def test_notice_is_sent_on_the_evening_of_the_lockout_date(account, count_notices_on):
    assert await count_notices_on(10, hour=19) == 1


async def test_notice_ignores_the_preferences(account, session, user, count_notices_on):
    await save_row(
        session, Preference(user_id=user.id, category=Category.appointments, channels=[])
    )

    assert await count_notices_on(3) == 1


async def test_suspended_account_is_told_to_book_by_phone(
    account, session, stand_ins, count_notices_on
):
    account.status = AccountStatus.suspended
    await session.flush()

    await count_notices_on(3)

    [email] = stand_ins.messages
    assert "by March 10, 2027 to avoid a lockout. Call us to book it." in email.body


async def test_closed_account_gets_no_notice(account, session, count_notices_on):
    account.status = AccountStatus.closed
    await session.flush()

    assert await count_notices_on(3) == 0


@pytest.mark.parametrize(
    ("resolve_visit", "expected_sentence"),
    [
        (staff.cancel_visit, "You still need a visit by March 10, 2027."),
        (staff.mark_no_show, "You still need a visit by March 10, 2027."),
        (staff.complete_visit, "Your next one is due by March 31, 2027."),
    ],
)
async def test_resolved_calibration_names_the_next_deadline(
    account, session, run_as_staff, run_jobs, stand_ins, resolve_visit, expected_sentence
):
    policy = ServicePolicyInput(program_type=ProgramType.interlock, interval_days=30, grace_days=5)
    await set_service_policy(session, policy)
    visit = await create_appointment(session, account, starts_in=timedelta(hours=-1))

    await run_as_staff(resolve_visit, visit.id)
    await run_jobs()

    [email] = stand_ins.messages
    assert expected_sentence in email.body


async def test_extension_restarts_the_notices(account, database, run_jobs, count_notices_on):
    await count_notices_on(3)
    dates = {"next_service_on": date(2027, 3, 15), "lockout_on": date(2027, 3, 20)}

    async with database.begin() as session:
        await extend_service_dates(session, account_id=account.id, **dates)
    await run_jobs()

    assert [await count_notices_on(day) for day in (7, 13)] == [0, 1]
