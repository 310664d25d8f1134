from datetime import datetime
from uuid import UUID

from pydantic import Field

from karvan.schemas import ApiModel, InputAmount, InputNote, InputTimestamp, Number, RecordId


class PaymentCreate(ApiModel):
    id: UUID
    outlet_id: RecordId
    visit_id: UUID | None = None
    amount: InputAmount = Field(gt=0)
    note: InputNote = ""
    created_at: InputTimestamp


class PaymentRead(ApiModel):
    id: UUID
    outlet_id: RecordId
    visit_id: UUID | None
    amount: Number
    note: str
    created_at: datetime
    receipt_number: str
    flagged: bool
