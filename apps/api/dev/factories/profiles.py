from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.profiles.models import ChangeRequest, IdentityField
from milepost.users.models import User


async def create_change_request(
    session: AsyncSession, user: User, **overrides: Any
) -> ChangeRequest:
    """Create a pending request for a new legal name."""
    defaults: dict[str, Any] = {
        "user_id": user.id,
        "field": IdentityField.legal_name,
        "legal_name": "Jordan Example",
        "reason": "Married in June",
    }
    return await save_row(session, ChangeRequest(**defaults | overrides))
