"""Reads documents. A representative sees their own, and an owner the approved ones of their outlets."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, bindparam, func, select, tuple_
from sqlmodel import Session, col

from karvan.auth.sessions import Caller
from karvan.catalog.tables import Product
from karvan.documents.adjustments import format_server_note
from karvan.documents.schemas import DocumentQuery, DocumentRead, DocumentSummary
from karvan.documents.tables import Document, DocumentLine
from karvan.errors import NotFoundError
from karvan.invoices.tables import Invoice
from karvan.outlets.scope import filter_readable_outlets, get_readable_outlet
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

_SELECT_DOCUMENT = _SELECT_SUMMARIES.add_columns(col(Document.adjustments)).where(
    col(Document.id) == bindparam("document_id")
)

_SELECT_LINES = (
    select(DocumentLine, col(Product.sku), col(Product.name), col(Product.unit))
    .join(Product, col(Product.id) == DocumentLine.product_id)
    .where(col(DocumentLine.document_id) == bindparam("document_id"))
    .order_by(col(DocumentLine.position))
)


def filter_readable_documents(caller: Caller) -> ColumnElement[bool]:
    """The condition for a query that joins each document to its outlet."""
    if caller.account.role == "owner":
        return and_(filter_readable_outlets(caller), col(Document.status) == "approved")
    return and_(filter_readable_outlets(caller), col(Document.rep_id) == caller.rep_id)


def get_document(session: Session, *, caller: Caller, document_id: UUID) -> DocumentRead:
    # The lock keeps a concurrent resend from replacing the lines between the two queries.
    statement = select(col(Document.id)).join(Outlet).with_for_update(read=True, of=Document)
    if not session.scalar(
        statement.where(col(Document.id) == document_id, filter_readable_documents(caller))
    ):
        raise NotFoundError("document", document_id)
    return load_document(session, document_id=document_id)


def load_document(session: Session, *, document_id: UUID) -> DocumentRead:
    """Load a document that the caller has already authorized and locked."""
    session.flush()
    connection = session.connection()
    header = connection.execute(_SELECT_DOCUMENT, {"document_id": document_id}).mappings().one()
    lines = connection.execute(_SELECT_LINES, {"document_id": document_id}).mappings()
    document = DocumentRead.model_validate({**header, "lines": list(map(dict, lines)), "server_note": None})
    document.server_note = format_server_note(document.rejection_reason, document.adjustments)
    return document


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
        _load_summaries(session, statement),
        limit=query.limit,
        get_key=lambda document: (document.approved_at or document.sent_at, document.id),
    )


def list_recent_documents(session: Session, *, rep: Caller) -> list[DocumentSummary]:
    start = rep.company.get_day_start(rep.company.get_today() - RECENT_PERIOD)
    return _load_summaries(session, _select_newest_first(rep).where(start <= _LISTED_AT))


def _select_newest_first(caller: Caller) -> Select[Any]:
    readable = _SELECT_SUMMARIES.where(filter_readable_documents(caller))
    return readable.order_by(_LISTED_AT.desc(), col(Document.id).desc())


def _load_summaries(session: Session, statement: Select[Any]) -> list[DocumentSummary]:
    rows = session.connection().execute(statement).mappings()
    return [DocumentSummary.model_validate(dict(row)) for row in rows]
