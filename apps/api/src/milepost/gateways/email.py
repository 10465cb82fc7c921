"""Email over SMTP."""

import hashlib
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from milepost.gateways.errors import GatewayRejectedError, GatewayUnavailableError

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})
TIMEOUT_SECONDS = 15
MIN_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class Attachment:
    filename: str
    mime: str
    content: bytes


@dataclass(frozen=True)
class Email:
    deduplication_key: str
    to: str
    subject: str
    body: str
    attachment: Attachment | None = None


class EmailSender(Protocol):
    async def send(self, email: Email) -> None: ...


class SmtpEmailSender:
    """Sends through `smtps://` (implicit TLS) or `smtp://` (STARTTLS, except on loopback)."""

    def __init__(self, url: str, sender: str) -> None:
        self._url = urlsplit(url)
        if self._url.scheme not in {"smtp", "smtps"} or not self._url.hostname:
            raise ValueError("url must have the form smtp://host or smtps://host")
        self._sender = sender
        self._sender_domain = parseaddr(sender)[1].rpartition("@")[2]

    @property
    def requires_starttls(self) -> bool:
        return self._url.scheme == "smtp" and self._url.hostname not in LOOPBACK_HOSTS

    async def send(self, email: Email) -> None:
        try:
            await aiosmtplib.send(
                self._build_message(email),
                recipients=[email.to],
                hostname=self._url.hostname,
                port=self._url.port,
                username=unquote(self._url.username) if self._url.username else None,
                password=unquote(self._url.password) if self._url.password else None,
                use_tls=self._url.scheme == "smtps",
                start_tls=self.requires_starttls,
                local_hostname=self._sender_domain,
                timeout=TIMEOUT_SECONDS,
            )
        # SMTP replies quote the recipient's address, so these errors are not chained.
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            description = f"SMTP server refused the recipient with code {reply_code}"
            if reply_code >= MIN_PERMANENT_REPLY_CODE:
                raise GatewayRejectedError(description) from None
            raise GatewayUnavailableError(description) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise GatewayUnavailableError(f"SMTP failed with {type(error).__name__}") from None

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = email.to
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate(usegmt=True)
        # SMTP has no idempotency key, but mailboxes drop a repeated Message-ID.
        digest = hashlib.sha256(email.deduplication_key.encode()).hexdigest()[:32]
        message["Message-ID"] = f"<{digest}@{self._sender_domain}>"
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.body)
        if email.attachment:
            maintype, _, subtype = email.attachment.mime.partition("/")
            message.add_attachment(
                email.attachment.content,
                maintype=maintype,
                subtype=subtype,
                filename=email.attachment.filename,
            )
        return message
