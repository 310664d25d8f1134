from decimal import Decimal

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint
from sqlmodel import SQLModel

from karvan.columns import (
    AMOUNT,
    declare_column,
    declare_company_key,
    declare_foreign_key,
    declare_identity_key,
)


class Outlet(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("company_id", "code"),
        Index(None, "owner_tax_id", "company_id"),
        Index(None, "rep_id"),
        CheckConstraint("credit_limit >= 0", name="credit_limit"),
        CheckConstraint("payment_term_days >= 0", name="payment_term_days"),
    )

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    code: str  # The back office's ID.
    owner_tax_id: str
    owner_name: str | None = None
    name: str
    rep_id: int = declare_foreign_key("representative")
    credit_limit: Decimal = declare_column(AMOUNT)
    phone: str | None = None
    address: str | None = None
    lat: float | None = None
    lng: float | None = None
    payment_term_days: int = 14
    price_list: str | None = None
    active: bool = True


class FormerAssignment(SQLModel, table=True):
    """A representative who used to have an outlet, and whose queued writes for it are still accepted."""

    __tablename__ = "former_assignment"

    outlet_id: int = declare_foreign_key("outlet", primary_key=True)
    rep_id: int = declare_foreign_key("representative", primary_key=True)


class OutletRevision(SQLModel, table=True):
    """Counts changes to an outlet's data, so that /sync can skip unchanged customers.

    A table of its own, so that a field write never waits for an import that has updated the outlet's row.
    """

    __tablename__ = "outlet_revision"

    outlet_id: int = declare_foreign_key("outlet", primary_key=True)
    revision: int = declare_column(BigInteger)
