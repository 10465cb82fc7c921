from milepost.core.i18n import Text
from milepost.notifications.models import Category, Notice
from milepost.profiles.models import ChangeRequest, ChangeRequestStatus, IdentityField

FIELD_NAMES = {
    IdentityField.legal_name: Text(en="name", es="nombre"),
    IdentityField.dob: Text(en="date of birth", es="fecha de nacimiento"),
}
APPROVED_TITLE = Text(en="Your profile change was approved", es="Se aprobó el cambio en su perfil")
APPROVED_BODY = Text(
    en="We updated your {field}, as you asked.", es="Actualizamos su {field}, como lo solicitó."
)
DECLINED_TITLE = Text(
    en="Your profile change was not approved", es="No se aprobó el cambio en su perfil"
)
DECLINED_BODY = Text(
    en="We could not change your {field}. Reason: {reason}",
    es="No pudimos cambiar su {field}. Motivo: {reason}",
)


def build_review_notice(request: ChangeRequest) -> Notice:
    is_approved = request.status is ChangeRequestStatus.approved
    body = APPROVED_BODY if is_approved else DECLINED_BODY
    return Notice(
        category=Category.account,
        title=APPROVED_TITLE if is_approved else DECLINED_TITLE,
        body=body.format(field=FIELD_NAMES[request.field], reason=request.decline_reason),
        link="/profile",
        deduplication_key=f"change-request:{request.id}",
    )
