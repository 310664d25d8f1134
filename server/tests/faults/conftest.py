from datetime import timedelta

import httpx2
import pytest

from karvan.auth.accounts import issue_account
from karvan.visits.stops import Stop, format_stop_id
from tests.faults.operations import PASSWORD, PRIVATE_TEXT, Request
from tests.fixtures.documents import build_document, build_line, send_and_approve, send_document
from tests.fixtures.field import (
    build_check_fields,
    build_payment_body,
    build_skip_body,
    build_visit_body,
    encode_image,
    post_check,
)
from tests.fixtures.processes import HOST

REP_ONLY = ("rep",)
TIMEOUT_SECONDS = 60


@pytest.fixture
def outlet(create_outlet):
    return create_outlet(name=f"{PRIVATE_TEXT} Market")


@pytest.fixture
def product(create_product):
    return create_product(name=f"{PRIVATE_TEXT} Tea")


@pytest.fixture
def valid_requests(
    session, company, rep, outlet, product, create_rep_client, create_invoice, create_equipment
):
    """A request to each operation, which succeeds for the representative or the owner of `outlet`."""
    issue_account(session, company_id=company.id, role="rep", login=rep.login, password=PASSWORD)
    client, today = create_rep_client(rep), company.get_today()
    invoices = [
        create_invoice(outlet, lines=[(product, 10, "77.77")], date=today - timedelta(days))
        for days in range(3)
    ]
    approved, pending, unsent = (build_document(outlet, build_line(product, 1)) for _ in range(3))
    send_and_approve(client, approved)
    send_document(client, pending)
    equipment = create_equipment(outlet)
    check = post_check(client, build_check_fields(equipment)).json()
    stop_id = format_stop_id(rep.id, Stop(today, outlet.id))
    outlet_filter = {"outletId": str(outlet.id)}
    credentials = {"role": "rep", "login": rep.login, "password": PASSWORD}
    return {
        "GET /health": Request(),
        "POST /auth/login": Request(body=credentials | {"companyId": company.id, "locale": "az"}),
        "POST /auth/logout": Request(),
        "GET /auth/me": Request(),
        "POST /auth/password": Request(body={"currentPassword": PASSWORD, "newPassword": PASSWORD}),
        "GET /outlets": Request(),
        "GET /ledger": Request(query=outlet_filter),
        "GET /due-items": Request(query=outlet_filter),
        "GET /invoices": Request(query=outlet_filter),
        "GET /invoices/{id}": Request(path={"id": invoices[0].id}),
        "GET /reminders": Request(("owner",)),
        "GET /sync": Request(REP_ONLY),
        "GET /sync/manifest": Request(REP_ONLY),
        "GET /sync/parts/{key}": Request(REP_ONLY, path={"key": "customers"}),
        "POST /documents": Request(REP_ONLY, body=unsent | {"visitId": None}),
        "GET /documents": Request(query=outlet_filter),
        "GET /documents/{document_id}": Request(path={"document_id": approved["id"]}),
        "POST /documents/{document_id}/approve": Request(
            REP_ONLY, path={"document_id": approved["id"]}, body={"updatedAt": approved["updatedAt"]}
        ),
        "DELETE /documents/{document_id}": Request(REP_ONLY, path={"document_id": pending["id"]}),
        "POST /payments": Request(REP_ONLY, body=build_payment_body(outlet, note="", visitId=None)),
        "POST /visits": Request(
            REP_ONLY, body=build_visit_body(stopId=stop_id, endedAt=None, **outlet_filter)
        ),
        "POST /stop-skips": Request(REP_ONLY, body=build_skip_body(stop_id)),
        "POST /equipment-checks": Request(REP_ONLY, form=build_check_fields(equipment, photo=encode_image())),
        "GET /equipment-checks/{id}/photo": Request(path={"id": check["id"]}),
        "GET /reports/monthly": Request(REP_ONLY),
    }


@pytest.fixture
def create_role_client(create_rep_client, create_owner_client, rep):
    """Start a new session of the outlet's representative or owner, since some operations end theirs."""
    return lambda role: create_rep_client(rep) if role == "rep" else create_owner_client()


@pytest.fixture
def remote_client(port, rep_client):
    """The representative's client of the server process that the test module starts at `port`."""
    with httpx2.Client(
        base_url=f"http://{HOST}:{port}", headers=rep_client.headers, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client
