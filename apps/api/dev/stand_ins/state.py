"""The in-memory state of all stand-ins, which tests read and change directly."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

import httpx
from pydantic import Field

from dev.stand_ins.processor_state import ProcessorState
from dev.stand_ins.webhooks import WebhookSender
from milepost.gateways.devices import DeviceCode
from milepost.gateways.email import Attachment
from milepost.gateways.messages import InboundText
from milepost.gateways.transport import GatewayModel

Service = Literal["processor", "messaging", "devices", "email"]
# "unavailable" refuses before doing the work; "timeout" does the work and loses the response.
OutageMode = Literal["unavailable", "timeout"]


class SentMessage(GatewayModel):
    channel: Literal["sms", "voice", "push", "email"]
    to: str
    body: str
    title: str | None = None
    link: str | None = None
    is_emergency: bool = False
    attachment: Attachment | None = Field(default=None, exclude=True)
    sent_at: datetime = Field(default_factory=lambda: datetime.now(UTC), exclude=True)


@dataclass
class StandInState:
    webhooks: WebhookSender
    processor: ProcessorState
    # The address of the card page for a phone whose return URL does not name this machine.
    page_host: str | None = None
    outages: dict[Service, OutageMode] = field(default_factory=dict)
    latency_seconds: dict[Service, float] = field(default_factory=dict)
    # Phone numbers, push tokens and email addresses that no longer exist.
    invalid_destinations: set[str] = field(default_factory=set)
    messages: list[SentMessage] = field(default_factory=list)
    unknown_device_serials: set[str] = field(default_factory=set)
    device_codes: dict[UUID, DeviceCode] = field(default_factory=dict)
    revoked_code_references: set[UUID] = field(default_factory=set)
    _messages_by_destination: defaultdict[str, list[SentMessage]] = field(
        default_factory=lambda: defaultdict(list)
    )
    _deduplication_keys: set[str] = field(default_factory=set)

    def record_message(self, deduplication_key: str, message: SentMessage) -> None:
        if deduplication_key not in self._deduplication_keys:
            self._deduplication_keys.add(deduplication_key)
            self.messages.append(message)
            self._messages_by_destination[message.to].append(message)

    def get_messages(self, to: str) -> list[SentMessage]:
        """Return what was sent to a phone number, email address or push token, oldest first."""
        return list(self._messages_by_destination.get(to, ()))

    def receive_text(self, *, phone: str, body: str) -> None:
        self.webhooks.send("/webhooks/messages", InboundText(phone=phone, body=body))


def create_state(webhook_client: httpx.AsyncClient | None = None) -> StandInState:
    webhooks = WebhookSender(webhook_client)
    return StandInState(webhooks=webhooks, processor=ProcessorState(webhooks))
