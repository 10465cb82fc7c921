"""Keyset pages, which stand in for the library's lists: those use COUNT(*) and OFFSET."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request

from milepost.core.models import Record
from milepost.core.pagination import build_page, limit_to_page, parse_page_request

PAGE_SIZE = 25


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[Any]
    next_cursor: str | None = None


async def fetch_page(
    session: AsyncSession,
    request: Request,
    statement: Select[*tuple[Any, ...]],
    model: type[Record],
    *,
    is_oldest_first: bool = False,
) -> RowPage:
    """Return the rows after the `cursor` query parameter. `statement` selects `model` first."""
    page = await parse_page_request(request.query_params.get("cursor"), PAGE_SIZE)
    if is_oldest_first:
        key = (col(model.created_at), col(model.id))
        if page.before is not None:
            statement = statement.where(tuple_(*key) > page.before)
        statement = statement.order_by(None).order_by(*key).limit(PAGE_SIZE + 1)
    else:
        statement = limit_to_page(statement, model, page)
    rows = (await session.exec(statement)).all()  # type: ignore[call-overload]
    records = [row if isinstance(row, model) else row[0] for row in rows]
    next_cursor = build_page(records, page, lambda record: record.id).next_cursor
    return RowPage(rows[:PAGE_SIZE], next_cursor)
