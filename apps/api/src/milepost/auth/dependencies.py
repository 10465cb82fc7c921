from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from milepost.auth.sessions import SignedInUser, authenticate_token
from milepost.core.dependencies import get_runtime
from milepost.core.errors import UnauthenticatedError


class BearerAuthentication(HTTPBearer):
    """Declares the scheme in OpenAPI and resolves the token, as a single dependency."""

    async def __call__(self, request: Request) -> SignedInUser:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError
        runtime = await get_runtime(request)
        return await authenticate_token(runtime.database, credentials.credentials)


CurrentUser = Annotated[SignedInUser, Depends(BearerAuthentication(auto_error=False))]
