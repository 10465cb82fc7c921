"""Loads the contents of a program record."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Any, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from milepost.accounts.models import Account
from milepost.appointments.models import Appointment
from milepost.appointments.queries import read_visits, select_visits
from milepost.appointments.schemas import AppointmentRead
from milepost.billing.models import LedgerEntry, Payment, PaymentKind, PaymentStatus
from milepost.core.clock import get_local_date
from milepost.core.ownership import get_owned, select_owned
from milepost.documents.models import Document
from milepost.notes.models import Note
from milepost.privacy.errors import PeriodOrderError, RecordTooLongError
from milepost.privacy.schemas import ProgramRecordQuery
from milepost.profiles.service import get_or_build_profile, is_account_holder

RowT = TypeVar("RowT", LedgerEntry, Payment, Document, Note)

MAX_ROW_COUNT = 2000


@dataclass(frozen=True)
class ProgramRecord:
    account: Account
    case_number: str | None
    starts_on: date
    ends_on: date
    opening_balance_cents: int
    entries: Sequence[LedgerEntry]
    confirmation_numbers: dict[UUID, str]
    """By payment id, for the payments in `entries`."""
    code_purchases: Sequence[Payment]
    """Listed apart from `entries`, since their fee never touches the balance."""
    visits: Sequence[AppointmentRead]
    documents: Sequence[Document]
    notes: Sequence[Note]
    """Empty unless the client includes them."""


async def load_program_record(
    session: AsyncSession, user_id: UUID, query: ProgramRecordQuery
) -> ProgramRecord:
    account = await get_owned(session, Account, query.account_id, user_id=user_id)
    ends_on = query.ends_on or get_local_date(account.time_zone)
    starts_on = query.starts_on or min(await find_first_date(session, account), ends_on)
    if ends_on < starts_on:
        raise PeriodOrderError
    zone = ZoneInfo(account.time_zone)
    start = datetime.combine(starts_on, time.min, zone)
    end = datetime.combine(ends_on, time.max, zone)

    async def list_rows(statement: SelectOfScalar[RowT], *order: Mapped[Any]) -> Sequence[RowT]:
        return (await session.exec(statement.order_by(*order).limit(MAX_ROW_COUNT + 1))).all()

    async def list_owned_rows(model: type[RowT], *conditions: Any) -> Sequence[RowT]:
        statement = select_owned(model, user_id).where(
            model.account_id == account.id, col(model.created_at).between(start, end), *conditions
        )
        return await list_rows(statement, col(model.created_at))

    entries = await list_rows(
        select(LedgerEntry).where(
            LedgerEntry.account_id == account.id,
            col(LedgerEntry.posted_on).between(starts_on, ends_on),
        ),
        col(LedgerEntry.posted_on),
        col(LedgerEntry.created_at),
    )
    # A record that runs to today also lists the visits that are booked ahead.
    visits = select_visits().where(
        Appointment.account_id == account.id, Appointment.starts_at >= start
    )
    if ends_on < get_local_date(account.time_zone):
        visits = visits.where(Appointment.starts_at <= end)
    profile = await get_or_build_profile(session, user_id)
    record = ProgramRecord(
        account=account,
        case_number=profile.case_number if is_account_holder(profile, account) else None,
        starts_on=starts_on,
        ends_on=ends_on,
        opening_balance_cents=await compute_balance_before(session, account, starts_on),
        entries=entries,
        confirmation_numbers=await find_confirmation_numbers(session, user_id, entries),
        code_purchases=await list_owned_rows(
            Payment,
            Payment.kind == PaymentKind.unlock_code,
            col(Payment.status).in_([PaymentStatus.succeeded, PaymentStatus.refunded]),
        ),
        visits=await read_visits(session, visits.order_by(col(Appointment.starts_at))),
        documents=await list_owned_rows(Document),
        notes=await list_owned_rows(Note) if query.include_notes else (),
    )
    sections = (entries, record.code_purchases, record.visits, record.documents, record.notes)
    if sum(map(len, sections)) > MAX_ROW_COUNT:
        raise RecordTooLongError
    return record


async def find_first_date(session: AsyncSession, account: Account) -> date:
    """An imported account's term, ledger and visits can be older than its row."""
    zone = ZoneInfo(account.time_zone)
    first_entry = select(func.min(LedgerEntry.posted_on)).filter_by(account_id=account.id)
    first_visit = select(func.min(Appointment.starts_at)).filter_by(account_id=account.id)
    first_visit_at = (await session.exec(first_visit)).one() or account.created_at
    candidates = (
        min(first_visit_at, account.created_at).astimezone(zone).date(),
        (await session.exec(first_entry)).one(),
        account.term_starts_on,
    )
    return min(candidate for candidate in candidates if candidate is not None)


async def compute_balance_before(session: AsyncSession, account: Account, day: date) -> int:
    statement = select(func.coalesce(func.sum(LedgerEntry.amount_cents), 0)).where(
        LedgerEntry.account_id == account.id, LedgerEntry.posted_on < day
    )
    return (await session.exec(statement)).one()


async def find_confirmation_numbers(
    session: AsyncSession, user_id: UUID, entries: Sequence[LedgerEntry]
) -> dict[UUID, str]:
    payment_ids = [entry.payment_id for entry in entries if entry.payer_id == user_id]
    statement = select(Payment.id, Payment.confirmation_number).where(
        col(Payment.id).in_(payment_ids)
    )
    return dict((await session.exec(statement)).all())
