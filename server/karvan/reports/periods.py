"""The date ranges that a monthly report compares."""

from datetime import date, timedelta
from typing import NamedTuple


class Period(NamedTuple):
    first_date: date
    last_date: date


def shift_month(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` months after the month of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_compared_periods(month_start: date, *, today: date) -> tuple[Period, Period]:
    """Return the month and the one before it. The current month limits both to the days up to today's."""
    month = _get_whole_month(month_start)
    previous_month = _get_whole_month(shift_month(month_start, -1))
    if month_start != today.replace(day=1):
        return month, previous_month
    same_day = previous_month.last_date.replace(day=min(today.day, previous_month.last_date.day))
    return Period(month_start, today), Period(previous_month.first_date, same_day)


def _get_whole_month(month_start: date) -> Period:
    return Period(month_start, shift_month(month_start, 1) - timedelta(days=1))
