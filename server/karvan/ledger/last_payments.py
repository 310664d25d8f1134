from collections.abc import Collection

from sqlalchemy import true
from sqlmodel import Session, col, select

from karvan.database import match_any_id
from karvan.ledger.tables import LedgerEntry
from karvan.outlets.schemas import LastPayment
from karvan.outlets.tables import Outlet


def get_last_payments(session: Session, *, outlet_ids: Collection[int]) -> dict[int, LastPayment]:
    """Return the latest payment by outlet id. An outlet that has never paid is left out."""
    last_entry = (
        select(col(LedgerEntry.date), col(LedgerEntry.balance_change))
        .where(LedgerEntry.outlet_id == Outlet.id, LedgerEntry.type == "payment")
        .order_by(col(LedgerEntry.date).desc(), col(LedgerEntry.id).desc())
        .limit(1)
        .lateral()
    )
    rows = session.exec(
        select(Outlet.id, last_entry.c.date, -last_entry.c.balance_change)
        .join(last_entry, true())
        .where(match_any_id(Outlet.id, outlet_ids))
    )
    return {outlet_id: LastPayment(date=date, amount=amount) for outlet_id, date, amount in rows}
