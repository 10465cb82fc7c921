from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, Enum, Index, UniqueConstraint, text
from sqlmodel import Field

from milepost.core.i18n import Language, Text
from milepost.core.models import Record, Table
from milepost.gateways.email import Attachment


class Category(StrEnum):
    billing = "billing"
    appointments = "appointments"
    account = "account"


class Channel(StrEnum):
    push = "push"
    email = "email"
    sms = "sms"
    voice = "voice"


class Platform(StrEnum):
    ios = "ios"
    android = "android"


class MessageStatus(StrEnum):
    pending = "pending"
    sent = "sent"
    failed = "failed"
    withdrawn = "withdrawn"


@dataclass(frozen=True, kw_only=True)
class Notice:
    """What a feature tells a client.

    `title` and `preview` can be seen or heard by others (lock screen, email subject, text,
    call), so they never mention alcohol, the device, a case or an unlock code.
    """

    category: Category
    title: Text
    body: Text
    """Shown in the inbox and the email."""
    preview: Text | None = None
    """The push, text and call; by default, `title` and a pointer to the app."""
    link: str | None = None
    """The app route that the notice opens."""
    deduplication_key: str | None = None
    """A second notice with this key to the same recipient is dropped."""
    attachment: Attachment | None = None
    expires_at: datetime | None = None
    """Messages still undelivered at this time are withdrawn."""


class Notification(Record, table=True):
    """An inbox item."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    category: Category
    title: str
    body: str
    link: str | None = None
    deduplication_key: str | None = None
    read_at: datetime | None = None


class Preference(Table, table=True):
    __tablename__ = "preferences"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    category: Category = Field(primary_key=True)
    channels: list[Channel] = Field(sa_column=Column(ARRAY(Enum(Channel)), nullable=False))


class PhoneConsent(Table, table=True):
    """The latest opt-in or opt-out of a phone number, for texts or for calls."""

    __tablename__ = "phone_consents"

    phone: str = Field(primary_key=True)
    channel: Channel = Field(primary_key=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    granted_at: datetime | None = None
    revoked_at: datetime | None = None


class PushDevice(Record, table=True):
    """Deleted with its session, so a signed-out phone gets no pushes."""

    __tablename__ = "push_devices"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", index=True)
    token: str = Field(unique=True)
    platform: Platform


class OutboundMessage(Record, table=True):
    """One email, text, call or push. Its id is the gateway's deduplication key."""

    __tablename__ = "outbound_messages"
    __table_args__ = (
        UniqueConstraint("deduplication_key", "channel", "destination"),
        Index(None, "status", "created_at"),
    )

    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    channel: Channel
    destination: str = Field(index=True)
    platform: Platform | None = None
    language: Language
    title: str
    body: str
    link: str | None = None
    attachment_name: str | None = None
    attachment_mime: str | None = None
    attachment_content: bytes | None = None
    deduplication_key: str | None = None
    expires_at: datetime | None = None
    status: MessageStatus = MessageStatus.pending
