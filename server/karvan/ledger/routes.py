from typing import Annotated

from fastapi import APIRouter, Query

from karvan.auth.dependencies import CurrentUser
from karvan.database import DatabaseSession
from karvan.ledger import due_items, statements
from karvan.ledger.schemas import DueItemQuery, DueItemRead, LedgerPage, LedgerQuery
from karvan.schemas import Page

router = APIRouter(tags=["ledger"])


@router.get("/ledger")
def get_statement(
    query: Annotated[LedgerQuery, Query()], caller: CurrentUser, session: DatabaseSession
) -> LedgerPage:
    """List entries newest first. Without outletId, entries and balances cover all the caller's outlets."""
    return statements.get_statement(session, caller=caller, query=query)


@router.get("/due-items")
def list_due_items(
    query: Annotated[DueItemQuery, Query()], caller: CurrentUser, session: DatabaseSession
) -> Page[DueItemRead]:
    """List due items, earliest due date first."""
    return due_items.list_due_items(session, caller=caller, query=query)
