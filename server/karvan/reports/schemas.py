from datetime import date

from pydantic import Field

from karvan.schemas import ApiModel, Number


class MonthlyAmount(ApiModel):
    month: str = Field(description="YYYY-MM")
    amount: Number


class PeriodResults(ApiModel):
    from_date: date = Field(alias="from")
    to_date: date = Field(alias="to")
    sales: Number
    collections: Number
    visit_count: int
    order_count: int
    order_total: Number


class MonthlyReport(ApiModel):
    current: PeriodResults
    previous: PeriodResults
    sales_by_month: list[MonthlyAmount] = Field(description="The 12 months up to this one, oldest first.")
