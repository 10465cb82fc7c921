from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories import billing as factories
from dev.factories.accounts import create_account
from dev.factories.users import create_profile, create_user
from dev.scenarios.clients import ScenarioClient, sign_in_client
from dev.seed.billing import create_billing_history, create_refunded_and_failed_payments
from dev.stand_ins.cards import CardBehavior
from milepost.accounts.models import Account, ProgramType
from milepost.billing import settlement, staff
from milepost.billing.models import PaymentMethod, PaymentStatus
from milepost.core.dependencies import WriteSession
from milepost.core.schemas import Schema
from milepost.users.models import User

router = APIRouter(prefix="/scenarios")

CardKind = CardBehavior | Literal["mastercard", "expired", "blocked"]


class BillingOptions(Schema):
    program_type: ProgramType = ProgramType.interlock
    cards: list[CardKind] = Field(default=[CardBehavior.SUCCEED], description="Default first.")
    paid_month_count: int = 0
    is_paid_up: bool = False
    has_autopay: bool = False
    has_unlock_code: bool = False
    has_refund_and_failure: bool = False
    has_pending_payment: bool = Field(default=False, description="It never settles.")
    has_second_account: bool = False
    is_unlock_barred: bool = False
    device_serial: str | None = None
    long_history_count: int = 0


class ChargeOptions(Schema):
    account_id: UUID
    amount_cents: int
    description: str


class RefundOptions(Schema):
    payment_id: UUID


async def create_card_of_kind(session: AsyncSession, user: User, kind: CardKind) -> PaymentMethod:
    if kind == "mastercard":
        return await factories.create_card(session, user, brand="Mastercard", last4="4444")
    if kind == "expired":
        return await factories.create_card(session, user, last4="1881", exp_year=2024)
    if kind == "blocked":
        return await factories.create_card(
            session, user, CardBehavior.HARD_DECLINE, is_hard_declined=True
        )
    return await factories.create_card(session, user, CardBehavior(kind))


async def add_activity(
    session: AsyncSession, account: Account, card: PaymentMethod, options: BillingOptions
) -> None:
    if options.has_refund_and_failure:
        await create_refunded_and_failed_payments(session, account, card)
    if options.is_paid_up:
        await factories.create_payment(session, account, card, account.balance_cents)
    if options.has_autopay:
        await factories.create_autopay(session, account, card)
    if options.has_unlock_code:
        await factories.create_unlock_code(session, account, card, days_ago=1)
    if options.has_pending_payment:
        await factories.create_payment(session, account, card, 6000, status=PaymentStatus.pending)
    if options.long_history_count:
        await factories.create_long_history(session, account, card, options.long_history_count)


@router.post("/billing")
async def create_billing_client(
    session: WriteSession, options: BillingOptions | None = None
) -> ScenarioClient:
    """By default, an interlock client who owes 120.00 and has one card that succeeds."""
    options = options or BillingOptions()
    await factories.create_fees(session)
    user = await create_user(session)
    await create_profile(session, user)
    account = await create_account(
        session, user, program_type=options.program_type, is_unlock_barred=options.is_unlock_barred
    )
    account.device_serial = options.device_serial or account.device_serial
    cards = [await create_card_of_kind(session, user, kind) for kind in options.cards]
    # Past payments need a card even for a client who has none now.
    card = cards[0] if cards else await factories.create_card(session, user)
    await create_billing_history(session, account, card, paid_month_count=options.paid_month_count)
    await add_activity(session, account, card, options)
    if options.has_second_account:
        second_account = await create_account(session, user, program_type=ProgramType.mobile)
        await create_billing_history(session, second_account, card, paid_month_count=2)
    if not cards:
        await session.delete(card)
    return sign_in_client(session, user, account)


@router.post("/post-charge")
async def post_charge(options: ChargeOptions, session: WriteSession) -> None:
    await staff.post_charge(
        session,
        options.account_id,
        amount_cents=options.amount_cents,
        description=options.description,
        request_id=uuid4(),
    )


@router.post("/refund-payment")
async def refund_payment(options: RefundOptions, session: WriteSession) -> None:
    await settlement.request_refund(session, options.payment_id)
