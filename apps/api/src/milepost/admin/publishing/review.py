"""A form that shows its effect on clients before it is applied."""

from collections.abc import Awaitable, Callable
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.forms import REFUSALS, Change, Form, get_request_id, handle_form, read_form
from milepost.admin.pages import SchemaT, open_read_session


async def handle_reviewed_form(
    request: Request,
    form: Form,
    schema: type[SchemaT],
    *,
    review: Callable[[AsyncSession, SchemaT], Awaitable[dict[str, Any]]],
    submit: Callable[[AsyncSession, SchemaT], Awaitable[Change]],
) -> Response:
    """`form.template` extends reviewed_form.html and gets the result of `review` as `review`.

    Every step keeps the first request id, so going back and confirming again changes nothing.
    """
    step = (await request.form()).get("step")
    if request.method != "POST" or step == "confirm":
        return await handle_form(request, form, schema, submit)
    state = await read_form(request, form)
    request_id = await get_request_id(request)
    if step == "edit":
        return state.render(request, request_id=request_id)
    try:
        async with open_read_session(request) as session:
            review_context = await review(session, state.validate(schema))
    except REFUSALS as error:
        return state.render_refusal(request, error, request_id=request_id)
    return state.render(request, request_id=request_id, review=review_context)
