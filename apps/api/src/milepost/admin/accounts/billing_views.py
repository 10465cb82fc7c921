from dataclasses import replace

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import Account
from milepost.accounts.service import lock_account
from milepost.admin.accounts import schemas
from milepost.admin.fields import FormField, format_dollars
from milepost.admin.forms import (
    Change,
    Form,
    form_route,
    get_request_id,
    handle_confirmation,
    handle_form,
)
from milepost.admin.pages import StaffView, find_record, load_record
from milepost.billing import settlement
from milepost.billing import staff as billing
from milepost.billing.models import Fee, Payment, PaymentKind
from milepost.core.i18n import format_money

AMOUNT_FIELD = FormField("amount_cents", "Amount", "money")
DESCRIPTION_FIELD = FormField("description", "Description", hint="The client reads this.")


def describe_balance(account: Account) -> str:
    return f"The balance is {format_money(account.balance_cents)}."


def build_refund(payment: Payment) -> tuple[Form, Change]:
    amount, number = format_money(payment.amount_cents), payment.confirmation_number
    destination = (
        f"It goes back to the card ending in {payment.card_last4}."
        if payment.method_id
        else "Hand it back in cash."
    )
    is_for_code = payment.kind is PaymentKind.unlock_code
    effect = "Its unlock code is voided." if is_for_code else f"The balance rises by {amount}."
    form = Form(
        title=f"Refund {amount}?",
        subtitle=f"Payment {number}",
        description=f"{destination} {effect} This cannot be undone.",
        submit_label=f"Refund {amount}",
        is_destructive=True,
    )
    return form, Change("payment.refund", f"Ordered a refund of {amount} for payment {number}.")


def build_voiding(payment: Payment) -> tuple[Form, Change]:
    """A code whose fee was waived has a `payment` of zero, and its refund only voids the code."""
    form = Form(
        title="Void this unlock code?",
        description="The code stops working. It was free, so there is nothing to hand back.",
        submit_label="Void code",
        is_destructive=True,
    )
    summary = f"Voided the unlock code of payment {payment.confirmation_number}."
    return form, Change("payment.refund", summary)


class BillingView(StaffView):
    path = "/accounts/{id:uuid}"

    @form_route("/charge")
    async def post_charge(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, charge: schemas.Charge) -> Change:
            await billing.post_charge(
                session, account.id, **charge.model_dump(), request_id=await get_request_id(request)
            )
            return Change("ledger.charge", f"Charged {format_money(charge.amount_cents)}.")

        form = Form(
            title="Post a charge",
            account=account,
            description=describe_balance(account),
            fields=[AMOUNT_FIELD, DESCRIPTION_FIELD],
            submit_label="Post charge",
        )
        return await handle_form(request, form, schemas.Charge, submit)

    @form_route("/adjustment")
    async def post_adjustment(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, adjustment: schemas.Adjustment) -> Change:
            is_credit = adjustment.direction == "credit"
            await billing.post_adjustment(
                session,
                account.id,
                amount_cents=-adjustment.amount_cents if is_credit else adjustment.amount_cents,
                description=adjustment.description,
                request_id=await get_request_id(request),
            )
            verb = "Lowered" if is_credit else "Raised"
            amount = format_money(adjustment.amount_cents)
            return Change("ledger.adjust", f"{verb} the balance by {amount}.")

        directions = {"credit": "Credit: the client owes less", "debit": "Debit: they owe more"}
        form = Form(
            title="Adjust the balance",
            account=account,
            description=describe_balance(account),
            fields=[
                FormField("direction", "Kind", "radio", choices=directions),
                AMOUNT_FIELD,
                DESCRIPTION_FIELD,
            ],
            initial={"direction": "credit"},
            submit_label="Post adjustment",
        )
        return await handle_form(request, form, schemas.Adjustment, submit)

    @form_route("/cash-payment")
    async def record_cash_payment(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, data: schemas.CashPayment) -> Change:
            payment = await billing.record_cash_payment(
                session, account.id, **data.model_dump(), request_id=await get_request_id(request)
            )
            amount = format_money(payment.amount_cents)
            summary = f"Recorded cash payment {payment.confirmation_number} of {amount}."
            return Change("payment.cash", summary)

        amount_due = format_dollars(account.balance_cents) if account.balance_cents > 0 else None
        form = Form(
            title="Record a cash payment",
            account=account,
            description=describe_balance(account),
            fields=[AMOUNT_FIELD],
            initial={"amount_cents": amount_due},
            submit_label="Record payment",
        )
        return await handle_form(request, form, schemas.CashPayment, submit)

    @form_route("/monthly-rate")
    async def change_monthly_rate(self, request: Request) -> Response:
        account = await load_record(request, Account)
        fee = await find_record(request, Fee, account.program_type)

        async def submit(session: AsyncSession, data: schemas.MonthlyRate) -> Change:
            (await lock_account(session, account.id)).monthly_fee_cents = data.rate_cents
            rate = "the program’s fee" if data.rate_cents is None else format_money(data.rate_cents)
            return Change("account.monthly_rate", f"Set the monthly rate to {rate}.")

        program_fee = format_money(fee.monthly_cents if fee else 0)
        rate_field = FormField(
            "rate_cents",
            "Monthly rate",
            "money",
            hint=f"Leave blank to follow the program’s fee, now {program_fee}.",
            is_optional=True,
        )
        rate_cents = account.monthly_fee_cents
        form = Form(
            title="Change the monthly rate",
            account=account,
            description="It applies from the next monthly fee. Tell the client yourself.",
            fields=[rate_field],
            initial={} if rate_cents is None else {"rate_cents": format_dollars(rate_cents)},
            submit_label="Save rate",
        )
        return await handle_form(request, form, schemas.MonthlyRate, submit)


class PaymentsView(StaffView):
    path = "/payments/{id:uuid}"

    @form_route("/refund")
    async def refund_payment(self, request: Request) -> Response:
        payment = await load_record(request, Payment)
        account = await load_record(request, Account, payment.account_id)
        form, change = build_refund(payment) if payment.amount_cents else build_voiding(payment)
        return await handle_confirmation(
            request,
            replace(form, account=account),
            change,
            lambda session: settlement.request_refund(session, payment.id),
        )

    @form_route("/retry")
    async def retry_payment(self, request: Request) -> Response:
        payment = await load_record(request, Payment)
        account = await load_record(request, Account, payment.account_id)

        form = Form(title="Ask the processor again?", account=account, submit_label="Check again")
        summary = f"Asked the processor again about payment {payment.confirmation_number}."
        change = Change("payment.retry", summary)
        return await handle_confirmation(
            request, form, change, lambda session: billing.retry_stuck_payment(session, payment.id)
        )


VIEWS = [BillingView(), PaymentsView()]
