from milepost.core.errors import UnprocessableError
from milepost.core.i18n import Text


class PeriodOrderError(UnprocessableError):
    code = "period_order"
    field = "endsOn"
    message = Text(
        en="The end date cannot be before the start date.",
        es="La fecha final no puede ser anterior a la inicial.",
    )


class RecordTooLongError(UnprocessableError):
    code = "record_too_long"
    message = Text(
        en="That is too much for one PDF. Choose a shorter period.",
        es="Es demasiado para un solo PDF. Elija un período más corto.",
    )
