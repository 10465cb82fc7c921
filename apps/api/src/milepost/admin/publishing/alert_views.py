import re
from datetime import datetime, timedelta
from typing import Annotated, Any

from pydantic import BeforeValidator, Field
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.admin.fields import FormField
from milepost.admin.forms import Change, Form, form_route, handle_confirmation
from milepost.admin.pages import load_record, open_read_session, page_route, render
from milepost.admin.paging import fetch_page
from milepost.admin.publishing.common import PublishingView
from milepost.admin.publishing.review import handle_reviewed_form
from milepost.alerts.audience import count_audience
from milepost.alerts.models import Alert, AlertKind
from milepost.alerts.publishing import expire_alert, publish_alert
from milepost.alerts.schemas import AlertCreate
from milepost.core.clock import get_current_time
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import INVALID_STATE, normalize_state
from milepost.core.states import find_state_code

ALERTS_URL = "/admin/alerts"
# Split at its comma, this name would also address Washington state.
WASHINGTON_DC_PATTERN = re.compile(r"washington[,\s]+d\.?c\b", re.IGNORECASE)
DURATION_LABELS = {
    "4": "In 4 hours",
    "12": "In 12 hours",
    "24": "In 1 day",
    "48": "In 2 days",
    "72": "In 3 days",
    "168": "In 1 week",
    "720": "In 30 days",
}
KIND_LABELS = {
    AlertKind.service_alert: "Service alert: pushed to clients who allow account notifications",
    AlertKind.emergency_alert: "Emergency alert: pushed whatever their preferences",
}

ALERT_FORM = Form(
    title="New alert",
    fields=[
        FormField("kind", "Kind", "radio", choices=KIND_LABELS),
        FormField(
            "title",
            "Title",
            hint="Shows on lock screens, so leave out the device and the program.",
            is_half_width=True,
        ),
        FormField("title_es", "Title in Spanish", is_optional=True, is_half_width=True),
        FormField("body", "Message", "textarea", is_half_width=True),
        FormField(
            "body_es", "Message in Spanish", "textarea", is_optional=True, is_half_width=True
        ),
        FormField(
            "regions",
            "States",
            hint="Like TX, New Mexico. Leave blank for all clients.",
            is_optional=True,
            is_half_width=True,
        ),
        FormField(
            "expires_at",
            "Ends",
            "select",
            hint="It shows on Home until then.",
            choices=DURATION_LABELS,
            is_half_width=True,
        ),
    ],
    initial={"kind": AlertKind.service_alert, "expires_at": "24"},
    return_url=ALERTS_URL,
    is_wide=True,
    template="publishing/alert_form.html",
)


def parse_states(text: str) -> list[str]:
    """A space separates states too, unless it is part of a name such as "West Virginia"."""
    spellings: list[str] = []
    for item in re.split(r"[,;]", WASHINGTON_DC_PATTERN.sub("DC", text)):
        spellings += [item] if find_state_code(item) else item.split()
    if not spellings:
        # An empty list would address all clients.
        raise InvalidValueError(INVALID_STATE)
    return sorted(set(map(normalize_state, spellings)))


def convert_hours_to_expiry(hours: str) -> datetime:
    if hours not in DURATION_LABELS:
        raise ValueError(f"hours must be one of {list(DURATION_LABELS)}")
    return get_current_time() + timedelta(hours=int(hours))


class AlertInput(AlertCreate):
    regions: Annotated[list[str], BeforeValidator(parse_states)] = Field(default_factory=list)
    expires_at: Annotated[datetime, BeforeValidator(convert_hours_to_expiry)]


class AlertsView(PublishingView):
    path = "/alerts"
    menu_label = "Alerts"
    icon = "fa-solid fa-bullhorn"
    menu_order = 26

    @page_route("")
    async def index(self, request: Request) -> Response:
        async with open_read_session(request) as session:
            page = await fetch_page(session, request, select(Alert), Alert)
        now = get_current_time()
        return render(request, "publishing/alerts.html", title="Alerts", page=page, now=now)

    @form_route("/new")
    async def send_alert(self, request: Request) -> Response:
        async def review(session: AsyncSession, data: AlertInput) -> dict[str, Any]:
            audience = await count_audience(session, kind=data.kind, regions=data.regions)
            return {"alert": data, "audience": audience}

        async def submit(session: AsyncSession, data: AlertInput) -> Change:
            await publish_alert(session, data)
            audience = f"clients in {', '.join(data.regions)}" if data.regions else "all clients"
            return Change("alert.publish", f"Sent “{data.title}” to {audience}.")

        return await handle_reviewed_form(
            request, ALERT_FORM, AlertInput, review=review, submit=submit
        )

    @form_route("/{id:uuid}/end")
    async def end_alert(self, request: Request) -> Response:
        alert = await load_record(request, Alert)

        form = Form(
            title="End this alert now?",
            subtitle=alert.title,
            description="It leaves Home and is no longer pushed. It stays in inboxes.",
            submit_label="End alert",
            is_destructive=True,
            return_url=ALERTS_URL,
        )
        change = Change("alert.end", f"Ended “{alert.title}”.")
        return await handle_confirmation(
            request, form, change, lambda session: expire_alert(session, alert.id)
        )


VIEWS = [AlertsView()]
