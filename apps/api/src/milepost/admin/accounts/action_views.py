"""Actions on an account that take no input beyond a confirmation."""

from collections.abc import Awaitable, Callable
from dataclasses import replace
from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.account_lifecycle import service as lifecycle
from milepost.account_lifecycle.linking import unlink_account
from milepost.accounts.models import Account
from milepost.admin.forms import Change, Form, form_route, handle_confirmation
from milepost.admin.pages import StaffView, load_record
from milepost.billing.staff import set_unlock_barred


class AccountActionView(StaffView):
    def __init__(
        self,
        name: str,
        form: Form,
        change: Change,
        apply_change: Callable[[AsyncSession, UUID], Awaitable[None]],
    ) -> None:
        super().__init__(path=f"/accounts/{{id:uuid}}/{name}")
        self.form = form
        self.change = change
        self.apply_change = apply_change

    @form_route("")
    async def index(self, request: Request) -> Response:
        account = await load_record(request, Account)
        form = replace(self.form, account=account)
        return await handle_confirmation(
            request, form, self.change, lambda session: self.apply_change(session, account.id)
        )


VIEWS = [
    AccountActionView(
        "suspend",
        Form(
            title="Suspend this account?",
            description="Monthly fees, unlock codes and booking in the app stop until you"
            " reinstate it. The client is told.",
            submit_label="Suspend account",
            is_destructive=True,
        ),
        Change("account.suspend", "Suspended the account."),
        lifecycle.suspend_account,
    ),
    AccountActionView(
        "reinstate",
        Form(
            title="Reinstate this account?",
            description="Monthly fees start again. The suspended time is not billed.",
            submit_label="Reinstate account",
        ),
        Change("account.reinstate", "Reinstated the account."),
        lifecycle.reinstate_account,
    ),
    AccountActionView(
        "close",
        Form(
            title="Close this account?",
            description="Its visits are canceled, and fees and autopay stop. Any balance stays"
            " due. This cannot be undone.",
            submit_label="Close account",
            is_destructive=True,
        ),
        Change("account.close", "Closed the account."),
        lifecycle.close_account,
    ),
    AccountActionView(
        "unlink",
        Form(
            title="Unlink this account?",
            description="It leaves its owner’s app and autopay ends. Whoever links it next sees"
            " none of their cards, notes or documents.",
            submit_label="Unlink account",
            is_destructive=True,
        ),
        Change("account.unlink", "Unlinked the account from its owner."),
        unlink_account,
    ),
    AccountActionView(
        "bar-codes",
        Form(
            title="Bar unlock codes?",
            description="No one can buy or issue a new code. To void a valid code, refund it.",
            submit_label="Bar codes",
            is_destructive=True,
        ),
        Change("unlock_code.bar", "Barred unlock codes."),
        partial(set_unlock_barred, is_barred=True),
    ),
    AccountActionView(
        "allow-codes",
        Form(title="Allow unlock codes again?", submit_label="Allow codes"),
        Change("unlock_code.allow", "Allowed unlock codes."),
        partial(set_unlock_barred, is_barred=False),
    ),
]
