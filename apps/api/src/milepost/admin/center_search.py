"""Finds centers by name, address or code, for the center list and the center dropdowns."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.centers.models import ServiceCenter
from milepost.core.schemas import Schema

MAX_OPTION_COUNT = 50


class CenterFilter(Schema):
    center_id: UUID | None = None
    center_search: str = ""


@dataclass(frozen=True)
class CenterPicker:
    """The context of the `center_picker` macro."""

    search: str
    name_by_id: Mapping[UUID, str]
    is_truncated: bool
    selected: ServiceCenter | None


def matches_center_search(search: str) -> ColumnElement[bool]:
    if not search:
        return true()
    return (
        col(ServiceCenter.name).icontains(search, autoescape=True)
        | col(ServiceCenter.address_text).icontains(search, autoescape=True)
        | (col(ServiceCenter.external_code) == search)
    )


async def load_center_picker(
    session: AsyncSession, filters: CenterFilter, *conditions: ColumnElement[bool]
) -> CenterPicker:
    """List the first centers that meet `conditions` and the search. A sole match is selected."""
    conditions = (*conditions, matches_center_search(filters.center_search))
    options = select(ServiceCenter.id, ServiceCenter.name).where(*conditions)
    statement = options.order_by(ServiceCenter.name).limit(MAX_OPTION_COUNT + 1)
    rows = (await session.exec(statement)).all()
    name_by_id = dict(rows[:MAX_OPTION_COUNT])
    center_id = rows[0][0] if filters.center_search and len(rows) == 1 else filters.center_id
    selection = select(ServiceCenter).where(ServiceCenter.id == center_id, *conditions)
    selected = (await session.exec(selection)).first() if center_id else None
    if selected:
        name_by_id[selected.id] = selected.name
    return CenterPicker(filters.center_search, name_by_id, len(rows) > MAX_OPTION_COUNT, selected)
