import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from karvan.schemas import ApiModel, InputNote, InputText, InputTimestamp, RecordId
from karvan.visits.tables import VisitFlag

StopStatus = Literal["planned", "in_visit", "done", "skipped"]


class RouteStopRead(ApiModel):
    id: str
    rep_id: RecordId
    date: datetime.date
    outlet_id: RecordId
    order: int
    status: StopStatus
    skip_reason: str | None


class VisitWrite(ApiModel):
    """Starts a visit, or closes it when `endedAt` is set. An unplanned visit has no `stopId`."""

    id: UUID
    stop_id: InputText | None = None
    outlet_id: RecordId | None = None
    started_at: InputTimestamp
    ended_at: InputTimestamp | None = None
    start_lat: float | None = Field(default=None, ge=-90, le=90)
    start_lng: float | None = Field(default=None, ge=-180, le=180)


class VisitRead(ApiModel):
    id: UUID
    stop_id: str | None
    outlet_id: RecordId
    started_at: datetime.datetime
    ended_at: datetime.datetime | None
    start_lat: float | None
    start_lng: float | None
    flagged: bool
    flags: list[VisitFlag]


class StopSkipCreate(ApiModel):
    id: UUID
    stop_id: InputText
    reason: InputNote = Field(min_length=1)
    skipped_at: InputTimestamp
