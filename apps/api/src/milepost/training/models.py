from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from milepost.accounts.models import ProgramType
from milepost.core.models import Record, Table


class TrainingVideo(Record, table=True):
    """Its file never changes, so recorded progress and cached copies stay valid."""

    __tablename__ = "training_videos"
    __table_args__ = (CheckConstraint("duration_sec > 0", name="duration_is_positive"),)

    program_type: ProgramType = Field(index=True)
    title: str
    title_es: str | None = None
    is_published: bool = True
    sort_order: int = 0
    duration_sec: int
    storage_key: str
    size_bytes: int
    captions: dict[str, list[dict[str, Any]]] = Field(sa_type=JSONB)
    """Dumped `CaptionCue` items by language."""


class TrainingProgress(Table, table=True):
    __tablename__ = "training_progress"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    video_id: UUID = Field(foreign_key="training_videos.id", ondelete="CASCADE", primary_key=True)
    watched_ranges: list[list[int]] = Field(default_factory=list, sa_type=JSONB)
    """Sorted, disjoint `[start_sec, end_sec]` pairs, end exclusive."""
    watched_sec: int = 0
    position_sec: int = 0
    completed_at: datetime | None = None
