from uuid import UUID

from sqlmodel import Field

from milepost.core.models import Table


class RetainedRecord(Table, table=True):
    """What an erased user left on one account that must still be kept."""

    __tablename__ = "retained_records"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    """A placeholder user without credentials, which owns the kept documents, forms and notes."""
    account_id: UUID = Field(foreign_key="accounts.id", index=True)
    is_holder: bool
    """Whether the account's holder details describe the erased user."""
