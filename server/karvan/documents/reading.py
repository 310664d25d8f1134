"""Reads documents. A representative sees their own, and an owner the approved ones of their outlets."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import JSON, Select, and_, bindparam, func, literal_column, select, tuple_
from sqlmodel import Session, col

from karvan.auth.sessions import Caller
from karvan.documents.adjustments import format_server_note
from karvan.documents.schemas import DocumentQuery, DocumentRead, DocumentSummary
from karvan.documents.tables import Document
from karvan.errors import NotFoundError
from karvan.invoices.tables import Invoice
from karvan.outlets.scope import IS_READABLE_BY, get_readable_outlet, get_scope_parameters
from karvan.outlets.tables import Outlet
from karvan.pagination import build_page, decode_cursor
from karvan.schemas import InputTimestamp, Page

RECENT_PERIOD = timedelta(days=14)

_CURSOR_KEY = TypeAdapter(tuple[InputTimestamp, UUID])
_LISTED_AT = func.coalesce(Document.approved_at, Document.sent_at)

_INVOICE_NUMBERS = (
    select(col(Invoice.number))
    .where(col(Invoice.document_id) == Document.id, ~col(Invoice.cancelled))
    .order_by(col(Invoice.date), col(Invoice.id))
    .scalar_subquery()
)

_SELECT_SUMMARIES: Select[Any] = select(
    *(getattr(Document, name) for name in DocumentSummary.model_fields if name in Document.model_fields),
    col(Outlet.name).label("outlet_name"),
    func.array(_INVOICE_NUMBERS).label("invoice_numbers"),
).join(Outlet, col(Outlet.id) == Document.outlet_id)

# A subquery, so that the header and its lines come from one snapshot even during a resend.
_LINES = literal_column(
    """(
    SELECT coalesce(json_agg(line ORDER BY position), '[]')
    FROM (
        SELECT position, product_id, sku, name, unit, qty, free_qty, unit_price, discount, line_total
        FROM document_line JOIN product ON product.id = product_id
        WHERE document_id = document.id
    ) AS line
)""",
    JSON,
).label("lines")

_SELECT_DOCUMENT = _SELECT_SUMMARIES.add_columns(col(Document.adjustments), _LINES).where(
    col(Document.id) == bindparam("document_id")
)

# For a query that joins each document to its outlet, and takes the parameters of `get_scope_parameters`.
IS_DOCUMENT_READABLE_BY = {
    "owner": and_(IS_READABLE_BY["owner"], col(Document.status) == "approved"),
    "rep": and_(IS_READABLE_BY["rep"], col(Document.rep_id) == bindparam("holder_key")),
}


def get_document(session: Session, *, caller: Caller, document_id: UUID) -> DocumentRead:
    statement = _SELECT_DOCUMENT.where(IS_DOCUMENT_READABLE_BY[caller.account.role])
    return _load_document(session, statement, get_scope_parameters(caller) | {"document_id": document_id})


def load_document(session: Session, *, document_id: UUID) -> DocumentRead:
    """Load a document that the caller has already authorized, with the session's pending changes."""
    session.flush()
    return _load_document(session, _SELECT_DOCUMENT, {"document_id": document_id})


def list_documents(session: Session, *, caller: Caller, query: DocumentQuery) -> Page[DocumentSummary]:
    statement = _select_newest_first(caller).limit(query.limit + 1)
    if query.outlet_id is not None:
        outlet = get_readable_outlet(session, caller=caller, outlet_id=query.outlet_id)
        statement = statement.where(col(Document.outlet_id) == outlet.id)
    if query.status:
        statement = statement.where(col(Document.status) == query.status)
    if query.from_date:
        start = caller.company.get_day_start(query.from_date)
        statement = statement.where(start <= _LISTED_AT)
    if query.to_date:
        end = caller.company.get_day_start(query.to_date + timedelta(days=1))
        statement = statement.where(end > _LISTED_AT)
    if query.cursor:
        last_key = decode_cursor(query.cursor, _CURSOR_KEY)
        statement = statement.where(tuple_(_LISTED_AT, col(Document.id)) < last_key)
    return build_page(
        _load_summaries(session, caller, statement),
        limit=query.limit,
        get_key=lambda document: (document.approved_at or document.sent_at, document.id),
    )


def list_recent_documents(session: Session, *, rep: Caller) -> list[DocumentSummary]:
    start = rep.company.get_day_start(rep.company.get_today() - RECENT_PERIOD)
    return _load_summaries(session, rep, _select_newest_first(rep).where(start <= _LISTED_AT))


def _load_document(session: Session, statement: Select[Any], parameters: dict[str, Any]) -> DocumentRead:
    row = session.connection().execute(statement, parameters).first()
    if row is None:
        raise NotFoundError("document", parameters["document_id"])
    document = DocumentRead.model_validate(row._asdict() | {"server_note": None})
    document.server_note = format_server_note(document.rejection_reason, document.adjustments)
    return document


def _select_newest_first(caller: Caller) -> Select[Any]:
    readable = _SELECT_SUMMARIES.where(IS_DOCUMENT_READABLE_BY[caller.account.role])
    return readable.order_by(_LISTED_AT.desc(), col(Document.id).desc())


def _load_summaries(session: Session, caller: Caller, statement: Select[Any]) -> list[DocumentSummary]:
    rows = session.connection().execute(statement, get_scope_parameters(caller)).mappings().all()
    return [DocumentSummary(**row) for row in rows]
