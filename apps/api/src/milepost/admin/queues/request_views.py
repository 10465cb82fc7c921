"""Requests to change a name or birth date, and to delete a user's data."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.service import list_accounts
from milepost.admin.fields import FormField
from milepost.admin.filters import format_short_date
from milepost.admin.forms import Change, Form, NoInput, form_route, handle_form
from milepost.admin.pages import StaffView, get_runtime, load_record
from milepost.admin.queues.schemas import Reason
from milepost.privacy import deletion
from milepost.privacy.retention import GRACE_PERIOD
from milepost.profiles import staff as profiles
from milepost.profiles.models import ChangeRequest, IdentityField
from milepost.users.models import User

FIELD_LABELS = {IdentityField.legal_name: "name", IdentityField.dob: "birth date"}


async def build_user_change(
    session: AsyncSession, user_id: UUID, action: str, summary: str
) -> Change:
    """File the audit entry under the user's first account, or name the user's id."""
    accounts = await list_accounts(session, user_id=user_id)
    if not accounts:
        return Change(action, f"{summary} User {user_id}.")
    return Change(action, summary, account_id=accounts[0].id)


def describe_new_value(change_request: ChangeRequest) -> str:
    dob = change_request.dob
    value = format_short_date(dob) if dob else change_request.legal_name
    return f"New {FIELD_LABELS[change_request.field]}: {value}"


class ChangeRequestsView(StaffView):
    path = "/requests"

    @form_route("/{id:uuid}/approve")
    async def approve_request(self, request: Request) -> Response:
        change_request = await load_record(request, ChangeRequest)
        label = FIELD_LABELS[change_request.field]

        async def submit(session: AsyncSession, _: NoInput) -> Change:
            await profiles.approve_change_request(session, change_request.id)
            return await build_user_change(
                session, change_request.user_id, "request.approve", f"Approved a {label} change."
            )

        form = Form(
            title=f"Approve this {label} change?",
            subtitle=describe_new_value(change_request),
            description="It changes the client’s profile and each account that they hold.",
            submit_label="Approve",
        )
        return await handle_form(request, form, NoInput, submit)

    @form_route("/{id:uuid}/decline")
    async def decline_request(self, request: Request) -> Response:
        change_request = await load_record(request, ChangeRequest)
        label = FIELD_LABELS[change_request.field]

        async def submit(session: AsyncSession, data: Reason) -> Change:
            await profiles.decline_change_request(session, change_request.id, reason=data.reason)
            return await build_user_change(
                session, change_request.user_id, "request.decline", f"Declined a {label} change."
            )

        form = Form(
            title=f"Decline this {label} change",
            subtitle=describe_new_value(change_request),
            fields=[FormField("reason", "Reason", "textarea", hint="The client reads this.")],
            submit_label="Decline",
            is_destructive=True,
        )
        return await handle_form(request, form, Reason, submit)


class DeletionsView(StaffView):
    path = "/deletions"

    @form_route("/{id:uuid}/request")
    async def request_deletion(self, request: Request) -> Response:
        user = await load_record(request, User)
        time_zone = get_runtime(request).settings.time_zone

        async def submit(session: AsyncSession, _: NoInput) -> Change:
            await deletion.request_deletion(session, user.id, time_zone=time_zone)
            return await build_user_change(
                session, user.id, "deletion.request", "Recorded a deletion request."
            )

        form = Form(
            title="Delete this client’s data?",
            description="They are signed out, autopay stops and their cards are removed now."
            f" After {GRACE_PERIOD.days} days, everything that need not be kept is erased.",
            submit_label="Request deletion",
            is_destructive=True,
        )
        return await handle_form(request, form, NoInput, submit)

    @form_route("/{id:uuid}/withdraw")
    async def withdraw_deletion(self, request: Request) -> Response:
        user = await load_record(request, User)

        async def submit(session: AsyncSession, _: NoInput) -> Change:
            await deletion.withdraw_deletion(session, user.id)
            return await build_user_change(
                session, user.id, "deletion.withdraw", "Withdrew a deletion request."
            )

        form = Form(
            title="Withdraw the deletion request?",
            description="Do this only if the client asks. Their cards and autopay do not return.",
            submit_label="Withdraw request",
        )
        return await handle_form(request, form, NoInput, submit)


VIEWS = [ChangeRequestsView(), DeletionsView()]
