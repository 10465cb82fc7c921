"""The autopay authorization, and what clients are told about autopay."""

from uuid import UUID

from milepost.accounts.models import Account
from milepost.billing.models import (
    MIN_PAYMENT_CENTS,
    Autopay,
    AutopayAuthorization,
    PaymentMethod,
)
from milepost.billing.receipts import describe_card
from milepost.billing.schemas import AutopayRead
from milepost.core.i18n import Text, format_date, format_instant, format_money
from milepost.notifications.models import Category, Notice

# Increase it with every change to AUTHORIZATION_TEXT.
AUTHORIZATION_VERSION = 1
AUTHORIZATION_TEXT = Text(
    en="I authorize Milepost to charge the card I chose, once a month on the day I chose, for"
    " this account's balance: from {minimum} up to my limit. I get a notice 10 days before each"
    " charge; if the first is sooner, my copy of this authorization is the notice. I can change or"
    " turn off autopay in the app at any time before a charge. It ends when the account closes.",
    es="Autorizo a Milepost a cobrar el saldo de esta cuenta a la tarjeta que elegí, una vez al mes"
    " en el día que elegí: desde {minimum} hasta mi límite. Recibiré un aviso 10 días antes de"
    " cada cobro; si el primero ocurre antes, mi copia de esta autorización es el aviso. Puedo"
    " cambiar o desactivar el pago automático en la app en cualquier momento antes de un cobro."
    " Termina al cerrarse la cuenta.",
).format(minimum=format_money(MIN_PAYMENT_CENTS))


def build_notice(
    account_id: UUID,
    title: Text,
    body: Text,
    *,
    preview: Text | None = None,
    deduplication_key: str | None = None,
) -> Notice:
    return Notice(
        category=Category.billing,
        title=title,
        body=body,
        preview=preview,
        link=f"/autopay?accountId={account_id}",
        deduplication_key=deduplication_key,
    )


def describe_next_run(autopay: AutopayRead, card: Text) -> Text:
    if autopay.next_run_on is None:
        raise ValueError("autopay.next_run_on must be set")
    if autopay.next_amount_cents:
        template = Text(
            en="On {date}, autopay will charge {card} about {amount}, and at most {limit}.",
            es="El {date}, el pago automático cobrará cerca de {amount} a {card}, y como máximo"
            " {limit}.",
        )
    else:
        template = Text(
            en="On {date}, autopay will charge {card} for any balance, up to {limit}. We expect"
            " nothing to be due.",
            es="El {date}, el pago automático cobrará cualquier saldo a {card}, hasta {limit}. No"
            " esperamos que haya saldo por pagar.",
        )
    return template.format(
        date=format_date(autopay.next_run_on),
        card=card,
        amount=format_money(autopay.next_amount_cents or 0),
        limit=format_money(autopay.limit_cents),
    )


def build_authorization_notice(
    account: Account, authorization: AutopayAuthorization, autopay: AutopayRead
) -> Notice:
    card = describe_card(authorization.card_brand, authorization.card_last4)
    next_run = describe_next_run(autopay, card)
    body = Text(
        en="{next_run}\n\nYour authorization of {time}:\n{agreement}\n\nAccount: {account}\n"
        "Card: {card}\nDay of the month: {day}\nAmount: {minimum} to {limit}",
        es="{next_run}\n\nSu autorización del {time}:\n{agreement}\n\nCuenta: {account}\n"
        "Tarjeta: {card}\nDía del mes: {day}\nMonto: de {minimum} a {limit}",
    ).format(
        next_run=next_run,
        time=format_instant(authorization.created_at, account.time_zone),
        agreement=authorization.agreement_text,
        account=account.account_number,
        card=card,
        day=authorization.day_of_month,
        minimum=format_money(authorization.min_cents),
        limit=format_money(authorization.limit_cents),
    )
    title = Text(en="Your autopay authorization", es="Su autorización de pago automático")
    return build_notice(account.id, title, body, preview=next_run)


def build_upcoming_notice(account: Account, method: PaymentMethod, autopay: AutopayRead) -> Notice:
    next_run = describe_next_run(autopay, describe_card(method.brand, method.last4))
    body = Text(
        en="{next_run} This is for account {account}. You can change or turn off autopay in the"
        " app before then.",
        es="{next_run} Corresponde a la cuenta {account}. Puede cambiar o desactivar el pago"
        " automático en la app antes de esa fecha.",
    ).format(next_run=next_run, account=account.account_number)
    title = Text(en="Autopay is coming up", es="Se acerca su pago automático")
    return build_notice(account.id, title, body, preview=next_run)


def build_expiry_notice(autopay: Autopay, method: PaymentMethod) -> Notice:
    body = Text(
        en="{card} is valid through {date}. Choose another card so that autopay keeps working.",
        es="{card} es válida hasta el {date}. Elija otra tarjeta para que el pago automático siga"
        " funcionando.",
    ).format(card=describe_card(method.brand, method.last4), date=format_date(method.last_valid_on))
    title = Text(en="Your autopay card expires soon", es="Su tarjeta vence pronto")
    deduplication_key = f"card-expiry:{method.id}:{autopay.account_id}"
    return build_notice(autopay.account_id, title, body, deduplication_key=deduplication_key)


def build_stopped_notice(account: Account) -> Notice:
    body = Text(
        en="Autopay is off for account {account}. We will start no more automatic payments.",
        es="El pago automático de la cuenta {account} está desactivado. No iniciaremos más cobros"
        " automáticos.",
    ).format(account=account.account_number)
    title = Text(en="Autopay is off", es="Pago automático desactivado")
    return build_notice(account.id, title, body)


def build_disabled_notice(account: Account, failure_count: int) -> Notice:
    body = Text(
        en="We turned off autopay for account {account} after {count} payments in a row did not go"
        " through. Pay your balance in the app, then turn it on again with a working card.",
        es="Desactivamos el pago automático de la cuenta {account} porque {count} pagos seguidos no"
        " se completaron. Pague su saldo en la app y vuelva a activarlo con una tarjeta válida.",
    ).format(account=account.account_number, count=failure_count)
    title = Text(en="Autopay was turned off", es="Se desactivó el pago automático")
    return build_notice(account.id, title, body)
