from collections.abc import Sequence
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.auth.dependencies import CurrentUser
from milepost.billing import cards
from milepost.billing.errors import CardNotEnteredError
from milepost.billing.models import CardSession, PaymentMethod
from milepost.billing.schemas import (
    CardSessionCreate,
    CardSessionRead,
    PaymentMethodCreate,
    PaymentMethodRead,
)
from milepost.core.clock import get_local_date
from milepost.core.dependencies import AppRuntime, ReadSession, RequestLanguage, WriteSession
from milepost.core.ownership import get_owned
from milepost.core.pagination import Page
from milepost.core.rate_limits import RateLimit, count_attempt
from milepost.core.runtime import Runtime
from milepost.gateways.processor import CardSessionRequest

router = APIRouter(tags=["paymentMethods"])

MethodId = Annotated[UUID, Path(alias="methodId")]

# Keeps the hosted page from being used to try out stolen card numbers.
CARD_SESSION_LIMIT = RateLimit("card_session", max_attempts=20, window=timedelta(hours=1))


async def build_reads(
    runtime: Runtime, session: AsyncSession, methods: Sequence[PaymentMethod]
) -> list[PaymentMethodRead]:
    today = get_local_date(runtime.settings.time_zone)
    return await cards.build_card_reads(session, methods, today=today)


@router.get("/payment-methods")
async def list_payment_methods(
    user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> Page[PaymentMethodRead]:
    methods = await cards.list_cards(session, user_id=user.id)
    return Page(items=await build_reads(runtime, session, methods))


@router.post("/card-sessions", status_code=status.HTTP_201_CREATED)
async def create_card_session(
    body: CardSessionCreate, user: CurrentUser, runtime: AppRuntime, language: RequestLanguage
) -> CardSessionRead:
    """Return the address of the processor's card page, which ends at `returnUrl`."""
    await count_attempt(runtime, CARD_SESSION_LIMIT, user.id)
    # Committed before the call, so that a slow processor holds no database connection.
    async with runtime.database.begin() as session:
        card_session = await cards.start_card_session(session, user_id=user.id)
    hosted_page = await runtime.gateways.processor.create_card_session(
        CardSessionRequest(reference=card_session.id, return_url=body.return_url, language=language)
    )
    return CardSessionRead(id=card_session.id, url=hosted_page.url)


@router.post("/payment-methods", status_code=status.HTTP_201_CREATED)
async def create_payment_method(
    body: PaymentMethodCreate, user: CurrentUser, runtime: AppRuntime
) -> PaymentMethodRead:
    """Save the card entered in a card session. It is safe to repeat."""
    async with runtime.database.connect() as session:
        card_session = await get_owned(session, CardSession, body.session_id, user_id=user.id)
    if not card_session.is_completed:
        hosted_page = await runtime.gateways.processor.get_card_session(card_session.id)
        if hosted_page is None or hosted_page.card is None:
            raise CardNotEnteredError
        async with runtime.database.begin() as session:
            await cards.save_card(session, card_session.id, hosted_page.card)
    async with runtime.database.connect() as session:
        method = await cards.get_card_of_session(session, card_session)
        return (await build_reads(runtime, session, [method]))[0]


@router.put("/payment-methods/{methodId}/default")
async def set_default_payment_method(
    method_id: MethodId, user: CurrentUser, session: WriteSession, runtime: AppRuntime
) -> PaymentMethodRead:
    method = await cards.set_default_card(session, method_id, user_id=user.id)
    return (await build_reads(runtime, session, [method]))[0]


@router.delete("/payment-methods/{methodId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_payment_method(
    method_id: MethodId, user: CurrentUser, session: WriteSession
) -> None:
    await cards.delete_card(session, method_id, user_id=user.id)
