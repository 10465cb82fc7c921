from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.accounts.models import Account
from milepost.notes.models import Note, NoteAuthor


async def create_note(session: AsyncSession, account: Account, **overrides: Any) -> Note:
    """Create an unanswered note by the account's owner."""
    defaults: dict[str, Any] = {
        "user_id": account.user_id,
        "account_id": account.id,
        "author": NoteAuthor.client,
        "body": "My car is in the shop Monday. They will disconnect the battery.",
        "is_unanswered": True,
    }
    return await save_row(session, Note(**defaults | overrides))
