from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import case, func
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.database import begin_snapshot
from karvan.documents.tables import Document
from karvan.invoices.tables import Invoice
from karvan.money import ZERO
from karvan.payments.tables import Payment
from karvan.reports.periods import Period, get_compared_periods, shift_month
from karvan.reports.schemas import MonthlyAmount, MonthlyReport, PeriodResults
from karvan.visits.tables import Visit

CHART_MONTH_COUNT = 12


def get_monthly_report(session: Session, *, rep: Caller, month: str | None) -> MonthlyReport:
    today = rep.company.get_today()
    month_start = date.fromisoformat(f"{month}-01") if month else today.replace(day=1)
    current, previous = get_compared_periods(month_start, today=today)
    chart_months = [shift_month(month_start, offset) for offset in range(1 - CHART_MONTH_COUNT, 1)]

    begin_snapshot(session)
    daily_sales = _get_daily_sales(session, rep, Period(chart_months[0], current.last_date))
    monthly_sales = dict.fromkeys(chart_months, ZERO)
    for day, amount in daily_sales.items():
        monthly_sales[day.replace(day=1)] += amount
    return MonthlyReport(
        current=_get_period_results(session, rep, current, daily_sales),
        previous=_get_period_results(session, rep, previous, daily_sales),
        sales_by_month=[
            MonthlyAmount(month=f"{day:%Y-%m}", amount=amount) for day, amount in monthly_sales.items()
        ],
    )


def _get_daily_sales(session: Session, rep: Caller, period: Period) -> dict[date, Decimal]:
    signed_total = case((col(Invoice.type) == "invoice", Invoice.total), else_=-col(Invoice.total))
    rows = session.exec(
        select(col(Invoice.date), func.sum(signed_total))
        .where(Invoice.rep_id == rep.rep_id, col(Invoice.date).between(*period), ~col(Invoice.cancelled))
        .group_by(col(Invoice.date))
    )
    return dict(rows.all())


def _get_period_results(
    session: Session, rep: Caller, period: Period, daily_sales: dict[date, Decimal]
) -> PeriodResults:
    start_time = rep.company.get_day_start(period.first_date)
    end_time = rep.company.get_day_start(period.last_date + timedelta(days=1))
    collections = select(func.sum(Payment.amount)).where(
        Payment.rep_id == rep.rep_id, col(Payment.date).between(*period), ~col(Payment.cancelled)
    )
    visit_count = select(func.count()).where(
        Visit.rep_id == rep.rep_id,
        Visit.started_at >= start_time,
        Visit.started_at < end_time,
        col(Visit.ended_at).is_not(None),
    )
    orders = select(func.count(), func.sum(Document.total)).where(
        Document.rep_id == rep.rep_id,
        Document.type == "order",
        col(Document.approved_at) >= start_time,
        col(Document.approved_at) < end_time,
    )
    order_count, order_total = session.exec(orders).one()
    sales = (amount for day, amount in daily_sales.items() if period.first_date <= day <= period.last_date)
    return PeriodResults(
        from_date=period.first_date,
        to_date=period.last_date,
        sales=sum(sales, ZERO),
        collections=session.exec(collections).one() or ZERO,
        visit_count=session.exec(visit_count).one(),
        order_count=order_count,
        order_total=order_total or ZERO,
    )
