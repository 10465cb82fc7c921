from datetime import date

import pytest

from dev.factories import alerts, billing
from dev.factories.accounts import create_account
from dev.factories.appointments import create_appointment
from dev.factories.documents import create_document
from dev.factories.forms import create_form, create_submission
from dev.factories.notes import create_note
from dev.factories.profiles import create_change_request
from dev.factories.users import create_profile
from milepost.notifications.consent import PHONE_CHANNELS, grant_consent
from milepost.notifications.service import notify_contact
from milepost.privacy.messages import WITHDRAWN


@pytest.fixture
async def populated_account(session, runtime, user, run_jobs):
    """An active account with nothing due, whose owner has used every feature."""
    name, dob = "Zenobia Quillfeather", date(1973, 8, 19)
    await create_profile(
        session,
        user,
        legal_name=name,
        dob=dob,
        address_line="77 Marigold Hollow",
        licence_number="QX55501234",
        case_number="CR-2026-0077",
    )
    account = await create_account(
        session, user, holder_name=name, holder_dob=dob, device_serial="SN-ZENOBIA"
    )
    await billing.create_fees(session)
    card = await billing.create_card(session, user)
    await billing.create_charge(session, account, 7500)
    await billing.create_payment(session, account, card, 7500)
    await billing.create_unlock_code(session, account, card)
    await billing.create_autopay(session, account, card)
    await create_appointment(session, account)
    await create_document(session, account, runtime.gateways.files)
    await create_submission(session, account, await create_form(session), answers={"name": name})
    await create_note(session, account, body="My car is at Thistledown Garage.")
    await create_change_request(session, user, legal_name="Zenobia Featherstone")
    await alerts.create_notification(session, user, body=f"Thank you, {name}.")
    await alerts.create_push_device(session, user)
    await grant_consent(session, user_id=user.id, phone=user.phone, channels=PHONE_CHANNELS)
    await notify_contact(session, email=user.email, phone=None, notice=WITHDRAWN)
    await run_jobs()
    return account
