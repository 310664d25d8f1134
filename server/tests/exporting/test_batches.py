import errno
import os
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from karvan.backoffice.exporting.service import ExportOptions, export_new_records
from karvan.payments.tables import Payment
from karvan.visits.stops import Stop, format_stop_id
from tests.fixtures.documents import build_document, build_line, send_document
from tests.fixtures.field import build_check_fields, build_skip_body, build_visit_body, post_check

KILLED_EXPORT_SCRIPT = """
import os, signal, sys
from unittest.mock import patch
from karvan.cli import cli

with patch(sys.argv[1], lambda *_, **__: os.kill(os.getpid(), signal.SIGKILL)):
    cli(sys.argv[2:])
"""


@pytest.fixture
def list_exported_payment_ids(read_rows, tmp_path):
    """Return the payment ids of each batch."""

    def list_ids():
        batch_numbers = range(1, len(list(tmp_path.iterdir())) + 1)
        return [[row["payment_id"] for row in read_rows("payments", number)] for number in batch_numbers]

    return list_ids


@pytest.fixture
def run_export_on_full_disk(run_export, monkeypatch):
    def raise_no_space(_):
        raise OSError(errno.ENOSPC, "No space left on device")

    def run():
        with monkeypatch.context() as patch:
            patch.setattr(os, "fsync", raise_no_space)
            return run_export()

    return run


def test_each_run_writes_next_batch_with_new_records_only(
    run_export, record_payment, list_exported_payment_ids
):
    first = record_payment()
    run_export()
    second = record_payment()
    run_export()
    run_export()

    assert list_exported_payment_ids() == [[first["id"]], [second["id"]], []]


def test_output_names_directory_and_counts(run_export, record_payment, get_batch_directory):
    record_payment()

    lines = run_export().stdout.splitlines()

    assert lines[:3] == [f"Wrote batch 1 to {get_batch_directory()}", "  documents: 0", "  payments: 1"]


def test_document_waits_for_approval(run_export, read_rows, rep_client, outlet, create_product):
    document = send_document(rep_client, build_document(outlet, build_line(create_product(), 1)))
    run_export()
    rep_client.post(f"/documents/{document['id']}/approve")
    run_export()

    assert [len(read_rows("documents", number)) for number in (1, 2)] == [0, 1]


def test_visit_waits_until_it_is_closed(run_export, read_rows, rep_client, outlet):
    body = build_visit_body(outletId=str(outlet.id))
    rep_client.post("/visits", json=body)
    run_export()
    rep_client.post("/visits", json=body | {"endedAt": body["startedAt"]})
    run_export()

    assert [len(read_rows("visits", number)) for number in (1, 2)] == [0, 1]


def test_next_batch_repeats_no_record_of_any_kind(
    run_export, read_rows, rep_client, outlet, company, approve_order, record_payment, create_equipment
):
    stop_id = format_stop_id(outlet.rep_id, Stop(company.get_today(), outlet.id))
    approve_order()
    record_payment()
    rep_client.post("/visits", json=build_visit_body(stopId=stop_id, endedAt="2027-03-15T21:45:00Z"))
    rep_client.post("/stop-skips", json=build_skip_body(stop_id))
    post_check(rep_client, build_check_fields(create_equipment(outlet)))

    run_export()
    run_export()

    stems = ("documents", "payments", "visits", "equipment_checks")
    assert [[len(read_rows(stem, number)) for stem in stems] for number in (1, 2)] == [[1, 1, 2, 1], [0] * 4]


def test_back_office_payment_is_not_exported(run_export, read_rows, create_payment, outlet):
    create_payment(outlet, "10.00")

    run_export()

    assert read_rows("payments") == []


def test_records_of_another_company_are_not_exported(run_export, record_payment, create_company):
    record_payment()

    assert "payments: 0" in run_export(company_id=create_company().id).stdout


def test_each_company_numbers_its_own_batches(run_export, create_company):
    run_export(company_id=create_company().id)

    assert "Wrote batch 1" in run_export().stdout


def test_earlier_batch_is_written_again_unchanged(
    run_export, record_payment, approve_order, get_batch_directory
):
    record_payment()
    approve_order()
    run_export()
    contents = {path: path.read_bytes() for path in get_batch_directory().iterdir()}
    record_payment()
    (get_batch_directory() / "payments.csv").unlink()

    run_export("--batch", 1)

    assert {path: path.read_bytes() for path in get_batch_directory().iterdir()} == contents


def test_unknown_batch_is_an_error(run_export):
    result = run_export("--batch", 7)

    assert (result.exit_code, result.stderr) == (1, "error: batch id=7 was not found\n")


def test_unknown_company_is_an_error(run_export):
    result = run_export(company_id="nobody")

    assert (result.exit_code, result.stderr) == (1, "error: company id=nobody was not found\n")


def test_new_batch_never_overwrites_existing_directory(run_export, get_batch_directory):
    get_batch_directory().mkdir()

    assert "already exists" in run_export().stderr


def test_batch_files_and_their_directories_are_fsynced(run_export, tmp_path, is_fsynced):
    run_export()

    assert all(map(is_fsynced, [tmp_path, *tmp_path.rglob("*")]))


def test_failed_run_leaves_no_files_and_marks_no_record(
    run_export_on_full_disk, record_payment, tmp_path, session
):
    record_payment()

    result = run_export_on_full_disk()

    assert (result.exit_code, list(tmp_path.iterdir())) == (1, [])
    assert session.exec(select(Payment.export_batch)).all() == [None]


def test_run_after_failure_writes_failed_batch_and_no_empty_one(
    run_export, run_export_on_full_disk, record_payment, list_exported_payment_ids
):
    payment = record_payment()
    run_export_on_full_disk()

    run_export()

    assert list_exported_payment_ids() == [[payment["id"]]]


@pytest.mark.parametrize("killed_in", ["files._publish_directory", "batches.complete_batch"])
def test_killed_run_leaves_each_record_in_one_batch(
    run_export, record_payment, list_exported_payment_ids, company, tmp_path, server_environment, killed_in
):
    first = record_payment()
    arguments = ["export", "--company", company.id, "--output-directory", tmp_path, "--format", "csv"]
    script = [sys.executable, "-c", KILLED_EXPORT_SCRIPT, f"karvan.backoffice.exporting.{killed_in}"]
    process = subprocess.run([*script, *arguments], env=os.environ | server_environment)
    second = record_payment()

    run_export()

    assert process.returncode == -signal.SIGKILL
    assert list_exported_payment_ids() == [[first["id"]], [second["id"]]]


def test_concurrent_runs_and_writes_leave_each_record_in_one_batch(
    engine, company, tmp_path, record_payment, list_exported_payment_ids
):
    def export_repeatedly(run_count):
        for _ in range(run_count):
            list(export_new_records(engine, options=ExportOptions(company.id, tmp_path, "csv", tmp_path)))

    with ThreadPoolExecutor() as executor:
        exports = executor.map(export_repeatedly, [4, 4])
        recorded_ids = [record_payment()["id"] for _ in range(30)]
        list(exports)
    export_repeatedly(1)

    exported_ids = [payment_id for batch in list_exported_payment_ids() for payment_id in batch]
    assert sorted(exported_ids) == sorted(recorded_ids)
