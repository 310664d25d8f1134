"""Balances and settlement, computed from the ledger entries."""

from collections.abc import Collection
from decimal import Decimal

from sqlalchemy import Subquery, func
from sqlmodel import Session, col, select

from karvan.ledger.tables import LedgerEntry
from karvan.money import ZERO
from karvan.sql import match_bound_ids

_IS_OUTLET_ENTRY = match_bound_ids(LedgerEntry.outlet_id, "outlet_ids")

_SELECT_BALANCES = (
    select(LedgerEntry.outlet_id, func.sum(LedgerEntry.balance_change))
    .where(_IS_OUTLET_ENTRY)
    .group_by(col(LedgerEntry.outlet_id))
)


def get_balances(session: Session, *, outlet_ids: Collection[int]) -> dict[int, Decimal]:
    totals = session.exec(_SELECT_BALANCES, params={"outlet_ids": list(outlet_ids)})
    return dict.fromkeys(outlet_ids, ZERO) | dict(totals.all())


def select_due_items() -> Subquery:
    """Select the due items of the outlets in the parameter `outlet_ids`, settled or not.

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
        .where(_IS_OUTLET_ENTRY)
        .subquery()
    )
    return entries.select().where(entries.c.due_date.is_not(None)).subquery("due_item")
