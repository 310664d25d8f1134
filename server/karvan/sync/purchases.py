"""Each outlet's monthly purchase totals and usual order."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta

from sqlalchemy import text
from sqlmodel import Session

from karvan.documents.schemas import MAX_QTY
from karvan.reports.schemas import MonthlyAmount

USUAL_ORDER_PERIOD = timedelta(days=183)
USUAL_ORDER_DAY_COUNT = 6
MAX_USUAL_ORDER_LINE_COUNT = 40

_SELECT_MONTHLY_PURCHASES = text("""
    SELECT outlet_id, to_char(month, 'YYYY-MM') AS month, amount
    FROM (
        SELECT outlet_id, date_trunc('month', CAST(date AS timestamp)) AS month, sum(balance_change) AS amount
        FROM ledger_entry
        WHERE outlet_id = ANY(CAST(:outlet_ids AS bigint[])) AND type = 'purchase'
            AND date >= date_trunc('month', CAST(:today AS timestamp)) - interval '11 months'
            AND date <= :today
        GROUP BY outlet_id, month
    ) AS monthly
    WHERE amount > 0
    ORDER BY outlet_id, monthly.month
""")

# percentile_disc takes the lower of two middle values, so the median is a quantity that was really bought.
_SELECT_USUAL_ORDERS = text("""
    SELECT outlet.id, usual.product_id, usual.qty
    FROM unnest(CAST(:outlet_ids AS bigint[])) AS outlet (id)
    CROSS JOIN LATERAL (
        WITH purchase_day AS (
            SELECT date, array_agg(id) AS invoice_ids
            FROM invoice
            WHERE outlet_id = outlet.id AND type = 'invoice' AND NOT cancelled
                AND date BETWEEN :from_date AND :today
            GROUP BY date
            ORDER BY date DESC
            LIMIT :day_count
        ), daily AS (
            SELECT line.product_id, sum(line.qty) AS qty
            FROM purchase_day
            JOIN invoice_line AS line ON line.invoice_id = ANY(purchase_day.invoice_ids)
            GROUP BY line.product_id, purchase_day.date
        )
        SELECT product_id, count(*) AS day_count, percentile_disc(0.5) WITHIN GROUP (ORDER BY qty) AS qty
        FROM daily
        GROUP BY product_id
        HAVING count(*) >= 2 AND count(*) * 2 >= (SELECT count(*) FROM purchase_day)
    ) AS usual
    WHERE usual.product_id NOT IN (SELECT id FROM product WHERE NOT active)
    ORDER BY outlet.id, usual.day_count DESC, usual.product_id
""")


def get_monthly_purchases(
    session: Session, *, outlet_ids: Collection[int], today: date
) -> dict[int, list[MonthlyAmount]]:
    parameters = {"outlet_ids": list(outlet_ids), "today": today}
    purchases = defaultdict(list)
    for outlet_id, month, amount in session.connection().execute(_SELECT_MONTHLY_PURCHASES, parameters).all():
        purchases[outlet_id].append(MonthlyAmount(month=month, amount=amount))
    return purchases


def get_usual_orders(
    session: Session, *, outlet_ids: Collection[int], today: date
) -> dict[int, list[tuple[str, int]]]:
    """Find the active products bought on at least half of an outlet's last purchase days, and twice."""
    parameters = {
        "outlet_ids": list(outlet_ids),
        "from_date": today - USUAL_ORDER_PERIOD,
        "today": today,
        "day_count": USUAL_ORDER_DAY_COUNT,
    }
    orders: dict[int, list[tuple[str, int]]] = defaultdict(list)
    for outlet_id, product_id, median_qty in (
        session.connection().execute(_SELECT_USUAL_ORDERS, parameters).all()
    ):
        if len(orders[outlet_id]) < MAX_USUAL_ORDER_LINE_COUNT:
            # An invoice may hold a fractional quantity, and an order may not.
            orders[outlet_id].append((str(product_id), min(max(round(median_qty), 1), MAX_QTY)))
    return orders
