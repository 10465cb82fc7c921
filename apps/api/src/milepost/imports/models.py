from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from milepost.core.models import Record
from milepost.imports.reports import ImportReport


class ImportKind(StrEnum):
    """In the order in which a provider imports them."""

    centers = "centers"
    accounts = "accounts"
    visits = "visits"
    charges = "charges"


class ImportStatus(StrEnum):
    checking = "checking"
    ready = "ready"
    importing = "importing"
    completed = "completed"
    failed = "failed"
    discarded = "discarded"


class ImportRun(Record, table=True):
    """A file uploaded in the back office: a dry run, then the import once staff confirm it."""

    __tablename__ = "import_runs"
    __table_args__ = (Index(None, "created_at", "id"),)

    kind: ImportKind
    filename: str
    staff_id: UUID = Field(foreign_key="staff_users.id")
    status: ImportStatus = ImportStatus.checking
    progress_percent: int = 0
    report_data: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    expires_at: datetime | None = Field(index=True)
    """When the file and the cell values in the report are erased; None once they have been."""

    @property
    def report(self) -> ImportReport:
        return ImportReport.model_validate(self.report_data)

    @property
    def storage_key(self) -> str:
        return f"imports/{self.id}"

    @property
    def is_running(self) -> bool:
        return self.status in (ImportStatus.checking, ImportStatus.importing)
