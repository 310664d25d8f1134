"""Starts and closes visits, and skips stops."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import or_
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.errors import InvalidInputError, NotFoundError
from karvan.idempotency import insert_once
from karvan.outlets.scope import get_current_or_former_outlet
from karvan.sql import acquire_advisory_lock
from karvan.visits.schemas import StopSkipCreate, VisitRead, VisitWrite
from karvan.visits.stops import Stop, format_stop_id, get_stop_positions, parse_stop_id
from karvan.visits.tables import StopSkip, Visit, VisitFlag


def record_visit(session: Session, *, rep: Caller, visit: VisitWrite) -> VisitRead:
    # Serializes the representative's visit writes, so that at most one visit is left open.
    acquire_advisory_lock(session, namespace="visits", key=str(rep.rep_id))

    stored = session.get(Visit, visit.id, with_for_update=True)
    if stored is None:
        new_visit = _build_visit(session, rep=rep, visit=visit)
        if new_visit.ended_at is None:
            _close_earlier_visit(session, new_visit=new_visit)
        stored, _ = insert_once(session, row=new_visit)
    elif stored.rep_id != rep.rep_id:
        raise NotFoundError("visit", visit.id)
    elif visit.ended_at is not None and _can_set_end_time(stored):
        _set_end_time(stored, visit.ended_at)
    return _build_visit_read(stored)


def record_stop_skip(session: Session, *, rep: Caller, skip: StopSkipCreate) -> None:
    stop = parse_stop_id(skip.stop_id, rep=rep)
    outlet = get_current_or_former_outlet(session, rep=rep, outlet_id=stop.outlet_id)
    row = StopSkip(
        id=skip.id,
        company_id=rep.company.id,
        rep_id=rep.rep_id,
        outlet_id=outlet.id,
        stop_date=stop.date,
        reason=skip.reason,
        skipped_at=skip.skipped_at,
    )
    insert_once(session, row=row)


def list_current_visits(session: Session, *, rep: Caller) -> list[VisitRead]:
    """List today's visits, and the open one of any day."""
    day_start = rep.company.get_day_start(rep.company.get_today())
    started_at = col(Visit.started_at)
    started_today = (started_at >= day_start) & (started_at < day_start + timedelta(days=1))
    visits = session.exec(
        select(Visit)
        .where(Visit.rep_id == rep.rep_id, or_(started_today, col(Visit.ended_at).is_(None)))
        .order_by(started_at, col(Visit.id))
    )
    return [_build_visit_read(visit) for visit in visits]


def _build_visit(session: Session, *, rep: Caller, visit: VisitWrite) -> Visit:
    stop = None if visit.stop_id is None else parse_stop_id(visit.stop_id, rep=rep)
    outlet = get_current_or_former_outlet(session, rep=rep, outlet_id=_resolve_outlet_id(visit, stop))
    has_location = visit.start_lat is not None and visit.start_lng is not None

    flags: list[VisitFlag] = [] if has_location else ["no_location"]
    if outlet.rep_id != rep.rep_id:
        flags.append("former_outlet")
    elif stop and stop not in get_stop_positions(session, rep=rep, dates=[stop.date]):
        flags.append("removed_stop")

    row = Visit(
        id=visit.id,
        company_id=rep.company.id,
        rep_id=rep.rep_id,
        outlet_id=outlet.id,
        stop_date=stop.date if stop else None,
        started_at=visit.started_at,
        start_lat=visit.start_lat if has_location else None,
        start_lng=visit.start_lng if has_location else None,
        flags=flags,
        received_at=datetime.now(UTC),
    )
    if visit.ended_at is not None:
        _set_end_time(row, visit.ended_at)
    return row


def _resolve_outlet_id(visit: VisitWrite, stop: Stop | None) -> int:
    if stop is None:
        if visit.outlet_id is None:
            raise InvalidInputError("invalid_request", "a new visit needs stopId or outletId")
        return visit.outlet_id
    if visit.outlet_id not in (None, stop.outlet_id):
        detail = f"outletId={visit.outlet_id} is not the outlet of stopId={visit.stop_id}"
        raise InvalidInputError("invalid_request", detail)
    return stop.outlet_id


def _close_earlier_visit(session: Session, *, new_visit: Visit) -> None:
    """If another visit is open, close the earlier of the two at the start of the later."""
    open_visit = session.exec(
        select(Visit).where(Visit.rep_id == new_visit.rep_id, col(Visit.ended_at).is_(None))
    ).first()
    if open_visit is not None:
        earlier, later = sorted([open_visit, new_visit], key=lambda visit: visit.started_at)
        earlier.ended_at = later.started_at
        earlier.flags = [*earlier.flags, "auto_closed"]
        session.flush()


def _can_set_end_time(visit: Visit) -> bool:
    # The phone's end time replaces the server's estimate, unless an export batch already holds that.
    return visit.ended_at is None or ("auto_closed" in visit.flags and visit.export_batch is None)


def _set_end_time(visit: Visit, ended_at: datetime) -> None:
    # The phone's clock may have been set back during the visit.
    visit.ended_at = max(ended_at, visit.started_at).astimezone(UTC)


def _build_visit_read(visit: Visit) -> VisitRead:
    stop_id = visit.stop_date and format_stop_id(visit.rep_id, Stop(visit.stop_date, visit.outlet_id))
    return VisitRead(**visit.model_dump(), stop_id=stop_id, flagged=bool(visit.flags))
