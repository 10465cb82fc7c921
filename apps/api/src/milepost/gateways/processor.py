"""The payment processor: hosted card entry, charges and refunds."""

from contextlib import suppress
from typing import Annotated, Literal, Protocol
from urllib.parse import quote
from uuid import UUID

import httpx
from pydantic import Field, TypeAdapter

from milepost.gateways.errors import GatewayNotFoundError
from milepost.gateways.transport import GatewayModel, parse_response, send_request

ChargeStatus = Literal["pending", "succeeded", "failed", "refunded"]
DeclineCode = Literal["insufficient_funds", "card_declined", "card_expired", "card_blocked"]


class Card(GatewayModel):
    token: str
    brand: str = Field(max_length=30)
    last4: str = Field(pattern=r"^[0-9]{4}$")
    exp_month: int = Field(ge=1, le=12)
    exp_year: int = Field(ge=2000, le=2200)


class CardSessionRequest(GatewayModel):
    reference: UUID
    return_url: str
    language: str


class CardSession(GatewayModel):
    reference: UUID
    url: str
    card: Card | None = None


class ChargeRequest(GatewayModel):
    reference: UUID
    card_token: str
    amount_cents: int = Field(gt=0)
    currency: Literal["USD"] = "USD"
    is_recurring: bool = False


class RefundRequest(GatewayModel):
    amount_cents: int = Field(gt=0)


class Charge(GatewayModel):
    id: str
    reference: UUID
    amount_cents: int
    status: ChargeStatus
    decline_code: DeclineCode | None = None


class ChargeUpdated(GatewayModel):
    type: Literal["charge.updated"] = "charge.updated"
    data: Charge


class CardSaved(GatewayModel):
    type: Literal["card.saved"] = "card.saved"
    data: CardSession


ProcessorEvent = Annotated[ChargeUpdated | CardSaved, Field(discriminator="type")]
processor_event_adapter: TypeAdapter[ProcessorEvent] = TypeAdapter(ProcessorEvent)


class PaymentProcessor(Protocol):
    """Every call is safe to repeat: `reference` is our identifier and the idempotency key."""

    async def create_card_session(self, request: CardSessionRequest) -> CardSession: ...

    async def get_card_session(self, reference: UUID) -> CardSession | None: ...

    async def delete_card(self, token: str) -> None: ...

    async def create_charge(self, request: ChargeRequest) -> Charge:
        """Return the charge in its current state. A decline is a `failed` charge, not an error."""

    async def get_charge(self, reference: UUID) -> Charge | None: ...

    async def refund_charge(self, reference: UUID, amount_cents: int) -> Charge: ...


class HttpPaymentProcessor:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def create_card_session(self, request: CardSessionRequest) -> CardSession:
        response = await send_request(
            self._client,
            "POST",
            "/card-sessions",
            body=request,
            idempotency_key=str(request.reference),
        )
        return parse_response(response, CardSession)

    async def get_card_session(self, reference: UUID) -> CardSession | None:
        try:
            response = await send_request(self._client, "GET", f"/card-sessions/{reference}")
        except GatewayNotFoundError:
            return None
        return parse_response(response, CardSession)

    async def delete_card(self, token: str) -> None:
        with suppress(GatewayNotFoundError):
            await send_request(self._client, "DELETE", f"/cards/{quote(token, safe='')}")

    async def create_charge(self, request: ChargeRequest) -> Charge:
        response = await send_request(
            self._client, "POST", "/charges", body=request, idempotency_key=str(request.reference)
        )
        return parse_response(response, Charge)

    async def get_charge(self, reference: UUID) -> Charge | None:
        try:
            response = await send_request(self._client, "GET", f"/charges/{reference}")
        except GatewayNotFoundError:
            return None
        return parse_response(response, Charge)

    async def refund_charge(self, reference: UUID, amount_cents: int) -> Charge:
        response = await send_request(
            self._client,
            "POST",
            f"/charges/{reference}/refund",
            body=RefundRequest(amount_cents=amount_cents),
            idempotency_key=f"refund-{reference}",
        )
        return parse_response(response, Charge)
