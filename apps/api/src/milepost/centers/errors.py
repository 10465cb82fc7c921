from milepost.core.errors import ConflictError, UnprocessableError
from milepost.core.i18n import Text


class SlotJustTakenError(ConflictError):
    code = "slot_just_taken"
    message = Text(
        en="Sorry, slot just taken. Choose another time.",
        es="Lo sentimos, ese horario acaba de ocuparse. Elija otro.",
    )


class SlotTooSoonError(ConflictError):
    code = "slot_too_soon"
    message = Text(
        en="Choose a time that is more than 2 hours from now.",
        es="Elija un horario con más de 2 horas de anticipación.",
    )


class SlotClosedError(ConflictError):
    code = "slot_closed"
    message = Text(
        en="That time is no longer offered. Choose another time.",
        es="Ese horario ya no está disponible. Elija otro.",
    )


class OverlappingTemplatesError(UnprocessableError):
    code = "overlapping_templates"
    message = Text(
        en="Two opening periods overlap on the same day.",
        es="Dos horarios de atención se superponen el mismo día.",
    )
