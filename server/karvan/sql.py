"""SQL expressions and locks that belong to no domain."""

from collections.abc import Collection

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    any_,
    bindparam,
    func,
    literal,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Session, col, select


def match_any_id(column: ColumnElement[int] | int, ids: Collection[int]) -> ColumnElement[bool]:
    """Bind `ids` as one array. `in_` binds a parameter for each id, which is slow for a thousand outlets."""
    return col(column) == any_(literal(list(ids), ARRAY(BigInteger)))


def match_bound_ids(column: ColumnElement[int] | int, name: str) -> ColumnElement[bool]:
    """Match the list in the parameter `name`, for a statement that is built once.

    Building a statement takes longer than running most of them, so frequent ones are module constants.
    """
    return col(column) == any_(bindparam(name, type_=ARRAY(BigInteger)))


def acquire_advisory_lock(session: Session, *, namespace: str, key: str) -> None:
    """Wait for the exclusive lock on `key`. It is released when the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(namespace), func.hashtext(key))))
