"""Loads the invoice lines and past returns that allocation.py works on.

Each query runs a LATERAL subquery for each outlet. With a plain join over many outlets, PostgreSQL
would scan every invoice line in the database.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from karvan.companies.tables import Company
from karvan.documents.allocation import (
    RETURN_WINDOW,
    Lot,
    PastReturn,
    apply_past_returns,
)

OutletProduct = tuple[int, int]


@dataclass
class _LotScope:
    outlet_id: int
    first_date: date
    product_ids: list[int]


# A credit note that names a return replaces that return's lines and inherits its date, because the
# goods were returned on that date, regardless of the credit note's own.
_SELECT_PAST_RETURNS = text("""
    SELECT scope.outlet_id, product_id, date, qty, allocations
    FROM unnest(CAST(:outlet_ids AS bigint[])) AS scope (outlet_id), LATERAL (
        SELECT product_id, CAST(timezone(:time_zone, sent_at) AS date) AS date, sent_at,
            CAST(qty AS numeric) AS qty, allocations
        FROM document JOIN document_line ON document_id = document.id
        WHERE outlet_id = scope.outlet_id AND type = 'return' AND status <> 'rejected'
            AND id IS DISTINCT FROM CAST(:excluded_document_id AS uuid)
            AND NOT EXISTS (SELECT FROM invoice WHERE invoice.document_id = document.id AND NOT cancelled)
        UNION ALL
        SELECT invoice_line.product_id, coalesce(CAST(timezone(:time_zone, sent_at) AS date), invoice.date),
            sent_at, sum(invoice_line.qty), allocations
        FROM invoice JOIN invoice_line ON invoice_id = invoice.id
        LEFT JOIN document ON document.id = invoice.document_id
        LEFT JOIN document_line
            ON document_line.document_id = document.id AND document_line.product_id = invoice_line.product_id
        WHERE invoice.outlet_id = scope.outlet_id AND invoice.type = 'credit_note' AND NOT cancelled
        GROUP BY 1, 2, sent_at, allocations, CASE WHEN document.id IS NULL THEN invoice.id END
    ) AS past_return
    ORDER BY date, sent_at NULLS LAST, qty
""")

# The key includes the amounts, so that a corrected invoice line is a new lot. OFFSET 0 keeps the
# planner from flattening the subquery.
_SELECT_LOTS = text("""
    SELECT scope.outlet_id, product_id, concat_ws(':', id, position, qty, line_total), date, qty, line_total
    FROM json_to_recordset(CAST(:scopes AS json))
        AS scope (outlet_id bigint, first_date date, product_ids bigint[]),
    LATERAL (
        SELECT product_id, invoice.id, position, date, qty, line_total
        FROM invoice JOIN invoice_line ON invoice_id = invoice.id
        WHERE outlet_id = scope.outlet_id AND type = 'invoice' AND NOT cancelled
            AND date >= first_date AND product_id = ANY(product_ids)
        OFFSET 0
    ) AS lot
    ORDER BY date, id, position
""")


def load_past_returns(
    session: Session,
    company: Company,
    outlet_ids: Collection[int],
    today: date,
    excluded_document_id: UUID | None = None,
) -> dict[OutletProduct, list[PastReturn]]:
    """Load, oldest first, the returns that can affect what is returnable `today`."""
    parameters = {
        "outlet_ids": list(outlet_ids),
        "time_zone": company.time_zone.key,
        "excluded_document_id": excluded_document_id,
    }
    rows = session.connection().execute(_SELECT_PAST_RETURNS, parameters).all()

    past_returns: defaultdict[OutletProduct, list[PastReturn]] = defaultdict(list)
    for outlet_id, product_id, return_date, qty, allocations in rows:
        series = past_returns[outlet_id, product_id]
        # Returns more than a window apart share no invoice line, so the earlier ones are irrelevant.
        if series and return_date - series[-1].date > RETURN_WINDOW:
            series.clear()
        credited = {key: (Decimal(item[0]), Decimal(item[1])) for key, item in (allocations or {}).items()}
        series.append(PastReturn(return_date, qty, credited))
    return {pair: series for pair, series in past_returns.items() if today - series[-1].date <= RETURN_WINDOW}


def load_remaining_lots(
    session: Session,
    company: Company,
    pairs: Sequence[OutletProduct],
    past_returns: dict[OutletProduct, list[PastReturn]],
    today: date,
) -> dict[OutletProduct, list[Lot]]:
    scopes: dict[int, _LotScope] = {}
    for pair in pairs:
        outlet_id, product_id = pair
        scope = scopes.setdefault(outlet_id, _LotScope(outlet_id, today - RETURN_WINDOW, []))
        scope.product_ids.append(product_id)
        if pair in past_returns:
            scope.first_date = min(scope.first_date, past_returns[pair][0].date - RETURN_WINDOW)
    parameters = {"scopes": to_json(list(scopes.values())).decode()}

    lots_by_pair: dict[OutletProduct, list[Lot]] = {pair: [] for pair in pairs}
    for outlet_id, product_id, *lot_fields in session.connection().execute(_SELECT_LOTS, parameters).all():
        lots_by_pair[outlet_id, product_id].append(Lot(*lot_fields))
    for pair, lots in lots_by_pair.items():
        apply_past_returns(lots, past_returns.get(pair, []), company.currency)
    return lots_by_pair
