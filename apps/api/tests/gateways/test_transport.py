import httpx
import pytest

from milepost.gateways.errors import GatewayRejectedError, GatewayUnavailableError
from milepost.gateways.messages import HttpMessageGateway


async def send_empty_batch(handle_request):
    transport = httpx.MockTransport(handle_request)
    async with httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1") as client:
        return await HttpMessageGateway(client).send([])


@pytest.mark.parametrize("status_code", [302, 401, 403, 409, 429, 500, 503])
async def test_inconclusive_status_is_unavailable(status_code):
    with pytest.raises(GatewayUnavailableError, match=str(status_code)):
        await send_empty_batch(lambda _: httpx.Response(status_code))


@pytest.mark.parametrize("status_code", [400, 404, 422])
async def test_refusal_status_is_rejected(status_code):
    with pytest.raises(GatewayRejectedError, match=str(status_code)):
        await send_empty_batch(lambda _: httpx.Response(status_code))


async def test_timeout_is_unavailable():
    def raise_timeout(request):
        raise httpx.ReadTimeout("timed out", request=request)

    with pytest.raises(GatewayUnavailableError, match="ReadTimeout"):
        await send_empty_batch(raise_timeout)


async def test_malformed_response_is_unavailable():
    with pytest.raises(GatewayUnavailableError, match="DeliveryReport"):
        await send_empty_batch(lambda _: httpx.Response(200, text="<html>"))
