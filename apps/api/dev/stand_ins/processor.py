"""The payment processor contract."""

from typing import Annotated
from urllib.parse import urlsplit
from uuid import UUID

from fastapi import Header, HTTPException, Request, status

from dev.stand_ins.cards import parse_token_behavior
from dev.stand_ins.dependencies import State, create_contract_router
from milepost.gateways.processor import (
    CardSession,
    CardSessionRequest,
    Charge,
    ChargeRequest,
    RefundRequest,
)

router = create_contract_router("processor")


@router.post("/card-sessions")
async def create_card_session(
    body: CardSessionRequest, request: Request, state: State
) -> CardSession:
    url = request.url_for("show_card_page", reference=body.reference)
    # The API calls over loopback, which a phone cannot reach. In Expo Go and in the browser
    # preview, the return URL names this machine as the app sees it.
    return_url = urlsplit(body.return_url)
    host = return_url.hostname if return_url.scheme in {"exp", "http"} else state.page_host
    card_session = CardSession(
        reference=body.reference, url=str(url.replace(hostname=host) if host else url)
    )
    state.processor.card_session_requests.setdefault(body.reference, body)
    return state.processor.card_sessions.setdefault(body.reference, card_session)


@router.get("/card-sessions/{reference}")
async def get_card_session(reference: UUID, state: State) -> CardSession:
    if reference not in state.processor.card_sessions:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return state.processor.card_sessions[reference]


@router.delete("/cards/{token}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_card(token: str, state: State) -> None:
    state.processor.deleted_tokens.add(token)


@router.post("/charges")
async def create_charge(
    body: ChargeRequest, idempotency_key: Annotated[UUID, Header()], state: State
) -> Charge:
    if idempotency_key != body.reference:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "Idempotency-Key must equal reference")
    if body.reference in state.processor.charges:
        return state.processor.charges[body.reference]
    behavior = parse_token_behavior(body.card_token)
    if behavior is None or body.card_token in state.processor.deleted_tokens:
        raise HTTPException(status.HTTP_400_BAD_REQUEST, "unknown cardToken")
    return state.processor.create_charge(body, behavior)


@router.get("/charges/{reference}")
async def get_charge(reference: UUID, state: State) -> Charge:
    if reference not in state.processor.charges:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return state.processor.charges[reference]


@router.post("/charges/{reference}/refund")
async def refund_charge(reference: UUID, body: RefundRequest, state: State) -> Charge:
    state.processor.restore_charge(reference, body.amount_cents)
    charge = state.processor.refund_charge(reference)
    if charge.status != "refunded":
        raise HTTPException(status.HTTP_400_BAD_REQUEST, f"charge status is {charge.status}")
    return charge
