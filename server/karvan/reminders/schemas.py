from datetime import date

from karvan.schemas import ApiModel, LocalizedName, Number, RecordId


class ReminderRead(ApiModel):
    product_id: RecordId
    owner_tax_id: str
    sku: str
    name: LocalizedName
    unit: str
    avg_interval_days: float
    last_date: date
    last_qty: Number
    next_date: date
