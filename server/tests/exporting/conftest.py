import csv

import pytest

from tests.fixtures.documents import build_document, build_line, send_and_approve
from tests.fixtures.field import build_payment_body


@pytest.fixture(autouse=True)
def _start_after_midnight_in_baku(time_machine):
    time_machine.move_to("2027-03-15T21:30:00Z", tick=False)


@pytest.fixture
def run_export(run_command, company, tmp_path):
    def run(*options, file_format="csv", output_directory=tmp_path, company_id=company.id):
        required_options = ["--company", company_id, "--output-directory", output_directory]
        return run_command("export", *required_options, "--format", file_format, *options)

    return run


@pytest.fixture
def get_batch_directory(tmp_path, company):
    return lambda number=1: tmp_path / f"{company.id}-batch-{number:04}"


@pytest.fixture
def read_rows(get_batch_directory):
    def read(stem, batch_number=1):
        with (get_batch_directory(batch_number) / f"{stem}.csv").open(
            encoding="utf-8-sig", newline=""
        ) as file:
            return list(csv.DictReader(file))

    return read


@pytest.fixture
def approve_order(rep_client, outlet, create_product):
    def approve(qty=2, **product_columns):
        line = build_line(create_product(**product_columns), qty)
        return send_and_approve(rep_client, build_document(outlet, line))

    return approve


@pytest.fixture
def record_payment(rep_client, outlet):
    return lambda **fields: rep_client.post("/payments", json=build_payment_body(outlet, **fields)).json()
