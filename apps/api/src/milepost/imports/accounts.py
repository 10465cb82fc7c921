"""Creates accounts with their opening balances. An account that exists is never changed."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Any
from uuid import uuid4

from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.billing.models import EntryKind, EntrySubject, LedgerEntry
from milepost.billing.schedule import find_monthly_date
from milepost.core import field_types
from milepost.core.clock import get_current_time, get_local_date
from milepost.imports import holder_names, values
from milepost.imports.account_numbers import (
    ACCOUNT_NUMBER_COLUMN,
    build_unpadded_key,
    find_account,
    load_accounts,
)
from milepost.imports.bulk_insert import copy_records
from milepost.imports.columns import Column, Row
from milepost.imports.dates import parse_birth_date, parse_date
from milepost.imports.errors import InvalidCellError
from milepost.imports.importer import Importer

parse_program = values.build_choice_parser(
    {
        "Interlock": ProgramType.interlock,
        "Ignition interlock": ProgramType.interlock,
        "IID": ProgramType.interlock,
        "Mobile": ProgramType.mobile,
        "Check-in": ProgramType.checkin,
    }
)
parse_status = values.build_choice_parser(
    {
        "Active": AccountStatus.active,
        "Awaiting installation": AccountStatus.pending_install,
        "Pending install": AccountStatus.pending_install,
        "Suspended": AccountStatus.suspended,
        "Closed": AccountStatus.closed,
    }
)
LABEL_BY_STATUS = {
    AccountStatus.active: "Active",
    AccountStatus.pending_install: "Awaiting installation",
    AccountStatus.suspended: "Suspended",
    AccountStatus.closed: "Closed",
}
UNSTORED_FIELDS = ("row_number", "first_name", "middle_name", "last_name", "suffix")


@dataclass(kw_only=True)
class AccountRow(Row):
    account_number: Annotated[str, ACCOUNT_NUMBER_COLUMN]
    holder_name: Annotated[str, holder_names.FULL_NAME_COLUMN] = ""
    first_name: Annotated[str, holder_names.FIRST_NAME_COLUMN] = ""
    middle_name: Annotated[str, holder_names.MIDDLE_NAME_COLUMN] = ""
    last_name: Annotated[str, holder_names.LAST_NAME_COLUMN] = ""
    suffix: Annotated[str, holder_names.SUFFIX_COLUMN] = ""
    program_type: Annotated[ProgramType, Column("Program", parse_program, ("Program type",))]
    status: Annotated[AccountStatus, Column("Status", parse_status, ("Account status",))]
    licence_last4: Annotated[
        str,
        Column(
            "License last 4",
            values.parse_licence_last4,
            ("LicenceLast4", "License", "License number", "License digits"),
        ),
    ]
    balance_cents: Annotated[
        int,
        Column(
            "Opening balance",
            values.parse_cents,
            ("Balance", "Balance due"),
            is_header_required=True,
            # An unknown amount must not pass for zero.
            empty_markers=frozenset(),
        ),
    ] = 0
    monthly_fee_cents: Annotated[
        int | None,
        Column(
            "Monthly rate",
            values.parse_price_cents,
            ("Rate", "Monthly fee"),
            is_header_required=True,
            empty_markers=frozenset(),
        ),
    ] = None
    next_due_date: Annotated[
        date | None,
        Column("Next due date", parse_date, ("Due date", "Next due"), is_header_required=True),
    ] = None
    device_serial: Annotated[
        str | None, Column("Device serial", values.parse_identifier, ("Serial", "Serial number"))
    ] = None
    holder_dob: Annotated[
        date | None, Column("Date of birth", parse_birth_date, ("DOB", "Birth date"))
    ] = None
    contact_phone: Annotated[str | None, Column("Phone", values.parse_phone, ("Phone number",))] = (
        None
    )
    contact_email: Annotated[
        str | None, Column("Email", field_types.normalize_email, ("Email address",))
    ] = None
    region: Annotated[str | None, Column("State", field_types.normalize_state)] = None
    time_zone: Annotated[str | None, Column("Time zone", values.parse_time_zone)] = None
    next_service_on: Annotated[
        date | None, Column("Next service date", parse_date, ("Next service", "Service date"))
    ] = None
    lockout_on: Annotated[date | None, Column("Lockout date", parse_date, ("Lockout",))] = None
    term_starts_on: Annotated[
        date | None, Column("Term start", parse_date, ("Term start date", "Start date"))
    ] = None
    term_ends_on: Annotated[
        date | None, Column("Term end", parse_date, ("Term end date", "End date"))
    ] = None

    def __post_init__(self) -> None:
        if self.holder_name:
            holder_names.validate_full_name(
                self.holder_name, first_name=self.first_name, last_name=self.last_name
            )
        else:
            self.holder_name = holder_names.join_name_parts(
                first_name=self.first_name,
                middle_name=self.middle_name,
                last_name=self.last_name,
                suffix=self.suffix,
            )
        if self.next_due_date is None and self.status is AccountStatus.active:
            raise InvalidCellError("next_due_date", "An active account needs its next due date.")
        if not is_date_range(self.next_service_on, self.lockout_on):
            raise InvalidCellError(
                "lockout_on",
                "Give a next service date and a lockout date on or after it, or neither.",
            )
        if not is_date_range(self.term_starts_on, self.term_ends_on):
            raise InvalidCellError(
                "term_ends_on", "Give a term start and a term end on or after it, or neither."
            )


def is_date_range(start: date | None, end: date | None) -> bool:
    return start <= end if start and end else start is end


class AccountImporter(Importer[AccountRow]):
    row_type = AccountRow
    key_field = "account_number"
    total_labels = (*LABEL_BY_STATUS.values(), "Active, at the program's rate")
    money_labels = ("Balances owed", "Credits", "Net opening balance", "Monthly rates, active")

    def build_key(self, row: AccountRow) -> str:
        return build_unpadded_key(row.account_number)

    async def load_batch(self, rows: Sequence[AccountRow]) -> None:
        self._accounts = await load_accounts(self.session, (row.account_number for row in rows))

    def is_new(self, row: AccountRow) -> bool:
        account = find_account(self._accounts, row.account_number)
        if account is None:
            return True
        # Either one may have been corrected since an earlier import.
        if account.licence_last4 != row.licence_last4 and account.holder_name != row.holder_name:
            raise InvalidCellError(
                "account_number",
                f"Account {account.account_number} exists with another name and license.",
            )
        return False

    def measure_row(self, row: AccountRow) -> Mapping[str, int]:
        is_active = row.status is AccountStatus.active
        return {
            LABEL_BY_STATUS[row.status]: 1,
            "Active, at the program's rate": is_active and row.monthly_fee_cents is None,
            "Balances owed": max(row.balance_cents, 0),
            "Credits": min(row.balance_cents, 0),
            "Net opening balance": row.balance_cents,
            "Monthly rates, active": (row.monthly_fee_cents or 0) if is_active else 0,
        }

    async def write_batch(self, rows: Sequence[AccountRow]) -> None:
        """Model instances and `post_entries` would take most of the time of a large import."""
        accounts = [build_account_record(row, self.default_time_zone) for row in rows]
        entries = [
            build_opening_record(account) for account in accounts if account["balance_cents"]
        ]
        await copy_records(self.session, Account, accounts)
        await copy_records(self.session, LedgerEntry, entries)


def build_account_record(row: AccountRow, default_time_zone: str) -> dict[str, Any]:
    time_zone = row.time_zone or default_time_zone
    today = get_local_date(time_zone)
    billing_day = row.next_due_date.day if row.next_due_date else None
    next_fee_on = None
    if row.next_due_date and row.status is AccountStatus.active:
        # A past date moves forward by whole months, so that nothing is back-billed.
        earliest = max(row.next_due_date, today)
        next_fee_on = find_monthly_date(row.next_due_date.day, earliest=earliest)
    record = vars(row) | {
        "id": uuid4(),
        "created_at": get_current_time(),
        "time_zone": time_zone,
        "billing_day": billing_day,
        "next_fee_on": next_fee_on,
        "next_due_date": (row.next_due_date or today) if row.balance_cents > 0 else next_fee_on,
        "is_unlock_barred": False,
    }
    for field_name in UNSTORED_FIELDS:
        del record[field_name]
    return record


def build_opening_record(account: Mapping[str, Any]) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "created_at": account["created_at"],
        "account_id": account["id"],
        "kind": EntryKind.adjustment,
        "subject": EntrySubject.opening_balance,
        "amount_cents": account["balance_cents"],
        "balance_after_cents": account["balance_cents"],
        "posted_on": get_local_date(account["time_zone"]),
        "source_key": "opening-balance",
    }
