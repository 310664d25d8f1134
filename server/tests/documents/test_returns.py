from datetime import timedelta
from decimal import Decimal

import pytest
from sqlmodel import select, update

from karvan.catalog.tables import Product
from karvan.documents.returns import get_returnables
from karvan.invoices.tables import InvoiceLine
from karvan.outlets.tables import OutletRevision
from tests.fixtures.documents import (
    build_document,
    build_line,
    build_version,
    send_and_approve,
    send_document,
)


@pytest.fixture
def create_product_invoice(create_invoice, company, outlet, product):
    def invoice(qty, price, discount="0", *, days_ago=0, **columns):
        date = company.get_today() - timedelta(days_ago)
        return create_invoice(outlet, lines=[(product, qty, price, discount)], date=date, **columns)

    return invoice


@pytest.fixture
def build_return(outlet, product):
    return lambda qty, **amounts: build_document(outlet, build_line(product, qty, **amounts), type="return")


@pytest.fixture
def approve_return(rep_client, build_return):
    return lambda qty: send_and_approve(rep_client, build_return(qty))


@pytest.fixture
def get_returnable(session, company, outlet, product):
    return lambda: get_returnables(session, company=company, outlet_ids=[outlet.id])[outlet.id].get(
        product.id
    )


def test_return_credits_value_paid_including_free_units(create_product_invoice, approve_return):
    create_product_invoice(11, "5.00", "10.00")

    [line] = approve_return(11)["lines"]

    assert (line["unitPrice"], line["discount"], line["lineTotal"]) == (4.0909, 0, 45)


def test_units_returned_singly_add_up_to_value_paid(create_product_invoice, approve_return):
    create_product_invoice(3, "3.3333")

    assert [approve_return(1)["total"] for _ in range(3)] == [3.33, 3.34, 3.33]


def test_each_return_credits_its_own_invoice_price(create_product_invoice, approve_return):
    create_product_invoice(10, "3.00")
    first = approve_return(10)
    create_product_invoice(10, "1.00")

    assert (first["total"], approve_return(10)["total"]) == (30, 10)


def test_return_takes_oldest_invoice_first(create_product_invoice, approve_return):
    create_product_invoice(10, "1.00", days_ago=1)
    create_product_invoice(10, "3.00", days_ago=2)

    assert approve_return(12)["total"] == 32


def test_return_of_expired_invoice_does_not_reduce_later_one(
    create_product_invoice, approve_return, get_returnable, time_machine
):
    create_product_invoice(10, "3.00", days_ago=80)
    approve_return(10)
    time_machine.shift(timedelta(days=15))
    create_product_invoice(10, "1.00", days_ago=10)

    assert get_returnable() == (10, 10)


def test_credit_note_takes_date_of_return_that_it_names(
    create_product_invoice, approve_return, get_returnable, time_machine
):
    create_product_invoice(10, "3.00", days_ago=80)
    document = approve_return(10)
    time_machine.shift(timedelta(days=15))
    create_product_invoice(10, "1.00", days_ago=10)

    create_product_invoice(10, "3.00", type="credit_note", document_id=document["id"])

    assert get_returnable() == (10, 10)


def test_allocation_follows_returns_older_than_window(create_product_invoice, get_returnable):
    create_product_invoice(10, "3.00", days_ago=130)
    create_product_invoice(10, "3.00", days_ago=120, type="credit_note")
    create_product_invoice(10, "1.00", days_ago=60)
    create_product_invoice(4, "1.00", days_ago=50, type="credit_note")

    assert get_returnable() == (6, 6)


@pytest.mark.parametrize(("days_ago", "expected"), [(91, 0), (90, 1), (0, 1), (-1, 0)])
def test_window_is_last_90_days(
    rep_client, create_product_invoice, build_return, get_returnable, days_ago, expected
):
    create_product_invoice(1, "5.00", days_ago=days_ago)

    assert bool(get_returnable()) == expected
    assert send_document(rep_client, build_return(1))["lineCount"] == expected


def test_qty_is_adjusted_down_to_returnable(rep_client, create_product_invoice, build_return):
    create_product_invoice(10, "5.00")

    document = send_document(rep_client, build_return(12))

    assert (document["status"], document["lines"][0]["qty"]) == ("adjusted", 10)
    assert document["adjustments"][0]["reason"] == "return_limit"


def test_invoice_of_another_outlet_allows_no_return(
    rep_client, create_invoice, create_outlet, product, build_return
):
    create_invoice(create_outlet(), lines=[(product, 10, "5.00")])

    assert send_document(rep_client, build_return(1))["status"] == "rejected"


@pytest.mark.parametrize(("line_total", "expected"), [(45, "confirmed"), (44.99, "adjusted")])
def test_credit_is_compared_and_mean_price_is_not(
    rep_client, create_product_invoice, build_return, line_total, expected
):
    create_product_invoice(11, "5.00", "10.00")

    document = send_document(rep_client, build_return(11, unit_price=4.09, line_total=line_total))

    assert document["status"] == expected


def test_return_takes_no_promotion(create_product_invoice, approve_return, product, create_promotion):
    create_product_invoice(10, "5.00")
    create_promotion(product, type="percent", value=Decimal(10))

    assert approve_return(10)["total"] == 50


def test_inactive_product_can_be_returned(create_product_invoice, approve_return, session):
    create_product_invoice(10, "5.00")
    session.exec(update(Product).values(active=False))

    assert approve_return(10)["total"] == 50


def test_withdrawn_return_never_changes_stock(
    rep_client, create_product_invoice, build_return, product, get_stock
):
    create_product_invoice(10, "5.00")
    document = send_document(rep_client, build_return(10))
    stock_after_send = get_stock(product)

    rep_client.delete(f"/documents/{document['id']}")

    assert (stock_after_send, get_stock(product)) == (100, 100)


def test_unapproved_return_holds_units_until_it_expires(
    rep_client, create_product_invoice, build_return, get_returnable, run_expiry, time_machine
):
    create_product_invoice(10, "5.00")
    send_document(rep_client, build_return(4))
    assert get_returnable() == (6, 30)

    time_machine.shift(timedelta(hours=24))
    run_expiry()

    assert get_returnable() == (10, 50)


def test_send_and_withdrawal_each_increment_outlet_revision(
    rep_client, create_product_invoice, build_return, session
):
    create_product_invoice(10, "5.00")

    rep_client.delete(f"/documents/{send_document(rep_client, build_return(4))['id']}")

    assert session.exec(select(OutletRevision.revision)).all() == [2]


def test_newer_version_does_not_count_against_itself(rep_client, create_product_invoice, build_return):
    create_product_invoice(10, "5.00")
    body = build_return(10)
    send_document(rep_client, body)

    assert send_document(rep_client, build_version(body))["status"] == "confirmed"


def test_resent_return_cannot_credit_invoice_of_later_return(
    rep_client, create_product_invoice, build_return, approve_return
):
    create_product_invoice(10, "1.00", days_ago=2)
    create_product_invoice(10, "3.00", days_ago=1)
    first_body = build_return(10)
    send_document(rep_client, first_body)
    second = approve_return(10)

    first = send_document(rep_client, build_version(first_body))

    assert (first["total"], second["total"]) == (10, 30)


def test_return_follows_corrected_invoice_line(
    create_product_invoice, approve_return, get_returnable, session
):
    create_product_invoice(10, "3.00")
    approve_return(5)

    session.exec(update(InvoiceLine).values(price=2, line_total=20))

    assert get_returnable() == (5, 10)


@pytest.mark.parametrize(("credited_quantities", "expected"), [([4], 6), ([3], 7), ([2, 2], 6), ([5], 5)])
def test_credit_notes_replace_return_that_they_name(
    create_product_invoice, approve_return, get_returnable, credited_quantities, expected
):
    create_product_invoice(10, "1.00")
    document = approve_return(4)

    for qty in credited_quantities:
        create_product_invoice(qty, "1.00", type="credit_note", document_id=document["id"])

    assert get_returnable() == (expected, expected)


def test_cancelled_credit_note_leaves_return_in_place(create_product_invoice, approve_return, get_returnable):
    create_product_invoice(10, "1.00")
    document = approve_return(4)

    create_product_invoice(1, "1.00", type="credit_note", document_id=document["id"], cancelled=True)

    assert get_returnable() == (6, 6)


def test_cancelled_invoice_allows_no_return(rep_client, create_product_invoice, build_return, get_returnable):
    create_product_invoice(10, "5.00", cancelled=True)

    assert get_returnable() is None
    assert send_document(rep_client, build_return(1))["status"] == "rejected"


def test_fully_returned_product_is_not_listed(create_product_invoice, approve_return, get_returnable):
    create_product_invoice(10, "5.00")
    approve_return(10)

    assert get_returnable() is None


def test_fractional_quantities_give_whole_units(create_product_invoice, get_returnable):
    create_product_invoice("1.5", "2.00", days_ago=1)
    create_product_invoice("1.25", "4.00")

    assert get_returnable() == (2, 5)
