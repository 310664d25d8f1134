from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from karvan.documents.tables import DocumentStatus, DocumentType, RejectionReason
from karvan.schemas import (
    ApiModel,
    InputAmount,
    InputPrice,
    InputTimestamp,
    LocalizedName,
    Number,
    OutletRangeQuery,
    RecordId,
)

MAX_LINE_COUNT = 2_000
MAX_QTY = 1_000_000

# The first cause that applies to the line, in this order.
AdjustmentReason = Literal["inactive", "stock", "return_limit", "price", "discount"]


class DocumentLineCreate(ApiModel):
    product_id: RecordId
    qty: int = Field(ge=1, le=MAX_QTY, strict=True)
    unit_price: InputPrice
    discount: InputAmount
    line_total: InputAmount


class DocumentCreate(ApiModel):
    """The document as the phone priced it. Its totals are ignored, since they follow from the lines."""

    id: UUID
    type: DocumentType
    outlet_id: RecordId
    visit_id: UUID | None = None
    lines: list[DocumentLineCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    updated_at: InputTimestamp


class DocumentApproval(ApiModel):
    updated_at: InputTimestamp | None = Field(default=None, description="The version that the user saw.")


class DocumentQuery(OutletRangeQuery):
    status: DocumentStatus | None = None


class LineValues(ApiModel):
    qty: int
    unit_price: Number
    discount: Number
    line_total: Number


class DocumentLineRead(LineValues):
    product_id: RecordId
    sku: str
    name: LocalizedName
    unit: str
    free_qty: int


class Adjustment(ApiModel):
    product_id: RecordId
    name: LocalizedName
    reason: AdjustmentReason
    old: LineValues
    new: LineValues | None = Field(description="Null when the line was dropped.")


class DocumentSummary(ApiModel):
    id: UUID
    type: DocumentType
    outlet_id: RecordId
    outlet_name: str
    visit_id: UUID | None
    status: DocumentStatus
    rejection_reason: RejectionReason | None
    subtotal: Number
    discount_total: Number
    total: Number
    line_count: int
    over_credit_limit: bool
    updated_at: datetime
    sent_at: datetime
    approved_at: datetime | None
    invoice_numbers: list[str]


class DocumentRead(DocumentSummary):
    lines: list[DocumentLineRead]
    adjustments: list[Adjustment]
    server_note: str | None
