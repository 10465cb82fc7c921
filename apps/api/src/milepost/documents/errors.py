from milepost.core.errors import AppError, ConflictError, UnprocessableError
from milepost.core.i18n import Text


class UnsupportedFileError(AppError):
    status_code = 415
    code = "unsupported_file"
    message = Text(
        en="Send a JPEG, PNG or HEIC photo, or a PDF.",
        es="Envíe una foto JPEG, PNG o HEIC, o un PDF.",
    )


class UnreadableFileError(UnprocessableError):
    code = "unreadable_file"
    message = Text(
        en="That file is damaged and will not open. Save it again or take a photo.",
        es="El archivo está dañado y no se abre. Guárdelo de nuevo o tome una foto.",
    )


class PasswordProtectedFileError(UnprocessableError):
    code = "password_protected"
    message = Text(
        en="That PDF needs a password, so staff cannot open it. Send a copy without one, "
        "or a photo.",
        es="Ese PDF pide contraseña y el personal no puede abrirlo. Envíe una copia sin "
        "contraseña o una foto.",
    )


class TooManyPixelsError(UnprocessableError):
    code = "too_many_pixels"
    message = Text(
        en="That picture is over {megapixels} megapixels. Send a smaller one.",
        es="La imagen supera los {megapixels} megapíxeles. Envíe una más pequeña.",
    )


class UnknownDocumentTypeError(UnprocessableError):
    code = "unknown_document_type"
    field = "docType"
    message = Text(
        en="Your program does not ask for that document. Send it as “Other document”.",
        es="Su programa no pide ese documento. Envíelo como «Otro documento».",
    )


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
    message = Text(
        en="That document has already been reviewed.", es="Ese documento ya fue revisado."
    )


class MissingRejectReasonError(UnprocessableError):
    code = "missing_reject_reason"
    field = "reason"
    message = Text(
        en="Give the client a reason of up to {max_length} characters.",
        es="Indique al cliente un motivo de hasta {max_length} caracteres.",
    )


class ReservedDocumentTypeError(UnprocessableError):
    code = "reserved_document_type"
    field = "key"
    message = Text(
        en="Every program already has the type “other”. Choose another key.",
        es="Todos los programas ya tienen el tipo “other”. Elija otra clave.",
    )
