from datetime import date
from decimal import Decimal
from zipfile import ZipFile

import pytest

from karvan.backoffice.importing.results import Counts
from tests.importing.files import COMPANY_ID, build_workbook

pytestmark = pytest.mark.usefixtures("company")

HEADER = ["sku", "name", "unit", "price", "stock", "vat_rate"]
TEA = ["TEA", "Tea", "piece", 5]


def replace_sheet_xml(path, old, new):
    with ZipFile(path) as archive:
        parts = {name: archive.read(name) for name in archive.namelist()}
    assert old in parts["xl/worksheets/sheet1.xml"]
    with ZipFile(path, "w") as archive:
        for name, content in parts.items():
            archive.writestr(name, content.replace(old, new))


def test_date_and_number_cells_need_no_options(run_import, query_rows):
    header = ["number", "outlet_id", "date", "sku", "qty", "price"]

    run_import(invoices=build_workbook(["March"], [], header, [7, "O1", date(2027, 4, 3), "TEA", 1.125, 8]))

    assert query_rows("SELECT number, date, total FROM invoice") == [("7", date(2027, 4, 3), 9)]


def test_number_cell_ignores_the_decimal_separator_option(run_import, query_values):
    run_import(products=build_workbook(HEADER, ["TEA", "Tea", "piece", 1.125]), decimal_separator=",")

    assert Decimal("1.125") in query_values("SELECT price FROM product")


def test_floating_point_error_in_a_number_cell_is_dropped(run_import, query_values):
    run_import(products=build_workbook(HEADER, ["TEA", "Tea", "piece", 0.1 + 0.7]))

    assert Decimal("0.8") in query_values("SELECT price FROM product")


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [(17850.0, "General", "17850"), (123, "00000", "00123"), (4760012345678, "0.00E+00", "4760012345678")],
)
def test_id_in_a_number_cell_is_read_as_digits(run_import, query_values, value, number_format, expected):
    run_import(
        products=build_workbook(HEADER, [value, "Salt", "kg", 1, 1], number_formats={"A2": number_format})
    )

    assert expected in query_values("SELECT sku FROM product")


@pytest.mark.parametrize("value", [1.1, 12345678901234567, date(2027, 3, 1)])
def test_id_that_excel_has_converted_is_an_error(get_import_error, value):
    assert (
        "format the column as text"
        in get_import_error(products=build_workbook(HEADER, [value, *TEA[1:], 1])).cause
    )


@pytest.mark.parametrize(("value", "number_format"), [(0.18, "0%"), (18, '0"%"')])
def test_percentage_is_read_as_shown(run_import, query_values, value, number_format):
    run_import(products=build_workbook(HEADER, [*TEA, 1, value], number_formats={"F2": number_format}))

    assert 18 in query_values("SELECT vat_rate FROM product")


def test_percentage_in_an_amount_column_is_an_error(get_import_error):
    error = get_import_error(products=build_workbook(HEADER, TEA, number_formats={"D2": "0%"}))

    assert (error.column, error.value) == ("price", "500%")


def test_formula_without_a_result_is_an_error(get_import_error):
    error = get_import_error(products=build_workbook(HEADER, [*TEA, 1, "=9*2"]))

    assert (error.row_number, error.column, error.value) == (2, "vat_rate", "=9*2")


def test_formula_is_read_as_its_saved_result(run_command, create_directory, get_stock):
    directory = create_directory(products=build_workbook(HEADER, [], [*TEA, "=6*7"]))
    replace_sheet_xml(directory / "products.xlsx", b"<f>6*7</f><v />", b"<f>6*7</f><v>42</v>")

    run_command("import", "--company", COMPANY_ID, directory)

    assert get_stock() == 42


def test_wrong_stored_sheet_size_truncates_no_rows(run_command, create_directory, get_stock):
    directory = create_directory(products=build_workbook(HEADER, [*TEA, 42]))
    replace_sheet_xml(directory / "products.xlsx", b'ref="A1:F2"', b'ref="A1:A1"')

    run_command("import", "--company", COMPANY_ID, directory)

    assert get_stock() == 42


def test_several_sheets_with_data_are_an_error(get_import_error):
    workbook = build_workbook(HEADER, TEA)
    workbook.create_sheet("April").append(TEA)

    assert "several sheets" in get_import_error(products=workbook).cause


@pytest.mark.parametrize(("title", "first_rows"), [("Products", [["Notes"]]), ("Data", [])])
def test_sheet_named_for_the_kind_or_the_only_filled_sheet_is_read(run_import, title, first_rows):
    workbook = build_workbook(*first_rows)
    sheet = workbook.create_sheet(title)
    sheet.append(HEADER)
    sheet.append(TEA)

    assert run_import(products=workbook).counts["products"] == Counts(unchanged=1)


def test_file_that_is_no_workbook_is_an_error(run_command, tmp_path):
    (tmp_path / "products.xlsx").write_text("sku,name")

    assert "not a readable XLSX" in run_command("import", "--company", COMPANY_ID, tmp_path).stderr
