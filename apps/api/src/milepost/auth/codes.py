"""One-time codes, which prove an email address or a phone number."""

import secrets
from datetime import datetime, timedelta

from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.auth.errors import CodesLockedError, WrongCodeError
from milepost.auth.models import OneTimeCode
from milepost.auth.schemas import Contact, ContactProof
from milepost.core.clock import get_current_time
from milepost.core.crypto import compute_keyed_hash, encrypt_text
from milepost.core.i18n import Language
from milepost.core.jobs import Job, JobPriority, defer_job
from milepost.core.rate_limits import RateLimit, count_attempt, refund_attempt
from milepost.core.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=10)
REQUESTS_PER_DESTINATION = RateLimit("code_requests_per_destination", 5, timedelta(minutes=30))
REQUESTS_PER_ADDRESS = RateLimit("code_requests_per_address", 60, timedelta(minutes=30))
WRONG_CODES = RateLimit("wrong_codes", 5, timedelta(hours=1), CodesLockedError)

DELIVER_CODE = Job("auth.deliver_code", JobPriority.interactive)


class CodeDelivery(BaseModel):
    contact: Contact
    code: str
    language: Language
    expires_at: datetime


def hash_code(runtime: Runtime, destination: str, code: str) -> bytes:
    return compute_keyed_hash(runtime.settings, f"{destination}:{code}")


async def request_code(
    session: AsyncSession,
    runtime: Runtime,
    *,
    contact: Contact,
    language: Language,
    client_address: str,
) -> None:
    """Send a code that replaces any earlier one, whether or not `contact` is a client's."""
    await count_attempt(runtime, REQUESTS_PER_ADDRESS, client_address)
    await count_attempt(runtime, REQUESTS_PER_DESTINATION, contact.destination)
    delivery = CodeDelivery(
        contact=contact,
        code=f"{secrets.randbelow(1_000_000):06}",
        language=language,
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    values = {
        "code_hash": hash_code(runtime, contact.destination, delivery.code),
        "expires_at": delivery.expires_at,
    }
    destination_hash = compute_keyed_hash(runtime.settings, contact.destination)
    await session.exec(
        insert(OneTimeCode)
        .values(destination_hash=destination_hash, **values)
        .on_conflict_do_update(index_elements=["destination_hash"], set_=values)
    )
    encrypted_delivery = encrypt_text(runtime.settings, delivery.model_dump_json())
    await defer_job(session, DELIVER_CODE, encrypted_delivery=encrypted_delivery)


async def consume_code(session: AsyncSession, runtime: Runtime, proof: ContactProof) -> None:
    """Use up the code or raise `WrongCodeError`. A rollback leaves the code valid."""
    await count_attempt(runtime, WRONG_CODES, proof.destination)
    destination_hash = compute_keyed_hash(runtime.settings, proof.destination)
    result = await session.exec(
        delete(OneTimeCode).where(
            col(OneTimeCode.destination_hash) == destination_hash,
            col(OneTimeCode.code_hash) == hash_code(runtime, proof.destination, proof.code),
            col(OneTimeCode.expires_at) > get_current_time(),
        )
    )
    if result.rowcount == 0:
        raise WrongCodeError
    await refund_attempt(runtime, WRONG_CODES, proof.destination)
