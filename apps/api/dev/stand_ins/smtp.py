"""An SMTP server that records mail in the outbox and delivers none."""

import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.stand_ins.state import SentMessage, StandInState
from milepost.gateways.email import Attachment


class OutboxHandler:
    def __init__(self, state: StandInState) -> None:
        self._state = state

    async def handle_RCPT(  # noqa: N802 (aiosmtpd finds its hooks by name)
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if "email" in self._state.outages:
            return "451 Service unavailable"
        if address in self._state.invalid_destinations:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = email.get_body(("plain",))
        attachments = (
            Attachment(part.get_filename(""), part.get_content_type(), part.get_content())
            for part in email.iter_attachments()
        )
        message = SentMessage(
            channel="email",
            to=envelope.rcpt_tos[0],
            title=str(email["Subject"]),
            body=text_part.get_content().replace("\r\n", "\n").strip() if text_part else "",
            attachment=next(attachments, None),
        )
        self._state.record_message(str(email["Message-ID"]), message)
        return "250 OK"


async def start_smtp_sink(state: StandInState, port: int) -> asyncio.Server:
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(OutboxHandler(state), hostname="localhost", enable_SMTPUTF8=True),
        host="127.0.0.1",
        port=port,
    )
