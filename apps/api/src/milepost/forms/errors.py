from milepost.core.errors import ConflictError
from milepost.core.i18n import Text


class FormChangedError(ConflictError):
    code = "form_changed"
    message = Text(
        en="This form was just updated. Read it again before you send it.",
        es="Este formulario acaba de cambiar. Léalo de nuevo antes de enviarlo.",
    )


class AlreadySubmittedError(ConflictError):
    code = "already_submitted"
    message = Text(
        en="You already sent this form. To change an answer, send us a note.",
        es="Ya envió este formulario. Para cambiar una respuesta, envíenos una nota.",
    )
