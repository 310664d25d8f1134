from datetime import date

import pytest

from karvan.ledger.due_items import list_unpaid_due_items


@pytest.fixture
def list_due_items(owner_client):
    return lambda **parameters: owner_client.get("/due-items", params=parameters).json()["items"]


def test_60_paid_on_100_leaves_40_due(outlet, create_invoice, create_payment, list_due_items):
    invoice = create_invoice(outlet, "100.00", due_date=date(2027, 3, 31))
    create_payment(outlet, "60.00")

    [item] = list_due_items()

    assert item == {
        "id": item["id"],
        "outletId": str(outlet.id),
        "invoiceId": str(invoice.id),
        "invoiceNumber": invoice.number,
        "dueDate": "2027-03-31",
        "amount": 100,
        "remainingAmount": 40,
        "paid": False,
    }


def test_positive_adjustment_has_a_due_item(create_outlet, list_due_items):
    create_outlet(balance="120.00")

    assert [(item["invoiceId"], item["remainingAmount"]) for item in list_due_items()] == [(None, 120)]


def test_overpayment_is_a_negative_balance(owner_client, outlet, create_invoice, create_payment):
    create_invoice(outlet, "100.00")
    create_payment(outlet, "130.00")

    assert owner_client.get("/outlets").json()["items"][0]["balance"] == -30


def test_payment_settles_only_its_own_outlet(create_outlet, create_payment, list_due_items):
    create_outlet(balance="100.00")
    create_payment(create_outlet(), "100.00")

    assert [item["remainingAmount"] for item in list_due_items()] == [100]


@pytest.mark.parametrize(("paid", "expected_amounts"), [(True, [10]), (False, [20])])
def test_paid_filters_the_items(
    outlet, create_invoice, create_payment, list_due_items, paid, expected_amounts
):
    create_invoice(outlet, "10.00")
    create_invoice(outlet, "20.00")
    create_payment(outlet, "15.00")

    assert [item["amount"] for item in list_due_items(paid=paid)] == expected_amounts


def test_unpaid_items_of_several_outlets_are_in_due_date_order(
    session, create_outlet, create_invoice, create_payment
):
    first, second, settled = create_outlet(), create_outlet(), create_outlet(balance="1.00")
    create_invoice(first, "10.00", due_date=date(2027, 4, 2))
    create_invoice(second, "20.00", due_date=date(2027, 4, 1))
    create_payment(settled, "1.00")

    items = list_unpaid_due_items(session, outlet_ids=[first.id, second.id, settled.id])

    assert [item.remaining_amount for item in items] == [20, 10]
