"""Keyset pages, which stand in for the library's lists: those use COUNT(*) and OFFSET."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request

from milepost.core.models import Record
from milepost.core.pagination import encode_cursor, parse_page_request

PAGE_SIZE = 25

AnySelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[Any]
    next_cursor: str | None = None


@dataclass(frozen=True)
class Listing:
    """A `statement` that selects `model` first, paged by `(time_field, id)`."""

    statement: AnySelect
    model: type[Record]
    time_field: str = "created_at"
    is_oldest_first: bool = False

    async def fetch(
        self, session: AsyncSession, cursor: str | None = None, size: int = PAGE_SIZE
    ) -> RowPage:
        key = (getattr(self.model, self.time_field), col(self.model.id))
        statement = self.statement.order_by(None)
        if last_key := (await parse_page_request(cursor)).before:
            statement = statement.where(
                tuple_(*key) > last_key if self.is_oldest_first else tuple_(*key) < last_key
            )
        order = key if self.is_oldest_first else [column.desc() for column in key]
        statement = statement.order_by(*order).limit(size + 1)
        rows = (await session.exec(statement)).all()  # type: ignore[call-overload]
        if len(rows) <= size:
            return RowPage(rows)
        last_row = rows[size - 1]
        record = last_row if isinstance(last_row, self.model) else last_row[0]
        return RowPage(rows[:size], encode_cursor(getattr(record, self.time_field), record.id))


def get_cursor(request: Request) -> str | None:
    return request.query_params.get("cursor")


async def fetch_page(
    session: AsyncSession, request: Request, statement: AnySelect, model: type[Record]
) -> RowPage:
    """Return the requested page of `statement`, newest first."""
    return await Listing(statement, model).fetch(session, get_cursor(request))
