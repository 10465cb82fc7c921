"""Text messages, voice calls and push notifications."""

from collections.abc import Sequence
from typing import Literal, Protocol

import httpx
from pydantic import Field

from milepost.gateways.transport import GatewayModel, parse_response, send_request

MAX_BATCH_SIZE = 1000


class GatewayMessage(GatewayModel):
    deduplication_key: str
    channel: Literal["sms", "voice", "push"]
    to: str
    body: str
    language: str
    title: str | None = None
    platform: str | None = None
    link: str | None = None
    is_emergency: bool = False


class DeliveryResult(GatewayModel):
    deduplication_key: str
    status: Literal["accepted", "invalid_destination"]


class MessageBatch(GatewayModel):
    messages: list[GatewayMessage] = Field(max_length=MAX_BATCH_SIZE)


class DeliveryReport(GatewayModel):
    results: list[DeliveryResult]


class InboundText(GatewayModel):
    """The body of the webhook that reports a text sent by a client."""

    type: Literal["text.received"] = "text.received"
    phone: str
    body: str


class MessageGateway(Protocol):
    async def send(self, messages: Sequence[GatewayMessage]) -> list[DeliveryResult]:
        """Submit up to `MAX_BATCH_SIZE` messages. A repeated deduplication key sends nothing."""


class HttpMessageGateway:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def send(self, messages: Sequence[GatewayMessage]) -> list[DeliveryResult]:
        batch = MessageBatch(messages=list(messages))
        response = await send_request(self._client, "POST", "/messages", body=batch)
        return parse_response(response, DeliveryReport).results
