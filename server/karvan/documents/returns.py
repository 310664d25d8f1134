"""Computes returnable quantities, and prices the lines of a return."""

from collections.abc import Collection, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from karvan.companies.tables import Company
from karvan.documents.allocation import (
    RETURN_WINDOW,
    allocate_return,
    count_returnable_units,
    sum_credit,
)
from karvan.documents.lines import Line
from karvan.documents.lots import load_past_returns, load_remaining_lots
from karvan.money import ZERO

PRICE_PRECISION = Decimal("0.0001")

# LATERAL, since a plain join over many outlets would scan every invoice line in the database.
_SELECT_INVOICED_TOTALS = text("""
    SELECT scope.outlet_id, total.*
    FROM unnest(CAST(:outlet_ids AS bigint[])) AS scope (outlet_id), LATERAL (
        SELECT product_id, CAST(sum(qty) AS bigint), sum(line_total), sum(qty) % 1 = 0
        FROM invoice JOIN invoice_line ON invoice_id = invoice.id
        WHERE outlet_id = scope.outlet_id AND type = 'invoice' AND NOT cancelled
            AND date BETWEEN :first_date AND :today
        GROUP BY product_id
    ) AS total
""")


def get_returnables(
    session: Session, *, company: Company, outlet_ids: Collection[int]
) -> dict[int, dict[int, tuple[int, Decimal]]]:
    """Return the whole units that can be returned today and their value, by outlet and product."""
    today = company.get_today()
    past_returns = load_past_returns(session, company, outlet_ids, today)
    parameters = {"outlet_ids": list(outlet_ids), "first_date": today - RETURN_WINDOW, "today": today}
    totals = session.connection().execute(_SELECT_INVOICED_TOTALS, parameters).all()

    returnables: dict[int, dict[int, tuple[int, Decimal]]] = {outlet_id: {} for outlet_id in outlet_ids}
    pairs_to_allocate = []
    for outlet_id, product_id, qty, value, is_whole_qty in totals:
        if is_whole_qty and (outlet_id, product_id) not in past_returns:
            returnables[outlet_id][product_id] = (qty, value)
        else:
            pairs_to_allocate.append((outlet_id, product_id))

    lots_by_pair = load_remaining_lots(session, company, pairs_to_allocate, past_returns, today)
    for (outlet_id, product_id), lots in lots_by_pair.items():
        if qty := count_returnable_units(lots, today):
            allocations = allocate_return(
                lots, qty=Decimal(qty), return_date=today, currency=company.currency
            )
            returnables[outlet_id][product_id] = (qty, sum_credit(allocations))
    return returnables


def price_return_lines(
    session: Session,
    *,
    company: Company,
    outlet_id: int,
    document_id: UUID,
    lines: Sequence[Line],
    today: date,
) -> list[Line]:
    """Reduce `lines` to what is returnable, at the value paid. The outlet's revision must be locked."""
    past_returns = load_past_returns(session, company, [outlet_id], today, excluded_document_id=document_id)
    pairs = [(outlet_id, line.product_id) for line in lines]
    lots_by_pair = load_remaining_lots(session, company, pairs, past_returns, today)

    priced_lines = []
    for line in lines:
        lots = lots_by_pair[outlet_id, line.product_id]
        if qty := min(line.qty, count_returnable_units(lots, today)):
            allocations = allocate_return(
                lots, qty=Decimal(qty), return_date=today, currency=company.currency
            )
            credit = sum_credit(allocations)
            mean_price = (credit / qty).quantize(PRICE_PRECISION, ROUND_HALF_UP)
            priced_lines.append(Line(line.product_id, qty, mean_price, ZERO, credit, allocations=allocations))
    return priced_lines
