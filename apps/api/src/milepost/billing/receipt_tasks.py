"""Sends a receipt with its PDF, which is too slow to render under the account's row lock."""

from dataclasses import replace
from uuid import UUID

from milepost.accounts.models import Account
from milepost.billing.jobs import SEND_RECEIPT
from milepost.billing.models import Payment, PaymentStatus
from milepost.billing.payment_notices import build_receipt_notice
from milepost.billing.receipts import RECEIPT_MIME, build_receipt, get_receipt_filename
from milepost.billing.settlement import notify_payer
from milepost.core.i18n import Language
from milepost.core.jobs import handle_job
from milepost.core.pdf import render_pdf
from milepost.core.runtime import Runtime
from milepost.gateways.email import Attachment
from milepost.users.models import User


@handle_job(SEND_RECEIPT)
async def send_receipt(runtime: Runtime, *, payment_id: UUID) -> None:
    async with runtime.database.connect() as session:
        payment = await session.get_one(Payment, payment_id)
        account = await session.get_one(Account, payment.account_id)
        payer = await session.get(User, payment.user_id) if payment.user_id else None
    # A receipt that follows the notice of a refund would read as a second charge.
    if payment.status is PaymentStatus.refunded:
        return
    receipt = build_receipt(
        account,
        payment,
        language=payer.language if payer else Language.en,
        help_phone=runtime.settings.help_phone,
    )
    attachment = Attachment(get_receipt_filename(payment), RECEIPT_MIME, await render_pdf(receipt))
    notice = replace(build_receipt_notice(account, payment), attachment=attachment)
    async with runtime.database.begin() as session:
        await notify_payer(session, account, payment, notice)
