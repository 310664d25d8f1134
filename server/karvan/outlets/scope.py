"""Which outlets a caller may read and write. Every query on an outlet's data starts here."""

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from karvan.auth.sessions import Caller
from karvan.errors import NotFoundError
from karvan.outlets.tables import FormerAssignment, Outlet


def filter_readable_outlets(caller: Caller) -> ColumnElement[bool]:
    if caller.account.role == "owner":
        is_own = col(Outlet.owner_tax_id) == caller.account.owner_tax_id
    else:
        is_own = col(Outlet.rep_id) == caller.rep_id
    return and_(col(Outlet.company_id) == caller.company.id, is_own)


def select_readable_outlet_ids(caller: Caller) -> SelectOfScalar[int]:
    return select(Outlet.id).where(filter_readable_outlets(caller))


def get_readable_outlet(session: Session, *, caller: Caller, outlet_id: int) -> Outlet:
    return _get_outlet(session, outlet_id, filter_readable_outlets(caller))


def resolve_outlet_ids(session: Session, *, caller: Caller, outlet_id: int | None) -> list[int]:
    """Resolve a list's optional outletId filter: that outlet, or else every readable one."""
    if outlet_id is None:
        return list(session.exec(select_readable_outlet_ids(caller)))
    return [get_readable_outlet(session, caller=caller, outlet_id=outlet_id).id]


def get_current_or_former_outlet(session: Session, *, rep: Caller, outlet_id: int) -> Outlet:
    """Return the target of a queued write, which may have been reassigned while the phone was offline."""
    was_assigned = exists().where(
        col(FormerAssignment.outlet_id) == Outlet.id, col(FormerAssignment.rep_id) == rep.rep_id
    )
    return _get_outlet(session, outlet_id, or_(filter_readable_outlets(rep), was_assigned))


def _get_outlet(session: Session, outlet_id: int, condition: ColumnElement[bool]) -> Outlet:
    outlet = session.exec(select(Outlet).where(Outlet.id == outlet_id, condition)).first()
    if outlet is None:
        raise NotFoundError("outlet", outlet_id)
    return outlet
