"""The lists on an account's page. Each is drawn by the template `rows/<key>.html`."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlmodel import col, select

from milepost.accounts.models import Account
from milepost.admin.audit.models import AuditEntry
from milepost.admin.audit.views import select_audit_entries
from milepost.admin.paging import Listing
from milepost.admin.visits.queries import select_visits
from milepost.appointments.models import Appointment
from milepost.billing.models import LedgerEntry, Payment, UnlockCode
from milepost.documents.models import Document
from milepost.forms.models import FormDefinition, FormSubmission, SubmissionStatus
from milepost.notes.models import Note


@dataclass(frozen=True)
class Section:
    title: str
    empty_text: str
    listing: Listing
    is_in_overview: bool = False


def build_sections(account_id: UUID) -> dict[str, Section]:
    def list_rows(model: Any) -> Listing:
        statement = select(model, Account).join(Account, col(Account.id) == model.account_id)
        return Listing(statement.where(model.account_id == account_id), model)

    visits = select_visits().where(Appointment.account_id == account_id)
    activity = select_audit_entries().where(AuditEntry.account_id == account_id)
    forms = (
        select(FormSubmission, FormDefinition)
        .join_from(FormSubmission, FormDefinition)
        .where(FormSubmission.account_id == account_id)
        .where(FormSubmission.status == SubmissionStatus.submitted)
    )
    return {
        "visits": Section(
            "Visits",
            "No visits yet",
            Listing(visits, Appointment, "starts_at"),
            is_in_overview=True,
        ),
        "codes": Section(
            "Unlock codes", "No unlock codes yet", list_rows(UnlockCode), is_in_overview=True
        ),
        "ledger": Section(
            "Ledger", "No charges or payments yet", list_rows(LedgerEntry), is_in_overview=True
        ),
        "payments": Section("Payments", "No payments yet", list_rows(Payment), is_in_overview=True),
        "documents": Section(
            "Documents", "No documents yet", list_rows(Document), is_in_overview=True
        ),
        "forms": Section("Forms", "No signed forms yet", Listing(forms, FormSubmission)),
        "notes": Section("Notes", "No notes yet", list_rows(Note), is_in_overview=True),
        "activity": Section("Activity", "No staff activity yet", Listing(activity, AuditEntry)),
    }
