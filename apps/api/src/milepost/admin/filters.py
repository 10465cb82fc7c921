"""Jinja filters. Each formatter returns a dash for None."""

from collections.abc import Callable
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from babel import dates

from milepost.admin.fields import get_label
from milepost.core.clock import get_current_time
from milepost.core.field_types import format_phone
from milepost.core.i18n import format_money

EMPTY_VALUE = "–"


def format_short_date(value: date) -> str:
    return dates.format_date(value, "medium", locale="en_US")


def format_age(value: datetime) -> str:
    age = value - get_current_time()
    return dates.format_timedelta(age, "minute", add_direction=True, locale="en_US")


def format_contact(value: str) -> str:
    return value if "@" in value else format_phone(value)


def build_filters(default_time_zone: str) -> dict[str, Callable[..., str]]:
    def format_local_time(value: datetime, time_zone: str = default_time_zone) -> str:
        local_time = value.astimezone(ZoneInfo(time_zone))
        return f"{dates.format_time(local_time, 'h:mm a', locale='en_US')} {local_time.tzname()}"

    def format_local_instant(value: datetime, time_zone: str = default_time_zone) -> str:
        local_date = value.astimezone(ZoneInfo(time_zone)).date()
        return f"{format_short_date(local_date)}, {format_local_time(value, time_zone)}"

    def allow_none(formatter: Callable[..., str]) -> Callable[..., str]:
        def format_value(value: Any, *arguments: Any) -> str:
            return EMPTY_VALUE if value is None else formatter(value, *arguments)

        return format_value

    formatters: dict[str, Callable[..., str]] = {
        "age": format_age,
        "contact": format_contact,
        "date": format_short_date,
        "instant": format_local_instant,
        "label": get_label,
        "money": format_money,
        "text": str,
        "time": format_local_time,
    }
    return {name: allow_none(formatter) for name, formatter in formatters.items()}
