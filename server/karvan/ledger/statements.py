"""Statements: ledger entries with their running, opening and closing balances."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal

from sqlalchemy import Subquery, case, func
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.database import begin_snapshot
from karvan.invoices.tables import Invoice
from karvan.ledger.paging import build_range_conditions
from karvan.ledger.schemas import LedgerEntryRead, LedgerPage, LedgerQuery
from karvan.ledger.tables import LedgerEntry
from karvan.money import ZERO
from karvan.outlets.scope import resolve_outlet_ids
from karvan.outlets.tables import Outlet
from karvan.pagination import build_page
from karvan.payments.tables import Payment
from karvan.sql import match_any_id


def get_statement(session: Session, *, caller: Caller, query: LedgerQuery) -> LedgerPage:
    begin_snapshot(session)
    outlet_ids = resolve_outlet_ids(session, caller=caller, outlet_id=query.outlet_id)
    entries = _list_entries(session, outlet_ids, query)
    opening_balance, closing_balance = _get_range_balances(session, outlet_ids, query)
    page = build_page(entries, limit=query.limit, get_key=lambda entry: (entry.date, entry.id))
    return LedgerPage(
        items=page.items,
        next_cursor=page.next_cursor,
        opening_balance=opening_balance,
        closing_balance=closing_balance,
    )


def _list_entries(session: Session, outlet_ids: Collection[int], query: LedgerQuery) -> list[LedgerEntryRead]:
    newest_first = (col(LedgerEntry.date).desc(), col(LedgerEntry.id).desc())
    key_statement = (
        select(LedgerEntry.id, LedgerEntry.outlet_id)
        .where(match_any_id(LedgerEntry.outlet_id, outlet_ids), *build_range_conditions(LedgerEntry, query))
        .order_by(*newest_first)
        .limit(query.limit + 1)
    )
    if query.type is not None:
        key_statement = key_statement.where(LedgerEntry.type == query.type)
    outlet_ids_by_entry_id = dict(session.exec(key_statement).all())

    # Only the outlets on this page need running balances, and a representative can have a thousand.
    balances = _select_running_balances(set(outlet_ids_by_entry_id.values()))
    change = col(LedgerEntry.balance_change)
    is_cash = col(Payment.field_id).is_not(None)
    payment_reference = case((is_cash, Payment.receipt_number), else_=Payment.reference)
    statement = (
        select(LedgerEntry.id, LedgerEntry.outlet_id, col(LedgerEntry.date), col(LedgerEntry.type))
        .add_columns(
            col(LedgerEntry.invoice_id),
            col(Outlet.name).label("outlet_name"),
            case((col(LedgerEntry.type) == "adjustment", change), else_=func.abs(change)).label("amount"),
            balances.c.running_balance,
            func.coalesce(Invoice.number, payment_reference, "").label("reference"),
            func.coalesce(Payment.note, "").label("note"),
            is_cash.label("is_cash"),
        )
        .select_from(LedgerEntry)
        .join(balances, balances.c.id == LedgerEntry.id)
        .join(Outlet, col(Outlet.id) == LedgerEntry.outlet_id)
        .outerjoin(Invoice, col(Invoice.id) == LedgerEntry.invoice_id)
        .outerjoin(Payment, col(Payment.id) == LedgerEntry.payment_id)
        .where(match_any_id(LedgerEntry.id, outlet_ids_by_entry_id))
        .order_by(*newest_first)
    )
    return [LedgerEntryRead(**row) for row in session.connection().execute(statement).mappings()]


def _select_running_balances(outlet_ids: Collection[int]) -> Subquery:
    running_balance = func.sum(LedgerEntry.balance_change).over(
        partition_by=col(LedgerEntry.outlet_id), order_by=(col(LedgerEntry.date), col(LedgerEntry.id))
    )
    return (
        select(LedgerEntry.id, running_balance.label("running_balance"))
        .where(match_any_id(LedgerEntry.outlet_id, outlet_ids))
        .subquery()
    )


def _get_range_balances(
    session: Session, outlet_ids: Collection[int], query: LedgerQuery
) -> tuple[Decimal, Decimal]:
    total = func.sum(LedgerEntry.balance_change)
    opening_balance, closing_balance = session.exec(
        select(total.filter(col(LedgerEntry.date) < (query.from_date or date.min)), total).where(
            match_any_id(LedgerEntry.outlet_id, outlet_ids), LedgerEntry.date <= (query.to_date or date.max)
        )
    ).one()
    return opening_balance or ZERO, closing_balance or ZERO
