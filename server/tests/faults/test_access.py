"""Every operation of openapi.json, called by users who are not authorized for its records."""

from dataclasses import replace

import pytest

from tests.faults.operations import OPERATIONS, PRIVATE_TEXT, send_request
from tests.fixtures.factories import OWNER_TAX_ID

PUBLIC_OPERATIONS = {"GET /health", "POST /auth/login"}
ROLES = ("rep", "owner")
OTHER_TAX_ID = "0999999999"
INVOICE_TOTAL = "777.7"


@pytest.fixture
def protected_requests(valid_requests):
    return {name: request for name, request in valid_requests.items() if name not in PUBLIC_OPERATIONS}


@pytest.fixture(params=["another user", "another company", "former user"])
def create_unauthorized_client(
    request,
    valid_requests,
    company,
    outlet,
    create_company,
    create_rep,
    create_outlet,
    create_rep_client,
    create_owner_client,
    update_row,
    rep,
):
    if request.param == "former user":
        update_row(outlet, rep_id=create_rep().id, owner_tax_id=OTHER_TAX_ID)
        unauthorized_rep, tax_id = rep, OWNER_TAX_ID
    else:
        is_same_company = request.param == "another user"
        unauthorized_rep = create_rep(company_id=company.id if is_same_company else create_company().id)
        tax_id = OTHER_TAX_ID if is_same_company else OWNER_TAX_ID
        create_outlet(rep=unauthorized_rep, owner_tax_id=tax_id)

    def create(role):
        if role == "rep":
            return create_rep_client(unauthorized_rep)
        return create_owner_client(tax_id, unauthorized_rep.company_id)

    return create


def get_statuses(requests, create_client):
    return {
        name: send_request(create_client(), name, request).status_code for name, request in requests.items()
    }


def filter_by_role(requests, role):
    return {name: request for name, request in requests.items() if role in request.roles}


def test_every_operation_has_a_request(valid_requests):
    assert valid_requests.keys() == OPERATIONS.keys()


def test_authorized_user_succeeds(valid_requests, create_role_client):
    statuses = {
        name: send_request(create_role_client(request.roles[0]), name, request).status_code
        for name, request in valid_requests.items()
    }

    assert {name: status for name, status in statuses.items() if status not in (200, 204)} == {}


def test_no_token_is_unauthorized(protected_requests, client):
    assert get_statuses(protected_requests, lambda: client) == dict.fromkeys(protected_requests, 401)


@pytest.mark.parametrize("role", ROLES)
def test_ended_token_is_unauthorized(protected_requests, create_role_client, role):
    client = create_role_client(role)
    client.post("/auth/logout").raise_for_status()

    assert get_statuses(protected_requests, lambda: client) == dict.fromkeys(protected_requests, 401)


@pytest.mark.parametrize("role", ROLES)
def test_wrong_role_is_forbidden(protected_requests, create_role_client, role):
    requests = {name: request for name, request in protected_requests.items() if role not in request.roles}

    assert get_statuses(requests, lambda: create_role_client(role)) == dict.fromkeys(requests, 403)


@pytest.mark.parametrize("role", ROLES)
def test_record_of_another_outlet_is_not_found(protected_requests, create_unauthorized_client, role):
    requests = {
        name: request
        for name, request in filter_by_role(protected_requests, role).items()
        if request.has_record_id
    }

    assert get_statuses(requests, lambda: create_unauthorized_client(role)) == dict.fromkeys(requests, 404)


@pytest.mark.parametrize("role", ROLES)
def test_unfiltered_read_leaves_out_another_outlet(protected_requests, create_unauthorized_client, role):
    # The catalog is the company's, so a representative may read the product's name.
    private_texts = (
        [f"{PRIVATE_TEXT} Market", INVOICE_TOTAL] if role == "rep" else [PRIVATE_TEXT, INVOICE_TOTAL]
    )
    client = create_unauthorized_client(role)

    # A former representative keeps the credit for their sales, so the report has a test of its own.
    responses = {
        name: send_request(client, name, replace(request, query={})).text
        for name, request in filter_by_role(protected_requests, role).items()
        if name.startswith("GET") and name != "GET /reports/monthly"
    }

    assert [name for name, text in responses.items() if any(item in text for item in private_texts)] == []


def test_report_leaves_out_the_sales_of_another_representative(valid_requests, create_rep, create_rep_client):
    report = create_rep_client(create_rep()).get("/reports/monthly").json()

    assert {month["amount"] for month in report["salesByMonth"]} == {0}


def test_sync_leaves_out_the_catalog_of_another_company(
    product, create_company, create_rep, create_rep_client
):
    client = create_rep_client(create_rep(company_id=create_company().id))

    assert client.get("/sync").json()["catalog"] == []
