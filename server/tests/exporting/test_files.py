from datetime import datetime

import pytest
from openpyxl import load_workbook

from karvan.backoffice.exporting import spreadsheets
from karvan.visits.stops import Stop, format_stop_id
from tests.fixtures.documents import build_document, build_line, send_and_approve
from tests.fixtures.field import (
    build_check_fields,
    build_skip_body,
    build_visit_body,
    encode_image,
    post_check,
)


@pytest.fixture
def read_cells(get_batch_directory):
    def read(stem):
        header, first_row = load_workbook(get_batch_directory() / f"{stem}.xlsx").active.rows
        return {title.value: cell for title, cell in zip(header, first_row, strict=True)}

    return read


def select_values(row, *names):
    return [row[name] for name in names]


def test_order_line_has_invoice_columns_and_back_office_ids(
    run_export, read_rows, approve_order, outlet, rep
):
    document = approve_order(sku="00123")

    run_export()

    assert read_rows("documents") == [
        {
            "number": "",
            "type": "invoice",
            "date": "2027-03-16",
            "outlet_id": outlet.code,
            "outlet_name": outlet.name,
            "rep_id": rep.code,
            "sku": "00123",
            "name": "Black tea",
            "unit": "piece",
            "qty": "2",
            "price": "5.00",
            "discount": "0.00",
            "line_total": "10.00",
            "vat_rate": "18.00",
            "due_date": "",
            "document_id": document["id"],
            "cancelled": "false",
            "free_qty": "0",
            "over_credit_limit": "false",
            "approved_at": "2027-03-16 01:30:00",
            "visit_id": "",
        }
    ]


def test_order_above_credit_limit_is_flagged(run_export, read_rows, approve_order):
    approve_order(qty=201)

    run_export()

    assert read_rows("documents")[0]["over_credit_limit"] == "true"


def test_return_is_a_credit_note(run_export, read_rows, rep_client, outlet, create_product, create_invoice):
    product = create_product()
    create_invoice(outlet, lines=[(product, 11, "5.00", "10.00")])
    send_and_approve(rep_client, build_document(outlet, build_line(product, 11), type="return"))

    run_export()

    [row] = read_rows("documents")
    assert select_values(row, "type", "qty", "price", "line_total") == [
        "credit_note",
        "11",
        "4.0909",
        "45.00",
    ]


def test_payment_reference_is_receipt_number(run_export, read_rows, record_payment):
    payment = record_payment(amount=12.5)

    run_export()

    [row] = read_rows("payments")
    assert select_values(row, "reference", "date", "amount") == [
        payment["receiptNumber"],
        "2027-03-16",
        "12.50",
    ]


def test_visit_has_local_times_and_flags(run_export, read_rows, rep_client, outlet):
    body = build_visit_body(outletId=str(outlet.id), endedAt="2027-03-15T21:45:00Z", startLat=None)
    rep_client.post("/visits", json=body)

    run_export()

    [row] = read_rows("visits")
    assert select_values(row, "status", "ended_at", "flags") == ["done", "2027-03-16 01:45:00", "no_location"]


def test_skipped_stop_is_a_row_of_visits(run_export, read_rows, rep_client, outlet, company):
    stop_id = format_stop_id(outlet.rep_id, Stop(company.get_today(), outlet.id))
    rep_client.post("/stop-skips", json=build_skip_body(stop_id, reason="Closed"))

    run_export()

    [row] = read_rows("visits")
    assert select_values(row, "status", "stop_date", "skip_reason") == ["skipped", "2027-03-16", "Closed"]


def test_equipment_check_names_its_copied_photo(
    run_export, read_rows, get_batch_directory, rep_client, outlet, create_equipment
):
    equipment = create_equipment(outlet)
    post_check(rep_client, build_check_fields(equipment))

    run_export()

    [row] = read_rows("equipment_checks")
    assert row["equipment_id"] == equipment.code
    assert (get_batch_directory() / row["photo"]).read_bytes() == encode_image()


def test_missing_photo_is_reported_and_batch_is_written(
    run_export, read_rows, rep_client, outlet, create_equipment, server_settings
):
    fields = build_check_fields(create_equipment(outlet))
    post_check(rep_client, fields)
    [photo_path] = server_settings.upload_directory.rglob(f"{fields['id']}*")
    photo_path.unlink()

    result = run_export()

    assert f"photo {photo_path} is missing" in result.stderr
    assert len(read_rows("equipment_checks")) == 1


def test_csv_begins_with_byte_order_mark(run_export, get_batch_directory):
    run_export()

    assert (get_batch_directory() / "payments.csv").read_bytes().startswith(b"\xef\xbb\xbfreference,")


def test_csv_price_never_has_three_decimals(run_export, read_rows, approve_order):
    approve_order(price="1.125")

    run_export()

    assert read_rows("documents")[0]["price"] == "1.1250"


@pytest.mark.parametrize("note", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1"])
def test_csv_formula_gets_an_apostrophe(run_export, read_rows, record_payment, note):
    record_payment(note=note)

    run_export()

    assert read_rows("payments")[0]["note"] == f"'{note}"


def test_xlsx_is_the_default_format(run_command, company, tmp_path):
    run_command("export", "--company", company.id, "--output-directory", tmp_path)

    assert {path.suffix for path in tmp_path.glob("*/*")} == {".xlsx"}


def test_xlsx_keeps_leading_zeros(run_export, read_cells, approve_order):
    approve_order(sku="00123")

    run_export(file_format="xlsx")

    assert read_cells("documents")["sku"].value == "00123"


def test_xlsx_amounts_and_times_are_typed(run_export, read_cells, record_payment):
    record_payment(amount=12.5)

    run_export(file_format="xlsx")

    cells = read_cells("payments")
    assert (cells["amount"].value, cells["created_at"].value) == (
        12.5,
        datetime.fromisoformat("2027-03-16 01:30"),
    )


@pytest.mark.parametrize(
    ("note", "expected"),
    [("=1+1", "=1+1"), ("#N/A", "#N/A"), ("a\x07b\uffffc", "a b c"), ("شای\nçay", "شای\nçay")],
)
def test_xlsx_text_stays_text(run_export, read_cells, record_payment, note, expected):
    record_payment(note=note)

    run_export(file_format="xlsx")

    cell = read_cells("payments")["note"]
    assert (cell.data_type, cell.value) == ("s", expected)


def test_batch_too_large_for_xlsx_can_be_written_as_csv(run_export, read_rows, record_payment, monkeypatch):
    monkeypatch.setattr(spreadsheets, "MAX_XLSX_ROW_COUNT", 1)
    record_payment()

    assert "use --format csv" in run_export(file_format="xlsx").stderr
    run_export()
    assert len(read_rows("payments")) == 1
