"""The life of an unlock code, from its succeeded payment on."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.billing.jobs import ISSUE_UNLOCK_CODE, REVOKE_UNLOCK_CODE
from milepost.billing.models import Payment, UnlockCode, UnlockCodeStatus
from milepost.core.clock import CURRENT_TIME, get_current_time
from milepost.core.jobs import defer_job
from milepost.core.ownership import select_owned

CODE_LIFETIME = timedelta(days=7)


def is_valid_code() -> ColumnElement[bool]:
    return and_(
        col(UnlockCode.status) == UnlockCodeStatus.issued,
        col(UnlockCode.expires_at) > CURRENT_TIME,
    )


async def find_valid_code(
    session: AsyncSession, account_id: UUID, *, user_id: UUID
) -> UnlockCode | None:
    """Return the newest of the user's valid codes for the account."""
    statement = (
        select_owned(UnlockCode, user_id)
        .where(UnlockCode.account_id == account_id, is_valid_code())
        .order_by(col(UnlockCode.created_at).desc())
        .limit(1)
    )
    return (await session.exec(statement)).first()


async def find_code_of_payment(session: AsyncSession, payment_id: UUID) -> UnlockCode | None:
    statement = select(UnlockCode).where(UnlockCode.payment_id == payment_id)
    return (await session.exec(statement)).first()


async def start_issuing(session: AsyncSession, payment: Payment) -> None:
    unlock_code = UnlockCode(
        account_id=payment.account_id,
        user_id=payment.user_id,
        payment_id=payment.id,
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    session.add(unlock_code)
    await defer_job(session, ISSUE_UNLOCK_CODE, unlock_code_id=unlock_code.id)


async def void_code(session: AsyncSession, payment_id: UUID) -> None:
    unlock_code = await find_code_of_payment(session, payment_id)
    if unlock_code is not None and unlock_code.status is not UnlockCodeStatus.failed:
        await withdraw_code(session, unlock_code, UnlockCodeStatus.voided)


async def withdraw_code(
    session: AsyncSession, unlock_code: UnlockCode, status: UnlockCodeStatus
) -> None:
    """Also revokes a code never received, since a call that timed out may have issued one."""
    unlock_code.status = status
    unlock_code.code = None
    await defer_job(session, REVOKE_UNLOCK_CODE, unlock_code_id=unlock_code.id)
