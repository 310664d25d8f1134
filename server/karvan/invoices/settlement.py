"""The remaining amount and status of invoices."""

from collections.abc import Collection
from decimal import Decimal

from sqlmodel import Session, select

from karvan.invoices.schemas import InvoiceStatus
from karvan.ledger.balances import select_due_items
from karvan.money import ZERO
from karvan.sql import match_bound_ids

_DUE_ITEM = select_due_items()
_SELECT_REMAINING_AMOUNTS = select(_DUE_ITEM.c.invoice_id, _DUE_ITEM.c.remaining_amount).where(
    match_bound_ids(_DUE_ITEM.c.invoice_id, "invoice_ids")
)


def get_remaining_amounts(
    session: Session, *, invoice_ids: Collection[int], outlet_ids: Collection[int]
) -> dict[int, Decimal]:
    """Return the amounts by invoice id. A credit note has no due item, so nothing remains on it."""
    parameters = {"invoice_ids": list(invoice_ids), "outlet_ids": list(outlet_ids)}
    rows = session.exec(_SELECT_REMAINING_AMOUNTS, params=parameters)
    return dict.fromkeys(invoice_ids, ZERO) | dict(rows.all())


def get_invoice_status(*, total: Decimal, remaining_amount: Decimal) -> InvoiceStatus:
    if remaining_amount == 0:
        return "paid"
    return "open" if remaining_amount == total else "partly_paid"
