from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from karvan.auth.dependencies import CurrentRep, CurrentUser
from karvan.database import DatabaseSession, run_and_commit
from karvan.documents import approval, reading, sending
from karvan.documents.schemas import (
    DocumentApproval,
    DocumentCreate,
    DocumentQuery,
    DocumentRead,
    DocumentSummary,
)
from karvan.schemas import Page

router = APIRouter(tags=["documents"])


@router.post("/documents")
async def send_document(body: DocumentCreate, rep: CurrentRep, session: DatabaseSession) -> DocumentRead:
    """Price the document and reserve its units, replacing an unapproved version with the same id."""
    return await run_and_commit(sending.send_document, session, rep=rep, version=body)


@router.post("/documents/{document_id}/approve")
async def approve_document(
    document_id: UUID, rep: CurrentRep, session: DatabaseSession, body: DocumentApproval | None = None
) -> DocumentRead:
    updated_at = body.updated_at if body else None
    return await run_and_commit(
        approval.approve_document, session, rep=rep, document_id=document_id, expected_updated_at=updated_at
    )


@router.delete("/documents/{document_id}")
def withdraw_document(document_id: UUID, rep: CurrentRep, session: DatabaseSession) -> DocumentRead:
    """Reject an unapproved document and release its units."""
    return approval.withdraw_document(session, rep=rep, document_id=document_id)


@router.get("/documents")
def list_documents(
    query: Annotated[DocumentQuery, Query()], caller: CurrentUser, session: DatabaseSession
) -> Page[DocumentSummary]:
    """Newest first. A document's date is the day of its approval, or else the day it was sent."""
    return reading.list_documents(session, caller=caller, query=query)


@router.get("/documents/{document_id}")
def get_document(document_id: UUID, caller: CurrentUser, session: DatabaseSession) -> DocumentRead:
    return reading.get_document(session, caller=caller, document_id=document_id)
