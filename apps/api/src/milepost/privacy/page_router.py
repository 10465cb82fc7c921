"""The public page that takes a deletion request. It uses no script and no cookie."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from pydantic import ValidationError

from milepost.auth.codes import consume_code, request_code
from milepost.auth.errors import DobRequiredError
from milepost.auth.schemas import Contact, ContactProof
from milepost.auth.sign_in import verify_phone_owner
from milepost.core.dependencies import AppRuntime, ClientAddress, RequestLanguage
from milepost.core.errors import AppError
from milepost.core.field_types import format_phone
from milepost.core.i18n import Language, Text
from milepost.privacy import messages, page_text
from milepost.privacy.deletion import request_deletion
from milepost.users.service import find_user_by_contact

TEMPLATES = Environment(
    loader=PackageLoader("milepost.privacy"), autoescape=True, undefined=StrictUndefined
)
HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; form-action 'self';"
    " frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}
MAX_CODE_LENGTH = 20

router = APIRouter(prefix="/delete-account", include_in_schema=False)


@dataclass(frozen=True)
class PageRenderer:
    language: Language
    help_phone: str

    def render(
        self,
        step: Literal["contact", "code", "result"],
        *,
        status_code: int = 200,
        error: Text | None = None,
        contact: str = "",
        code: str = "",
        is_dob_required: bool = False,
        result: Sequence[Text] = (),
    ) -> HTMLResponse:
        """`result` is the heading and then the paragraphs of the last step."""
        html = TEMPLATES.get_template("delete_account.html").render(
            step=step,
            error=error,
            contact=contact,
            code=code,
            is_dob_required=is_dob_required,
            result=result,
            language=self.language.value,
            labels=page_text.LABELS,
            effects=page_text.EFFECTS,
            help_phone=self.help_phone,
            formatted_help_phone=format_phone(self.help_phone),
        )
        return HTMLResponse(html, status_code, HEADERS)


async def create_renderer(
    runtime: AppRuntime,
    request_language: RequestLanguage,
    language: Annotated[Language | None, Query(alias="lang")] = None,
) -> PageRenderer:
    return PageRenderer(language or request_language, runtime.settings.help_phone)


Renderer = Annotated[PageRenderer, Depends(create_renderer)]
FormText = Annotated[str, Form()]


def parse_contact(typed_contact: str) -> Contact | None:
    field = "email" if "@" in typed_contact else "phone"
    try:
        return Contact.model_validate({field: typed_contact})
    except ValidationError:
        return None


@router.get("")
async def show_deletion_page(page: Renderer) -> HTMLResponse:
    return page.render("contact")


@router.post("")
async def send_deletion_code(
    page: Renderer, runtime: AppRuntime, client_address: ClientAddress, contact: FormText = ""
) -> HTMLResponse:
    """Answers alike whether or not `contact` is a client's."""
    parsed_contact = parse_contact(contact)
    if parsed_contact is None:
        return page.render(
            "contact", status_code=422, error=page_text.INVALID_CONTACT, contact=contact
        )
    try:
        async with runtime.database.begin() as session:
            await request_code(
                session,
                runtime,
                contact=parsed_contact,
                language=page.language,
                client_address=client_address,
            )
    except AppError as error:
        return page.render(
            "contact", status_code=error.status_code, error=error.message, contact=contact
        )
    return page.render("code", contact=contact)


@router.post("/confirm")
async def confirm_deletion(
    page: Renderer,
    runtime: AppRuntime,
    contact: FormText = "",
    code: FormText = "",
    dob: Annotated[date | None, Form()] = None,
) -> HTMLResponse:
    parsed_contact = parse_contact(contact)
    if parsed_contact is None:
        return page.render("contact", status_code=422, error=page_text.INVALID_CONTACT)
    proof = ContactProof(**parsed_contact.model_dump(), code=code[:MAX_CODE_LENGTH])
    try:
        async with runtime.database.begin() as session:
            await consume_code(session, runtime, proof)
            user = await find_user_by_contact(session, proof.destination)
            if user is None:
                return page.render("result", result=[page_text.NO_USER_TITLE, page_text.NO_USER])
            if proof.phone:
                await verify_phone_owner(session, runtime, user, dob)
            summary = await request_deletion(session, user.id, time_zone=runtime.settings.time_zone)
    except AppError as error:
        return page.render(
            "code",
            status_code=error.status_code,
            error=error.message,
            contact=contact,
            code=code,
            is_dob_required=dob is not None or isinstance(error, DobRequiredError),
        )
    return page.render(
        "result", result=[messages.REQUESTED_TITLE, *messages.describe_deletion(summary)]
    )
