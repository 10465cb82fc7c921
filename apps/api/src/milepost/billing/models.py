from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from milepost.accounts.models import ProgramType
from milepost.core.models import Record, Table

MIN_PAYMENT_CENTS = 100
MAX_PAYMENT_CENTS = 500_000


class EntryKind(StrEnum):
    charge = "charge"
    payment = "payment"
    refund = "refund"
    adjustment = "adjustment"


class EntrySubject(StrEnum):
    """What an entry is for. It selects the description, in the reader's language."""

    monthly_fee = "monthly_fee"
    installation = "installation"
    calibration = "calibration"
    removal = "removal"
    opening_balance = "opening_balance"
    card_payment = "card_payment"
    cash_payment = "cash_payment"
    autopay = "autopay"
    refund = "refund"
    other = "other"


class PaymentKind(StrEnum):
    balance = "balance"
    unlock_code = "unlock_code"
    autopay = "autopay"


class PaymentStatus(StrEnum):
    pending = "pending"
    succeeded = "succeeded"
    failed = "failed"
    refunded = "refunded"


class FailureReason(StrEnum):
    insufficient_funds = "insufficient_funds"
    card_declined = "card_declined"
    card_expired = "card_expired"
    card_blocked = "card_blocked"
    processor_error = "processor_error"


class UnlockCodeStatus(StrEnum):
    issuing = "issuing"
    issued = "issued"
    failed = "failed"
    voided = "voided"


class Fee(Table, table=True):
    __tablename__ = "fees"
    __table_args__ = (
        CheckConstraint(
            "least(unlock_code_cents, monthly_cents, installation_cents, calibration_cents,"
            " removal_cents) >= 0",
            name="prices_not_negative",
        ),
    )

    program_type: ProgramType = Field(primary_key=True)
    unlock_code_cents: int = 0
    monthly_cents: int = 0
    installation_cents: int = 0
    calibration_cents: int = 0
    removal_cents: int = 0


class LedgerEntry(Record, table=True):
    """Append-only. A positive `amount_cents` raises what the client owes."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "account_id", "created_at", "id"),
        UniqueConstraint("account_id", "source_key"),
        UniqueConstraint("payment_id", "kind"),
    )

    account_id: UUID = Field(foreign_key="accounts.id")
    kind: EntryKind
    subject: EntrySubject = EntrySubject.other
    description: str | None = None
    """Written by staff; replaces the description of `subject`."""
    amount_cents: int
    balance_after_cents: int = 0
    posted_on: date
    source_key: str | None = None
    """Names the cause of the entry, so that the same cause posts once."""
    payment_id: UUID | None = Field(default=None, foreign_key="payments.id")
    payer_id: UUID | None = None
    """The only user who may open `payment_id`, since an account can change owners."""


class CardSession(Record, table=True):
    """One visit to the processor's hosted page. The card saved there takes the same id."""

    __tablename__ = "card_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    is_completed: bool = False


class PaymentMethod(Record, table=True):
    __tablename__ = "payment_methods"
    __table_args__ = (
        Index(
            "uq_payment_methods_default",
            "user_id",
            unique=True,
            postgresql_where=text("is_default"),
        ),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    processor_token: str
    brand: str
    last4: str
    exp_month: int
    exp_year: int
    is_default: bool = False
    is_hard_declined: bool = False

    @property
    def last_valid_on(self) -> date:
        return date(self.exp_year, self.exp_month, 1) + relativedelta(day=31)


class Payment(Record, table=True):
    """Copies the card and the account number, so that a receipt outlives both."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_cents >= 0", name="amount_not_negative"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "account_id", "created_at", "id"),
        Index(
            "uq_payments_pending_balance",
            "account_id",
            unique=True,
            postgresql_where=text("status = 'pending' AND kind <> 'unlock_code'"),
        ),
        Index(
            "uq_payments_pending_unlock_code",
            "account_id",
            unique=True,
            postgresql_where=text("status = 'pending' AND kind = 'unlock_code'"),
        ),
        Index(
            "uq_payments_autopay_month",
            "account_id",
            "autopay_month",
            unique=True,
            postgresql_where=text("autopay_month IS NOT NULL"),
        ),
        Index(
            "ix_payments_next_check_at",
            "next_check_at",
            postgresql_where=text("next_check_at IS NOT NULL"),
        ),
        Index(
            "ix_payments_refund_requested_at",
            "refund_requested_at",
            postgresql_where=text("refund_requested_at IS NOT NULL"),
        ),
    )

    account_id: UUID = Field(foreign_key="accounts.id")
    account_number: str
    user_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL")
    kind: PaymentKind
    status: PaymentStatus = PaymentStatus.pending
    amount_cents: int
    confirmation_number: str = Field(index=True)
    autopay_month: date | None = None

    method_id: UUID | None = None
    """Not a foreign key: deleting a card leaves its payments untouched. None for cash."""
    card_brand: str | None = None
    card_last4: str | None = None
    card_token: str | None = None
    """Set while pending, so that the charge can be resent after the card is deleted."""
    processor_ref: str | None = None
    next_check_at: datetime | None = None
    """Set while pending: when reconciliation next asks the processor."""

    failure_reason: FailureReason | None = None
    balance_after_cents: int | None = None
    refund_requested_at: datetime | None = None
    """Set while a refund is waiting for the processor."""
    refunded_at: datetime | None = None


class ProcessorWebhook(Table, table=True):
    __tablename__ = "processor_webhooks"

    id: str = Field(primary_key=True)
    body: str
    received_at: datetime = Field(index=True)


class UnlockCode(Record, table=True):
    """Exists only once its payment has succeeded."""

    __tablename__ = "unlock_codes"
    __table_args__ = (
        CheckConstraint("status <> 'issued' OR code IS NOT NULL", name="issued_has_code"),
        Index(None, "account_id", "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
    )

    account_id: UUID = Field(foreign_key="accounts.id")
    user_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL")
    payment_id: UUID = Field(foreign_key="payments.id", unique=True)
    status: UnlockCodeStatus = UnlockCodeStatus.issuing
    code: str | None = None
    expires_at: datetime


class Autopay(Table, table=True):
    __tablename__ = "autopays"
    __table_args__ = (
        CheckConstraint("day_of_month BETWEEN 1 AND 28", name="day_in_every_month"),
        CheckConstraint(
            "enabled = (method_id IS NOT NULL) AND enabled = (next_run_on IS NOT NULL)",
            name="enabled_has_card_and_date",
        ),
    )

    account_id: UUID = Field(foreign_key="accounts.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    enabled: bool = False
    method_id: UUID | None = Field(default=None, foreign_key="payment_methods.id", index=True)
    day_of_month: int = 1
    limit_cents: int = MAX_PAYMENT_CENTS
    next_run_on: date | None = Field(default=None, index=True)
    notice_on: date | None = Field(default=None, index=True)
    """When the notice of `next_run_on` is due; None once it is sent."""
    failure_count: int = 0


class AutopayAuthorization(Record, table=True):
    """What the client agreed to, as they read it. It stays after autopay ends."""

    __tablename__ = "autopay_authorizations"

    account_id: UUID = Field(foreign_key="accounts.id", index=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    version: int
    agreement_text: str
    card_brand: str
    card_last4: str
    day_of_month: int
    min_cents: int = MIN_PAYMENT_CENTS
    limit_cents: int
