"""Adding staff members and changing their access."""

from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.admin.access.credentials import (
    SETUP_LIFETIME_HOURS,
    lock_staff_by_email,
    reset_credentials,
)
from milepost.admin.access.models import StaffRole, StaffUser
from milepost.admin.access.schemas import StaffChange, StaffInvitation
from milepost.admin.access.sessions import end_staff_sessions
from milepost.admin.errors import FormError
from milepost.core.runtime import Runtime
from milepost.gateways.email import Email


async def create_staff(session: AsyncSession, invitation: StaffInvitation) -> StaffUser:
    """The new member cannot sign in until they use the URL from `reset_credentials`."""
    if await lock_staff_by_email(session, invitation.email):
        raise FormError("A staff member already has this email address.", field_name="email")
    staff = StaffUser(**invitation.model_dump())
    session.add(staff)
    await session.flush()
    return staff


async def send_setup_link(session: AsyncSession, runtime: Runtime, staff: StaffUser) -> None:
    """Bypasses the notification service, which stores each message's text."""
    setup_url = await reset_credentials(session, runtime.settings, staff)
    body = (
        f"Hello {staff.name},\n\n"
        "Open this link to choose a password and connect your authenticator app."
        f" It works once, for {SETUP_LIFETIME_HOURS} hours.\n\n{setup_url}"
    )
    subject = "Set up your Milepost back office sign-in"
    await runtime.gateways.email.send(Email(str(uuid4()), staff.email, subject, body))


async def update_staff(session: AsyncSession, staff_id: UUID, change: StaffChange) -> None:
    is_active_admin = (col(StaffUser.role) == StaffRole.admin) & col(StaffUser.is_active)
    statement = select(StaffUser.id).where(is_active_admin).order_by(col(StaffUser.id))
    admin_ids = (await session.exec(statement.with_for_update(key_share=True))).all()
    remains_admin = change.is_active and change.role is StaffRole.admin
    if list(admin_ids) == [staff_id] and not remains_admin:
        raise FormError("This is the only admin. Make someone else an admin first.")
    staff = await session.get_one(StaffUser, staff_id)
    staff.sqlmodel_update(change.model_dump())
    if not change.is_active:
        await end_staff_sessions(session, staff_id)
