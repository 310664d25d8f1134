"""The payment schedule."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import Select, tuple_
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.invoices.tables import Invoice
from karvan.ledger.balances import select_due_items
from karvan.ledger.paging import decode_date_cursor
from karvan.ledger.schemas import DueItemQuery, DueItemRead
from karvan.outlets.scope import resolve_outlet_ids
from karvan.pagination import build_page
from karvan.schemas import Page


def list_unpaid_due_items(session: Session, *, outlet_ids: Collection[int]) -> list[DueItemRead]:
    """List the due items that have a remaining amount, earliest due date first."""
    return _load_due_items(session, _select_due_item_rows(outlet_ids, paid=False))


def list_due_items(session: Session, *, caller: Caller, query: DueItemQuery) -> Page[DueItemRead]:
    outlet_ids = resolve_outlet_ids(session, caller=caller, outlet_id=query.outlet_id)
    statement = _select_due_item_rows(outlet_ids, paid=query.paid).limit(query.limit + 1)
    if query.cursor is not None:
        columns = statement.selected_columns
        statement = statement.where(tuple_(columns.due_date, columns.id) > decode_date_cursor(query.cursor))
    items = _load_due_items(session, statement)
    return build_page(items, limit=query.limit, get_key=lambda item: (item.due_date, item.id))


def _select_due_item_rows(outlet_ids: Collection[int], *, paid: bool | None) -> Select[Any]:
    due_item = select_due_items(outlet_ids)
    is_paid = due_item.c.remaining_amount == 0
    invoice_number = select(Invoice.number).where(col(Invoice.id) == due_item.c.invoice_id).scalar_subquery()
    statement = (
        due_item.select()
        .add_columns(invoice_number.label("invoice_number"), is_paid.label("paid"))
        .order_by(due_item.c.due_date, due_item.c.id)
    )
    return statement if paid is None else statement.where(is_paid if paid else ~is_paid)


def _load_due_items(session: Session, statement: Select[Any]) -> list[DueItemRead]:
    return [DueItemRead(**row) for row in session.connection().execute(statement).mappings()]
