from datetime import date, timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.billing import create_charge, create_fees
from dev.factories.documents import create_document
from dev.factories.training import create_video
from dev.factories.users import create_user, save_row
from milepost.accounts.models import AccountStatus, ProgramType
from milepost.appointments.models import ServicePolicy
from milepost.billing.models import Fee
from milepost.core.clock import get_current_time, get_local_date
from milepost.training.models import TrainingProgress

REJECTION = {"status": "rejected", "reject_reason": "The photo is blurred"}


async def get_first_account(client):
    return (await client.get("/home")).json()["accounts"][0]


@pytest.mark.parametrize("account_count", [1, 12])
async def test_home_runs_six_statements(client, session, user, record_statements, account_count):
    for _ in range(account_count):
        account = await create_account(session, user)
        await create_charge(session, account, 9500)
        await create_appointment(session, account)
        await create_document(session, account, **REJECTION)

    with record_statements() as statements:
        response = await client.get("/home")

    assert (len(response.json()["accounts"]), len(statements)) == (account_count, 6)


async def test_home_lists_only_own_accounts(client, session, account):
    await create_account(session, await create_user(session))

    accounts = (await client.get("/home")).json()["accounts"]

    assert [item["id"] for item in accounts] == [str(account.id)]


async def test_draft_counts_as_no_account(client, session, user):
    await create_account(session, user, status=AccountStatus.enrolling)

    home = (await client.get("/home")).json()

    assert (home["accounts"], home["isEnrolling"]) == ([], True)


async def test_rejected_document_shows_its_reason(client, session, account):
    await create_document(session, account, **REJECTION)

    [document] = (await get_first_account(client))["paperwork"]["rejectedDocuments"]

    assert document["rejectReason"] == "The photo is blurred"


async def test_completed_video_is_not_counted(client, session, user, account):
    await create_video(session)
    video = await create_video(session)
    await save_row(
        session,
        TrainingProgress(user_id=user.id, video_id=video.id, completed_at=get_current_time()),
    )

    assert (await get_first_account(client))["paperwork"]["unfinishedVideoCount"] == 1


async def test_progress_is_hidden_without_term(client, account):
    assert (await get_first_account(client))["progress"] is None


async def test_remaining_cost_is_balance_plus_fees_through_end_date(client, session, user):
    first_fee_on = date(get_current_time().year + 1, 1, 15)
    account = await create_account(
        session,
        user,
        monthly_fee_cents=9000,
        next_fee_on=first_fee_on,
        term_starts_on=first_fee_on - timedelta(days=400),
        term_ends_on=first_fee_on.replace(month=3),
    )
    await create_charge(session, account, 2500)

    assert (await get_first_account(client))["progress"]["remainingCents"] == 2500 + 3 * 9000


@pytest.fixture
async def estimate_visit_cents(client, session, user):
    """Returns the estimate of an account that owes nothing and whose term ends in 90 days."""
    await create_fees(session)
    for program_type in ProgramType:
        fee = await session.get_one(Fee, program_type)
        prices = {"installation_cents": 7000, "calibration_cents": 2000, "removal_cents": 500}
        await save_row(session, fee.sqlmodel_update(prices))
    policy = ServicePolicy(program_type=ProgramType.interlock, interval_days=30, grace_days=5)
    await save_row(session, policy)

    async def estimate(days_until_service=None, **overrides):
        today = get_local_date("America/Chicago")
        if days_until_service is not None:
            overrides["next_service_on"] = today + timedelta(days=days_until_service)
        await create_account(
            session,
            user,
            term_starts_on=today,
            term_ends_on=today + timedelta(days=90),
            **overrides,
        )
        return (await get_first_account(client))["progress"]["remainingCents"]

    return estimate


@pytest.mark.parametrize(
    ("days_until_service", "calibration_count"),
    [(29, 3), (30, 2), (89, 1), (90, 0), (-200, 3), (None, 0)],
)
async def test_remaining_cost_includes_calibrations_before_the_end_date_and_the_removal(
    estimate_visit_cents, days_until_service, calibration_count
):
    assert await estimate_visit_cents(days_until_service) == calibration_count * 2000 + 500


async def test_program_without_a_service_policy_counts_its_one_known_calibration(
    estimate_visit_cents,
):
    assert await estimate_visit_cents(10, program_type=ProgramType.mobile) == 2000 + 500


async def test_remaining_cost_includes_a_first_visit_not_yet_made(estimate_visit_cents):
    assert await estimate_visit_cents(status=AccountStatus.pending_install) == 7000 + 500


async def test_checkin_account_has_no_device_visits(estimate_visit_cents):
    assert await estimate_visit_cents(program_type=ProgramType.checkin) == 0
