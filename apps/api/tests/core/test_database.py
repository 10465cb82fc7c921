import asyncio

from sqlmodel import select

from milepost.core.database import Database

POOL_SIZE = 2


async def test_long_transactions_leave_one_connection_free(database_url):
    database = Database(database_url, POOL_SIZE)
    has_started, may_end = asyncio.Event(), asyncio.Event()

    async def hold_connection():
        async with database.begin_long() as session:
            await session.connection()
            has_started.set()
            await may_end.wait()

    async with asyncio.TaskGroup() as tasks:
        for _ in range(POOL_SIZE):
            tasks.create_task(hold_connection())
        await has_started.wait()
        async with database.begin() as session:
            value = (await session.exec(select(1))).one()
        may_end.set()
    await database.close()

    assert value == 1
