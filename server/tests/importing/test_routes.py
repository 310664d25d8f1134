import pytest

from tests.fixtures.field import build_skip_body
from tests.importing.files import OTHER_FILES

pytestmark = pytest.mark.usefixtures("company")

HEADER = "rep_id,date,weekday,outlet_id,order"


@pytest.fixture
def today(company):
    return company.get_today()


@pytest.fixture
def get_todays_stops(today, rep_client):
    return lambda: [stop for stop in rep_client.get("/sync").json()["route"] if stop["date"] == str(today)]


def test_rows_of_a_route_day_replace_only_that_day(run_import, query_rows):
    run_import(routes=OTHER_FILES["routes"])

    run_import(routes=f"{HEADER}\nR1,,1,O2,1")

    statement = "SELECT weekday, code FROM route_entry JOIN outlet ON outlet.id = outlet_id ORDER BY 1"
    assert query_rows(statement) == [(1, "O2"), (2, "O1")]


def test_dated_route_overrides_the_weekday(run_import, get_todays_stops, today, outlet):
    run_import(routes=f"{HEADER}\nR1,,{today.isoweekday()},O2,1\nR1,{today},,O1,1")

    assert [stop["outletId"] for stop in get_todays_stops()] == [str(outlet.id)]


def test_stop_keeps_its_id_and_status_when_the_order_changes(run_import, get_todays_stops, today, rep_client):
    run_import(routes=f"{HEADER}\nR1,{today},,O1,1")
    [stop] = get_todays_stops()
    rep_client.post("/stop-skips", json=build_skip_body(stop["id"])).raise_for_status()

    run_import(routes=f"{HEADER}\nR1,{today},,O2,1\nR1,{today},,O1,2")

    moved_stop = get_todays_stops()[1]
    assert (moved_stop["id"], moved_stop["status"]) == (stop["id"], "skipped")


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ("R1,,,O1,1", "exactly one of date and weekday"),
        ("R1,2027-03-15,1,O1,1", "exactly one of date and weekday"),
        ("R1,,8,O1,1", "maximum of 7"),
        ("R2,,1,O1,1", "another representative"),
        ("R1,,1,O1,1\nR1,,1,O1,2", "repeats the key"),
    ],
)
def test_invalid_stop_is_an_error(get_import_error, rows, expected):
    assert expected in get_import_error(routes=f"{HEADER}\n{rows}").cause


def test_past_stop_at_a_reassigned_outlet_is_accepted(run_import):
    assert run_import(routes=f"{HEADER}\nR2,2001-01-01,,O1,1").counts["routes"].created == 1
