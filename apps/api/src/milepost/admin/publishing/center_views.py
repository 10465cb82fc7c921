from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.center_search import matches_center_search
from milepost.admin.errors import FormError
from milepost.admin.fields import TIME_ZONE_CHOICES
from milepost.admin.forms import Change, Form, form_route, handle_form
from milepost.admin.pages import (
    get_runtime,
    load_record,
    open_read_session,
    page_route,
    read_query,
    render,
)
from milepost.admin.paging import fetch_page
from milepost.admin.publishing.center_inputs import (
    CENTER_FIELDS,
    PERIOD_ROWS,
    WEEKDAY_LABELS,
    CenterFormInput,
    WeekInput,
    group_templates,
)
from milepost.admin.publishing.common import PublishingView
from milepost.centers import publishing
from milepost.centers.models import CenterService, ClosedDate, ServiceCenter
from milepost.centers.schedule import SCHEDULE_DAY_COUNT, list_templates
from milepost.core.clock import get_local_date
from milepost.core.field_types import format_phone
from milepost.core.schemas import Schema

CENTERS_URL = "/admin/centers"


class CenterSearch(Schema):
    search: str = ""


async def require_unused_code(
    session: AsyncSession, external_code: str | None, center_id: UUID | None = None
) -> None:
    statement = select(ServiceCenter).where(ServiceCenter.external_code == external_code)
    owner = (await session.exec(statement)).first() if external_code else None
    if owner and owner.id != center_id:
        raise FormError(f"{owner.name} already has this code.", field_name="external_code")


class CentersView(PublishingView):
    path = "/centers"
    menu_label = "Centers"
    icon = "fa-solid fa-location-dot"
    menu_order = 20

    @page_route("")
    async def index(self, request: Request) -> Response:
        search = read_query(request, CenterSearch).search
        statement = select(ServiceCenter).where(matches_center_search(search))
        async with open_read_session(request) as session:
            page = await fetch_page(session, request, statement, ServiceCenter)
        return render(request, "publishing/centers.html", title="Centers", page=page, search=search)

    @page_route("/{id:uuid}")
    async def show_center(self, request: Request) -> Response:
        center = await load_record(request, ServiceCenter)
        upcoming_closed_dates = select(ClosedDate).where(
            ClosedDate.center_id == center.id,
            ClosedDate.closed_on >= get_local_date(center.time_zone),
        )
        async with open_read_session(request) as session:
            templates = await list_templates(session, center.id)
            closed_dates = (await session.exec(upcoming_closed_dates)).all()
        return render(
            request,
            "publishing/center.html",
            title=center.name,
            center=center,
            templates=templates,
            closed_dates=closed_dates,
            weekday_labels=WEEKDAY_LABELS,
            time_zone_labels=TIME_ZONE_CHOICES,
        )

    @form_route("/new")
    async def add_center(self, request: Request) -> Response:
        async def submit(session: AsyncSession, data: CenterFormInput) -> Change:
            await require_unused_code(session, data.external_code)
            center = await publishing.create_center(session, details=data.build_details())
            hours_url = f"{CENTERS_URL}/{center.id}/hours"
            return Change("center.create", f"Added {center.name}.", redirect_url=hours_url)

        form = Form(
            title="Add a center",
            fields=CENTER_FIELDS,
            initial={
                "time_zone": get_runtime(request).settings.time_zone,
                "services": list(CenterService),
                "is_active": True,
            },
            submit_label="Add center",
            return_url=CENTERS_URL,
            is_wide=True,
        )
        return await handle_form(request, form, CenterFormInput, submit)

    @form_route("/{id:uuid}/edit")
    async def edit_center(self, request: Request) -> Response:
        center = await load_record(request, ServiceCenter)

        async def submit(session: AsyncSession, data: CenterFormInput) -> Change:
            await require_unused_code(session, data.external_code, center.id)
            details = data.build_details()
            await publishing.update_center(session, center_id=center.id, details=details)
            return Change("center.update", f"Updated {details.name}.")

        form = Form(
            title=f"Edit {center.name}",
            fields=CENTER_FIELDS,
            initial=dict(center)
            | {"phone": format_phone(center.phone), "coordinates": f"{center.lat}, {center.lng}"},
            return_url=f"{CENTERS_URL}/{center.id}",
            is_wide=True,
        )
        return await handle_form(request, form, CenterFormInput, submit)

    @form_route("/{id:uuid}/hours")
    async def edit_hours(self, request: Request) -> Response:
        center = await load_record(request, ServiceCenter)
        async with open_read_session(request) as read_session:
            periods = group_templates(await list_templates(read_session, center.id))

        async def submit(session: AsyncSession, data: WeekInput) -> Change:
            templates = [item for period in data.periods for item in period.build_templates()]
            await publishing.replace_templates(session, center_id=center.id, templates=templates)
            return Change("center.set_hours", f"Published the weekly hours of {center.name}.")

        form = Form(
            title="Weekly hours",
            subtitle=center.name,
            description=f"Slots are made from these hours {SCHEDULE_DAY_COUNT} days ahead, in the "
            "center’s time zone. For a lunch break, use two periods. Visits already booked stay.",
            initial={"periods": periods or [{**PERIOD_ROWS.new_row, "weekdays": [1, 2, 3, 4, 5]}]},
            submit_label="Publish hours",
            return_url=f"{CENTERS_URL}/{center.id}",
            template="publishing/hours_form.html",
            row_list=PERIOD_ROWS,
            is_wide=True,
        )
        return await handle_form(request, form, WeekInput, submit)


VIEWS = [CentersView()]
