"""Keyset pagination, newest first. A page costs the same at any depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, Protocol, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import DateTime, Integer, Select, Uuid, bindparam, tuple_
from sqlmodel import col

from milepost.core.errors import InvalidInputError
from milepost.core.models import Record
from milepost.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


class PagedRow(Protocol):
    @property
    def created_at(self) -> datetime: ...
    @property
    def id(self) -> UUID: ...


ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT", bound=PagedRow)
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    before: tuple[datetime, UUID] | None = None

    @property
    def parameters(self) -> dict[str, object]:
        """The values for a statement from `limit_to_any_page`."""
        before_time, before_id = self.before or (None, None)
        return {"before_time": before_time, "before_id": before_id, "row_count": self.limit + 1}


def encode_cursor(sort_time: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((sort_time, row_id))).decode()


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    if not cursor:
        return PageRequest(limit)
    try:
        return PageRequest(limit, CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor)))
    except ValueError as error:
        raise InvalidInputError from error


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


def limit_to_any_page(
    statement: SelectT, model: type[Record], *, has_cursor: bool, sort_field: str = "created_at"
) -> SelectT:
    """Order and limit a `statement` that is built once and run with `PageRequest.parameters`."""
    sort_column = col(getattr(model, sort_field))
    if has_cursor:
        cursor = tuple_(
            bindparam("before_time", type_=DateTime(timezone=True)),
            bindparam("before_id", type_=Uuid),
        )
        statement = statement.where(tuple_(sort_column, col(model.id)) < cursor)
    newest_first = (sort_column.desc(), col(model.id).desc())
    return statement.order_by(*newest_first).limit(bindparam("row_count", type_=Integer))


def limit_to_page(
    statement: SelectT, model: type[Record], page: PageRequest, sort_field: str = "created_at"
) -> SelectT:
    """Order and limit `statement`. The one extra row tells `build_page` that more exist."""
    return limit_to_any_page(
        statement, model, has_cursor=page.before is not None, sort_field=sort_field
    ).params(page.parameters)


def build_page(
    rows: Sequence[RowT],
    page: PageRequest,
    build_item: Callable[[RowT], ItemT],
    sort_field: str = "created_at",
) -> Page[ItemT]:
    items = [build_item(row) for row in rows[: page.limit]]
    if len(rows) <= page.limit:
        return Page(items=items)
    last_row = rows[page.limit - 1]
    return Page(items=items, next_cursor=encode_cursor(getattr(last_row, sort_field), last_row.id))
