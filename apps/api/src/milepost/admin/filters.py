"""Jinja filters. Each formatter returns a dash for None."""

from collections.abc import Callable, Iterable
from datetime import date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from babel import dates

from milepost.accounts.models import ProgramType
from milepost.admin.fields import get_label
from milepost.appointments.messages import get_visit_title
from milepost.appointments.models import VisitKind
from milepost.billing.ledger import describe_entry
from milepost.core.clock import get_current_time
from milepost.core.field_types import format_phone
from milepost.core.i18n import format_money, format_time

EMPTY_VALUE = "–"


def format_short_date(value: date) -> str:
    return dates.format_date(value, "medium", locale="en_US")


def format_age(value: datetime) -> str:
    age = value - get_current_time()
    if abs(age) < timedelta(minutes=1):
        return "just now"
    return dates.format_timedelta(age, add_direction=True, locale="en_US")


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_labels(values: Iterable[str]) -> str:
    return ", ".join(map(get_label, values))


def format_contact(value: str) -> str:
    return value if "@" in value else format_phone(value)


def format_visit_kind(kind: VisitKind, program_type: ProgramType) -> str:
    return get_visit_title(kind, program_type).en


def build_filters(default_time_zone: str) -> dict[str, Callable[..., str]]:
    def format_local_time(value: datetime, time_zone: str = default_time_zone) -> str:
        return format_time(value, time_zone)

    def format_local_date(value: datetime, time_zone: str = default_time_zone) -> str:
        return format_short_date(value.astimezone(ZoneInfo(time_zone)).date())

    def format_local_instant(value: datetime, time_zone: str = default_time_zone) -> str:
        return f"{format_local_date(value, time_zone)}, {format_local_time(value, time_zone)}"

    def allow_none(formatter: Callable[..., str]) -> Callable[..., str]:
        def format_value(value: Any, *arguments: Any) -> str:
            return EMPTY_VALUE if value is None else formatter(value, *arguments)

        return format_value

    formatters: dict[str, Callable[..., str]] = {
        "age": format_age,
        "contact": format_contact,
        "count_of": format_count,
        "date": format_short_date,
        "entry_description": lambda entry: describe_entry(entry).en,
        "instant": format_local_instant,
        "label": get_label,
        "labels": format_labels,
        "local_date": format_local_date,
        "money": format_money,
        "text": str,
        "time": format_local_time,
        "visit_title": format_visit_kind,
    }
    return {name: allow_none(formatter) for name, formatter in formatters.items()}
