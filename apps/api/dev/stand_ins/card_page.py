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

router = APIRouter(prefix="/processor/card-page")

EXPIRY_PATTERN = re.compile(r"\s*(0?[1-9]|1[0-2])\s*[/-]?\s*(?:20)?([0-9]{2})\s*")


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


def render_form(request: Request, form: CardForm, errors: dict[str, str]) -> Response:
    context = {
        "form": form,
        "errors": errors,
        "cards": SAMPLE_CARDS,
        "sample_expiry": f"08/{(datetime.now(UTC).year + 3) % 100}",
    }
    status_code = status.HTTP_400_BAD_REQUEST if errors else status.HTTP_200_OK
    return templates.TemplateResponse(request, "card.html", context, status_code)


def render_expired(request: Request) -> Response:
    return templates.TemplateResponse(request, "expired.html", {}, status.HTTP_404_NOT_FOUND)


@router.get("/{reference}")
async def show_card_page(reference: UUID, request: Request, state: State) -> Response:
    if reference not in state.processor.card_sessions:
        return render_expired(request)
    return render_form(request, CardForm(), {})


@router.post("/{reference}")
async def submit_card_page(
    reference: UUID, form: Annotated[CardForm, Form()], request: Request, state: State
) -> Response:
    if reference not in state.processor.card_sessions:
        return render_expired(request)
    sample_card = find_sample_card(form.number)
    expiry = parse_expiry(form.expiry)
    errors = {}
    if sample_card is None:
        errors["number"] = "Use one of the test cards below."
    if expiry is None:
        errors["expiry"] = "Enter a future date as MM/YY."
    if not re.fullmatch(r"[0-9]{3,4}", form.security_code.strip()):
        errors["security_code"] = "Enter 3 or 4 digits."
    if errors or sample_card is None or expiry is None:
        return render_form(request, form, errors)
    card = sample_card.tokenize(exp_year=expiry[0], exp_month=expiry[1])
    state.processor.complete_card_session(reference, card)
    return RedirectResponse(state.processor.return_urls[reference], status.HTTP_303_SEE_OTHER)
