"""Which outlets a caller may read and write. Every query on an outlet's data starts here."""

from typing import Any, get_args

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from karvan.auth.sessions import Caller
from karvan.auth.tables import Role
from karvan.errors import NotFoundError
from karvan.outlets.tables import FormerAssignment, Outlet


def _filter_outlets(role: Role, *, company_id: Any, holder_key: Any) -> ColumnElement[bool]:
    holder_column = col(Outlet.owner_tax_id) if role == "owner" else col(Outlet.rep_id)
    return and_(col(Outlet.company_id) == company_id, holder_column == holder_key)


# For statements that are built once. They take the parameters of `get_scope_parameters`.
IS_READABLE_BY: dict[Role, ColumnElement[bool]] = {
    role: _filter_outlets(role, company_id=bindparam("company_id"), holder_key=bindparam("holder_key"))
    for role in get_args(Role)
}

_SELECT_OUTLET = select(Outlet).where(col(Outlet.id) == bindparam("outlet_id"))
_SELECT_READABLE_OUTLET = {role: _SELECT_OUTLET.where(scope) for role, scope in IS_READABLE_BY.items()}
_SELECT_READABLE_IDS = {role: select(Outlet.id).where(scope) for role, scope in IS_READABLE_BY.items()}
_WAS_ASSIGNED = exists().where(
    col(FormerAssignment.outlet_id) == Outlet.id, col(FormerAssignment.rep_id) == bindparam("holder_key")
)
_SELECT_CURRENT_OR_FORMER_OUTLET = _SELECT_OUTLET.where(or_(IS_READABLE_BY["rep"], _WAS_ASSIGNED))


def get_scope_parameters(caller: Caller) -> dict[str, Any]:
    holder_key = caller.account.owner_tax_id if caller.account.role == "owner" else caller.rep_id
    return {"company_id": caller.company.id, "holder_key": holder_key}


def filter_readable_outlets(caller: Caller) -> ColumnElement[bool]:
    return _filter_outlets(caller.account.role, **get_scope_parameters(caller))


def get_readable_outlet(session: Session, *, caller: Caller, outlet_id: int) -> Outlet:
    return _get_outlet(session, _SELECT_READABLE_OUTLET[caller.account.role], caller, outlet_id)


def resolve_outlet_ids(session: Session, *, caller: Caller, outlet_id: int | None) -> list[int]:
    """Resolve a list's optional outletId filter: that outlet, or else every readable one."""
    if outlet_id is None:
        statement = _SELECT_READABLE_IDS[caller.account.role]
        return list(session.exec(statement, params=get_scope_parameters(caller)))
    return [get_readable_outlet(session, caller=caller, outlet_id=outlet_id).id]


def get_current_or_former_outlet(session: Session, *, rep: Caller, outlet_id: int) -> Outlet:
    """Return the target of a queued write, which may have been reassigned while the phone was offline."""
    return _get_outlet(session, _SELECT_CURRENT_OR_FORMER_OUTLET, rep, outlet_id)


def _get_outlet(
    session: Session, statement: SelectOfScalar[Outlet], caller: Caller, outlet_id: int
) -> Outlet:
    outlet = session.exec(statement, params=get_scope_parameters(caller) | {"outlet_id": outlet_id}).first()
    if outlet is None:
        raise NotFoundError("outlet", outlet_id)
    return outlet
