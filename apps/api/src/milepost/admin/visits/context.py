"""The visit that a form acts on."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from starlette.requests import Request

from milepost.accounts.models import Account
from milepost.admin.filters import format_visit_kind
from milepost.admin.pages import open_read_session
from milepost.admin.visits.queries import select_visits
from milepost.appointments.models import Appointment
from milepost.centers.models import ServiceCenter
from milepost.core.clock import get_local_date
from milepost.core.errors import NotFoundError
from milepost.core.i18n import format_instant


@dataclass(frozen=True)
class VisitContext:
    visit: Appointment
    account: Account
    center: ServiceCenter

    @property
    def kind_label(self) -> str:
        return format_visit_kind(self.visit.kind, self.account.program_type).lower()

    @property
    def start_label(self) -> str:
        return format_instant(self.visit.starts_at, self.center.time_zone).en

    @property
    def name(self) -> str:
        return f"the {self.kind_label} of {self.start_label}"

    @property
    def is_after_today(self) -> bool:
        zone = ZoneInfo(self.center.time_zone)
        return self.visit.starts_at.astimezone(zone).date() > get_local_date(zone.key)


async def load_visit_context(request: Request) -> VisitContext:
    statement = select_visits().where(Appointment.id == request.path_params["id"])
    async with open_read_session(request) as session:
        row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError
    return VisitContext(*row)
