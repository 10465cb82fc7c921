"""What the back office does with training videos."""

from typing import IO
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.i18n import Language
from milepost.gateways.storage import FileStore
from milepost.training.media import parse_captions, read_duration, read_size
from milepost.training.models import TrainingVideo
from milepost.training.schemas import VideoDetails


async def publish_video(
    session: AsyncSession, files: FileStore, *, details: VideoDetails, content: IO[bytes]
) -> TrainingVideo:
    """Store the MP4 in `content` and list it. Clear `is_published` on the row to withdraw it."""
    caption_files = {
        Language.en: details.captions,
        Language.es: details.captions_es or details.captions,
    }
    video_id = uuid4()
    video = TrainingVideo(
        **details.model_dump(exclude={"captions", "captions_es"}),
        id=video_id,
        duration_sec=read_duration(content),
        storage_key=f"training/{video_id}.mp4",
        size_bytes=read_size(content),
        captions={
            language: [cue.model_dump() for cue in parse_captions(caption_file)]
            for language, caption_file in caption_files.items()
        },
    )
    await files.put(video.storage_key, content)
    session.add(video)
    await session.flush()
    return video
