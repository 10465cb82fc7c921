from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request

from milepost.admin.audit.models import AuditEntry
from milepost.admin.pages import get_client_address, get_staff


def record_event(
    session: AsyncSession,
    request: Request,
    action: str,
    summary: str,
    *,
    account_id: UUID | None = None,
    entry_id: UUID | None = None,
) -> None:
    """Add an audit entry for the signed-in staff member to the transaction of `session`."""
    entry = AuditEntry(
        id=entry_id or uuid4(),
        staff_id=get_staff(request).id,
        action=action,
        summary=summary,
        account_id=account_id,
        ip_address=get_client_address(request),
    )
    session.add(entry)
