from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.access import staff as staff_service
from milepost.admin.access.models import StaffRole, StaffUser
from milepost.admin.access.schemas import StaffChange, StaffInvitation
from milepost.admin.fields import FormField
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import (
    MenuGroup,
    StaffView,
    get_runtime,
    list_records,
    load_record,
    page_route,
    render,
)

ROLE_FIELD = FormField(
    "role",
    "Role",
    "radio",
    choices={
        StaffRole.agent: "Agent: works the queues and helps callers",
        StaffRole.admin: "Admin: also publishes, imports and manages staff",
    },
)


class StaffMembersView(StaffView):
    path = "/staff"
    menu_label = "Staff"
    icon = "fa-solid fa-user-shield"
    menu_group = MenuGroup.manage
    menu_order = 80
    is_admin_only = True

    @page_route("")
    async def index(self, request: Request) -> Response:
        statement = select(StaffUser).order_by(col(StaffUser.is_active).desc(), StaffUser.name)
        members = await list_records(request, statement)
        return render(request, "access/staff.html", title="Staff", members=members)

    @form_route("/new")
    async def invite_staff(self, request: Request) -> Response:
        async def submit(session: AsyncSession, invitation: StaffInvitation) -> Change:
            staff = await staff_service.create_staff(session, invitation)
            await staff_service.send_setup_link(session, get_runtime(request), staff)
            return Change("staff.invite", f"Invited {staff.email} as {staff.role}.")

        form = Form(
            title="Invite a staff member",
            description="They get an email with a link to set up a password and authenticator.",
            fields=[FormField("name", "Name"), FormField("email", "Email", "email"), ROLE_FIELD],
            initial={"role": StaffRole.agent},
            submit_label="Send invitation",
            return_url="/admin/staff",
        )
        return await handle_form(request, form, StaffInvitation, submit)

    @form_route("/{id:uuid}/edit")
    async def edit_staff(self, request: Request) -> Response:
        staff = await load_record(request, StaffUser)

        async def submit(session: AsyncSession, change: StaffChange) -> Change:
            await staff_service.update_staff(session, staff.id, change)
            access = change.role if change.is_active else "deactivated"
            return Change("staff.update", f"Saved {staff.email} ({access}).")

        form = Form(
            title="Edit staff member",
            subtitle=staff.email,
            fields=[
                FormField("name", "Name"),
                ROLE_FIELD,
                FormField("is_active", "Can sign in", "checkbox"),
            ],
            initial=staff.model_dump(include=set(StaffChange.model_fields)),
            return_url="/admin/staff",
        )
        return await handle_form(request, form, StaffChange, submit)

    @form_route("/{id:uuid}/reset")
    async def reset_staff(self, request: Request) -> Response:
        staff = await load_record(request, StaffUser)

        async def send_link(session: AsyncSession) -> None:
            member = await session.get_one(StaffUser, staff.id)
            await staff_service.send_setup_link(session, get_runtime(request), member)

        form = Form(
            title="Reset sign-in?",
            subtitle=staff.email,
            description="Their password and authenticator stop working and they are signed out."
            " They get an email with a new setup link.",
            submit_label="Reset sign-in",
            is_destructive=True,
            return_url="/admin/staff",
        )
        change = Change("staff.reset", f"Sent a new setup link to {staff.email}.")
        return await handle_confirmation(request, form, change, send_link)


VIEWS = [StaffMembersView()]
