from datetime import UTC, datetime, timedelta

import pytest
from standardwebhooks import Webhook

from dev.stand_ins.credentials import WEBHOOK_SECRET
from milepost.gateways.webhooks import InvalidWebhookError, verify_webhook


def sign_empty_object(age=timedelta()):
    sent_at = datetime.now(UTC) - age
    return {
        "Webhook-Id": "msg_1",
        "Webhook-Timestamp": str(int(sent_at.timestamp())),
        "Webhook-Signature": Webhook(WEBHOOK_SECRET).sign("msg_1", sent_at, "{}"),
    }


def test_valid_signature_returns_the_webhook_id():
    assert verify_webhook(WEBHOOK_SECRET, b"{}", sign_empty_object()) == "msg_1"


@pytest.mark.parametrize("body", [b'{"a":1}', b"\xff"])
def test_changed_body_is_refused(body):
    with pytest.raises(InvalidWebhookError):
        verify_webhook(WEBHOOK_SECRET, body, sign_empty_object())


def test_old_signature_is_refused():
    with pytest.raises(InvalidWebhookError):
        verify_webhook(WEBHOOK_SECRET, b"{}", sign_empty_object(age=timedelta(minutes=6)))


@pytest.mark.parametrize("header", ["Webhook-Signature", "Webhook-Timestamp"])
@pytest.mark.parametrize("value", ["", "nonsense", "v1,a", "inf"])
def test_malformed_header_is_refused(header, value):
    with pytest.raises(InvalidWebhookError):
        verify_webhook(WEBHOOK_SECRET, b"{}", sign_empty_object() | {header: value})
