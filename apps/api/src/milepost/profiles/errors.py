from milepost.core.errors import ConflictError, UnprocessableError
from milepost.core.i18n import Text


class UnchangedValueError(UnprocessableError):
    code = "unchanged_value"
    message = Text(
        en="That is what we already have on file.", es="Ese es el dato que ya tenemos registrado."
    )


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
    message = Text(en="This request was already reviewed.", es="Esta solicitud ya fue revisada.")


class DeclineReasonRequiredError(UnprocessableError):
    code = "decline_reason_required"
    field = "reason"
    message = Text(en="Give the client a reason.", es="Indique el motivo al cliente.")
