from fastapi import APIRouter
from fastapi.responses import PlainTextResponse

from dev.factories.staff import STAFF_PASSWORD, create_staff_user, generate_staff_code
from milepost.admin.access.models import StaffRole
from milepost.admin.access.schemas import StaffCredentials
from milepost.core.dependencies import AppRuntime, WriteSession
from milepost.core.schemas import Schema

router = APIRouter()


class StaffOptions(Schema):
    role: StaffRole = StaffRole.admin


@router.get("/staff-code")
async def show_staff_code() -> PlainTextResponse:
    """Stands in for the authenticator app of the seeded staff login."""
    return PlainTextResponse(generate_staff_code(), headers={"Refresh": "5"})


@router.post("/scenarios/staff")
async def create_staff_scenario(
    options: StaffOptions, session: WriteSession, runtime: AppRuntime
) -> StaffCredentials:
    staff = await create_staff_user(session, runtime.settings, role=options.role)
    return StaffCredentials(email=staff.email, password=STAFF_PASSWORD, code=generate_staff_code())
