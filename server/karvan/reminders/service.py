from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

from pydantic import NonNegativeInt, TypeAdapter
from sqlalchemy import RowMapping, text
from sqlmodel import Session

from karvan.auth.sessions import Caller
from karvan.outlets.scope import resolve_outlet_ids
from karvan.pagination import build_page, decode_cursor
from karvan.reminders.schemas import ReminderRead
from karvan.schemas import Page, PageQuery

MAX_REMINDER_COUNT = 10
MIN_PURCHASE_DAY_COUNT = 3
INTERVAL_SAMPLE_SIZE = 5

_CURSOR_KEY: TypeAdapter[int] = TypeAdapter(NonNegativeInt)

_SELECT_TOP_PRODUCTS = text("""
    WITH line AS (
        SELECT product_id, date, qty, line_total,
               date > CAST(:today AS date) - interval '12 months' AS is_recent
        FROM invoice JOIN invoice_line ON invoice_id = invoice.id
        WHERE outlet_id = ANY(CAST(:outlet_ids AS bigint[])) AND type = 'invoice' AND NOT cancelled
    ), history AS (
        SELECT product_id,
               count(DISTINCT date) FILTER (WHERE is_recent) AS recent_day_count,
               sum(line_total) FILTER (WHERE is_recent) AS recent_value,
               max(date) AS last_date,
               array_agg(date) AS line_dates,
               array_agg(qty) AS line_quantities
        FROM line
        GROUP BY product_id
        HAVING count(DISTINCT date) >= :min_day_count
    )
    SELECT product_id, sku, name, unit, last_date, line_dates, line_quantities
    FROM history JOIN product ON product.id = history.product_id
    WHERE product.active
    ORDER BY recent_day_count DESC, recent_value DESC, last_date DESC, product_id
    LIMIT :max_count
""")


def list_reminders(session: Session, *, owner: Caller, query: PageQuery) -> Page[ReminderRead]:
    parameters = {
        "outlet_ids": resolve_outlet_ids(session, caller=owner, outlet_id=None),
        "today": owner.company.get_today(),
        "min_day_count": MIN_PURCHASE_DAY_COUNT,
        "max_count": MAX_REMINDER_COUNT,
    }
    rows = session.connection().execute(_SELECT_TOP_PRODUCTS, parameters).mappings()
    reminders = [_build_reminder(row, owner) for row in rows]
    start_index = 0 if query.cursor is None else decode_cursor(query.cursor, _CURSOR_KEY)
    return build_page(reminders[start_index:], limit=query.limit, get_key=lambda _: start_index + query.limit)


def _build_reminder(row: RowMapping, owner: Caller) -> ReminderRead:
    dates = sorted(set(row["line_dates"]), reverse=True)[:INTERVAL_SAMPLE_SIZE]
    lines = zip(row["line_dates"], row["line_quantities"], strict=True)
    interval_days = Decimal((dates[0] - dates[-1]).days) / (len(dates) - 1)
    return ReminderRead(
        **row,
        owner_tax_id=owner.account.owner_tax_id,
        avg_interval_days=float(interval_days),
        last_qty=sum(qty for date, qty in lines if date == dates[0]),
        next_date=dates[0] + timedelta(int(interval_days.to_integral_value(ROUND_HALF_UP))),
    )
