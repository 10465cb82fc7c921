from datetime import timedelta

import pytest

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from dev.factories.users import create_user
from milepost.appointments.tasks import BATCH_SIZE, send_reminders
from milepost.notifications.consent import revoke_consent

ALL_REMINDERS = {"reminderChannels": ["email", "sms", "voice"], "reminderLeads": [24, 2]}


@pytest.fixture
async def slot(session):
    return await create_slot(session, await create_center(session))


@pytest.fixture
def run_worker_before(runtime, run_jobs, time_machine):
    async def run(slot, *, hours):
        time_machine.move_to(slot.starts_at - timedelta(hours=hours), tick=True)
        await send_reminders(runtime)
        await run_jobs()

    return run


@pytest.fixture
def list_reminders(stand_ins):
    return lambda: [message for message in stand_ins.messages if "Reminder:" in message.body]


async def test_each_lead_is_sent_once_over_each_channel(
    book_visit, client, account, slot, run_worker_before, list_reminders
):
    await book_visit(client, account, slot, **ALL_REMINDERS)

    counts = []
    for hours in (25, 24, 23, 2, 1):
        await run_worker_before(slot, hours=hours)
        counts.append(len(list_reminders()))

    assert counts == [0, 3, 3, 6, 6]
    assert {message.channel for message in list_reminders()} == {"email", "sms", "voice"}


@pytest.mark.parametrize(
    ("preferred_channels", "expected_channels"), [(["push"], {"email", "push"}), ([], {"email"})]
)
async def test_reminder_is_also_pushed_unless_visit_pushes_are_off(
    client,
    account,
    session,
    run_worker_before,
    list_reminders,
    preferred_channels,
    expected_channels,
):
    await client.put("/push-device", json={"token": "token-1", "platform": "ios"})
    preference = {"category": "appointments", "channels": preferred_channels}
    await client.put("/preferences", json={"items": [preference]})
    visit = await create_appointment(session, account)

    await run_worker_before(visit, hours=24)

    assert {message.channel for message in list_reminders()} == expected_channels


async def test_text_names_the_time_but_not_the_service(
    book_visit, client, user, account, slot, run_worker_before, stand_ins
):
    await book_visit(client, account, slot, **ALL_REMINDERS)

    await run_worker_before(slot, hours=24)

    for message in stand_ins.get_messages(user.phone):
        assert "your visit is on" in message.body
        assert "calibration" not in message.body.lower()
    assert len(stand_ins.get_messages(user.phone)) == 2


async def test_reschedule_then_cancel_sends_none_for_either_time(
    book_visit, client, account, slot, session, run_worker_before, list_reminders
):
    new_slot = await create_slot(session, await create_center(session), starts_in=timedelta(days=5))
    visit = (await book_visit(client, account, slot, **ALL_REMINDERS)).json()
    await client.put(f"/appointments/{visit['id']}/slot", json={"slotId": str(new_slot.id)})
    await client.post(f"/appointments/{visit['id']}/cancel")

    for each_slot in (slot, new_slot):
        await run_worker_before(each_slot, hours=24)
        await run_worker_before(each_slot, hours=2)

    assert list_reminders() == []


async def test_reschedule_moves_the_reminders(
    client, account, slot, session, run_worker_before, list_reminders
):
    new_slot = await create_slot(session, await create_center(session), starts_in=timedelta(days=5))
    visit = await create_appointment(session, account, slot)
    await client.put(f"/appointments/{visit.id}/slot", json={"slotId": str(new_slot.id)})

    await run_worker_before(slot, hours=2)
    count_at_old_time = len(list_reminders())
    await run_worker_before(new_slot, hours=24)

    assert (count_at_old_time, len(list_reminders())) == (0, 1)


async def test_cancel_withdraws_a_queued_reminder(
    client, account, slot, session, runtime, run_jobs, time_machine, list_reminders
):
    visit = await create_appointment(session, account, slot)
    time_machine.move_to(slot.starts_at - timedelta(hours=24), tick=False)
    await send_reminders(runtime)

    await client.post(f"/appointments/{visit.id}/cancel")
    await run_jobs()

    assert list_reminders() == []


async def test_lead_time_already_past_is_not_sent(
    account, session, run_worker_before, list_reminders
):
    visit = await create_appointment(session, account, starts_in=timedelta(hours=20))

    await run_worker_before(visit, hours=19)

    assert list_reminders() == []


@pytest.mark.parametrize(("hours", "expected_count"), [(1, 1), (-1, 0)])
async def test_downtime_sends_only_a_reminder_that_still_helps(
    account, session, run_worker_before, list_reminders, hours, expected_count
):
    visit = await create_appointment(session, account)

    await run_worker_before(visit, hours=hours)
    await run_worker_before(visit, hours=hours)

    assert len(list_reminders()) == expected_count


async def test_one_run_sends_more_reminders_than_a_batch_holds(
    slot, session, run_worker_before, list_reminders
):
    slot.capacity = BATCH_SIZE + 1
    for _ in range(slot.capacity):
        account = await create_account(session, None, contact_email="holder@example.com")
        await create_appointment(session, account, slot)

    await run_worker_before(slot, hours=24)

    assert len(list_reminders()) == slot.capacity


async def test_editing_reminders_replaces_channels_and_leads(
    client, account, session, run_worker_before, list_reminders
):
    visit = await create_appointment(session, account)
    settings = {"reminderChannels": ["sms"], "reminderLeads": [2]}

    await client.put(f"/appointments/{visit.id}/reminders", json=settings)
    await run_worker_before(visit, hours=24)
    await run_worker_before(visit, hours=2)

    assert [message.channel for message in list_reminders()] == ["sms"]


async def test_unlinked_account_is_reminded_at_its_email(
    session, run_worker_before, list_reminders
):
    account = await create_account(session, None, contact_email="holder@example.com")
    visit = await create_appointment(session, account)

    await run_worker_before(visit, hours=24)

    assert [message.to for message in list_reminders()] == ["holder@example.com"]


async def test_email_reminder_without_an_email_is_refused(book_visit, sign_in, slot, session):
    user = await create_user(session, email=None)
    account = await create_account(session, user)

    response = await book_visit(await sign_in(user), account, slot, **ALL_REMINDERS)

    await session.refresh(slot)
    assert (response.json()["code"], slot.booked) == ("reminder_email_missing", 0)


async def test_default_reminders_drop_channels_after_an_opt_out(
    book_visit, client, user, account, slot, session
):
    await book_visit(client, account, slot, **ALL_REMINDERS)
    await revoke_consent(session, phone=user.phone)

    response = await client.get(f"/appointments/overview?accountId={account.id}")

    assert response.json()["defaultReminders"]["reminderChannels"] == ["email"]
