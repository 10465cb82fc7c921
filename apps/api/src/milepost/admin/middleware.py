from collections.abc import Mapping

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# data: images are the setup QR code and the icons inside Tabler's stylesheet.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'self';"
    " frame-ancestors 'self'"
)


class PageHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("content-security-policy", CONTENT_SECURITY_POLICY)
                headers["referrer-policy"] = "same-origin"
                if scope["path"].startswith("/admin/static/"):
                    headers["cache-control"] = "no-cache"
            await send(message)

        await self.app(scope, receive, send_with_headers)


class UploadLimitMiddleware:
    """Raises the body limit by path prefix. A route's own limit would apply too late, since the
    CSRF check reads the body before routing.
    """

    def __init__(self, app: ASGIApp, max_body_sizes: Mapping[str, int]) -> None:
        self.app = app
        self.max_body_sizes = max_body_sizes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.app
        for path_prefix, max_body_size in self.max_body_sizes.items():
            if scope["path"].startswith(path_prefix):
                app = RequestBodyLimitMiddleware(self.app, max_body_size)
        await app(scope, receive, send)
