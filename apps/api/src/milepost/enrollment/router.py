from fastapi import APIRouter

from milepost.accounts.models import Account
from milepost.accounts.schemas import AccountRead
from milepost.appointments.queries import get_visit
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import AppRuntime, ReadSession, RequestLanguage, WriteSession
from milepost.core.idempotency import IdempotencyKey, claim_idempotency_key
from milepost.enrollment import drafts, review, submission
from milepost.enrollment.schemas import (
    EnrollmentProgress,
    EnrollmentRead,
    EnrollmentResult,
    EnrollmentSubmission,
    PersonalDetails,
    ProgramChoice,
)

router = APIRouter(prefix="/enrollment", tags=["enrollment"])


@router.get("")
async def get_enrollment(
    user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> EnrollmentRead:
    return await review.get_enrollment(session, user, language)


@router.put("/program")
async def choose_program(
    body: ProgramChoice,
    user: CurrentUser,
    session: WriteSession,
    runtime: AppRuntime,
    language: RequestLanguage,
) -> EnrollmentRead:
    """Step 1: create the `enrolling` account, or change its program."""
    await drafts.choose_program(
        session,
        user_id=user.id,
        program_type=body.program_type,
        time_zone=runtime.settings.time_zone,
    )
    return await review.get_enrollment(session, user, language)


@router.put("/details", status_code=204)
async def save_personal_details(
    body: PersonalDetails, user: CurrentUser, session: WriteSession
) -> None:
    await drafts.save_details(session, user_id=user.id, details=body)


@router.put("/progress", status_code=204)
async def save_enrollment_progress(
    body: EnrollmentProgress, user: CurrentUser, session: WriteSession
) -> None:
    await drafts.save_progress(session, user_id=user.id, progress=body)


@router.delete("", status_code=204)
async def discard_enrollment(user: CurrentUser, session: WriteSession) -> None:
    await drafts.discard_draft(session, user_id=user.id)


@router.post("", status_code=201)
async def submit_enrollment(
    body: EnrollmentSubmission,
    key: IdempotencyKey,
    user: CurrentUser,
    session: WriteSession,
    language: RequestLanguage,
) -> EnrollmentResult:
    claim = await claim_idempotency_key(
        session, user_id=user.id, key=key, operation="submit_enrollment", request=body
    )
    if not claim.is_repeat:
        await submission.submit_enrollment(
            session, user, body, visit_id=claim.resource_id, language=language
        )
    visit = await get_visit(session, claim.resource_id, user_id=user.id)
    account = await session.get_one(Account, visit.account_id)
    return EnrollmentResult(account=AccountRead.model_validate(account), appointment=visit)
