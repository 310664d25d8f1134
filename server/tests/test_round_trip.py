"""The back office imports, the field writes, and the export comes back as invoices and payments."""

import csv
from decimal import Decimal

import pytest
from openpyxl import load_workbook
from sqlmodel import select

from karvan.catalog.tables import Product, Stock
from karvan.companies.tables import Representative
from karvan.outlets.tables import Outlet
from tests.fixtures.documents import build_document, build_line, send_and_approve
from tests.fixtures.field import build_payment_body

COMPANY_ID = "acme"
OWNER_TAX_ID = "0200432771"

INITIAL_FILES = {
    "company": "name,country,currency,vat_rate\nAcme,AZ,AZN,18",
    "representatives": "id,login,name,phone\n007,anar,Anar,+994501112233",
    "outlets": f"id,owner_tax_id,name,rep_id,credit_limit\n0042,{OWNER_TAX_ID},Market,007,1000",
    "products": "sku,name,unit,price,stock\n00123,=Çay,piece,3.35,100\n123,Şəkər,kg,1.1250,100",
    "promotions": "id,skus,type,value,starts_at,ends_at\nP1,00123,percent,10,2027-03-01,2027-03-31",
    "invoices": "number,outlet_id,date,sku,qty,price,discount\nA-1,0042,2027-03-01,123,11,5.00,10.00",
}
INITIAL_BALANCE = Decimal("45.00")
ORDER_TOTAL = Decimal("12.42")  # 3 x 3.35 less 10%, and 3 x 1.125.
RETURN_TOTAL = Decimal("28.64")  # 7 of the 11 units that were invoiced for 45.00.
CASH_AMOUNT = Decimal("20.00")


def fill_csv_numbers(path):
    with path.open(encoding="utf-8-sig", newline="") as file:
        header, *rows = csv.reader(file)
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        csv.writer(file).writerows([header, *([f"N-{row[1]}", *row[1:]] for row in rows)])


def fill_xlsx_numbers(path):
    workbook = load_workbook(path)
    for number_cell, type_cell, *_ in workbook.active.iter_rows(min_row=2):
        number_cell.value = f"N-{type_cell.value}"
    workbook.save(path)


@pytest.fixture
def run_successfully(run_command):
    def run(command, *arguments):
        result = run_command(command, "--company", COMPANY_ID, *arguments)
        assert result.exit_code == 0, result.output

    return run


@pytest.fixture
def initial_directory(run_successfully, tmp_path_factory):
    directory = tmp_path_factory.mktemp("initial")
    for stem, content in INITIAL_FILES.items():
        (directory / f"{stem}.csv").write_text(content, encoding="utf-8")
    run_successfully("import", directory)
    return directory


@pytest.fixture
def field_client(initial_directory, session, create_rep_client):
    """The representative's client, after an order, a return and a cash payment."""
    client = create_rep_client(session.exec(select(Representative).filter_by(company_id=COMPANY_ID)).one())
    outlet = session.exec(select(Outlet)).one()
    tea, sugar = session.exec(select(Product).order_by(Product.sku)).all()
    send_and_approve(client, build_document(outlet, build_line(tea, 3), build_line(sugar, 3)))
    send_and_approve(client, build_document(outlet, build_line(sugar, 7), type="return"))
    client.post("/payments", json=build_payment_body(outlet, amount=float(CASH_AMOUNT), note="=1+1"))
    return client


@pytest.fixture(params=["csv", "xlsx"])
def exported_paths(request, field_client, run_successfully, tmp_path):
    """The exported files by stem, with the invoice numbers filled in."""
    run_successfully("export", "--output-directory", tmp_path, "--format", request.param)
    paths = {path.stem: path for path in tmp_path.glob("*/*")}
    {"csv": fill_csv_numbers, "xlsx": fill_xlsx_numbers}[request.param](paths["documents"])
    return paths


@pytest.fixture
def get_owner_balance(field_client, create_owner_client):
    client = create_owner_client(OWNER_TAX_ID, COMPANY_ID)
    return lambda: client.get("/outlets").json(parse_float=Decimal)["items"][0]["balance"]


def test_only_cash_changes_debt_before_import(exported_paths, get_owner_balance):
    assert get_owner_balance() == INITIAL_BALANCE - CASH_AMOUNT


def test_order_return_and_cash_each_change_debt_once(exported_paths, run_successfully, get_owner_balance):
    for _ in range(2):
        run_successfully("import", exported_paths["documents"], exported_paths["payments"])

        assert get_owner_balance() == INITIAL_BALANCE + ORDER_TOTAL - RETURN_TOTAL - CASH_AMOUNT


def test_documents_show_their_imported_numbers(exported_paths, run_successfully, field_client):
    run_successfully("import", exported_paths["documents"])

    documents = field_client.get("/documents").json()["items"]
    numbers = {document["type"]: document["invoiceNumbers"] for document in documents}
    assert numbers == {"order": ["N-invoice"], "return": ["N-credit_note"]}


def test_imported_credit_note_does_not_reduce_returnables_again(
    exported_paths, run_successfully, field_client
):
    run_successfully("import", exported_paths["documents"])

    [customer] = field_client.get("/sync").json()["customers"]
    assert sorted(customer["returnables"].values()) == [[3, 9.04], [7, 19.74]]


def test_stock_count_is_reduced_by_orders_until_they_are_exported(
    field_client, initial_directory, run_successfully, session, tmp_path
):
    run_successfully("import", initial_directory / "products.csv")
    assert session.exec(select(Stock.qty)).all() == [97, 97]

    run_successfully("export", "--output-directory", tmp_path)
    run_successfully("import", initial_directory / "products.csv")

    assert session.exec(select(Stock.qty)).all() == [100, 100]
