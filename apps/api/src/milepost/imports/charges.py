"""Posts charges and credits, each once per account and reference."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Annotated

from sqlmodel import col, select

from milepost.billing import ledger
from milepost.billing.jobs import SEND_BILL_NOTICES
from milepost.billing.models import EntryKind, LedgerEntry
from milepost.core.clock import get_local_date
from milepost.core.i18n import format_money
from milepost.core.jobs import defer_jobs
from milepost.imports import values
from milepost.imports.account_numbers import (
    ACCOUNT_NUMBER_COLUMN,
    build_unpadded_key,
    get_account,
    load_accounts,
)
from milepost.imports.columns import Column, Row
from milepost.imports.dates import parse_date
from milepost.imports.errors import InvalidCellError
from milepost.imports.importer import Importer

SOURCE_KEY_PREFIX = "import:"
NOTICE_BATCH_SIZE = 100


@dataclass(kw_only=True)
class ChargeRow(Row):
    account_number: Annotated[str, ACCOUNT_NUMBER_COLUMN]
    reference: Annotated[
        str, Column("Reference", values.parse_identifier, ("Invoice", "Invoice number", "Ref"))
    ]
    description: Annotated[str, Column("Description", str)]
    amount_cents: Annotated[int, Column("Amount", values.parse_cents)]
    incurred_on: Annotated[date | None, Column("Date", parse_date, ("Charge date",))] = None

    def __post_init__(self) -> None:
        if self.amount_cents == 0:
            raise InvalidCellError("amount_cents", "The amount is zero. Delete the row.")
        self.source_key = SOURCE_KEY_PREFIX + build_unpadded_key(self.reference)


class ChargeImporter(Importer[ChargeRow]):
    row_type = ChargeRow
    key_field = "reference"
    total_labels = ()
    money_labels = ("Charges", "Credits", "Net amount")

    def build_key(self, row: ChargeRow) -> tuple[str, str]:
        return build_unpadded_key(row.account_number), row.source_key

    async def load_batch(self, rows: Sequence[ChargeRow]) -> None:
        self._accounts = await load_accounts(
            self.session, {row.account_number for row in rows}, lock=not self.is_dry_run
        )
        account_ids = [account.id for group in self._accounts.values() for account in group]
        entries = await self.session.exec(
            select(LedgerEntry.account_id, LedgerEntry.source_key, LedgerEntry.amount_cents).where(
                col(LedgerEntry.account_id).in_(account_ids),
                col(LedgerEntry.source_key).startswith(SOURCE_KEY_PREFIX),
            )
        )
        self._posted_cents = {(account_id, key): cents for account_id, key, cents in entries}

    def is_new(self, row: ChargeRow) -> bool:
        account = get_account(self._accounts, row.account_number)
        posted_cents = self._posted_cents.get((account.id, row.source_key))
        if posted_cents is not None and posted_cents != row.amount_cents:
            raise InvalidCellError(
                "reference",
                f"{row.reference} was already posted to this account as "
                f"{format_money(posted_cents)}. A new charge needs a new reference.",
            )
        if row.incurred_on and row.incurred_on > get_local_date(account.time_zone):
            raise InvalidCellError(
                "incurred_on", "A charge posts at once. Import this one on or after its date."
            )
        return posted_cents is None

    def measure_row(self, row: ChargeRow) -> Mapping[str, int]:
        label = "Charges" if row.amount_cents > 0 else "Credits"
        return {label: row.amount_cents, "Net amount": row.amount_cents}

    async def write_batch(self, rows: Sequence[ChargeRow]) -> None:
        accounts = [get_account(self._accounts, row.account_number) for row in rows]
        entries = [
            LedgerEntry(
                account_id=account.id,
                kind=EntryKind.charge if row.amount_cents > 0 else EntryKind.adjustment,
                description=row.description,
                amount_cents=row.amount_cents,
                # An earlier date would make the charge overdue before the client has seen it.
                posted_on=get_local_date(account.time_zone),
                source_key=row.source_key,
            )
            for row, account in zip(rows, accounts, strict=True)
        ]
        await ledger.post_entries(self.session, accounts, entries)
        entry_ids = [
            entry.id
            for entry, account in zip(entries, accounts, strict=True)
            if account.user_id and entry.amount_cents > 0
        ]
        await defer_jobs(
            self.session,
            SEND_BILL_NOTICES,
            [
                {"entry_ids": entry_ids[start : start + NOTICE_BATCH_SIZE]}
                for start in range(0, len(entry_ids), NOTICE_BATCH_SIZE)
            ],
        )
