"""The lines of a receipt, for its email and its PDF."""

from milepost.accounts.models import Account
from milepost.billing.models import Payment, PaymentKind, PaymentStatus
from milepost.core import pdf
from milepost.core.field_types import format_phone
from milepost.core.i18n import Language, Text, format_instant, format_money

RECEIPT_MIME = "application/pdf"
RECEIPT = Text(en="Receipt", es="Recibo")
PAYMENT_RECEIVED = Text(en="Payment received", es="Pago recibido")
PAYMENT_REFUNDED = Text(en="Payment refunded", es="Pago reembolsado")
FOOTER = Text(
    en="Keep this receipt for your records. Questions? Call {phone}.",
    es="Guarde este recibo. ¿Tiene preguntas? Llame al {phone}.",
)
PURPOSE_BY_KIND = {
    PaymentKind.balance: Text(en="Account balance", es="Saldo de la cuenta"),
    PaymentKind.autopay: Text(en="Account balance (autopay)", es="Saldo (pago automático)"),
    PaymentKind.unlock_code: Text(en="Unlock code", es="Código de desbloqueo"),
}


def describe_card(brand: str | None, last4: str | None) -> Text:
    return Text(en="{brand} ending {last4}", es="{brand} terminada en {last4}").format(
        brand=brand, last4=last4
    )


def describe_tender(payment: Payment) -> Text:
    if payment.method_id is not None:
        return describe_card(payment.card_brand, payment.card_last4)
    if payment.amount_cents == 0:
        return Text(en="No charge", es="Sin cargo")
    return Text(en="Cash", es="Efectivo")


def describe_balance(balance_cents: int) -> Text:
    amount = format_money(abs(balance_cents))
    if balance_cents < 0:
        return Text(en=f"{amount} credit", es=f"{amount} a favor")
    return Text(en=amount, es=amount)


def list_receipt_fields(
    account: Account, payment: Payment, language: Language
) -> list[tuple[str, str]]:
    fields: list[tuple[Text, Text | str]] = [
        (Text(en="Date", es="Fecha"), format_instant(payment.created_at, account.time_zone)),
        (Text(en="Account holder", es="Titular"), account.holder_name),
        (Text(en="Account", es="Cuenta"), payment.account_number),
        (Text(en="For", es="Concepto"), PURPOSE_BY_KIND[payment.kind]),
        (Text(en="Paid with", es="Forma de pago"), describe_tender(payment)),
        (Text(en="Confirmation", es="Confirmación"), payment.confirmation_number),
    ]
    if payment.refunded_at is not None:
        refund_time = format_instant(payment.refunded_at, account.time_zone)
        fields.append((Text(en="Refunded", es="Reembolsado"), refund_time))
    elif payment.balance_after_cents is not None:
        new_balance = describe_balance(payment.balance_after_cents)
        fields.append((Text(en="New balance", es="Nuevo saldo"), new_balance))
    return [
        (label.translate(language), value if isinstance(value, str) else value.translate(language))
        for label, value in fields
        if value
    ]


def get_receipt_filename(payment: Payment) -> str:
    return f"milepost-{payment.confirmation_number}.pdf"


def build_receipt(
    account: Account, payment: Payment, *, language: Language, help_phone: str
) -> pdf.Document:
    outcome = PAYMENT_REFUNDED if payment.status is PaymentStatus.refunded else PAYMENT_RECEIVED
    return pdf.Document(
        title=f"{RECEIPT.translate(language)} {payment.confirmation_number}",
        footer_text=FOOTER.format(phone=format_phone(help_phone)).translate(language),
        language=language,
        blocks=[
            pdf.Paragraph(outcome.translate(language)),
            pdf.Title(format_money(payment.amount_cents)),
            pdf.FieldList(list_receipt_fields(account, payment, language)),
        ],
    )
