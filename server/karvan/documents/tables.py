from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from karvan.columns import (
    AMOUNT,
    PRICE,
    TIMESTAMP,
    check_one_of,
    declare_column,
    declare_company_key,
    declare_foreign_key,
)

DocumentType = Literal["order", "return"]
DocumentStatus = Literal["confirmed", "adjusted", "approved", "rejected"]
RejectionReason = Literal["no_lines", "expired", "withdrawn"]

PENDING_STATUSES = ("confirmed", "adjusted")


class Document(SQLModel, table=True):
    """An order or a return. It holds stock or returnable units in every status except `rejected`."""

    __table_args__ = (
        Index(None, "outlet_id", "sent_at"),
        Index(None, "rep_id", "sent_at"),
        Index("ix_document_rep_id_listed_at", "rep_id", text("coalesce(approved_at, sent_at)")),
        Index(None, "sent_at", postgresql_where=text("status IN ('confirmed', 'adjusted')")),
        Index(None, "company_id", "export_batch"),
        check_one_of("type", DocumentType),
        check_one_of("status", DocumentStatus),
        check_one_of("rejection_reason", RejectionReason),
        CheckConstraint("(status = 'approved') = (approved_at IS NOT NULL)", name="approved_at"),
        CheckConstraint("total = subtotal - discount_total", name="total"),
    )

    id: UUID = Field(primary_key=True)
    company_id: str = declare_company_key()
    outlet_id: int = declare_foreign_key("outlet")
    rep_id: int = declare_foreign_key("representative")
    visit_id: UUID | None = None  # No foreign key: a document can arrive before its visit.
    type: DocumentType = declare_column(Text)
    status: DocumentStatus = declare_column(Text)
    rejection_reason: RejectionReason | None = declare_column(Text, nullable=True)
    subtotal: Decimal = declare_column(AMOUNT)
    discount_total: Decimal = declare_column(AMOUNT)
    total: Decimal = declare_column(AMOUNT)
    line_count: int
    adjustments: list[dict[str, Any]] = declare_column(JSONB, default_factory=list)
    over_credit_limit: bool = False
    content_hash: str | None = None  # Of the version as the phone sent it, to recognize a resend.
    updated_at: datetime = declare_column(TIMESTAMP)  # The phone's clock.
    sent_at: datetime = declare_column(TIMESTAMP)
    approved_at: datetime | None = declare_column(TIMESTAMP, nullable=True)
    export_batch: int | None = None


class DocumentLine(SQLModel, table=True):
    __tablename__ = "document_line"
    __table_args__ = (
        CheckConstraint("qty >= 1", name="qty"),
        CheckConstraint("unit_price >= 0 AND discount >= 0 AND line_total >= 0", name="amounts"),
    )

    document_id: UUID = Field(primary_key=True, foreign_key="document.id")
    product_id: int = declare_foreign_key("product", primary_key=True)
    position: int
    qty: int
    free_qty: int = 0
    unit_price: Decimal = declare_column(PRICE)
    discount: Decimal = declare_column(AMOUNT)
    line_total: Decimal = declare_column(AMOUNT)
    # For a return: the invoice lines that it credited. See allocation.Allocations.
    allocations: dict[str, Any] | None = declare_column(JSONB(none_as_null=True), nullable=True)
