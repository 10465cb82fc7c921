from datetime import date, timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.billing import create_charge
from dev.factories.documents import create_document
from dev.factories.training import create_video
from dev.factories.users import create_user, save_row
from milepost.accounts.models import AccountStatus
from milepost.core.clock import get_current_time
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
