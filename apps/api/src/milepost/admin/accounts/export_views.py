from decimal import Decimal

from sqlmodel import select
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account, AccountStatus
from milepost.admin.audit.service import record_event
from milepost.admin.exports import Columns, stream_csv
from milepost.admin.fields import format_dollars
from milepost.admin.pages import StaffView, get_runtime, load_record, page_route
from milepost.admin.paging import Listing
from milepost.billing.ledger import describe_entry
from milepost.billing.models import LedgerEntry
from milepost.core.field_types import format_phone

# Amounts are `Decimal`, since the formula escape would put a quote before the text "-5.00".
ACCOUNT_COLUMNS: Columns = {
    "Account number": lambda account: account.account_number,
    "Holder name": lambda account: account.holder_name,
    "Program": lambda account: account.program_type,
    "Status": lambda account: account.status,
    "Email": lambda account: account.contact_email,
    "Phone": lambda account: account.contact_phone and format_phone(account.contact_phone),
    "Balance": lambda account: Decimal(format_dollars(account.balance_cents)),
    "Next due date": lambda account: account.next_due_date,
    "Device serial": lambda account: account.device_serial,
    "Next service date": lambda account: account.next_service_on,
    "Lockout date": lambda account: account.lockout_on,
}
LEDGER_COLUMNS: Columns = {
    "Date": lambda entry: entry.posted_on,
    "Kind": lambda entry: entry.kind,
    "Description": lambda entry: describe_entry(entry).en,
    "Amount": lambda entry: Decimal(format_dollars(entry.amount_cents)),
    "Balance": lambda entry: Decimal(format_dollars(entry.balance_after_cents)),
}


class ExportsView(StaffView):
    path = "/exports"
    is_admin_only = True

    @page_route("/accounts")
    async def export_accounts(self, request: Request) -> Response:
        database = get_runtime(request).database
        async with database.begin() as session:
            record_event(session, request, "account.export", "Exported all accounts.")
        statement = select(Account).where(Account.status != AccountStatus.enrolling)
        return stream_csv(database, Listing(statement, Account), ACCOUNT_COLUMNS, "accounts.csv")

    @page_route("/ledger/{id:uuid}")
    async def export_ledger(self, request: Request) -> Response:
        account = await load_record(request, Account)
        database = get_runtime(request).database
        async with database.begin() as session:
            summary = "Exported the ledger."
            record_event(session, request, "ledger.export", summary, account_id=account.id)
        statement = select(LedgerEntry).where(LedgerEntry.account_id == account.id)
        listing = Listing(statement, LedgerEntry, is_oldest_first=True)
        return stream_csv(database, listing, LEDGER_COLUMNS, f"ledger-{account.number_key}.csv")


VIEWS = [ExportsView()]
