"""Reads. Callers pass only accounts that they have checked the ownership of."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, String, Uuid, any_, bindparam, case, cast, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from milepost.accounts.models import Account, ProgramType
from milepost.appointments.models import IS_VISIT_OPEN, Appointment, AppointmentStatus
from milepost.appointments.rules import (
    CHANGE_CUTOFF,
    CLIENT_KINDS_BY_STATUS,
    SERVICE_BY_KIND,
    list_allowed_kinds,
)
from milepost.appointments.schemas import AppointmentRead, OfferedSlot, VisitOffer, VisitSummary
from milepost.centers.models import ServiceCenter, Slot
from milepost.centers.schemas import CenterSummary
from milepost.centers.service import filter_calendar_slots, offers_service
from milepost.centers.slots import IS_SLOT_OPEN
from milepost.core.errors import NotFoundError
from milepost.core.ownership import is_owned_by
from milepost.core.pagination import Page, PageRequest, build_page, limit_to_page

VisitSelect = Select[Appointment, ServiceCenter, int, ProgramType]


def select_visits() -> VisitSelect:
    """Filter and order this statement, then pass it to `read_visits`."""
    return (
        select(Appointment, ServiceCenter, Slot.duration_min, col(Account.program_type))
        .join_from(Appointment, Slot)
        .join_from(Slot, ServiceCenter)
        .join_from(Appointment, Account)
    )


# Home's statements are built once, since building them costs more than running them.
IS_LISTED_ACCOUNT = col(Account.id) == any_(bindparam("account_ids", type_=ARRAY(Uuid)))
SELECT_OPEN_VISITS = (
    select_visits().where(IS_LISTED_ACCOUNT, IS_VISIT_OPEN).order_by(col(Appointment.starts_at))
)


async def read_visits(
    session: AsyncSession, statement: VisitSelect, parameters: Mapping[str, Any] | None = None
) -> list[AppointmentRead]:
    rows = await session.exec(statement, params=parameters)
    return [
        AppointmentRead(
            **visit.model_dump(include=set(AppointmentRead.model_fields)),
            program_type=program_type,
            duration_min=duration_min,
            changeable_until=visit.starts_at - CHANGE_CUTOFF,
            center=CenterSummary.model_validate(center),
        )
        for visit, center, duration_min, program_type in rows
    ]


async def get_visit(session: AsyncSession, visit_id: UUID, *, user_id: UUID) -> AppointmentRead:
    statement = select_visits().where(Appointment.id == visit_id, is_owned_by(Account, user_id))
    visits = await read_visits(session, statement)
    if not visits:
        raise NotFoundError
    return visits[0]


async def list_visits(
    session: AsyncSession,
    *,
    user_id: UUID,
    account_id: UUID | None,
    is_open: bool | None,
    page: PageRequest,
) -> Page[AppointmentRead]:
    statement = select_visits().where(is_owned_by(Account, user_id))
    if account_id is not None:
        statement = statement.where(Appointment.account_id == account_id)
    if is_open is not None:
        statement = statement.where(IS_VISIT_OPEN if is_open else ~IS_VISIT_OPEN)
    visits = await read_visits(session, limit_to_page(statement, Appointment, page, "starts_at"))
    return build_page(visits, page, lambda visit: visit, "starts_at")


async def get_slot_center(session: AsyncSession, slot_id: UUID) -> ServiceCenter:
    statement = select(ServiceCenter).join(Slot).where(Slot.id == slot_id)
    center = (await session.exec(statement)).first()
    if center is None:
        raise NotFoundError
    return center


async def summarize_visits(
    session: AsyncSession, accounts: Sequence[Account]
) -> dict[UUID, VisitSummary]:
    """Return each account's open visits and offer, in two statements for any number of them."""
    account_ids = [account.id for account in accounts]
    all_open_visits = await read_visits(session, SELECT_OPEN_VISITS, {"account_ids": account_ids})
    usual_centers = await find_usual_centers(session, account_ids)

    summaries = {}
    for account in accounts:
        open_visits = [visit for visit in all_open_visits if visit.account_id == account.id]
        open_kinds = {visit.kind for visit in open_visits}
        allowed_kinds = list_allowed_kinds(account)
        offer = None
        if allowed_kinds and allowed_kinds[0] not in open_kinds and account.id in usual_centers:
            center, earliest_slot = usual_centers[account.id]
            offer = VisitOffer(kind=allowed_kinds[0], center=center, earliest_slot=earliest_slot)
        summaries[account.id] = VisitSummary(
            open_visits=open_visits,
            bookable_kinds=[kind for kind in allowed_kinds if kind not in open_kinds],
            offer=offer,
        )
    return summaries


@cache
def select_usual_centers() -> Select[UUID, ServiceCenter, Any, Any]:
    needed_service = case(
        *(
            (col(Account.status) == status, cast(SERVICE_BY_KIND[kinds[0]], String))
            for status, kinds in CLIENT_KINDS_BY_STATUS.items()
        )
    )
    usual_center_id = (
        select(Slot.center_id)
        .join_from(Appointment, Slot)
        .join_from(Slot, ServiceCenter)
        .where(Appointment.account_id == Account.id, offers_service(needed_service))
        .order_by(
            col(Appointment.status) == AppointmentStatus.cancelled,
            col(Appointment.starts_at).desc(),
        )
        .limit(1)
        .correlate(Account)
        .lateral()
    )
    earliest_slot = (
        select(Slot.id, Slot.starts_at)
        .where(IS_SLOT_OPEN, *filter_calendar_slots())
        .order_by(col(Slot.starts_at))
        .limit(1)
        .correlate(ServiceCenter)
        .lateral()
    )
    return (
        select(Account.id, ServiceCenter, earliest_slot.c.id, earliest_slot.c.starts_at)
        .join_from(Account, usual_center_id, true())
        .join(ServiceCenter, col(ServiceCenter.id) == usual_center_id.c.center_id)
        .outerjoin(earliest_slot, true())
        .where(IS_LISTED_ACCOUNT)
    )


async def find_usual_centers(
    session: AsyncSession, account_ids: Sequence[UUID]
) -> dict[UUID, tuple[CenterSummary, OfferedSlot | None]]:
    """Find the last center each account used that still offers the service it needs next."""
    rows = await session.exec(select_usual_centers(), params={"account_ids": account_ids})
    return {
        account_id: (
            CenterSummary.model_validate(center),
            OfferedSlot(id=slot_id, starts_at=starts_at) if slot_id else None,
        )
        for account_id, center, slot_id, starts_at in rows
    }
