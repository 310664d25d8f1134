"""Who can hold an account: a representative, or the owner of a tax ID that has an outlet."""

from dataclasses import dataclass

from sqlmodel import Session, col, select

from karvan.auth.tables import Role
from karvan.companies.tables import Representative
from karvan.outlets.tables import Outlet


@dataclass(frozen=True)
class AccountHolder:
    role: Role
    login: str
    name: str
    phone: str
    rep_id: int  # For an owner, the representative of the outlet that names them.


def normalize_login(login: str) -> str:
    return login.strip().lower()


def build_rep_holder(rep: Representative) -> AccountHolder:
    return AccountHolder("rep", rep.login, rep.name, rep.phone, rep.id)


def list_owners(session: Session, *, company_id: str, tax_id: str | None = None) -> list[AccountHolder]:
    """List the owners, each named by their first owner_name, or else by their first outlet."""
    statement = (
        select(Outlet)
        .where(Outlet.company_id == company_id)
        .distinct(col(Outlet.owner_tax_id))
        .order_by(col(Outlet.owner_tax_id), col(Outlet.owner_name).is_(None), col(Outlet.id))
    )
    if tax_id is not None:
        statement = statement.where(Outlet.owner_tax_id == tax_id)
    return [
        AccountHolder("owner", row.owner_tax_id, row.owner_name or row.name, row.phone or "", row.rep_id)
        for row in session.exec(statement)
    ]
