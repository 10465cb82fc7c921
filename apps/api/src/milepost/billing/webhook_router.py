from fastapi import APIRouter, Request, status
from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from milepost.billing import cards, settlement
from milepost.billing.models import ProcessorWebhook
from milepost.core.clock import get_current_time
from milepost.core.dependencies import AppRuntime, WriteSession
from milepost.core.errors import InvalidInputError
from milepost.core.webhooks import read_webhook
from milepost.gateways.processor import ChargeUpdated, ProcessorEvent, processor_event_adapter

router = APIRouter(include_in_schema=False)


def parse_event(body: bytes) -> ProcessorEvent | None:
    """Return None for an event of another type, which a processor is free to send."""
    try:
        return processor_event_adapter.validate_json(body)
    except ValidationError as error:
        if error.errors()[0]["type"] == "union_tag_invalid":
            return None
        raise InvalidInputError from error


@router.post("/webhooks/processor", status_code=status.HTTP_204_NO_CONTENT)
async def receive_processor_webhook(
    request: Request, session: WriteSession, runtime: AppRuntime
) -> None:
    """Store and apply the event in one transaction, so that a redelivery finds both or neither."""
    webhook = await read_webhook(request, runtime.settings.processor_webhook_secret)
    event = parse_event(webhook.body)
    if event is None:
        return
    # The card is left out of the stored copy, which outlives a request for deletion.
    stored_body = event.model_dump_json(exclude={"data": {"card"}})
    insertion = await session.exec(
        insert(ProcessorWebhook)
        .values(id=webhook.id, body=stored_body, received_at=get_current_time())
        .on_conflict_do_nothing()
        .returning(col(ProcessorWebhook.id))
    )
    if insertion.first() is None:
        return
    if isinstance(event, ChargeUpdated):
        await settlement.apply_charge(session, event.data)
    elif event.data.card is not None:
        await cards.save_card(session, event.data.reference, event.data.card)
