"""Ends a pending document: the representative approves or withdraws it."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.documents.expiry import expire_if_overdue, reject_documents
from karvan.documents.reading import IS_DOCUMENT_READABLE_BY, load_document
from karvan.documents.schemas import DocumentRead
from karvan.documents.tables import PENDING_STATUSES, Document
from karvan.errors import ConflictError, NotFoundError
from karvan.events.publishing import record_outlet_change
from karvan.outlets.scope import get_scope_parameters
from karvan.outlets.tables import Outlet

# FOR NO KEY UPDATE does not wait for an import whose invoice references the row.
_LOCK_DOCUMENT = (
    select(Document, Outlet)
    .join(Outlet)
    .where(col(Document.id) == bindparam("document_id"), IS_DOCUMENT_READABLE_BY["rep"])
    .with_for_update(key_share=True, of=Document)
)


class DocumentLockedError(ConflictError):
    def __init__(self, document_id: UUID) -> None:
        super().__init__("document_locked", f"document id={document_id} is approved and cannot change")


def check_outlet_active(outlet: Outlet) -> None:
    if not outlet.active:
        raise ConflictError("outlet_inactive", f"outlet id={outlet.id} is inactive")


def approve_document(
    session: Session, *, rep: Caller, document_id: UUID, expected_updated_at: datetime | None
) -> DocumentRead:
    document, outlet = _lock_document(session, rep, document_id)
    expire_if_overdue(session, document=document)
    if document.status == "rejected":
        # The error rolls the transaction back, and an expiry just applied must stay.
        session.commit()
        detail = f"document id={document_id} was rejected with reason={document.rejection_reason}"
        raise ConflictError("document_rejected", detail, rejectionReason=document.rejection_reason)
    if expected_updated_at not in (None, document.updated_at):
        detail = f"updatedAt={expected_updated_at} is not the stored updatedAt={document.updated_at}"
        raise ConflictError("document_changed", detail)
    if document.status in PENDING_STATUSES:
        check_outlet_active(outlet)
        document.status = "approved"
        document.approved_at = datetime.now(UTC)
        record_outlet_change(session, outlet_ids=[outlet.id], topic="documents")
    return load_document(session, document_id=document_id)


def withdraw_document(session: Session, *, rep: Caller, document_id: UUID) -> DocumentRead:
    document, _ = _lock_document(session, rep, document_id)
    if document.status == "approved":
        raise DocumentLockedError(document_id)
    if document.status in PENDING_STATUSES:
        reject_documents(session, documents=[document], reason="withdrawn")
    return load_document(session, document_id=document_id)


def _lock_document(session: Session, rep: Caller, document_id: UUID) -> tuple[Document, Outlet]:
    parameters = get_scope_parameters(rep) | {"document_id": document_id}
    row = session.exec(_LOCK_DOCUMENT, params=parameters).first()
    if row is None:
        raise NotFoundError("document", document_id)
    return row
