from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from milepost.core.clock import get_current_time
from milepost.core.models import Record, Table


class UserSession(Record, table=True):
    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    token_hash: bytes = Field(unique=True)
    device_name: str | None = None
    authenticated_at: datetime = Field(default_factory=get_current_time)
    last_seen_at: datetime = Field(default_factory=get_current_time, index=True)


class OneTimeCode(Table, table=True):
    """The latest code sent to one email address or phone number."""

    __tablename__ = "one_time_codes"

    destination_hash: bytes = Field(primary_key=True)
    code_hash: bytes
    expires_at: datetime
