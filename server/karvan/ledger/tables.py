import datetime
from decimal import Decimal
from typing import Literal

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint
from sqlmodel import SQLModel

from karvan.columns import AMOUNT, check_one_of, declare_column, declare_foreign_key, declare_identity_key

LedgerEntryType = Literal["purchase", "payment", "return", "adjustment"]


class LedgerEntry(SQLModel, table=True):
    """One entry for each invoice, credit note, payment and adjustment that is not cancelled.

    Balances, due items and invoice statuses are computed from these rows on read and stored nowhere.
    """

    __tablename__ = "ledger_entry"
    __table_args__ = (
        Index(
            None,
            "outlet_id",
            "date",
            "id",
            postgresql_include=["balance_change", "type", "due_date", "invoice_id"],
        ),
        UniqueConstraint("invoice_id"),
        UniqueConstraint("payment_id"),
        check_one_of("type", LedgerEntryType),
        CheckConstraint("num_nonnulls(invoice_id, payment_id) = 1", name="has_source"),
        CheckConstraint(
            "CASE type WHEN 'purchase' THEN balance_change >= 0 WHEN 'adjustment' THEN true "
            "ELSE balance_change <= 0 END",
            name="sign",
        ),
        CheckConstraint(
            "(due_date IS NOT NULL) = (type = 'purchase' OR balance_change > 0)", name="due_date"
        ),
    )

    id: int = declare_identity_key()  # Also the order of entry.
    outlet_id: int = declare_foreign_key("outlet")
    date: datetime.date
    type: LedgerEntryType = declare_column(Text)
    balance_change: Decimal = declare_column(AMOUNT)  # Positive when the debt grows.
    due_date: datetime.date | None = None  # Set on exactly the entries that are due items.
    invoice_id: int | None = declare_foreign_key("invoice", nullable=True)
    payment_id: int | None = declare_foreign_key("payment", nullable=True)
