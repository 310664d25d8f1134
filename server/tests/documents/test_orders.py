from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from karvan.catalog.tables import ListPrice
from tests.fixtures.documents import build_document, build_line, send_document
from tests.fixtures.field import get_error


def test_order_at_server_prices_is_confirmed(rep_client, order):
    document = send_document(rep_client, order)

    assert (document["status"], document["total"]) == ("confirmed", 50)
    assert (document["adjustments"], document["serverNote"]) == ([], None)


def test_send_reserves_stock(rep_client, order, product, get_stock):
    send_document(rep_client, order)

    assert get_stock(product) == 90


def test_lines_keep_their_order(rep_client, outlet, create_product):
    products = [create_product() for _ in range(3)][::-1]

    document = send_document(rep_client, build_document(outlet, *(build_line(item, 1) for item in products)))

    assert [line["sku"] for line in document["lines"]] == [item.sku for item in products]


def test_two_lines_of_one_product_are_merged(rep_client, outlet, product):
    document = send_document(rep_client, build_document(outlet, *[build_line(product, 3)] * 2))

    assert (document["status"], [line["qty"] for line in document["lines"]]) == ("confirmed", [6])


def test_percent_promotion_gives_document_totals(rep_client, outlet, product, create_promotion):
    create_promotion(product, type="percent", value=Decimal(10))

    document = send_document(rep_client, build_document(outlet, build_line(product, 4, discount=2)))

    assert document["status"] == "confirmed"
    assert (document["subtotal"], document["discountTotal"], document["total"]) == (20, 2, 18)


def test_free_units_are_part_of_reserved_qty(rep_client, outlet, product, create_promotion, get_stock):
    create_promotion(product, type="buyXgetY", buy_qty=5, free_qty=1)

    document = send_document(rep_client, build_document(outlet, build_line(product, 11, discount=10)))

    assert (document["lines"][0]["freeQty"], document["total"], get_stock(product)) == (2, 45, 89)


@pytest.mark.parametrize(("now", "expected"), [("2027-03-31T19:59:00Z", 45), ("2027-03-31T20:00:00Z", 50)])
def test_promotion_ends_with_company_day(
    rep_client, order, product, create_promotion, time_machine, now, expected
):
    create_promotion(product, type="percent", value=Decimal(10), ends_at=date(2027, 3, 31))
    time_machine.move_to(now)

    assert send_document(rep_client, order)["total"] == expected


def test_iqd_order_is_rounded_to_whole_units(
    create_company, create_rep, create_rep_client, create_outlet, create_product, create_promotion
):
    company = create_company(country="IQ", currency="IQD")
    rep = create_rep(company_id=company.id)
    product = create_product(company_id=company.id, price="1250")
    create_promotion(product, company_id=company.id, type="percent", value=Decimal(7))
    body = build_document(create_outlet(rep=rep), build_line(product, 3))

    document = send_document(create_rep_client(rep), body)

    assert (document["discountTotal"], document["total"]) == (263, 3487)


@pytest.mark.parametrize(("price_list", "expected"), [("wholesale", 4.25), ("other", 5), (None, 5)])
def test_outlet_price_list_overrides_product_price(
    rep_client, create_outlet, product, insert_row, price_list, expected
):
    columns = {"company_id": product.company_id, "product_id": product.id}
    insert_row(ListPrice(price_list="wholesale", price=Decimal("4.25"), **columns))
    body = build_document(create_outlet(price_list=price_list), build_line(product, 1))

    assert send_document(rep_client, body)["lines"][0]["unitPrice"] == expected


def test_price_list_of_another_company_is_ignored(
    rep_client, create_outlet, product, create_company, insert_row
):
    insert_row(
        ListPrice(company_id=create_company().id, price_list="wholesale", product_id=product.id, price=4)
    )
    body = build_document(create_outlet(price_list="wholesale"), build_line(product, 1))

    assert send_document(rep_client, body)["lines"][0]["unitPrice"] == 5


def test_short_stock_adjusts_line_with_old_and_new_values(rep_client, outlet, product):
    document = send_document(rep_client, build_document(outlet, build_line(product, 120)))

    assert document["status"] == "adjusted"
    assert document["serverNote"] == "Black tea: quantity 120 to 100 (not enough stock)."
    assert document["adjustments"] == [
        {
            "productId": str(product.id),
            "name": {"default": "Black tea"},
            "reason": "stock",
            "old": {"qty": 120, "unitPrice": 5, "discount": 0, "lineTotal": 600},
            "new": {"qty": 100, "unitPrice": 5, "discount": 0, "lineTotal": 500},
        }
    ]


def test_reduced_qty_loses_its_free_units(rep_client, outlet, create_product, create_promotion):
    product = create_product(stock=4)
    create_promotion(product, type="buyXgetY", buy_qty=5, free_qty=1)

    document = send_document(rep_client, build_document(outlet, build_line(product, 11, discount=10)))

    assert (document["discountTotal"], document["total"]) == (0, 20)


@pytest.mark.parametrize(
    ("phone_values", "reason"),
    [({"unit_price": 4}, "price"), ({"discount": 1}, "discount"), ({"line_total": 1}, "price")],
)
def test_phone_amounts_are_replaced_by_server_amounts(rep_client, outlet, product, phone_values, reason):
    document = send_document(rep_client, build_document(outlet, build_line(product, 2, **phone_values)))

    assert (document["status"], document["total"]) == ("adjusted", 10)
    assert document["adjustments"][0]["reason"] == reason


@pytest.mark.parametrize(
    ("columns", "reason"),
    [({"stock": 0}, "stock"), ({"stock": -3}, "stock"), ({"active": False}, "inactive")],
)
def test_undeliverable_line_is_dropped(rep_client, outlet, product, create_product, columns, reason):
    body = build_document(outlet, build_line(create_product(**columns), 1), build_line(product, 1))

    document = send_document(rep_client, body)

    assert (document["status"], document["lineCount"]) == ("adjusted", 1)
    assert [(item["reason"], item["new"]) for item in document["adjustments"]] == [(reason, None)]


def test_order_without_remaining_lines_is_rejected(rep_client, outlet, create_product):
    document = send_document(rep_client, build_document(outlet, build_line(create_product(stock=0), 1)))

    assert (document["status"], document["rejectionReason"], document["lines"]) == (
        "rejected",
        "no_lines",
        [],
    )


def test_server_note_summarizes_many_adjustments(rep_client, outlet, create_product):
    lines = [build_line(create_product(stock=1), 2) for _ in range(7)]

    note = send_document(rep_client, build_document(outlet, *lines))["serverNote"]

    assert note.count("Black tea") == 5
    assert note.endswith("7 lines changed in all.")


@pytest.mark.parametrize(
    ("credit_limit", "balance", "expected"),
    [("100", "50.00", False), ("100", "50.01", True), ("0", "900", False)],
)
def test_order_above_available_credit_is_flagged_but_not_blocked(
    rep_client, create_outlet, product, credit_limit, balance, expected
):
    outlet = create_outlet(credit_limit=credit_limit, balance=balance)

    document = send_document(rep_client, build_document(outlet, build_line(product, 10)))

    assert (document["status"], document["overCreditLimit"]) == ("confirmed", expected)


def test_order_can_arrive_before_its_visit(rep_client, order):
    visit_id = str(uuid4())

    assert send_document(rep_client, order | {"visitId": visit_id})["visitId"] == visit_id


def test_product_of_another_company_is_not_found(rep_client, outlet, create_product, create_company):
    body = build_document(outlet, build_line(create_product(company_id=create_company().id), 1))

    assert get_error(rep_client.post("/documents", json=body)) == (404, "not_found")


def test_unknown_product_stores_nothing(rep_client, order, product):
    order["lines"].append(build_line(product, 1) | {"productId": "unknown"})

    assert get_error(rep_client.post("/documents", json=order)) == (404, "not_found")
    assert rep_client.get("/documents").json()["items"] == []


def test_outlet_of_another_representative_is_not_found(create_rep_client, create_rep, order):
    assert get_error(create_rep_client(create_rep()).post("/documents", json=order)) == (404, "not_found")


def test_inactive_outlet_is_refused(rep_client, create_outlet, product):
    body = build_document(create_outlet(active=False), build_line(product, 1))

    assert get_error(rep_client.post("/documents", json=body)) == (409, "outlet_inactive")


def test_total_at_amount_limit_is_refused_and_reserves_nothing(rep_client, outlet, create_product, get_stock):
    product = create_product(price="1000000", stock=1_000_000)
    body = build_document(outlet, build_line(product, 1_000_000, line_total=0))

    assert get_error(rep_client.post("/documents", json=body)) == (422, "amount_too_large")
    assert get_stock(product) == 1_000_000


@pytest.mark.parametrize("quantities", [[], [0], [1.5], [1_000_001], [1_000_000, 1], [1] * 2_001], ids=len)
def test_lines_outside_limits_are_refused(rep_client, outlet, product, quantities):
    body = build_document(outlet, *(build_line(product, qty) for qty in quantities))

    assert get_error(rep_client.post("/documents", json=body)) == (422, "invalid_request")
