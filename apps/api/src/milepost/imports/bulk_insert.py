from collections.abc import Mapping, Sequence
from typing import cast

from psycopg import AsyncConnection, sql
from sqlmodel.ext.asyncio.session import AsyncSession

from milepost.core.models import Table


async def copy_records(
    session: AsyncSession, model: type[Table], records: Sequence[Mapping[str, object]]
) -> None:
    """Insert `records`, which share their keys, with COPY. The model's defaults do not apply."""
    if not records:
        return
    column_names = list(records[0])
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(str(model.__tablename__)),
        sql.SQL(", ").join(map(sql.Identifier, column_names)),
    )
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            await copy.write_row([record[name] for name in column_names])
