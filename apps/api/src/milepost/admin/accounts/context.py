"""What the forms about one account share."""

from collections.abc import Awaitable, Callable
from dataclasses import replace
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account
from milepost.admin.forms import Change, Form, handle_form
from milepost.admin.pages import SchemaT, open_read_session


def get_account_url(account: Account) -> str:
    return f"/admin/accounts/{account.id}"


def describe_account(account: Account) -> str:
    return " · ".join(filter(None, [account.holder_name, account.account_number]))


async def load_account(request: Request, account_id: UUID) -> Account:
    """Return a detached copy of the account that another record refers to."""
    async with open_read_session(request) as session:
        return await session.get_one(Account, account_id)


async def handle_account_form(
    request: Request,
    account: Account,
    form: Form,
    schema: type[SchemaT],
    submit: Callable[[AsyncSession, SchemaT], Awaitable[Change]],
) -> Response:
    """`handle_form` that names `account`, returns to its page, and audits under it."""

    async def submit_for_account(session: AsyncSession, data: SchemaT) -> Change:
        return replace(await submit(session, data), account_id=account.id)

    form = replace(form, subtitle=describe_account(account), return_url=get_account_url(account))
    return await handle_form(request, form, schema, submit_for_account)
