"""Actions on an account that take no input beyond a confirmation."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.account_lifecycle import service as lifecycle
from milepost.account_lifecycle.linking import unlink_account
from milepost.accounts.models import Account
from milepost.admin.accounts.context import handle_account_form
from milepost.admin.forms import Change, Form, NoInput, form_route
from milepost.admin.pages import StaffView, load_record


async def confirm_action(
    request: Request,
    form: Form,
    apply_action: Callable[[AsyncSession, UUID], Awaitable[None]],
    change: Change,
) -> Response:
    account = await load_record(request, Account)

    async def submit(session: AsyncSession, _: NoInput) -> Change:
        await apply_action(session, account.id)
        return change

    return await handle_account_form(request, account, form, NoInput, submit)


class AccountStatusView(StaffView):
    path = "/accounts/{id:uuid}"

    @form_route("/suspend")
    async def suspend_account(self, request: Request) -> Response:
        form = Form(
            title="Suspend this account?",
            description="Monthly fees, unlock codes and booking in the app stop until you"
            " reinstate it. The client is told.",
            submit_label="Suspend account",
            is_destructive=True,
        )
        change = Change("account.suspend", "Suspended the account.")
        return await confirm_action(request, form, lifecycle.suspend_account, change)

    @form_route("/reinstate")
    async def reinstate_account(self, request: Request) -> Response:
        form = Form(
            title="Reinstate this account?",
            description="Monthly fees start again. The suspended time is not billed.",
            submit_label="Reinstate account",
        )
        change = Change("account.reinstate", "Reinstated the account.")
        return await confirm_action(request, form, lifecycle.reinstate_account, change)

    @form_route("/close")
    async def close_account(self, request: Request) -> Response:
        form = Form(
            title="Close this account?",
            description="Its visits are canceled, and fees and autopay stop. Any balance stays"
            " due. This cannot be undone.",
            submit_label="Close account",
            is_destructive=True,
        )
        change = Change("account.close", "Closed the account.")
        return await confirm_action(request, form, lifecycle.close_account, change)

    @form_route("/unlink")
    async def unlink_owner(self, request: Request) -> Response:
        form = Form(
            title="Unlink this account?",
            description="It leaves its owner’s app and autopay ends. Whoever links it next sees"
            " none of their cards, notes or documents.",
            submit_label="Unlink account",
            is_destructive=True,
        )
        change = Change("account.unlink", "Unlinked the account from its owner.")
        return await confirm_action(request, form, unlink_account, change)


VIEWS = [AccountStatusView()]
