"""The message gateway contract, and the outbox that shows what was sent."""

from fastapi import APIRouter, Request, Response

from dev.stand_ins.dependencies import State, create_contract_router, templates
from dev.stand_ins.state import SentMessage
from milepost.gateways.messages import DeliveryReport, DeliveryResult, MessageBatch

OUTBOX_PAGE_SIZE = 100

router = create_contract_router("messaging")
outbox_router = APIRouter()


@router.post("/messages")
async def send_messages(batch: MessageBatch, state: State) -> DeliveryReport:
    results = []
    for message in batch.messages:
        is_valid = message.to not in state.invalid_destinations
        if is_valid:
            sent_message = SentMessage.model_validate(message, from_attributes=True)
            state.record_message(message.deduplication_key, sent_message)
        results.append(
            DeliveryResult(
                deduplication_key=message.deduplication_key,
                status="accepted" if is_valid else "invalid_destination",
            )
        )
    return DeliveryReport(results=results)


@outbox_router.get("/messages")
async def list_messages(state: State, to: str = "") -> list[SentMessage]:
    # An unescaped "+" in a query string arrives as a space.
    return state.get_messages(to.replace(" ", "+")) if to else state.messages


@outbox_router.get("/")
async def show_outbox(request: Request, state: State, to: str = "") -> Response:
    messages = await list_messages(state, to)
    context = {"messages": messages[-OUTBOX_PAGE_SIZE:][::-1], "to": to}
    return templates.TemplateResponse(request, "outbox.html", context)
