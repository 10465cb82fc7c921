"""Turns each exception into the `{code, message, fields?}` response."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from procrastinate.exceptions import ConnectorException
from sqlalchemy import exc
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException

from milepost.core import errors
from milepost.core.i18n import Text, parse_accept_language
from milepost.core.schemas import ErrorBody
from milepost.gateways.errors import GatewayRejectedError, GatewayUnavailableError

logger = structlog.get_logger()

REQUIRED = Text(en="This is required.", es="Este dato es obligatorio.")
INVALID = Text(en="This is not valid.", es="Este dato no es válido.")
TOO_LONG = Text(en="Use at most {max_length} characters.", es="Use hasta {max_length} caracteres.")
TOO_SMALL = Text(en="The minimum is {ge}.", es="El mínimo es {ge}.")
TOO_LARGE = Text(en="The maximum is {le}.", es="El máximo es {le}.")
MESSAGE_BY_VALIDATION_TYPE = {
    "missing": REQUIRED,
    "string_too_long": TOO_LONG,
    "greater_than_equal": TOO_SMALL,
    "less_than_equal": TOO_LARGE,
}
DEPENDENCY_FAILURES = (
    exc.OperationalError,
    exc.TimeoutError,
    # `defer_job` bypasses SQLAlchemy, so its database errors are Procrastinate's.
    ConnectorException,
    GatewayUnavailableError,
    GatewayRejectedError,
)


def build_error_response(error: errors.AppError, request_headers: Headers) -> JSONResponse:
    language = parse_accept_language(request_headers.get("accept-language", ""))
    body = ErrorBody(
        code=error.code,
        message=error.message.translate(language),
        fields={name: text.translate(language) for name, text in error.fields.items()} or None,
    )
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code)


def describe_validation_error(detail: Mapping[str, Any]) -> Text:
    """Return the client-facing message for one item of `ValidationError.errors()`."""
    context = detail.get("ctx", {})
    if isinstance(context.get("error"), errors.InvalidValueError):
        message: Text = context["error"].message
        return message
    if detail["type"] == "string_too_short" and context["min_length"] == 1:
        return REQUIRED
    return MESSAGE_BY_VALIDATION_TYPE.get(detail["type"], INVALID).format(**context)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.AppError)
    async def handle_refusal(request: Request, error: errors.AppError) -> JSONResponse:
        return build_error_response(error, request.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        # The first item of "loc" is the request part: body, query, path or header.
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): describe_validation_error(
                detail
            )
            for detail in error.errors()
        }
        return build_error_response(errors.InvalidInputError(fields), request.headers)

    @app.exception_handler(exc.DataError)
    async def handle_unstorable_value(request: Request, _error: Exception) -> JSONResponse:
        """PostgreSQL refuses NUL characters and integers outside a column's range."""
        return build_error_response(errors.InvalidInputError(), request.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        refusal = errors.InvalidInputError() if error.status_code == 400 else errors.NotFoundError()
        response = build_error_response(refusal, request.headers)
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    async def handle_dependency_failure(request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_failed", exc_info=error)
        return build_error_response(errors.UnavailableError(), request.headers)

    for failure_type in DEPENDENCY_FAILURES:
        app.add_exception_handler(failure_type, handle_dependency_failure)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(errors.UnexpectedError(), request.headers)
