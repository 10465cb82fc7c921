from datetime import timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.billing import create_fees
from milepost.account_lifecycle import service
from milepost.account_lifecycle.errors import DeviceSerialRequiredError, WrongAccountStatusError
from milepost.accounts.models import AccountStatus
from milepost.appointments.models import AppointmentStatus, VisitKind
from milepost.core.clock import get_current_time, get_local_date


@pytest.fixture(autouse=True)
async def fees(session):
    await create_fees(session)


@pytest.fixture
async def new_account(session, user):
    return await create_account(
        session, user, status=AccountStatus.pending_install, device_serial=None
    )


async def test_installation_activates_account_and_posts_first_charges(
    session, new_account, run_as_staff
):
    visit = await create_appointment(session, new_account, kind=VisitKind.install)

    await run_as_staff(service.complete_visit, visit.id, device_serial="SN-1")

    await session.refresh(new_account)
    assert (new_account.status, new_account.device_serial) == (AccountStatus.active, "SN-1")
    assert new_account.balance_cents == 7500 + 9500


async def test_installation_needs_device_serial(session, new_account, run_as_staff):
    visit = await create_appointment(session, new_account, kind=VisitKind.install)

    with pytest.raises(DeviceSerialRequiredError):
        await run_as_staff(service.complete_visit, visit.id)


async def test_removal_closes_account_and_stops_fees(session, user, run_as_staff):
    account = await create_account(
        session, user, next_fee_on=get_local_date("UTC") + timedelta(days=9)
    )
    visit = await create_appointment(session, account, kind=VisitKind.removal)

    await run_as_staff(service.complete_visit, visit.id)

    await session.refresh(account)
    assert (account.status, account.next_fee_on) == (AccountStatus.closed, None)


async def test_closure_cancels_open_visits(session, account, run_as_staff):
    visit = await create_appointment(session, account)

    await run_as_staff(service.close_account, account.id)

    await session.refresh(visit)
    assert visit.status is AppointmentStatus.cancelled


async def test_reinstatement_bills_no_suspended_month(session, user, run_as_staff, time_machine):
    fee_date = get_local_date("America/Chicago") + timedelta(days=2)
    account = await create_account(session, user, next_fee_on=fee_date, billing_day=fee_date.day)
    await run_as_staff(service.suspend_account, account.id)
    time_machine.move_to(get_current_time() + timedelta(days=75))

    await run_as_staff(service.reinstate_account, account.id)

    await session.refresh(account)
    assert account.balance_cents == 0


async def test_closed_account_cannot_be_reinstated(account, run_as_staff):
    await run_as_staff(service.close_account, account.id)

    with pytest.raises(WrongAccountStatusError):
        await run_as_staff(service.reinstate_account, account.id)


async def test_closure_notice_words_a_negative_balance_as_a_credit(
    session, user, run_as_staff, run_jobs, stand_ins
):
    account = await create_account(session, user, balance_cents=-500)

    await run_as_staff(service.close_account, account.id)
    await run_jobs()

    assert "$5.00 credit" in stand_ins.get_messages(user.email)[0].body
