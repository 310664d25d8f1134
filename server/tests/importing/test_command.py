import os

import pytest

from karvan.backoffice.importing.results import Counts
from karvan.commands import importing
from tests.importing.files import BASE_FILES, COMPANY_ID, OTHER_FILES, build_invoices, build_workbook

ALL_FILES = BASE_FILES | OTHER_FILES


@pytest.fixture
def import_paths(run_command):
    return lambda *arguments: run_command("import", "--company", COMPANY_ID, *arguments)


def test_success_prints_counts_of_every_kind_in_load_order(import_paths, create_directory):
    paths = sorted(create_directory(**ALL_FILES).iterdir())

    result = import_paths(*paths)

    assert result.exit_code == 0
    assert [line.split(":")[0] for line in result.stdout.splitlines()] == [*ALL_FILES, "stock"]
    assert "outlets: 2 created, 0 updated, 0 unchanged" in result.stdout


def test_repeated_import_changes_nothing(run_import):
    first = run_import(**ALL_FILES)

    second = run_import(**ALL_FILES)

    assert second.counts == {kind: Counts(unchanged=counts.created) for kind, counts in first.counts.items()}


def test_xlsx_files_load_the_same_records_as_csv_files(run_import):
    run_import(**ALL_FILES)
    workbooks = {
        kind: build_workbook(*(line.split(",") for line in content.splitlines()))
        for kind, content in ALL_FILES.items()
    }

    counts = run_import(**workbooks).counts

    assert all(counts[kind].unchanged and not counts[kind].changed for kind in ALL_FILES)


def test_dry_run_stores_nothing(import_paths, create_directory, query_rows):
    assert import_paths(create_directory(**ALL_FILES), "--dry-run").exit_code == 0
    assert query_rows("SELECT id FROM company") == []


def test_dry_run_reports_the_counts_of_a_real_run(import_paths, create_directory):
    directory = create_directory(**ALL_FILES)

    dry_run = import_paths(directory, "--dry-run")

    assert dry_run.stdout == import_paths(directory).stdout + "Dry run: nothing was stored.\n"


def test_error_names_file_row_column_value_and_cause(import_paths, create_directory):
    directory = create_directory(**BASE_FILES, invoices=build_invoices({}, {"sku": "COFFEE"}))

    result = import_paths(directory)

    assert result.exit_code == 1
    assert "invoices.csv, row 3, column sku, value 'COFFEE': 'COFFEE' is not among" in result.stderr


def test_error_in_the_last_file_loads_nothing(get_import_error, query_rows):
    get_import_error(**ALL_FILES | {"payments": "reference,outlet_id,date,amount\nB-1,O1,2027-03-10,"})

    assert query_rows("SELECT id FROM company") == []


@pytest.mark.parametrize("invalid_values", [{"qty": "many"}, {"line_total": "1.00"}])
def test_first_100_errors_are_listed_with_the_total(import_paths, create_directory, invalid_values):
    result = import_paths(create_directory(**BASE_FILES, invoices=build_invoices(*[invalid_values] * 1200)))

    summary, *errors = result.stderr.splitlines()[-101:]
    assert "1200 errors" in summary
    assert [error.split(", ")[1] for error in errors] == [f"row {number}" for number in range(2, 102)]


def test_errors_of_several_files_are_listed_together(get_import_errors):
    errors = get_import_errors(**ALL_FILES | {"prices": "sku", "invoices": build_invoices({"qty": 0})})

    assert [error.path.name for error in errors] == ["prices.csv", "invoices.csv"]


def test_rows_that_refer_to_an_invalid_record_are_not_reported(get_import_error):
    error = get_import_error(**ALL_FILES | {"products": BASE_FILES["products"].replace("5.00", "free")})

    assert (error.path.name, error.column) == ("products.csv", "price")


def test_long_run_shows_progress(import_paths, create_directory, monkeypatch):
    monkeypatch.setattr(importing, "PROGRESS_LOG_INTERVAL_SECONDS", 0)

    result = import_paths(create_directory(**BASE_FILES, invoices=build_invoices() + "\n" * 10_000))

    assert "invoices.csv: read 10,000 rows" in result.stderr


def test_first_import_needs_the_company_file(import_paths, create_directory):
    result = import_paths(create_directory(products=BASE_FILES["products"]))

    assert result.exit_code == 1
    assert "company.csv" in result.stderr


def test_file_above_200_mb_is_refused(import_paths, create_directory):
    path = create_directory(invoices="") / "invoices.csv"
    os.truncate(path, 200 * 1024**2 + 1)

    assert "limit of 200 MB" in import_paths(path).stderr


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("invoice.csv", "must be one of"),
        ("invoices.xls", "save it as"),
        ("outlets.xlsx", "holds outlets too"),
    ],
)
def test_spreadsheet_that_would_be_skipped_is_an_error(import_paths, create_directory, name, expected):
    directory = create_directory(**BASE_FILES)
    (directory / name).touch()

    assert expected in import_paths(directory).stderr


@pytest.mark.parametrize("name", ["~$outlets.xlsx", "._outlets.csv", "README.md"])
def test_lock_files_and_other_documents_are_ignored(import_paths, create_directory, name):
    directory = create_directory(**BASE_FILES)
    (directory / name).touch()

    assert import_paths(directory).exit_code == 0


def test_missing_path_is_an_error(import_paths, tmp_path):
    assert "No such file" in import_paths(tmp_path / "products.csv").stderr


def test_directory_without_files_is_an_error(import_paths, create_directory):
    assert "holds no .csv or .xlsx file" in import_paths(create_directory()).stderr


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--encoding", "latin-99"),
        ("--encoding", "base64"),
        ("--decimal-separator", ";"),
        ("--date-format", "DD/MM"),
        ("--date-format", "%d/%d/%Y"),
    ],
)
def test_invalid_option_is_named(import_paths, create_directory, option, value):
    result = import_paths(create_directory(**BASE_FILES), option, value)

    assert result.exit_code == 1
    assert f"{option}={value!r}" in result.stderr


def test_companies_do_not_share_records(run_import):
    first = run_import(**ALL_FILES)

    assert run_import(company_id="other", **ALL_FILES).counts == first.counts
