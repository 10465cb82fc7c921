"""Signature verification for inbound webhooks, in the Standard Webhooks format."""

from collections.abc import Mapping

from standardwebhooks import Webhook, WebhookVerificationError


class InvalidWebhookError(Exception):
    """The signature is missing, malformed, wrong or more than five minutes old."""


def verify_webhook(secret: str, body: bytes, headers: Mapping[str, str]) -> str:
    """Return the webhook's id, which is the same in every redelivery of one event."""
    webhook = Webhook(secret)
    lowercase_headers = {name.lower(): value for name, value in headers.items()}
    try:
        webhook.verify(body, lowercase_headers)
    # The library raises ValueError for a malformed signature header and for a non-JSON body.
    except (WebhookVerificationError, ValueError) as error:
        raise InvalidWebhookError("webhook signature verification failed") from error
    return lowercase_headers["webhook-id"]
