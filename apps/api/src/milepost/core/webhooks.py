from dataclasses import dataclass

from fastapi import Request
from pydantic import SecretStr

from milepost.core.errors import AppError
from milepost.core.i18n import Text
from milepost.gateways.webhooks import InvalidWebhookError, verify_webhook


class InvalidSignatureError(AppError):
    code = "invalid_signature"
    message = Text(en="The signature is not valid.", es="La firma no es válida.")


@dataclass(frozen=True)
class VerifiedWebhook:
    id: str
    body: bytes


async def read_webhook(request: Request, secret: SecretStr) -> VerifiedWebhook:
    """Raise `InvalidSignatureError` unless the body of `request` is signed with `secret`."""
    body = await request.body()
    try:
        webhook_id = verify_webhook(secret.get_secret_value(), body, request.headers)
    except InvalidWebhookError as error:
        raise InvalidSignatureError from error
    return VerifiedWebhook(webhook_id, body)
