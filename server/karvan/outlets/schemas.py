import datetime

from karvan.companies.schemas import RepresentativeRead
from karvan.schemas import ApiModel, Number, RecordId


class LastPayment(ApiModel):
    date: datetime.date
    amount: Number


class OutletBase(ApiModel):
    id: RecordId
    code: str
    owner_tax_id: str
    owner_name: str | None
    name: str
    phone: str | None
    address: str | None
    lat: float | None
    lng: float | None
    rep_id: RecordId
    balance: Number
    credit_limit: Number
    active: bool
    last_payment: LastPayment | None


class OutletRead(OutletBase):
    representative: RepresentativeRead
