"""The inputs of a training video and its caption files."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, InstanceOf
from starlette.datastructures import UploadFile

from milepost.accounts.models import ProgramType
from milepost.admin.errors import build_staff_text
from milepost.admin.fields import FormField, build_choices
from milepost.admin.publishing.common import SORT_ORDER_FIELD, TITLE_FIELDS, SortOrder
from milepost.core.errors import InvalidValueError
from milepost.core.field_types import ShortText
from milepost.core.schemas import Schema
from milepost.training.errors import InvalidCaptionsError
from milepost.training.media import parse_captions
from milepost.training.schemas import VideoDetails

MAX_VIDEO_MB = 100
MAX_VIDEO_BYTES = MAX_VIDEO_MB * 2**20
MAX_CAPTION_BYTES = 200_000


def build_caption_field(name: str, label: str, hint: str, *, is_optional: bool) -> FormField:
    attributes = {"accept": ".vtt,.srt"}
    return FormField(name, label, "file", hint=hint, is_optional=is_optional, attributes=attributes)


NEW_VIDEO_FIELDS = [
    FormField("program_type", "Program", "radio", choices=build_choices(*ProgramType)),
    *TITLE_FIELDS,
    FormField(
        "video",
        "Video",
        "file",
        hint=f"MP4 (H.264), up to {MAX_VIDEO_MB} MB. Anyone with its link can watch it.",
        attributes={"accept": ".mp4,video/mp4", "data-max-bytes": MAX_VIDEO_BYTES},
    ),
    build_caption_field("captions", "Captions", "A WebVTT or SRT file.", is_optional=False),
    build_caption_field(
        "captions_es", "Captions in Spanish", "Otherwise clients see the English.", is_optional=True
    ),
    SORT_ORDER_FIELD,
]
EDIT_VIDEO_FIELDS = [
    *TITLE_FIELDS,
    build_caption_field("captions", "New captions", "A WebVTT or SRT file.", is_optional=True),
    build_caption_field(
        "captions_es", "New captions in Spanish", "A WebVTT or SRT file.", is_optional=True
    ),
    SORT_ORDER_FIELD,
    FormField(
        "is_published", "Show in the app", "checkbox", hint="Hiding keeps clients’ progress."
    ),
]


def read_caption_file(upload: UploadFile) -> str:
    content = upload.file.read(MAX_CAPTION_BYTES + 1)
    if len(content) > MAX_CAPTION_BYTES:
        message = f"Choose a caption file up to {MAX_CAPTION_BYTES // 1000} KB."
        raise InvalidValueError(build_staff_text(message))
    try:
        text = content.decode("utf-8-sig")
        parse_captions(text)
    except UnicodeDecodeError as error:
        message = "This file is not UTF-8 text. Save it with UTF-8 encoding."
        raise InvalidValueError(build_staff_text(message)) from error
    except InvalidCaptionsError as error:
        raise InvalidValueError(error.message) from error
    return text


def validate_video_size(upload: UploadFile) -> UploadFile:
    if (upload.size or 0) > MAX_VIDEO_BYTES:
        raise InvalidValueError(build_staff_text(f"Choose a video up to {MAX_VIDEO_MB} MB."))
    return upload


CaptionUpload = Annotated[str, BeforeValidator(read_caption_file)]


class NewVideoInput(VideoDetails):
    video: Annotated[InstanceOf[UploadFile], AfterValidator(validate_video_size)]
    captions: CaptionUpload
    captions_es: CaptionUpload | None = None


class VideoChanges(Schema):
    title: ShortText
    title_es: ShortText | None = None
    captions: CaptionUpload | None = None
    captions_es: CaptionUpload | None = None
    sort_order: SortOrder = 0
    is_published: bool
