import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Header, HTTPException, Request, status

from dev.stand_ins.credentials import API_KEY
from dev.stand_ins.state import Service, StandInState


async def get_state(request: Request) -> StandInState:
    state: StandInState = request.app.state.stand_ins
    return state


State = Annotated[StandInState, Depends(get_state)]


def create_contract_router(service: Service) -> APIRouter:
    """Create a router that requires the API key and applies the service's outage and latency."""

    async def guard_request(
        state: State, authorization: Annotated[str, Header()] = ""
    ) -> AsyncIterator[None]:
        if authorization != f"Bearer {API_KEY}":
            raise HTTPException(status.HTTP_401_UNAUTHORIZED, "invalid API key")
        await asyncio.sleep(state.latency_seconds.get(service, 0))
        if state.outages.get(service) == "unavailable":
            raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE)
        yield
        if state.outages.get(service) == "timeout":
            raise HTTPException(status.HTTP_504_GATEWAY_TIMEOUT)

    return APIRouter(prefix=f"/{service}", dependencies=[Depends(guard_request, scope="function")])
