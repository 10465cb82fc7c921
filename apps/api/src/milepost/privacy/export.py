"""Builds the ZIP archive of everything stored about one user."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from anyio import to_thread
from pydantic_core import to_json
from sqlalchemy.orm import class_mapper
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.accounts.models import Account
from milepost.alerts.models import AlertReceipt
from milepost.appointments.queries import read_visits, select_visits
from milepost.auth.models import UserSession
from milepost.billing import models as billing
from milepost.core.i18n import Language, Text
from milepost.core.models import Table
from milepost.core.ownership import is_owned_by, select_owned
from milepost.documents.files import EXTENSION_BY_MIME
from milepost.documents.models import Document
from milepost.enrollment.models import EnrollmentDraft
from milepost.forms.models import FormSubmission
from milepost.gateways.storage import FileStore
from milepost.notes.models import Note
from milepost.notifications import models as notifications
from milepost.profiles.models import ChangeRequest
from milepost.training.models import TrainingProgress
from milepost.users.models import Profile, User

README = Text(
    en="This is the data that Milepost holds about you.\n\n"
    "data/       one JSON file for each kind of record; amounts are in cents\n"
    "documents/  the files that you uploaded, named by their reference in data/documents.json\n",
    es="Estos son los datos que Milepost tiene sobre usted.\n\n"
    "data/       un archivo JSON por cada tipo de registro; los montos están en centavos\n"
    "documents/  los archivos que envió, con su referencia de data/documents.json como nombre\n",
)

# Each table with a `user_id`, and its columns that are credentials or storage details.
OMITTED_COLUMNS_BY_MODEL: dict[type[Table], set[str]] = {
    Profile: set(),
    ChangeRequest: set(),
    Account: {"number_key"},
    EnrollmentDraft: set(),
    UserSession: {"token_hash"},
    billing.PaymentMethod: {"processor_token"},
    billing.Payment: {"card_token", "processor_ref"},
    billing.UnlockCode: set(),
    billing.Autopay: set(),
    billing.AutopayAuthorization: set(),
    Document: {"storage_key"},
    FormSubmission: set(),
    TrainingProgress: set(),
    Note: {"idempotency_key"},
    AlertReceipt: set(),
    notifications.Notification: set(),
    notifications.Preference: set(),
    notifications.PhoneConsent: set(),
    notifications.PushDevice: {"token"},
    notifications.OutboundMessage: {"attachment_content"},
}


@dataclass(frozen=True)
class UserData:
    rows_by_table: Mapping[str, Sequence[Any]]
    documents: Sequence[Document]


async def load_user_data(session: AsyncSession, user_id: UUID) -> UserData:
    user = await session.get_one(User, user_id)
    entries = await session.exec(
        select(billing.LedgerEntry)
        .join(Account)
        .where(is_owned_by(Account, user_id))
        .order_by(col(billing.LedgerEntry.created_at))
    )
    rows_by_table: dict[str, Sequence[Any]] = {
        "users": [dump_row(user, {"password_hash"})],
        "ledger_entries": [dump_row(entry, {"payer_id", "payment_id"}) for entry in entries],
        "appointments": await read_visits(
            session, select_visits().where(is_owned_by(Account, user_id))
        ),
    }
    for model in OMITTED_COLUMNS_BY_MODEL:
        rows = await session.exec(select_owned(model, user_id))
        rows_by_table[str(model.__tablename__)] = [
            dump_row(row, get_omitted_columns(row)) for row in rows
        ]
    return UserData(rows_by_table, (await session.exec(select_owned(Document, user_id))).all())


def get_omitted_columns(row: Table) -> set[str]:
    """The destination of a push is its device token."""
    is_push = isinstance(row, notifications.OutboundMessage) and row.platform is not None
    return OMITTED_COLUMNS_BY_MODEL[type(row)] | ({"destination"} if is_push else set())


def dump_row(row: Table, omitted_columns: Collection[str]) -> dict[str, Any]:
    """Keeps the column order, which `model_dump` loses for a loaded row."""
    names = class_mapper(type(row)).columns.keys()
    return {name: getattr(row, name) for name in names if name not in omitted_columns}


async def write_archive(
    output: IO[bytes], data: UserData, files: FileStore, language: Language
) -> None:
    """Holds one document in memory at a time."""
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", README.translate(language))
        for table_name, rows in data.rows_by_table.items():
            content = to_json(rows, indent=2, by_alias=False)
            await to_thread.run_sync(archive.writestr, f"data/{table_name}.json", content)
        for document in data.documents:
            name = f"documents/{document.reference}.{EXTENSION_BY_MIME[document.mime]}"
            content = await files.read(document.storage_key)
            await to_thread.run_sync(archive.writestr, name, content, ZIP_STORED)
