"""Date arithmetic for monthly cycles."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

ONE_DAY = timedelta(days=1)


def find_monthly_date(day_of_month: int, *, earliest: date) -> date:
    """Return the first such day on or after `earliest`. A shorter month uses its last day."""
    candidate = earliest + relativedelta(day=day_of_month)
    if candidate >= earliest:
        return candidate
    return earliest + relativedelta(months=1, day=day_of_month)
