"""The JSON encoding and error mapping that the HTTP gateways share."""

from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from milepost.gateways.errors import (
    GatewayNotFoundError,
    GatewayRejectedError,
    GatewayUnavailableError,
)

# Other statuses, 401 and 429 among them, say nothing about an earlier attempt of the same call.
REJECTION_STATUSES = frozenset({HTTPStatus.BAD_REQUEST, HTTPStatus.UNPROCESSABLE_ENTITY})


class GatewayModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, serialize_by_alias=True, frozen=True
    )


ModelT = TypeVar("ModelT", bound=GatewayModel)


async def send_request(
    client: httpx.AsyncClient,
    method: str,
    path: str,
    *,
    body: GatewayModel | None = None,
    idempotency_key: str | None = None,
) -> httpx.Response:
    """Return a 2xx response or raise a gateway error, which never quotes a body or a path."""
    try:
        response = await client.request(
            method,
            path,
            json=body.model_dump(mode="json") if body else None,
            headers={"Idempotency-Key": idempotency_key} if idempotency_key else None,
        )
    except httpx.RequestError as error:
        raise GatewayUnavailableError(
            f"{method} to {client.base_url} failed with {type(error).__name__}"
        ) from error
    if response.is_success:
        return response
    description = f"{method} to {client.base_url} returned status {response.status_code}"
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise GatewayNotFoundError(description)
    if response.status_code in REJECTION_STATUSES:
        raise GatewayRejectedError(description)
    raise GatewayUnavailableError(description)


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        # The validation error quotes the body, which can hold personal data.
        raise GatewayUnavailableError(f"response body is not a valid {model.__name__}") from None
