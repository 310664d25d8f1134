import datetime

from pydantic import Field

from karvan.ledger.tables import LedgerEntryType
from karvan.schemas import ApiModel, Number, OutletRangeQuery, Page, PageQuery, RecordId


class LedgerQuery(OutletRangeQuery):
    type: LedgerEntryType | None = Field(default=None, description="Filters the items, not the balances.")


class LedgerEntryRead(ApiModel):
    id: RecordId
    outlet_id: RecordId
    outlet_name: str
    date: datetime.date
    type: LedgerEntryType
    amount: Number = Field(description="Positive, except that an adjustment carries its sign.")
    running_balance: Number = Field(description="The outlet's balance after this entry.")
    invoice_id: RecordId | None
    reference: str = Field(description="The invoice number, receipt number or back-office reference.")
    note: str
    is_cash: bool = Field(description="Collected by a representative.")


class LedgerPage(Page[LedgerEntryRead]):
    opening_balance: Number
    closing_balance: Number


class DueItemQuery(PageQuery):
    outlet_id: RecordId | None = None
    paid: bool | None = None


class DueItemRead(ApiModel):
    id: RecordId
    outlet_id: RecordId
    invoice_id: RecordId | None = Field(description="Null for an adjustment.")
    invoice_number: str | None
    due_date: datetime.date
    amount: Number
    remaining_amount: Number
    paid: bool
