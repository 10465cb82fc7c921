from datetime import timedelta

import pytest

from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from milepost.admin.center_search import MAX_OPTION_COUNT
from milepost.centers.models import CenterService


@pytest.fixture
async def overflow_center(session):
    """A center that sorts after a full dropdown."""
    for index in range(MAX_OPTION_COUNT):
        await create_center(session, name=f"Austin {index}")
    return await create_center(session, name="Waco North")


async def test_short_dropdown_has_no_search_box(agent_client, center):
    page = (await agent_client.get("/admin/visits")).text

    assert str(center.id) in page
    assert "Find a center" not in page


async def test_long_dropdown_is_truncated_and_has_a_search_box(agent_client, overflow_center):
    page = (await agent_client.get("/admin/visits")).text

    assert str(overflow_center.id) not in page
    assert "Find a center" in page


async def test_truncated_dropdown_keeps_the_selected_center(agent_client, overflow_center):
    page = (await agent_client.get(f"/admin/visits?center_id={overflow_center.id}")).text

    assert f'value="{overflow_center.id}" selected' in page


async def test_sole_match_replaces_the_selected_center(agent_client, center, overflow_center):
    parameters = {"center_id": str(center.id), "center_search": " waco "}

    page = (await agent_client.get("/admin/visits", params=parameters)).text

    assert f'value="{overflow_center.id}" selected' in page


@pytest.mark.parametrize(
    ("search", "expected_label"), [("austin", "Choose a match"), ("%", "No center matches")]
)
async def test_search_without_a_sole_match_lists_no_visit(
    agent_client, session, account, overflow_center, search, expected_label
):
    await create_appointment(session, account, starts_in=timedelta())

    page = (await agent_client.get("/admin/visits", params={"center_search": search})).text

    assert expected_label in page
    assert account.account_number not in page


async def test_booking_page_lists_the_slots_of_a_searched_center(
    agent_client, session, account, overflow_center
):
    slot = await create_slot(session, overflow_center)

    page = (await agent_client.get(f"/admin/visits/book/{account.id}?center_search=waco")).text

    assert str(slot.id) in page


@pytest.mark.parametrize("overrides", [{"is_active": False}, {"services": [CenterService.install]}])
async def test_booking_page_omits_a_center_that_cannot_take_the_visit(
    agent_client, session, account, overrides
):
    center = await create_center(session, **overrides)

    page = (await agent_client.get(f"/admin/visits/book/{account.id}?center_id={center.id}")).text

    assert f'value="{center.id}"' not in page
