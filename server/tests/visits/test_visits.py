from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from sqlmodel import delete, select, update

from karvan.visits.stops import Stop, format_stop_id
from karvan.visits.tables import RouteEntry, StopSkip, Visit
from tests.fixtures.field import build_skip_body, build_visit_body, get_error

STOP_DATE = date(2024, 3, 11)
EARLY, MIDDLE, LATE = "2024-03-11T06:00:00Z", "2024-03-11T06:30:00Z", "2024-03-11T07:00:00Z"


@pytest.fixture
def stop_id(rep, outlet, create_route_entry):
    create_route_entry(outlet, date=STOP_DATE)
    return format_stop_id(rep.id, Stop(STOP_DATE, outlet.id))


@pytest.fixture
def post_visit(rep_client):
    return lambda body: rep_client.post("/visits", json=body).raise_for_status().json()


def test_planned_visit_takes_its_outlet_from_the_stop(post_visit, stop_id, outlet):
    body = build_visit_body(stopId=stop_id, startedAt=EARLY)

    expected = {"outletId": str(outlet.id), "endedAt": None, "flagged": False, "flags": []}
    assert post_visit(body) == body | expected


def test_unplanned_visit_has_no_stop(post_visit, outlet):
    visit = post_visit(build_visit_body(outletId=str(outlet.id)))

    assert (visit["stopId"], visit["flagged"]) == (None, False)


def test_visit_without_stop_or_outlet_is_refused(rep_client):
    assert get_error(rep_client.post("/visits", json=build_visit_body())) == (422, "invalid_request")


def test_outlet_that_contradicts_the_stop_is_refused(rep_client, stop_id, create_outlet):
    body = build_visit_body(stopId=stop_id, outletId=str(create_outlet().id))

    assert get_error(rep_client.post("/visits", json=body)) == (422, "invalid_request")


@pytest.mark.parametrize("template", ["unknown", "{rep}-20240230-{outlet}", "0-20240311-{outlet}"])
def test_unknown_stop_is_not_found(rep_client, rep, outlet, template):
    body = build_visit_body(stopId=template.format(rep=rep.id, outlet=outlet.id))

    assert get_error(rep_client.post("/visits", json=body)) == (404, "not_found")


@pytest.mark.parametrize("position", [{"startLat": None, "startLng": None}, {"startLng": None}])
def test_visit_without_a_position_is_flagged(post_visit, stop_id, position):
    visit = post_visit(build_visit_body(stopId=stop_id, **position))

    assert (visit["flagged"], visit["flags"], visit["startLat"]) == (True, ["no_location"], None)


def test_visit_of_a_removed_stop_is_flagged(post_visit, stop_id, session):
    session.exec(delete(RouteEntry))

    assert post_visit(build_visit_body(stopId=stop_id))["flags"] == ["removed_stop"]


def test_visit_of_a_former_outlet_is_flagged(post_visit, stop_id, outlet, reassign_outlet):
    reassign_outlet(outlet)

    assert post_visit(build_visit_body(stopId=stop_id))["flags"] == ["former_outlet"]


def test_replayed_start_does_not_reopen_a_closed_visit(post_visit, stop_id):
    start = build_visit_body(stopId=stop_id, startedAt=EARLY)
    post_visit(start)
    post_visit(start | {"endedAt": MIDDLE})

    assert post_visit(start)["endedAt"] == MIDDLE


def test_second_close_keeps_the_first_end_time(post_visit, stop_id):
    body = build_visit_body(stopId=stop_id, startedAt=EARLY, endedAt=MIDDLE)
    post_visit(body)

    assert post_visit(body | {"endedAt": LATE})["endedAt"] == MIDDLE


def test_end_before_start_is_moved_to_the_start(post_visit, stop_id):
    assert post_visit(build_visit_body(stopId=stop_id, startedAt=LATE, endedAt=EARLY))["endedAt"] == LATE


@pytest.mark.parametrize("arrival_order", [(EARLY, LATE), (LATE, EARLY)])
def test_earlier_of_two_open_visits_is_closed_and_flagged(post_visit, stop_id, arrival_order):
    bodies = {time: build_visit_body(stopId=stop_id, startedAt=time) for time in arrival_order}
    for body in bodies.values():
        post_visit(body)

    earlier, later = post_visit(bodies[EARLY]), post_visit(bodies[LATE])

    assert (earlier["endedAt"], earlier["flags"]) == (LATE, ["auto_closed"])
    assert (later["endedAt"], later["flags"]) == (None, [])


def test_client_end_time_replaces_the_automatic_one(post_visit, stop_id):
    earlier = build_visit_body(stopId=stop_id, startedAt=EARLY)
    post_visit(earlier)
    post_visit(build_visit_body(stopId=stop_id, startedAt=LATE))

    assert post_visit(earlier | {"endedAt": MIDDLE})["endedAt"] == MIDDLE


def test_exported_automatic_end_time_is_kept(post_visit, stop_id, session):
    earlier = build_visit_body(stopId=stop_id, startedAt=EARLY)
    post_visit(earlier)
    post_visit(build_visit_body(stopId=stop_id, startedAt=LATE))
    session.exec(update(Visit).filter_by(id=earlier["id"]).values(export_batch=1))

    assert post_visit(earlier | {"endedAt": MIDDLE})["endedAt"] == LATE


def test_concurrent_starts_leave_one_visit_open(post_visit, stop_id, session):
    bodies = [build_visit_body(stopId=stop_id) for _ in range(5)]

    with ThreadPoolExecutor(10) as executor:
        list(executor.map(post_visit, bodies * 2))

    assert sorted(visit.ended_at is None for visit in session.exec(select(Visit))) == [False] * 4 + [True]


def test_visit_of_another_representative_cannot_be_closed(post_visit, stop_id, create_rep, create_rep_client):
    body = build_visit_body(stopId=stop_id, startedAt=EARLY)
    post_visit(body)

    response = create_rep_client(create_rep()).post("/visits", json=body | {"endedAt": LATE})

    assert get_error(response) == (404, "not_found")
    assert post_visit(body)["endedAt"] is None


def test_repeated_skip_is_stored_once(rep_client, stop_id, session):
    body = build_skip_body(stop_id)

    assert [rep_client.post("/stop-skips", json=body).status_code for _ in range(2)] == [204, 204]
    assert session.exec(select(StopSkip.reason)).all() == ["Closed"]


def test_skip_of_an_unassigned_outlet_is_not_found(rep_client, rep, create_rep, create_outlet):
    stop_id = format_stop_id(rep.id, Stop(STOP_DATE, create_outlet(rep=create_rep()).id))

    assert get_error(rep_client.post("/stop-skips", json=build_skip_body(stop_id))) == (404, "not_found")
