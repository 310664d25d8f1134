from sqlmodel import update

from karvan.catalog.tables import Product
from karvan.outlets.tables import Outlet
from tests.fixtures.documents import (
    build_document,
    build_line,
    build_version,
    send_and_approve,
    send_document,
)
from tests.fixtures.field import get_error


def test_resend_reserves_once(rep_client, order, product, get_stock):
    send_document(rep_client, order)
    send_document(rep_client, order)

    assert get_stock(product) == 90


def test_resend_gets_first_response_after_price_change(rep_client, order, session):
    first_response = send_document(rep_client, order)
    session.exec(update(Product).values(price=9))

    assert send_document(rep_client, order) == first_response


def test_newer_version_replaces_lines_and_reservation(rep_client, order, product, create_product, get_stock):
    other_product = create_product(stock=100)
    send_document(rep_client, order)

    document = send_document(rep_client, build_version(order, build_line(other_product, 3)))

    assert [line["sku"] for line in document["lines"]] == [other_product.sku]
    assert (get_stock(product), get_stock(other_product)) == (100, 97)


def test_newer_version_can_use_its_own_reserved_units(rep_client, order, product):
    send_document(rep_client, order)

    assert send_document(rep_client, build_version(order, build_line(product, 100)))["status"] == "confirmed"


def test_older_version_changes_nothing(rep_client, order, product, get_stock):
    stored = send_document(rep_client, order)

    response = send_document(rep_client, build_version(order, build_line(product, 1), seconds_later=-1))

    assert (response, get_stock(product)) == (stored, 90)


def test_refused_version_keeps_stored_one(rep_client, order, product, create_product, get_stock):
    stored = send_document(rep_client, order)
    too_large_line = build_line(create_product(price="999999999999"), 2, line_total=0)

    rep_client.post("/documents", json=build_version(order, too_large_line))

    assert (rep_client.get(f"/documents/{order['id']}").json(), get_stock(product)) == (stored, 90)


def test_resend_leaves_withdrawn_document_rejected(rep_client, order):
    send_document(rep_client, order)
    rep_client.delete(f"/documents/{order['id']}")

    assert send_document(rep_client, order)["status"] == "rejected"


def test_newer_version_of_rejected_document_is_repriced(rep_client, order, product, get_stock):
    send_document(rep_client, order)
    rep_client.delete(f"/documents/{order['id']}")

    document = send_document(rep_client, build_version(order))

    assert (document["status"], document["rejectionReason"], get_stock(product)) == ("confirmed", None, 90)


def test_order_resent_as_return_releases_its_stock(rep_client, order, product, get_stock):
    send_document(rep_client, order)

    send_document(rep_client, build_version(order) | {"type": "return"})

    assert get_stock(product) == 100


def test_changed_send_after_approval_is_refused(rep_client, order, product):
    send_and_approve(rep_client, order)

    response = rep_client.post("/documents", json=build_version(order, build_line(product, 11)))

    assert get_error(response) == (409, "document_locked")


def test_unchanged_send_after_approval_returns_approved_document(rep_client, outlet, product):
    body = build_document(outlet, build_line(product, 120))
    approved = send_and_approve(rep_client, body)

    assert send_document(rep_client, body) == approved
    assert send_document(rep_client, build_version(body, *approved["lines"])) == approved


def test_resend_succeeds_after_outlet_is_deactivated(rep_client, order, session):
    stored = send_document(rep_client, order)
    session.exec(update(Outlet).values(active=False))

    assert send_document(rep_client, order) == stored


def test_id_of_another_representative_is_not_found(
    rep_client, order, product, create_rep, create_rep_client, create_outlet
):
    stored = send_document(rep_client, order)
    other_rep = create_rep()
    body = build_version(order) | {"outletId": str(create_outlet(rep=other_rep).id)}

    assert get_error(create_rep_client(other_rep).post("/documents", json=body)) == (404, "not_found")
    assert rep_client.get(f"/documents/{order['id']}").json() == stored
