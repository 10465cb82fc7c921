"""Signed webhook delivery, with the faults that a real sender shows."""

import asyncio
from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import uuid4

import httpx
from pydantic import Field
from standardwebhooks import Webhook

from dev.stand_ins.credentials import WEBHOOK_SECRET
from milepost.gateways.transport import GatewayModel

RETRY_DELAYS_SECONDS = (1, 2, 4, 8, 16)


@dataclass(frozen=True)
class OutgoingWebhook:
    path: str
    event: GatewayModel
    id: str = field(default_factory=lambda: f"msg_{uuid4().hex}")

    async def deliver(
        self, client: httpx.AsyncClient, secret: str = WEBHOOK_SECRET
    ) -> httpx.Response:
        body = self.event.model_dump_json()
        sent_at = datetime.now(UTC)
        headers = {
            "content-type": "application/json",
            "webhook-id": self.id,
            "webhook-timestamp": str(int(sent_at.timestamp())),
            "webhook-signature": Webhook(secret).sign(self.id, sent_at, body),
        }
        return await client.post(self.path, content=body, headers=headers)


class WebhookFaults(GatewayModel):
    drop: bool = False
    delay_seconds: float = Field(default=0, ge=0, le=600)
    delivery_count: int = Field(default=1, ge=1, le=10)


class WebhookSender:
    """Posts webhooks through `client`. Without one, it keeps them in `held`."""

    def __init__(self, client: httpx.AsyncClient | None = None) -> None:
        self.faults = WebhookFaults()
        self.held: list[OutgoingWebhook] = []
        self._client = client
        self._tasks: set[asyncio.Task[None]] = set()

    def send(self, path: str, event: GatewayModel) -> None:
        if self.faults.drop:
            return
        for webhook in [OutgoingWebhook(path, event)] * self.faults.delivery_count:
            if self._client is None:
                self.held.append(webhook)
            else:
                task = asyncio.create_task(self._deliver_with_retries(webhook, self._client))
                self._tasks.add(task)
                task.add_done_callback(self._tasks.discard)

    async def deliver_held(self, client: httpx.AsyncClient) -> None:
        while self.held:
            response = await self.held.pop(0).deliver(client)
            response.raise_for_status()

    def cancel_deliveries(self) -> None:
        for task in self._tasks:
            task.cancel()

    async def _deliver_with_retries(
        self, webhook: OutgoingWebhook, client: httpx.AsyncClient
    ) -> None:
        for delay_seconds in (self.faults.delay_seconds, *RETRY_DELAYS_SECONDS):
            await asyncio.sleep(delay_seconds)
            try:
                response = await webhook.deliver(client)
            except httpx.RequestError:
                continue
            if response.is_success:
                return
