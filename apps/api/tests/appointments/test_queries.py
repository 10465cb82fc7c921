from datetime import timedelta

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from dev.factories.users import create_user
from milepost.appointments.models import AppointmentStatus
from milepost.appointments.queries import summarize_visits


async def create_past_visit(session, account, *, days_ago=30, **center_fields):
    center = await create_center(session, **center_fields)
    slot = await create_slot(session, center, starts_in=timedelta(days=-days_ago))
    await create_appointment(session, account, slot, status=AppointmentStatus.completed)
    return center


async def get_overview(client, account):
    return (await client.get(f"/appointments/overview?accountId={account.id}")).json()


async def test_offer_is_the_earliest_bookable_slot_at_the_last_center(client, account, session):
    await create_past_visit(session, account, days_ago=60, name="Earlier")
    center = await create_past_visit(session, account, name="Usual")
    await create_slot(session, center, starts_in=timedelta(hours=1))
    await create_slot(session, center, starts_in=timedelta(days=1), booked=1)
    expected_slot = await create_slot(session, center, starts_in=timedelta(days=2))
    await create_slot(session, center, starts_in=timedelta(days=3))

    offer = (await get_overview(client, account))["offer"]

    assert (offer["kind"], offer["center"]["name"]) == ("calibration", "Usual")
    assert offer["earliestSlot"]["id"] == str(expected_slot.id)


async def test_offer_skips_a_center_that_has_closed(client, account, session):
    await create_past_visit(session, account, days_ago=60, name="Earlier")
    await create_past_visit(session, account, is_active=False)

    offer = (await get_overview(client, account))["offer"]

    assert (offer["center"]["name"], offer["earliestSlot"]) == ("Earlier", None)


async def test_open_calibration_replaces_the_offer(client, account, session):
    visit = await create_appointment(session, account)

    overview = await get_overview(client, account)

    assert [item["id"] for item in overview["openVisits"]] == [str(visit.id)]
    assert (overview["offer"], overview["bookableKinds"]) == (None, ["removal"])


async def test_summary_of_many_accounts_takes_two_statements(user, session, record_statements):
    accounts = [await create_account(session, user) for _ in range(5)]
    for index, account in enumerate(accounts):
        await create_past_visit(session, account, name=f"Center {index}")

    with record_statements() as statements:
        summaries = await summarize_visits(session, accounts)

    assert len(statements) == 2
    assert [summaries[account.id].offer.center.name for account in accounts] == [
        f"Center {index}" for index in range(5)
    ]


async def test_past_visits_are_paged_by_visit_time_and_belong_to_the_user(client, account, session):
    await create_past_visit(session, await create_account(session, await create_user(session)))
    for name, days_ago in (("Second", 20), ("Third", 10), ("First", 30)):
        await create_past_visit(session, account, days_ago=days_ago, name=name)
    await create_appointment(session, account)
    params = {"isOpen": False, "limit": 2}

    first_page = (await client.get("/appointments", params=params)).json()
    params["cursor"] = first_page["nextCursor"]
    second_page = (await client.get("/appointments", params=params)).json()

    visits = first_page["items"] + second_page["items"]
    assert [visit["center"]["name"] for visit in visits] == ["Third", "Second", "First"]
