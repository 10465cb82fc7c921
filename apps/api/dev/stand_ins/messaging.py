"""The message gateway contract."""

from dev.stand_ins.dependencies import State, create_contract_router
from dev.stand_ins.state import SentMessage
from milepost.gateways.messages import DeliveryReport, DeliveryResult, MessageBatch

router = create_contract_router("messaging")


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
