from datetime import date
from decimal import Decimal

import pytest

from karvan.backoffice.importing.results import Counts
from tests.importing.files import build_invoices, build_outlets, build_payments, build_products

pytestmark = pytest.mark.usefixtures("company")

HEADER = "sku,name,unit,price,units_per_case"
ROW = "TEA,Tea,piece,5.00,1"


def build_adjustments(*amounts):
    rows = [
        {"reference": f"B-{index}", "type": "adjustment", "amount": f'"{amount}"'}
        for index, amount in enumerate(amounts)
    ]
    return build_payments(*rows)


def build_dated_payments(*dates):
    return build_payments(*({"reference": f"B-{index}", "date": text} for index, text in enumerate(dates)))


@pytest.mark.parametrize(
    "content",
    [
        f"{HEADER}\n{ROW}".replace(",", ";"),
        f"{HEADER}\n{ROW}".replace(",", "\t"),
        f"{HEADER}\n{ROW}".replace(",", " , "),
        f"\ufeff{HEADER}\r\n{ROW}\r\n",
        f" SKU ,Name,UNİT,Prıce,Units per Case\n{ROW}",
        f"No,{HEADER},Comment\n1,{ROW},new",
        f"\n{HEADER}\n\n,,,,\n{ROW}\n \n",
        f'"Xəzər" MMC; price list\nName,March\n\n{HEADER}\n{ROW}',
        f"{HEADER}\n{ROW}\n{HEADER}",
        "sku,name,unit,price\nTEA,Tea,piece,5.00,",
    ],
)
def test_layout_variant_loads_the_same_record(run_import, content):
    assert run_import(products=content).counts["products"] == Counts(unchanged=1)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1 234,56", "1234.56"),
        ("1\u00a0234,56", "1234.56"),
        ("1.234,56", "1234.56"),
        ("1,234.56", "1234.56"),
        ("1.234.567", "1234567"),
        ("12,50", "12.50"),
        ("٢٥٠٠٠", "25000"),
        ("۱۲٫۵", "12.5"),
        ("\u221220.5", "-20.5"),
        ("(20.5)", "-20.5"),
        ("20,5-", "-20.5"),
    ],
)
def test_number_is_read_as_written(run_import, query_values, text, expected):
    run_import(payments=build_adjustments(text))

    assert query_values("SELECT amount FROM payment") == [Decimal(expected)]


@pytest.mark.parametrize(
    "text", ["NaN", "1,2,3", "12 34", "$5", "5%", "-", "1.25E+03", "1.2345", "1" + "0" * 12]
)
def test_malformed_amount_is_an_error(get_import_error, text):
    assert get_import_error(payments=build_adjustments(text)).value == text


@pytest.mark.parametrize("amounts", [["1,250"], ["1.250", "7"], ["1,250", "2.50", "2,50"]])
def test_ambiguous_number_names_the_option(get_import_error, amounts):
    error = get_import_error(payments=build_adjustments(*amounts))

    assert error.cause == "is ambiguous (1.25 or 1250); pass --decimal-separator '.' or ','"


@pytest.mark.parametrize(("separator", "expected"), [(",", "1.25"), (".", "1250")])
def test_decimal_separator_option_resolves_a_number(run_import, query_values, separator, expected):
    run_import(payments=build_adjustments("1,250"), decimal_separator=separator)

    assert query_values("SELECT amount FROM payment") == [Decimal(expected)]


def test_number_that_contradicts_the_option_is_an_error(get_import_error):
    assert (
        "--decimal-separator"
        in get_import_error(payments=build_adjustments("12,50"), decimal_separator=".").cause
    )


def test_separator_is_inferred_from_a_later_number_with_a_warning(run_import, query_values):
    [warning] = run_import(payments=build_adjustments("1.250", "2,50")).warnings

    assert query_values("SELECT amount FROM payment ORDER BY id") == [1250, Decimal("2.50")]
    assert "'2,50'" in warning


def test_separator_is_not_inferred_from_coordinates(get_import_error):
    outlets = build_outlets({"credit_limit": "1.250", "lat": "40.409", "lng": "49.8671"})

    assert get_import_error(outlets=outlets).column == "credit_limit"


@pytest.mark.parametrize(
    "text", ["31.03.2027", "31/03/2027", "3/31/2027", "2027/03/31", "31.03.2027 14:05:00", "٣١.٠٣.٢٠٢٧"]
)
def test_date_is_read_as_written(run_import, query_values, text):
    run_import(payments=build_dated_payments(text))

    assert query_values("SELECT date FROM payment") == [date(2027, 3, 31)]


@pytest.mark.parametrize(
    "dates",
    [["03/04/2027"], ["03/04/2027", "31/03/2027", "03/31/2027"], ["03/04/2027", "31.03.2027"], ["03.04.27"]],
)
def test_ambiguous_date_names_the_option(get_import_error, dates):
    assert "--date-format" in get_import_error(payments=build_dated_payments(*dates)).cause


@pytest.mark.parametrize(
    ("dates", "date_format"),
    [
        (["03.04.2027"], None),
        (["03/04/2027", "31/03/2027"], None),
        (["04/03/2027", "03/31/2027"], None),
        (["03/04/2027", "2027-03-31"], "DD/MM/YYYY"),
        (["04/03/2027"], "%m/%d/%Y"),
    ],
)
def test_file_or_option_determines_the_date_order(run_import, query_values, dates, date_format):
    run_import(payments=build_dated_payments(*dates), date_format=date_format)

    assert query_values("SELECT date FROM payment WHERE reference = 'B-0'") == [date(2027, 4, 3)]


def test_date_that_contradicts_the_option_is_an_error(get_import_error):
    assert (
        get_import_error(payments=build_dated_payments("31/03/2027"), date_format="MM/DD/YYYY").column
        == "date"
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [("17850.0", "17850"), ("\u200f١٧٨٥٠", "17850"), ("'=1+1", "=1+1"), ("'-5", "-5"), ("12E3", "12E3")],
)
def test_id_is_stored_without_spreadsheet_artifacts(run_import, query_values, text, expected):
    run_import(outlets=build_outlets({"id": text}))

    assert expected in query_values("SELECT code FROM outlet")


def test_id_in_scientific_notation_is_an_error(get_import_error):
    assert (
        "lost digits" in get_import_error(products=build_products({"sku": "4.76001E+12", "stock": 1})).cause
    )


def test_invoice_number_grouped_with_spaces_is_the_same_invoice(run_import):
    run_import(invoices=build_invoices({"number": "1001"}))

    assert run_import(invoices=build_invoices({"number": "1\u00a0001"})).counts["invoices"].unchanged == 1


def test_invoice_number_grouped_with_a_dot_is_an_error(get_import_error):
    assert "thousands separators" in get_import_error(invoices=build_invoices({"number": "1.001"})).cause


def test_decoding_error_names_the_option(get_import_error):
    assert "--encoding" in get_import_error(products=build_products({"name": "Çay"}).encode("cp1254")).cause


def test_decoding_error_far_into_a_streamed_file_is_reported(get_import_error):
    assert "--encoding" in get_import_error(invoices=build_invoices(*[{}] * 1000).encode() + b"\xfe").cause


@pytest.mark.parametrize("encoding", ["cp1254", "utf-16"])
def test_encoding_option_decodes_the_file(run_import, query_values, encoding):
    run_import(products=build_products({"name": "Şeker"}).encode(encoding), encoding=encoding)

    assert "Şeker" in query_values("SELECT name ->> 'default' FROM product")


@pytest.mark.parametrize(
    ("content", "row_number", "expected"),
    [
        ("", 1, "lacks the required columns: sku, name, unit, price"),
        ("sku,name,unit\nTEA,Tea,piece", 1, "lacks the required columns: price"),
        (f"{HEADER},Price\n{ROW},6", 1, "repeats the columns: price"),
        (f"{HEADER}\nTEA,Tea,piece,5,50,1", 2, "has 6 cells and the header has 5"),
        (f"{HEADER}\nTEA,Tea,piece,5,50,", 2, "has 6 cells and the header has 5"),
        (f"{HEADER}\nTEA,Tea,piece,12", 2, "has 4 cells and the header has 5"),
        (f'{HEADER}\nTEA,"Tea,piece,5,1\nSUGAR,Sugar,kg,2,1', 2, "quotation mark is unbalanced"),
        (f'{HEADER}\nTEA,"Tea,piece,5,1\nSUGAR,Sugar 2",kg,2,1', 2, "several rows"),
        (f"{HEADER}\n{ROW}\n\n{ROW}", 4, "repeats the key of row 2"),
        (f"{HEADER}\nTEA,Tea\0,piece,5,1", 2, "U+0000"),
        (f"sku,name,unit,price\nTEA,Tea,piece,5\n{HEADER}", 3, "has 5 cells and the header has 4"),
        (f"{HEADER}\nTEA,#N/A,piece,5,1", 2, "spreadsheet error"),
        (f"{HEADER}\nTEA,{'x' * 501},piece,5,1", 2, "limit of 500"),
    ],
    ids=lambda value: str(value)[-30:],
)
def test_malformed_file_is_an_error_at_its_row(get_import_error, content, row_number, expected):
    error = get_import_error(products=content)

    assert error.row_number == row_number
    assert expected in error.cause


def test_ignored_column_is_named_in_a_warning(run_import):
    [warning] = run_import(invoices=build_invoices({"discont": "5.00"})).warnings

    assert "'discont'" in warning
