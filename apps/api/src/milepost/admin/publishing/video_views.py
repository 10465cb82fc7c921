from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import ProgramType
from milepost.admin.fields import get_label
from milepost.admin.forms import Change, Form, form_route, handle_form
from milepost.admin.pages import (
    get_runtime,
    list_records,
    load_record,
    page_route,
    render,
)
from milepost.admin.publishing.common import PublishingView
from milepost.admin.publishing.video_inputs import (
    EDIT_VIDEO_FIELDS,
    MAX_VIDEO_BYTES,
    NEW_VIDEO_FIELDS,
    NewVideoInput,
    VideoChanges,
)
from milepost.core.i18n import Language
from milepost.training.media import parse_captions
from milepost.training.models import TrainingVideo
from milepost.training.schemas import VideoDetails
from milepost.training.staff import publish_video

VIDEOS_URL = "/admin/videos"


def apply_changes(video: TrainingVideo, changes: VideoChanges) -> None:
    video.sqlmodel_update(changes.model_dump(exclude={"captions", "captions_es"}))
    # A video without Spanish captions holds a copy of the English ones.
    has_spanish = video.captions[Language.es] != video.captions[Language.en]
    caption_files = {
        Language.en: changes.captions,
        Language.es: changes.captions_es or (None if has_spanish else changes.captions),
    }
    video.captions = video.captions | {
        language: [cue.model_dump() for cue in parse_captions(caption_file)]
        for language, caption_file in caption_files.items()
        if caption_file
    }


class VideosView(PublishingView):
    path = "/videos"
    menu_label = "Training videos"
    icon = "fa-solid fa-circle-play"
    menu_order = 25
    # The margin holds the captions and the other inputs.
    max_body_size = MAX_VIDEO_BYTES + 2**20

    @page_route("")
    async def index(self, request: Request) -> Response:
        order = (col(TrainingVideo.sort_order), col(TrainingVideo.created_at))
        items = await list_records(request, select(TrainingVideo).order_by(*order))
        template = "publishing/videos.html"
        return render(request, template, title="Training videos", items=items, programs=ProgramType)

    @form_route("/new")
    async def add_video(self, request: Request) -> Response:
        async def submit(session: AsyncSession, data: NewVideoInput) -> Change:
            details = VideoDetails.model_validate(data.model_dump(exclude={"video"}))
            files = get_runtime(request).gateways.files
            await publish_video(session, files, details=details, content=data.video.file)
            program_label = get_label(data.program_type)
            return Change("video.publish", f"Published “{data.title}” for {program_label}.")

        form = Form(
            title="New training video",
            fields=NEW_VIDEO_FIELDS,
            submit_label="Upload and publish",
            return_url=VIDEOS_URL,
            is_wide=True,
        )
        return await handle_form(request, form, NewVideoInput, submit)

    @form_route("/{id:uuid}/edit")
    async def edit_video(self, request: Request) -> Response:
        video = await load_record(request, TrainingVideo)
        program_label = get_label(video.program_type)

        async def submit(session: AsyncSession, data: VideoChanges) -> Change:
            apply_changes(await session.get_one(TrainingVideo, video.id), data)
            return Change("video.update", f"Updated “{data.title}” for {program_label}.")

        form = Form(
            title=f"Edit {video.title}",
            subtitle=program_label,
            description="To change the footage, publish a new video and hide this one.",
            fields=EDIT_VIDEO_FIELDS,
            initial=video.model_dump(),
            return_url=VIDEOS_URL,
            is_wide=True,
        )
        return await handle_form(request, form, VideoChanges, submit)


VIEWS = [VideosView()]
