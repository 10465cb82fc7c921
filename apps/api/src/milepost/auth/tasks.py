from hashlib import sha256

import structlog
from sqlmodel import col, delete

from milepost.auth import messages
from milepost.auth.codes import DELIVER_CODE, CodeDelivery
from milepost.auth.models import OneTimeCode, UserSession
from milepost.auth.sessions import IDLE_LIFETIME
from milepost.core.clock import get_current_time
from milepost.core.crypto import decrypt_text
from milepost.core.jobs import Job, JobPriority, handle_job
from milepost.core.runtime import Runtime
from milepost.gateways.email import Email
from milepost.gateways.errors import GatewayRejectedError
from milepost.gateways.messages import GatewayMessage

logger = structlog.get_logger()


@handle_job(DELIVER_CODE)
async def deliver_code(runtime: Runtime, *, encrypted_delivery: str) -> None:
    """Bypasses the notification service, which stores each message's text."""
    delivery = CodeDelivery.model_validate_json(decrypt_text(runtime.settings, encrypted_delivery))
    if delivery.expires_at <= get_current_time():
        return
    key = sha256(encrypted_delivery.encode()).hexdigest()
    destination = delivery.contact.destination
    body = messages.CODE_BODY.format(code=delivery.code).translate(delivery.language)
    try:
        if delivery.contact.email:
            subject = messages.CODE_SUBJECT.translate(delivery.language)
            await runtime.gateways.email.send(Email(key, destination, subject, body))
        else:
            text = GatewayMessage(
                deduplication_key=key,
                channel="sms",
                to=destination,
                body=body,
                language=delivery.language,
            )
            await runtime.gateways.messages.send([text])
    except GatewayRejectedError:
        logger.warning("code_delivery_rejected")


@handle_job(Job("auth.delete_expired_credentials", JobPriority.bulk, cron="27 8 * * *"))
async def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    async with runtime.database.begin() as session:
        await session.exec(delete(OneTimeCode).where(col(OneTimeCode.expires_at) <= now))
        await session.exec(
            delete(UserSession).where(col(UserSession.last_seen_at) < now - IDLE_LIFETIME)
        )
