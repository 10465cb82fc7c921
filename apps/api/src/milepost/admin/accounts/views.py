from typing import Any

from pydantic import Field
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account, AccountStatus
from milepost.accounts.service import list_accounts
from milepost.admin.accounts.search import MAX_RESULTS, search_accounts
from milepost.admin.accounts.sections import build_sections
from milepost.admin.audit.service import record_event
from milepost.admin.pages import (
    MenuGroup,
    StaffView,
    get_account_url,
    get_runtime,
    load_record,
    open_read_session,
    page_route,
    read_query,
    redirect,
    render,
)
from milepost.admin.paging import RowPage, fetch_page, get_cursor
from milepost.appointments.rules import list_allowed_kinds
from milepost.billing.fees import get_monthly_fee_cents
from milepost.billing.models import Autopay, Fee
from milepost.core.clock import get_local_date
from milepost.core.errors import NotFoundError
from milepost.core.schemas import Schema
from milepost.forms.definitions import parse_fields
from milepost.forms.models import FormDefinition, FormSubmission, SubmissionStatus
from milepost.users.models import Profile, User

OVERVIEW_SIZE = 3


class AccountSearch(Schema):
    q: str = Field(default="", max_length=200)


async def load_account_facts(session: AsyncSession, account: Account) -> dict[str, Any]:
    user_id = account.user_id
    return {
        "owner": await session.get(User, user_id) if user_id else None,
        "profile": await session.get(Profile, user_id) if user_id else None,
        "owned_accounts": await list_accounts(session, user_id=user_id) if user_id else [],
        "autopay": await session.get(Autopay, account.id),
        "monthly_fee_cents": get_monthly_fee_cents(
            account, await session.get(Fee, account.program_type)
        ),
        "can_book": bool(list_allowed_kinds(account, is_staff=True)),
        "today": get_local_date(account.time_zone),
    }


class AccountsView(StaffView):
    path = "/accounts"
    menu_label = "Accounts"
    icon = "fa-solid fa-users"
    menu_group = MenuGroup.work
    menu_order = 1

    @page_route("")
    async def index(self, request: Request) -> Response:
        query = read_query(request, AccountSearch).q
        async with open_read_session(request) as session:
            if query:
                page = RowPage(await search_accounts(session, query))
            else:
                statement = select(Account).where(Account.status != AccountStatus.enrolling)
                page = await fetch_page(session, request, statement, Account)
        if query and len(page.rows) == 1:
            return redirect(get_account_url(page.rows[0]))
        return render(
            request,
            "accounts/list.html",
            title="Accounts",
            query=query,
            page=page,
            is_truncated=len(page.rows) >= MAX_RESULTS,
        )

    @page_route("/{id:uuid}")
    async def show_account(self, request: Request) -> Response:
        account = await load_record(request, Account)
        sections = build_sections(account.id)
        tab = request.query_params.get("tab")
        async with open_read_session(request) as session:
            facts = await load_account_facts(session, account)
            if tab in sections:
                pages = {tab: await sections[tab].listing.fetch(session, get_cursor(request))}
            else:
                pages = {
                    key: await section.listing.fetch(session, size=OVERVIEW_SIZE)
                    for key, section in sections.items()
                    if section.is_in_overview
                }
        return render(
            request,
            "accounts/account.html",
            title=account.account_number,
            account=account,
            sections=sections,
            tab=tab if tab in sections else None,
            pages=pages,
            **facts,
        )

    @page_route("/forms/{id:uuid}")
    async def show_signed_form(self, request: Request) -> Response:
        submission = await load_record(request, FormSubmission)
        if submission.status is not SubmissionStatus.submitted:
            raise NotFoundError
        async with get_runtime(request).database.begin() as session:
            definition = await session.get_one(FormDefinition, submission.form_id)
            summary = f"Opened the signed form {definition.title}."
            record_event(session, request, "form.open", summary, account_id=submission.account_id)
        return render(
            request,
            "accounts/signed_form.html",
            title=definition.title,
            account=await load_record(request, Account, submission.account_id),
            submission=submission,
            definition=definition,
            form_fields=parse_fields(definition),
        )


VIEWS = [AccountsView()]
