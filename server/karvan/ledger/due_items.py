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

_DUE_ITEM = select_due_items()
_IS_PAID = _DUE_ITEM.c.remaining_amount == 0
_INVOICE_NUMBER = select(Invoice.number).where(col(Invoice.id) == _DUE_ITEM.c.invoice_id).scalar_subquery()
_SELECT_ITEMS = (
    _DUE_ITEM.select()
    .add_columns(_INVOICE_NUMBER.label("invoice_number"), _IS_PAID.label("paid"))
    .order_by(_DUE_ITEM.c.due_date, _DUE_ITEM.c.id)
)
_SELECT_ITEMS_BY_PAID = {
    None: _SELECT_ITEMS,
    True: _SELECT_ITEMS.where(_IS_PAID),
    False: _SELECT_ITEMS.where(~_IS_PAID),
}


def list_unpaid_due_items(session: Session, *, outlet_ids: Collection[int]) -> list[DueItemRead]:
    """List the due items that have a remaining amount, earliest due date first."""
    return _load_due_items(session, _SELECT_ITEMS_BY_PAID[False], outlet_ids)


def list_due_items(session: Session, *, caller: Caller, query: DueItemQuery) -> Page[DueItemRead]:
    outlet_ids = resolve_outlet_ids(session, caller=caller, outlet_id=query.outlet_id)
    statement = _SELECT_ITEMS_BY_PAID[query.paid].limit(query.limit + 1)
    if query.cursor is not None:
        key = tuple_(_DUE_ITEM.c.due_date, _DUE_ITEM.c.id)
        statement = statement.where(key > decode_date_cursor(query.cursor))
    items = _load_due_items(session, statement, outlet_ids)
    return build_page(items, limit=query.limit, get_key=lambda item: (item.due_date, item.id))


def _load_due_items(
    session: Session, statement: Select[Any], outlet_ids: Collection[int]
) -> list[DueItemRead]:
    rows = session.connection().execute(statement, {"outlet_ids": list(outlet_ids)})
    return [DueItemRead(**row) for row in rows.mappings().all()]
