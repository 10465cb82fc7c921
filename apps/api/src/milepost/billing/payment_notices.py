"""What clients are told about payments, charges and unlock codes."""

from dataclasses import replace

from milepost.accounts.models import Account
from milepost.billing.ledger import describe_entry
from milepost.billing.models import FailureReason, LedgerEntry, Payment, PaymentKind, UnlockCode
from milepost.billing.receipts import (
    PAYMENT_RECEIVED,
    PAYMENT_REFUNDED,
    describe_balance,
    describe_tender,
    list_receipt_fields,
)
from milepost.core.i18n import Language, Text, format_date, format_instant, format_money
from milepost.notifications.models import Category, Notice

EXPLANATION_BY_FAILURE = {
    FailureReason.insufficient_funds: Text(
        en="The card did not have enough funds.", es="La tarjeta no tenía fondos suficientes."
    ),
    FailureReason.card_declined: Text(en="The bank declined it.", es="El banco lo rechazó."),
    FailureReason.card_expired: Text(en="The card has expired.", es="La tarjeta venció."),
    FailureReason.card_blocked: Text(
        en="The bank no longer accepts this card.", es="El banco ya no acepta esta tarjeta."
    ),
    FailureReason.processor_error: Text(
        en="The card could not be processed.", es="No se pudo procesar la tarjeta."
    ),
}


def build_payment_notice(payment: Payment, title: Text, body: Text, **values: object) -> Notice:
    return Notice(
        category=Category.billing,
        title=title,
        body=body.format(
            amount=format_money(payment.amount_cents),
            tender=describe_tender(payment),
            account=payment.account_number,
            **values,
        ),
        link=f"/receipts/{payment.id}?accountId={payment.account_id}",
    )


def build_receipt_notice(account: Account, payment: Payment) -> Notice:
    def join_fields(language: Language) -> str:
        fields = list_receipt_fields(account, payment, language)
        return "\n".join(f"{label}: {value}" for label, value in fields)

    notice = build_payment_notice(
        payment,
        PAYMENT_RECEIVED,
        Text(
            en="We received your payment of {amount}. Thank you.\n\n{fields}",
            es="Recibimos su pago de {amount}. Gracias.\n\n{fields}",
        ),
        fields=Text(en=join_fields(Language.en), es=join_fields(Language.es)),
    )
    return replace(notice, deduplication_key=f"receipt:{payment.id}")


def build_failure_notice(payment: Payment) -> Notice:
    if payment.kind is PaymentKind.autopay:
        title = Text(en="Autopay did not go through", es="El pago automático no se completó")
    else:
        title = Text(en="Payment did not go through", es="El pago no se completó")
    return build_payment_notice(
        payment,
        title,
        Text(
            en="Your payment of {amount} with {tender} for account {account} did not go through."
            " {explanation} You were not charged. You can pay with another card in the app.",
            es="Su pago de {amount} con {tender} para la cuenta {account} no se completó."
            " {explanation} No se le cobró. Puede pagar con otra tarjeta en la app.",
        ),
        explanation=EXPLANATION_BY_FAILURE[payment.failure_reason or FailureReason.card_declined],
    )


def build_refund_notice(payment: Payment) -> Notice:
    if payment.kind is PaymentKind.unlock_code:
        effect = Text(
            en="No unlock code from this payment is valid.",
            es="Ningún código de desbloqueo de este pago es válido.",
        )
    else:
        effect = Text(
            en="The amount was added back to your balance.",
            es="El monto se sumó de nuevo a su saldo.",
        )
    return build_payment_notice(
        payment,
        PAYMENT_REFUNDED,
        Text(
            en="We refunded your payment of {amount} ({tender}) for account {account}. {effect}",
            es="Reembolsamos su pago de {amount} ({tender}) de la cuenta {account}. {effect}",
        ),
        effect=effect,
    )


def build_code_failure_notice(payment: Payment) -> Notice:
    if payment.amount_cents > 0:
        body = Text(
            en="We could not get an unlock code for account {account}, so we are refunding"
            " {amount}. Call us and we will help you.",
            es="No pudimos obtener un código de desbloqueo para la cuenta {account}, por lo que le"
            " reembolsaremos {amount}. Llámenos y le ayudaremos.",
        )
    else:
        body = Text(
            en="We could not get an unlock code for account {account}. Call us and we will help.",
            es="No pudimos obtener un código de desbloqueo para la cuenta {account}. Llámenos y le"
            " ayudaremos.",
        )
    title = Text(en="We could not complete your order", es="No pudimos completar su pedido")
    return build_payment_notice(payment, title, body)


def build_code_ready_notice(account: Account, unlock_code: UnlockCode) -> Notice:
    return Notice(
        category=Category.billing,
        title=Text(en="Your order is ready", es="Su pedido está listo"),
        body=Text(
            en="Your unlock code is in the app. It is valid until {time}.",
            es="Su código de desbloqueo está en la app. Es válido hasta el {time}.",
        ).format(time=format_instant(unlock_code.expires_at, account.time_zone)),
        link=f"/unlock-code?accountId={account.id}",
    )


def build_bill_notice(account: Account, entry: LedgerEntry) -> Notice:
    """Explain a charge or a credit that the client did not start."""
    if entry.amount_cents > 0:
        title = Text(en="New charge on your account", es="Nuevo cargo en su cuenta")
    else:
        title = Text(en="Credit on your account", es="Crédito en su cuenta")
    return Notice(
        category=Category.billing,
        title=title,
        body=Text(
            en="{description}, {date}: {amount}. The balance of account {account} is {balance}.",
            es="{description}, {date}: {amount}. El saldo de la cuenta {account} es {balance}.",
        ).format(
            description=describe_entry(entry),
            date=format_date(entry.posted_on),
            amount=format_money(abs(entry.amount_cents)),
            account=account.account_number,
            balance=describe_balance(account.balance_cents),
        ),
        link=f"/balance?accountId={account.id}",
        deduplication_key=f"ledger-entry:{entry.id}",
    )
