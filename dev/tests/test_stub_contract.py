"""Holds the stand-in server to server/openapi.json."""

import json
import re
from pathlib import Path

import pytest
from dev.stub_server.fixture_files import STUB_LOGINS, get_today, read_fixture
from dev.stub_server.sync import FIELDS_BY_PART
from jsonschema import Draft202012Validator

OPENAPI = json.loads((Path(__file__).parents[2] / "server/openapi.json").read_bytes())
OPERATIONS = [(method.upper(), path) for path, item in OPENAPI["paths"].items() for method in item]

RECORD_UUID = "9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d"
TIMESTAMP = "2027-03-01T09:00:00Z"
BASE_FIELDS = {"id": RECORD_UUID, "outletId": "1"}
LINE = {"productId": "2", "qty": 11, "unitPrice": 0.8, "discount": 1.6, "lineTotal": 7.2}
REQUESTS = {
    "/auth/login": {"json": STUB_LOGINS.owner.model_dump()},
    "/auth/password": {"json": {"currentPassword": "old password", "newPassword": "new password"}},
    "/documents": {"json": BASE_FIELDS | {"type": "order", "lines": [LINE], "updatedAt": TIMESTAMP}},
    "/payments": {"json": BASE_FIELDS | {"amount": 50, "createdAt": TIMESTAMP}},
    "/visits": {"json": BASE_FIELDS | {"startedAt": TIMESTAMP}},
    "/stop-skips": {"json": BASE_FIELDS | {"stopId": "1", "reason": "Closed", "skippedAt": TIMESTAMP}},
    "/equipment-checks": {
        "data": BASE_FIELDS | {"equipmentId": "1", "condition": "ok", "takenAt": TIMESTAMP},
        "files": {"photo": b"photo"},
    },
}
PATH_PARAMETERS = {
    "documents": RECORD_UUID,
    "equipment-checks": RECORD_UUID,
    "invoices": "1",
    "sync": "route",
}


@pytest.fixture
def client(stub_client):
    """A client of a server that has received one write of each kind, so that no list is empty."""
    for path, arguments in REQUESTS.items():
        stub_client.post(path, **arguments)
    return stub_client


def list_violations(response, method, path):
    responses = OPENAPI["paths"][path][method.lower()]["responses"]
    description = responses[str(response.status_code) if response.is_success else "default"]
    if "application/json" not in description.get("content", {}):
        return []
    schema = description["content"]["application/json"]["schema"] | {"components": OPENAPI["components"]}
    validator = Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER)
    return [f"{error.json_path}: {error.message}" for error in validator.iter_errors(response.json())]


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_operation_succeeds_with_its_documented_schema(client, method, path):
    url = re.sub(r"\{\w+\}", lambda _: PATH_PARAMETERS[path.split("/")[1]], path)

    response = client.request(method, url, **(REQUESTS.get(path, {}) if method == "POST" else {}))

    assert response.is_success, response.text
    assert list_violations(response, method, path) == []


@pytest.mark.parametrize("key", FIELDS_BY_PART)
def test_sync_part_matches_its_schema(client, key):
    assert list_violations(client.get(f"/sync/parts/{key}"), "GET", "/sync/parts/{key}") == []


def test_representative_session_matches_its_schema(client):
    response = client.post("/auth/login", json=STUB_LOGINS.rep.model_dump())

    assert response.json()["user"]["role"] == "rep"
    assert list_violations(response, "POST", "/auth/login") == []


def test_wrong_password_gets_a_documented_problem(client):
    response = client.post("/auth/login", json=STUB_LOGINS.rep.model_dump() | {"password": "wrong"})

    assert response.json()["code"] == "invalid_credentials"
    assert list_violations(response, "POST", "/auth/login") == []


def test_route_starts_today(stub_client):
    assert stub_client.get("/sync").json()["route"][0]["date"] == get_today().isoformat()


@pytest.mark.parametrize("outlet", read_fixture("outlets"), ids=lambda outlet: outlet["code"])
def test_outlet_balance_agrees_with_its_ledger_and_due_items(stub_client, outlet):
    ledger = stub_client.get("/ledger", params={"outletId": outlet["id"]}).json()
    due_items = stub_client.get("/due-items", params={"outletId": outlet["id"]}).json()["items"]

    assert ledger["closingBalance"] == outlet["balance"]
    assert sum(item["remainingAmount"] for item in due_items) == pytest.approx(outlet["balance"])


def test_repeated_payment_reduces_the_synced_balance_once(stub_client, payment_body):
    stub_client.post("/payments", json=payment_body)
    stub_client.post("/payments", json=payment_body)

    balance = stub_client.get("/sync").json()["customers"][0]["balance"]
    assert balance == pytest.approx(read_fixture("outlets")[0]["balance"] - 50)
