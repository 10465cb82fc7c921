from milepost.admin.access.credentials import lock_staff_by_email, reset_credentials
from milepost.admin.access.schemas import StaffInvitation
from milepost.admin.access.staff import create_staff
from milepost.admin.audit.models import AuditEntry
from milepost.core.database import Database
from milepost.core.settings import Settings


async def invite_staff_from_command_line(
    settings: Settings, invitation: StaffInvitation, *, is_reset: bool
) -> str:
    """Return the setup URL. With `is_reset`, an existing member is reactivated and reset."""
    database = Database(settings.database_url, settings.database_pool_size)
    try:
        async with database.begin() as session:
            staff = await lock_staff_by_email(session, invitation.email) if is_reset else None
            staff = staff or await create_staff(session, invitation)
            staff.sqlmodel_update({**invitation.model_dump(), "is_active": True})
            summary = f"Issued a setup link for {staff.email} ({staff.role})."
            session.add(AuditEntry(action="staff.invite", summary=summary))
            return await reset_credentials(session, settings, staff)
    finally:
        await database.close()
