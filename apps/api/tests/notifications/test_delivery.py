from dataclasses import replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlmodel import select

from milepost.core.clock import get_current_time
from milepost.core.field_types import format_phone
from milepost.core.i18n import Language, Text
from milepost.gateways.errors import GatewayUnavailableError
from milepost.notifications.consent import grant_consent, revoke_consent
from milepost.notifications.models import Category, Channel, MessageStatus, Notice, OutboundMessage
from milepost.notifications.service import notify_contact, notify_user, withdraw_messages

LOS_ANGELES = ZoneInfo("America/Los_Angeles")
LOS_ANGELES_PHONE = "+12135550123"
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


@pytest.fixture
def run_jobs_at(run_jobs, stand_ins, time_machine):
    """Run the jobs on a day of March 2099 in Los Angeles, and return all that was sent so far."""

    async def run(*, day, hour):
        time_machine.move_to(datetime(2099, 3, day, hour, tzinfo=LOS_ANGELES))
        await run_jobs()
        return list(stand_ins.messages)

    return run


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


@pytest.mark.parametrize("channel", [Channel.email, Channel.sms])
async def test_written_message_ends_with_the_help_number(
    queue_notice, run_jobs, stand_ins, runtime, channel
):
    await queue_notice(channel)

    await run_jobs()

    [message] = stand_ins.messages
    assert message.body.strip().endswith(format_phone(runtime.settings.help_phone))


@pytest.mark.parametrize(
    ("language", "expected_ending"),
    [
        (Language.en, "Our number is {digits}. Again, {digits}."),
        (Language.es, "Nuestro número es {digits}. Repetimos: {digits}."),
    ],
)
async def test_call_reads_the_help_number_twice_digit_by_digit(
    user, queue_notice, run_jobs_at, language, expected_ending
):
    user.language = language
    await queue_notice(Channel.voice)

    [call] = await run_jobs_at(day=1, hour=12)

    assert call.body.endswith(expected_ending.format(digits="2 1 4, 5 5 5, 0 1 4 2"))


@pytest.mark.parametrize(("hour", "delivery_day"), [(0, 1), (8, 1), (20, 2)])
async def test_call_at_night_waits_for_the_morning_in_the_zone_of_the_number(
    user, queue_notice, run_jobs_at, hour, delivery_day
):
    user.phone = LOS_ANGELES_PHONE
    await queue_notice(Channel.voice)

    calls_at_night = await run_jobs_at(day=1, hour=hour)
    calls_in_morning = await run_jobs_at(day=delivery_day, hour=9)

    assert (len(calls_at_night), len(calls_in_morning)) == (0, 1)


async def test_call_that_expires_does_not_wait_for_the_morning(user, queue_notice, run_jobs_at):
    user.phone = LOS_ANGELES_PHONE
    expires_at = datetime(2099, 3, 1, 8, tzinfo=LOS_ANGELES)
    await queue_notice(Channel.voice, replace(NOTICE, expires_at=expires_at))

    assert len(await run_jobs_at(day=1, hour=6)) == 1


async def test_email_to_a_contact_without_a_user_is_in_both_languages(session, run_jobs, stand_ins):
    await notify_contact(session, email="holder@example.com", phone=None, notice=NOTICE)

    await run_jobs()

    [email] = stand_ins.messages
    assert email.title == "Title / Título"
    assert email.body.split()[:3] == ["Body", "---", "Cuerpo"]


async def test_text_to_a_contact_without_a_user_says_to_call_in_both_languages(
    session, run_jobs, stand_ins
):
    await notify_contact(session, email=None, phone=LOS_ANGELES_PHONE, notice=NOTICE)

    await run_jobs()

    assert [text.body for text in stand_ins.messages] == [
        "Milepost: Title. Call us for details. Reply STOP to opt out.\n\n"
        "Milepost: Título. Llámenos para más información. Responda ALTO para no recibir más.\n"
        "Tel. (214) 555-0142"
    ]
