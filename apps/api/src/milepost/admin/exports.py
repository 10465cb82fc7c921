import csv
from collections.abc import AsyncIterator, Callable, Iterable, Mapping
from io import StringIO
from typing import Any

from starlette.responses import StreamingResponse
from starlette_admin.export.helpers import escape_formula

from milepost.admin.paging import Listing
from milepost.core.database import Database

BATCH_SIZE = 1000
BYTE_ORDER_MARK = "\ufeff"
"""Without it, Excel does not read the file as UTF-8."""

Columns = Mapping[str, Callable[[Any], object]]


def format_csv(rows: Iterable[Iterable[object]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(
        [escape_formula(value) if isinstance(value, str) else value for value in row]
        for row in rows
    )
    return output.getvalue()


def stream_csv(
    database: Database, listing: Listing, columns: Columns, file_name: str
) -> StreamingResponse:
    """Read in batches, holding no connection while the browser downloads."""

    async def generate_chunks() -> AsyncIterator[str]:
        yield BYTE_ORDER_MARK + format_csv([columns])
        cursor = None
        while True:
            async with database.connect() as session:
                page = await listing.fetch(session, cursor, BATCH_SIZE)
            yield format_csv(
                [get_value(row) for get_value in columns.values()] for row in page.rows
            )
            if (cursor := page.next_cursor) is None:
                return

    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return StreamingResponse(generate_chunks(), media_type="text/csv", headers=headers)
