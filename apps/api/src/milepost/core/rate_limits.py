"""Attempt counters. They commit by themselves, so they survive the refusal of their request."""

import math
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

from sqlalchemy import DateTime, Executable, bindparam, case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update

from milepost.core.clock import get_current_time
from milepost.core.crypto import compute_keyed_hash
from milepost.core.errors import RateLimitedError
from milepost.core.models import RateLimitCounter
from milepost.core.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    """`max_attempts` within one `window` lock the subject for a further `window`."""

    name: str
    max_attempts: int
    window: timedelta
    error_type: type[RateLimitedError] = RateLimitedError


def build_counter_key(runtime: Runtime, limit: RateLimit, subject: object) -> bytes:
    return compute_keyed_hash(runtime.settings, f"{limit.name}:{subject}")


@cache
def build_count_statement() -> Executable:
    attempt_count = col(RateLimitCounter.attempt_count)
    expires_at = col(RateLimitCounter.expires_at)
    window_end = bindparam("window_end", type_=DateTime(timezone=True))
    is_expired = expires_at <= bindparam("now")
    starts_lock = attempt_count + 1 == bindparam("max_attempts")
    return (
        insert(RateLimitCounter)
        .values(key=bindparam("counter_key"), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "attempt_count": case((is_expired, 1), else_=attempt_count + 1),
                "expires_at": case((is_expired | starts_lock, window_end), else_=expires_at),
            },
        )
        .returning(attempt_count, expires_at)
    )


async def count_attempt(runtime: Runtime, limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject`, or raise `limit.error_type`.

    Call it before the guarded check, so that parallel attempts cannot pass the limit. To count
    failures only, call `refund_attempt` after a success.
    """
    now = get_current_time()
    parameters = {
        "counter_key": build_counter_key(runtime, limit, subject),
        "now": now,
        "window_end": now + limit.window,
        "max_attempts": limit.max_attempts,
    }
    async with runtime.database.autocommit_engine.connect() as connection:
        counter = (await connection.execute(build_count_statement(), parameters)).one()
    if counter.attempt_count > limit.max_attempts:
        raise limit.error_type(minutes=math.ceil((counter.expires_at - now) / timedelta(minutes=1)))


async def refund_attempt(runtime: Runtime, limit: RateLimit, subject: object) -> None:
    async with runtime.database.connect() as session:
        await session.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key) == build_counter_key(runtime, limit, subject))
            .values(attempt_count=col(RateLimitCounter.attempt_count) - 1)
        )


async def reset_attempts(runtime: Runtime, limit: RateLimit, subject: object) -> None:
    key = build_counter_key(runtime, limit, subject)
    async with runtime.database.connect() as session:
        await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key) == key))
