"""Finds accounts by what a caller can say. Each lookup is indexed and stops at `MAX_RESULTS`."""

import re
import unicodedata
from contextlib import suppress

from sqlalchemy import literal, literal_column
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from milepost.accounts.models import Account
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import normalize_identifier, normalize_phone
from milepost.users.models import User

MAX_RESULTS = 50
MAX_NAME_WORDS = 6
NAME_WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’][^\W\d_]+)*")
PREFIX_UPPER_BOUND = "Z" * 40


def select_by_name(words: list[str]) -> SelectOfScalar[Account]:
    """Match names with a word that starts with each of `words`, ignoring case and accents."""
    # Rendered inline, since the best plan depends on how common the words are.
    name = literal(" ".join(words[:MAX_NAME_WORDS]), literal_execute=True)
    folded_words = func.string_to_array(func.ltrim(func.fold_name(name)), literal_column("' '"))
    return select(Account).where(
        func.list_name_prefixes(Account.holder_name).op("@>")(folded_words)
    )


def build_lookups(query: str) -> list[SelectOfScalar[Account]]:
    owned_accounts = select(Account).join(User)
    if "@" in query:
        email = query.lower()
        return [
            owned_accounts.where(User.email == email),
            select(Account).where(Account.contact_email == email),
        ]
    if not any(character.isdigit() for character in query):
        words = NAME_WORD_PATTERN.findall(unicodedata.normalize("NFC", query))
        return [select_by_name(words)] if words else []
    lookups = []
    if prefix := normalize_identifier(query):
        number_key = col(Account.number_key)
        has_prefix = number_key.between(prefix, prefix + PREFIX_UPPER_BOUND)
        lookups.append(select(Account).where(has_prefix).order_by(number_key))
    with suppress(InvalidValueError):
        phone = normalize_phone(query)
        lookups.append(owned_accounts.where(User.phone == phone))
        lookups.append(select(Account).where(Account.contact_phone == phone))
    return lookups


async def search_accounts(session: AsyncSession, query: str) -> list[Account]:
    accounts = {
        account.id: account
        for lookup in build_lookups(query)
        for account in await session.exec(lookup.limit(MAX_RESULTS))
    }
    return sorted(accounts.values(), key=lambda account: account.holder_name.casefold())
