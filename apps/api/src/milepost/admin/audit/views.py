from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import Select
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account
from milepost.accounts.service import find_account_by_number
from milepost.admin.access.models import StaffUser
from milepost.admin.audit.models import AuditEntry
from milepost.admin.pages import (
    MenuGroup,
    StaffView,
    open_read_session,
    page_route,
    read_query,
    render,
)
from milepost.admin.paging import RowPage, fetch_page
from milepost.core.schemas import Schema


class AuditFilter(Schema):
    staff_id: UUID | None = None
    account_number: str | None = None


def select_audit_entries() -> Select[AuditEntry, str, str]:
    """Select each entry with its staff member's name and its account's number."""
    return (
        select(AuditEntry, StaffUser.name, Account.account_number)
        .outerjoin(StaffUser, col(StaffUser.id) == AuditEntry.staff_id)
        .outerjoin(Account, col(Account.id) == AuditEntry.account_id)
    )


class AuditLogView(StaffView):
    path = "/audit"
    menu_label = "Audit log"
    icon = "fa-solid fa-clock-rotate-left"
    menu_group = MenuGroup.manage
    menu_order = 90
    is_admin_only = True

    @page_route("")
    async def index(self, request: Request) -> Response:
        filters = read_query(request, AuditFilter)
        statement = select_audit_entries()
        if filters.staff_id:
            statement = statement.where(AuditEntry.staff_id == filters.staff_id)
        async with open_read_session(request) as session:
            members = (await session.exec(select(StaffUser).order_by(StaffUser.name))).all()
            if not filters.account_number:
                page = await fetch_page(session, request, statement, AuditEntry)
            elif account := await find_account_by_number(session, filters.account_number):
                statement = statement.where(AuditEntry.account_id == account.id)
                page = await fetch_page(session, request, statement, AuditEntry)
            else:
                page = RowPage(rows=[])
        return render(
            request,
            "audit/log.html",
            title="Audit log",
            page=page,
            members=members,
            filters=filters,
        )


VIEWS = [AuditLogView()]
