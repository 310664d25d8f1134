from collections.abc import Collection

from sqlalchemy import BigInteger, ColumnElement, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col


def match_any_id(column: ColumnElement[int] | int, ids: Collection[int]) -> ColumnElement[bool]:
    """Bind `ids` as one array. `in_` binds a parameter for each id, which is slow for a thousand outlets."""
    return col(column) == any_(literal(list(ids), ARRAY(BigInteger)))
