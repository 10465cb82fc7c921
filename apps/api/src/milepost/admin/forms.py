"""Every change that staff make is a form: validated, applied once, and audited."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import KW_ONLY, dataclass, field
from typing import Any
from uuid import UUID, uuid4

import structlog
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import DataError
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.flash import flash

from milepost.accounts.models import Account
from milepost.admin.audit.models import AuditEntry
from milepost.admin.audit.service import record_event
from milepost.admin.errors import get_staff_message
from milepost.admin.fields import FormField, read_values
from milepost.admin.pages import (
    HandlerT,
    SchemaT,
    get_account_url,
    get_return_url,
    get_runtime,
    page_route,
    redirect,
    render,
)
from milepost.admin.rows import RowList
from milepost.core.error_handlers import DEPENDENCY_FAILURES, describe_validation_error
from milepost.core.errors import AppError, InvalidInputError, UnavailableError
from milepost.core.schemas import Schema

logger = structlog.get_logger()

REFUSALS: tuple[type[Exception], ...] = (AppError, ValidationError, DataError, *DEPENDENCY_FAILURES)
"""The exceptions after which a form is shown again, with its input."""


@dataclass(frozen=True, kw_only=True)
class Form:
    title: str
    account: Account | None = None
    """The form names this account, is audited under it, and by default returns to its page."""
    subtitle: str | None = None
    description: str | None = None
    warning: str | None = None
    fields: Sequence[FormField] = ()
    row_list: RowList | None = None
    initial: Mapping[str, Any] = field(default_factory=dict)
    fixed_values: Mapping[str, Any] = field(default_factory=dict)
    """Values for the schema that have no input."""
    submit_label: str = "Save"
    is_destructive: bool = False
    is_wide: bool = False
    return_url: str | None = None
    template: str = "form.html"
    context: Mapping[str, Any] = field(default_factory=dict)

    def get_return_url(self, request: Request) -> str:
        """Return the target of Cancel and of a success."""
        default_url = get_account_url(self.account) if self.account else "/admin/"
        return get_return_url(request, self.return_url or default_url)


@dataclass(frozen=True)
class Change:
    """What a submitted form did. `summary` is both the audit entry and the confirmation."""

    action: str
    summary: str
    _: KW_ONLY
    created_account: Account | None = None
    """The account to audit under, for a form that had none yet."""
    redirect_url: str | None = None


@dataclass
class FormState:
    form: Form
    values: Mapping[str, Any] = field(default_factory=dict)

    def validate(self, schema: type[SchemaT]) -> SchemaT:
        return schema.model_validate(self.values)

    def render(self, request: Request, **context: Any) -> Response:
        defaults = {
            "title": self.form.title,
            "form": self.form,
            "values": self.values,
            "errors": {},
            "return_url": self.form.get_return_url(request),
        }
        return render(request, self.form.template, **{**defaults, **self.form.context, **context})

    def render_refusal(self, request: Request, error: Exception, **context: Any) -> Response:
        """Show each message beside its input, and the remaining ones above the form."""
        refusal = convert_to_refusal(error)
        names = {form_field.name: form_field.name for form_field in self.form.fields}
        names |= {to_camel(name): name for name in names}
        errors: dict[str, str] = {}
        form_errors = [] if refusal.fields else [get_staff_message(refusal.message)]
        for path, text in refusal.fields.items():
            message = get_staff_message(text)
            name = names.get(path.partition(".")[0])
            errors[name or path] = message
            if name is None and message not in form_errors:
                form_errors.append(message)
        return self.render(
            request,
            status_code=refusal.status_code,
            errors=errors,
            form_errors=form_errors,
            **context,
        )


def convert_to_refusal(error: Exception) -> AppError:
    if isinstance(error, AppError):
        return error
    if isinstance(error, ValidationError):
        return InvalidInputError(
            {
                ".".join(map(str, detail["loc"])): describe_validation_error(detail)
                for detail in error.errors()
            }
        )
    if isinstance(error, DataError):
        return InvalidInputError()
    logger.error("dependency_failed", exc_info=error)
    return UnavailableError()


def form_route(path: str) -> Callable[[HandlerT], HandlerT]:
    return page_route(path, "GET", "POST")


async def read_form(request: Request, form: Form) -> FormState:
    form_data = await request.form()
    values = read_values(form_data, form.fields)
    if form.row_list:
        values |= form.row_list.read_rows(form_data)
    return FormState(form, {**values, **form.fixed_values})


async def get_request_id(request: Request) -> UUID:
    """Return the id that was generated when the submitted form was shown."""
    try:
        return UUID(str((await request.form()).get("request_id")))
    except ValueError as error:
        raise InvalidInputError from error


async def find_earlier_submission(session: AsyncSession, request_id: UUID) -> AuditEntry | None:
    """A concurrent request with the same `request_id` waits here until the first one ends."""
    lock_key = func.hashtextextended(str(request_id), 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    return await session.get(AuditEntry, request_id)


def leave_form(request: Request, url: str) -> Response:
    """Only name `url` to the dialog's script, whose fetch would use up the flash message."""
    if "x-form-dialog" in request.headers:
        return Response(status_code=204, headers={"Location": url})
    return redirect(url)


async def handle_form(
    request: Request,
    form: Form,
    schema: type[SchemaT],
    submit: Callable[[AsyncSession, SchemaT], Awaitable[Change]],
) -> Response:
    """Show `form` on GET. On POST, run `submit` and audit it in one transaction.

    The audit entry takes the form's request id as its key, so a repeated POST changes nothing.
    """
    if request.method != "POST":
        return FormState(form, form.initial).render(request)
    state = await read_form(request, form)
    return_url = form.get_return_url(request)
    request_id = uuid4()
    try:
        request_id = await get_request_id(request)
        async with get_runtime(request).database.begin() as session:
            if entry := await find_earlier_submission(session, request_id):
                flash(request, f"This form was already sent. {entry.summary}", "info")
                return leave_form(request, return_url)
            change = await submit(session, state.validate(schema))
            account = form.account or change.created_account
            record_event(
                session,
                request,
                change.action,
                change.summary,
                account_id=account.id if account else None,
                entry_id=request_id,
            )
    except REFUSALS as error:
        # The id is kept, since a lost connection leaves the outcome of the commit unknown.
        return state.render_refusal(request, error, request_id=request_id)
    flash(request, change.summary, "success")
    return leave_form(request, change.redirect_url or return_url)


async def handle_confirmation(
    request: Request,
    form: Form,
    change: Change,
    apply_change: Callable[[AsyncSession], Awaitable[object]],
) -> Response:
    """`handle_form` for a `form` without inputs, whose `change` is known beforehand."""

    async def submit(session: AsyncSession, _data: Schema) -> Change:
        await apply_change(session)
        return change

    return await handle_form(request, form, Schema, submit)
