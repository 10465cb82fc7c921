from milepost.core.errors import AppError, ConflictError, RateLimitedError, UnprocessableError
from milepost.core.i18n import Text


class LinkMismatchError(AppError):
    code = "link_mismatch"
    message = Text(
        en="We could not link an account with those details. Check them, or call us for help.",
        es="No pudimos vincular una cuenta con esos datos. Revíselos o llámenos.",
    )


class LinkingLockedError(RateLimitedError):
    code = "linking_locked"
    message = Text(
        en="Linking is locked after too many tries. Try again in {minutes} min, or call us.",
        es="La vinculación se bloqueó por demasiados intentos. Espere {minutes} min o llámenos.",
    )


class ProgramNotLinkableError(ConflictError):
    code = "program_not_linkable"
    message = Text(
        en="A check-in account cannot be added as a second account. Call us for help.",
        es="Una cuenta de control presencial no se puede agregar como segunda cuenta. Llámenos.",
    )


class AccountNotLinkedError(ConflictError):
    code = "account_not_linked"
    message = Text(en="This account is not linked.", es="Esta cuenta no está vinculada.")


class WrongAccountStatusError(ConflictError):
    code = "wrong_account_status"
    message = Text(
        en="That cannot be done while the account's status is {status}.",
        es="No se puede hacer mientras el estado de la cuenta sea {status}.",
    )


class DeviceSerialRequiredError(UnprocessableError):
    code = "device_serial_required"
    field = "deviceSerial"
    message = Text(
        en="Enter the device's serial number.", es="Escriba el número de serie del dispositivo."
    )


class TermOrderError(UnprocessableError):
    code = "term_order"
    field = "endsOn"
    message = Text(
        en="The term cannot end before it starts.",
        es="El plazo no puede terminar antes de comenzar.",
    )
