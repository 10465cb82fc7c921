"""Parses dates, times and weekly hours in their US spellings."""

import re
from contextlib import suppress
from datetime import date, time
from functools import lru_cache

from milepost.core.clock import get_current_time
from milepost.core.field_types import MAX_AGE, MIN_AGE, validate_adult

MIN_YEAR, MAX_YEAR = 1900, 2100
# A two-digit year is the latest such year that is at most this far ahead.
MAX_YEARS_AHEAD = 30
# Without AM or PM, an earlier hour is more likely an afternoon than a night.
FIRST_UNAMBIGUOUS_HOUR = 7

MONTH_NAMES = "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
MONTH = rf"(?P<month>{MONTH_NAMES})[a-z]*\.?"
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
YEAR = r"(?P<year>\d{4}|\d{2})"
WEEKDAY_PREFIX = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? )?"
TIME_SUFFIX = r"(?:(?:,? |t)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?(?:z|[+-]\d\d:?\d\d)?)?"
DATE_PATTERNS = [
    re.compile(WEEKDAY_PREFIX + pattern + TIME_SUFFIX)
    for pattern in (
        rf"(?P<month>\d{{1,2}})[/-]{DAY}[/-]{YEAR}",
        rf"(?P<year>\d{{4}})[/.-](?P<month>\d{{1,2}})[/.-]{DAY}",
        r"(?P<year>(?:19|20)\d\d)(?P<month>\d\d)(?P<day>\d\d)",
        rf"{MONTH}[ -]{DAY},?[ -]{YEAR}",
        rf"{DAY}[ -]{MONTH},?[ -]{YEAR}",
    )
]
TIME_PATTERN = re.compile(r"(\d{1,2})(?::(\d\d)(?::00)?)? ?(?:([ap])\.?(?:m\.?)?)?")

OpeningPeriod = tuple[time, time]


def parse_date(text: str) -> date:
    return parse_date_up_to(text, get_current_time().year + MAX_YEARS_AHEAD)


def parse_birth_date(text: str) -> date:
    birth_date = parse_date_up_to(text, get_current_time().year)
    try:
        return validate_adult(birth_date)
    except ValueError as error:
        message = f"The holder must be from {MIN_AGE} to {MAX_AGE} years old. Check the year."
        raise ValueError(message) from error


@lru_cache(maxsize=4096)
def parse_date_up_to(text: str, max_year: int) -> date:
    """`max_year` settles the century of a two-digit year."""
    match = next(filter(None, (pattern.fullmatch(text.lower()) for pattern in DATE_PATTERNS)), None)
    if match is None:
        raise ValueError(describe_invalid_date(text))
    month_text, day, year = match["month"], int(match["day"]), int(match["year"])
    month = (
        int(month_text) if month_text.isdigit() else MONTH_NAMES.split("|").index(month_text) + 1
    )
    if len(match["year"]) == 2:
        year = max_year - (max_year - year) % 100
    if month > 12 >= day:
        raise ValueError("The day seems to come first. Write every date as month/day/year.")
    with suppress(ValueError):
        if MIN_YEAR <= year <= MAX_YEAR:
            return date(year, month, day)
    raise ValueError(f"This is not a calendar date from {MIN_YEAR} to {MAX_YEAR}.")


def describe_invalid_date(text: str) -> str:
    if re.fullmatch(r"\d{5}(\.\d+)?", text):
        return "This is a spreadsheet's day number. Format the column as a date and save it again."
    if re.fullmatch(r"\d{1,2}\.\d{1,2}\.\d{2,4}", text):
        return "With dots, the order of day and month is ambiguous. Write month/day/year."
    return "Enter a date with its year, like 3/15/2027."


def parse_time(text: str) -> time:
    match = TIME_PATTERN.fullmatch(text.lower().replace("noon", "12 pm"))
    if match is None or not (match[2] or match[3]):
        raise ValueError("Enter a time like 2:30 PM or 14:30.")
    hour, minute, meridiem = int(match[1]), int(match[2] or 0), match[3]
    if hour > (12 if meridiem else 23) or minute > 59:
        raise ValueError("Enter a time like 2:30 PM or 14:30.")
    if meridiem:
        return time(hour % 12 + (12 if meridiem == "p" else 0), minute)
    if hour < FIRST_UNAMBIGUOUS_HOUR:
        raise ValueError("This time is ambiguous. Add AM or PM.")
    return time(hour, minute)


def parse_opening_periods(text: str) -> tuple[OpeningPeriod, ...]:
    """Parse one weekday's hours, such as "8 AM-12 PM, 1 PM-5 PM" or "Closed"."""
    if text.lower() == "closed":
        return ()
    periods: list[OpeningPeriod] = []
    for period_text in re.split(r" ?[,;&] ?", text):
        times = re.split(r" ?[-–—] ?| to ", period_text.lower())
        if len(times) != 2:
            raise ValueError('Enter hours like "8 AM-5 PM", or "Closed".')
        opens_at, closes_at = map(parse_time, times)
        if closes_at <= opens_at or (periods and opens_at < periods[-1][1]):
            raise ValueError("The times are out of order. Check AM and PM.")
        periods.append((opens_at, closes_at))
    return tuple(periods)
