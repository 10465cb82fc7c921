from milepost.core.errors import ConflictError, UnprocessableError
from milepost.core.i18n import Text


class VisitNotAllowedError(ConflictError):
    code = "visit_not_allowed"
    message = Text(
        en="This account cannot book that visit right now.",
        es="Esta cuenta no puede programar esa cita en este momento.",
    )


class VisitAlreadyBookedError(ConflictError):
    code = "visit_already_booked"
    message = Text(
        en="That visit is already booked. You can reschedule it instead.",
        es="Esa cita ya está programada. Puede cambiarla de horario.",
    )


class VisitNotOpenError(ConflictError):
    code = "visit_not_open"
    message = Text(
        en="That visit is already over or canceled.",
        es="Esa cita ya terminó o fue cancelada.",
    )


class VisitNotStartedError(ConflictError):
    code = "visit_not_started"
    message = Text(en="That visit has not started yet.", es="Esa cita aún no ha comenzado.")


class TooLateToChangeError(ConflictError):
    code = "too_late_to_change"
    message = Text(
        en="With less than 24 hours to go, call {center} at {phone} to move or cancel this visit.",
        es="Faltan menos de 24 horas. Para cambiar o cancelar la cita, llame a {center}: {phone}.",
    )


class ServiceNotOfferedError(UnprocessableError):
    code = "service_not_offered"
    message = Text(
        en="{center} does not offer this service. Choose another center.",
        es="{center} no ofrece este servicio. Elija otro centro.",
    )


class ReminderEmailMissingError(UnprocessableError):
    code = "reminder_email_missing"
    field = "reminderChannels"
    message = Text(
        en="Add an email address to your profile to get reminders by email.",
        es="Agregue un correo a su perfil para recibir recordatorios por correo.",
    )


class ReminderPhoneMissingError(UnprocessableError):
    code = "reminder_phone_missing"
    field = "reminderChannels"
    message = Text(
        en="Add a phone number to your profile to get reminders by text or call.",
        es="Agregue un teléfono a su perfil para recibir recordatorios por mensaje o llamada.",
    )


class LockoutBeforeServiceError(UnprocessableError):
    code = "lockout_before_service"
    field = "lockoutOn"
    message = Text(
        en="The lockout date cannot be before the service date.",
        es="La fecha de bloqueo no puede ser anterior a la fecha de servicio.",
    )


class ServicePolicyMissingError(ConflictError):
    code = "service_policy_missing"
    message = Text(
        en="This account has service dates, but its program has no service interval to advance"
        " them by. Have an admin set the interval, then complete the visit.",
        es="Esta cuenta tiene fechas de servicio, pero su programa no tiene un intervalo para"
        " avanzarlas. Pida a un administrador que lo defina y luego complete la cita.",
    )
