"""Stores a record whose id the phone chose, however often and however concurrently it is sent."""

from typing import Any, Protocol, TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from karvan.errors import NotFoundError


class QueuedRow(Protocol):
    id: UUID
    rep_id: int

    def model_dump(self) -> dict[str, Any]: ...


RowT = TypeVar("RowT", bound=QueuedRow)


def insert_once(session: Session, *, row: RowT) -> tuple[RowT, bool]:
    """Return the stored row with `row.id`, and whether this call inserted it.

    Waits for a concurrent insert of the same id to commit or roll back.
    """
    table: Any = type(row)
    statement = insert(table).on_conflict_do_nothing(index_elements=["id"]).returning(table)
    inserted = session.scalar(statement, row.model_dump())
    stored: RowT = inserted or session.get_one(table, row.id)
    if stored.rep_id != row.rep_id:
        raise NotFoundError(table.__tablename__, row.id)
    return stored, inserted is not None
