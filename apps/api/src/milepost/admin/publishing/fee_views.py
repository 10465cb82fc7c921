from typing import Annotated

from pydantic import AfterValidator
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import Request
from starlette.responses import Response

from milepost.accounts.models import ProgramType
from milepost.admin.errors import build_staff_text
from milepost.admin.fields import FormField, Price, format_dollars, get_label
from milepost.admin.forms import Change, Form, form_route, handle_form
from milepost.admin.pages import find_record, open_read_session, page_route, read_query, render
from milepost.admin.publishing.common import PublishingView
from milepost.billing.fees import get_fees
from milepost.billing.models import MIN_PAYMENT_CENTS, Fee
from milepost.core.errors import InvalidValueError
from milepost.core.i18n import format_money
from milepost.core.schemas import Schema

PRICE_LABELS = {
    "monthly_cents": "Monthly fee",
    "installation_cents": "Installation",
    "calibration_cents": "Calibration",
    "removal_cents": "Removal",
    "unlock_code_cents": "Unlock code",
}


def validate_card_price(amount_cents: int) -> int:
    if 0 < amount_cents < MIN_PAYMENT_CENTS:
        message = f"A code is paid by card. Enter 0 or at least {format_money(MIN_PAYMENT_CENTS)}."
        raise InvalidValueError(build_staff_text(message))
    return amount_cents


class ProgramQuery(Schema):
    program: ProgramType


class CheckinPrices(Schema):
    monthly_cents: Price
    installation_cents: Price


class DevicePrices(CheckinPrices):
    calibration_cents: Price
    removal_cents: Price
    unlock_code_cents: Annotated[Price, AfterValidator(validate_card_price)]


PRICES_BY_PROGRAM: dict[ProgramType, type[CheckinPrices]] = {
    ProgramType.interlock: DevicePrices,
    ProgramType.mobile: DevicePrices,
    ProgramType.checkin: CheckinPrices,
}


class FeesView(PublishingView):
    path = "/fees"
    menu_label = "Fees"
    icon = "fa-solid fa-tag"
    menu_order = 21

    @page_route("")
    async def index(self, request: Request) -> Response:
        async with open_read_session(request) as session:
            fees = await get_fees(session)
        return render(
            request,
            "publishing/fees.html",
            title="Fees",
            fees=fees,
            price_labels=PRICE_LABELS,
            prices_by_program=PRICES_BY_PROGRAM,
        )

    @form_route("/edit")
    async def edit_fees(self, request: Request) -> Response:
        program_type = read_query(request, ProgramQuery).program
        schema = PRICES_BY_PROGRAM[program_type]
        fee = await find_record(request, Fee, program_type)

        async def submit(session: AsyncSession, data: CheckinPrices) -> Change:
            await session.merge(Fee(program_type=program_type, **data.model_dump()))
            prices = ", ".join(
                f"{PRICE_LABELS[name].lower()} {format_money(cents)}" for name, cents in data
            )
            return Change("fee.update", f"Published {get_label(program_type)} fees: {prices}.")

        names = list(schema.model_fields)
        form = Form(
            title=f"{get_label(program_type)} fees",
            description="New prices apply to later charges only. Enter 0 for no charge.",
            fields=[
                FormField(name, PRICE_LABELS[name], "money", is_half_width=True) for name in names
            ],
            initial={name: format_dollars(getattr(fee, name)) for name in names} if fee else {},
            submit_label="Publish fees",
            return_url="/admin/fees",
        )
        return await handle_form(request, form, schema, submit)


VIEWS = [FeesView()]
