"""Builds billing rows as the services would leave them, but sends no notices and no charges."""

from datetime import date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from dev.stand_ins.cards import CardBehavior, get_sample_card
from milepost.accounts.models import Account, ProgramType
from milepost.billing import ledger
from milepost.billing.autopay import schedule_run
from milepost.billing.cards import list_cards
from milepost.billing.models import (
    Autopay,
    EntryKind,
    EntrySubject,
    Fee,
    LedgerEntry,
    Payment,
    PaymentKind,
    PaymentMethod,
    PaymentStatus,
    UnlockCode,
    UnlockCodeStatus,
)
from milepost.billing.payments import build_payment
from milepost.billing.schedule import ONE_DAY
from milepost.billing.settlement import get_payment_subject
from milepost.billing.unlock_codes import CODE_LIFETIME
from milepost.core.clock import get_current_time, get_local_date
from milepost.users.models import User

PRICE_NAMES = ("unlock_code", "monthly", "installation", "calibration", "removal")
PRICES_BY_PROGRAM = {
    ProgramType.interlock: (5000, 9500, 7500, 2500, 5000),
    ProgramType.mobile: (3500, 8500, 4000, 2000, 0),
    ProgramType.checkin: (0, 4500, 2500, 0, 0),
}


def get_past_time(days_ago: float) -> datetime:
    return get_current_time() - timedelta(days=days_ago)


def convert_to_local_date(account: Account, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(account.time_zone)).date()


async def create_fees(session: AsyncSession) -> None:
    """Publish the sample prices for each program that has none."""
    rows = [
        {"program_type": program_type}
        | {f"{name}_cents": cents for name, cents in zip(PRICE_NAMES, prices, strict=True)}
        for program_type, prices in PRICES_BY_PROGRAM.items()
    ]
    await session.exec(insert(Fee).values(rows).on_conflict_do_nothing())


async def create_card(
    session: AsyncSession,
    user: User,
    behavior: CardBehavior = CardBehavior.SUCCEED,
    **overrides: Any,
) -> PaymentMethod:
    """Create a saved test card. A user's first card is the default."""
    card = get_sample_card(behavior).tokenize(exp_month=8, exp_year=get_current_time().year + 5)
    defaults: dict[str, Any] = card.model_dump(by_alias=False, exclude={"token"}) | {
        "user_id": user.id,
        "processor_token": card.token,
        "is_default": not await list_cards(session, user_id=user.id),
    }
    return await save_row(session, PaymentMethod(**defaults | overrides))


async def create_charge(
    session: AsyncSession,
    account: Account,
    amount_cents: int,
    subject: EntrySubject = EntrySubject.monthly_fee,
    *,
    created_at: datetime | None = None,
) -> LedgerEntry:
    """Post a charge. Create an account's charges and payments oldest first."""
    created_at = created_at or get_current_time()
    entry = LedgerEntry(
        account_id=account.id,
        kind=EntryKind.charge,
        subject=subject,
        amount_cents=amount_cents,
        posted_on=convert_to_local_date(account, created_at),
        created_at=created_at,
    )
    await ledger.post_entries(session, [account], [entry])
    return entry


async def create_payment(
    session: AsyncSession,
    account: Account,
    card: PaymentMethod,
    amount_cents: int,
    *,
    kind: PaymentKind = PaymentKind.balance,
    **overrides: Any,
) -> Payment:
    """Create a past payment, succeeded by default. A succeeded one posts to the ledger."""
    payment = build_payment(account, kind=kind, amount_cents=amount_cents, method=card)
    payment.sqlmodel_update({"status": PaymentStatus.succeeded, "card_token": None} | overrides)
    await save_row(session, payment)
    if payment.status is PaymentStatus.succeeded and kind is not PaymentKind.unlock_code:
        entry = LedgerEntry(
            account_id=account.id,
            kind=EntryKind.payment,
            subject=get_payment_subject(payment),
            amount_cents=-amount_cents,
            posted_on=convert_to_local_date(account, payment.created_at),
            created_at=payment.created_at,
            payment_id=payment.id,
            payer_id=payment.user_id,
        )
        await ledger.post_entries(session, [account], [entry])
        payment.balance_after_cents = account.balance_cents
    return await save_row(session, payment)


async def create_unlock_code(
    session: AsyncSession, account: Account, card: PaymentMethod, *, days_ago: float = 0
) -> UnlockCode:
    created_at = get_past_time(days_ago)
    fee = await session.get_one(Fee, account.program_type)
    payment = await create_payment(
        session,
        account,
        card,
        fee.unlock_code_cents,
        kind=PaymentKind.unlock_code,
        created_at=created_at,
    )
    unlock_code = UnlockCode(
        account_id=account.id,
        user_id=account.user_id,
        payment_id=payment.id,
        status=UnlockCodeStatus.issued,
        code="48271093",
        created_at=created_at,
        expires_at=created_at + CODE_LIFETIME,
    )
    return await save_row(session, unlock_code)


async def create_autopay(
    session: AsyncSession, account: Account, card: PaymentMethod, **overrides: Any
) -> Autopay:
    defaults: dict[str, Any] = {
        "account_id": account.id,
        "user_id": card.user_id,
        "enabled": True,
        "method_id": card.id,
        "day_of_month": 15,
    }
    autopay = Autopay(**defaults | overrides)
    schedule_run(autopay, earliest=get_local_date(account.time_zone) + ONE_DAY)
    return await save_row(session, autopay)


async def create_long_history(
    session: AsyncSession, account: Account, card: PaymentMethod, payment_count: int
) -> None:
    """Insert past unlock code payments, which need no ledger entries, six hours apart."""
    rows = [
        build_payment(
            account, kind=PaymentKind.unlock_code, amount_cents=5000, method=card
        ).model_dump()
        | {
            "status": PaymentStatus.succeeded,
            "card_token": None,
            "created_at": get_past_time(1 + index / 4),
        }
        for index in range(payment_count)
    ]
    await session.exec(insert(Payment), params=rows)
