from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from milepost.core.clock import get_current_time

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Table(SQLModel):
    """Base of a table that declares its own primary key."""


class Record(Table):
    """Base of a table whose rows have a random id and are paged by `(created_at, id)`."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


class IdempotencyRecord(Table, table=True):
    """Never expires: an offline queue can repeat a request after any delay."""

    __tablename__ = "idempotency_records"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    key: str = Field(primary_key=True)
    request_hash: bytes
    resource_id: UUID


class RateLimitCounter(Table, table=True):
    __tablename__ = "rate_limit_counters"

    key: bytes = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
