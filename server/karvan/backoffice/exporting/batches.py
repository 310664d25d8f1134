"""Assigns records to export batches."""

from datetime import UTC, datetime
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Uuid, any_, cast, func, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Session, col, select, update

from karvan.backoffice.tables import ExportBatch
from karvan.documents.tables import Document
from karvan.equipment.tables import EquipmentCheck
from karvan.payments.tables import Payment
from karvan.visits.tables import StopSkip, Visit


class RecordSource(NamedTuple):
    key: Any
    is_exportable: ColumnElement[bool]


_SOURCES: dict[Any, RecordSource] = {
    Document: RecordSource(Document.id, col(Document.status) == "approved"),
    Payment: RecordSource(Payment.field_id, col(Payment.field_id).is_not(None)),
    Visit: RecordSource(Visit.id, col(Visit.ended_at).is_not(None)),
    StopSkip: RecordSource(StopSkip.id, true()),
    EquipmentCheck: RecordSource(EquipmentCheck.id, true()),
}


def find_incomplete_batch(session: Session, *, company_id: str) -> ExportBatch | None:
    return session.exec(select(ExportBatch).filter_by(company_id=company_id, completed_at=None)).first()


def build_next_batch(session: Session, *, company_id: str) -> ExportBatch:
    """Collect the unexported records. The company must have no incomplete batch."""
    record_ids = {}
    for table, source in _SOURCES.items():
        statement = select(source.key).filter_by(company_id=company_id, export_batch=None)
        record_ids[table.__tablename__] = list(map(str, session.exec(statement.where(source.is_exportable))))
    last_number = session.exec(select(func.max(ExportBatch.number)).filter_by(company_id=company_id)).one()
    return ExportBatch(
        company_id=company_id,
        number=(last_number or 0) + 1,
        record_ids=record_ids,
        created_at=datetime.now(UTC),
    )


def filter_batch_records(batch: ExportBatch, table: Any) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = _SOURCES[table].key == any_(
        cast(batch.record_ids[table.__tablename__], ARRAY(Uuid(as_uuid=False)))
    )
    return condition


def count_batch_records(batch: ExportBatch) -> dict[str, int]:
    return {table.__tablename__: len(batch.record_ids[table.__tablename__]) for table in _SOURCES}


def complete_batch(session: Session, *, batch: ExportBatch) -> None:
    connection = session.connection()
    for table in _SOURCES:
        statement = update(table).where(filter_batch_records(batch, table))
        connection.execute(statement.values(export_batch=batch.number))
    batch.completed_at = datetime.now(UTC)
    session.add(batch)
