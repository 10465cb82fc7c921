"""Keeps calls out of the night, when fees post and autopay runs."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import phonenumbers
from phonenumbers.timezone import UNKNOWN_TIMEZONE, time_zones_for_number

from milepost.core.clock import get_current_time

CALLS_START_AT = time(9)
CALLS_END_AT = time(20)


def find_next_calling_time(phone: str, *, default_time_zone: str) -> datetime | None:
    """Return when `phone` may next be called, or None if it may be called now."""
    now = get_current_time().astimezone(ZoneInfo(find_time_zone(phone) or default_time_zone))
    if CALLS_START_AT <= now.time() < CALLS_END_AT:
        return None
    day = now.date() if now.time() < CALLS_START_AT else now.date() + timedelta(days=1)
    return datetime.combine(day, CALLS_START_AT, now.tzinfo)


def find_time_zone(phone: str) -> str | None:
    """Return None unless the prefix of `phone` lies in exactly one zone."""
    zones = time_zones_for_number(phonenumbers.parse(phone))
    return zones[0] if len(zones) == 1 and zones[0] != UNKNOWN_TIMEZONE else None
