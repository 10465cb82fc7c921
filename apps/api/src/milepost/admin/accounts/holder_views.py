"""Who an account belongs to: walk-ins, the details on file, and a lost sign-in."""

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.account_lifecycle.schemas import HolderDetails, WalkInAccount
from milepost.account_lifecycle.service import create_walk_in_account
from milepost.accounts.models import Account, ProgramType
from milepost.accounts.service import lock_account
from milepost.admin.accounts import schemas
from milepost.admin.errors import FormError
from milepost.admin.fields import NOT_REQUIRED, TIME_ZONE_CHOICES, FormField, build_choices
from milepost.admin.forms import Change, Form, form_route, handle_form
from milepost.admin.pages import StaffView, get_account_url, get_runtime, load_record
from milepost.auth.credentials import recover_sign_in
from milepost.core.field_types import format_phone
from milepost.users.models import User

HOLDER_FIELDS = [
    FormField("holder_name", "Legal name"),
    FormField("holder_dob", "Date of birth", "date", is_optional=True, is_half_width=True),
    FormField("licence_last4", "Last 4 of license", is_half_width=True),
    FormField("contact_phone", "Phone", "tel", is_optional=True, is_half_width=True),
    FormField("contact_email", "Email", "email", is_optional=True, is_half_width=True),
]
IDENTITY_CHECKS = {
    "in_person": "Photo ID, in person",
    "by_phone": "Birth date, license number and address, by phone",
}


class HolderView(StaffView):
    path = "/accounts"

    @form_route("/new")
    async def create_walk_in(self, request: Request) -> Response:
        async def submit(session: AsyncSession, details: WalkInAccount) -> Change:
            account = await create_walk_in_account(session, details)
            return Change(
                "account.create",
                f"Created account {account.account_number}.",
                created_account=account,
                redirect_url=get_account_url(account),
            )

        form = Form(
            title="New walk-in account",
            description="The client can link it in the app with its number and their license.",
            fields=[
                FormField("program_type", "Program", "radio", choices=build_choices(*ProgramType)),
                *HOLDER_FIELDS,
                FormField("region", "State", hint="Like TX or Texas.", is_half_width=True),
                FormField(
                    "time_zone",
                    "Time zone",
                    "select",
                    choices=TIME_ZONE_CHOICES,
                    is_half_width=True,
                ),
            ],
            initial={
                "program_type": ProgramType.interlock,
                "time_zone": get_runtime(request).settings.time_zone,
            },
            submit_label="Create account",
            return_url="/admin/accounts",
        )
        return await handle_form(request, form, WalkInAccount, submit)

    @form_route("/{id:uuid}/holder")
    async def edit_holder(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, details: HolderDetails) -> Change:
            locked_account = await lock_account(session, account.id)
            if locked_account.user_id is not None:
                raise FormError("This account is linked. Its owner changes these in the app.")
            locked_account.sqlmodel_update(details.model_dump())
            return Change("account.holder", "Changed the holder’s details.")

        initial = account.model_dump(include=set(HolderDetails.model_fields))
        initial["contact_phone"] = account.contact_phone and format_phone(account.contact_phone)
        form = Form(title="Edit the holder", account=account, fields=HOLDER_FIELDS, initial=initial)
        return await handle_form(request, form, HolderDetails, submit)

    @form_route("/{id:uuid}/recover")
    async def recover_owner_sign_in(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, recovery: schemas.SignInRecovery) -> Change:
            owner_id = (await lock_account(session, account.id)).user_id
            if owner_id is None:
                raise FormError("This account is not linked, so it has no sign-in to recover.")
            await recover_sign_in(session, await session.get_one(User, owner_id), recovery)
            contact_kind = "phone" if recovery.phone else "email"
            return Change(
                "account.recover_sign_in",
                f"Recovered the sign-in with a new {contact_kind}."
                f" Identity check: {IDENTITY_CHECKS[recovery.identity_check]}.",
            )

        form = Form(
            title="Recover the sign-in",
            account=account,
            description="The client then signs in with a code sent to the new phone or email."
            " The old ones and the password stop working, and every device is signed out.",
            fields=[
                FormField("phone", "New phone", "tel", is_half_width=True, attributes=NOT_REQUIRED),
                FormField(
                    "email", "Or new email", "email", is_half_width=True, attributes=NOT_REQUIRED
                ),
                FormField(
                    "identity_check", "How you checked it is them", "radio", choices=IDENTITY_CHECKS
                ),
            ],
            submit_label="Recover sign-in",
            is_destructive=True,
        )
        return await handle_form(request, form, schemas.SignInRecovery, submit)


VIEWS = [HolderView()]
