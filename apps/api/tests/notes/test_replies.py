import pytest
from sqlmodel import select

from dev.factories.accounts import create_account
from dev.factories.notes import create_note
from milepost.notes.models import Note
from milepost.notes.replies import AccountUnlinkedError, reply_to_note
from milepost.notes.schemas import NoteReply

REPLY = NoteReply(body="Please upload the interlock repair invoice.")


@pytest.fixture
def send_reply(database):
    async def send(note):
        async with database.begin() as session:
            await reply_to_note(session, note, REPLY)

    return send


async def test_reply_joins_the_thread(client, session, account, send_reply):
    await send_reply(await create_note(session, account))

    response = await client.get("/notes", params={"accountId": str(account.id)})

    assert [note["author"] for note in response.json()["items"]] == ["staff", "client"]


async def test_reply_notification_links_to_the_thread(client, session, account, send_reply):
    await send_reply(await create_note(session, account))

    [item] = (await client.get("/notifications")).json()["items"]

    assert item["link"] == f"/notes?accountId={account.id}"


async def test_reply_text_stays_out_of_messages(
    session, user, account, send_reply, run_jobs, stand_ins
):
    await send_reply(await create_note(session, account))
    await run_jobs()

    [email] = stand_ins.get_messages(user.email)
    assert "interlock" not in email.body


async def test_reply_dequeues_only_earlier_notes_of_its_thread(session, user, account, send_reply):
    other_thread_note = await create_note(session, await create_account(session, user))
    await create_note(session, account)
    answered_note = await create_note(session, account)
    later_note = await create_note(session, account)

    await send_reply(answered_note)

    queue = await session.exec(select(Note).where(Note.is_unanswered).order_by(Note.created_at))
    assert [note.id for note in queue] == [other_thread_note.id, later_note.id]


async def test_reply_after_unlinking_is_refused(session, account, send_reply):
    note = await create_note(session, account)
    account.user_id = None
    await session.flush()

    with pytest.raises(AccountUnlinkedError):
        await send_reply(note)
