from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import class_mapper, defer
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import ProgramType
from milepost.core.clock import get_current_time
from milepost.core.errors import NotFoundError
from milepost.core.ownership import is_owned_by
from milepost.training.models import TrainingProgress, TrainingVideo
from milepost.training.schemas import ProgressUpdate

COMPLETION_PERCENT = 90


async def get_video(session: AsyncSession, video_id: UUID) -> TrainingVideo:
    video = await session.get(TrainingVideo, video_id)
    if video is None or not video.is_published:
        raise NotFoundError
    return video


async def list_videos(
    session: AsyncSession, *, user_id: UUID, program_types: Collection[ProgramType]
) -> Sequence[tuple[TrainingVideo, TrainingProgress | None]]:
    """Return the published videos with the user's progress. `captions` is not loaded."""
    is_user_progress = and_(
        col(TrainingProgress.video_id) == TrainingVideo.id, is_owned_by(TrainingProgress, user_id)
    )
    statement = (
        select(TrainingVideo, TrainingProgress)
        .outerjoin(TrainingProgress, is_user_progress)
        .where(col(TrainingVideo.program_type).in_(program_types), col(TrainingVideo.is_published))
        .order_by(
            col(TrainingVideo.program_type),
            col(TrainingVideo.sort_order),
            col(TrainingVideo.created_at),
        )
        .options(defer(class_mapper(TrainingVideo).attrs["captions"].class_attribute))
    )
    return (await session.exec(statement)).all()


def merge_ranges(ranges: Iterable[Sequence[int]]) -> list[list[int]]:
    """Return the union of `[start, end]` pairs as sorted, disjoint pairs."""
    merged_ranges: list[list[int]] = []
    for start, end in sorted(map(tuple, ranges)):
        if merged_ranges and start <= merged_ranges[-1][1]:
            merged_ranges[-1][1] = max(merged_ranges[-1][1], end)
        elif start < end:
            merged_ranges.append([start, end])
    return merged_ranges


async def record_progress(
    session: AsyncSession, *, user_id: UUID, video: TrainingVideo, update: ProgressUpdate
) -> TrainingProgress:
    """Add the watched seconds to those already counted, so that a repeat counts nothing twice."""
    new_progress = TrainingProgress(user_id=user_id, video_id=video.id)
    await session.exec(
        insert(TrainingProgress).values(new_progress.model_dump()).on_conflict_do_nothing()
    )
    progress = await session.get_one(TrainingProgress, (user_id, video.id), with_for_update=True)
    new_ranges = [
        [watched_range.start_sec, min(watched_range.end_sec, video.duration_sec)]
        for watched_range in update.watched_ranges
    ]
    progress.watched_ranges = merge_ranges(progress.watched_ranges + new_ranges)
    progress.watched_sec = sum(end - start for start, end in progress.watched_ranges)
    progress.position_sec = min(update.position_sec, video.duration_sec)
    if progress.watched_sec * 100 >= video.duration_sec * COMPLETION_PERCENT:
        progress.completed_at = progress.completed_at or get_current_time()
    return progress
