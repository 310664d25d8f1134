"""Records cash collected in the field, exactly once."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import and_, bindparam, or_, text
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.companies.tables import Company
from karvan.errors import ConflictError, InvalidInputError, NotFoundError
from karvan.events.publishing import record_outlet_change
from karvan.outlets.scope import get_current_or_former_outlet
from karvan.outlets.tables import Outlet
from karvan.payments.cash_cap import CASH_CAP_FACTOR, is_within_cash_cap
from karvan.payments.reading import build_payment_read
from karvan.payments.receipts import format_receipt_number, is_reference_of_payment, lock_payment_matching
from karvan.payments.schemas import PaymentCreate, PaymentRead
from karvan.payments.tables import Payment

_LOCK_MATCHING_PAYMENTS = (
    select(Payment)
    .where(
        or_(
            col(Payment.field_id) == bindparam("field_id"),
            and_(
                col(Payment.company_id) == bindparam("company_id"),
                col(Payment.receipt_number) == bindparam("receipt_number"),
                col(Payment.type) == "payment",
                col(Payment.field_id).is_(None),
            ),
        )
    )
    .order_by(col(Payment.cancelled), col(Payment.id))
    .with_for_update(key_share=True)
)
# Written as SQL because SQLAlchemy compiles an ON CONFLICT expression anew for every execution.
_INSERT_PAYMENT_WITH_ENTRY = text("""
    WITH inserted AS (
        INSERT INTO payment (
            company_id, outlet_id, type, date, amount, note, cancelled, receipt_number,
            field_id, rep_id, visit_id, created_at, received_at, flagged
        ) VALUES (
            :company_id, :outlet_id, 'payment', :date, :amount, :note, false, :receipt_number,
            :field_id, :rep_id, :visit_id, :created_at, :received_at, :flagged
        )
        ON CONFLICT (field_id) DO NOTHING
        RETURNING *
    ), entry AS (
        INSERT INTO ledger_entry (outlet_id, date, type, balance_change, payment_id)
        SELECT outlet_id, date, type, -amount, id FROM inserted
    )
    SELECT * FROM inserted
""")
_LOAD_INSERTED_PAYMENT = select(Payment).from_statement(_INSERT_PAYMENT_WITH_ENTRY)


def record_payment(session: Session, *, rep: Caller, payment: PaymentCreate) -> PaymentRead:
    outlet = get_current_or_former_outlet(session, rep=rep, outlet_id=payment.outlet_id)
    lock_payment_matching(session, company_id=rep.company.id, exclusive=False)
    match_key = {
        "field_id": payment.id,
        "company_id": rep.company.id,
        "receipt_number": format_receipt_number(payment.id),
    }
    matches = session.exec(_LOCK_MATCHING_PAYMENTS, params=match_key).all()
    stored = next((match for match in matches if match.field_id == payment.id), None)

    if stored is None:
        field_values = match_key | {
            "outlet_id": outlet.id,
            "rep_id": rep.rep_id,
            "visit_id": payment.visit_id,
            "created_at": payment.created_at.astimezone(UTC),
            "received_at": datetime.now(UTC),
            "flagged": outlet.rep_id != rep.rep_id,
        }
        stored = _find_back_office_entry(matches, payment)
        if stored is None:
            _check_cash_cap(payment, outlet)
            stored = _insert_payment(session, company=rep.company, payment=payment, field_values=field_values)
        elif stored.outlet_id != outlet.id:
            detail = f"the back office has entered payment id={payment.id} for another outlet"
            raise ConflictError("payment_conflict", detail)
        else:
            stored.sqlmodel_update(field_values | {"note": stored.note or payment.note})
        record_outlet_change(session, outlet_ids=[outlet.id], topic="ledger")

    if stored.rep_id != rep.rep_id:
        raise NotFoundError("payment", payment.id)
    if (stored.outlet_id, stored.amount) != (outlet.id, payment.amount):
        detail = (
            f"payment id={payment.id} is recorded with outletId={stored.outlet_id} amount={stored.amount}"
        )
        raise ConflictError("payment_conflict", detail)
    return build_payment_read(stored)


def _find_back_office_entry(matches: Sequence[Payment], payment: PaymentCreate) -> Payment | None:
    """Prefer an entry with the payment's outlet and amount. A cancelled entry with others is no conflict."""

    def has_other_values(entry: Payment) -> bool:
        return (entry.outlet_id, entry.amount) != (payment.outlet_id, payment.amount)

    entries = [
        match
        for match in matches
        if is_reference_of_payment(match.reference or "", payment.id)
        and not (match.cancelled and has_other_values(match))
    ]
    return min(entries, key=lambda entry: (entry.cancelled, has_other_values(entry)), default=None)


def _check_cash_cap(payment: PaymentCreate, outlet: Outlet) -> None:
    if not is_within_cash_cap(payment.amount, outlet.credit_limit):
        detail = f"amount={payment.amount} is above {CASH_CAP_FACTOR} times creditLimit={outlet.credit_limit}"
        raise InvalidInputError("cash_cap_exceeded", detail)


def _insert_payment(
    session: Session, *, company: Company, payment: PaymentCreate, field_values: dict[str, Any]
) -> Payment:
    """Return the new row, or the row of a concurrent request with the same id."""
    ledger_date = min(company.get_local_date(payment.created_at), company.get_today())
    values = field_values | {"date": ledger_date, "amount": payment.amount, "note": payment.note}
    inserted: Payment | None = session.scalar(_LOAD_INSERTED_PAYMENT, values)
    return inserted or session.exec(select(Payment).where(Payment.field_id == payment.id)).one()
