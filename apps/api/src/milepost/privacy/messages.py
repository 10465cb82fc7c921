from milepost.core.i18n import Text, format_date
from milepost.notifications.models import Category, Notice
from milepost.privacy.schemas import DeletionSummary, RetentionReason

REQUESTED_TITLE = Text(
    en="We received your deletion request", es="Recibimos su solicitud de eliminación"
)
ERASURE_DATE = Text(
    en="We will erase your data on {date}. To keep it, sign in to the app before then.",
    es="Borraremos sus datos el {date}. Para conservarlos, inicie sesión en la app antes.",
)
IMMEDIATE_EFFECTS = Text(
    en="Every phone is signed out, autopay is off and your saved cards are removed.",
    es="Se cerró la sesión en todos los teléfonos, se desactivó el pago automático y se quitaron"
    " sus tarjetas.",
)
RETENTION_BY_REASON = {
    RetentionReason.supervision: Text(
        en="Your account ending {suffix} is still under supervision. The law requires us to keep"
        " its records until it closes. Its visits and payments are still due.",
        es="Su cuenta terminada en {suffix} sigue bajo supervisión. La ley nos exige conservar sus"
        " registros hasta que se cierre. Aún debe cumplir con sus citas y pagos.",
    ),
    RetentionReason.unsettled_balance: Text(
        en="Your account ending {suffix} has a balance. We keep its records until it is settled.",
        es="Su cuenta terminada en {suffix} tiene saldo. Conservamos sus registros hasta que se"
        " liquide.",
    ),
}
PAYMENT_RECORDS = Text(
    en="Charges and payments stay in our books, as tax law requires. Once an account is closed"
    " and settled, they no longer carry your name.",
    es="Los cargos y pagos quedan en nuestra contabilidad, como exige la ley fiscal. Cuando la"
    " cuenta está cerrada y liquidada, ya no llevan su nombre.",
)
WITHDRAWN = Notice(
    category=Category.account,
    title=Text(
        en="Your deletion request was withdrawn", es="Se retiró su solicitud de eliminación"
    ),
    body=Text(
        en="We will keep your data. Add your card and turn on autopay again if you used them.",
        es="Conservaremos sus datos. Si usaba una tarjeta o el pago automático, vuelva a"
        " configurarlos.",
    ),
    link="/payments",
)


def describe_deletion(summary: DeletionSummary) -> list[Text]:
    return [
        ERASURE_DATE.format(date=format_date(summary.erases_on)),
        IMMEDIATE_EFFECTS,
        *(
            RETENTION_BY_REASON[account.reason].format(suffix=account.account_number[-4:])
            for account in summary.retained_accounts
        ),
        *([PAYMENT_RECORDS] if summary.has_payment_records else []),
    ]


def build_requested_notice(summary: DeletionSummary) -> Notice:
    paragraphs = describe_deletion(summary)
    return Notice(
        category=Category.account,
        title=REQUESTED_TITLE,
        body=Text(
            en="\n\n".join(paragraph.en for paragraph in paragraphs),
            es="\n\n".join(paragraph.es for paragraph in paragraphs),
        ),
        preview=paragraphs[0],
        link="/delete-account",
    )
