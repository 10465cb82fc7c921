import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.alerts import create_alert, create_push_device
from dev.factories.users import create_user
from milepost.alerts.models import Alert
from milepost.core.clock import get_current_time

ALERT = {"kind": "emergency_alert", "title": "Ice storm", "body": "Stay home.", "expires_at": "24"}


def submit_alert(admin_client, **values):
    return admin_client.submit("/admin/alerts/new", **ALERT | values)


async def test_review_shows_the_audience_and_sends_nothing(admin_client, session):
    for region in ("TX", "OK", "CA"):
        user = await create_user(session)
        await create_account(session, user, region=region)
        if region != "OK":
            await create_push_device(session, user)

    response = await submit_alert(admin_client, regions="tx, OK")

    assert "Send to 2 clients" in response.text
    assert "1 phone<" in response.text
    assert (await session.exec(select(Alert))).all() == []


@pytest.mark.parametrize(
    ("text", "expected_regions"),
    [
        ("tx OK", ["OK", "TX"]),
        ("West Virginia, texas; TX,", ["TX", "WV"]),
        ("Washington, D.C., Maryland", ["DC", "MD"]),
    ],
)
async def test_states_are_stored_as_codes(admin_client, session, text, expected_regions):
    await submit_alert(admin_client, regions=text, step="confirm")

    assert (await session.exec(select(Alert))).one().regions == expected_regions


async def test_edit_step_returns_the_input_with_the_same_request_id(admin_client):
    request_id = uuid4()

    response = await submit_alert(admin_client, step="edit", request_id=request_id)

    assert 'value="Ice storm"' in response.text
    assert str(request_id) in response.text
    assert "Send to" not in response.text


async def test_concurrent_confirmations_publish_one_alert(admin_client, session):
    await admin_client.get("/admin/alerts/new")
    values = {"step": "confirm", "request_id": uuid4()}

    await asyncio.gather(*(submit_alert(admin_client, **values) for _ in range(2)))

    alert = (await session.exec(select(Alert))).one()
    assert alert.regions == []
    assert round((alert.expires_at - alert.created_at) / timedelta(hours=1)) == 24


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"regions": "Texs"}, "Enter a two-letter state"),
        ({"regions": ","}, "Enter a two-letter state"),
        ({"title": "Interlock recall"}, "The title shows on lock screens."),
        ({"expires_at": "5"}, "This is not valid."),
    ],
)
async def test_invalid_alert_is_refused_before_the_review(admin_client, overrides, message):
    response = await submit_alert(admin_client, **overrides)

    assert response.status_code == 422
    assert message in response.text


async def test_alert_is_ended_early(admin_client, session):
    alert = await create_alert(session)

    await admin_client.submit(f"/admin/alerts/{alert.id}/end")

    await session.refresh(alert)
    assert alert.expires_at <= get_current_time()
    assert "End now" not in (await admin_client.get("/admin/alerts")).text
