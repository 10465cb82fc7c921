from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from milepost.accounts.models import ProgramType
from milepost.billing.models import (
    MAX_PAYMENT_CENTS,
    MIN_PAYMENT_CENTS,
    EntryKind,
    EntrySubject,
    FailureReason,
    PaymentKind,
    PaymentStatus,
    UnlockCodeStatus,
)
from milepost.core.errors import InvalidValueError
from milepost.core.i18n import Text, format_money
from milepost.core.schemas import Schema

LIMIT_OUT_OF_RANGE = Text(
    en="Enter a limit from {minimum} to {maximum}.",
    es="Escriba un límite de {minimum} a {maximum}.",
).format(minimum=format_money(MIN_PAYMENT_CENTS), maximum=format_money(MAX_PAYMENT_CENTS))


def validate_autopay_limit(limit_cents: int) -> int:
    if not MIN_PAYMENT_CENTS <= limit_cents <= MAX_PAYMENT_CENTS:
        raise InvalidValueError(LIMIT_OUT_OF_RANGE)
    return limit_cents


Cents = Annotated[int, Field(strict=True)]
CardStatus = Literal["usable", "expired", "declined"]
UnlockUnavailableReason = Literal["program", "inactive", "barred", "not_set_up"]


class FeeRead(Schema):
    program_type: ProgramType
    unlock_code_cents: int
    monthly_cents: int
    installation_cents: int
    calibration_cents: int
    removal_cents: int


class LedgerEntryRead(Schema):
    id: UUID
    account_id: UUID
    kind: EntryKind
    subject: EntrySubject
    description: str
    amount_cents: int = Field(description="Positive for a charge, negative for a credit.")
    balance_after_cents: int
    posted_on: date
    payment_id: UUID | None
    created_at: datetime


class OpenChargeRead(Schema):
    description: str
    posted_on: date | None
    unpaid_cents: int


class BalanceRead(Schema):
    account_id: UUID
    balance_cents: int
    next_due_date: date | None
    min_payment_cents: int
    max_payment_cents: int
    open_charges: list[OpenChargeRead] = Field(
        description="Oldest first, the order in which a payment covers them."
    )
    pending_payment_id: UUID | None


class CardSessionCreate(Schema):
    return_url: str = Field(
        max_length=500, pattern=r"^(milepost|exps?|https?)://[A-Za-z0-9._~:/?#%&=+-]*$"
    )


class CardSessionRead(Schema):
    id: UUID
    url: str


class PaymentMethodCreate(Schema):
    session_id: UUID


class PaymentMethodRead(Schema):
    id: UUID
    brand: str
    last4: str
    exp_month: int
    exp_year: int
    is_default: bool
    status: CardStatus
    autopay_account_ids: list[UUID]


class PaymentCreate(Schema):
    account_id: UUID
    method_id: UUID
    amount_cents: Cents
    # `exclude` keeps it out of the idempotency hash: a retry may have seen a newer balance.
    expected_balance_cents: Cents | None = Field(
        default=None,
        exclude=True,
        description="The balance shown. A lower one refuses the payment.",
    )


class PaymentRead(Schema):
    id: UUID
    account_id: UUID
    account_number: str
    method_id: UUID | None
    amount_cents: int
    kind: PaymentKind
    status: PaymentStatus
    confirmation_number: str
    card_brand: str | None = Field(description="Null for a payment taken by staff.")
    card_last4: str | None
    failure_reason: FailureReason | None
    balance_after_cents: int | None
    created_at: datetime
    refunded_at: datetime | None


class UnlockCodeRead(Schema):
    id: UUID
    account_id: UUID
    payment_id: UUID
    status: UnlockCodeStatus = Field(description="`failed`: none was issued; it is being refunded.")
    code: str | None
    expires_at: datetime


class PaymentDetail(PaymentRead):
    unlock_code: UnlockCodeRead | None = None


class UnlockCodePurchase(Schema):
    account_id: UUID
    method_id: UUID | None = Field(default=None, description="Needed unless the fee is 0.")
    expected_fee_cents: Cents
    known_code_ids: list[UUID] | None = Field(
        default=None,
        exclude=True,
        max_length=10,
        description="The codes that the app has received. Another valid one refuses the purchase.",
    )


class UnlockOfferRead(Schema):
    account_id: UUID
    fee_cents: int | None
    unavailable_reason: UnlockUnavailableReason | None
    unavailable_message: str | None
    valid_code: UnlockCodeRead | None
    pending_payment_id: UUID | None


class AutopayUpdate(Schema):
    account_id: UUID
    enabled: bool
    method_id: UUID | None = None
    day_of_month: int = Field(ge=1, le=28)
    limit_cents: Annotated[Cents, AfterValidator(validate_autopay_limit)] | None = Field(
        default=None, description="Leave it out to keep the current limit."
    )


class AutopayRead(Schema):
    account_id: UUID
    enabled: bool
    method_id: UUID | None
    day_of_month: int
    limit_cents: int
    next_run_on: date | None
    next_amount_cents: int | None = Field(description="An estimate; 0 if the run will be skipped.")
    failure_count: int


class AutopayDetail(AutopayRead):
    min_limit_cents: int = MIN_PAYMENT_CENTS
    max_limit_cents: int = MAX_PAYMENT_CENTS
    authorization_text: str
    earliest_run_on: date | None = Field(
        default=None, description="A newly chosen day first runs on or after this date."
    )


class BillingSummary(Schema):
    """What Home shows of one account's billing."""

    autopay: AutopayRead
    pending_payment: PaymentRead | None
    failed_payment: PaymentRead | None = Field(
        description="The latest payment toward the balance, if it failed and money is still due."
    )
    unlock_code: UnlockCodeRead | None = Field(description="Valid, or being issued.")
    latest_entries: list[LedgerEntryRead]
    total_paid_cents: int
    monthly_fee_cents: int
