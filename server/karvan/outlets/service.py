from pydantic import TypeAdapter
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.companies.tables import Representative
from karvan.database import begin_snapshot
from karvan.ledger.balances import get_balances
from karvan.ledger.last_payments import get_last_payments
from karvan.outlets.schemas import OutletRead
from karvan.outlets.scope import filter_readable_outlets
from karvan.outlets.tables import Outlet
from karvan.pagination import build_page, decode_cursor
from karvan.schemas import Page, PageQuery, RecordId

_CURSOR_KEY: TypeAdapter[int] = TypeAdapter(RecordId)


def list_outlets(session: Session, *, caller: Caller, query: PageQuery) -> Page[OutletRead]:
    """List the caller's outlets, oldest first. An inactive one is included, as it can still owe money."""
    statement = (
        select(Outlet, Representative)
        .join(Representative, col(Representative.id) == Outlet.rep_id)
        .where(filter_readable_outlets(caller))
        .order_by(col(Outlet.id))
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        statement = statement.where(Outlet.id > decode_cursor(query.cursor, _CURSOR_KEY))

    begin_snapshot(session)
    rows = session.exec(statement).all()
    outlet_ids = [outlet.id for outlet, _ in rows]
    balances = get_balances(session, outlet_ids=outlet_ids)
    last_payments = get_last_payments(session, outlet_ids=outlet_ids)
    items = [
        OutletRead(
            **outlet.model_dump(),
            balance=balances[outlet.id],
            last_payment=last_payments.get(outlet.id),
            representative=rep,
        )
        for outlet, rep in rows
    ]
    return build_page(items, limit=query.limit, get_key=lambda item: item.id)
