from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from milepost.accounts.models import Account
from milepost.accounts.service import AccountFilterQuery, AccountIdQuery
from milepost.appointments import queries, service
from milepost.appointments.schemas import (
    AppointmentCreate,
    AppointmentMove,
    AppointmentRead,
    ReminderSettings,
    VisitOverview,
)
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import ReadSession, WriteSession
from milepost.core.idempotency import IdempotencyKey, claim_idempotency_key
from milepost.core.ownership import get_owned
from milepost.core.pagination import Page, PageQuery

router = APIRouter(prefix="/appointments", tags=["appointments"])

AppointmentIdPath = Annotated[UUID, Path(alias="appointmentId")]


@router.get("")
async def list_appointments(
    user: CurrentUser,
    session: ReadSession,
    page: PageQuery,
    account_id: AccountFilterQuery = None,
    is_open: Annotated[bool | None, Query(alias="isOpen")] = None,
) -> Page[AppointmentRead]:
    if account_id is not None:
        await get_owned(session, Account, account_id, user_id=user.id)
    return await queries.list_visits(
        session, user_id=user.id, account_id=account_id, is_open=is_open, page=page
    )


@router.get("/overview")
async def get_visit_overview(
    account_id: AccountIdQuery, user: CurrentUser, session: ReadSession
) -> VisitOverview:
    """The account's open visits, what it may book, and the earliest slot at its usual center."""
    return await service.get_overview(session, user_id=user.id, account_id=account_id)


@router.post("", status_code=201)
async def create_appointment(
    body: AppointmentCreate, key: IdempotencyKey, user: CurrentUser, session: WriteSession
) -> AppointmentRead:
    claim = await claim_idempotency_key(
        session, user_id=user.id, key=key, operation="create_appointment", request=body
    )
    if not claim.is_repeat:
        await service.book_visit(session, user_id=user.id, booking=body, visit_id=claim.resource_id)
    return await queries.get_visit(session, claim.resource_id, user_id=user.id)


@router.put("/{appointmentId}/slot")
async def reschedule_appointment(
    visit_id: AppointmentIdPath, body: AppointmentMove, user: CurrentUser, session: WriteSession
) -> AppointmentRead:
    await service.reschedule_visit(session, visit_id, user_id=user.id, slot_id=body.slot_id)
    return await queries.get_visit(session, visit_id, user_id=user.id)


@router.post("/{appointmentId}/cancel")
async def cancel_appointment(
    visit_id: AppointmentIdPath, user: CurrentUser, session: WriteSession
) -> AppointmentRead:
    await service.cancel_visit(session, visit_id, user_id=user.id)
    return await queries.get_visit(session, visit_id, user_id=user.id)


@router.put("/{appointmentId}/reminders")
async def update_appointment_reminders(
    visit_id: AppointmentIdPath, body: ReminderSettings, user: CurrentUser, session: WriteSession
) -> AppointmentRead:
    await service.update_reminders(session, visit_id, user_id=user.id, settings=body)
    return await queries.get_visit(session, visit_id, user_id=user.id)
