from milepost.core.errors import AppError, ConflictError, RateLimitedError, UnprocessableError
from milepost.core.i18n import Text


class WrongCredentialsError(AppError):
    code = "wrong_credentials"
    message = Text(
        en="That email and password do not match. Try again, or reset your password.",
        es="El correo y la contraseña no coinciden. Revíselos o restablezca su contraseña.",
    )


class WrongPasswordError(AppError):
    code = "wrong_password"
    field = "password"
    message = Text(en="That is not your password.", es="Esa no es su contraseña.")


class WrongCodeError(AppError):
    code = "wrong_code"
    field = "code"
    message = Text(
        en="That code is wrong or has expired. Check it, or ask for a new one.",
        es="El código es incorrecto o ya venció. Revíselo o pida uno nuevo.",
    )


class CodesLockedError(RateLimitedError):
    code = "codes_locked"
    message = Text(
        en="Too many wrong codes. Try again in {minutes} min, or sign in with your password.",
        es="Demasiados códigos incorrectos. Espere {minutes} min o entre con su contraseña.",
    )


class WeakPasswordError(UnprocessableError):
    code = "weak_password"
    field = "newPassword"
    message = Text(
        en="That password is too common. Try a few unrelated words.",
        es="Esa contraseña es muy común. Pruebe con varias palabras sin relación.",
    )


class UserNotFoundError(ConflictError):
    code = "user_not_found"
    message = Text(
        en="This is new to us. Have you signed in another way before?",
        es="No tenemos registro de ese dato. ¿Ha iniciado sesión antes de otra forma?",
    )


class DobRequiredError(AppError):
    code = "dob_required"
    message = Text(
        en="It has been a while. Enter your date of birth to confirm it is you.",
        es="Ha pasado un tiempo. Escriba su fecha de nacimiento para confirmar que es usted.",
    )


class WrongDobError(AppError):
    code = "wrong_dob"
    field = "dob"
    message = Text(
        en="That is not the date of birth we have on file.",
        es="Esa no es la fecha de nacimiento que tenemos registrada.",
    )


class ReauthenticationRequiredError(AppError):
    status_code = 403
    code = "reauthentication_required"
    message = Text(
        en="Confirm it is you before making this change.",
        es="Confirme que es usted antes de hacer este cambio.",
    )


class ContactInUseError(ConflictError):
    code = "contact_in_use"
    message = Text(
        en="That already belongs to another sign-in. Sign in with it, or call us for help.",
        es="Ese dato ya está registrado con otro acceso. Úselo para iniciar sesión o llámenos.",
    )
