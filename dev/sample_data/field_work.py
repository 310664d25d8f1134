"""Two months of visits, cash and approved orders, which no import file can hold.

They are derived from the imported invoices and payments, so no balance changes. Nothing is dated today.
"""

from collections import defaultdict
from datetime import date, timedelta
from random import Random
from uuid import uuid4

from sqlmodel import Session, col, select

from dev.sample_data.outlets import MAIN_REP_ID
from karvan.companies.tables import Company, Representative
from karvan.documents.tables import Document, DocumentLine
from karvan.invoices.tables import Invoice, InvoiceLine
from karvan.outlets.tables import Outlet
from karvan.payments.receipts import format_receipt_number
from karvan.payments.tables import Payment
from karvan.visits.tables import RouteEntry, Visit

FIELD_WORK_DAYS = 62
STOP_VISIT_PROBABILITY = 0.7
CASH_PROBABILITY = 0.8
WORKDAY_START = timedelta(hours=9)
VISIT_INTERVAL = timedelta(minutes=35)
# The office has these records already. Real batches are numbered from 1, so no export repeats them.
EXPORT_BATCH = 0


def build_visit(company: Company, outlet: Outlet, day: date, *, index: int, random: Random) -> Visit:
    delay = timedelta(minutes=random.randrange(10))
    started_at = company.get_day_start(day) + WORKDAY_START + index * VISIT_INTERVAL + delay
    ended_at = started_at + timedelta(minutes=random.randint(8, 22))
    return Visit(
        id=uuid4(),
        company_id=company.id,
        rep_id=outlet.rep_id,
        outlet_id=outlet.id,
        started_at=started_at,
        ended_at=ended_at,
        start_lat=outlet.lat,
        start_lng=outlet.lng,
        received_at=ended_at,
        export_batch=EXPORT_BATCH,
    )


def build_visits(
    session: Session, company: Company, *, rep_id: int, required_stops: set[tuple[date, int]], random: Random
) -> dict[tuple[date, int], Visit]:
    """Visit most of each day's route and all `required_stops`. Both are keyed by (date, outlet ID)."""
    outlets = session.exec(select(Outlet).where(Outlet.rep_id == rep_id).order_by(col(Outlet.code))).all()
    route = set(session.exec(select(RouteEntry.weekday, RouteEntry.outlet_id).filter_by(rep_id=rep_id)))
    visits = {}
    for age_days in range(1, FIELD_WORK_DAYS + 1):
        day = company.get_today() - timedelta(age_days)
        planned_ids = {outlet_id for weekday, outlet_id in route if weekday == day.isoweekday()}
        visited_outlets = [
            outlet
            for outlet in outlets
            if (day, outlet.id) in required_stops
            or (outlet.id in planned_ids and random.random() < STOP_VISIT_PROBABILITY)
        ]
        for index, outlet in enumerate(visited_outlets):
            visit = build_visit(company, outlet, day, index=index, random=random)
            visit.stop_date = day if outlet.id in planned_ids else None
            visits[day, outlet.id] = visit
    return visits


def build_order(invoice: Invoice, lines: list[InvoiceLine], visit: Visit) -> Document:
    discount_total = sum(line.discount for line in lines)
    return Document(
        id=uuid4(),
        company_id=visit.company_id,
        outlet_id=visit.outlet_id,
        rep_id=visit.rep_id,
        visit_id=visit.id,
        type="order",
        status="approved",
        subtotal=invoice.total + discount_total,
        discount_total=discount_total,
        total=invoice.total,
        line_count=len(lines),
        updated_at=visit.received_at,
        sent_at=visit.received_at,
        approved_at=visit.received_at,
        export_batch=EXPORT_BATCH,
    )


def add_orders(session: Session, invoices_with_visits: list[tuple[Invoice, Visit]]) -> None:
    invoice_ids = [invoice.id for invoice, _ in invoices_with_visits]
    lines_by_invoice = defaultdict(list)
    for line in session.exec(select(InvoiceLine).where(col(InvoiceLine.invoice_id).in_(invoice_ids))):
        lines_by_invoice[line.invoice_id].append(line)
    orders_with_invoices = [
        (build_order(invoice, lines_by_invoice[invoice.id], visit), invoice)
        for invoice, visit in invoices_with_visits
    ]
    session.add_all(order for order, _ in orders_with_invoices)
    session.flush()
    for order, invoice in orders_with_invoices:
        invoice.document_id = order.id
        session.add_all(
            DocumentLine(
                document_id=order.id,
                qty=int(line.qty),
                unit_price=line.price,
                **line.model_dump(include={"product_id", "position", "discount", "line_total"}),
            )
            for line in lines_by_invoice[invoice.id]
        )


def convert_to_cash(payment: Payment, visit: Visit) -> None:
    payment.field_id = uuid4()
    payment.receipt_number = payment.reference = format_receipt_number(payment.field_id)
    payment.rep_id = visit.rep_id
    payment.visit_id = visit.id
    payment.created_at = payment.received_at = visit.received_at
    payment.export_batch = EXPORT_BATCH


def add_field_work(session: Session, *, company_id: str) -> None:
    """Give the main representative an order on the day before each invoice, and most payments as cash."""
    company = session.get_one(Company, company_id)
    random = Random(company_id)
    first_date = company.get_today() - timedelta(FIELD_WORK_DAYS)
    rep_id = session.exec(select(Representative.id).filter_by(company_id=company_id, code=MAIN_REP_ID)).one()
    invoices = session.exec(
        select(Invoice).where(Invoice.rep_id == rep_id, Invoice.type == "invoice", Invoice.date > first_date)
    ).all()
    payments = session.exec(
        select(Payment)
        .join(Outlet)
        .where(Outlet.rep_id == rep_id, Payment.date >= first_date)
        .order_by(col(Payment.reference))
    )
    order_stops = [(invoice.date - timedelta(1), invoice.outlet_id) for invoice in invoices]
    cash_payments = [payment for payment in payments if random.random() < CASH_PROBABILITY]
    cash_stops = {(payment.date, payment.outlet_id) for payment in cash_payments}

    visits = build_visits(
        session, company, rep_id=rep_id, required_stops={*order_stops, *cash_stops}, random=random
    )
    session.add_all(visits.values())
    add_orders(
        session, [(invoice, visits[stop]) for invoice, stop in zip(invoices, order_stops, strict=True)]
    )
    for payment in cash_payments:
        convert_to_cash(payment, visits[payment.date, payment.outlet_id])
