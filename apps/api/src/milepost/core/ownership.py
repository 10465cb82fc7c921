"""The one place that scopes client data to its owner: tables with a `user_id` column."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement
from sqlalchemy.orm import class_mapper
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from milepost.core.errors import NotFoundError
from milepost.core.models import Record, Table

TableT = TypeVar("TableT", bound=Table)
RecordT = TypeVar("RecordT", bound=Record)


def is_owned_by(model: type[Table], user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return class_mapper(model).columns["user_id"] == user_id


def select_owned(
    model: type[TableT], user_id: UUID | BindParameter[UUID]
) -> SelectOfScalar[TableT]:
    return select(model).where(is_owned_by(model, user_id))


async def get_owned(
    session: AsyncSession,
    model: type[RecordT],
    record_id: UUID,
    *,
    user_id: UUID,
    lock: bool = False,
) -> RecordT:
    """Return the row, re-read under a row lock if `lock`. Another user's id is not found."""
    statement = select_owned(model, user_id).where(col(model.id) == record_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
        statement = statement.execution_options(populate_existing=True)
    record = (await session.exec(statement)).first()
    if record is None:
        raise NotFoundError
    return record
