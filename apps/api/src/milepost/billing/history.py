"""Reads payments."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.billing.models import Payment, PaymentKind
from milepost.billing.schemas import PaymentDetail, PaymentRead, UnlockCodeRead
from milepost.billing.unlock_codes import find_code_of_payment
from milepost.core.database import Database
from milepost.core.ownership import get_owned, is_owned_by
from milepost.core.pagination import Page, PageRequest, build_page, limit_to_any_page

PAYMENT_FIELDS = tuple(PaymentRead.model_fields)
PAYMENTS_ADAPTER = TypeAdapter(list[PaymentRead])


@cache
def build_history_statement(*, has_account: bool, has_cursor: bool) -> Select[*tuple[Any, ...]]:
    """Cached, since building the statement costs about as much as running it."""
    columns = class_mapper(Payment).columns
    statement = select(*(columns[name] for name in PAYMENT_FIELDS)).where(
        is_owned_by(Payment, bindparam("user_id"))
    )
    if has_account:
        statement = statement.where(col(Payment.account_id) == bindparam("account_id"))
    return limit_to_any_page(statement, Payment, has_cursor=has_cursor)


async def list_payments(
    database: Database, page: PageRequest, *, user_id: UUID, account_id: UUID | None
) -> Page[PaymentRead]:
    statement = build_history_statement(
        has_account=account_id is not None, has_cursor=page.before is not None
    )
    parameters = {"user_id": user_id, "account_id": account_id} | page.parameters
    rows = await database.fetch_rows(statement, parameters)
    if not rows and account_id is not None:
        # Only an empty page can belong to another user's account, which is not found.
        async with database.connect() as session:
            await get_owned(session, Account, account_id, user_id=user_id)
    values = [dict(zip(PAYMENT_FIELDS, row, strict=True)) for row in rows]
    payments = PAYMENTS_ADAPTER.validate_python(values, by_alias=False, by_name=True)
    return build_page(payments, page, lambda payment: payment)


async def get_payment_detail(
    session: AsyncSession, payment_id: UUID, *, user_id: UUID
) -> PaymentDetail:
    payment = await get_owned(session, Payment, payment_id, user_id=user_id)
    detail = PaymentDetail.model_validate(payment)
    if payment.kind is PaymentKind.unlock_code and (
        unlock_code := await find_code_of_payment(session, payment_id)
    ):
        detail.unlock_code = UnlockCodeRead.model_validate(unlock_code)
    return detail
