from typing import Literal

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import ProgramType
from milepost.admin.fields import FormField, get_label
from milepost.admin.filters import format_count
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import (
    find_record,
    list_records,
    page_route,
    read_query,
    render,
)
from milepost.admin.publishing.common import PublishingView
from milepost.appointments.models import ServicePolicy
from milepost.appointments.schemas import ServicePolicyInput
from milepost.appointments.service_dates import set_service_policy
from milepost.core.schemas import Schema

INTERVALS_URL = "/admin/service-intervals"
POLICY_FIELDS = [
    FormField(
        "interval_days",
        "Days between calibrations",
        "number",
        hint="Counted from the installation or the last calibration.",
    ),
    FormField(
        "grace_days",
        "Grace period in days",
        "number",
        hint="From the service date to the lockout. Match your devices’ setting.",
    ),
]


class DeviceProgramQuery(Schema):
    program: Literal[ProgramType.interlock, ProgramType.mobile]


class ServiceIntervalsView(PublishingView):
    path = "/service-intervals"
    menu_label = "Service intervals"
    icon = "fa-solid fa-rotate"
    menu_order = 22

    @page_route("")
    async def index(self, request: Request) -> Response:
        policies = await list_records(request, select(ServicePolicy))
        return render(
            request,
            "publishing/service_intervals.html",
            title="Service intervals",
            program_types=[ProgramType.interlock, ProgramType.mobile],
            policies={policy.program_type: policy for policy in policies},
        )

    @form_route("/edit")
    async def edit_interval(self, request: Request) -> Response:
        program_type = read_query(request, DeviceProgramQuery).program
        policy = await find_record(request, ServicePolicy, program_type)

        async def submit(session: AsyncSession, data: ServicePolicyInput) -> Change:
            await set_service_policy(session, data)
            return Change(
                "service_policy.update",
                f"Set {get_label(program_type)} service to every "
                f"{format_count(data.interval_days, 'day')}, with a grace period of "
                f"{format_count(data.grace_days, 'day')}.",
            )

        form = Form(
            title=f"{get_label(program_type)} service interval",
            description="Each account keeps its dates until its next completed visit.",
            fields=POLICY_FIELDS,
            initial=policy.model_dump() if policy else {},
            return_url=INTERVALS_URL,
            fixed_values={"program_type": program_type},
        )
        return await handle_form(request, form, ServicePolicyInput, submit)

    @form_route("/remove")
    async def remove_interval(self, request: Request) -> Response:
        program_type = read_query(request, DeviceProgramQuery).program
        program_label = get_label(program_type)

        form = Form(
            title=f"Remove the {program_label} service interval?",
            description="After their next visit, these clients get no service date and no "
            "lockout warnings.",
            submit_label="Remove interval",
            is_destructive=True,
            return_url=INTERVALS_URL,
        )
        change = Change("service_policy.remove", f"Removed the {program_label} service interval.")
        return await handle_confirmation(
            request,
            form,
            change,
            lambda session: session.exec(
                delete(ServicePolicy).filter_by(program_type=program_type)
            ),
        )


VIEWS = [ServiceIntervalsView()]
