"""Refusals. Each subclass names a stable `code` and a client-facing `message`."""

from collections.abc import Mapping
from typing import ClassVar

from milepost.core.i18n import Text


class AppError(Exception):
    """Keyword arguments fill the placeholders of `message`."""

    status_code: ClassVar[int] = 400
    code: ClassVar[str]
    message: Text
    field: ClassVar[str | None] = None
    """The wire name of the input that `message` is shown beside."""

    def __init__(self, **values: object) -> None:
        self.message = self.message.format(**values)
        self.fields: Mapping[str, Text] = {self.field: self.message} if self.field else {}
        super().__init__(self.code)


class UnauthenticatedError(AppError):
    status_code = 401
    code = "unauthenticated"
    message = Text(en="Sign in again to continue.", es="Vuelva a iniciar sesión para continuar.")


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"
    message = Text(en="We could not find that.", es="No pudimos encontrarlo.")


class ConflictError(AppError):
    status_code = 409


class UnprocessableError(AppError):
    status_code = 422


class InvalidInputError(UnprocessableError):
    code = "invalid_input"
    message = Text(
        en="Check what you entered and try again.",
        es="Revise los datos e inténtelo de nuevo.",
    )

    def __init__(self, fields: Mapping[str, Text] | None = None) -> None:
        super().__init__()
        self.fields = fields or {}


class BodyTooLargeError(AppError):
    status_code = 413
    code = "too_large"
    message = Text(
        en="That is too large to send. A file can be up to 10 MB.",
        es="Es demasiado grande para enviarlo. Un archivo puede tener hasta 10 MB.",
    )


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"
    message = Text(
        en="Too many tries. Try again in {minutes} min.",
        es="Demasiados intentos. Inténtelo de nuevo en {minutes} min.",
    )


class UnexpectedError(AppError):
    status_code = 500
    code = "unexpected"
    message = Text(
        en="Something went wrong on our side. Try again in a moment.",
        es="Algo falló de nuestro lado. Inténtelo de nuevo en un momento.",
    )


class UnavailableError(AppError):
    status_code = 503
    code = "unavailable"
    message = Text(
        en="We cannot do that right now. Try again in a moment.",
        es="No podemos hacerlo ahora. Inténtelo de nuevo en un momento.",
    )


class InvalidValueError(ValueError):
    """Raised by a Pydantic validator; `message` is shown beside the field."""

    def __init__(self, message: Text) -> None:
        super().__init__(message.en)
        self.message = message
