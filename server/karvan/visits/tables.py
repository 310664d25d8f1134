import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from karvan.columns import (
    TIMESTAMP,
    declare_column,
    declare_company_key,
    declare_foreign_key,
    declare_identity_key,
)

VisitFlag = Literal["no_location", "auto_closed", "former_outlet", "removed_stop"]


class RouteEntry(SQLModel, table=True):
    """One outlet on a representative's route, for one date or for every week."""

    __tablename__ = "route_entry"
    __table_args__ = (
        UniqueConstraint("rep_id", "date", "outlet_id"),
        UniqueConstraint("rep_id", "weekday", "outlet_id"),
        CheckConstraint("num_nonnulls(date, weekday) = 1", name="date_or_weekday"),
        CheckConstraint("weekday BETWEEN 1 AND 7", name="weekday"),
    )

    id: int = declare_identity_key()
    rep_id: int = declare_foreign_key("representative")
    date: datetime.date | None = None
    weekday: int | None = None  # 1 is Monday.
    outlet_id: int = declare_foreign_key("outlet")
    position: int


class Visit(SQLModel, table=True):
    __table_args__ = (
        Index(None, "rep_id", "started_at"),
        Index(None, "rep_id", "stop_date"),
        Index(None, "rep_id", unique=True, postgresql_where=text("ended_at IS NULL")),
        Index(None, "company_id", "export_batch"),
    )

    id: UUID = Field(primary_key=True)
    company_id: str = declare_company_key()
    rep_id: int = declare_foreign_key("representative")
    outlet_id: int = declare_foreign_key("outlet")
    stop_date: datetime.date | None = None  # NULL for an unplanned visit.
    started_at: datetime.datetime = declare_column(TIMESTAMP)
    ended_at: datetime.datetime | None = declare_column(TIMESTAMP, nullable=True)
    start_lat: float | None = None
    start_lng: float | None = None
    flags: list[VisitFlag] = declare_column(ARRAY(Text), default_factory=list)
    received_at: datetime.datetime = declare_column(TIMESTAMP)
    export_batch: int | None = None


class StopSkip(SQLModel, table=True):
    __tablename__ = "stop_skip"
    __table_args__ = (Index(None, "rep_id", "stop_date"), Index(None, "company_id", "export_batch"))

    id: UUID = Field(primary_key=True)
    company_id: str = declare_company_key()
    rep_id: int = declare_foreign_key("representative")
    outlet_id: int = declare_foreign_key("outlet")
    stop_date: datetime.date
    reason: str
    skipped_at: datetime.datetime = declare_column(TIMESTAMP)
    export_batch: int | None = None
