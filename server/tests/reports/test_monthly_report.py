from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from karvan.documents.tables import Document
from karvan.reports.periods import get_compared_periods
from karvan.visits.tables import Visit
from tests.fixtures.clock import START_TIME

MARCH_START_IN_BAKU = datetime(2027, 2, 28, 20, tzinfo=UTC)


@pytest.fixture
def get_report(rep_client):
    return lambda **parameters: rep_client.get("/reports/monthly", params=parameters).json()


@pytest.fixture
def insert_field_row(insert_row, outlet):
    def insert(table, **columns):
        defaults = {
            "id": uuid4(),
            "company_id": outlet.company_id,
            "outlet_id": outlet.id,
            "rep_id": outlet.rep_id,
        }
        insert_row(table(**defaults | columns))

    return insert


@pytest.fixture
def create_visit(insert_field_row):
    def create(started_at=START_TIME, *, ended_at=START_TIME, **columns):
        insert_field_row(Visit, started_at=started_at, ended_at=ended_at, received_at=START_TIME, **columns)

    return create


@pytest.fixture
def create_document(insert_field_row):
    def create(total, *, type="order", approved_at=START_TIME, **columns):
        sent_at = (approved_at or START_TIME) - timedelta(hours=1)
        columns |= {"subtotal": Decimal(total), "discount_total": 0, "total": Decimal(total), "line_count": 1}
        columns |= {"sent_at": sent_at, "updated_at": sent_at, "approved_at": approved_at}
        insert_field_row(Document, type=type, status="approved" if approved_at else "confirmed", **columns)

    return create


@pytest.mark.parametrize(
    ("month_start", "today", "expected_dates"),
    [
        ("2027-03-01", "2027-03-15", ["2027-03-01", "2027-03-15", "2027-02-01", "2027-02-15"]),
        ("2027-03-01", "2027-03-30", ["2027-03-01", "2027-03-30", "2027-02-01", "2027-02-28"]),
        ("2027-01-01", "2027-01-01", ["2027-01-01", "2027-01-01", "2026-12-01", "2026-12-01"]),
        ("2027-02-01", "2027-03-15", ["2027-02-01", "2027-02-28", "2027-01-01", "2027-01-31"]),
    ],
)
def test_only_the_current_month_is_compared_by_same_days(month_start, today, expected_dates):
    current, previous = get_compared_periods(date.fromisoformat(month_start), today=date.fromisoformat(today))

    assert [str(day) for day in (*current, *previous)] == expected_dates


@pytest.mark.parametrize(("hour", "expected_date"), [(19, "2027-03-31"), (20, "2027-04-01")])
def test_today_is_the_day_in_the_company_zone(time_machine, get_report, hour, expected_date):
    time_machine.move_to(datetime(2027, 3, 31, hour, tzinfo=UTC))

    assert get_report()["current"]["to"] == expected_date


def test_sales_are_invoices_less_credit_notes(outlet, create_invoice, get_report):
    create_invoice(outlet, "100.00")
    create_invoice(outlet, "15.50", type="credit_note")
    create_invoice(outlet, "7.00", cancelled=True)

    assert get_report()["current"]["sales"] == 84.5


def test_sales_stay_with_the_rep_of_the_first_import(
    rep, create_rep, create_outlet, create_invoice, get_report
):
    create_invoice(create_outlet(rep=create_rep()), "100.00", rep_id=rep.id)

    assert get_report()["current"]["sales"] == 100


def test_previous_sales_end_on_the_same_day(outlet, create_invoice, get_report):
    create_invoice(outlet, "10.00", date=date(2027, 2, 15))
    create_invoice(outlet, "20.00", date=date(2027, 2, 16))

    assert get_report()["previous"]["sales"] == 10


def test_chart_has_twelve_whole_months_up_to_the_requested_one(outlet, create_invoice, get_report):
    for day in (date(2026, 2, 28), date(2026, 3, 1), date(2026, 3, 31), date(2027, 2, 28), date(2027, 3, 1)):
        create_invoice(outlet, "10.00", date=day)

    months = get_report(month="2027-02")["salesByMonth"]

    assert (months[0]["month"], months[-1]["month"]) == ("2026-03", "2027-02")
    assert [month["amount"] for month in months] == [20, *[0] * 10, 10]


def test_collections_are_field_payments_that_are_not_cancelled(rep, outlet, create_payment, get_report):
    create_payment(outlet, "50.00", field_id=uuid4(), rep_id=rep.id)
    create_payment(outlet, "6.00", field_id=uuid4(), rep_id=rep.id, cancelled=True)
    create_payment(outlet, "7.00")

    assert get_report()["current"]["collections"] == 50


def test_only_closed_visits_count(create_visit, get_report):
    create_visit()
    create_visit(ended_at=None)

    assert get_report()["current"]["visitCount"] == 1


def test_only_approved_orders_count(create_document, get_report):
    create_document("18.00")
    create_document("45.00")
    create_document("5.00", approved_at=None)
    create_document("6.00", type="return")

    results = get_report()["current"]

    assert (results["orderCount"], results["orderTotal"]) == (2, 63)


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
def test_month_ends_at_midnight_in_the_company_zone(
    create_visit, create_document, get_report, offset_seconds, expected_count
):
    timestamp = MARCH_START_IN_BAKU + timedelta(seconds=offset_seconds)
    create_visit(timestamp)
    create_document("1.00", approved_at=timestamp)

    results = get_report(month="2027-02")["current"]

    assert (results["visitCount"], results["orderCount"]) == (expected_count, expected_count)


def test_results_of_another_rep_are_left_out(
    outlet, create_rep, create_invoice, create_payment, create_visit, create_document, get_report
):
    empty_report = get_report()
    other_rep = create_rep()
    create_invoice(outlet, "1.00", rep_id=other_rep.id)
    create_payment(outlet, "1.00", field_id=uuid4(), rep_id=other_rep.id)
    create_visit(rep_id=other_rep.id)
    create_document("1.00", rep_id=other_rep.id)

    assert get_report() == empty_report


@pytest.mark.parametrize("month", ["2027-13", "2027-3", "0000-01", "9999-12", "٢٠٢٧-٠٣", "2027-03\n", ""])
def test_invalid_month_is_refused(get_report, month):
    assert get_report(month=month)["code"] == "invalid_request"
