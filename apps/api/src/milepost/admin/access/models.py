from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from milepost.core.clock import get_current_time
from milepost.core.models import Record


class StaffRole(StrEnum):
    admin = "admin"
    agent = "agent"


class StaffUser(Record, table=True):
    """Deactivated rather than deleted, since the audit log refers to it."""

    __tablename__ = "staff_users"

    email: str = Field(unique=True)
    name: str
    role: StaffRole
    is_active: bool = True
    password_hash: str | None = None
    """None until the setup link is used."""
    encrypted_totp_secret: str = ""
    last_totp_step: int = 0
    """The time step of the last accepted code; codes up to this step are refused."""
    setup_token_hash: bytes | None = Field(default=None, unique=True)
    setup_expires_at: datetime | None = None
    last_signed_in_at: datetime | None = None

    @property
    def is_admin(self) -> bool:
        return self.role is StaffRole.admin


class StaffSession(Record, table=True):
    __tablename__ = "staff_sessions"

    staff_id: UUID = Field(foreign_key="staff_users.id", index=True)
    token_hash: bytes = Field(unique=True)
    last_seen_at: datetime = Field(default_factory=get_current_time)
