from dev.seed.clients import SeedContext
from dev.training_videos.lessons import LESSONS
from milepost.core.i18n import Language
from milepost.training.schemas import VideoDetails
from milepost.training.staff import publish_video


async def seed(context: SeedContext) -> None:
    for index, lesson in enumerate(LESSONS):
        for program_type in lesson.program_types:
            details = VideoDetails(
                program_type=program_type,
                title=lesson.title.en,
                title_es=lesson.title.es,
                captions=lesson.build_captions(Language.en),
                captions_es=lesson.build_captions(Language.es),
                sort_order=index,
            )
            with lesson.video_path.open("rb") as content:
                await publish_video(
                    context.session,
                    context.runtime.gateways.files,
                    details=details,
                    content=content,
                )
