"""A notice's title reaches the lock screen, so only its body names the document."""

from milepost.core.i18n import Text, build_text
from milepost.documents.models import Document
from milepost.notifications.models import Category, Notice

OTHER_TITLE = Text(en="Other document", es="Otro documento")


def build_accepted_notice(document: Document) -> Notice:
    return Notice(
        category=Category.account,
        title=Text(en="Document accepted", es="Documento aceptado"),
        body=Text(
            en="We accepted your document: {title} (reference {reference}).",
            es="Aceptamos su documento: {title} (referencia {reference}).",
        ).format(title=build_text(document.title, document.title_es), reference=document.reference),
        link=f"/documents?accountId={document.account_id}",
    )


def build_rejected_notice(document: Document) -> Notice:
    return Notice(
        category=Category.account,
        title=Text(en="Please send a document again", es="Vuelva a enviar un documento"),
        body=Text(
            en="We could not accept your document: {title}. {reason}",
            es="No pudimos aceptar su documento: {title}. {reason}",
        ).format(
            title=build_text(document.title, document.title_es), reason=document.reject_reason
        ),
        link=f"/documents?accountId={document.account_id}",
    )
