"""Reads the payments that a phone stores."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import text
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.companies.tables import Company
from karvan.payments.schemas import PaymentRead
from karvan.payments.tables import Payment

RECORDED_RECEIPT_PERIOD = timedelta(days=90)

# received_at covers a payment that a wrong phone clock dated long ago.
_SELECT_RECORDED_RECEIPTS = text("""
    SELECT outlet_id, array_agg(receipt_number ORDER BY id)
    FROM payment
    WHERE outlet_id = ANY(CAST(:outlet_ids AS bigint[])) AND receipt_number IS NOT NULL
        AND (date >= :from_date OR received_at >= :from_time)
    GROUP BY outlet_id
""")


def list_todays_payments(session: Session, *, rep: Caller) -> list[PaymentRead]:
    payments = session.exec(
        select(Payment)
        .where(Payment.rep_id == rep.rep_id, Payment.date == rep.company.get_today(), ~col(Payment.cancelled))
        .order_by(col(Payment.created_at), col(Payment.id))
    )
    return [build_payment_read(payment) for payment in payments]


def get_recorded_receipts(
    session: Session, *, company: Company, outlet_ids: Collection[int]
) -> dict[int, list[str]]:
    """Return the receipt numbers that a phone must no longer subtract from an outlet's balance."""
    from_date = company.get_today() - RECORDED_RECEIPT_PERIOD
    parameters = {
        "outlet_ids": list(outlet_ids),
        "from_date": from_date,
        "from_time": company.get_day_start(from_date),
    }
    return dict(session.connection().execute(_SELECT_RECORDED_RECEIPTS, parameters).tuples().all())


def build_payment_read(payment: Payment) -> PaymentRead:
    return PaymentRead.model_validate(payment.model_dump() | {"id": payment.field_id})
