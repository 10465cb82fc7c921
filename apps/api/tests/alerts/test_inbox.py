from datetime import timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.alerts import create_alert, create_notification
from dev.factories.users import create_user
from milepost.accounts.models import AccountStatus
from milepost.alerts.inbox import get_inbox_summary
from milepost.alerts.models import AlertKind
from milepost.core.clock import get_current_time
from milepost.core.i18n import Language


async def list_items(client, **options):
    return (await client.get("/notifications", **options)).json()["items"]


async def get_summary(client):
    return (await client.get("/home")).json()["inbox"]


async def test_pages_merge_notifications_and_alerts_newest_first(client, session, user):
    rows = []
    for _ in range(3):
        rows += [await create_notification(session, user), await create_alert(session)]

    first_page = (await client.get("/notifications", params={"limit": 4})).json()
    params = {"limit": 4, "cursor": first_page["nextCursor"]}
    last_page = (await client.get("/notifications", params=params)).json()

    item_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert item_ids == [str(row.id) for row in reversed(rows)]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("region", "status", "expected_count"),
    [
        ("OK", AccountStatus.active, 1),
        ("OK", AccountStatus.suspended, 1),
        ("OK", AccountStatus.closed, 0),
        ("TX", AccountStatus.active, 0),
    ],
)
async def test_regional_alert_needs_an_open_account_there(
    client, session, user, region, status, expected_count
):
    await create_account(session, await create_user(session), region="OK")
    await create_account(session, user, region=region, status=status)
    await create_alert(session, regions=["OK", "KS"])

    assert len(await list_items(client)) == expected_count
    assert len((await get_summary(client))["alerts"]) == expected_count


async def test_alert_that_ended_before_sign_up_is_hidden(client, session, user):
    await create_alert(session, expires_at=user.created_at - timedelta(seconds=1))

    assert await list_items(client) == []


async def test_expired_alert_leaves_the_banner_and_stays_in_the_inbox(client, session):
    await create_alert(session, expires_at=get_current_time())

    assert await get_summary(client) == {"unreadCount": 0, "alerts": []}
    assert [item["isUnread"] for item in await list_items(client)] == [False]


async def test_spanish_falls_back_to_english_per_field(client, session):
    alert = await create_alert(session, body_es=None)

    [item] = await list_items(client, headers={"Accept-Language": "es"})

    assert (item["title"], item["body"]) == (alert.title_es, alert.body)


async def test_summary_lists_emergencies_first_and_counts_unread(client, session, user):
    await create_alert(session, AlertKind.emergency_alert)
    await create_alert(session, AlertKind.service_alert)
    await create_notification(session, user)
    await create_notification(session, user, read_at=get_current_time())
    await create_notification(session, await create_user(session))

    summary = await get_summary(client)

    assert [alert["kind"] for alert in summary["alerts"]] == ["emergency_alert", "service_alert"]
    assert summary["unreadCount"] == 3


async def test_summary_is_one_statement(session, user, record_statements):
    await create_alert(session)

    with record_statements() as statements:
        await get_inbox_summary(session, user_id=user.id, language=Language.en)

    assert len(statements) == 1


async def test_mark_read_changes_only_that_notification(client, session, user):
    await create_alert(session)
    await create_notification(session, user)
    notification = await create_notification(session, user)

    await client.post(f"/notifications/{notification.id}/read")

    assert [item["isUnread"] for item in await list_items(client)] == [False, True, True]


async def test_alert_read_state_is_per_user(client, session, sign_in):
    other_client = await sign_in(await create_user(session))
    alert = await create_alert(session)

    await client.post(f"/notifications/{alert.id}/read")

    assert (await get_summary(client))["unreadCount"] == 0
    assert (await get_summary(other_client))["unreadCount"] == 1


async def test_mark_all_read_is_repeatable_and_keeps_the_banner(client, session, user):
    await create_alert(session)
    await create_notification(session, user)

    responses = [await client.post("/notifications/read") for _ in range(2)]

    summary = await get_summary(client)
    assert [response.status_code for response in responses] == [204, 204]
    assert (summary["unreadCount"], len(summary["alerts"])) == (0, 1)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/read")])
async def test_items_for_other_users_are_not_found(client, session, method, suffix):
    notification = await create_notification(session, await create_user(session))
    alert = await create_alert(session, regions=["OK"])

    for row in (notification, alert):
        response = await client.request(method, f"/notifications/{row.id}{suffix}")
        assert response.status_code == 404
