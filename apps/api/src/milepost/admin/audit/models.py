from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from milepost.core.models import Record


class AuditEntry(Record, table=True):
    """Append-only, so `summary` holds no client's name, contact or text, which may be erased."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "staff_id", "created_at", "id"),
        Index(None, "account_id", "created_at", "id"),
    )

    staff_id: UUID | None = Field(default=None, foreign_key="staff_users.id")
    """None for the command line."""
    action: str
    summary: str
    account_id: UUID | None = None
    """Not a foreign key: the entry outlives the account."""
    ip_address: str | None = None
