import asyncio
import errno
import json
from tempfile import SpooledTemporaryFile

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from karvan import app as app_module
from karvan.app import create_app
from karvan.equipment.routes import MAX_UPLOAD_BYTES
from karvan.middleware import MAX_JSON_BODY_BYTES
from karvan.payments.receipts import lock_payment_matching
from tests.fixtures.field import build_payment_body, get_error, post_check

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK_BYTES = 64 * 1024


def stream_large_body(app, path, content_type, first_chunk):
    """Send up to 64 MB in chunks, and return the response and the number of bytes that were read."""
    read_bytes = 0

    async def generate_chunks():
        nonlocal read_bytes
        yield first_chunk
        for _ in range(1024):
            read_bytes += CHUNK_BYTES
            yield b" " * CHUNK_BYTES

    async def post():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as client:
            headers = {"Content-Type": content_type}
            return await client.post(f"http://testserver{path}", content=generate_chunks(), headers=headers)

    return asyncio.run(post()), read_bytes


def test_json_body_of_exactly_1_mb_is_accepted(rep_client, outlet):
    content = json.dumps(build_payment_body(outlet)).ljust(MAX_JSON_BODY_BYTES)

    assert rep_client.post("/payments", content=content, headers=JSON_HEADERS).status_code == 200


def test_larger_json_body_is_refused_with_the_limit(rep_client):
    response = rep_client.post("/payments", content=b" " * (MAX_JSON_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert "1 MB" in response.json()["detail"]


def test_chunked_json_body_is_read_only_up_to_the_limit(client):
    response, read_bytes = stream_large_body(client.app, "/payments", "application/json", b"{")

    assert (get_error(response), read_bytes) == ((413, "body_too_large"), MAX_JSON_BODY_BYTES)


def test_chunked_upload_is_read_only_up_to_the_limit(client):
    part = b'--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'

    response, read_bytes = stream_large_body(
        client.app, "/equipment-checks", "multipart/form-data; boundary=x", part
    )

    assert (get_error(response), read_bytes) == ((413, "body_too_large"), MAX_UPLOAD_BYTES)


def test_full_disk_while_receiving_an_upload_can_be_retried(rep_client, monkeypatch):
    def fail_with_full_disk(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "write", fail_with_full_disk)

    assert get_error(post_check(rep_client, {})) == (503, "storage_unavailable")


@pytest.mark.parametrize("amount", ["NaN", "1e999", '"1e-9999999"', f'"1.{"0" * 40}1"'])
def test_non_finite_or_overprecise_amount_is_refused(rep_client, outlet, amount):
    content = json.dumps(build_payment_body(outlet, amount="VALUE")).replace('"VALUE"', amount)

    assert get_error(rep_client.post("/payments", content=content, headers=JSON_HEADERS)) == (
        422,
        "invalid_request",
    )


def test_each_response_has_its_own_request_id(client):
    request_ids = {client.get(path).headers["X-Request-ID"] for path in ("/health", "/health", "/unknown")}

    assert len(request_ids) == 3


@pytest.fixture
def failure_response(server_settings):
    app = create_app(server_settings)
    app.get("/failure")(lambda: 1 / 0)
    return TestClient(app, raise_server_exceptions=False).get("/failure")


def test_unexpected_error_reveals_no_details(failure_response):
    assert (failure_response.status_code, failure_response.json()["detail"]) == (500, "unexpected error")


def test_unexpected_error_has_a_request_id(failure_response):
    assert failure_response.headers["X-Request-ID"]


def test_cross_origin_reads_are_not_allowed(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_lock_timeout_gives_503(server_settings, engine, rep_client, outlet, monkeypatch):
    monkeypatch.setattr(app_module, "LOCK_TIMEOUT_SECONDS", 0.05)

    with TestClient(create_app(server_settings)) as client, Session(engine) as import_session:
        lock_payment_matching(import_session, company_id=outlet.company_id, exclusive=True)
        response = client.post("/payments", json=build_payment_body(outlet), headers=rep_client.headers)

    assert get_error(response) == (503, "database_unavailable")
