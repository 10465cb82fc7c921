from fastapi import APIRouter, status

from milepost.accounts.service import AccountIdQuery
from milepost.auth.dependencies import CurrentUser
from milepost.billing import history, unlock_purchases
from milepost.billing.schemas import PaymentDetail, UnlockCodePurchase, UnlockOfferRead
from milepost.core.dependencies import ReadSession, RequestLanguage, WriteSession
from milepost.core.idempotency import IdempotencyKey, claim_idempotency_key

router = APIRouter(tags=["payments"])


@router.get("/unlock-codes/offer")
async def get_unlock_offer(
    account_id: AccountIdQuery, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> UnlockOfferRead:
    return await unlock_purchases.build_offer(
        session, account_id, user_id=user.id, language=language
    )


@router.post("/unlock-codes", status_code=status.HTTP_201_CREATED)
async def purchase_unlock_code(
    body: UnlockCodePurchase, key: IdempotencyKey, user: CurrentUser, session: WriteSession
) -> PaymentDetail:
    """Return the pending payment. Poll it until it fails or its `unlockCode` stops `issuing`."""
    claim = await claim_idempotency_key(
        session, user_id=user.id, key=key, operation="purchase_unlock_code", request=body
    )
    if not claim.is_repeat:
        await unlock_purchases.start_purchase(
            session, body, payment_id=claim.resource_id, user_id=user.id
        )
    return await history.get_payment_detail(session, claim.resource_id, user_id=user.id)
