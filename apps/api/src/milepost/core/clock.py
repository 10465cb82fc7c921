from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import BindParameter, DateTime, bindparam


def get_current_time() -> datetime:
    return datetime.now(UTC)


CURRENT_TIME: BindParameter[datetime] = bindparam(
    "current_time", callable_=get_current_time, type_=DateTime(timezone=True)
)
"""`get_current_time()` at each execution, for a statement that is built once."""


def get_local_date(time_zone: str) -> date:
    """Return today's date in the IANA zone `time_zone`."""
    return datetime.now(ZoneInfo(time_zone)).date()
