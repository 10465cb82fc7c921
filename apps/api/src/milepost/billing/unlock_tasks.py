"""Calls to the device gateway."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.accounts.service import lock_account
from milepost.billing import jobs, payment_notices, settlement
from milepost.billing.models import Payment, UnlockCode, UnlockCodeStatus
from milepost.billing.unlock_codes import withdraw_code
from milepost.core.clock import get_current_time
from milepost.core.jobs import defer_job, handle_job
from milepost.core.runtime import Runtime
from milepost.gateways.devices import DeviceCode, DeviceCodeRequest, DeviceGateway
from milepost.gateways.errors import GatewayRejectedError, GatewayUnavailableError

# The client is waiting beside the car, so an outage soon becomes a refund and a call for help.
ISSUE_TIMEOUT = timedelta(minutes=2)
ISSUE_RETRY_DELAY = timedelta(seconds=5)


@handle_job(jobs.ISSUE_UNLOCK_CODE)
async def issue_unlock_code(runtime: Runtime, *, unlock_code_id: UUID) -> None:
    async with runtime.database.connect() as session:
        unlock_code = await session.get_one(UnlockCode, unlock_code_id)
        account = await session.get_one(Account, unlock_code.account_id)
    if unlock_code.status is not UnlockCodeStatus.issuing:
        return
    try:
        device_code = await request_code(runtime.gateways.devices, account, unlock_code)
    except GatewayUnavailableError:
        now = get_current_time()
        if now < unlock_code.created_at + ISSUE_TIMEOUT:
            async with runtime.database.begin() as session:
                await defer_job(
                    session,
                    jobs.ISSUE_UNLOCK_CODE,
                    run_at=now + ISSUE_RETRY_DELAY,
                    unlock_code_id=unlock_code_id,
                )
            return
        device_code = None
    async with runtime.database.begin() as session:
        await finish_issuing(session, account.id, unlock_code_id, device_code)


@handle_job(jobs.REVOKE_UNLOCK_CODE)
async def revoke_unlock_code(runtime: Runtime, *, unlock_code_id: UUID) -> None:
    await runtime.gateways.devices.revoke_code(unlock_code_id)


async def request_code(
    devices: DeviceGateway, account: Account, unlock_code: UnlockCode
) -> DeviceCode | None:
    """Return None if the gateway refuses, or if staff barred codes after the purchase."""
    if account.is_unlock_barred or not account.device_serial:
        return None
    request = DeviceCodeRequest(
        reference=unlock_code.id,
        device_serial=account.device_serial,
        expires_at=unlock_code.expires_at,
    )
    try:
        return await devices.issue_code(request)
    except GatewayRejectedError:
        return None


async def finish_issuing(
    session: AsyncSession, account_id: UUID, unlock_code_id: UUID, device_code: DeviceCode | None
) -> None:
    account = await lock_account(session, account_id)
    unlock_code = await session.get_one(UnlockCode, unlock_code_id)
    if unlock_code.status is not UnlockCodeStatus.issuing:
        if unlock_code.status is not UnlockCodeStatus.issued:
            # Withdrawn during the call, so the first revocation may have come before the code.
            await defer_job(session, jobs.REVOKE_UNLOCK_CODE, unlock_code_id=unlock_code_id)
        return
    payment = await session.get_one(Payment, unlock_code.payment_id)
    # Staff may have barred codes during the gateway call.
    if device_code is None or account.is_unlock_barred:
        await withdraw_code(session, unlock_code, UnlockCodeStatus.failed)
        notice = payment_notices.build_code_failure_notice(payment)
        await settlement.notify_payer(session, account, payment, notice)
        await settlement.request_refund(session, payment.id)
        return
    unlock_code.status = UnlockCodeStatus.issued
    unlock_code.code = device_code.code
    unlock_code.expires_at = device_code.expires_at
    if unlock_code.user_id is not None:
        notice = payment_notices.build_code_ready_notice(account, unlock_code)
        await settlement.notify_payer(session, account, payment, notice)
