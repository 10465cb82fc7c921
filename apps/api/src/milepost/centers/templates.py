"""Turns weekly opening templates into slot times and opening hours. No database access."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.tz import datetime_exists

from milepost.centers.models import OpeningTemplate
from milepost.centers.schemas import OpeningHours


@dataclass(frozen=True)
class PlannedSlot:
    starts_at: datetime
    duration_min: int
    capacity: int


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def plan_period(template: OpeningTemplate, day: date, zone: ZoneInfo) -> Iterator[PlannedSlot]:
    duration = timedelta(minutes=template.slot_duration_min)
    local_start = datetime.combine(day, template.opens_at, zone)
    while local_start + duration <= datetime.combine(day, template.closes_at, zone):
        # Daylight saving time skips an hour of wall-clock time each spring.
        if datetime_exists(local_start):
            starts_at = local_start.astimezone(UTC)
            yield PlannedSlot(starts_at, template.slot_duration_min, template.capacity)
        local_start += duration


def plan_slots(
    templates: Sequence[OpeningTemplate], days: Iterable[date], time_zone: str
) -> list[PlannedSlot]:
    return [
        planned_slot
        for day in days
        for template in templates
        if template.weekday == day.isoweekday()
        for planned_slot in plan_period(template, day, ZoneInfo(time_zone))
    ]


def summarize_hours(templates: Sequence[OpeningTemplate]) -> list[OpeningHours]:
    """Join the periods of a day that touch, then group the weekdays that share a period."""
    periods: list[tuple[int, time, time]] = []
    for weekday, opens_at, closes_at in sorted(
        (template.weekday, template.opens_at, template.closes_at) for template in templates
    ):
        if periods and periods[-1][0] == weekday and periods[-1][2] == opens_at:
            periods[-1] = (weekday, periods[-1][1], closes_at)
        else:
            periods.append((weekday, opens_at, closes_at))

    weekdays_by_period: dict[tuple[time, time], list[int]] = defaultdict(list)
    for weekday, opens_at, closes_at in periods:
        weekdays_by_period[opens_at, closes_at].append(weekday)
    return [
        OpeningHours(weekdays=weekdays, opens_at=opens_at, closes_at=closes_at)
        for (opens_at, closes_at), weekdays in weekdays_by_period.items()
    ]
