"""An account's device, unlock codes, service dates and term."""

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.account_lifecycle.service import set_term
from milepost.accounts.models import Account
from milepost.accounts.service import lock_account
from milepost.admin.accounts import schemas
from milepost.admin.fields import FormField
from milepost.admin.filters import format_short_date
from milepost.admin.forms import Change, Form, form_route, get_request_id, handle_form
from milepost.admin.pages import StaffView, find_record, load_record
from milepost.appointments.service_dates import extend_service_dates
from milepost.billing import staff as billing
from milepost.billing.models import Fee
from milepost.core.i18n import format_money


class ProgramView(StaffView):
    path = "/accounts/{id:uuid}"

    @form_route("/unlock-code")
    async def issue_unlock_code(self, request: Request) -> Response:
        account = await load_record(request, Account)
        fee = await find_record(request, Fee, account.program_type)

        async def submit(session: AsyncSession, data: schemas.UnlockCodeIssue) -> Change:
            payment = await billing.issue_unlock_code(
                session,
                account.id,
                is_fee_waived=data.fee == "waived",
                request_id=await get_request_id(request),
            )
            amount = format_money(payment.amount_cents)
            terms = f"{amount} in cash" if payment.amount_cents else "no fee"
            return Change("unlock_code.issue", f"Ordered an unlock code for {terms}.")

        price = format_money(fee.unlock_code_cents if fee else 0)
        choices = {"cash": f"Paid {price} in cash", "waived": "Waived"}
        form = Form(
            title="Issue an unlock code",
            account=account,
            description="The code appears on this account, and in the app, within seconds.",
            fields=[FormField("fee", "Fee", "radio", choices=choices)],
            submit_label="Issue code",
        )
        return await handle_form(request, form, schemas.UnlockCodeIssue, submit)

    @form_route("/service-dates")
    async def change_service_dates(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, dates: schemas.ServiceDates) -> Change:
            await extend_service_dates(session, account_id=account.id, **dates.model_dump())
            return Change(
                "account.service_dates",
                f"Set the next service to {format_short_date(dates.next_service_on)}"
                f" and the lockout to {format_short_date(dates.lockout_on)}.",
            )

        form = Form(
            title="Extend service dates",
            account=account,
            description="The client is told. This does not reprogram the device.",
            fields=[
                FormField("next_service_on", "Next service", "date", is_half_width=True),
                FormField("lockout_on", "Lockout", "date", is_half_width=True),
            ],
            initial=account.model_dump(include=set(schemas.ServiceDates.model_fields)),
            submit_label="Save dates",
        )
        return await handle_form(request, form, schemas.ServiceDates, submit)

    @form_route("/term")
    async def change_term(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, term: schemas.Term) -> Change:
            await set_term(session, account.id, **term.model_dump())
            start, end = format_short_date(term.starts_on), format_short_date(term.ends_on)
            return Change("account.term", f"Set the term from {start} to {end}.")

        form = Form(
            title="Set the program term",
            account=account,
            description="The client is told, and sees the end date as an estimate.",
            fields=[
                FormField("starts_on", "Starts", "date", is_half_width=True),
                FormField("ends_on", "Expected end", "date", is_half_width=True),
            ],
            initial={"starts_on": account.term_starts_on, "ends_on": account.term_ends_on},
            submit_label="Save term",
        )
        return await handle_form(request, form, schemas.Term, submit)

    @form_route("/device")
    async def change_device(self, request: Request) -> Response:
        account = await load_record(request, Account)

        async def submit(session: AsyncSession, device: schemas.Device) -> Change:
            (await lock_account(session, account.id)).device_serial = device.device_serial
            return Change("account.device", "Changed the device serial.")

        form = Form(
            title="Change the device",
            account=account,
            fields=[
                FormField("device_serial", "Device serial", hint="Unlock codes are made for it.")
            ],
            initial={"device_serial": account.device_serial},
        )
        return await handle_form(request, form, schemas.Device, submit)


VIEWS = [ProgramView()]
