from datetime import timedelta

from dev.factories.notes import create_note
from dev.seed.clients import SeedContext
from milepost.core.clock import get_current_time
from milepost.notes.models import NoteAuthor


async def seed(context: SeedContext) -> None:
    session = context.session
    [account] = context.accounts["interlock"]
    sent_at = get_current_time() - timedelta(days=6)
    await create_note(session, account, created_at=sent_at, is_unanswered=False)
    await create_note(
        session,
        account,
        author=NoteAuthor.staff,
        body="Thanks. Please upload the repair invoice afterward.",
        created_at=sent_at + timedelta(minutes=53),
        is_unanswered=False,
    )
    await create_note(
        session, context.accounts["mobile"][0], body="I travel next week. Can I test from Denver?"
    )
