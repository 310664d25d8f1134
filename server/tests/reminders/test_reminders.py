from datetime import UTC, date, datetime, timedelta

import pytest

TODAY = date(2027, 3, 31)


@pytest.fixture(autouse=True)
def _start_on_last_day_of_march(time_machine):
    time_machine.move_to("2027-03-31T12:00:00Z", tick=False)


@pytest.fixture
def product(create_product):
    return create_product()


@pytest.fixture
def create_purchases(outlet, create_invoice):
    def create(product, days_ago, *, outlet=outlet, qty=1, price="1.00", **columns):
        for day_count in days_ago:
            create_invoice(
                outlet, lines=[(product, qty, price)], date=TODAY - timedelta(day_count), **columns
            )

    return create


@pytest.fixture
def list_reminders(owner_client):
    return lambda field: [item[field] for item in owner_client.get("/reminders").json()["items"]]


def test_next_date_is_the_last_purchase_plus_the_mean_gap(product, create_purchases, list_reminders):
    create_purchases(product, [15, 9, 1])

    assert list_reminders("avgIntervalDays") == [7]
    assert list_reminders("lastDate") == ["2027-03-30"]
    assert list_reminders("nextDate") == ["2027-04-06"]


def test_interval_uses_the_last_five_purchase_days(product, create_purchases, list_reminders):
    create_purchases(product, [200, 20, 6, 4, 2, 0])

    assert list_reminders("avgIntervalDays") == [5]


@pytest.mark.parametrize(
    ("days_ago", "expected_date"), [([5, 1, 0], "2027-04-03"), ([7, 2, 1, 0], "2027-04-02")]
)
def test_interval_is_rounded_half_up(product, create_purchases, list_reminders, days_ago, expected_date):
    create_purchases(product, days_ago)

    assert list_reminders("nextDate") == [expected_date]


def test_purchases_on_one_day_count_once(product, create_outlet, create_purchases, list_reminders):
    create_purchases(product, [7, 0, 0])
    create_purchases(product, [7], outlet=create_outlet())

    assert list_reminders("sku") == []


def test_purchase_days_count_across_outlets(product, create_outlet, create_purchases, list_reminders):
    create_purchases(product, [14, 7])
    create_purchases(product, [0], outlet=create_outlet())

    assert list_reminders("sku") == [product.sku]


def test_last_qty_totals_the_last_day(product, create_purchases, list_reminders):
    create_purchases(product, [14, 7], qty=50)
    create_purchases(product, [0, 0], qty=3)

    assert list_reminders("lastQty") == [6]


@pytest.mark.parametrize("columns", [{"type": "credit_note"}, {"cancelled": True}])
def test_return_or_cancelled_invoice_is_no_purchase(product, create_purchases, list_reminders, columns):
    create_purchases(product, [14, 7])
    create_purchases(product, [0], **columns)

    assert list_reminders("sku") == []


def test_inactive_product_is_left_out(create_product, create_purchases, list_reminders):
    create_purchases(create_product(active=False), [14, 7, 0])

    assert list_reminders("sku") == []


def test_ranking_is_by_purchase_days_of_the_last_year_then_value(
    create_product, create_purchases, list_reminders
):
    create_purchases(create_product(sku="lapsed"), [404, 403, 402, 401, 400], price="90.00")
    create_purchases(create_product(sku="cheap"), [3, 2, 1])
    create_purchases(create_product(sku="expensive"), [3, 2, 1], price="9.00")
    create_purchases(create_product(sku="frequent"), [4, 3, 2, 1], price="0.10")

    assert list_reminders("sku") == ["frequent", "expensive", "cheap", "lapsed"]


def test_only_the_top_ten_are_listed(create_product, create_purchases, list_reminders):
    for price in range(1, 12):
        create_purchases(create_product(sku=str(price)), [3, 2, 1], price=price)

    assert list_reminders("sku") == [str(price) for price in range(11, 1, -1)]


def test_last_year_moves_at_midnight_in_the_company_zone(
    time_machine, create_product, create_purchases, list_reminders
):
    create_purchases(create_product(sku="older"), [364, 2, 1], price="9.00")
    create_purchases(create_product(sku="newer"), [3, 2, 1])

    time_machine.move_to(datetime(2027, 3, 31, 19, 59, tzinfo=UTC))
    assert list_reminders("sku") == ["older", "newer"]

    time_machine.move_to(datetime(2027, 3, 31, 20, 0, tzinfo=UTC))
    assert list_reminders("sku") == ["newer", "older"]
