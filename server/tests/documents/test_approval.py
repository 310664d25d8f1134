from datetime import timedelta

import pytest
from sqlmodel import select, update

from karvan.outlets.tables import Outlet, OutletRevision
from tests.fixtures.documents import build_version, send_and_approve, send_document
from tests.fixtures.field import get_error


@pytest.fixture
def document_path(rep_client, order):
    """The document_path of the order, which has been sent."""
    send_document(rep_client, order)
    return f"/documents/{order['id']}"


def test_approval_keeps_reservation(rep_client, document_path, product, get_stock):
    assert rep_client.post(f"{document_path}/approve").json()["status"] == "approved"
    assert get_stock(product) == 90


def test_approval_changes_no_balance(rep_client, document_path, outlet, get_balance):
    rep_client.post(f"{document_path}/approve").raise_for_status()

    assert get_balance(outlet) == 0


def test_approval_can_be_repeated(rep_client, document_path):
    first_response = rep_client.post(f"{document_path}/approve").json()

    assert rep_client.post(f"{document_path}/approve").json() == first_response


def test_approval_increments_outlet_revision(rep_client, document_path, session):
    rep_client.post(f"{document_path}/approve")

    assert session.exec(select(OutletRevision.revision)).all() == [1]


def test_approval_of_stored_version_succeeds(rep_client, document_path, order):
    response = rep_client.post(f"{document_path}/approve", json={"updatedAt": order["updatedAt"]})

    assert response.json()["status"] == "approved"


def test_approval_of_replaced_version_is_refused(rep_client, document_path, order):
    send_document(rep_client, build_version(order))

    response = rep_client.post(f"{document_path}/approve", json={"updatedAt": order["updatedAt"]})

    assert get_error(response) == (409, "document_changed")


def test_approval_of_withdrawn_document_is_refused(rep_client, document_path):
    rep_client.delete(document_path)

    assert get_error(rep_client.post(f"{document_path}/approve")) == (409, "document_rejected")


def test_approval_for_deactivated_outlet_is_refused(rep_client, document_path, session):
    session.exec(update(Outlet).values(active=False))

    assert get_error(rep_client.post(f"{document_path}/approve")) == (409, "outlet_inactive")


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/approve"), ("DELETE", ""), ("GET", "")])
def test_document_of_another_representative_is_not_found(
    create_rep_client, create_rep, document_path, method, suffix
):
    response = create_rep_client(create_rep()).request(method, document_path + suffix)

    assert get_error(response) == (404, "not_found")


def test_repeated_withdrawal_releases_stock_once(rep_client, document_path, product, get_stock):
    rep_client.delete(document_path)
    document = rep_client.delete(document_path).json()

    assert (document["status"], document["rejectionReason"]) == ("rejected", "withdrawn")
    assert get_stock(product) == 100


def test_approved_document_cannot_be_withdrawn(rep_client, document_path):
    rep_client.post(f"{document_path}/approve")

    assert get_error(rep_client.delete(document_path)) == (409, "document_locked")


def test_job_rejects_document_after_24_hours(
    rep_client, document_path, product, get_stock, run_expiry, time_machine
):
    time_machine.shift(timedelta(hours=24))

    assert run_expiry() == 1
    assert (rep_client.get(document_path).json()["rejectionReason"], get_stock(product)) == ("expired", 100)


def test_job_keeps_document_within_24_hours(document_path, run_expiry, time_machine):
    time_machine.shift(timedelta(hours=23, minutes=59))

    assert run_expiry() == 0


def test_job_keeps_approved_document(rep_client, order, run_expiry, time_machine):
    send_and_approve(rep_client, order)
    time_machine.shift(timedelta(days=2))

    assert run_expiry() == 0


def test_newer_version_restarts_timeout(rep_client, document_path, order, run_expiry, time_machine):
    time_machine.shift(timedelta(hours=23))
    send_document(rep_client, build_version(order))
    time_machine.shift(timedelta(hours=23))

    assert run_expiry() == 0


def test_late_approval_expires_document_before_job_runs(
    rep_client, document_path, product, get_stock, time_machine
):
    time_machine.shift(timedelta(hours=24))

    assert get_error(rep_client.post(f"{document_path}/approve")) == (409, "document_rejected")
    assert (rep_client.get(document_path).json()["rejectionReason"], get_stock(product)) == ("expired", 100)


def test_late_resend_reports_expiry_before_job_runs(rep_client, document_path, order, time_machine):
    time_machine.shift(timedelta(hours=24))

    assert send_document(rep_client, order)["rejectionReason"] == "expired"
