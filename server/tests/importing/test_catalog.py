from decimal import Decimal

import pytest
from sqlmodel import update

from karvan.backoffice.importing.results import Counts
from karvan.documents.tables import Document
from tests.fixtures.documents import build_document, build_line, send_and_approve, send_document
from tests.importing.files import OTHER_FILES, build_csv, build_invoices, build_products

pytestmark = pytest.mark.usefixtures("company")


def build_promotions(**values):
    promotion = {
        "id": "P1",
        "skus": "TEA",
        "type": "percent",
        "starts_at": "2027-03-01",
        "ends_at": "2027-03-31",
    }
    return build_csv(promotion, [values])


def test_skus_that_differ_in_leading_zeros_are_two_products(run_import):
    result = run_import(products=build_products({"sku": "00123", "stock": 1}, {"sku": "123", "stock": 1}))

    assert result.counts["products"] == Counts(created=2)


def test_new_product_needs_stock(get_import_error):
    assert get_import_error(products=build_products({"sku": "SALT"})).column == "stock"


def test_translations_from_several_imports_are_kept_and_searchable(run_import, query_rows):
    run_import(products=build_products({"name_az": "Çay"}))

    run_import(products=build_products({"name_ru": "Кофе"}))

    assert query_rows("SELECT name, search_text FROM product WHERE sku = 'TEA'") == [
        ({"default": "Tea", "az": "Çay", "ru": "Кофе"}, "tea\ntea\ncay\nкофе")
    ]


def test_revision_increments_only_when_the_product_changes(run_import, query_values):
    sugar = {"sku": "SUGAR", "name": "Sugar", "unit": "kg", "price": "2.00", "stock": 7}

    run_import(products=build_products({"price": "6.00"}, sugar))

    assert query_values("SELECT revision FROM product ORDER BY sku") == [1, 2]


@pytest.mark.parametrize("values", [{}, {"stock": ""}])
def test_file_without_a_count_leaves_the_stock(run_import, get_stock, values):
    run_import(products=build_products(values))

    assert get_stock() == 100


def test_unexported_order_stays_deducted_from_the_count(run_import, rep_client, outlet, product, get_stock):
    send_document(rep_client, build_document(outlet, build_line(product, 10)))

    run_import(products=build_products({"stock": 80}))

    assert get_stock() == 70


def test_exported_order_is_not_deducted(run_import, session, rep_client, outlet, product, get_stock):
    send_and_approve(rep_client, build_document(outlet, build_line(product, 10)))
    session.exec(update(Document).values(export_batch=1))

    run_import(products=build_products({"stock": 100}))

    assert get_stock() == 100


def test_rejected_order_is_not_deducted(run_import, session, rep_client, outlet, product, get_stock):
    send_document(rep_client, build_document(outlet, build_line(product, 10)))
    session.exec(update(Document).values(status="rejected"))

    run_import(products=build_products({"stock": 80}))

    assert get_stock() == 80


def test_return_is_not_deducted(run_import, company, rep_client, outlet, product, get_stock):
    run_import(invoices=build_invoices({"date": company.get_today()}))
    send_and_approve(rep_client, build_document(outlet, build_line(product, 10), type="return"))

    run_import(products=build_products({"stock": 80}))

    assert get_stock() == 80


def test_rows_of_a_price_list_replace_only_that_list(run_import, query_rows):
    run_import(prices=OTHER_FILES["prices"])

    result = run_import(prices="price_list,sku,price\nVIP,TEA,4.25")

    assert result.counts["prices"] == Counts(updated=1, removed=1)
    assert query_rows("SELECT price_list, price FROM list_price ORDER BY 1") == [
        ("BULK", 4),
        ("VIP", Decimal("4.25")),
    ]


def test_promotion_covers_each_listed_sku(run_import, query_values):
    run_import(promotions=build_promotions(skus="SUGAR  TEA", value="10%"))

    assert query_values("SELECT product_ids FROM promotion") == [
        query_values("SELECT id FROM product ORDER BY 1")
    ]


def test_promotion_keeps_its_terms_when_their_columns_are_absent(run_import, query_rows):
    run_import(promotions=build_promotions(type="buyXgetY", buy_qty=6, free_qty=1))

    run_import(promotions=build_promotions(type="buyXgetY", ends_at="2027-04-30"))

    assert query_rows("SELECT buy_qty, free_qty, extract(month FROM ends_at) FROM promotion") == [(6, 1, 4)]


@pytest.mark.parametrize("free_qty", [5, 6])
def test_promotion_that_makes_a_line_free_explains_five_plus_one(get_import_error, free_qty):
    error = get_import_error(promotions=build_promotions(type="buyXgetY", buy_qty=5, free_qty=free_qty))

    assert '"5+1" is buy_qty 6, free_qty 1' in error.cause


@pytest.mark.parametrize(
    ("values", "column"),
    [
        ({}, "value"),
        ({"value": 101}, "value"),
        ({"value": 10, "ends_at": "2027-02-28"}, "ends_at"),
        ({"value": 10, "skus": "TEA COFFEE"}, "skus"),
        ({"type": "buyXgetY", "buy_qty": 6}, "free_qty"),
    ],
)
def test_invalid_promotion_is_an_error(get_import_error, values, column):
    assert get_import_error(promotions=build_promotions(**values)).column == column


def test_unchanged_count_keeps_a_reservation_and_reports_no_change(
    run_import, rep_client, outlet, product, get_stock
):
    send_document(rep_client, build_document(outlet, build_line(product, 10)))

    counts = run_import(products=build_products({"stock": 100})).counts["stock"]

    assert (counts.changed, get_stock()) == (0, 90)
