"""Routes through which a test in another process injects faults and reads results."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, HTTPException, status

from dev.stand_ins.dependencies import State
from dev.stand_ins.processor_state import ProcessorTotals
from dev.stand_ins.state import OutageMode, Service
from dev.stand_ins.webhooks import WebhookFaults
from milepost.gateways.messages import InboundText
from milepost.gateways.processor import Charge

router = APIRouter(prefix="/control")


@router.put("/outages/{service}")
async def start_outage(
    service: Service, state: State, mode: Annotated[OutageMode, Body(embed=True)] = "unavailable"
) -> None:
    state.outages[service] = mode


@router.delete("/outages/{service}")
async def end_outage(service: Service, state: State) -> None:
    state.outages.pop(service, None)


@router.put("/latency/{service}")
async def set_latency(
    service: Service, seconds: Annotated[float, Body(embed=True, ge=0, le=60)], state: State
) -> None:
    state.latency_seconds[service] = seconds


@router.put("/webhooks")
async def set_webhook_faults(faults: WebhookFaults, state: State) -> None:
    state.webhooks.faults = faults


@router.post("/inbound-texts")
async def receive_text(text: InboundText, state: State) -> None:
    state.receive_text(phone=text.phone, body=text.body)


@router.put("/invalid-destinations/{destination}")
async def invalidate_destination(destination: str, state: State) -> None:
    state.invalid_destinations.add(destination)


@router.put("/unknown-devices/{serial}")
async def forget_device(serial: str, state: State) -> None:
    state.unknown_device_serials.add(serial)


@router.get("/charges")
async def list_charges(state: State) -> list[Charge]:
    return list(state.processor.charges.values())


@router.post("/charges/{reference}/refund")
async def refund_charge(reference: UUID, state: State) -> Charge:
    """Refund as an operator would in the processor's own dashboard."""
    if reference not in state.processor.charges:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return state.processor.refund_charge(reference)


@router.get("/totals")
async def get_totals(state: State) -> ProcessorTotals:
    return state.processor.compute_totals()


@router.get("/message-count")
async def count_messages(state: State) -> int:
    return len(state.messages)
