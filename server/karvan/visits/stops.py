"""Route stops. They are derived from the route's entries, so their ids survive an import."""

import datetime
import re
from collections.abc import Sequence
from contextlib import suppress
from typing import NamedTuple

from sqlalchemy import and_, or_
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.errors import NotFoundError
from karvan.outlets.scope import filter_readable_outlets
from karvan.outlets.tables import Outlet
from karvan.visits.schemas import RouteStopRead, StopStatus
from karvan.visits.tables import RouteEntry, StopSkip, Visit

UPCOMING_DAY_COUNT = 7

_STOP_ID = re.compile(r"(?P<rep_id>[0-9]{1,18})-(?P<date>[0-9]{8})-(?P<outlet_id>[0-9]{1,18})")


class Stop(NamedTuple):
    date: datetime.date
    outlet_id: int


def format_stop_id(rep_id: int, stop: Stop) -> str:
    return f"{rep_id}-{stop.date.isoformat().replace('-', '')}-{stop.outlet_id}"


def parse_stop_id(stop_id: str, *, rep: Caller) -> Stop:
    match = _STOP_ID.fullmatch(stop_id)
    if match and int(match["rep_id"]) == rep.rep_id:
        with suppress(ValueError):
            return Stop(datetime.date.fromisoformat(match["date"]), int(match["outlet_id"]))
    raise NotFoundError("stop", stop_id)


def get_stop_positions(session: Session, *, rep: Caller, dates: Sequence[datetime.date]) -> dict[Stop, int]:
    """Return the stops on `dates` in route order. A dated route overrides its weekday's."""
    entries = session.connection().execute(
        select(
            col(RouteEntry.date),
            col(RouteEntry.weekday),
            col(RouteEntry.outlet_id),
            col(RouteEntry.position),
        )
        .add_columns(and_(col(Outlet.active), filter_readable_outlets(rep)))
        .join(Outlet)
        .where(
            col(RouteEntry.rep_id) == rep.rep_id,
            or_(
                col(RouteEntry.date).in_(dates),
                col(RouteEntry.weekday).in_({date.isoweekday() for date in dates}),
            ),
        )
        .order_by(col(RouteEntry.position), col(RouteEntry.outlet_id))
    )
    routes: dict[datetime.date | int, list[tuple[int, int]]] = {}
    for entry_date, weekday, outlet_id, position, is_served in entries:
        # A dated route overrides the weekday's even when none of its outlets is still served.
        route = routes.setdefault(entry_date or weekday, [])
        if is_served:
            route.append((outlet_id, position))
    return {
        Stop(date, outlet_id): position
        for date in dates
        for outlet_id, position in routes.get(date, routes.get(date.isoweekday(), []))
    }


def list_upcoming_stops(session: Session, *, rep: Caller) -> list[RouteStopRead]:
    today = rep.company.get_today()
    dates = [today + datetime.timedelta(offset) for offset in range(UPCOMING_DAY_COUNT + 1)]
    visit_statuses = _get_visit_statuses(session, rep=rep, from_date=today)
    skip_reasons = _get_skip_reasons(session, rep=rep, from_date=today)

    stops = []
    for stop, position in get_stop_positions(session, rep=rep, dates=dates).items():
        status = visit_statuses.get(stop, "skipped" if stop in skip_reasons else "planned")
        stops.append(
            RouteStopRead(
                id=format_stop_id(rep.rep_id, stop),
                rep_id=rep.rep_id,
                date=stop.date,
                outlet_id=stop.outlet_id,
                order=position,
                status=status,
                skip_reason=skip_reasons[stop] if status == "skipped" else None,
            )
        )
    return stops


def _get_visit_statuses(session: Session, *, rep: Caller, from_date: datetime.date) -> dict[Stop, StopStatus]:
    # An open visit sorts last, so it wins over a closed visit of the same stop.
    visits = session.exec(
        select(col(Visit.stop_date), Visit.outlet_id, col(Visit.ended_at))
        .where(Visit.rep_id == rep.rep_id, col(Visit.stop_date) >= from_date)
        .order_by(col(Visit.ended_at).nulls_last())
    )
    return {
        Stop(date, outlet_id): "done" if ended_at else "in_visit"
        for date, outlet_id, ended_at in visits
        if date is not None
    }


def _get_skip_reasons(session: Session, *, rep: Caller, from_date: datetime.date) -> dict[Stop, str]:
    skips = session.exec(
        select(col(StopSkip.stop_date), StopSkip.outlet_id, StopSkip.reason)
        .where(StopSkip.rep_id == rep.rep_id, StopSkip.stop_date >= from_date)
        .order_by(col(StopSkip.skipped_at), col(StopSkip.id))
    )
    return {Stop(date, outlet_id): reason for date, outlet_id, reason in skips}
