"""Builds the back office from the `VIEWS` list of each `*views.py` module."""

import logging
from pathlib import Path
from uuid import uuid4

from starlette.applications import Starlette
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import BaseAdmin
from starlette_admin.flash import FlashMiddleware
from starlette_admin.security.csrf import CSRFMiddleware

from milepost.admin.access.provider import StaffAuthProvider
from milepost.admin.filters import build_filters
from milepost.admin.forms import REFUSALS, convert_to_refusal
from milepost.admin.middleware import PageHeadersMiddleware, UploadLimitMiddleware
from milepost.admin.pages import MenuGroup, StaffView, render
from milepost.core.clock import get_current_time
from milepost.core.crypto import compute_keyed_hash
from milepost.core.runtime import Runtime
from milepost.discovery import import_domain_modules

ADMIN_DIRECTORY = Path(__file__).parent
GENERIC_PATHS = ("/_api/", "/_files/", "/{key}/")
"""The library's generic list, edit, import and export routes, which bypass the services."""


def list_views() -> list[StaffView]:
    views = [view for module in import_domain_modules("views") for view in module.VIEWS]
    return sorted(views, key=lambda view: view.menu_order)


async def render_refusal(request: Request, error: Exception) -> Response:
    refusal = convert_to_refusal(error)
    http_error = HTTPException(refusal.status_code, refusal.message.en)
    return render(request, "error.html", status_code=refusal.status_code, exc=http_error)


def mount_admin(app: Starlette, runtime: Runtime) -> None:
    # The library's warnings quote URLs, which can hold a searched name or a setup token.
    logging.getLogger("starlette_admin").setLevel(logging.ERROR)
    views = list_views()
    [index_view] = [view for view in views if view.path == "/"]
    auth_provider = StaffAuthProvider()
    cookie_key = compute_keyed_hash(runtime.settings, "back office cookie key").hex()
    admin = BaseAdmin(
        title="Milepost",
        templates_dir=str(ADMIN_DIRECTORY / "templates"),
        static_dir=str(ADMIN_DIRECTORY / "static"),
        index_view=index_view,
        auth_provider=auth_provider,
        secret_key=cookie_key,
        timezone_config=None,
    )
    admin.routes = [route for route in admin.routes if not route.path.startswith(GENERIC_PATHS)]
    for view in views:
        if view is not index_view:
            admin.add_view(view)

    upload_limits = {
        f"/admin{view.path}": view.max_body_size for view in views if view.max_body_size
    }
    # The library checks CSRF before the session, which would buffer a stranger's upload.
    admin.middlewares = [
        Middleware(PageHeadersMiddleware),
        Middleware(FlashMiddleware, secret_key=cookie_key),
        auth_provider.get_middleware(),
        Middleware(UploadLimitMiddleware, max_body_sizes=upload_limits),
        Middleware(CSRFMiddleware, secret_key=cookie_key),
    ]
    environment = admin.templates.env
    environment.filters.update(build_filters(runtime.settings.time_zone))
    environment.globals.update(
        menu_groups=list(MenuGroup), generate_request_id=uuid4, get_current_time=get_current_time
    )

    admin.mount_to(app)
    admin.app.state.runtime = runtime
    admin.app.state.templates = admin.templates
    for refusal_type in REFUSALS:
        admin.app.add_exception_handler(refusal_type, render_refusal)
