from datetime import date
from decimal import Decimal
from uuid import UUID

import pytest

from karvan.backoffice.importing.results import Counts
from tests.fixtures.documents import build_document, build_line, send_and_approve, send_document
from tests.importing.files import BASE_FILES, build_invoices, build_outlets, build_products

pytestmark = pytest.mark.usefixtures("company")


@pytest.fixture
def order(outlet, product):
    return build_document(outlet, build_line(product, 20))


def test_invoice_adds_debt_and_credit_note_reduces_it(run_import, query_rows):
    run_import(invoices=build_invoices({"type": "invoice"}, {"type": "credit_note", "qty": 2}))

    assert query_rows("SELECT type, balance_change, due_date FROM ledger_entry ORDER BY id") == [
        ("purchase", 100, date(2027, 3, 15)),
        ("return", -10, None),
    ]


def test_number_is_unique_only_within_its_year(run_import):
    result = run_import(invoices=build_invoices({"date": "2026-12-31"}, {"date": "2027-01-01"}))

    assert result.counts["invoices"] == Counts(created=2)


def test_entries_follow_the_order_of_the_file(run_import, query_values):
    run_import(invoices=build_invoices({"number": "B"}, {"number": "C"}, {"number": "A"}))

    statement = (
        "SELECT number FROM ledger_entry JOIN invoice ON invoice.id = invoice_id ORDER BY ledger_entry.id"
    )
    assert query_values(statement) == ["B", "C", "A"]


def test_rows_of_an_invoice_need_not_be_adjacent(run_import, query_rows):
    run_import(invoices=build_invoices({"qty": 1}, {"number": "2"}, {"qty": 2}))

    assert query_rows("SELECT number, total FROM invoice ORDER BY 1") == [("1", 15), ("2", 100)]


def test_invoice_that_the_file_holds_twice_is_an_error(get_import_error):
    lines = [{"qty": 1}, {"qty": 2}]

    error = get_import_error(invoices=build_invoices(*lines, {"number": "2"}, *lines))

    assert error.row_number == 5
    assert "repeats the lines that start at row 2" in error.cause


def test_total_is_the_sum_of_the_rounded_lines(run_import, query_values):
    half_cent = {"qty": "0.5", "price": "0.01"}
    lines = [half_cent, half_cent, {"price": 0}, {"qty": 3, "price": "0.3333"}, {"discount": "10.00"}]

    run_import(invoices=build_invoices(*lines))

    assert query_values("SELECT total FROM invoice") == [Decimal("91.02")]


def test_iqd_lines_are_rounded_to_whole_units(run_import, query_rows):
    company = BASE_FILES["company"].replace("AZ,AZN", "IQ,IQD")

    run_import(company=company, invoices=build_invoices({"qty": "0.21", "price": 1250}))

    assert query_rows("SELECT total, vat FROM invoice") == [(263, 40)]


@pytest.mark.parametrize(
    ("total", "vat_rate", "currency", "expected"),
    [
        ("118.00", 18, "AZN", "18.00"),
        ("10.00", 18, "GEL", "1.53"),
        ("0.03", 20, "TRY", "0.01"),
        ("1000", 10, "IQD", "91"),
        ("50.00", 0, "AZN", "0.00"),
    ],
)
def test_vat_is_included_in_the_total(run_import, query_values, total, vat_rate, currency, expected):
    company = BASE_FILES["company"].replace("AZN", currency)

    run_import(company=company, invoices=build_invoices({"qty": 1, "price": total, "vat_rate": vat_rate}))

    assert query_values("SELECT vat FROM invoice") == [Decimal(expected)]


def test_vat_rate_comes_from_the_row_then_the_product_then_the_company(run_import, query_values):
    line = {"qty": 1, "price": "118.00"}
    invoices = build_invoices(line | {"vat_rate": 0}, line, line | {"sku": "SUGAR"})

    run_import(products=build_products({"vat_rate": 100}), invoices=invoices)

    assert query_values("SELECT vat FROM invoice_line ORDER BY position") == [0, 59, 18]


@pytest.mark.parametrize(("qty", "price", "line_total"), [(3, "3.33", "10.00"), (1000, "0.33", "333.33")])
def test_line_total_within_rounding_is_used_as_it_is(run_import, get_balance, outlet, qty, price, line_total):
    run_import(invoices=build_invoices({"qty": qty, "price": price, "line_total": line_total}))

    assert get_balance(outlet) == Decimal(line_total)


@pytest.mark.parametrize(
    ("values", "column"),
    [
        ({"line_total": "118.00"}, "line_total"),
        ({"qty": 0}, "qty"),
        ({"qty": -1, "type": "credit_note"}, "qty"),
        ({"price": "0.12345"}, "price"),
        ({"discount": "100.01"}, "discount"),
        ({"due_date": "2027-02-28"}, "due_date"),
        ({"date": "2027-02-30"}, "date"),
        ({"qty": 10**9, "price": 1000}, "number"),
        ({"document_id": UUID(int=1)}, "document_id"),
    ],
)
def test_invalid_line_is_an_error(get_import_error, values, column):
    assert get_import_error(invoices=build_invoices(values)).column == column


@pytest.mark.parametrize(
    ("column", "first", "second"),
    [
        ("outlet_id", "O1", "O2"),
        ("date", "2027-03-01", "2027-03-02"),
        ("due_date", "2027-04-01", "2027-04-02"),
        ("cancelled", "", "true"),
    ],
)
def test_rows_of_an_invoice_must_agree(get_import_error, column, first, second):
    error = get_import_error(invoices=build_invoices({column: first}, {column: second}))

    assert (error.row_number, error.column, error.value) == (3, column, second)


def test_rows_replace_the_earlier_lines(run_import, query_values):
    run_import(invoices=build_invoices({"qty": 1}, {"qty": 2}))

    result = run_import(invoices=build_invoices({"qty": 1}))

    assert result.counts["invoices"] == Counts(updated=1)
    assert query_values("SELECT qty FROM invoice_line") == [1]


def test_correction_keeps_the_ledger_entry(run_import, query_rows, query_values):
    run_import(invoices=build_invoices())
    [entry_id] = query_values("SELECT id FROM ledger_entry")

    run_import(invoices=build_invoices({"qty": 10, "date": "2027-03-02"}))

    assert query_rows("SELECT id, balance_change, due_date FROM ledger_entry") == [
        (entry_id, 50, date(2027, 3, 16))
    ]


def test_later_changes_to_products_and_outlets_do_not_rewrite_an_invoice(run_import):
    run_import(invoices=build_invoices())

    result = run_import(
        outlets=build_outlets({"payment_term_days": 30, "rep_id": "R2"}),
        products=build_products({"name": "Green tea", "unit": "box", "vat_rate": 8}),
        invoices=build_invoices(),
    )

    assert result.counts["invoices"] == Counts(unchanged=1)


def test_corrected_invoice_stays_with_its_first_representative(run_import, query_values, rep):
    run_import(invoices=build_invoices())

    run_import(outlets=build_outlets({"rep_id": "R2"}), invoices=build_invoices({"qty": 1}))

    assert query_values("SELECT rep_id FROM invoice") == [rep.id]


def test_absent_columns_delete_nothing(run_import):
    values = {
        "discount": "1.00",
        "line_total": "99.01",
        "name": "Çay",
        "due_date": "2027-05-01",
        "cancelled": 1,
    }
    run_import(invoices=build_invoices(values))

    assert run_import(invoices=build_invoices()).counts["invoices"] == Counts(unchanged=1)


def test_invoice_cannot_move_to_another_outlet(run_import, get_import_error):
    run_import(invoices=build_invoices())

    assert "cancel it" in get_import_error(invoices=build_invoices({"outlet_id": "O2"})).cause


def test_cancelled_invoice_is_stored_without_affecting_the_balance(
    run_import, query_rows, get_balance, outlet
):
    run_import(invoices=build_invoices())

    run_import(invoices=build_invoices({"cancelled": "true"}))

    assert get_balance(outlet) == 0
    assert query_rows("SELECT total, cancelled FROM invoice") == [(100, True)]


def test_cancellation_can_be_undone(run_import, get_balance, outlet):
    run_import(invoices=build_invoices({"cancelled": "true"}))

    run_import(invoices=build_invoices({"cancelled": "false"}))

    assert get_balance(outlet) == 100


def test_document_id_links_the_invoice_to_its_order(run_import, rep_client, order):
    send_and_approve(rep_client, order)

    run_import(documents=build_invoices({"document_id": order["id"]}))

    assert rep_client.get(f"/documents/{order['id']}").json()["invoiceNumbers"] == ["1"]


@pytest.mark.parametrize(
    ("values", "expected"), [({"outlet_id": "O2"}, "another outlet"), ({"type": "credit_note"}, "type=order")]
)
def test_document_must_fit_the_invoice(get_import_error, rep_client, order, values, expected):
    send_and_approve(rep_client, order)

    assert expected in get_import_error(invoices=build_invoices(values | {"document_id": order["id"]})).cause


def test_document_must_be_approved(get_import_error, rep_client, order):
    send_document(rep_client, order)

    assert "not approved" in get_import_error(invoices=build_invoices({"document_id": order["id"]})).cause


def test_document_of_another_company_is_unknown(get_import_error, rep_client, order):
    send_and_approve(rep_client, order)

    error = get_import_error(
        company_id="other", **BASE_FILES, invoices=build_invoices({"document_id": order["id"]})
    )

    assert error.cause == "is not among the company's documents"


def search_invoice_numbers(client, query):
    return [item["number"] for item in client.get("/invoices", params={"query": query}).json()["items"]]


def test_search_finds_a_line_by_its_own_name(run_import, rep_client):
    run_import(invoices=build_invoices({"name": "Hədiyyə dəsti"}, {"number": "2", "name": "Tea"}))

    assert search_invoice_numbers(rep_client, "hediyye") == ["1"]


def test_search_finds_a_renamed_product_by_its_name_as_invoiced(run_import, rep_client):
    run_import(products=build_products({"name": "Ceylon"}), invoices=build_invoices())
    run_import(products=build_products({"name": "Lankaran"}), invoices=build_invoices({"number": "2"}))

    assert search_invoice_numbers(rep_client, "ceylon") == ["1"]
