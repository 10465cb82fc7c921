from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.formparsers import MultiPartParser

from milepost.admin.site import mount_admin
from milepost.auth import router as auth_router
from milepost.billing import payment_router
from milepost.core.error_handlers import add_error_handlers
from milepost.core.memory import release_large_buffers_on_free, tune_garbage_collector
from milepost.core.middleware import ResponseMiddleware
from milepost.core.runtime import create_runtime
from milepost.core.schemas import ErrorBody
from milepost.core.settings import Settings
from milepost.discovery import import_domain_modules
from milepost.gateways.registry import Gateways
from milepost.home import router as home_router

MAX_BODY_BYTES = 256 * 1024
# Routers are matched in order, so those with the most requests come first.
FREQUENT_ROUTERS = (auth_router, home_router, payment_router)

# An upload moves to its temporary file past this size. The default holds 1 MB of each in memory.
MultiPartParser.spool_max_size = 64 * 1024


class Api(FastAPI):
    def build_middleware_stack(self) -> ResponseMiddleware:
        """Wrap the whole stack, so that 413 and 500 responses pass through the middleware too."""
        return ResponseMiddleware(super().build_middleware_stack())


@asynccontextmanager
async def manage_process(app: FastAPI) -> AsyncIterator[None]:
    tune_garbage_collector()
    release_large_buffers_on_free()
    yield
    await app.state.runtime.database.close()


def create_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI schema needs."""
    app = Api(
        title="Milepost",
        version=version("milepost"),
        openapi_url=None,
        lifespan=manage_process,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    add_error_handlers(app)
    modules = import_domain_modules("router")
    for module in sorted(modules, key=lambda module: module not in FREQUENT_ROUTERS):
        app.include_router(module.router)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_api()
    app.state.runtime = create_runtime(settings, gateways)
    mount_admin(app, app.state.runtime)
    return app
