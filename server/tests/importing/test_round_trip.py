"""An exported batch comes back as invoices and payments."""

import csv

import pytest
from openpyxl import load_workbook
from sqlmodel import select

from karvan.catalog.tables import Product
from tests.fixtures.documents import build_document, build_line, send_and_approve
from tests.fixtures.field import build_payment_body
from tests.importing.files import COMPANY_ID, build_products


def fill_invoice_number(path):
    if path.suffix == ".xlsx":
        workbook = load_workbook(path)
        header, line = workbook.active.rows
        line[[cell.value for cell in header].index("number")].value = "A-1"
        workbook.save(path)
    else:
        header, line = csv.reader(path.read_text("utf-8-sig").splitlines())
        line[header.index("number")] = "A-1"
        with path.open("w", encoding="utf-8-sig", newline="") as file:
            csv.writer(file).writerows([header, line])


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@pytest.mark.parametrize("sku", ["=1+1", "00123"])
def test_exported_order_and_cash_change_the_debt_once(
    run_import, run_command, session, rep_client, outlet, get_balance, tmp_path, file_format, sku
):
    run_import(products=build_products({"sku": sku, "price": "1.1250", "stock": 100}))
    product = session.exec(select(Product).filter_by(sku=sku)).one()
    send_and_approve(rep_client, build_document(outlet, build_line(product, 80)))
    rep_client.post("/payments", json=build_payment_body(outlet, amount=30)).raise_for_status()
    output_directory = tmp_path / "export"
    run_command(
        "export", "--company", COMPANY_ID, "--output-directory", output_directory, "--format", file_format
    )
    [documents_path] = output_directory.rglob("documents.*")
    fill_invoice_number(documents_path)

    result = run_command(
        "import", "--company", COMPANY_ID, documents_path, documents_path.with_stem("payments")
    )

    assert result.exit_code == 0, result.stderr
    assert get_balance(outlet) == 90 - 30
