from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, String
from sqlmodel import Field

from milepost.core.i18n import Text, build_text
from milepost.core.models import Record, Table


class AlertKind(StrEnum):
    service_alert = "service_alert"
    emergency_alert = "emergency_alert"


class Alert(Record, table=True):
    """Stored once, however many clients it reaches."""

    __tablename__ = "alerts"
    __table_args__ = (Index(None, "created_at", "id"),)

    kind: AlertKind
    title: str
    body: str
    title_es: str | None = None
    body_es: str | None = None
    regions: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(String), nullable=False)
    )
    """State codes, matched against `Account.region`; empty for all clients."""
    expires_at: datetime = Field(index=True)

    @property
    def title_text(self) -> Text:
        return build_text(self.title, self.title_es)

    @property
    def body_text(self) -> Text:
        return build_text(self.body, self.body_es)


class AlertReceipt(Table, table=True):
    """Exists once the user has read the alert."""

    __tablename__ = "alert_receipts"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    alert_id: UUID = Field(
        foreign_key="alerts.id", ondelete="CASCADE", primary_key=True, index=True
    )
    read_at: datetime
