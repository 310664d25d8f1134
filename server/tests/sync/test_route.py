from datetime import date

import pytest
from sqlmodel import delete

from karvan.visits.tables import RouteEntry
from tests.fixtures.field import build_payment_body, build_skip_body, build_visit_body

TODAY = date(2027, 3, 15)
MONDAY = 1


@pytest.fixture
def list_stops(get_sync_data):
    return lambda *fields: [tuple(stop[field] for field in fields) for stop in get_sync_data()["route"]]


@pytest.fixture
def stop_id(outlet, create_route_entry, get_sync_data):
    create_route_entry(outlet, date=TODAY)
    return get_sync_data()["route"][0]["id"]


def test_weekly_route_covers_today_and_the_next_7_days(outlet, create_route_entry, list_stops):
    create_route_entry(outlet, weekday=MONDAY)

    assert list_stops("date", "status") == [("2027-03-15", "planned"), ("2027-03-22", "planned")]


def test_dated_route_overrides_the_weekday(outlet, create_outlet, create_route_entry, list_stops):
    dated = create_outlet()
    create_route_entry(outlet, weekday=MONDAY)
    create_route_entry(dated, date=TODAY)

    assert list_stops("date", "outletId") == [("2027-03-15", str(dated.id)), ("2027-03-22", str(outlet.id))]


def test_stops_are_in_route_order(create_outlet, create_route_entry, list_stops):
    for position in (3, 1, 2):
        create_route_entry(create_outlet(), date=TODAY, position=position)

    assert list_stops("order") == [(1,), (2,), (3,)]


def test_stop_of_an_inactive_outlet_is_left_out(stop_id, outlet, update_row, list_stops):
    update_row(outlet, active=False)

    assert list_stops("id") == []


def test_stop_of_a_reassigned_outlet_is_left_out(stop_id, outlet, reassign_outlet, list_stops):
    reassign_outlet(outlet)

    assert list_stops("id") == []


def test_open_visit_sets_its_stop_to_in_visit(rep_client, stop_id, list_stops):
    rep_client.post("/visits", json=build_visit_body(stopId=stop_id))

    assert list_stops("status") == [("in_visit",)]


def test_skipped_stop_has_its_reason(rep_client, stop_id, list_stops):
    rep_client.post("/stop-skips", json=build_skip_body(stop_id))

    assert list_stops("status", "skipReason") == [("skipped", "Closed")]


def test_closed_visit_overrides_a_skip(rep_client, stop_id, list_stops):
    rep_client.post("/visits", json=build_visit_body(stopId=stop_id, endedAt="2027-03-15T09:00:00Z"))
    rep_client.post("/stop-skips", json=build_skip_body(stop_id))

    assert list_stops("status", "skipReason") == [("done", None)]


def test_stop_keeps_id_and_status_when_the_route_is_replaced(
    rep_client, stop_id, outlet, session, create_route_entry, list_stops
):
    rep_client.post("/stop-skips", json=build_skip_body(stop_id))
    session.exec(delete(RouteEntry))
    create_route_entry(outlet, date=TODAY, position=9)

    assert list_stops("id", "status") == [(stop_id, "skipped")]


def test_activity_has_todays_visits_and_an_older_open_one(rep_client, outlet, get_sync_data):
    times = [
        {"startedAt": "2027-03-13T08:00:00Z"},
        {"startedAt": "2027-03-14T19:59:00Z", "endedAt": "2027-03-14T20:00:00Z"},
        {"startedAt": "2027-03-14T20:00:00Z", "endedAt": "2027-03-14T20:10:00Z"},
    ]
    for fields in times:
        rep_client.post("/visits", json=build_visit_body(outletId=str(outlet.id), **fields))

    expected = ["2027-03-13T08:00:00Z", "2027-03-14T20:00:00Z"]
    assert [visit["startedAt"] for visit in get_sync_data()["visits"]] == expected


def test_activity_has_only_todays_field_cash(rep_client, outlet, create_payment, get_sync_data):
    create_payment(outlet, "1.00")
    rep_client.post("/payments", json=build_payment_body(outlet, createdAt="2027-03-14T08:00:00Z"))
    todays_payment = rep_client.post("/payments", json=build_payment_body(outlet)).json()

    assert get_sync_data()["payments"] == [todays_payment]
