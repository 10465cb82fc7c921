"""The wording of the public deletion page, by the name that its template uses."""

from milepost.core.i18n import Text

LABELS = {
    "title": Text(en="Delete your Milepost data", es="Elimine sus datos de Milepost"),
    "intro": Text(
        en="You do not need the app. We will send a code to confirm that it is you.",
        es="No necesita la app. Le enviaremos un código para confirmar que es usted.",
    ),
    "contact": Text(
        en="Email or phone number you sign in with", es="Correo o teléfono con el que inicia sesión"
    ),
    "send_code": Text(en="Send code", es="Enviar código"),
    "code_title": Text(en="Enter your code", es="Escriba su código"),
    "code_sent": Text(en="We sent a 6-digit code to", es="Enviamos un código de 6 dígitos a"),
    "code": Text(en="Code", es="Código"),
    "dob": Text(en="Date of birth", es="Fecha de nacimiento"),
    "confirm": Text(en="Request deletion", es="Solicitar la eliminación"),
    "start_over": Text(en="Start over", es="Empezar de nuevo"),
    "help": Text(en="Need help? Call", es="¿Necesita ayuda? Llame al"),
    "other_language": Text(en="Español", es="English"),
}
EFFECTS = [
    (
        Text(en="Right away", es="De inmediato"),
        Text(
            en="Every phone is signed out, autopay stops and your saved cards are removed.",
            es="Se cierra la sesión en todos los teléfonos, se detiene el pago automático y se"
            " quitan sus tarjetas.",
        ),
    ),
    (
        Text(en="After 30 days", es="A los 30 días"),
        Text(
            en="Your sign-in, profile, messages, notes and documents are erased. Sign in to the"
            " app before then to withdraw the request.",
            es="Se borran su acceso, perfil, mensajes, notas y documentos. Inicie sesión en la app"
            " antes para retirar la solicitud.",
        ),
    ),
    (
        Text(en="What we must keep", es="Lo que debemos conservar"),
        Text(
            en="The records of an account that is under supervision or has a balance, until it is"
            " closed and settled. After that, only its charges and payments, without your name.",
            es="Los registros de una cuenta bajo supervisión o con saldo, hasta que esté cerrada y"
            " liquidada. Después, solo sus cargos y pagos, sin su nombre.",
        ),
    ),
]
INVALID_CONTACT = Text(
    en="Enter an email address or a 10-digit US phone number.",
    es="Escriba un correo electrónico o un teléfono de EE. UU. de 10 dígitos.",
)
NO_USER_TITLE = Text(en="We found no sign-in", es="No encontramos ningún acceso")
NO_USER = Text(
    en="Nobody signs in with that. If you used another email or phone number, start over with it.",
    es="Nadie inicia sesión con ese dato. Si usaba otro correo o teléfono, empiece de nuevo.",
)
