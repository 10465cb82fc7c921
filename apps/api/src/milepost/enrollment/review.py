"""What the draft holds, and what it still lacks."""

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.auth.sessions import SignedInUser
from milepost.centers.models import ServiceCenter
from milepost.centers.schemas import CenterSummary
from milepost.core.i18n import Language, Text, build_text
from milepost.documents.service import list_missing_document_types
from milepost.enrollment.drafts import is_identity_locked
from milepost.enrollment.models import EnrollmentDraft, EnrollmentStep
from milepost.enrollment.schemas import DraftRead, EnrollmentRead, MissingItem, SavedDetails
from milepost.forms.service import list_missing_forms
from milepost.users.models import Profile

PERSONAL_DETAILS = Text(en="Personal details", es="Datos personales")
PROVED_PHONE = Text(en="Confirmed phone number", es="Teléfono confirmado")


async def list_missing_items(
    session: AsyncSession, user: SignedInUser, account: Account, language: Language
) -> list[MissingItem]:
    """The slot is not among them: the submission carries it."""
    profile = await session.get(Profile, user.id)
    missing: list[tuple[EnrollmentStep, Text]] = []
    if profile is None or not all((profile.dob, profile.address_line, profile.licence_number)):
        missing.append((EnrollmentStep.details, PERSONAL_DETAILS))
    if user.phone is None:
        missing.append((EnrollmentStep.details, PROVED_PHONE))
    for form in await list_missing_forms(session, account):
        missing.append((EnrollmentStep.forms, build_text(form.title, form.title_es)))
    for document_type in await list_missing_document_types(session, account):
        title = build_text(document_type.title, document_type.title_es)
        missing.append((EnrollmentStep.documents, title))
    return [MissingItem(step=step, label=label.translate(language)) for step, label in missing]


async def get_enrollment(
    session: AsyncSession, user: SignedInUser, language: Language
) -> EnrollmentRead:
    draft = await session.get(EnrollmentDraft, user.id)
    profile = await session.get(Profile, user.id)
    return EnrollmentRead(
        draft=await build_draft_read(session, user, draft, language) if draft else None,
        details=SavedDetails.model_validate(profile) if profile else None,
        is_identity_locked=profile is not None and await is_identity_locked(session, user.id),
    )


async def build_draft_read(
    session: AsyncSession, user: SignedInUser, draft: EnrollmentDraft, language: Language
) -> DraftRead:
    account = await session.get_one(Account, draft.account_id)
    center = await session.get(ServiceCenter, draft.center_id) if draft.center_id else None
    return DraftRead(
        **draft.model_dump(exclude={"user_id"}),
        program_type=account.program_type,
        center=CenterSummary.model_validate(center) if center else None,
        missing_items=await list_missing_items(session, user, account, language),
    )
