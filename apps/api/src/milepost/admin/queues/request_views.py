"""Requests to change a name or birth date, and to delete a user's data."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account
from milepost.accounts.service import list_accounts
from milepost.admin.fields import FormField
from milepost.admin.filters import format_contact, format_short_date
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import StaffView, get_runtime, load_record, open_read_session
from milepost.admin.queues.schemas import Reason
from milepost.privacy import deletion
from milepost.privacy.retention import GRACE_PERIOD
from milepost.profiles import staff as profiles
from milepost.profiles.models import ChangeRequest, IdentityField
from milepost.users.models import User

FIELD_LABELS = {IdentityField.legal_name: "name", IdentityField.dob: "birth date"}


@dataclass(frozen=True)
class Client:
    """A request belongs to a user, and is shown and audited under their first account."""

    user: User
    account: Account | None

    def build_change(self, action: str, summary: str) -> Change:
        return Change(action, summary if self.account else f"{summary} User {self.user.id}.")

    def describe_sign_in(self) -> str | None:
        contact = self.user.email or self.user.phone
        return contact and f"Signs in as {format_contact(contact)}"


async def load_client(request: Request, user_id: UUID) -> Client:
    user = await load_record(request, User, user_id)
    async with open_read_session(request) as session:
        accounts = await list_accounts(session, user_id=user_id)
    return Client(user, accounts[0] if accounts else None)


def describe_new_value(change_request: ChangeRequest) -> str:
    dob = change_request.dob
    value = format_short_date(dob) if dob else change_request.legal_name
    return f"New {FIELD_LABELS[change_request.field]}: {value}"


class ChangeRequestsView(StaffView):
    path = "/requests"

    @form_route("/{id:uuid}/approve")
    async def approve_request(self, request: Request) -> Response:
        change_request = await load_record(request, ChangeRequest)
        client = await load_client(request, change_request.user_id)
        label = FIELD_LABELS[change_request.field]
        form = Form(
            title=f"Approve this {label} change?",
            account=client.account,
            subtitle=describe_new_value(change_request),
            description="It changes the client’s profile and each account that they hold.",
            submit_label="Approve",
        )
        return await handle_confirmation(
            request,
            form,
            client.build_change("request.approve", f"Approved a {label} change."),
            lambda session: profiles.approve_change_request(session, change_request.id),
        )

    @form_route("/{id:uuid}/decline")
    async def decline_request(self, request: Request) -> Response:
        change_request = await load_record(request, ChangeRequest)
        client = await load_client(request, change_request.user_id)
        label = FIELD_LABELS[change_request.field]

        async def submit(session: AsyncSession, data: Reason) -> Change:
            await profiles.decline_change_request(session, change_request.id, reason=data.reason)
            return client.build_change("request.decline", f"Declined a {label} change.")

        form = Form(
            title=f"Decline this {label} change",
            account=client.account,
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
        client = await load_client(request, request.path_params["id"])
        time_zone = get_runtime(request).settings.time_zone
        form = Form(
            title="Delete this client’s data?",
            account=client.account,
            subtitle=client.describe_sign_in(),
            description="They are signed out, autopay stops and their cards are removed now."
            f" After {GRACE_PERIOD.days} days, everything that need not be kept is erased.",
            submit_label="Request deletion",
            is_destructive=True,
        )
        return await handle_confirmation(
            request,
            form,
            client.build_change("deletion.request", "Recorded a deletion request."),
            lambda session: deletion.request_deletion(session, client.user.id, time_zone=time_zone),
        )

    @form_route("/{id:uuid}/withdraw")
    async def withdraw_deletion(self, request: Request) -> Response:
        client = await load_client(request, request.path_params["id"])
        form = Form(
            title="Withdraw the deletion request?",
            account=client.account,
            subtitle=client.describe_sign_in(),
            description="Do this only if the client asks. Their cards and autopay do not return.",
            submit_label="Withdraw request",
        )
        return await handle_confirmation(
            request,
            form,
            client.build_change("deletion.withdraw", "Withdrew a deletion request."),
            lambda session: deletion.withdraw_deletion(session, client.user.id),
        )


VIEWS = [ChangeRequestsView(), DeletionsView()]
