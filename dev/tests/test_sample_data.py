"""The sample data as users see it, through the importer and the real API."""

from collections import Counter
from datetime import date, timedelta

import pytest
from dev.database import prepare_database
from dev.logins import LOGINS
from dev.sample_data.outlets import build_chain_patterns
from fastapi.testclient import TestClient
from server.tests.fixtures.database import JWT_SECRET, create_temporary_database
from sqlmodel import Session

from karvan.app import create_app
from karvan.auth import passwords
from karvan.companies.tables import Company
from karvan.schemas import LANGUAGES
from karvan.settings import ServerSettings


@pytest.fixture(scope="module")
def client():
    with create_temporary_database() as database_url, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)
        prepare_database()
        with TestClient(create_app(ServerSettings(jwt_secret=JWT_SECRET, smtp_url=None))) as client:
            yield client


@pytest.fixture(scope="module", params=LOGINS)
def logins(request):
    return LOGINS[request.param]


@pytest.fixture(scope="module")
def today(client, logins):
    with Session(client.app.state.engine) as session:
        return session.get(Company, logins.company_id).get_today().isoformat()


@pytest.fixture(scope="module")
def sync_data(client, logins):
    return get_json_as(client, logins.rep, "/sync")


def get_json_as(client, credentials, path):
    token = client.post("/auth/login", json=credentials.model_dump()).json()["token"]
    return client.get(path, headers={"Authorization": f"Bearer {token}"}).raise_for_status().json()


def get_first_outlet(sync_data):
    return next(customer for customer in sync_data["customers"] if customer["code"] == "C001")


def test_owner_has_three_outlets_served_by_two_representatives(client, logins):
    outlets = get_json_as(client, logins.owner, "/outlets")["items"]

    assert sorted(Counter(outlet["repId"] for outlet in outlets).values()) == [1, 2]


def test_owner_has_one_overdue_item_that_is_partly_paid(client, logins, today):
    due_items = get_json_as(client, logins.owner, "/due-items?paid=false")["items"]

    [overdue_item] = [item for item in due_items if item["dueDate"] < today]
    assert 0 < overdue_item["remainingAmount"] < overdue_item["amount"]


def test_owner_has_ten_reminders(client, logins):
    assert len(get_json_as(client, logins.owner, "/reminders")["items"]) == 10


def test_other_representative_has_a_route(client, logins):
    assert get_json_as(client, logins.other_rep, "/sync")["route"] != []


def test_catalog_has_150_products_named_in_every_language(sync_data):
    names = [product["name"] for product in sync_data["catalog"]]

    assert sum(set(name) >= set(LANGUAGES) for name in names) >= 150


def test_both_kinds_of_promotion_are_current(sync_data, today):
    promotions = [item for item in sync_data["promotions"] if item["startsAt"] <= today <= item["endsAt"]]

    assert {promotion["type"] for promotion in promotions} == {"percent", "buyXgetY"}


def test_route_has_8_to_12_stops_every_day(sync_data):
    stop_counts = Counter(stop["date"] for stop in sync_data["route"])

    assert len(stop_counts) == 8
    assert set(stop_counts.values()) <= set(range(8, 13))


def test_route_starts_at_the_first_outlet_every_day(sync_data):
    outlet_ids = {stop["outletId"] for stop in sync_data["route"] if stop["order"] == 1}

    assert outlet_ids == {get_first_outlet(sync_data)["id"]}


def test_first_outlet_has_a_usual_order_of_ten_lines_or_more(sync_data):
    assert len(get_first_outlet(sync_data)["usualOrder"]) >= 10


def test_previous_month_has_collections_visits_and_orders(client, logins, today):
    month = date.fromisoformat(today).replace(day=1) - timedelta(1)

    results = get_json_as(client, logins.rep, f"/reports/monthly?month={month:%Y-%m}")["current"]

    assert min(results["collections"], results["visitCount"], results["orderCount"]) > 0


def test_today_has_no_visits_or_cash(sync_data):
    assert sync_data["visits"] == sync_data["payments"] == []


def test_owner_has_recent_orders_that_are_all_invoiced(client, logins):
    orders = get_json_as(client, logins.owner, "/documents")["items"]

    assert {len(order["invoiceNumbers"]) for order in orders} == {1}


def test_second_run_keeps_the_sample_data(client, capsys):
    prepare_database()

    assert capsys.readouterr().out == "Kept the existing sample data.\n"


@pytest.mark.parametrize("first_weekday", [1, 6])
@pytest.mark.parametrize("today", [date(2027, 3, day) for day in range(1, 8)])
def test_second_outlet_has_an_item_due_this_week_on_any_day(today, first_weekday):
    pattern = build_chain_patterns(today, first_weekday)[1]
    next_week_start = today + timedelta((first_weekday - today.isoweekday()) % 7 or 7)

    ages_in_days = range(pattern.days_since_invoice, 60, pattern.interval_days)
    due_dates = [today + timedelta(pattern.term_days - age) for age in ages_in_days]

    assert any(today <= due_date < next_week_start for due_date in due_dates)
