from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import AccountStatus
from milepost.accounts.service import lock_account
from milepost.appointments.models import VisitKind
from milepost.appointments.queries import get_slot_center
from milepost.appointments.schemas import AppointmentCreate
from milepost.appointments.service import book_visit
from milepost.auth.sessions import SignedInUser
from milepost.core.clock import get_current_time
from milepost.core.i18n import Language
from milepost.enrollment.drafts import require_draft
from milepost.enrollment.errors import EnrollmentIncompleteError
from milepost.enrollment.review import list_missing_items
from milepost.enrollment.schemas import EnrollmentSubmission
from milepost.users.models import Profile


async def submit_enrollment(
    session: AsyncSession,
    user: SignedInUser,
    submission: EnrollmentSubmission,
    *,
    visit_id: UUID,
    language: Language,
) -> None:
    """Make the account `pending_install` and book its visit. A refusal keeps the whole draft."""
    draft = await require_draft(session, user_id=user.id, account_id=submission.account_id)
    account = await lock_account(session, draft.account_id)
    if missing_items := await list_missing_items(session, user, account, language):
        raise EnrollmentIncompleteError(items=", ".join(item.label for item in missing_items))

    profile = await session.get_one(Profile, user.id)
    account.status = AccountStatus.pending_install
    account.linked_at = get_current_time()
    account.time_zone = (await get_slot_center(session, submission.slot_id)).time_zone
    account.holder_name = profile.legal_name
    account.holder_dob = profile.dob
    account.region = profile.region
    account.licence_last4 = (profile.licence_number or "")[-4:]
    account.contact_email = user.email
    account.contact_phone = user.phone
    await session.delete(draft)
    await session.flush()

    booking = AppointmentCreate(**submission.model_dump(), kind=VisitKind.install)
    await book_visit(session, user_id=user.id, booking=booking, visit_id=visit_id)
