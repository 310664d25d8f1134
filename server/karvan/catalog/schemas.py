from datetime import date

from pydantic import Field

from karvan.catalog.tables import PromotionType
from karvan.schemas import ApiModel, LocalizedName, Number, RecordId


class ProductRead(ApiModel):
    id: RecordId
    sku: str
    name: LocalizedName
    unit: str
    units_per_case: int
    category: str | None
    price: Number
    stock_hint: int
    active: bool


class PriceListRead(ApiModel):
    name: str
    prices: dict[str, Number] = Field(description="By product id.")


class PromotionRead(ApiModel):
    id: RecordId
    product_ids: list[RecordId]
    type: PromotionType
    value: Number
    buy_qty: int | None
    free_qty: int | None
    starts_at: date
    ends_at: date
