"""Replaces each input of each operation, one at a time, with malformed and extreme values."""

import json
from base64 import urlsafe_b64encode
from dataclasses import replace
from random import Random
from uuid import uuid4

import pytest

from karvan.auth import throttle
from tests.faults.operations import OPERATIONS, send_request
from tests.fixtures.field import encode_image

PLACEHOLDER = "PLACEHOLDER"
CORRUPTED_PHOTO_COUNT = 60
NUMBERS = [
    "NaN",
    "-Infinity",
    "-1",
    "1e999",
    "1e-9999999",
    "0e999999999",
    str(2**63),
    "9" * 5_000,
    "1." + "0" * 17_000,
]
DATES = [
    "0001-01-01",
    "9999-12-31",
    "2199-12",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "1969-01-02T00:00:00+23:59",
    "2199-12-30T23:59:59.999999-23:59",
]
TEXTS = ["", "a\x00", "\ud800", "٣%_\\'\x0b\uffff", " ".join(map(chr, range(0x430, 0x490))), *NUMBERS, *DATES]
NESTED_VALUES = ["[" * 100_000, '{"a":' * 500 + "1" + "}" * 500]
JSON_VALUES = [*map(json.dumps, TEXTS), *NUMBERS, *NESTED_VALUES, "null", "true", "[]", "{"]
CURSORS = [
    urlsafe_b64encode(key.encode()).decode()
    for key in (
        str(10**30),
        "[" * 140,
        f'["9999-12-31", {2**63}]',
        '["0001-01-01", 1]',
        f'["1969-01-02T00:00:00+23:59", "{uuid4()}"]',
    )
]
OPERATIONS_WITH_INPUT = [
    name for name, operation in OPERATIONS.items() if {"parameters", "requestBody"} & operation.keys()
]


def generate_templates(value):
    """Yield copies of a JSON value in which the whole, or one member at any depth, is PLACEHOLDER."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, member in value.items():
            yield from (value | {key: template} for template in generate_templates(member))
    elif isinstance(value, list):
        yield from ([template] for template in generate_templates(value[0]))


def replace_id(fields):
    """Give a write a new id, since a replay would return the stored record."""
    return fields | {"id": str(uuid4())} if "id" in fields and fields["id"] != PLACEHOLDER else fields


def generate_requests(operation, request):
    for parameter in operation.get("parameters", []):
        name, location = parameter["name"], parameter["in"]
        for text in TEXTS + CURSORS if name == "cursor" else TEXTS:
            yield replace(request, **{location: getattr(request, location) | {name: text}})
    for name in request.form:
        for value in [*TEXTS, b"\xff\xd8"]:
            yield replace(request, form=replace_id(request.form) | {name: value})
    for template in generate_templates(request.body) if request.body else []:
        for value in JSON_VALUES:
            body = json.dumps(replace_id(template) if isinstance(template, dict) else template)
            yield replace(request, body=body.replace(f'"{PLACEHOLDER}"', value))


@pytest.fixture
def send_generated_requests(valid_requests, create_role_client, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_FAILURE_COUNT", 1_000)

    def send(name):
        """Return the requests that were answered with a server error. An unhandled one raises."""
        [role, *_] = valid_requests[name].roles
        client, failed_requests = create_role_client(role), []
        for request in generate_requests(OPERATIONS[name], valid_requests[name]):
            response = send_request(client, name, request)
            if response.is_server_error:
                failed_requests.append(request)
            if name == "POST /auth/password":
                client = create_role_client(role)
        return failed_requests

    return send


@pytest.fixture
def list_failed_reads(valid_requests, create_role_client, run_command, company, tmp_path):
    def list_failed():
        export = run_command("export", "--company", company.id, "--output-directory", tmp_path)
        return ["export"] * export.exit_code + [
            name
            for name, request in valid_requests.items()
            if name.startswith("GET")
            and not send_request(create_role_client(request.roles[0]), name, request).is_success
        ]

    return list_failed


@pytest.mark.parametrize("name", [name for name in OPERATIONS_WITH_INPUT if name.startswith("GET")])
def test_read_gives_no_server_error(send_generated_requests, name):
    assert send_generated_requests(name) == []


@pytest.mark.parametrize("name", [name for name in OPERATIONS_WITH_INPUT if not name.startswith("GET")])
def test_write_and_subsequent_reads_give_no_server_error(send_generated_requests, list_failed_reads, name):
    assert (send_generated_requests(name), list_failed_reads()) == ([], [])


@pytest.mark.parametrize("stop_date", ["00010101", "99991231", "20270230"])
def test_extreme_date_in_a_stop_id_gives_no_server_error(
    valid_requests, rep_client, rep, outlet, list_failed_reads, stop_date
):
    fields = {"stopId": f"{rep.id}-{stop_date}-{outlet.id}", "endedAt": "2199-01-01T00:00:00Z"}

    for name in ("POST /visits", "POST /stop-skips"):
        assert not send_request(
            rep_client, name, replace(valid_requests[name], body=valid_requests[name].body | fields)
        ).is_server_error

    assert list_failed_reads() == []


def test_corrupted_photo_gives_no_server_error(valid_requests, rep_client):
    name, random = "POST /equipment-checks", Random(0)
    statuses = set()
    for _ in range(CORRUPTED_PHOTO_COUNT):
        photo = bytearray(encode_image())
        photo[random.randrange(200)] = random.choice([0, 1, 255])
        form = replace_id(valid_requests[name].form) | {"photo": bytes(photo)}
        statuses.add(send_request(rep_client, name, replace(valid_requests[name], form=form)).status_code)

    assert statuses <= {200, 413, 422}


@pytest.mark.parametrize("path", ["/payments", "/equipment-checks"])
@pytest.mark.parametrize(
    "content_type",
    [
        "application/json",
        "text/plain",
        "application/x-www-form-urlencoded",
        "multipart/form-data",
        "multipart/form-data; boundary=x",
        "multipart/form-data; boundary=x; charset=unknown",
    ],
)
def test_malformed_body_gets_a_client_error(rep_client, path, content_type):
    part = b'--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n\xff\r\n'
    contents = [b"", b"\xff\x00=%", b"--x\r\n\r\n\r\n--x--", part, part + b"--x--", part * 2_000 + b"--x--"]

    responses = [
        rep_client.post(path, content=item, headers={"Content-Type": content_type}) for item in contents
    ]

    assert {response.status_code for response in responses} <= {400, 422}


@pytest.mark.parametrize("token", [b"", b"\xff.\xfe.\xfd", b"e30.e30.", b"W1tb" * 2_000 + b".e30.e30"])
def test_malformed_token_is_unauthorized(client, token):
    assert client.get("/auth/me", headers={b"Authorization": b"Bearer " + token}).status_code == 401
