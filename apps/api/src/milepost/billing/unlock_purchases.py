"""Who may buy an unlock code, and its purchase."""

from uuid import UUID

from sqlmodel import select, union_all
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.billing import errors, settlement
from milepost.billing.cards import get_usable_card
from milepost.billing.jobs import CHARGE_PAYMENT
from milepost.billing.models import (
    Fee,
    Payment,
    PaymentKind,
    PaymentStatus,
    UnlockCode,
    UnlockCodeStatus,
)
from milepost.billing.payments import build_payment, queue_payments
from milepost.billing.schemas import (
    UnlockCodePurchase,
    UnlockCodeRead,
    UnlockOfferRead,
    UnlockUnavailableReason,
)
from milepost.billing.unlock_codes import find_valid_code
from milepost.core.clock import get_local_date
from milepost.core.i18n import Language, Text, format_money
from milepost.core.ownership import get_owned

MESSAGE_BY_REASON: dict[UnlockUnavailableReason, Text] = {
    "program": Text(
        en="Check-in accounts do not use unlock codes.",
        es="Las cuentas de control presencial no usan códigos de desbloqueo.",
    ),
    "inactive": Text(
        en="Unlock codes are available only for active accounts. Call us for help.",
        es="Los códigos de desbloqueo son solo para cuentas activas. Llámenos para ayudarle.",
    ),
    "barred": Text(
        en="Unlock codes are not allowed on this account. Call us for help.",
        es="Esta cuenta no permite códigos de desbloqueo. Llámenos para ayudarle.",
    ),
    "not_set_up": Text(
        en="Unlock codes are not set up for this device yet. Call us for help.",
        es="Este dispositivo aún no admite códigos de desbloqueo. Llámenos para ayudarle.",
    ),
}


def find_unavailable_reason(account: Account, fee: Fee | None) -> UnlockUnavailableReason | None:
    if account.program_type is ProgramType.checkin:
        return "program"
    if account.status is not AccountStatus.active:
        return "inactive"
    if account.is_unlock_barred:
        return "barred"
    return "not_set_up" if fee is None or not account.device_serial else None


async def find_pending_purchase_id(session: AsyncSession, account_id: UUID) -> UUID | None:
    """Return the id of the payment that is waiting for the processor or for its code."""
    statement = union_all(
        select(Payment.id).where(
            Payment.account_id == account_id,
            Payment.status == PaymentStatus.pending,
            Payment.kind == PaymentKind.unlock_code,
        ),
        select(UnlockCode.payment_id).where(
            UnlockCode.account_id == account_id, UnlockCode.status == UnlockCodeStatus.issuing
        ),
    )
    payment_id: UUID | None = await session.scalar(statement)
    return payment_id


async def build_offer(
    session: AsyncSession, account_id: UUID, *, user_id: UUID, language: Language
) -> UnlockOfferRead:
    account = await get_owned(session, Account, account_id, user_id=user_id)
    fee = await session.get(Fee, account.program_type)
    reason = find_unavailable_reason(account, fee)
    # Read before the code: one issued between the two reads must show in at least one of them.
    pending_payment_id = await find_pending_purchase_id(session, account_id)
    valid_code = await find_valid_code(session, account_id, user_id=user_id)
    return UnlockOfferRead(
        account_id=account_id,
        fee_cents=fee.unlock_code_cents if fee else None,
        unavailable_reason=reason,
        unavailable_message=MESSAGE_BY_REASON[reason].translate(language) if reason else None,
        valid_code=UnlockCodeRead.model_validate(valid_code) if valid_code else None,
        pending_payment_id=pending_payment_id,
    )


async def check_eligibility(session: AsyncSession, account: Account) -> int:
    """Return the fee in cents, or raise if the locked `account` cannot get a code now."""
    fee = await session.get(Fee, account.program_type)
    if reason := find_unavailable_reason(account, fee):
        raise errors.UnlockUnavailableError(reason=MESSAGE_BY_REASON[reason])
    if await find_pending_purchase_id(session, account.id):
        raise errors.UnlockPendingError
    return fee.unlock_code_cents if fee else 0


async def start_purchase(
    session: AsyncSession, request: UnlockCodePurchase, *, payment_id: UUID, user_id: UUID
) -> None:
    account = await get_owned(session, Account, request.account_id, user_id=user_id, lock=True)
    fee_cents = await check_eligibility(session, account)
    if fee_cents != request.expected_fee_cents:
        raise errors.FeeChangedError(fee=format_money(fee_cents))
    if request.known_code_ids is not None:
        valid_code = await find_valid_code(session, account.id, user_id=user_id)
        if valid_code is not None and valid_code.id not in request.known_code_ids:
            raise errors.CodeAlreadyIssuedError
    method = None
    if fee_cents > 0:
        today = get_local_date(account.time_zone)
        method = await get_usable_card(session, request.method_id, user_id=user_id, today=today)
    payment = build_payment(
        account, kind=PaymentKind.unlock_code, amount_cents=fee_cents, method=method
    )
    payment.id = payment_id
    if method is None:
        await settlement.mark_succeeded(session, account, payment)
    else:
        await queue_payments(session, CHARGE_PAYMENT, [payment])
