"""Finds accounts by a number that a spreadsheet may have stripped of its leading zeros."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import ARRAY, String, any_, literal
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus
from milepost.core.field_types import normalize_identifier
from milepost.imports.columns import Column
from milepost.imports.errors import InvalidCellError
from milepost.imports.values import parse_identifier

MAX_PADDED_LENGTH = 12

ACCOUNT_NUMBER_COLUMN = Column("Account number", parse_identifier, ("Account", "Account ID"))

AccountsByKey = Mapping[str, Sequence[Account]]


def build_unpadded_key(identifier: str) -> str:
    key = normalize_identifier(identifier)
    return (key.lstrip("0") or "0") if key.isdigit() else key


def list_padded_keys(account_number: str) -> set[str]:
    key = build_unpadded_key(account_number)
    lengths = range(len(key), MAX_PADDED_LENGTH + 1) if key.isdigit() else ()
    return {normalize_identifier(account_number), key, *map(key.zfill, lengths)}


async def load_accounts(
    session: AsyncSession, account_numbers: Iterable[str], *, lock: bool = False
) -> AccountsByKey:
    """Group by `build_unpadded_key` the accounts that any of `account_numbers` could mean."""
    keys = [key for number in account_numbers for key in list_padded_keys(number)]
    statement = select(Account).where(col(Account.number_key) == any_(literal(keys, ARRAY(String))))
    if lock:
        statement = statement.order_by(col(Account.id)).with_for_update(key_share=True)
    accounts_by_key = defaultdict(list)
    for account in await session.exec(statement):
        accounts_by_key[build_unpadded_key(account.account_number)].append(account)
    return accounts_by_key


def find_account(accounts_by_key: AccountsByKey, account_number: str) -> Account | None:
    candidates = accounts_by_key.get(build_unpadded_key(account_number), [])
    if len(candidates) > 1:
        numbers = " and ".join(sorted(account.account_number for account in candidates))
        raise InvalidCellError(
            "account_number", f"This is ambiguous: {numbers} differ only in leading zeros."
        )
    return candidates[0] if candidates else None


def get_account(accounts_by_key: AccountsByKey, account_number: str) -> Account:
    account = find_account(accounts_by_key, account_number)
    if account is None or account.status is AccountStatus.enrolling:
        raise InvalidCellError(
            "account_number", f"No account has the number {account_number}. Import accounts first."
        )
    return account
