from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account
from milepost.admin.center_search import CenterFilter, load_center_picker
from milepost.admin.errors import FormError
from milepost.admin.fields import CalendarDate, FormField
from milepost.admin.forms import Change, Form, form_route, handle_form
from milepost.admin.pages import StaffView, load_record, open_read_session, read_query
from milepost.admin.visits import queries
from milepost.admin.visits.context import VisitContext, load_visit_context
from milepost.appointments import staff as visits
from milepost.appointments.models import VisitKind
from milepost.appointments.rules import SERVICE_BY_KIND, list_allowed_kinds
from milepost.appointments.schemas import AppointmentMove
from milepost.centers.service import offers_service
from milepost.core.clock import get_local_date
from milepost.core.i18n import format_instant

# The template draws the slots; a refusal of this input is shown above them.
SLOT_FIELD = FormField("slot_id", "Time", "radio")


class SlotFilter(CenterFilter):
    kind: VisitKind | None = None
    day: CalendarDate | None = None


async def load_slot_picker(
    request: Request, account: Account, kinds: list[VisitKind]
) -> dict[str, Any]:
    """Return the context of `visits/book.html`, for the filter in the query string."""
    filters = read_query(request, SlotFilter)
    kind = filters.kind if filters.kind in kinds else kinds[0]
    async with open_read_session(request) as session:
        if filters.center_id is None:
            filters.center_id = await queries.find_last_center_id(session, account.id)
        centers = await load_center_picker(session, filters, offers_service(SERVICE_BY_KIND[kind]))
        center = centers.selected
        day = filters.day or get_local_date((center or account).time_zone)
        slots_by_day = await queries.list_open_slots(session, center, day) if center else {}
    return {
        "account": account,
        "kinds": kinds,
        "kind": kind,
        "centers": centers,
        "center": center,
        "day": day,
        "slots_by_day": slots_by_day,
    }


class BookingView(StaffView):
    path = "/visits"

    @form_route("/book/{id:uuid}")
    async def book_visit(self, request: Request) -> Response:
        account = await load_record(request, Account)
        kinds = list_allowed_kinds(account, is_staff=True)
        if not kinds:
            raise FormError("This account has no kind of visit to book.")
        picker = await load_slot_picker(request, account, kinds)
        async with open_read_session(request) as read_session:
            booked = await queries.find_open_visit(read_session, account.id, picker["kind"])

        async def submit(session: AsyncSession, data: AppointmentMove) -> Change:
            visit = await visits.book_visit(
                session, account_id=account.id, slot_id=data.slot_id, kind=picker["kind"]
            )
            start = format_instant(visit.starts_at, (picker["center"] or account).time_zone).en
            return Change("visit.book", f"Booked a visit for {start}.")

        form = Form(
            title="Book a visit",
            account=account,
            fields=[SLOT_FIELD],
            submit_label="Book visit",
            is_wide=True,
            template="visits/book.html",
            context=picker | {"booked": booked and VisitContext(*booked)},
        )
        return await handle_form(request, form, AppointmentMove, submit)

    @form_route("/{id:uuid}/move")
    async def move_visit(self, request: Request) -> Response:
        context = await load_visit_context(request)
        visit, account = context.visit, context.account
        picker = await load_slot_picker(request, account, [visit.kind])

        async def submit(session: AsyncSession, data: AppointmentMove) -> Change:
            moved = await visits.move_visit(session, visit.id, slot_id=data.slot_id)
            start = format_instant(moved.starts_at, (picker["center"] or account).time_zone).en
            return Change("visit.move", f"Moved a visit to {start}.")

        form = Form(
            title="Move the visit",
            account=account,
            description=f"It is booked for {context.start_label} at {context.center.name}.",
            fields=[SLOT_FIELD],
            submit_label="Move visit",
            is_wide=True,
            template="visits/book.html",
            context=picker,
        )
        return await handle_form(request, form, AppointmentMove, submit)


VIEWS = [BookingView()]
