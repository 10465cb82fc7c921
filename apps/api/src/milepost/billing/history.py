"""Reads payments."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Integer, Select, bindparam, select, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.billing.models import Payment, PaymentKind
from milepost.billing.schemas import PaymentDetail, PaymentRead, UnlockCodeRead
from milepost.billing.unlock_codes import find_code_of_payment
from milepost.core.database import Database
from milepost.core.ownership import get_owned, is_owned_by
from milepost.core.pagination import Page, PageRequest, build_page

PAYMENT_FIELDS = tuple(PaymentRead.model_fields)
PAYMENTS_ADAPTER = TypeAdapter(list[PaymentRead])


@cache
def build_history_statement(*, has_account: bool, has_cursor: bool) -> Select[*tuple[Any, ...]]:
    """Cached, since building the statement costs about as much as running it."""
    columns = class_mapper(Payment).columns
    statement = (
        select(*(columns[name] for name in PAYMENT_FIELDS))
        .where(is_owned_by(Payment, bindparam("user_id")))
        .order_by(columns.created_at.desc(), columns.id.desc())
        .limit(bindparam("row_count", type_=Integer))
    )
    if has_account:
        statement = statement.where(col(Payment.account_id) == bindparam("account_id"))
    if has_cursor:
        cursor = tuple_(
            bindparam("before_time", type_=columns.created_at.type),
            bindparam("before_id", type_=columns.id.type),
        )
        statement = statement.where(tuple_(columns.created_at, columns.id) < cursor)
    return statement


async def list_payments(
    database: Database, page: PageRequest, *, user_id: UUID, account_id: UUID | None
) -> Page[PaymentRead]:
    statement = build_history_statement(
        has_account=account_id is not None, has_cursor=page.before is not None
    )
    before_time, before_id = page.before or (None, None)
    parameters = {
        "user_id": user_id,
        "account_id": account_id,
        "before_time": before_time,
        "before_id": before_id,
        "row_count": page.limit + 1,
    }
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
