"""Books visits that clients were promised before the import, without notifying them."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Annotated
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from sqlmodel import col, select

from milepost.accounts.models import Account
from milepost.appointments.models import OPEN_STATUSES, Appointment, VisitKind
from milepost.appointments.reminders import EMAIL_REMINDERS, set_reminders
from milepost.appointments.rules import SERVICE_BY_KIND, list_allowed_kinds
from milepost.centers.models import ClosedDate, OpeningTemplate, ServiceCenter, Slot
from milepost.centers.schedule import sync_schedule
from milepost.core.clock import get_current_time
from milepost.imports.account_numbers import (
    ACCOUNT_NUMBER_COLUMN,
    build_unpadded_key,
    get_account,
    load_accounts,
)
from milepost.imports.centers import CENTER_CODE_COLUMN, DEFAULT_SLOT_MINUTES, load_centers
from milepost.imports.columns import Column, Row
from milepost.imports.dates import parse_date, parse_time
from milepost.imports.errors import InvalidCellError
from milepost.imports.importer import Importer
from milepost.imports.values import build_choice_parser

parse_kind = build_choice_parser(
    {
        "Installation": VisitKind.install,
        "Install": VisitKind.install,
        "Calibration": VisitKind.calibration,
        "Calibrate": VisitKind.calibration,
        "Removal": VisitKind.removal,
        "Remove": VisitKind.removal,
    }
)
LABEL_BY_KIND = {
    VisitKind.install: "Installations",
    VisitKind.calibration: "Calibrations",
    VisitKind.removal: "Removals",
}
OUTSIDE_SLOTS_LABEL = "Outside the center's current slots"

SlotKey = tuple[UUID, datetime]


@dataclass(kw_only=True)
class VisitRow(Row):
    account_number: Annotated[str, ACCOUNT_NUMBER_COLUMN]
    center_code: Annotated[str, CENTER_CODE_COLUMN]
    kind: Annotated[VisitKind, Column("Visit type", parse_kind, ("Type", "Kind", "Service"))]
    local_date: Annotated[date, Column("Date", parse_date, ("Visit date",))]
    local_time: Annotated[time, Column("Time", parse_time, ("Visit time", "Start time"))]


class VisitImporter(Importer[VisitRow]):
    """A promised time is kept even if its slot is full or the center has no slot then."""

    row_type = VisitRow
    key_field = "kind"
    total_labels = (*LABEL_BY_KIND.values(), OUTSIDE_SLOTS_LABEL)

    def build_key(self, row: VisitRow) -> tuple[str, VisitKind]:
        return build_unpadded_key(row.account_number), row.kind

    async def load_batch(self, rows: Sequence[VisitRow]) -> None:
        self._accounts = await load_accounts(
            self.session, {row.account_number for row in rows}, lock=not self.is_dry_run
        )
        self._centers = await load_centers(self.session)
        closed_dates = select(col(ClosedDate.center_id), col(ClosedDate.closed_on)).where(
            col(ClosedDate.closed_on).in_({row.local_date for row in rows})
        )
        self._closed_dates = {
            (center_id, day) for center_id, day in await self.session.exec(closed_dates)
        }
        account_ids = [account.id for group in self._accounts.values() for account in group]
        self._visits: dict[UUID, list[Appointment]] = defaultdict(list)
        visits = select(Appointment).where(col(Appointment.account_id).in_(account_ids))
        for visit in await self.session.exec(visits):
            self._visits[visit.account_id].append(visit)
        known_rows = [row for row in rows if build_unpadded_key(row.center_code) in self._centers]
        await self._load_slots({self._get_slot_key(row) for row in known_rows})

    def is_new(self, row: VisitRow) -> bool:
        account = get_account(self._accounts, row.account_number)
        _, starts_at = self._get_slot_key(row)
        visit_id = build_visit_id(account, row.kind, starts_at)
        visits = [visit for visit in self._visits[account.id] if visit.kind is row.kind]
        if any(visit.id == visit_id or visit.starts_at == starts_at for visit in visits):
            return False
        if starts_at <= get_current_time():
            raise InvalidCellError("local_date", "This visit is in the past. Delete the row.")
        if any(visit.status in OPEN_STATUSES for visit in visits):
            raise InvalidCellError("kind", "The account has this visit booked at another time.")
        if row.kind not in list_allowed_kinds(account, is_staff=True):
            raise InvalidCellError("kind", "The account's status or program rules out this visit.")
        center = self._get_center(row)
        if SERVICE_BY_KIND[row.kind] not in center.services or not center.is_active:
            raise InvalidCellError("center_code", f"{center.name} does not offer this visit.")
        if (center.id, row.local_date) in self._closed_dates:
            raise InvalidCellError("local_date", f"{center.name} is closed on this date.")
        return True

    def measure_row(self, row: VisitRow) -> Mapping[str, int]:
        slot = self._slots.get(self._get_slot_key(row))
        return {LABEL_BY_KIND[row.kind]: 1, OUTSIDE_SLOTS_LABEL: slot is None or slot.is_closed}

    async def write_batch(self, rows: Sequence[VisitRow]) -> None:
        slot_keys = [self._get_slot_key(row) for row in rows]
        missing_keys = set(slot_keys) - self._slots.keys()
        await self._create_closed_slots(missing_keys)
        for row, slot_key in zip(rows, slot_keys, strict=True):
            account, slot = get_account(self._accounts, row.account_number), self._slots[slot_key]
            slot.booked += 1
            slot.capacity = max(slot.capacity, slot.booked)
            visit = Appointment(
                id=build_visit_id(account, row.kind, slot.starts_at),
                account_id=account.id,
                slot_id=slot.id,
                starts_at=slot.starts_at,
                kind=row.kind,
            )
            set_reminders(visit, EMAIL_REMINDERS)
            self.session.add(visit)
        await self.session.flush()
        # The schedule deducts the bookings of closed slots from the open slots that they overlap.
        for center_id in {key[0] for key in slot_keys if self._slots[key].is_closed}:
            await sync_schedule(self.session, center_id=center_id)

    def _get_center(self, row: VisitRow) -> ServiceCenter:
        center = self._centers.get(build_unpadded_key(row.center_code))
        if center is None:
            raise InvalidCellError(
                "center_code", f"No center has the code {row.center_code}. Import centers first."
            )
        return center

    def _get_slot_key(self, row: VisitRow) -> SlotKey:
        center = self._get_center(row)
        starts_at = datetime.combine(row.local_date, row.local_time, ZoneInfo(center.time_zone))
        return center.id, starts_at.astimezone(UTC)

    async def _load_slots(self, slot_keys: set[SlotKey]) -> None:
        statement = select(Slot).where(
            col(Slot.center_id).in_({center_id for center_id, _ in slot_keys}),
            col(Slot.starts_at).in_({starts_at for _, starts_at in slot_keys}),
        )
        if not self.is_dry_run:
            statement = statement.order_by(col(Slot.id)).with_for_update(key_share=True)
        slots = await self.session.exec(statement)
        self._slots = {(slot.center_id, slot.starts_at): slot for slot in slots}

    async def _create_closed_slots(self, slot_keys: set[SlotKey]) -> None:
        statement = select(OpeningTemplate.center_id, OpeningTemplate.slot_duration_min).where(
            col(OpeningTemplate.center_id).in_({center_id for center_id, _ in slot_keys})
        )
        durations = dict((await self.session.exec(statement)).all())
        for center_id, starts_at in slot_keys:
            self._slots[center_id, starts_at] = Slot(
                center_id=center_id,
                starts_at=starts_at,
                duration_min=durations.get(center_id, DEFAULT_SLOT_MINUTES),
                capacity=1,
                is_closed=True,
            )
        self.session.add_all(self._slots[key] for key in slot_keys)
        await self.session.flush()


def build_visit_id(account: Account, kind: VisitKind, starts_at: datetime) -> UUID:
    """The id identifies the row even after the client has moved or cancelled the visit."""
    return uuid5(account.id, f"{kind}:{starts_at.astimezone(UTC).isoformat()}")
