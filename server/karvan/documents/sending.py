"""Stores the version of a document that the phone sends, as the server prices it."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from hashlib import sha256

from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from karvan.auth.sessions import Caller
from karvan.companies.tables import Company
from karvan.documents.adjustments import list_adjustments
from karvan.documents.approval import DocumentLockedError, check_outlet_active
from karvan.documents.expiry import expire_if_overdue
from karvan.documents.lines import Line, insert_lines, merge_lines
from karvan.documents.orders import reserve_order_lines
from karvan.documents.products import get_outlet_products
from karvan.documents.reading import load_document
from karvan.documents.returns import price_return_lines
from karvan.documents.schemas import Adjustment, DocumentCreate, DocumentRead
from karvan.documents.stock import release_stock
from karvan.documents.tables import PENDING_STATUSES, Document, DocumentLine
from karvan.errors import InvalidInputError, NotFoundError
from karvan.events.publishing import record_outlet_change
from karvan.ledger.balances import get_balances
from karvan.money import AMOUNT_LIMIT, ZERO
from karvan.outlets.scope import get_readable_outlet
from karvan.outlets.tables import Outlet

# Locks the stored row, or inserts an empty placeholder, so that concurrent first sends of one id
# are serialized.
_INSERT_OR_LOCK_DOCUMENT = select(Document).from_statement(
    text("""
        INSERT INTO document (
            id, company_id, outlet_id, rep_id, type, updated_at, sent_at,
            status, subtotal, discount_total, total, line_count, adjustments, over_credit_limit
        )
        VALUES (
            :id, :company_id, :outlet_id, :rep_id, :type, :updated_at, :updated_at,
            'rejected', 0, 0, 0, 0, '[]', false
        )
        ON CONFLICT (id) DO UPDATE SET status = document.status
        RETURNING *
    """)
)


def send_document(session: Session, *, rep: Caller, version: DocumentCreate) -> DocumentRead:
    content_hash = _hash_content(version)
    outlet = get_readable_outlet(session, caller=rep, outlet_id=version.outlet_id)
    document = _insert_or_lock_document(session, rep, version)

    if document.status == "approved":
        approved = load_document(session, document_id=document.id)
        # The phone has either the lines of its request or the lines of the response.
        if content_hash not in (document.content_hash, _hash_content(approved)):
            raise DocumentLockedError(document.id)
        return approved

    is_resend = (version.updated_at, content_hash) == (document.updated_at, document.content_hash)
    if is_resend or version.updated_at < document.updated_at:
        expire_if_overdue(session, document=document)
    else:
        check_outlet_active(outlet)
        _replace_version(session, rep.company, outlet, document, version)
        document.content_hash = content_hash
    return load_document(session, document_id=document.id)


def _hash_content(version: DocumentCreate | DocumentRead) -> str:
    lines = sorted(
        f"{line.product_id} {line.qty} {line.unit_price:.4f} {line.discount:.2f} {line.line_total:.2f}"
        for line in merge_lines(version.lines)
    )
    return sha256(f"{version.type} {version.outlet_id} {version.visit_id} {lines}".encode()).hexdigest()


def _insert_or_lock_document(session: Session, rep: Caller, version: DocumentCreate) -> Document:
    parameters = {
        "id": version.id,
        "company_id": rep.company.id,
        "outlet_id": version.outlet_id,
        "rep_id": rep.rep_id,
        "type": version.type,
        "updated_at": version.updated_at,
    }
    document: Document = session.scalars(_INSERT_OR_LOCK_DOCUMENT, parameters).one()
    if document.rep_id != rep.rep_id:
        raise NotFoundError("document", version.id)
    if document.outlet_id != version.outlet_id:
        get_readable_outlet(session, caller=rep, outlet_id=document.outlet_id)
    return document


def _replace_version(
    session: Session, company: Company, outlet: Outlet, document: Document, version: DocumentCreate
) -> None:
    now = datetime.now(UTC)
    today = company.get_local_date(now)
    sent_lines = merge_lines(version.lines)
    products = get_outlet_products(
        session, outlet=outlet, product_ids=[line.product_id for line in sent_lines]
    )
    # Read before the stock is locked, since every other order of these products waits from then on.
    balance = get_balances(session, outlet_ids=[outlet.id])[outlet.id]

    _delete_lines(session, document, new_product_ids=products.keys())
    if version.type == "order":
        lines = reserve_order_lines(
            session, company=company, products=products, lines=sent_lines, today=today
        )
        if document.type == "return":
            record_outlet_change(session, outlet_ids=[document.outlet_id], topic="documents")
    else:
        # The lock on the outlet's revision serializes its returns.
        record_outlet_change(session, outlet_ids={outlet.id, document.outlet_id}, topic="documents")
        lines = price_return_lines(
            session,
            company=company,
            outlet_id=outlet.id,
            document_id=document.id,
            lines=sent_lines,
            today=today,
        )
    adjustments = list_adjustments(
        session, document_type=version.type, products=products, sent_lines=sent_lines, priced_lines=lines
    )

    _set_totals_and_status(document, lines, adjustments)
    is_credit_checked = version.type == "order" and bool(lines) and outlet.credit_limit > 0
    document.over_credit_limit = is_credit_checked and balance + document.total > outlet.credit_limit
    document.type = version.type
    document.outlet_id = outlet.id
    document.visit_id = version.visit_id
    document.updated_at = version.updated_at
    document.sent_at = now
    insert_lines(session, document_id=document.id, lines=lines)


def _delete_lines(session: Session, document: Document, new_product_ids: Iterable[int]) -> None:
    if document.type == "order" and document.status in PENDING_STATUSES:
        release_stock(session, order_ids=[document.id], extra_product_ids=list(new_product_ids))
    if document.line_count:
        session.exec(delete(DocumentLine).where(col(DocumentLine.document_id) == document.id))


def _set_totals_and_status(
    document: Document, lines: Sequence[Line], adjustments: Sequence[Adjustment]
) -> None:
    total = sum((line.line_total for line in lines), ZERO)
    subtotal = total + sum(line.discount for line in lines)
    if subtotal >= AMOUNT_LIMIT:
        detail = f"subtotal={subtotal} is not below the limit of {AMOUNT_LIMIT}"
        raise InvalidInputError("amount_too_large", detail)

    document.subtotal = subtotal
    document.discount_total = subtotal - total
    document.total = total
    document.line_count = len(lines)
    document.adjustments = [adjustment.model_dump(mode="json") for adjustment in adjustments]
    if lines:
        document.status = "adjusted" if adjustments else "confirmed"
        document.rejection_reason = None
    else:
        document.status = "rejected"
        document.rejection_reason = "no_lines"
