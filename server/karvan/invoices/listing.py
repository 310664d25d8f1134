"""The invoice list and its search."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, and_, exists, func, or_, true
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.catalog.tables import Product
from karvan.invoices.schemas import InvoiceQuery, InvoiceSummary
from karvan.invoices.settlement import get_invoice_status, get_remaining_amounts
from karvan.invoices.tables import Invoice, InvoiceLine
from karvan.ledger.paging import build_range_conditions
from karvan.ledger.snapshot import begin_snapshot
from karvan.outlets.scope import resolve_outlet_ids
from karvan.outlets.tables import Outlet
from karvan.pagination import build_page
from karvan.schemas import Page
from karvan.search import fold_search_text

PRODUCT_NAME_COUNT = 2


def list_invoices(session: Session, *, caller: Caller, query: InvoiceQuery) -> Page[InvoiceSummary]:
    begin_snapshot(session)
    outlet_ids = resolve_outlet_ids(session, caller=caller, outlet_id=query.outlet_id)
    rows = _load_summary_rows(session, caller.company.id, outlet_ids, query)
    remaining_amounts = get_remaining_amounts(
        session, invoice_ids=[row["id"] for row in rows], outlet_ids={row["outlet_id"] for row in rows}
    )
    items = [
        InvoiceSummary(
            **row,
            remaining_amount=remaining_amounts[row["id"]],
            status=get_invoice_status(total=row["total"], remaining_amount=remaining_amounts[row["id"]]),
        )
        for row in rows
    ]
    return build_page(items, limit=query.limit, get_key=lambda item: (item.date, item.id))


def _load_summary_rows(
    session: Session, company_id: str, outlet_ids: Collection[int], query: InvoiceQuery
) -> list[RowMapping]:
    is_own_line = col(InvoiceLine.invoice_id) == Invoice.id
    is_matching_line = and_(is_own_line, _match_search_terms(company_id, query.query))
    line_count = select(func.count()).where(is_own_line).correlate(Invoice)
    product_names = (
        select(select(Product.name).where(Product.id == InvoiceLine.product_id).scalar_subquery())
        .select_from(InvoiceLine)
        .where(is_matching_line)
        .order_by(col(InvoiceLine.position))
        .limit(PRODUCT_NAME_COUNT)
        .correlate(Invoice)
    )
    statement = (
        select(Invoice)
        .add_columns(
            select(Outlet.name).where(Outlet.id == Invoice.outlet_id).label("outlet_name"),
            line_count.label("line_count"),
            func.array(product_names.scalar_subquery()).label("product_names"),
        )
        .where(
            col(Invoice.outlet_id).in_(outlet_ids), col(Invoice.type) == query.type, ~col(Invoice.cancelled)
        )
        .where(*build_range_conditions(Invoice, query))
        .order_by(col(Invoice.date).desc(), col(Invoice.id).desc())
        .limit(query.limit + 1)
    )
    if query.query:
        statement = statement.where(exists().where(is_matching_line).correlate(Invoice))
    return list(session.connection().execute(statement).mappings())


def _match_search_terms(company_id: str, search_text: str) -> ColumnElement[bool]:
    """Match a line when each term is part of its invoice's number or of its product's names or SKU.

    All terms apply to one line, so that "black tea" does not find black pepper beside green tea.
    """
    conditions = []
    for term in dict.fromkeys(fold_search_text(search_text).split()):
        product_ids = select(Product.id).where(
            Product.company_id == company_id, _contains(Product.search_text, term)
        )
        conditions.append(
            or_(
                _contains(Invoice.search_text, term),
                col(InvoiceLine.product_id).in_(product_ids.correlate(None)),
            )
        )
    return and_(true(), *conditions)


def _contains(column: Any, term: str) -> ColumnElement[bool]:
    return func.strpos(column, term) > 0
