from datetime import date
from typing import Any

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.errors import FormError
from milepost.admin.fields import CalendarDate, FormField
from milepost.admin.filters import format_count, format_short_date
from milepost.admin.forms import Change, Form, form_route, handle_confirmation
from milepost.admin.pages import StaffView, load_record
from milepost.admin.publishing.review import handle_reviewed_form
from milepost.appointments.models import IS_VISIT_OPEN, Appointment
from milepost.appointments.staff import close_day
from milepost.centers.models import ClosedDate, ServiceCenter, Slot
from milepost.centers.publishing import get_remaining_period, reopen_day
from milepost.core.clock import get_local_date
from milepost.core.schemas import Schema


class ClosureInput(Schema):
    day: CalendarDate


def reject_past_day(center: ServiceCenter, day: date) -> None:
    if day < get_local_date(center.time_zone):
        raise FormError("Choose today or a later date.", field_name="day")


async def count_remaining_visits(session: AsyncSession, center: ServiceCenter, day: date) -> int:
    start, end = get_remaining_period(center, day)
    slot_ids = select(Slot.id).where(
        Slot.center_id == center.id, Slot.starts_at >= start, Slot.starts_at < end
    )
    statement = select(func.count()).where(col(Appointment.slot_id).in_(slot_ids), IS_VISIT_OPEN)
    return (await session.exec(statement)).one()


class ClosedDatesView(StaffView):
    path = "/centers/closed-dates"
    is_admin_only = True

    @form_route("/new/{id:uuid}")
    async def close_date(self, request: Request) -> Response:
        center = await load_record(request, ServiceCenter)

        async def review(session: AsyncSession, data: ClosureInput) -> dict[str, Any]:
            reject_past_day(center, data.day)
            visit_count = await count_remaining_visits(session, center, data.day)
            return {"day": data.day, "visit_count": visit_count}

        async def submit(session: AsyncSession, data: ClosureInput) -> Change:
            reject_past_day(center, data.day)
            visit_count = await close_day(session, center_id=center.id, day=data.day)
            summary = f"Closed {center.name} on {format_short_date(data.day)}."
            if visit_count:
                summary += f" Canceled {format_count(visit_count, 'visit')} and told each client."
            return Change("center.close_day", summary)

        today = get_local_date(center.time_zone)
        form = Form(
            title="Close a day",
            subtitle=center.name,
            fields=[
                FormField(
                    "day",
                    "Date",
                    "date",
                    hint="Next you will see how many visits this cancels.",
                    attributes={"min": today},
                )
            ],
            return_url=f"/admin/centers/{center.id}",
            template="publishing/close_day.html",
        )
        return await handle_reviewed_form(request, form, ClosureInput, review=review, submit=submit)

    @form_route("/{id:uuid}/reopen")
    async def reopen_date(self, request: Request) -> Response:
        closed_date = await load_record(request, ClosedDate)
        day = closed_date.closed_on
        center = await load_record(request, ServiceCenter, closed_date.center_id)

        form = Form(
            title=f"Reopen {format_short_date(day)}?",
            subtitle=center.name,
            description="Clients can book this day again. Canceled visits stay canceled.",
            submit_label="Reopen day",
            return_url=f"/admin/centers/{center.id}",
        )
        change = Change("center.reopen_day", f"Reopened {center.name} on {format_short_date(day)}.")
        return await handle_confirmation(
            request, form, change, lambda session: reopen_day(session, center_id=center.id, day=day)
        )


VIEWS = [ClosedDatesView()]
