"""The processor's hosted card page."""

import re
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response, status
from fastapi.responses import RedirectResponse
from pydantic import BaseModel

from dev.stand_ins.cards import SAMPLE_CARDS, find_sample_card
from dev.stand_ins.dependencies import State
from dev.templating import templates
from milepost.core.i18n import Language, Text
from milepost.gateways.processor import CardSessionRequest

router = APIRouter(prefix="/processor/card-page")

EXPIRY_PATTERN = re.compile(r"\s*(0?[1-9]|1[0-2])\s*[/-]?\s*(?:20)?([0-9]{2})\s*")

PAGE_TEXTS = {
    "badge": Text(en="Test processor", es="Procesador de prueba"),
    "title": Text(en="Add a card", es="Agregar una tarjeta"),
    "introduction": Text(
        en="Milepost never sees your card number. No real card works here.",
        es="Milepost nunca ve el número de su tarjeta. Aquí no sirve ninguna tarjeta real.",
    ),
    "number": Text(en="Card number", es="Número de tarjeta"),
    "number_placeholder": Text(en="Choose a test card below", es="Elija una tarjeta de prueba"),
    "number_error": Text(
        en="Use one of the test cards below.", es="Use una de las tarjetas de prueba."
    ),
    "expiry": Text(en="Expiration date", es="Vencimiento"),
    "expiry_placeholder": Text(en="MM/YY", es="MM/AA"),
    "expiry_error": Text(
        en="Enter a future date as MM/YY.", es="Escriba una fecha futura como MM/AA."
    ),
    "security_code": Text(en="Security code", es="Código CVC"),
    "security_code_placeholder": Text(en="123", es="123"),
    "security_code_error": Text(en="Enter 3 or 4 digits.", es="Escriba 3 o 4 dígitos."),
    "submit": Text(en="Save card", es="Guardar tarjeta"),
    "cards_title": Text(en="Test cards", es="Tarjetas de prueba"),
    "cards_hint": Text(
        en="Tap one to fill in the form.", es="Toque una para llenar el formulario."
    ),
}


class CardForm(BaseModel):
    number: str = ""
    expiry: str = ""
    security_code: str = ""


def parse_expiry(text: str) -> tuple[int, int] | None:
    """Return `(year, month)`, or None if `text` is malformed or in the past."""
    match = EXPIRY_PATTERN.fullmatch(text)
    if match is None:
        return None
    expiry = (2000 + int(match[2]), int(match[1]))
    today = datetime.now(UTC)
    return expiry if expiry >= (today.year, today.month) else None


def render_form(
    request: Request, session_request: CardSessionRequest, form: CardForm, invalid_fields: list[str]
) -> Response:
    language = Language(session_request.language)
    context = {
        "language": language,
        "texts": {key: text.translate(language) for key, text in PAGE_TEXTS.items()},
        "form": form,
        "invalid_fields": invalid_fields,
        "cards": SAMPLE_CARDS,
        "sample_expiry": f"08/{(datetime.now(UTC).year + 3) % 100}",
    }
    status_code = status.HTTP_400_BAD_REQUEST if invalid_fields else status.HTTP_200_OK
    return templates.TemplateResponse(request, "card.html", context, status_code)


def render_expired(request: Request) -> Response:
    return templates.TemplateResponse(request, "expired.html", {}, status.HTTP_404_NOT_FOUND)


@router.get("/{reference}")
async def show_card_page(reference: UUID, request: Request, state: State) -> Response:
    session_request = state.processor.card_session_requests.get(reference)
    if session_request is None:
        return render_expired(request)
    return render_form(request, session_request, CardForm(), [])


@router.post("/{reference}")
async def submit_card_page(
    reference: UUID, form: Annotated[CardForm, Form()], request: Request, state: State
) -> Response:
    session_request = state.processor.card_session_requests.get(reference)
    if session_request is None:
        return render_expired(request)
    sample_card = find_sample_card(form.number)
    expiry = parse_expiry(form.expiry)
    security_code = re.fullmatch(r"[0-9]{3,4}", form.security_code.strip())
    if not (sample_card and expiry and security_code):
        values = {"number": sample_card, "expiry": expiry, "security_code": security_code}
        invalid_fields = [name for name, value in values.items() if value is None]
        return render_form(request, session_request, form, invalid_fields)
    card = sample_card.tokenize(exp_year=expiry[0], exp_month=expiry[1])
    state.processor.complete_card_session(reference, card)
    return RedirectResponse(session_request.return_url, status.HTTP_303_SEE_OTHER)
