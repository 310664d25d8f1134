from datetime import date
from decimal import Decimal
from typing import Literal

from sqlalchemy import BigInteger, CheckConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from karvan.columns import (
    PERCENTAGE,
    PRICE,
    check_one_of,
    declare_column,
    declare_company_key,
    declare_foreign_key,
    declare_identity_key,
)

PromotionType = Literal["percent", "buyXgetY"]


class Product(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("company_id", "sku"),
        # Finds the products of one sync part, and gives its version without reading the wide rows.
        Index(
            "ix_product_sync_part", "company_id", text("hashint8(id)"), postgresql_include=["id", "revision"]
        ),
        Index(None, "company_id", "id", postgresql_where=text("NOT active")),
        CheckConstraint("price >= 0", name="price"),
        CheckConstraint("units_per_case >= 1", name="units_per_case"),
        CheckConstraint("vat_rate BETWEEN 0 AND 100", name="vat_rate"),
    )

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    sku: str
    name: dict[str, str] = declare_column(JSONB)  # See LocalizedName.
    search_text: str  # The SKU and every name, folded, a line each.
    unit: str
    price: Decimal = declare_column(PRICE)
    category: str | None = None
    units_per_case: int = 1
    vat_rate: Decimal | None = declare_column(PERCENTAGE, nullable=True)
    active: bool = True
    revision: int = 1  # Incremented on every change, so that /sync can skip unchanged products.


class Stock(SQLModel, table=True):
    """Units that can still be ordered. Negative when a new count is below the unexported orders.

    A table of its own, so that an order never waits for an import that has updated the product's row.
    """

    product_id: int = declare_foreign_key("product", primary_key=True)
    qty: int = declare_column(BigInteger)


class ListPrice(SQLModel, table=True):
    __tablename__ = "list_price"
    __table_args__ = (CheckConstraint("price >= 0", name="price"),)

    company_id: str = declare_company_key(primary_key=True)
    price_list: str = Field(primary_key=True)
    product_id: int = declare_foreign_key("product", primary_key=True)
    price: Decimal = declare_column(PRICE)


class Promotion(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("company_id", "code"),
        Index(None, "company_id", "ends_at"),
        check_one_of("type", PromotionType),
        CheckConstraint("starts_at <= ends_at", name="date_order"),
        CheckConstraint("type <> 'percent' OR (value > 0 AND value <= 100)", name="percent_terms"),
        CheckConstraint(
            "type <> 'buyXgetY' OR coalesce(free_qty >= 1 AND free_qty < buy_qty, false)",
            name="free_unit_terms",
        ),
    )

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    code: str  # The back office's ID.
    product_ids: list[int] = declare_column(ARRAY(BigInteger))
    type: PromotionType = declare_column(Text)
    value: Decimal = declare_column(PERCENTAGE, default=Decimal(0))
    buy_qty: int | None = None
    free_qty: int | None = None
    starts_at: date
    ends_at: date
