from datetime import datetime
from uuid import UUID

from fastapi import UploadFile

from karvan.equipment.tables import EquipmentCondition
from karvan.schemas import ApiModel, InputTimestamp, RecordId


class EquipmentCheckCreate(ApiModel):
    """`photo` may be left out only when the condition is `missing`."""

    id: UUID
    equipment_id: RecordId
    outlet_id: RecordId
    condition: EquipmentCondition
    taken_at: InputTimestamp
    photo: UploadFile | None = None


class EquipmentCheckRead(ApiModel):
    id: UUID
    equipment_id: RecordId
    outlet_id: RecordId
    condition: EquipmentCondition
    taken_at: datetime
    remote_url: str | None
    flagged: bool


class EquipmentRead(ApiModel):
    id: RecordId
    name: str
    serial_number: str | None
    last_check: EquipmentCheckRead | None
