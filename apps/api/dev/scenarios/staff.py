from fastapi import APIRouter, Request, Response

from dev.factories.staff import STAFF_PASSWORD, create_staff_user, generate_staff_code
from dev.logins import LOGINS
from dev.templating import templates
from milepost.admin.access.models import StaffRole
from milepost.admin.access.schemas import StaffCredentials
from milepost.core.clock import get_current_time
from milepost.core.dependencies import AppRuntime, WriteSession
from milepost.core.schemas import Schema

CODE_LIFETIME_SECONDS = 30

router = APIRouter()


class StaffOptions(Schema):
    role: StaffRole = StaffRole.admin


@router.get("/staff-code")
async def show_staff_code(request: Request) -> Response:
    """Stands in for the authenticator app of the seeded staff login."""
    context = {"login": LOGINS["staff"], "code": generate_staff_code()}
    seconds_left = CODE_LIFETIME_SECONDS - get_current_time().second % CODE_LIFETIME_SECONDS
    headers = {"Refresh": str(seconds_left)}
    return templates.TemplateResponse(request, "staff_code.html", context, headers=headers)


@router.post("/scenarios/staff")
async def create_staff_scenario(
    options: StaffOptions, session: WriteSession, runtime: AppRuntime
) -> StaffCredentials:
    staff = await create_staff_user(session, runtime.settings, role=options.role)
    return StaffCredentials(email=staff.email, password=STAFF_PASSWORD, code=generate_staff_code())
