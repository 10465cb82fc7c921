from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, status

from milepost.accounts.models import Account
from milepost.accounts.service import AccountFilterQuery
from milepost.auth.dependencies import CurrentUser
from milepost.billing import history, payments
from milepost.billing.errors import NoReceiptError
from milepost.billing.models import Payment
from milepost.billing.receipts import RECEIPT_MIME, build_receipt, get_receipt_filename
from milepost.billing.schemas import PaymentCreate, PaymentDetail, PaymentRead
from milepost.billing.settlement import UNPAID_STATUSES
from milepost.core.dependencies import AppRuntime, ReadSession, RequestLanguage, WriteSession
from milepost.core.idempotency import IdempotencyKey, claim_idempotency_key
from milepost.core.ownership import get_owned
from milepost.core.pagination import Page, PageQuery
from milepost.core.pdf import render_pdf
from milepost.core.rate_limits import RateLimit, count_attempt

router = APIRouter(tags=["payments"])

PaymentId = Annotated[UUID, Path(alias="paymentId")]

# Rendering a PDF is the costliest thing that a client can ask of billing.
RECEIPT_LIMIT = RateLimit("receipt", max_attempts=20, window=timedelta(minutes=1))


@router.get("/payments")
async def list_payments(
    user: CurrentUser, runtime: AppRuntime, page: PageQuery, account_id: AccountFilterQuery = None
) -> Page[PaymentRead]:
    return await history.list_payments(
        runtime.database, page, user_id=user.id, account_id=account_id
    )


@router.post("/payments", status_code=status.HTTP_201_CREATED)
async def create_payment(
    body: PaymentCreate, key: IdempotencyKey, user: CurrentUser, session: WriteSession
) -> PaymentDetail:
    claim = await claim_idempotency_key(
        session, user_id=user.id, key=key, operation="create_payment", request=body
    )
    if not claim.is_repeat:
        await payments.start_payment(session, body, payment_id=claim.resource_id, user_id=user.id)
    return await history.get_payment_detail(session, claim.resource_id, user_id=user.id)


@router.get("/payments/{paymentId}")
async def get_payment(
    payment_id: PaymentId, user: CurrentUser, session: ReadSession
) -> PaymentDetail:
    return await history.get_payment_detail(session, payment_id, user_id=user.id)


@router.get(
    "/payments/{paymentId}/receipt",
    response_class=Response,
    responses={200: {"content": {RECEIPT_MIME: {}}}},
)
async def download_receipt(
    payment_id: PaymentId,
    user: CurrentUser,
    runtime: AppRuntime,
    language: RequestLanguage,
) -> Response:
    await count_attempt(runtime, RECEIPT_LIMIT, user.id)
    async with runtime.database.connect() as session:
        payment = await get_owned(session, Payment, payment_id, user_id=user.id)
        account = await session.get_one(Account, payment.account_id)
    if payment.status in UNPAID_STATUSES:
        raise NoReceiptError
    receipt = build_receipt(
        account, payment, language=language, help_phone=runtime.settings.help_phone
    )
    return Response(
        await render_pdf(receipt),
        media_type=RECEIPT_MIME,
        headers={"Content-Disposition": f'attachment; filename="{get_receipt_filename(payment)}"'},
    )
