"""What the message gateway and the SMTP sink received, as JSON and as a page."""

import re
from urllib.parse import quote

from fastapi import APIRouter, HTTPException, Request, Response, status

from dev.stand_ins.dependencies import State
from dev.stand_ins.state import SentMessage
from dev.templating import templates

PAGE_SIZE = 100
PHONE_PUNCTUATION_PATTERN = re.compile(r"[\s()+.-]")

router = APIRouter()


def normalize_destination(text: str) -> str:
    return PHONE_PUNCTUATION_PATTERN.sub("", text).lower()


@router.get("/messages")
async def list_messages(state: State, to: str = "") -> list[SentMessage]:
    # An unescaped "+" in a query string arrives as a space.
    return state.get_messages(to.replace(" ", "+")) if to else state.messages


@router.get("/messages/{index}/attachment")
async def download_attachment(index: int, state: State) -> Response:
    attachment = state.messages[index].attachment if 0 <= index < len(state.messages) else None
    if attachment is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    headers = {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(attachment.filename)}"}
    return Response(attachment.content, media_type="application/octet-stream", headers=headers)


@router.get("/")
async def show_outbox(request: Request, state: State, to: str = "") -> Response:
    """`to` matches any part of a destination, however a phone number is punctuated."""
    query = normalize_destination(to)
    indexed_messages = [
        (index, message)
        for index, message in enumerate(state.messages)
        if query in normalize_destination(message.to)
    ]
    context = {"indexed_messages": indexed_messages[-PAGE_SIZE:][::-1], "to": to}
    return templates.TemplateResponse(request, "outbox.html", context)
