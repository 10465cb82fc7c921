from fastapi import APIRouter
from sqlmodel import select

from milepost.accounts.models import Account
from milepost.accounts.service import AccountIdQuery
from milepost.auth.dependencies import CurrentUser
from milepost.billing import fees, ledger, payments
from milepost.billing.models import MIN_PAYMENT_CENTS, LedgerEntry
from milepost.billing.schemas import BalanceRead, FeeRead, LedgerEntryRead
from milepost.core.dependencies import ReadSession, RequestLanguage
from milepost.core.ownership import get_owned
from milepost.core.pagination import Page, PageQuery, build_page, limit_to_page

router = APIRouter()


@router.get("/fees", tags=["fees"])
async def list_fees(session: ReadSession) -> Page[FeeRead]:
    fee_by_program = await fees.get_fees(session)
    return Page(items=[FeeRead.model_validate(fee) for fee in fee_by_program.values()])


@router.get("/balance", tags=["payments"])
async def get_balance(
    account_id: AccountIdQuery, user: CurrentUser, session: ReadSession, language: RequestLanguage
) -> BalanceRead:
    # Read before the balance: a payment that settles in between must not look unpaid and absent.
    pending_payment_ids = await payments.find_pending_payment_ids(session, [account_id])
    account = await get_owned(session, Account, account_id, user_id=user.id)
    return BalanceRead(
        account_id=account.id,
        balance_cents=account.balance_cents,
        next_due_date=account.next_due_date,
        min_payment_cents=MIN_PAYMENT_CENTS,
        max_payment_cents=payments.compute_max_payment_cents(account.balance_cents),
        open_charges=await ledger.list_open_charges(session, account, language),
        pending_payment_id=pending_payment_ids.get(account.id),
    )


@router.get("/ledger", tags=["payments"])
async def list_ledger_entries(
    account_id: AccountIdQuery,
    user: CurrentUser,
    session: ReadSession,
    page: PageQuery,
    language: RequestLanguage,
) -> Page[LedgerEntryRead]:
    await get_owned(session, Account, account_id, user_id=user.id)
    statement = select(LedgerEntry).where(LedgerEntry.account_id == account_id)
    entries = (await session.exec(limit_to_page(statement, LedgerEntry, page))).all()
    return build_page(
        entries,
        page,
        lambda entry: ledger.build_entry_read(entry, user_id=user.id, language=language),
    )
