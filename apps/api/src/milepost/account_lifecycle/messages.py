from datetime import date

from milepost.accounts.models import Account
from milepost.billing.receipts import describe_balance
from milepost.core.i18n import Text, format_date
from milepost.notifications.models import Category, Notice


def build_account_notice(account: Account, *, title: Text, body: Text) -> Notice:
    return Notice(
        category=Category.account,
        title=title,
        body=body.format(
            number=account.account_number, balance=describe_balance(account.balance_cents)
        ),
        link=f"/home?accountId={account.id}",
    )


def build_linked_notice(account: Account) -> Notice:
    body = Text(
        en="Your account ending {suffix} was linked in the app. If this was not you, call us.",
        es="Su cuenta terminada en {suffix} se vinculó en la app. Si no fue usted, llámenos.",
    ).format(suffix=account.account_number[-4:])
    title = Text(en="Your account was linked", es="Su cuenta fue vinculada")
    return Notice(category=Category.account, title=title, body=body, preview=body)


def build_unlinked_notice(account: Account) -> Notice:
    return build_account_notice(
        account,
        title=Text(en="An account was removed from your sign-in", es="Se desvinculó una cuenta"),
        body=Text(
            en="Account {number} is no longer in your app, and its autopay is off.",
            es="La cuenta {number} ya no está en su app y su pago automático se desactivó.",
        ),
    )


def build_activated_notice(account: Account) -> Notice:
    return build_account_notice(
        account,
        title=Text(en="Your account is active", es="Su cuenta está activa"),
        body=Text(
            en="Account {number} is active. Your balance is {balance}.",
            es="La cuenta {number} está activa. Su saldo es de {balance}.",
        ),
    )


def build_suspended_notice(account: Account) -> Notice:
    return build_account_notice(
        account,
        title=Text(en="Your account is suspended", es="Su cuenta está suspendida"),
        body=Text(
            en="Account {number} is suspended. Call us to find out what to do next.",
            es="La cuenta {number} está suspendida. Llámenos para saber qué hacer.",
        ),
    )


def build_closed_notice(account: Account) -> Notice:
    return build_account_notice(
        account,
        title=Text(en="Your account is closed", es="Su cuenta está cerrada"),
        body=Text(
            en="Account {number} is closed. Monthly fees and autopay have stopped. "
            "Your final balance is {balance}.",
            es="La cuenta {number} está cerrada. Las cuotas mensuales y el pago automático "
            "terminaron. Su saldo final es de {balance}.",
        ),
    )


def build_term_notice(account: Account, ends_on: date) -> Notice:
    body = Text(
        en="The estimated end date for account {number} is now {date}.",
        es="La fecha estimada de fin de la cuenta {number} ahora es el {date}.",
    ).format(number=account.account_number, date=format_date(ends_on))
    title = Text(en="Your end date was updated", es="Se actualizó su fecha de fin")
    return Notice(
        category=Category.account, title=title, body=body, link=f"/home?accountId={account.id}"
    )
