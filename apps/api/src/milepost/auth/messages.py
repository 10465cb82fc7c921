from milepost.core.i18n import Text
from milepost.notifications.models import Category, Notice

CODE_SUBJECT = Text(en="Your Milepost sign-in code", es="Su código de acceso de Milepost")
CODE_BODY = Text(
    en="{code} is your Milepost code. It expires in 10 minutes. Do not share it.",
    es="{code} es su código de Milepost. Vence en 10 minutos. No lo comparta.",
)
SECURITY_BODY = Text(
    en="{title}. If this was not you, call us right away.",
    es="{title}. Si no fue usted, llámenos de inmediato.",
)


def build_security_notice(title: Text) -> Notice:
    body = SECURITY_BODY.format(title=title)
    return Notice(category=Category.account, title=title, body=body, preview=body, link="/profile")


PASSWORD_CHANGED = build_security_notice(
    Text(en="Your password was changed", es="Se cambió su contraseña")
)
EMAIL_CHANGED = build_security_notice(
    Text(en="Your sign-in email was updated", es="Se actualizó su correo de acceso")
)
PHONE_CHANGED = build_security_notice(
    Text(en="Your sign-in phone number was updated", es="Se actualizó su teléfono de acceso")
)
