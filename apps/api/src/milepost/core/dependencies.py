"""Route parameters. Each dependency is async, since a sync one costs a thread switch."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.i18n import Language, parse_accept_language
from milepost.core.runtime import Runtime


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def open_read_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = (await get_runtime(request)).database
    async with database.read_limiter, database.connect() as session:
        yield session


async def open_write_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = (await get_runtime(request)).database
    async with database.write_limiter, database.begin() as session:
        yield session


async def get_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language", ""))


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
RequestLanguage = Annotated[Language, Depends(get_language)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# scope="function" ends the session, and commits it, before the response starts.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(open_write_session, scope="function")]
