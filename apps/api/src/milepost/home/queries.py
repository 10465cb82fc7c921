"""What Home needs beyond the other domains' summaries, for all accounts in one statement."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.appointments.models import ServicePolicy
from milepost.billing.models import Fee
from milepost.core.i18n import Language, build_text
from milepost.core.ownership import is_owned_by
from milepost.documents.models import Document
from milepost.documents.service import AWAITS_REPLACEMENT
from milepost.home.schemas import Paperwork, RejectedDocument
from milepost.training.models import TrainingProgress, TrainingVideo

IS_VIDEO_COMPLETED = exists().where(
    col(TrainingProgress.video_id) == TrainingVideo.id,
    is_owned_by(TrainingProgress, bindparam("user_id")),
    col(TrainingProgress.completed_at).is_not(None),
)
UNFINISHED_VIDEO_COUNT = (
    select(func.count(col(TrainingVideo.id)))
    .where(TrainingVideo.program_type == Account.program_type)
    .where(col(TrainingVideo.is_published), ~IS_VIDEO_COMPLETED)
    .correlate(Account)
    .scalar_subquery()
)
IS_REJECTED_ON_ACCOUNT = (
    (col(Document.account_id) == Account.id)
    & is_owned_by(Document, bindparam("user_id"))
    & AWAITS_REPLACEMENT
)
# SQLModel's `select` is typed for at most four columns.
SELECT_DETAILS = (
    select(  # type: ignore[call-overload]
        Account.id, UNFINISHED_VIDEO_COUNT, Document, Fee, ServicePolicy.interval_days
    )
    .select_from(Account)
    .outerjoin(Fee, col(Fee.program_type) == Account.program_type)
    .outerjoin(ServicePolicy, col(ServicePolicy.program_type) == Account.program_type)
    .outerjoin(Document, IS_REJECTED_ON_ACCOUNT)
    .where(is_owned_by(Account, bindparam("user_id")))
    .order_by(col(Document.created_at))
)


@dataclass(frozen=True)
class AccountDetails:
    paperwork: Paperwork
    fee: Fee | None
    service_interval_days: int | None


async def load_account_details(
    session: AsyncSession, *, user_id: UUID, language: Language
) -> dict[UUID, AccountDetails]:
    details_by_account: dict[UUID, AccountDetails] = {}
    rows = await session.exec(SELECT_DETAILS, params={"user_id": user_id})
    for account_id, video_count, document, fee, interval_days in rows:
        paperwork = Paperwork(rejected_documents=[], unfinished_video_count=video_count)
        details = details_by_account.setdefault(
            account_id, AccountDetails(paperwork, fee, interval_days)
        )
        if document is not None:
            title = build_text(document.title, document.title_es).translate(language)
            details.paperwork.rejected_documents.append(
                RejectedDocument(
                    id=document.id, title=title, reject_reason=document.reject_reason or ""
                )
            )
    return details_by_account
