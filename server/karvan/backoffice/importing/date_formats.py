"""Parses dates with the year, the day or the month first."""

import re
import time
from contextlib import suppress
from datetime import date

from karvan.backoffice.importing.cells import normalize_token

DAY_FIRST = "day first"
MONTH_FIRST = "month first"

_TIME_OF_DAY = re.compile(r"[ T]+[0-9]{1,2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?( ?[AP]M)?$", re.IGNORECASE)
_YEAR_FIRST_DATE = re.compile(r"([0-9]{4})([-./])([0-9]{1,2})\2([0-9]{1,2})")
_YEAR_LAST_DATE = re.compile(r"([0-9]{1,2})([-./])([0-9]{1,2})\2([0-9]{4})")


def list_date_candidates(cell: str, strptime_format: str | None = None) -> dict[str, date]:
    """Return the value of `cell` under each order of day and month with which it is a date."""
    token = normalize_token(cell)
    text = _TIME_OF_DAY.sub("", token)
    if strptime_format is not None:
        for candidate in (token, text):
            with suppress(ValueError):
                parsed = date(*time.strptime(candidate, strptime_format)[:3])
                return dict.fromkeys((DAY_FIRST, MONTH_FIRST), parsed)

    if match := _YEAR_FIRST_DATE.fullmatch(text):
        year, _, month, day = match.groups()
        orders = {DAY_FIRST: (month, day), MONTH_FIRST: (month, day)}
    elif match := _YEAR_LAST_DATE.fullmatch(text):
        first, separator, second, year = match.groups()
        if strptime_format is not None and (separator != "." or "." in strptime_format):
            return {}
        # Dates with dots have the day first wherever they are used.
        swapped = (second, first) if separator == "." else (first, second)
        orders = {DAY_FIRST: (second, first), MONTH_FIRST: swapped}
    else:
        return {}

    candidates = {}
    for order, (month, day) in orders.items():
        with suppress(ValueError):
            candidates[order] = date(int(year), int(month), int(day))
    return candidates
