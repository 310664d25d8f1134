import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint, text
from sqlmodel import SQLModel

from karvan.columns import (
    AMOUNT,
    TIMESTAMP,
    check_one_of,
    declare_column,
    declare_company_key,
    declare_foreign_key,
    declare_identity_key,
)

PaymentType = Literal["payment", "adjustment"]


class Payment(SQLModel, table=True):
    """A payment or adjustment. The field sets `field_id` and an import sets `reference`, on the same row."""

    __table_args__ = (
        UniqueConstraint("company_id", "reference"),
        UniqueConstraint("field_id"),
        Index(None, "company_id", "receipt_number", postgresql_where=text("receipt_number IS NOT NULL")),
        Index(None, "outlet_id", "date", postgresql_where=text("receipt_number IS NOT NULL")),
        Index(None, "rep_id", "date", postgresql_where=text("rep_id IS NOT NULL")),
        Index(None, "company_id", "export_batch", postgresql_where=text("field_id IS NOT NULL")),
        check_one_of("type", PaymentType),
        CheckConstraint("amount > 0 OR (type = 'adjustment' AND amount <> 0)", name="amount"),
        CheckConstraint("reference IS NOT NULL OR field_id IS NOT NULL", name="has_source"),
    )

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    outlet_id: int = declare_foreign_key("outlet")
    type: PaymentType = declare_column(Text, default="payment")
    date: datetime.date
    amount: Decimal = declare_column(AMOUNT)
    note: str = ""
    cancelled: bool = False
    reference: str | None = None
    # Derived from field_id, or from a reference that has the form of an id or a receipt number.
    receipt_number: str | None = None

    field_id: UUID | None = None
    rep_id: int | None = declare_foreign_key("representative", nullable=True)
    visit_id: UUID | None = None  # No foreign key: a payment can arrive before its visit.
    created_at: datetime.datetime | None = declare_column(TIMESTAMP, nullable=True)
    received_at: datetime.datetime | None = declare_column(TIMESTAMP, nullable=True)
    flagged: bool = False  # The representative no longer had the outlet.
    export_batch: int | None = None
