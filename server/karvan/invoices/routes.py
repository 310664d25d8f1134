from typing import Annotated

from fastapi import APIRouter, Query

from karvan.auth.dependencies import CurrentUser
from karvan.database import DatabaseSession
from karvan.invoices import detail, listing
from karvan.invoices.schemas import InvoiceQuery, InvoiceRead, InvoiceSummary
from karvan.schemas import Page, RecordId

router = APIRouter(prefix="/invoices", tags=["invoices"])


@router.get("")
def list_invoices(
    query: Annotated[InvoiceQuery, Query()], caller: CurrentUser, session: DatabaseSession
) -> Page[InvoiceSummary]:
    """List the invoices or credit notes that are not cancelled, newest first."""
    return listing.list_invoices(session, caller=caller, query=query)


@router.get("/{id}")
def get_invoice(id: RecordId, caller: CurrentUser, session: DatabaseSession) -> InvoiceRead:
    return detail.get_invoice(session, caller=caller, invoice_id=id)
