from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from milepost.accounts.models import ProgramType
from milepost.core.field_types import ShortText
from milepost.core.schemas import Schema

MAX_DURATION_SEC = 2 * 60 * 60

VideoSecond = Annotated[int, Field(ge=0, le=MAX_DURATION_SEC + 1)]
CaptionFile = Annotated[str, StringConstraints(max_length=200_000)]


class CaptionCue(Schema):
    start_sec: float
    end_sec: float
    text: str


class WatchedRange(Schema):
    start_sec: VideoSecond
    end_sec: VideoSecond


class ProgressUpdate(Schema):
    position_sec: VideoSecond
    watched_ranges: list[WatchedRange] = Field(max_length=MAX_DURATION_SEC // 2)


class TrainingVideoRead(Schema):
    id: UUID
    title: str
    url: str
    """Relative to the API's address. It needs no token."""
    duration_sec: int
    watched_sec: int
    position_sec: int
    completed: bool


class TrainingVideoDetail(TrainingVideoRead):
    captions: list[CaptionCue]


class VideoDetails(Schema):
    program_type: ProgramType
    title: ShortText
    title_es: ShortText | None = None
    captions: CaptionFile
    """The text of a WebVTT or SRT file."""
    captions_es: CaptionFile | None = None
    sort_order: int = Field(default=0, ge=0, le=1000)
