from milepost.core.errors import ConflictError
from milepost.core.i18n import Text


class EnrollmentIncompleteError(ConflictError):
    code = "enrollment_incomplete"
    message = Text(en="Still missing: {items}.", es="Aún falta: {items}.")


class IdentityLockedError(ConflictError):
    code = "identity_locked"
    message = Text(
        en="To change your name or date of birth, send a request from your profile.",
        es="Para cambiar su nombre o fecha de nacimiento, envíe una solicitud desde su perfil.",
    )
