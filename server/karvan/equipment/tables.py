from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, UniqueConstraint
from sqlmodel import Field, SQLModel

from karvan.columns import (
    TIMESTAMP,
    check_one_of,
    declare_column,
    declare_company_key,
    declare_foreign_key,
    declare_identity_key,
)

EquipmentCondition = Literal["ok", "damaged", "missing"]


class Equipment(SQLModel, table=True):
    __table_args__ = (UniqueConstraint("company_id", "code"), Index(None, "outlet_id"))

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    code: str  # The back office's ID.
    outlet_id: int = declare_foreign_key("outlet")
    name: str
    serial_number: str | None = None
    active: bool = True


class EquipmentCheck(SQLModel, table=True):
    __tablename__ = "equipment_check"
    __table_args__ = (
        Index(None, "equipment_id", "taken_at"),
        Index(None, "company_id", "export_batch"),
        check_one_of("condition", EquipmentCondition),
    )

    id: UUID = Field(primary_key=True)
    company_id: str = declare_company_key()
    rep_id: int = declare_foreign_key("representative")
    outlet_id: int = declare_foreign_key("outlet")
    equipment_id: int = declare_foreign_key("equipment")
    condition: EquipmentCondition = declare_column(Text)
    taken_at: datetime = declare_column(TIMESTAMP)
    photo_path: str | None = None  # Relative to UPLOAD_DIRECTORY. Missing equipment needs no photo.
    flagged: bool = False  # The representative no longer had the outlet, or the equipment had moved.
    received_at: datetime = declare_column(TIMESTAMP)
    export_batch: int | None = None
