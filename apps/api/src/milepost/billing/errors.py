from milepost.core.errors import ConflictError, UnprocessableError
from milepost.core.i18n import Text


class NothingDueError(ConflictError):
    code = "nothing_due"
    message = Text(en="Nothing is due on this account.", es="Esta cuenta no tiene saldo por pagar.")


class AmountTooSmallError(UnprocessableError):
    code = "amount_too_small"
    field = "amountCents"
    message = Text(en="The minimum is {minimum}.", es="El mínimo es {minimum}.")


class AmountTooLargeError(UnprocessableError):
    code = "amount_too_large"
    field = "amountCents"
    message = Text(en="The maximum is {maximum}.", es="El máximo es {maximum}.")


class PaymentPendingError(ConflictError):
    code = "payment_pending"
    message = Text(
        en="A payment on this account is still processing. Wait for it before paying again.",
        es="Un pago de esta cuenta sigue en proceso. Espere el resultado antes de pagar de nuevo.",
    )


class BalanceChangedError(ConflictError):
    code = "balance_changed"
    message = Text(
        en="Your balance has gone down to {balance}. You were not charged. Check the amount.",
        es="Su saldo bajó a {balance}. No se le cobró. Revise el monto.",
    )


class NoReceiptError(ConflictError):
    code = "no_receipt"
    message = Text(
        en="A receipt is available once a payment goes through.",
        es="El recibo está disponible cuando se completa el pago.",
    )


class NotRefundableError(ConflictError):
    code = "not_refundable"
    message = Text(
        en="Only a payment that went through can be refunded.",
        es="Solo se puede reembolsar un pago completado.",
    )


class DescriptionRequiredError(UnprocessableError):
    code = "description_required"
    field = "description"
    message = Text(
        en="Write a description. The client sees it beside the amount.",
        es="Escriba una descripción. El cliente la verá junto al monto.",
    )


class CardNotEnteredError(ConflictError):
    code = "card_not_entered"
    message = Text(en="No card was added.", es="No se agregó ninguna tarjeta.")


class TooManyCardsError(ConflictError):
    code = "too_many_cards"
    message = Text(
        en="You can save up to {count} cards. Delete one to add another.",
        es="Puede guardar hasta {count} tarjetas. Elimine una para agregar otra.",
    )


class CardUsedByAutopayError(ConflictError):
    code = "card_used_by_autopay"
    message = Text(
        en="Autopay uses this card. Switch autopay to another card or turn it off first.",
        es="El pago automático usa esta tarjeta. Primero cámbielo a otra tarjeta o desactívelo.",
    )


class CardRequiredError(UnprocessableError):
    code = "card_required"
    field = "methodId"
    message = Text(en="Choose a card.", es="Elija una tarjeta.")


class CardExpiredError(ConflictError):
    code = "card_expired"
    field = "methodId"
    message = Text(
        en="This card has expired. Use another card.",
        es="Esta tarjeta venció. Use otra tarjeta.",
    )


class CardBlockedError(ConflictError):
    code = "card_blocked"
    field = "methodId"
    message = Text(
        en="The bank no longer accepts this card. Use another card.",
        es="El banco ya no acepta esta tarjeta. Use otra tarjeta.",
    )


class AutopayUnavailableError(ConflictError):
    code = "autopay_unavailable"
    message = Text(
        en="Autopay is available only while an account is open.",
        es="El pago automático solo está disponible mientras la cuenta está abierta.",
    )


class UnlockUnavailableError(ConflictError):
    code = "unlock_unavailable"
    message = Text(en="{reason}", es="{reason}")


class UnlockPendingError(ConflictError):
    code = "unlock_pending"
    message = Text(
        en="Your unlock code is already on its way. You were not charged again.",
        es="Su código de desbloqueo ya está en camino. No se le cobró de nuevo.",
    )


class CodeAlreadyIssuedError(ConflictError):
    code = "code_already_issued"
    message = Text(
        en="You already have a valid unlock code. You were not charged again.",
        es="Ya tiene un código de desbloqueo válido. No se le cobró de nuevo.",
    )


class FeeChangedError(ConflictError):
    code = "fee_changed"
    message = Text(
        en="The fee is now {fee}. You were not charged. Review it and try again.",
        es="La tarifa ahora es de {fee}. No se le cobró. Revísela e inténtelo de nuevo.",
    )
