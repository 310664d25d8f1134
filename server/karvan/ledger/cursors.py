from datetime import date

from pydantic import TypeAdapter

from karvan.pagination import decode_cursor
from karvan.schemas import RecordId

_DATE_KEY = TypeAdapter(tuple[date, RecordId])


def decode_date_cursor(cursor: str) -> tuple[date, int]:
    """Decode the cursor of a list that is sorted by a date and an id."""
    return decode_cursor(cursor, _DATE_KEY)
