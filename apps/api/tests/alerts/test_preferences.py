import pytest

from dev.factories.users import create_user
from dev.stand_ins.webhooks import OutgoingWebhook
from milepost.core.i18n import Text
from milepost.gateways.messages import InboundText
from milepost.notifications.consent import grant_consent, is_opted_out
from milepost.notifications.models import Category, Channel, Notice, PhoneConsent
from milepost.notifications.service import notify_user


async def put_channels(client, **channels_by_category):
    items = [{"category": name, "channels": value} for name, value in channels_by_category.items()]
    return await client.put("/preferences", json={"items": items})


async def get_channels(client):
    items = (await client.get("/preferences")).json()["items"]
    return {item["category"]: item["channels"] for item in items}


def build_text_webhook(phone, body):
    return OutgoingWebhook("/webhooks/messages", InboundText(phone=phone, body=body))


async def test_update_leaves_other_categories_at_push_and_email(client):
    await put_channels(client, billing=["voice", "push", "push"])

    assert await get_channels(client) == {
        "billing": ["push", "voice"],
        "appointments": ["push", "email"],
        "account": ["push", "email"],
    }


async def test_notices_follow_the_saved_channels(client, database, user, run_jobs, stand_ins):
    await put_channels(client, billing=["sms"])
    text = Text(en="Receipt", es="Recibo")

    async with database.begin() as session:
        notice = Notice(category=Category.billing, title=text, body=text)
        await notify_user(session, user_id=user.id, notice=notice)
    await run_jobs()

    assert [(message.channel, message.to) for message in stand_ins.messages] == [
        ("sms", user.phone)
    ]


async def test_consent_keeps_the_time_it_was_first_given(client, session, user):
    await put_channels(client, billing=["sms"])
    consent = await session.get_one(PhoneConsent, (user.phone, Channel.sms))
    granted_at = consent.granted_at

    await put_channels(client, account=["sms"])

    await session.refresh(consent)
    assert granted_at is not None
    assert consent.granted_at == granted_at


async def test_text_needs_a_proved_phone(session, sign_in):
    client = await sign_in(await create_user(session, phone=None))

    response = await put_channels(client, billing=["sms"])

    assert (response.status_code, response.json()["code"]) == (422, "phone_required")


async def test_consent_at_a_new_phone_enables_only_the_chosen_category(client, session, user):
    await put_channels(client, billing=["sms"])
    user.phone = "+12145550199"
    await session.flush()

    await put_channels(client, account=["sms"])

    channels = await get_channels(client)
    assert (channels["billing"], channels["account"]) == ([], ["sms"])


async def test_stop_turns_off_text_and_call(client, guest, user):
    await put_channels(client, billing=["email", "sms", "voice"])

    await build_text_webhook(user.phone, "STOP").deliver(guest)

    assert (await get_channels(client))["billing"] == ["email"]


async def test_reminder_consent_after_stop_revives_no_preference(client, guest, session, user):
    await put_channels(client, billing=["sms"])
    await build_text_webhook(user.phone, "STOP").deliver(guest)

    await grant_consent(session, user_id=user.id, phone=user.phone, channels=[Channel.sms])

    assert (await get_channels(client))["billing"] == []


async def test_repeated_stop_webhook_adds_one_inbox_item(client, guest, user):
    webhook = build_text_webhook(user.phone, "Alto")

    await webhook.deliver(guest)
    await webhook.deliver(guest)

    items = (await client.get("/notifications")).json()["items"]
    assert [item["link"] for item in items] == ["/preferences"]


async def test_stop_from_a_number_without_a_user_is_recorded(guest, session):
    await build_text_webhook("(214) 555-0198", "stop").deliver(guest)

    assert await is_opted_out(session, phone="+12145550198", channel=Channel.sms)


@pytest.mark.parametrize(
    ("body", "options", "expected_status"),
    [("See you at 9", {}, 204), ("STOP", {"secret": "whsec_" + "A" * 32}, 400)],
)
async def test_other_text_or_wrong_signature_changes_nothing(
    client, guest, user, body, options, expected_status
):
    await put_channels(client, billing=["sms"])

    response = await build_text_webhook(user.phone, body).deliver(guest, **options)

    assert response.status_code == expected_status
    assert (await get_channels(client))["billing"] == ["sms"]
