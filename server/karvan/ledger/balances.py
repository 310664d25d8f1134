"""Balances and settlement, computed from the ledger entries."""

from collections.abc import Collection
from decimal import Decimal

from sqlalchemy import Subquery, func
from sqlmodel import Session, col, select

from karvan.database import match_any_id
from karvan.ledger.tables import LedgerEntry
from karvan.money import ZERO


def get_balances(session: Session, *, outlet_ids: Collection[int]) -> dict[int, Decimal]:
    totals = session.exec(
        select(LedgerEntry.outlet_id, func.sum(LedgerEntry.balance_change))
        .where(match_any_id(LedgerEntry.outlet_id, outlet_ids))
        .group_by(col(LedgerEntry.outlet_id))
    )
    return dict.fromkeys(outlet_ids, ZERO) | dict(totals.all())


def select_due_items(outlet_ids: Collection[int]) -> Subquery:
    """Select the due items of the outlets, settled or not.

    An outlet's payments and credits settle its due items, earliest due date first.
    Columns: id (of the ledger entry), outlet_id, invoice_id, due_date, amount, remaining_amount.
    """
    change = col(LedgerEntry.balance_change)
    # Credits have no due date and sort first, so this sum is what is unpaid up to and including the item.
    unpaid_through_item = func.sum(change).over(
        partition_by=col(LedgerEntry.outlet_id),
        order_by=(col(LedgerEntry.due_date).nulls_first(), col(LedgerEntry.date), col(LedgerEntry.id)),
    )
    entries = (
        select(LedgerEntry.id, LedgerEntry.outlet_id, col(LedgerEntry.invoice_id), col(LedgerEntry.due_date))
        .add_columns(
            change.label("amount"),
            func.greatest(0, func.least(change, unpaid_through_item)).label("remaining_amount"),
        )
        .where(match_any_id(LedgerEntry.outlet_id, outlet_ids))
        .subquery()
    )
    return entries.select().where(entries.c.due_date.is_not(None)).subquery("due_item")
