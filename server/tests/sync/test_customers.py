from datetime import date, timedelta

import pytest

from tests.fixtures.field import build_check_fields, build_payment_body, post_check


@pytest.fixture
def create_purchase(create_invoice, outlet, company):
    def create(day_count, quantities, **columns):
        """Invoice `quantities`, (product, qty) pairs, `day_count` days ago."""
        lines = [(product, qty, "1.00") for product, qty in quantities]
        create_invoice(outlet, lines=lines, date=company.get_today() - timedelta(day_count), **columns)

    return create


@pytest.fixture
def product(create_product):
    return create_product()


@pytest.fixture
def get_usual_order(get_customer, outlet):
    return lambda: [(int(product_id), qty) for product_id, qty in get_customer(outlet)["usualOrder"]]


def test_only_own_outlets_are_sent(get_sync_data, outlet, create_outlet, create_rep):
    create_outlet(rep=create_rep())

    assert [customer["id"] for customer in get_sync_data()["customers"]] == [str(outlet.id)]


def test_inactive_outlet_is_sent_only_while_it_has_a_balance(get_sync_data, create_outlet):
    create_outlet(active=False)
    create_outlet(active=False, balance="-5.00")

    assert [customer["balance"] for customer in get_sync_data()["customers"]] == [-5]


def test_card_has_balance_last_payment_and_unpaid_items(get_customer, outlet, create_invoice, create_payment):
    create_invoice(outlet, "100.00")
    create_payment(outlet, "60.00")

    customer = get_customer(outlet)

    assert (customer["balance"], customer["lastPayment"]) == (40, {"date": "2027-03-15", "amount": 60})
    assert [item["remainingAmount"] for item in customer["dueItems"]] == [40]


def test_monthly_purchases_cover_12_months(get_customer, outlet, create_invoice):
    for day in (date(2026, 3, 31), date(2026, 4, 1), date(2027, 3, 1), date(2027, 3, 15)):
        create_invoice(outlet, "10.00", date=day)

    expected = [{"month": "2026-04", "amount": 10}, {"month": "2027-03", "amount": 20}]
    assert get_customer(outlet)["monthlyPurchases"] == expected


def test_returnables_have_quantity_and_value(get_customer, outlet, create_invoice, product):
    create_invoice(outlet, lines=[(product, 11, "5.00", "10.00")])

    assert get_customer(outlet)["returnables"] == {str(product.id): [11, 45]}


def test_usual_order_has_the_median_quantity(create_purchase, product, get_usual_order):
    for day_count, qty in enumerate([6, 100, 4]):
        create_purchase(day_count, [(product, qty)])

    assert get_usual_order() == [(product.id, 6)]


def test_usual_order_needs_half_of_the_last_6_days(create_purchase, product, create_product, get_usual_order):
    on_three_days, on_two_days = create_product(), create_product()
    for day_count in range(8):
        create_purchase(day_count, [(product, 1)])
    for day_count in (0, 1, 5):
        create_purchase(day_count, [(on_three_days, 2)])
    for day_count in (0, 1, 6, 7):
        create_purchase(day_count, [(on_two_days, 3)])

    assert get_usual_order() == [(product.id, 1), (on_three_days.id, 2)]


def test_two_invoices_of_one_day_are_one_purchase(create_purchase, product, get_usual_order):
    create_purchase(1, [(product, 1)])
    create_purchase(1, [(product, 1)])

    assert get_usual_order() == []


@pytest.mark.parametrize(
    ("day_count", "columns"), [(200, {}), (2, {"cancelled": True}), (2, {"type": "credit_note"})]
)
def test_usual_order_counts_only_recent_invoices(
    create_purchase, product, get_usual_order, day_count, columns
):
    create_purchase(1, [(product, 1)])
    create_purchase(day_count, [(product, 1)], **columns)

    assert get_usual_order() == []


def test_usual_order_leaves_out_inactive_products(create_purchase, create_product, get_usual_order):
    product = create_product(active=False)
    for day_count in (1, 2):
        create_purchase(day_count, [(product, 1)])

    assert get_usual_order() == []


def test_fractional_usual_quantity_becomes_at_least_1(create_purchase, product, get_usual_order):
    for day_count in (1, 2):
        create_purchase(day_count, [(product, "0.25")])

    assert get_usual_order() == [(product.id, 1)]


def test_usual_order_has_at_most_40_lines(create_purchase, create_product, get_usual_order):
    quantities = [(create_product(), 1) for _ in range(41)]
    for day_count in (1, 2):
        create_purchase(day_count, quantities)

    assert len(get_usual_order()) == 40


def test_receipts_cover_90_days_of_back_office_entries(get_customer, outlet, create_payment, company):
    today = company.get_today()
    create_payment(outlet, "1.00", receipt_number="AAAA-0000-0000", date=today - timedelta(91))
    create_payment(outlet, "1.00", receipt_number="BBBB-0000-0000", date=today - timedelta(90))
    create_payment(outlet, "1.00", receipt_number="CCCC-0000-0000", cancelled=True)

    assert get_customer(outlet)["recordedReceipts"] == ["BBBB-0000-0000", "CCCC-0000-0000"]


def test_receipt_dated_by_a_wrong_clock_is_listed(rep_client, get_customer, outlet):
    payment = rep_client.post("/payments", json=build_payment_body(outlet, createdAt="1970-01-01T00:00:00Z"))

    assert get_customer(outlet)["recordedReceipts"] == [payment.json()["receiptNumber"]]


def test_active_equipment_has_its_last_check(rep_client, get_customer, outlet, create_equipment):
    checked, _ = create_equipment(outlet), create_equipment(outlet)
    create_equipment(outlet, active=False)
    post_check(rep_client, build_check_fields(checked))
    last_check = post_check(rep_client, build_check_fields(checked, condition="damaged")).json()

    assert [item["lastCheck"] for item in get_customer(outlet)["equipment"]] == [last_check, None]
