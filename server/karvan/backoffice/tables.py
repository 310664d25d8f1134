from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from karvan.columns import TIMESTAMP, declare_column, declare_company_key


class ExportBatch(SQLModel, table=True):
    """A batch's number and records, stored before any of its files is written.

    The records' own `export_batch` is set together with `completed_at`, once the files are in place.
    """

    __tablename__ = "export_batch"

    company_id: str = declare_company_key(primary_key=True)
    number: int = Field(primary_key=True)
    record_ids: dict[str, list[str]] = declare_column(JSONB)  # By table name.
    created_at: datetime = declare_column(TIMESTAMP)
    completed_at: datetime | None = declare_column(TIMESTAMP, nullable=True)
