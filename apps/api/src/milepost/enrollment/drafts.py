"""The wizard's saved state. Each write locks the user's row, so two phones cannot race."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account, AccountStatus, ProgramType
from milepost.accounts.service import generate_account_number, list_accounts, lock_account
from milepost.centers.models import ServiceCenter, Slot
from milepost.core.errors import NotFoundError
from milepost.documents.service import delete_documents
from milepost.enrollment.errors import IdentityLockedError
from milepost.enrollment.models import EnrollmentDraft
from milepost.enrollment.schemas import EnrollmentProgress, PersonalDetails
from milepost.profiles.service import lock_user_and_accounts
from milepost.users.models import Profile


async def lock_draft(session: AsyncSession, user_id: UUID) -> EnrollmentDraft | None:
    await lock_user_and_accounts(session, user_id)
    return await session.get(EnrollmentDraft, user_id)


async def require_draft(
    session: AsyncSession, *, user_id: UUID, account_id: UUID
) -> EnrollmentDraft:
    """A request that arrives after its draft was submitted or discarded is not found."""
    draft = await lock_draft(session, user_id)
    if draft is None or draft.account_id != account_id:
        raise NotFoundError
    return draft


async def choose_program(
    session: AsyncSession, *, user_id: UUID, program_type: ProgramType, time_zone: str
) -> None:
    """Start the user's one draft, or change its program and keep everything else."""
    if draft := await lock_draft(session, user_id):
        (await lock_account(session, draft.account_id)).program_type = program_type
        return
    account = Account(
        user_id=user_id,
        account_number=await generate_account_number(session),
        program_type=program_type,
        status=AccountStatus.enrolling,
        time_zone=time_zone,
    )
    session.add(account)
    await session.flush()
    session.add(EnrollmentDraft(user_id=user_id, account_id=account.id))


async def save_progress(
    session: AsyncSession, *, user_id: UUID, progress: EnrollmentProgress
) -> None:
    draft = await require_draft(session, user_id=user_id, account_id=progress.account_id)
    if progress.center_id and not await session.get(ServiceCenter, progress.center_id):
        raise NotFoundError
    slot = await session.get(Slot, progress.slot_id) if progress.slot_id else None
    draft.step = progress.step
    draft.center_id = progress.center_id
    draft.slot_id = slot.id if slot and slot.center_id == progress.center_id else None
    draft.reminders = progress.reminders.model_dump(mode="json") if progress.reminders else None


async def save_details(session: AsyncSession, *, user_id: UUID, details: PersonalDetails) -> None:
    if await lock_draft(session, user_id) is None:
        raise NotFoundError
    profile = await session.get(Profile, user_id)
    if profile is None:
        profile = Profile(user_id=user_id, legal_name=details.legal_name)
    elif await is_identity_locked(session, user_id):
        is_same_dob = profile.dob in (None, details.dob)
        if profile.legal_name != details.legal_name or not is_same_dob:
            raise IdentityLockedError
    profile.sqlmodel_update(details.model_dump() | {"case_number": details.case_number or None})
    session.add(profile)


async def is_identity_locked(session: AsyncSession, user_id: UUID) -> bool:
    accounts = await list_accounts(session, user_id=user_id)
    return any(account.status is not AccountStatus.enrolling for account in accounts)


async def discard_draft(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete the draft account with its forms and documents. The profile stays."""
    if draft := await lock_draft(session, user_id):
        account = await lock_account(session, draft.account_id)
        await delete_documents(session, user_id=user_id, account_id=account.id)
        await session.delete(account)
