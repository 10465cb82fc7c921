from collections.abc import Awaitable, Callable

from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.database import Database


async def run_batches(
    database: Database,
    process_batch: Callable[[AsyncSession, int], Awaitable[int]],
    *,
    batch_size: int,
) -> None:
    """Repeat `process_batch(session, batch_size)` until it returns a smaller row count.

    Each batch has its own transaction, which keeps row locks short.
    """
    row_count = batch_size
    while row_count == batch_size:
        async with database.begin() as session:
            row_count = await process_batch(session, batch_size)
