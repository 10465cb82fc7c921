from datetime import timedelta

import pytest
from pydantic import ValidationError
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.alerts import build_alert_request, create_push_device
from dev.factories.users import create_user, save_row
from milepost.alerts.audience import count_audience
from milepost.alerts.models import AlertKind
from milepost.alerts.publishing import expire_alert, publish_alert
from milepost.core.clock import get_current_time
from milepost.core.i18n import Language, Text
from milepost.gateways.errors import GatewayUnavailableError
from milepost.notifications.models import Category, Notice, Preference, PushDevice
from milepost.notifications.service import notify_user


@pytest.fixture
async def device(session, user):
    return await create_push_device(session, user)


@pytest.fixture
def publish(database):
    async def publish_sample(kind=AlertKind.emergency_alert, **overrides):
        async with database.begin() as session:
            return await publish_alert(session, build_alert_request(kind, **overrides))

    return publish_sample


@pytest.fixture
def batch_sizes(gateways, monkeypatch):
    """The size of each request to the message gateway."""
    sizes = []
    send_messages = gateways.messages.send

    async def record_size(messages):
        sizes.append(len(messages))
        return await send_messages(messages)

    monkeypatch.setattr(gateways.messages, "send", record_size)
    return sizes


async def add_devices(session, device, count):
    owner = device.model_dump(include={"user_id", "session_id", "platform"})
    session.add_all(PushDevice(**owner, token=f"token-{index}") for index in range(count))
    await session.flush()


@pytest.mark.parametrize(
    ("kind", "channels", "expected_count"),
    [
        (AlertKind.emergency_alert, [], 1),
        (AlertKind.service_alert, [], 0),
        (AlertKind.service_alert, ["email"], 0),
        (AlertKind.service_alert, ["email", "push"], 1),
    ],
)
async def test_only_service_alerts_follow_preferences(
    session, device, publish, run_jobs, stand_ins, kind, channels, expected_count
):
    for category in Category:
        await save_row(
            session, Preference(user_id=device.user_id, category=category, channels=channels)
        )

    await publish(kind)
    await run_jobs()

    assert len(stand_ins.get_messages(device.token)) == expected_count


async def test_push_is_in_the_language_of_its_user(session, publish, run_jobs, stand_ins):
    await create_push_device(session, await create_user(session, language=Language.es))

    alert = await publish()
    await run_jobs()

    [push] = stand_ins.messages
    assert push.body == "Centros cerrados hoy. Abra la app para ver los detalles."
    assert (push.link, push.is_emergency) == (f"/inbox/{alert.id}", True)


async def test_regional_push_matches_the_counted_audience(
    session, account, device, publish, run_jobs, stand_ins
):
    regional_user = await create_user(session)
    await create_account(session, regional_user, region="OK")
    await create_account(session, regional_user, region="KS")
    regional_device = await create_push_device(session, regional_user)

    audience = await count_audience(session, kind=AlertKind.emergency_alert, regions=["OK", "KS"])
    await publish(regions=["ok", "KS"])
    await run_jobs()

    assert (audience.client_count, audience.device_count) == (1, 1)
    assert [push.to for push in stand_ins.messages] == [regional_device.token]


async def test_each_device_is_in_one_batch_of_at_most_1000(
    session, device, publish, run_jobs, stand_ins, batch_sizes
):
    await add_devices(session, device, 2000)

    await publish()
    await run_jobs()

    assert batch_sizes == [1000, 1000, 1]
    assert len({push.to for push in stand_ins.messages}) == 2001


async def test_range_overfilled_after_publishing_is_split(
    session, device, publish, run_jobs, batch_sizes
):
    await publish()
    await add_devices(session, device, 1000)

    await run_jobs()

    assert batch_sizes == [1000, 1]


async def test_emergency_goes_before_earlier_jobs(
    database, user, device, publish, run_jobs, stand_ins
):
    text = Text(en="Receipt", es="Recibo")
    async with database.begin() as session:
        notice = Notice(category=Category.billing, title=text, body=text)
        await notify_user(session, user_id=user.id, notice=notice)
    await publish(AlertKind.service_alert)

    await publish()
    await run_jobs()

    titles = [push.title for push in stand_ins.get_messages(device.token)]
    assert titles == ["Emergency alert", "Receipt", "Service alert"]


@pytest.mark.parametrize("outage_mode", ["unavailable", "timeout"])
async def test_retry_after_an_outage_pushes_once(device, publish, run_jobs, stand_ins, outage_mode):
    await publish()
    stand_ins.outages["messaging"] = outage_mode
    with pytest.raises(GatewayUnavailableError):
        await run_jobs()
    stand_ins.outages.clear()

    await run_jobs()

    assert len(stand_ins.get_messages(device.token)) == 1


async def test_invalid_token_is_deleted(session, user, device, publish, run_jobs, stand_ins):
    invalid_device = await create_push_device(session, user)
    stand_ins.invalid_destinations.add(invalid_device.token)

    await publish()
    await run_jobs()

    assert (await session.exec(select(PushDevice.token))).all() == [device.token]


async def test_expiring_cancels_unsent_pushes(database, device, publish, run_jobs, stand_ins):
    alert = await publish()

    async with database.begin() as session:
        await expire_alert(session, alert.id)
    await run_jobs()

    assert stand_ins.messages == []


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"title": "Interlock recall"}, "lock screens"),
        ({"title_es": "Revise su dispositivo"}, "lock screens"),
        ({"regions": ["XX"]}, "two-letter state"),
        ({"expires_at": get_current_time() - timedelta(minutes=1)}, "in the future"),
    ],
)
def test_invalid_alert_is_refused(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        build_alert_request(**overrides)
