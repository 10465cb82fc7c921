"""Rejected documents and unfinished training of all of a user's accounts, in one statement."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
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
SELECT_PAPERWORK = (
    select(Account.id, UNFINISHED_VIDEO_COUNT, Document)
    .select_from(Account)
    .outerjoin(Document, IS_REJECTED_ON_ACCOUNT)
    .where(is_owned_by(Account, bindparam("user_id")))
    .order_by(col(Document.created_at))
)


async def summarize_paperwork(
    session: AsyncSession, *, user_id: UUID, language: Language
) -> dict[UUID, Paperwork]:
    paperwork_by_account: dict[UUID, Paperwork] = {}
    rows = await session.exec(SELECT_PAPERWORK, params={"user_id": user_id})
    for account_id, video_count, document in rows:
        paperwork = paperwork_by_account.setdefault(
            account_id, Paperwork(rejected_documents=[], unfinished_video_count=video_count)
        )
        if document is not None:
            title = build_text(document.title, document.title_es).translate(language)
            paperwork.rejected_documents.append(
                RejectedDocument(
                    id=document.id, title=title, reject_reason=document.reject_reason or ""
                )
            )
    return paperwork_by_account
