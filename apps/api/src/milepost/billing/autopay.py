"""Autopay settings, their authorization, and the count of failed runs."""

from datetime import date, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus
from milepost.billing import autopay_notices, errors
from milepost.billing.cards import get_usable_card
from milepost.billing.fees import estimate_monthly_fees, get_monthly_fee_cents
from milepost.billing.models import (
    MIN_PAYMENT_CENTS,
    Autopay,
    AutopayAuthorization,
    Fee,
    Payment,
    PaymentMethod,
)
from milepost.billing.schedule import ONE_DAY, find_monthly_date
from milepost.billing.schemas import AutopayRead, AutopayUpdate
from milepost.core.clock import get_local_date
from milepost.core.i18n import Language
from milepost.core.ownership import get_owned
from milepost.notifications.service import notify_user

NOTICE_PERIOD = timedelta(days=10)
MAX_FAILURE_COUNT = 3


def compute_run_cents(autopay: Autopay, balance_cents: int) -> int:
    """Return what a run charges for `balance_cents`; 0 skips the run."""
    return min(balance_cents, autopay.limit_cents) if balance_cents >= MIN_PAYMENT_CENTS else 0


def estimate_next_run_cents(account: Account, autopay: Autopay, fee: Fee | None) -> int | None:
    if autopay.next_run_on is None:
        return None
    monthly_fee_cents = get_monthly_fee_cents(account, fee)
    upcoming_cents = estimate_monthly_fees(account, monthly_fee_cents, through=autopay.next_run_on)
    return compute_run_cents(autopay, account.balance_cents + upcoming_cents)


def build_autopay_read(account: Account, autopay: Autopay, fee: Fee | None) -> AutopayRead:
    return AutopayRead(
        **autopay.model_dump(include=set(AutopayRead.model_fields)),
        next_amount_cents=estimate_next_run_cents(account, autopay, fee),
    )


async def get_autopay(session: AsyncSession, account_id: UUID, *, user_id: UUID) -> Autopay:
    """Return the stored settings or, unsaved, the defaults."""
    return await session.get(Autopay, account_id) or Autopay(account_id=account_id, user_id=user_id)


def schedule_run(autopay: Autopay, *, earliest: date) -> None:
    autopay.next_run_on = find_monthly_date(autopay.day_of_month, earliest=earliest)
    autopay.notice_on = autopay.next_run_on - NOTICE_PERIOD


def disable_autopay(autopay: Autopay) -> None:
    autopay.enabled = False
    autopay.method_id = None
    autopay.next_run_on = None
    autopay.notice_on = None


async def stop_autopay(session: AsyncSession, account: Account, autopay: Autopay) -> None:
    """Turn autopay off for the locked `account`, and confirm it to the client."""
    if autopay.enabled:
        disable_autopay(autopay)
        notice = autopay_notices.build_stopped_notice(account)
        await notify_user(session, user_id=autopay.user_id, notice=notice)


async def update_autopay(
    session: AsyncSession, request: AutopayUpdate, *, user_id: UUID, language: Language
) -> None:
    account = await get_owned(session, Account, request.account_id, user_id=user_id, lock=True)
    autopay = await get_autopay(session, account.id, user_id=user_id)
    if not request.enabled:
        await stop_autopay(session, account, autopay)
        return
    if account.status in {AccountStatus.enrolling, AccountStatus.closed}:
        raise errors.AutopayUnavailableError
    today = get_local_date(account.time_zone)
    method = await get_usable_card(session, request.method_id, user_id=user_id, today=today)
    limit_cents = request.limit_cents or autopay.limit_cents
    is_new_schedule = not autopay.enabled or autopay.day_of_month != request.day_of_month
    is_new_card = autopay.method_id != method.id
    if not (is_new_schedule or is_new_card or autopay.limit_cents != limit_cents):
        return

    earliest_run_on = await find_earliest_run_date(session, account)
    autopay.enabled = True
    autopay.method_id = method.id
    autopay.day_of_month = request.day_of_month
    autopay.limit_cents = limit_cents
    if is_new_card:
        autopay.failure_count = 0
    if is_new_schedule:
        schedule_run(autopay, earliest=earliest_run_on)
        if autopay.notice_on is not None and autopay.notice_on <= today:
            # The copy of the authorization is the notice of a run this soon.
            autopay.notice_on = None
    session.add(autopay)
    await record_authorization(session, account, autopay, method, language)
    await warn_if_card_expires(session, autopay, method)


async def warn_if_card_expires(
    session: AsyncSession, autopay: Autopay, method: PaymentMethod
) -> None:
    """Warn, once per card, if the next run is the last that the card can pay."""
    if autopay.next_run_on and method.last_valid_on < autopay.next_run_on + relativedelta(months=1):
        notice = autopay_notices.build_expiry_notice(autopay, method)
        await notify_user(session, user_id=autopay.user_id, notice=notice)


async def reset_failure_count(session: AsyncSession, payment: Payment) -> None:
    if autopay := await find_autopay_of_payment(session, payment):
        autopay.failure_count = 0


async def record_failure(session: AsyncSession, account: Account, payment: Payment) -> None:
    autopay = await find_autopay_of_payment(session, payment)
    if autopay is None:
        return
    autopay.failure_count += 1
    if autopay.failure_count >= MAX_FAILURE_COUNT:
        disable_autopay(autopay)
        notice = autopay_notices.build_disabled_notice(account, autopay.failure_count)
        await notify_user(session, user_id=autopay.user_id, notice=notice, is_mandatory=True)


async def find_autopay_of_payment(session: AsyncSession, payment: Payment) -> Autopay | None:
    """Return None if autopay was turned off or moved to another card since `payment` began."""
    autopay = await session.get(Autopay, payment.account_id)
    return autopay if autopay is not None and autopay.method_id == payment.method_id else None


async def find_earliest_run_date(session: AsyncSession, account: Account) -> date:
    """Return tomorrow or, if this month has had its run, the first day of the next."""
    last_month = await session.scalar(
        select(func.max(Payment.autopay_month)).where(Payment.account_id == account.id)
    )
    tomorrow = get_local_date(account.time_zone) + ONE_DAY
    return max(tomorrow, last_month + relativedelta(months=1)) if last_month else tomorrow


async def record_authorization(
    session: AsyncSession,
    account: Account,
    autopay: Autopay,
    method: PaymentMethod,
    language: Language,
) -> None:
    authorization = AutopayAuthorization(
        account_id=account.id,
        user_id=autopay.user_id,
        version=autopay_notices.AUTHORIZATION_VERSION,
        agreement_text=autopay_notices.AUTHORIZATION_TEXT.translate(language),
        card_brand=method.brand,
        card_last4=method.last4,
        day_of_month=autopay.day_of_month,
        limit_cents=autopay.limit_cents,
    )
    session.add(authorization)
    fee = await session.get(Fee, account.program_type)
    notice = autopay_notices.build_authorization_notice(
        account, authorization, build_autopay_read(account, autopay, fee)
    )
    await notify_user(session, user_id=autopay.user_id, notice=notice, is_mandatory=True)
