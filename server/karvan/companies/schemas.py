from datetime import datetime, timedelta

from pydantic import Field

from karvan.companies.tables import Company, Country
from karvan.schemas import ApiModel, Number, RecordId

MONDAY = 1
SATURDAY = 6


class CompanyRead(ApiModel):
    id: str
    name: str
    country: Country
    currency: str
    vat_rate: Number
    tax_id: str | None
    address: str | None
    utc_offset_minutes: int = Field(description="Lets a phone find the company's day without zone data.")
    first_weekday: int = Field(description="1 is Monday.")


class RepresentativeRead(ApiModel):
    id: RecordId
    name: str
    phone: str


def build_company_read(company: Company) -> CompanyRead:
    utc_offset = datetime.now(company.time_zone).utcoffset() or timedelta()
    return CompanyRead(
        **company.model_dump(),
        utc_offset_minutes=utc_offset // timedelta(minutes=1),
        first_weekday=SATURDAY if company.country == "IQ" else MONDAY,
    )
