import datetime
from typing import Literal

from pydantic import Field

from karvan.invoices.tables import InvoiceType
from karvan.schemas import ApiModel, InputText, LocalizedName, Number, OutletRangeQuery, RecordId

InvoiceStatus = Literal["open", "partly_paid", "paid"]


class InvoiceQuery(OutletRangeQuery):
    query: InputText = Field(default="", description="Part of the number, or of a product's name or SKU.")
    type: InvoiceType = "invoice"


class InvoiceBase(ApiModel):
    id: RecordId
    type: InvoiceType
    number: str
    outlet_id: RecordId
    outlet_name: str
    date: datetime.date
    due_date: datetime.date
    total: Number
    vat: Number
    status: InvoiceStatus
    remaining_amount: Number


class InvoiceSummary(InvoiceBase):
    line_count: int
    product_names: list[LocalizedName] = Field(description="Of the first two lines that match the query.")


class InvoiceLineRead(ApiModel):
    product_id: RecordId
    sku: str
    name: str = Field(description="As invoiced.")
    product_name: LocalizedName
    qty: Number
    unit: str
    price: Number
    discount: Number
    line_total: Number
    vat_rate: Number
    vat: Number


class InvoiceRead(InvoiceBase):
    owner_tax_id: str
    outlet_address: str | None
    subtotal: Number
    discount_total: Number
    lines: list[InvoiceLineRead]
