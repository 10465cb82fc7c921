from typing import Any
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories.users import save_row
from milepost.accounts.models import ProgramType
from milepost.training.models import TrainingVideo


async def create_video(session: AsyncSession, **overrides: Any) -> TrainingVideo:
    """Create the row of a 100-second interlock video, without a file."""
    defaults: dict[str, Any] = {
        "program_type": ProgramType.interlock,
        "title": "Taking a test",
        "duration_sec": 100,
        "storage_key": f"training/{uuid4()}.mp4",
        "size_bytes": 1000,
        "captions": {"en": [], "es": []},
    }
    return await save_row(session, TrainingVideo(**defaults | overrides))
