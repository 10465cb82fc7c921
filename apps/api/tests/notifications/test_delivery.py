from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from milepost.core.clock import get_current_time
from milepost.core.field_types import format_phone
from milepost.core.i18n import Text
from milepost.gateways.errors import GatewayUnavailableError
from milepost.notifications.consent import grant_consent, revoke_consent
from milepost.notifications.models import Category, Channel, MessageStatus, Notice, OutboundMessage
from milepost.notifications.service import notify_user, withdraw_messages

NOTICE = Notice(
    category=Category.account,
    title=Text(en="Title", es="Título"),
    body=Text(en="Body", es="Cuerpo"),
    deduplication_key="notice:1",
)


@pytest.fixture
def queue_notice(session, user):
    async def queue(channel, notice=NOTICE):
        await grant_consent(session, user_id=user.id, phone=user.phone, channels=[channel])
        await notify_user(session, user_id=user.id, notice=notice, channels=[channel])

    return queue


@pytest.mark.parametrize(
    ("channel", "service"), [(Channel.email, "email"), (Channel.sms, "messaging")]
)
async def test_outage_delays_message(queue_notice, run_jobs, stand_ins, channel, service):
    await queue_notice(channel)
    stand_ins.outages[service] = "unavailable"
    with pytest.raises(GatewayUnavailableError):
        await run_jobs()

    stand_ins.outages.clear()
    await run_jobs()

    assert [message.channel for message in stand_ins.messages] == [channel]


async def test_opt_out_stops_queued_text(session, user, queue_notice, run_jobs, stand_ins):
    await queue_notice(Channel.sms)

    await revoke_consent(session, phone=user.phone)
    await run_jobs()

    assert list(stand_ins.messages) == []


async def test_withdrawn_message_is_not_sent(session, queue_notice, run_jobs, stand_ins):
    await queue_notice(Channel.email)

    await withdraw_messages(session, ["notice:1"])
    await run_jobs()

    assert list(stand_ins.messages) == []


async def test_expired_message_is_not_sent(queue_notice, run_jobs, stand_ins):
    expired_notice = replace(NOTICE, expires_at=get_current_time() - timedelta(seconds=1))
    await queue_notice(Channel.email, expired_notice)

    await run_jobs()

    assert list(stand_ins.messages) == []


async def test_invalid_destination_fails_message(session, user, queue_notice, run_jobs, stand_ins):
    stand_ins.invalid_destinations.add(user.phone)
    await queue_notice(Channel.sms)

    await run_jobs()

    assert (await session.exec(select(OutboundMessage.status))).all() == [MessageStatus.failed]


async def test_email_ends_with_the_help_number(queue_notice, run_jobs, stand_ins, runtime, user):
    await queue_notice(Channel.email)

    await run_jobs()

    [email] = stand_ins.get_messages(user.email)
    assert email.body.strip().endswith(format_phone(runtime.settings.help_phone))
