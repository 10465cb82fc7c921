import pytest

from dev.factories import billing
from dev.factories.accounts import create_account
from dev.factories.alerts import create_notification, create_push_device
from dev.factories.appointments import create_appointment
from dev.factories.centers import create_center, create_slot
from dev.factories.documents import create_document
from dev.factories.forms import create_form
from dev.factories.notes import create_note
from dev.factories.profiles import create_change_request
from dev.factories.training import create_video
from dev.factories.users import create_profile, save_row
from milepost.billing.models import CardSession
from milepost.enrollment.drafts import choose_program
from milepost.enrollment.models import EnrollmentDraft


@pytest.fixture
async def shared_ids(session):
    """The id of each kind of resource that has no owner, by its name in requests."""
    await billing.create_fees(session)
    center = await create_center(session)
    return {
        "centerId": center.id,
        "slotId": (await create_slot(session, center, capacity=10)).id,
        "formId": (await create_form(session)).id,
        "videoId": (await create_video(session)).id,
    }


@pytest.fixture
def create_owned_ids(session, gateways):
    """`await create_owned_ids(user)` returns an id of each kind that `user` can own.

    A key is a name in requests, or `(path prefix, name)` where the name has another meaning.
    """

    async def create(user):
        await create_profile(session, user)
        account = await create_account(session, user)
        card = await billing.create_card(session, user)
        await billing.create_charge(session, account, 12_000)
        await create_note(session, account)
        document = await create_document(session, account, gateways.files)
        card_session = CardSession(id=card.id, user_id=user.id, is_completed=True)
        await choose_program(
            session, user_id=user.id, program_type=account.program_type, time_zone=account.time_zone
        )
        await session.flush()
        draft = await session.get_one(EnrollmentDraft, user.id)
        return {
            "accountId": account.id,
            "appointmentId": (await create_appointment(session, account)).id,
            "documentId": document.id,
            "methodId": card.id,
            "notificationId": (await create_notification(session, user)).id,
            "paymentId": (await billing.create_payment(session, account, card, 1_000)).id,
            "replacesId": document.id,
            "requestId": (await create_change_request(session, user)).id,
            "sessionId": (await create_push_device(session, user)).session_id,
            ("/payment-methods", "sessionId"): (await save_row(session, card_session)).id,
            ("/enrollment", "accountId"): draft.account_id,
        }

    return create


@pytest.fixture
async def own_ids(shared_ids, create_owned_ids, user):
    return shared_ids | await create_owned_ids(user)
