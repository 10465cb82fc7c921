from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path, Response

from milepost.accounts.models import Account
from milepost.accounts.service import AccountFilterQuery, list_accounts
from milepost.auth.dependencies import CurrentUser
from milepost.core.dependencies import AppRuntime, ReadSession, RequestLanguage, WriteSession
from milepost.core.i18n import Language, build_text
from milepost.core.ownership import get_owned
from milepost.core.pagination import Page
from milepost.training import service
from milepost.training.models import TrainingProgress, TrainingVideo
from milepost.training.schemas import ProgressUpdate, TrainingVideoDetail, TrainingVideoRead
from milepost.training.streaming import build_video_response

router = APIRouter(prefix="/training", tags=["training"])

VideoId = Annotated[UUID, Path(alias="videoId")]


def build_video_read(
    video: TrainingVideo, progress: TrainingProgress | None, language: Language
) -> TrainingVideoRead:
    return TrainingVideoRead(
        id=video.id,
        title=build_text(video.title, video.title_es).translate(language),
        url=f"/training/{video.id}/video.mp4",
        duration_sec=video.duration_sec,
        watched_sec=progress.watched_sec if progress else 0,
        position_sec=progress.position_sec if progress else 0,
        completed=progress is not None and progress.completed_at is not None,
    )


@router.get("")
async def list_training_videos(
    user: CurrentUser,
    session: ReadSession,
    language: RequestLanguage,
    account_id: AccountFilterQuery = None,
) -> Page[TrainingVideoRead]:
    accounts = (
        [await get_owned(session, Account, account_id, user_id=user.id)]
        if account_id
        else await list_accounts(session, user_id=user.id)
    )
    program_types = {account.program_type for account in accounts}
    videos = await service.list_videos(session, user_id=user.id, program_types=program_types)
    return Page(items=[build_video_read(video, progress, language) for video, progress in videos])


@router.get("/{videoId}")
async def get_training_video(
    video_id: VideoId, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> TrainingVideoDetail:
    video = await service.get_video(session, video_id)
    progress = await session.get(TrainingProgress, (user.id, video.id))
    summary = build_video_read(video, progress, language)
    return TrainingVideoDetail.model_validate(
        {**summary.model_dump(), "captions": video.captions[language]}
    )


@router.put("/{videoId}/progress")
async def save_training_progress(
    video_id: VideoId,
    body: ProgressUpdate,
    user: CurrentUser,
    session: WriteSession,
    language: RequestLanguage,
) -> TrainingVideoRead:
    video = await service.get_video(session, video_id)
    progress = await service.record_progress(session, user_id=user.id, video=video, update=body)
    return build_video_read(video, progress, language)


@router.get("/{videoId}/video.mp4", include_in_schema=False)
async def stream_training_video(
    video_id: VideoId,
    session: ReadSession,
    runtime: AppRuntime,
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> Response:
    """Public: a video holds no client data, and not every player can send a token."""
    video = await service.get_video(session, video_id)
    return await build_video_response(runtime.gateways.files, video, range_header)
