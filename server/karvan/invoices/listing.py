"""The invoice list."""

from collections.abc import Collection, Sequence

from sqlalchemy import RowMapping, func
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.catalog.tables import Product
from karvan.database import begin_snapshot
from karvan.invoices.schemas import InvoiceQuery, InvoiceSummary
from karvan.invoices.search import SearchTerm, build_rare_term_conditions, match_lines, resolve_search_terms
from karvan.invoices.settlement import get_invoice_status, get_remaining_amounts
from karvan.invoices.tables import Invoice, InvoiceLine
from karvan.ledger.paging import build_range_conditions
from karvan.outlets.scope import resolve_outlet_ids
from karvan.outlets.tables import Outlet
from karvan.pagination import build_page
from karvan.schemas import Page
from karvan.sql import match_any_id

PRODUCT_NAME_COUNT = 2

_NEWEST_FIRST = (col(Invoice.date).desc(), col(Invoice.id).desc())


def list_invoices(session: Session, *, caller: Caller, query: InvoiceQuery) -> Page[InvoiceSummary]:
    begin_snapshot(session)
    outlet_ids = resolve_outlet_ids(session, caller=caller, outlet_id=query.outlet_id)
    terms = resolve_search_terms(session, company_id=caller.company.id, search_text=query.query)
    invoice_ids = _list_page_ids(session, outlet_ids, terms, query)
    rows = _load_summary_rows(session, invoice_ids, terms)
    remaining_amounts = get_remaining_amounts(
        session, invoice_ids=invoice_ids, outlet_ids={row["outlet_id"] for row in rows}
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


def _list_page_ids(
    session: Session, outlet_ids: Collection[int], terms: list[SearchTerm], query: InvoiceQuery
) -> Sequence[int]:
    sorted_invoices = (
        select(Invoice.id, col(Invoice.date), Invoice.search_text)
        .where(match_any_id(Invoice.outlet_id, outlet_ids), *build_range_conditions(Invoice, query))
        .where(Invoice.type == query.type, ~col(Invoice.cancelled), *build_rare_term_conditions(terms))
        .order_by(*_NEWEST_FIRST)
    )
    if not terms:
        return [invoice_id for invoice_id, *_ in session.exec(sorted_invoices.limit(query.limit + 1))]

    # OFFSET keeps the search outside the sort, so that lines are read only until the page is full.
    invoice = sorted_invoices.offset(0).subquery().c
    first_match = select(InvoiceLine.position).where(match_lines(invoice, terms)).limit(1)
    return session.exec(
        select(invoice.id)
        .where(first_match.scalar_subquery().is_not(None))
        .order_by(invoice.date.desc(), invoice.id.desc())
        .limit(query.limit + 1)
    ).all()


def _load_summary_rows(
    session: Session, invoice_ids: Collection[int], terms: list[SearchTerm]
) -> Sequence[RowMapping]:
    product_names = (
        select(select(Product.name).where(Product.id == InvoiceLine.product_id).scalar_subquery())
        .select_from(InvoiceLine)
        .where(match_lines(Invoice, terms))
        .order_by(col(InvoiceLine.position))
        .limit(PRODUCT_NAME_COUNT)
    )
    statement = (
        select(Invoice)
        .add_columns(
            select(Outlet.name).where(Outlet.id == Invoice.outlet_id).label("outlet_name"),
            select(func.count()).where(InvoiceLine.invoice_id == Invoice.id).label("line_count"),
            func.array(product_names.scalar_subquery()).label("product_names"),
        )
        .where(match_any_id(Invoice.id, invoice_ids))
        .order_by(*_NEWEST_FIRST)
    )
    return session.connection().execute(statement).mappings().all()
