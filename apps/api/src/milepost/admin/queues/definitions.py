"""The work queues. Each row is a record, then its account, then what its template needs."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, bindparam
from sqlalchemy.orm import aliased, defer
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.admin.paging import Listing
from milepost.admin.visits import queries as visits
from milepost.billing.models import Payment
from milepost.billing.staff import is_stuck_payment
from milepost.documents.models import Document, DocumentStatus
from milepost.notes.models import Note
from milepost.notifications.models import MessageStatus, OutboundMessage
from milepost.profiles.models import ChangeRequest, ChangeRequestStatus
from milepost.users.models import Profile, User

MAX_COUNT = 99


@dataclass(frozen=True)
class Queue:
    """Its rows are drawn by the template `rows/<template_name>.html`."""

    title: str
    icon: str
    template_name: str
    build_listing: Callable[[], Listing]


def is_status(column: Any, status: str) -> ColumnElement[bool]:
    """Renders `status` inline, so that a prepared statement can use the queue's partial index."""
    return col(column) == bindparam(None, status, type_=column.type, literal_execute=True)


def is_first_account_of(user_id: Any) -> ColumnElement[bool]:
    owned = aliased(Account)
    account_ids = select(owned.id).where(owned.user_id == user_id).order_by(col(owned.created_at))
    return col(Account.id) == account_ids.limit(1).scalar_subquery()


def list_documents_to_review() -> Listing:
    statement = select(Document, Account).join_from(Document, Account)
    is_waiting = is_status(Document.status, DocumentStatus.uploaded)
    return Listing(statement.where(is_waiting), Document, is_oldest_first=True)


def list_unanswered_notes() -> Listing:
    statement = select(Note, Account).join_from(Note, Account).where(col(Note.is_unanswered))
    return Listing(statement, Note, is_oldest_first=True)


def list_change_requests() -> Listing:
    statement = (
        select(ChangeRequest, Account, Profile)
        .outerjoin_from(ChangeRequest, Account, is_first_account_of(ChangeRequest.user_id))
        .outerjoin_from(ChangeRequest, Profile, col(Profile.user_id) == ChangeRequest.user_id)
        .where(is_status(ChangeRequest.status, ChangeRequestStatus.pending))
    )
    return Listing(statement, ChangeRequest, is_oldest_first=True)


def list_deletion_requests() -> Listing:
    statement = (
        select(User, Account)
        .outerjoin_from(User, Account, is_first_account_of(User.id))
        .where(col(User.deletion_requested_at).is_not(None))
    )
    return Listing(statement, User, "deletion_requested_at", is_oldest_first=True)


def list_stuck_payments() -> Listing:
    statement = select(Payment, Account).join_from(Payment, Account).where(is_stuck_payment())
    return Listing(statement, Payment, is_oldest_first=True)


def list_failed_messages() -> Listing:
    attachment_content: Any = OutboundMessage.attachment_content
    statement = (
        select(OutboundMessage, Account)
        .options(defer(attachment_content))
        .outerjoin_from(OutboundMessage, Account, is_first_account_of(OutboundMessage.user_id))
        .where(is_status(OutboundMessage.status, MessageStatus.failed))
    )
    return Listing(statement, OutboundMessage)


QUEUES = {
    "visits": Queue("Today’s visits", "calendar-day", "visits", visits.list_open_today),
    "documents": Queue("Documents to review", "file-lines", "documents", list_documents_to_review),
    "notes": Queue("Unanswered notes", "comment", "notes", list_unanswered_notes),
    "requests": Queue("Name and birth date", "id-card", "requests", list_change_requests),
    "payments": Queue("Stuck payments", "credit-card", "payments", list_stuck_payments),
    "messages": Queue("Failed messages", "paper-plane", "messages", list_failed_messages),
    "overdue": Queue("Visits with no outcome", "calendar-xmark", "visits", visits.list_overdue),
    "deletions": Queue("Deletion requests", "user-xmark", "deletions", list_deletion_requests),
}


async def count_queues(session: AsyncSession) -> dict[str, int]:
    """Return each queue's length in one statement. Counting stops at `MAX_COUNT + 1`."""
    counts = []
    for queue in QUEUES.values():
        listing = queue.build_listing()
        # In no order, PostgreSQL scans the table in the hope of reaching the limit early.
        rows = listing.statement.order_by(None).order_by(getattr(listing.model, listing.time_field))
        ids = rows.with_only_columns(col(listing.model.id)).limit(MAX_COUNT + 1)
        counts.append(select(func.count()).select_from(ids.subquery()).scalar_subquery())
    connection = await session.connection()
    return dict(zip(QUEUES, (await connection.execute(select(*counts))).one(), strict=True))
