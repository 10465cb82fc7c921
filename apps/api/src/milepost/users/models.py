from datetime import date, datetime
from uuid import UUID

from sqlmodel import Field

from milepost.core.clock import get_current_time
from milepost.core.i18n import Language
from milepost.core.models import Record, Table


class User(Record, table=True):
    """`email` and `phone` are stored only once proved by a one-time code."""

    __tablename__ = "users"

    email: str | None = Field(default=None, unique=True)
    phone: str | None = Field(default=None, unique=True)
    password_hash: str | None = None
    language: Language = Language.en
    last_seen_at: datetime = Field(default_factory=get_current_time)
    deletion_requested_at: datetime | None = Field(default=None, index=True)


class Profile(Table, table=True):
    __tablename__ = "profiles"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    legal_name: str
    dob: date | None = None
    address_line: str | None = None
    city: str | None = None
    region: str | None = None
    postcode: str | None = None
    licence_number: str | None = None
    case_number: str | None = None
