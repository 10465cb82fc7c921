from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.billing import create_card, create_charge, create_payment
from dev.factories.centers import create_slot
from dev.factories.documents import create_document
from dev.factories.notes import create_note
from dev.factories.profiles import create_change_request
from dev.factories.users import create_profile, create_user, save_row
from milepost.accounts.models import Account
from milepost.appointments.models import Appointment
from milepost.billing.models import Payment, PaymentStatus
from milepost.centers.models import ServiceCenter
from milepost.core.clock import get_current_time
from milepost.documents.models import Document
from milepost.gateways.storage import FileStore
from milepost.notes.models import Note
from milepost.notifications.models import Channel, MessageStatus, OutboundMessage
from milepost.profiles.models import ChangeRequest
from milepost.users.models import User


@dataclass(frozen=True)
class QueuedWork:
    user: User
    account: Account
    visit: Appointment
    document: Document
    note: Note
    change_request: ChangeRequest
    payment: Payment
    message: OutboundMessage


async def create_queued_work(
    session: AsyncSession, files: FileStore, center: ServiceCenter, **user_overrides: Any
) -> QueuedWork:
    """Create a client who has an item in each work queue, with a visit that starts now."""
    name, now = "Casey Sample", get_current_time()
    user = await create_user(
        session, deletion_requested_at=now - timedelta(days=2), **user_overrides
    )
    await create_profile(session, user, legal_name=name)
    account = await create_account(session, user, holder_name=name)
    await create_charge(session, account, 8_900)
    card = await create_card(session, user)
    message = OutboundMessage(
        user_id=user.id,
        channel=Channel.email,
        destination=str(user.email),
        language=user.language,
        title="Your visit is tomorrow",
        body="Open the app for details.",
        status=MessageStatus.failed,
    )
    slot = await create_slot(session, center, starts_at=now)
    return QueuedWork(
        user=user,
        account=account,
        visit=await create_appointment(session, account, slot),
        document=await create_document(session, account, files),
        note=await create_note(session, account),
        change_request=await create_change_request(session, user, legal_name=f"{name}-Example"),
        payment=await create_payment(
            session,
            account,
            card,
            8_900,
            status=PaymentStatus.pending,
            card_token=card.processor_token,
            created_at=now - timedelta(hours=1),
            next_check_at=now + timedelta(days=1),
        ),
        message=await save_row(session, message),
    )
