"""What every page uses: the view base class, the request's context, and rendering."""

import re
from collections.abc import Awaitable, Callable, Sequence
from enum import StrEnum
from typing import Any, TypeVar, cast
from uuid import UUID

from pydantic import BaseModel, ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette.templating import Jinja2Templates
from starlette_admin import CustomView, route
from starlette_admin.flash import get_flashed_messages

from milepost.accounts.models import Account
from milepost.admin.access.models import StaffUser
from milepost.core.errors import InvalidInputError, NotFoundError
from milepost.core.models import Table
from milepost.core.runtime import Runtime

HandlerT = TypeVar("HandlerT", bound=Callable[[Any, Request], Awaitable[Response]])
SchemaT = TypeVar("SchemaT", bound=BaseModel)
TableT = TypeVar("TableT", bound=Table)

RETURN_URL_PATTERN = re.compile(r"(https?://[^/]+)?(?P<path>/admin/[\w/-]*(\?.*)?)")


class MenuGroup(StrEnum):
    work = "Work"
    publish = "Publish"
    manage = "Manage"


class StaffView(CustomView):
    """The routes under `path`. A view without a `menu_group` has no menu item."""

    menu_group: MenuGroup | None = None
    menu_order = 0
    is_admin_only = False
    max_body_size: int | None = None
    """Replaces the server's request body limit under `path`, for signed-in staff."""

    def is_accessible(self, request: Request) -> bool:
        return not self.is_admin_only or get_staff(request).is_admin

    def is_active(self, request: Request) -> bool:
        return f"{request.url.path}/".startswith(f"/admin{self.path}/")

    async def index(self, request: Request) -> Response:
        """Has no route, unlike the library's; a subclass adds one with `@page_route("")`."""
        raise NotFoundError


def page_route(path: str, *methods: str) -> Callable[[HandlerT], HandlerT]:
    """The library's `route`, with the handler's type preserved. The default method is GET."""
    return cast(Callable[[HandlerT], HandlerT], route(path, list(methods)))


def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


def get_staff(request: Request) -> StaffUser:
    staff: StaffUser = request.state.staff
    return staff


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def get_account_url(account: Account) -> str:
    return f"/admin/accounts/{account.id}"


def get_return_url(request: Request, default_url: str) -> str:
    """Return the back office path in the `next` query parameter, without any host it names."""
    match = RETURN_URL_PATTERN.fullmatch(request.query_params.get("next", ""))
    return match["path"] if match else default_url


def open_read_session(request: Request) -> AsyncSession:
    return get_runtime(request).database.connect()


async def find_record(request: Request, model: type[TableT], key: object) -> TableT | None:
    """Return a detached copy of the row of `model` whose primary key is `key`."""
    async with open_read_session(request) as session:
        return await session.get(model, key)


async def load_record(request: Request, model: type[TableT], key: UUID | None = None) -> TableT:
    """Like `find_record`, but a missing row is a 404. `key` defaults to the path's `id`."""
    record = await find_record(request, model, key or request.path_params["id"])
    if record is None:
        raise NotFoundError
    return record


async def list_records(request: Request, statement: SelectOfScalar[TableT]) -> Sequence[TableT]:
    async with open_read_session(request) as session:
        return (await session.exec(statement)).all()


def read_query(request: Request, schema: type[SchemaT]) -> SchemaT:
    """Validate the non-empty query parameters."""
    values = {name: value for name, value in request.query_params.items() if value}
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        raise InvalidInputError from error


def render(
    request: Request, template: str, /, *, status_code: int = 200, **context: Any
) -> Response:
    templates: Jinja2Templates = request.app.state.templates
    context["flashed_messages"] = get_flashed_messages(request)
    return templates.TemplateResponse(request, template, context, status_code)


def redirect(url: str) -> RedirectResponse:
    return RedirectResponse(url, status_code=303)
