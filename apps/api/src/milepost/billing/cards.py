"""Saved cards. The card number stays with the processor; only its token is stored.

Each change locks the user, so that exactly one of their cards is the default.
"""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.billing import errors
from milepost.billing.jobs import DELETE_CARD
from milepost.billing.models import Autopay, CardSession, PaymentMethod
from milepost.billing.schemas import CardStatus, PaymentMethodRead
from milepost.core.errors import NotFoundError
from milepost.core.jobs import defer_job, defer_jobs
from milepost.core.ownership import get_owned, is_owned_by, select_owned
from milepost.gateways.processor import Card
from milepost.users.service import lock_user

MAX_CARD_COUNT = 20


def get_card_status(method: PaymentMethod, today: date) -> CardStatus:
    if method.last_valid_on < today:
        return "expired"
    return "declined" if method.is_hard_declined else "usable"


async def get_usable_card(
    session: AsyncSession, method_id: UUID | None, *, user_id: UUID, today: date
) -> PaymentMethod:
    """Return the card under its row lock, which holds off a concurrent deletion."""
    if method_id is None:
        raise errors.CardRequiredError
    method = await get_owned(session, PaymentMethod, method_id, user_id=user_id, lock=True)
    status = get_card_status(method, today)
    if status == "expired":
        raise errors.CardExpiredError
    if status == "declined":
        raise errors.CardBlockedError
    return method


async def list_cards(session: AsyncSession, *, user_id: UUID) -> Sequence[PaymentMethod]:
    """Return the default card, then the others, newest first."""
    statement = select_owned(PaymentMethod, user_id).order_by(
        col(PaymentMethod.is_default).desc(), col(PaymentMethod.created_at).desc()
    )
    return (await session.exec(statement)).all()


async def build_card_reads(
    session: AsyncSession, methods: Sequence[PaymentMethod], *, today: date
) -> list[PaymentMethodRead]:
    statement = select(Autopay).where(col(Autopay.method_id).in_([item.id for item in methods]))
    autopays = (await session.exec(statement)).all()
    return [
        PaymentMethodRead(
            **method.model_dump(include=set(PaymentMethodRead.model_fields)),
            status=get_card_status(method, today),
            autopay_account_ids=[
                autopay.account_id for autopay in autopays if autopay.method_id == method.id
            ],
        )
        for method in methods
    ]


async def check_card_limit(session: AsyncSession, *, user_id: UUID) -> None:
    if len(await list_cards(session, user_id=user_id)) >= MAX_CARD_COUNT:
        raise errors.TooManyCardsError(count=MAX_CARD_COUNT)


async def start_card_session(session: AsyncSession, *, user_id: UUID) -> CardSession:
    await check_card_limit(session, user_id=user_id)
    card_session = CardSession(user_id=user_id)
    session.add(card_session)
    return card_session


async def save_card(session: AsyncSession, card_session_id: UUID, card: Card) -> None:
    """Save the card entered in a session, once: the app and a webhook both report it.

    A card over `MAX_CARD_COUNT`, from a page opened before the limit was reached, is discarded.
    """
    card_session = await session.get(CardSession, card_session_id)
    if card_session is None:
        return
    await lock_user(session, card_session.user_id)
    completion = await session.exec(
        update(CardSession)
        .where(col(CardSession.id) == card_session_id, ~col(CardSession.is_completed))
        .values(is_completed=True)
    )
    if completion.rowcount == 0:
        return
    card_count = len(await list_cards(session, user_id=card_session.user_id))
    if card_count >= MAX_CARD_COUNT:
        await defer_job(session, DELETE_CARD, token=card.token)
        return
    session.add(
        PaymentMethod(
            id=card_session_id,
            user_id=card_session.user_id,
            processor_token=card.token,
            brand=card.brand,
            last4=card.last4,
            exp_month=card.exp_month,
            exp_year=card.exp_year,
            is_default=card_count == 0,
        )
    )


async def get_card_of_session(session: AsyncSession, card_session: CardSession) -> PaymentMethod:
    """Return the card that the completed `card_session` saved, or raise why there is none."""
    method = await session.get(PaymentMethod, card_session.id)
    if method is None:
        await check_card_limit(session, user_id=card_session.user_id)
        raise NotFoundError
    return method


async def set_default_card(
    session: AsyncSession, method_id: UUID, *, user_id: UUID
) -> PaymentMethod:
    await lock_user(session, user_id)
    method = await get_owned(session, PaymentMethod, method_id, user_id=user_id)
    await session.exec(
        update(PaymentMethod)
        .where(is_owned_by(PaymentMethod, user_id), col(PaymentMethod.is_default))
        .values(is_default=False)
    )
    method.is_default = True
    return method


async def delete_card(session: AsyncSession, method_id: UUID, *, user_id: UUID) -> None:
    await lock_user(session, user_id)
    method = await get_owned(session, PaymentMethod, method_id, user_id=user_id, lock=True)
    if (await session.exec(select(Autopay).where(Autopay.method_id == method_id))).first():
        raise errors.CardUsedByAutopayError
    await session.delete(method)
    await defer_job(session, DELETE_CARD, token=method.processor_token)
    if remaining_cards := await list_cards(session, user_id=user_id):
        remaining_cards[0].is_default = True


async def delete_all_cards(session: AsyncSession, *, user_id: UUID) -> None:
    """The caller has turned off the user's autopay."""
    await lock_user(session, user_id)
    await session.exec(delete(CardSession).where(is_owned_by(CardSession, user_id)))
    deleted_rows = await session.exec(
        delete(PaymentMethod)
        .where(is_owned_by(PaymentMethod, user_id))
        .returning(col(PaymentMethod.processor_token))
    )
    await defer_jobs(session, DELETE_CARD, [{"token": token} for token in deleted_rows.scalars()])
