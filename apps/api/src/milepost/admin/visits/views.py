from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.account_lifecycle import service as lifecycle
from milepost.accounts.models import ProgramType
from milepost.admin.center_search import CenterFilter, load_center_picker
from milepost.admin.fields import CalendarDate, FormField
from milepost.admin.forms import Change, Form, form_route, handle_confirmation, handle_form
from milepost.admin.pages import (
    MenuGroup,
    StaffView,
    get_runtime,
    open_read_session,
    page_route,
    read_query,
    render,
)
from milepost.admin.paging import get_cursor
from milepost.admin.visits import queries
from milepost.admin.visits.context import load_visit_context
from milepost.appointments import staff as visits
from milepost.appointments.models import VisitKind
from milepost.core.clock import get_local_date
from milepost.core.field_types import ShortText
from milepost.core.schemas import Schema

COMPLETION_EFFECTS = {
    VisitKind.install: "This posts the visit’s fee, activates the account and starts its billing.",
    VisitKind.calibration: "This posts the visit’s fee and advances the service and lockout dates.",
    VisitKind.removal: "This posts the visit’s fee and closes the account. It cannot be undone.",
}
EARLY_COMPLETION_WARNING = (
    "This visit is booked for a later day. Complete it only if the client came early."
)


class DayFilter(CenterFilter):
    day: CalendarDate | None = None


class Completion(Schema):
    device_serial: ShortText | None = None


class VisitsView(StaffView):
    path = "/visits"
    menu_label = "Visits"
    icon = "fa-solid fa-calendar-days"
    menu_group = MenuGroup.work
    menu_order = 2

    @page_route("")
    async def index(self, request: Request) -> Response:
        filters = read_query(request, DayFilter)
        today = get_local_date(get_runtime(request).settings.time_zone)
        day = filters.day or today
        async with open_read_session(request) as session:
            centers = await load_center_picker(session, filters)
            center_id = centers.selected.id if centers.selected else None
            if centers.search and center_id is None:
                page = None
            else:
                page = await queries.list_day(day, center_id).fetch(session, get_cursor(request))
        return render(
            request,
            "visits/day.html",
            title="Visits",
            page=page,
            centers=centers,
            center_id=center_id,
            day=day,
            today=today,
            previous_day=day - timedelta(days=1),
            next_day=day + timedelta(days=1),
        )

    @form_route("/{id:uuid}/complete")
    async def complete_visit(self, request: Request) -> Response:
        context = await load_visit_context(request)
        visit, account = context.visit, context.account

        async def submit(session: AsyncSession, data: Completion) -> Change:
            await lifecycle.complete_visit(session, visit.id, device_serial=data.device_serial)
            return Change("visit.complete", f"Completed {context.name}.")

        is_removal = visit.kind is VisitKind.removal
        keeps_device = account.program_type is not ProgramType.checkin and not is_removal
        serial_field = FormField(
            "device_serial",
            "Device serial",
            hint="Unlock codes are made for this serial.",
            is_optional=visit.kind is not VisitKind.install,
        )
        form = Form(
            title=f"Complete {context.kind_label}",
            account=account,
            subtitle=f"{context.start_label} · {context.center.name}",
            description=COMPLETION_EFFECTS[visit.kind],
            warning=EARLY_COMPLETION_WARNING if context.is_after_today else None,
            fields=[serial_field] if keeps_device else [],
            initial={"device_serial": account.device_serial},
            submit_label="Complete visit",
            is_destructive=is_removal,
        )
        return await handle_form(request, form, Completion, submit)

    @form_route("/{id:uuid}/no-show")
    async def mark_no_show(self, request: Request) -> Response:
        context = await load_visit_context(request)
        form = Form(
            title="Mark as a no-show?",
            account=context.account,
            description=f"The client is told that they missed {context.name}, and can book again.",
            submit_label="Mark no-show",
            is_destructive=True,
        )
        change = Change("visit.no_show", f"Marked {context.name} as a no-show.")
        return await handle_confirmation(
            request, form, change, lambda session: visits.mark_no_show(session, context.visit.id)
        )

    @form_route("/{id:uuid}/cancel")
    async def cancel_visit(self, request: Request) -> Response:
        context = await load_visit_context(request)
        form = Form(
            title="Cancel this visit?",
            account=context.account,
            description=f"This cancels {context.name} and frees its time. The client is told.",
            submit_label="Cancel visit",
            is_destructive=True,
        )
        change = Change("visit.cancel", f"Canceled {context.name}.")
        return await handle_confirmation(
            request, form, change, lambda session: visits.cancel_visit(session, context.visit.id)
        )


VIEWS = [VisitsView()]
