import secrets
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.core.field_types import normalize_identifier
from milepost.core.ownership import select_owned
from milepost.notifications.models import Notice
from milepost.notifications.service import notify_contact, notify_user

AccountIdQuery = Annotated[UUID, Query(alias="accountId")]
AccountFilterQuery = Annotated[UUID | None, Query(alias="accountId")]


async def list_accounts(session: AsyncSession, *, user_id: UUID) -> Sequence[Account]:
    statement = select_owned(Account, user_id).order_by(col(Account.created_at), col(Account.id))
    return (await session.exec(statement)).all()


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Re-read the account under its row lock. Take this lock before any other row's."""
    await session.flush()
    return await session.get_one(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_owned_accounts(session: AsyncSession, *, user_id: UUID) -> Sequence[Account]:
    """Lock in id order, so that overlapping transactions cannot deadlock."""
    statement = select_owned(Account, user_id).order_by(col(Account.id))
    return (await session.exec(statement.with_for_update(key_share=True))).all()


async def find_account_by_number(session: AsyncSession, account_number: str) -> Account | None:
    statement = select(Account).where(Account.number_key == normalize_identifier(account_number))
    return (await session.exec(statement)).first()


async def generate_account_number(session: AsyncSession) -> str:
    """Return an unused number. It is random, since linking treats it as half a credential."""
    while True:
        account_number = f"{1000 + secrets.randbelow(9000)}-{secrets.randbelow(10_000):04}"
        if await find_account_by_number(session, account_number) is None:
            return account_number


async def notify_account_holder(
    session: AsyncSession, account: Account, notice: Notice, *, is_mandatory: bool = False
) -> None:
    """Notify the owner or, if the account is not linked, the contact on file."""
    if account.user_id is not None:
        await notify_user(
            session, user_id=account.user_id, notice=notice, is_mandatory=is_mandatory
        )
    else:
        await notify_contact(
            session, email=account.contact_email, phone=account.contact_phone, notice=notice
        )
