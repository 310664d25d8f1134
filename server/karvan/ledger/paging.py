"""Date ranges and cursors of the lists that are sorted by a date and an id."""

from datetime import date

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, tuple_
from sqlmodel import col

from karvan.errors import InvalidInputError
from karvan.invoices.tables import Invoice
from karvan.ledger.tables import LedgerEntry
from karvan.pagination import decode_cursor
from karvan.schemas import OutletRangeQuery, RecordId

_DATE_KEY = TypeAdapter(tuple[date, RecordId])


def decode_date_cursor(cursor: str) -> tuple[date, int]:
    return decode_cursor(cursor, _DATE_KEY)


def build_range_conditions(
    table: type[Invoice] | type[LedgerEntry], query: OutletRangeQuery
) -> list[ColumnElement[bool]]:
    """Restrict a newest-first list to the range of `query` and to the rows after its cursor."""
    if query.from_date and query.to_date and query.from_date > query.to_date:
        raise InvalidInputError("invalid_date_range", f"from={query.from_date} is after to={query.to_date}")
    conditions: list[ColumnElement[bool]] = [
        col(table.date).between(query.from_date or date.min, query.to_date or date.max)
    ]
    if query.cursor is not None:
        conditions.append(tuple_(col(table.date), col(table.id)) < decode_date_cursor(query.cursor))
    return conditions
