"""The device manufacturer's service, which issues unlock codes."""

from contextlib import suppress
from typing import Protocol
from uuid import UUID

import httpx
from pydantic import AwareDatetime, Field

from milepost.gateways.errors import GatewayNotFoundError
from milepost.gateways.transport import GatewayModel, parse_response, send_request


class DeviceCodeRequest(GatewayModel):
    reference: UUID
    device_serial: str
    expires_at: AwareDatetime


class DeviceCode(GatewayModel):
    code: str = Field(min_length=1, max_length=32)
    expires_at: AwareDatetime


class DeviceGateway(Protocol):
    async def issue_code(self, request: DeviceCodeRequest) -> DeviceCode:
        """Return a code for the device. A repeated `reference` returns the first code."""

    async def revoke_code(self, reference: UUID) -> None:
        """Revoke the code issued under `reference`, if there is one."""


class HttpDeviceGateway:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def issue_code(self, request: DeviceCodeRequest) -> DeviceCode:
        response = await send_request(
            self._client,
            "POST",
            "/unlock-codes",
            body=request,
            idempotency_key=str(request.reference),
        )
        return parse_response(response, DeviceCode)

    async def revoke_code(self, reference: UUID) -> None:
        with suppress(GatewayNotFoundError):
            await send_request(self._client, "DELETE", f"/unlock-codes/{reference}")
