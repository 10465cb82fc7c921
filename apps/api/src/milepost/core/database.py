import asyncio
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Any

from sqlalchemy import URL, Executable, Row, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.util import greenlet_spawn
from sqlmodel.ext.asyncio.session import AsyncSession


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(database_url: str, pool_size: int, **options: Any) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
        **options,
    )


class Database:
    """Two fixed pools: one for transactions, one in autocommit mode.

    Reads skip BEGIN and COMMIT. A request inside a transaction can also record a failure
    counter through the autocommit pool without waiting for a connection of its own pool.
    """

    def __init__(self, database_url: str, pool_size: int) -> None:
        self.transaction_engine = create_engine(database_url, pool_size, pool_pre_ping=True)
        self.autocommit_engine = create_engine(
            database_url, pool_size, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        # A pool lets new arrivals overtake its waiters, so that some time out under load.
        # Requests wait in these first-in, first-out queues instead.
        self.read_limiter = asyncio.Semaphore(pool_size)
        self.write_limiter = asyncio.Semaphore(pool_size)
        self._fetch_limiter = asyncio.Semaphore(pool_size)
        self._long_transaction_limiter = asyncio.Semaphore(pool_size - 1)

    def connect(self) -> AsyncSession:
        """Return a session in which each statement commits by itself."""
        return AsyncSession(self.autocommit_engine, expire_on_commit=False)

    async def fetch_rows(
        self, statement: Executable, parameters: Mapping[str, object]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """Run one autocommit statement without a session, for the most frequent requests.

        `AsyncEngine.connect` takes three greenlets and a task for the same work.
        """

        def execute_statement() -> Sequence[Row[*tuple[Any, ...]]]:
            with self.autocommit_engine.sync_engine.connect() as connection:
                return connection.execute(statement, parameters).all()

        async with self._fetch_limiter:
            return await greenlet_spawn(execute_statement)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit, or rolls back on an exception."""
        session = AsyncSession(self.transaction_engine, expire_on_commit=False)
        async with session, session.begin():
            yield session

    @asynccontextmanager
    async def begin_long(self) -> AsyncIterator[AsyncSession]:
        """`begin` for a batch or a gateway call. These always leave one connection to others."""
        async with self._long_transaction_limiter, self.begin() as session:
            yield session

    async def close(self) -> None:
        await self.transaction_engine.dispose()
        await self.autocommit_engine.dispose()
