from dataclasses import dataclass
from hashlib import sha256
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Header
from pydantic_core import to_json
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.errors import UnprocessableError
from milepost.core.i18n import Text
from milepost.core.models import IdempotencyRecord

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", min_length=1, max_length=100)]

INSERT_RECORD = (
    insert(IdempotencyRecord).on_conflict_do_nothing().returning(col(IdempotencyRecord.key))
)


class IdempotencyKeyReusedError(UnprocessableError):
    code = "idempotency_key_reused"
    message = Text(
        en="An earlier request already went through with other details. Check it first.",
        es="Ya se procesó una solicitud anterior con otros datos. Revísela primero.",
    )


@dataclass(frozen=True)
class IdempotencyClaim:
    resource_id: UUID
    is_repeat: bool


async def claim_idempotency_key(
    session: AsyncSession, *, user_id: UUID, key: str, operation: str, request: object
) -> IdempotencyClaim:
    """Return the id to create the resource with or, on a repeat, the id it was created with.

    Call it before any validation of current state. A concurrent repeat waits on the primary
    key until the first transaction ends; a refusal rolls the claim back.
    """
    request_hash = sha256(to_json([operation, request])).digest()
    new_resource_id = uuid4()
    values = {
        "user_id": user_id,
        "key": key,
        "request_hash": request_hash,
        "resource_id": new_resource_id,
    }
    connection = await session.connection()
    if (await connection.execute(INSERT_RECORD, values)).first():
        return IdempotencyClaim(new_resource_id, is_repeat=False)
    record = await session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError
    return IdempotencyClaim(record.resource_id, is_repeat=True)
