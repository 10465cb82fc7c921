from dataclasses import replace

import pytest
from sqlmodel import select

from dev.factories.users import create_user, save_row
from milepost.core.i18n import Language, Text
from milepost.notifications.consent import grant_consent
from milepost.notifications.models import (
    Category,
    Channel,
    Notice,
    Notification,
    OutboundMessage,
    Preference,
)
from milepost.notifications.service import notify_user

NOTICE = Notice(
    category=Category.billing,
    title=Text(en="Payment received", es="Pago recibido"),
    body=Text(en="Your unlock code is ready.", es="Su código de desbloqueo está listo."),
)


@pytest.fixture
def list_queued(session):
    async def list_messages():
        return (await session.exec(select(OutboundMessage))).all()

    return list_messages


async def save_preference(session, user, channels):
    await save_row(
        session, Preference(user_id=user.id, category=Category.billing, channels=channels)
    )


async def test_inbox_row_is_in_user_language(session):
    user = await create_user(session, language=Language.es)

    await notify_user(session, user_id=user.id, notice=NOTICE)

    assert (await session.exec(select(Notification.title))).all() == ["Pago recibido"]


async def test_default_preferences_send_no_text_or_call(session, user, list_queued):
    await notify_user(session, user_id=user.id, notice=NOTICE)

    assert [message.channel for message in await list_queued()] == [Channel.email]


async def test_disabled_channels_send_nothing(session, user, list_queued):
    await save_preference(session, user, [])

    await notify_user(session, user_id=user.id, notice=NOTICE)

    assert await list_queued() == []


async def test_mandatory_notice_ignores_preferences(session, user, list_queued):
    await save_preference(session, user, [])

    await notify_user(session, user_id=user.id, notice=NOTICE, is_mandatory=True)

    assert [message.destination for message in await list_queued()] == [user.email]


async def test_text_needs_consent(session, user, list_queued):
    await notify_user(session, user_id=user.id, notice=NOTICE, channels=[Channel.sms])

    assert await list_queued() == []


async def test_text_omits_notice_body(session, user, list_queued):
    await grant_consent(session, user_id=user.id, phone=user.phone, channels=[Channel.sms])

    await notify_user(session, user_id=user.id, notice=NOTICE, channels=[Channel.sms])

    assert [message.body for message in await list_queued()] == [
        "Milepost: Payment received. Open the app for details. Reply STOP to opt out."
    ]


async def test_repeated_deduplication_key_notifies_once(session, user, list_queued):
    notice = replace(NOTICE, deduplication_key="payment:1")

    await notify_user(session, user_id=user.id, notice=notice)
    await notify_user(session, user_id=user.id, notice=notice)

    assert len(await list_queued()) == 1
