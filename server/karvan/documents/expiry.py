"""Rejects unapproved documents and releases their reservations."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlmodel import Session, col, select

from karvan.documents.stock import release_stock
from karvan.documents.tables import PENDING_STATUSES, Document, RejectionReason
from karvan.events.publishing import record_outlet_change

APPROVAL_TIMEOUT = timedelta(hours=24)
# Limits the stock rows that one transaction locks, and the parameters that one statement binds.
MAX_EXPIRED_PER_CALL = 10_000


def expire_documents(session: Session) -> int:
    """Reject the documents that were not approved in time, and return their count. The caller commits."""
    # A locked row is being approved, resent or expired by another transaction, which decides its status.
    documents = session.exec(
        select(Document)
        .where(
            col(Document.status).in_(PENDING_STATUSES),
            Document.sent_at <= datetime.now(UTC) - APPROVAL_TIMEOUT,
        )
        .limit(MAX_EXPIRED_PER_CALL)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    if documents:
        reject_documents(session, documents=documents, reason="expired")
    return len(documents)


def expire_if_overdue(session: Session, *, document: Document) -> None:
    """Apply the timeout to one locked document, without waiting for the scheduled job."""
    if document.status in PENDING_STATUSES and document.sent_at <= datetime.now(UTC) - APPROVAL_TIMEOUT:
        reject_documents(session, documents=[document], reason="expired")


def reject_documents(session: Session, *, documents: Sequence[Document], reason: RejectionReason) -> None:
    """Reject pending `documents`, whose rows the caller has locked."""
    for document in documents:
        document.status = "rejected"
        document.rejection_reason = reason
    session.flush()
    release_stock(session, order_ids=[document.id for document in documents if document.type == "order"])
    outlet_ids = {document.outlet_id for document in documents}
    record_outlet_change(session, outlet_ids=outlet_ids, topic="documents")
