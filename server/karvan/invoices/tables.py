import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from karvan.columns import (
    AMOUNT,
    PERCENTAGE,
    PRICE,
    QUANTITY,
    check_one_of,
    declare_column,
    declare_company_key,
    declare_foreign_key,
    declare_identity_key,
)

InvoiceType = Literal["invoice", "credit_note"]


class Invoice(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("company_id", "type", "year", "number"),
        Index(None, "outlet_id", "date", "id", postgresql_include=["type", "cancelled", "search_text"]),
        Index(None, "rep_id", "date", postgresql_include=["type", "cancelled", "total"]),
        Index(None, "document_id", postgresql_where=text("document_id IS NOT NULL")),
        check_one_of("type", InvoiceType),
        CheckConstraint("year = extract(year FROM date)", name="year"),
        CheckConstraint("total >= 0", name="total"),
    )

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    type: InvoiceType = declare_column(Text)
    year: int
    number: str
    search_text: str  # The number, folded.
    outlet_id: int = declare_foreign_key("outlet")
    rep_id: int = declare_foreign_key("representative")  # The outlet's representative at first import.
    date: datetime.date
    due_date: datetime.date
    total: Decimal = declare_column(AMOUNT)
    vat: Decimal = declare_column(AMOUNT)
    document_id: UUID | None = Field(default=None, foreign_key="document.id")
    cancelled: bool = False


class InvoiceLine(SQLModel, table=True):
    __tablename__ = "invoice_line"
    __table_args__ = (
        Index(None, "product_id"),
        CheckConstraint("qty > 0", name="qty"),
        CheckConstraint("price >= 0 AND discount >= 0 AND line_total >= 0", name="amounts"),
    )

    invoice_id: int = declare_foreign_key("invoice", primary_key=True)
    position: int = Field(primary_key=True)  # From 1, in the file's order.
    product_id: int = declare_foreign_key("product")
    name: str
    unit: str
    qty: Decimal = declare_column(QUANTITY)
    price: Decimal = declare_column(PRICE)
    discount: Decimal = declare_column(AMOUNT)
    line_total: Decimal = declare_column(AMOUNT)
    vat_rate: Decimal = declare_column(PERCENTAGE)
    vat: Decimal = declare_column(AMOUNT)


class ProductAlias(SQLModel, table=True):
    """A name that invoice lines may carry besides the product's own: a former name, or the line's."""

    __tablename__ = "product_alias"

    product_id: int = declare_foreign_key("product", primary_key=True)
    name: str = Field(primary_key=True)
    search_text: str  # The name, folded.
