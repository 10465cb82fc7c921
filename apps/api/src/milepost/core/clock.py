from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str) -> date:
    """Return today's date in the IANA zone `time_zone`."""
    return datetime.now(ZoneInfo(time_zone)).date()
