from fastapi import APIRouter, Request

from milepost.core.dependencies import AppRuntime, WriteSession
from milepost.core.errors import InvalidInputError
from milepost.core.field_types import normalize_phone
from milepost.core.webhooks import read_webhook
from milepost.gateways.messages import InboundText
from milepost.notifications.opt_out import is_opt_out_request, opt_out_phone

router = APIRouter(include_in_schema=False)


@router.post("/webhooks/messages", status_code=204)
async def receive_text(request: Request, session: WriteSession, runtime: AppRuntime) -> None:
    webhook = await read_webhook(request, runtime.settings.message_gateway_webhook_secret)
    try:
        text = InboundText.model_validate_json(webhook.body)
        phone = normalize_phone(text.phone)
    except ValueError as error:
        raise InvalidInputError from error
    if is_opt_out_request(text.body):
        await opt_out_phone(session, phone=phone, webhook_id=webhook.id)
