from collections.abc import Collection

from sqlalchemy import true
from sqlmodel import Session, col, select

from karvan.ledger.tables import LedgerEntry
from karvan.outlets.schemas import LastPayment
from karvan.outlets.tables import Outlet
from karvan.sql import match_bound_ids

_LAST_ENTRY = (
    select(col(LedgerEntry.date), col(LedgerEntry.balance_change))
    .where(LedgerEntry.outlet_id == Outlet.id, LedgerEntry.type == "payment")
    .order_by(col(LedgerEntry.date).desc(), col(LedgerEntry.id).desc())
    .limit(1)
    .lateral()
)
_SELECT_LAST_PAYMENTS = (
    select(Outlet.id, _LAST_ENTRY.c.date, -_LAST_ENTRY.c.balance_change)
    .join(_LAST_ENTRY, true())
    .where(match_bound_ids(Outlet.id, "outlet_ids"))
)


def get_last_payments(session: Session, *, outlet_ids: Collection[int]) -> dict[int, LastPayment]:
    """Return the latest payment by outlet id. An outlet that has never paid is left out."""
    rows = session.exec(_SELECT_LAST_PAYMENTS, params={"outlet_ids": list(outlet_ids)})
    return {outlet_id: LastPayment(date=date, amount=amount) for outlet_id, date, amount in rows}
