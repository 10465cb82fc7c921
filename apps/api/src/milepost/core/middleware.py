from time import perf_counter

import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from milepost.core.error_handlers import build_error_response
from milepost.core.errors import BodyTooLargeError

logger = structlog.get_logger()

SECURITY_HEADERS = [
    (b"strict-transport-security", b"max-age=63072000; includeSubDomains"),
    (b"x-content-type-options", b"nosniff"),
]
NO_STORE_HEADER = (b"cache-control", b"no-store")


class ResponseMiddleware:
    """Adds the security headers, and logs each request by route, never by URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = [*message["headers"], *SECURITY_HEADERS]
                if all(name != b"cache-control" for name, _ in headers):
                    headers.append(NO_STORE_HEADER)
                message["headers"] = headers
            await send(message)

        async def send_response(message: Message) -> None:
            # Starlette's body limit answers in plain text, outside the exception handlers.
            if message.get("status") == BodyTooLargeError.status_code:
                response = build_error_response(BodyTooLargeError(), Headers(scope=scope))
                await response(scope, receive, send_with_headers)
            elif status_code != BodyTooLargeError.status_code:
                await send_with_headers(message)

        try:
            await self.app(scope, receive, send_response)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
