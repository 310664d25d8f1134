from pydantic import Field

from karvan.catalog.schemas import PriceListRead, ProductRead, PromotionRead
from karvan.documents.schemas import DocumentSummary
from karvan.equipment.schemas import EquipmentRead
from karvan.ledger.schemas import DueItemRead
from karvan.outlets.schemas import OutletBase
from karvan.payments.schemas import PaymentRead
from karvan.reports.schemas import MonthlyAmount
from karvan.schemas import ApiModel, Number
from karvan.visits.schemas import RouteStopRead, VisitRead


class CustomerRead(OutletBase):
    price_list: str | None
    due_items: list[DueItemRead] = Field(description="Unpaid, earliest first.")
    monthly_purchases: list[MonthlyAmount] = Field(description="The last 12 months, without empty ones.")
    usual_order: list[tuple[str, int]] = Field(description="[productId, qty], most regular first.")
    returnables: dict[str, tuple[int, Number]] = Field(
        description="productId: [qty, value paid for that qty]."
    )
    equipment: list[EquipmentRead]
    recorded_receipts: list[str] = Field(
        description="Receipt numbers of the recent payments that `balance` already accounts for."
    )


class SyncData(ApiModel):
    """Everything that a representative needs offline."""

    catalog: list[ProductRead] = Field(default=[])
    stock: dict[str, int] = Field(default={}, description="By product id. Newer than a stored `stockHint`.")
    price_lists: list[PriceListRead] = Field(default=[])
    promotions: list[PromotionRead] = Field(default=[], description="Current and future ones.")
    customers: list[CustomerRead] = Field(default=[])
    route: list[RouteStopRead] = Field(default=[], description="Today and the next 7 days.")
    visits: list[VisitRead] = Field(default=[], description="Today's, and an open one of any day.")
    payments: list[PaymentRead] = Field(default=[], description="The cash that the caller recorded today.")
    documents: list[DocumentSummary] = Field(default=[], description="The caller's, of the last 14 days.")


class SyncPartVersion(ApiModel):
    key: str = Field(
        description="KIND or KIND-INDEX-COUNT. "
        "KIND is catalog, stock, prices, promotions, customers, route or activity."
    )
    version: str


class SyncManifest(ApiModel):
    parts: list[SyncPartVersion]


class SyncPart(SyncPartVersion):
    """A slice of SyncData. Concatenating the arrays of all parts gives the whole."""

    data: SyncData
