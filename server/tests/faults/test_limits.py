"""Each limit, against a process whose address space is smaller than the input would need."""

import json
import os
import resource
import select
import socket
import struct
import subprocess
from http.client import HTTPResponse

import pytest

from karvan.auth.throttle import MAX_FAILURE_COUNT
from tests.fixtures.documents import build_document, build_line
from tests.fixtures.field import build_check_fields, build_payment_body, encode_image, get_error, post_check
from tests.fixtures.processes import HOST, build_command, find_free_port, run_server

pytestmark = pytest.mark.real_clock

MEMORY_LIMITS = {resource.RLIMIT_AS: 600 * 1024**2}
# glibc would reserve 64 MB of address space for each thread.
MALLOC_ENVIRONMENT = {"MALLOC_ARENA_MAX": "1"}
OVERSIZED_BYTES = 2 * 1024**3
CHUNK = b" " * 65_536
TIMEOUT_SECONDS = 60
PHOTO_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'
START_OF_FRAME = b"\xff\xc0"


@pytest.fixture(scope="module")
def port(server_environment, engine, tmp_path_factory):
    port, log_path = find_free_port(), tmp_path_factory.mktemp("limits") / "server.log"
    environment = server_environment | MALLOC_ENVIRONMENT
    with run_server(environment, port=port, log_path=log_path, resource_limits=MEMORY_LIMITS):
        yield port


@pytest.fixture(params=[False, True], ids=["declared length", "chunked"])
def is_chunked(request):
    return request.param


@pytest.fixture
def post_json(remote_client, is_chunked):
    def post(path, body):
        content = json.dumps(body, separators=(",", ":")).encode()
        headers = {"Content-Type": "application/json"}
        return remote_client.post(path, content=iter([content]) if is_chunked else content, headers=headers)

    return post


def post_until_response(port, path, content_type, first_bytes, *, is_chunked):
    """Send up to OVERSIZED_BYTES, stop at the response, and return its problem document."""

    def encode_chunk(content):
        return b"%x\r\n%b\r\n" % (len(content), content) if is_chunked else content

    framing = "Transfer-Encoding: chunked" if is_chunked else f"Content-Length: {OVERSIZED_BYTES}"
    head = f"POST {path} HTTP/1.1\r\nHost: {HOST}\r\nContent-Type: {content_type}\r\n{framing}\r\n\r\n"
    with socket.create_connection((HOST, port), TIMEOUT_SECONDS) as connection:
        connection.sendall(head.encode() + encode_chunk(first_bytes))
        for _ in range(OVERSIZED_BYTES // len(CHUNK)):
            if select.select([connection], [], [], 0)[0]:
                break
            connection.sendall(encode_chunk(CHUNK))
        with HTTPResponse(connection) as response:
            response.begin()
            return json.load(response)


def assert_limit_is_named(response, limit):
    assert get_error(response) == (422, "invalid_request")
    assert str(limit) in response.json()["detail"]


@pytest.mark.parametrize(
    ("path", "content_type", "first_bytes", "limit"),
    [
        ("/payments", "application/json", b"{", "1 MB"),
        ("/equipment-checks", "multipart/form-data; boundary=x", PHOTO_PART_HEADER, "10 MB"),
    ],
    ids=["json", "photo"],
)
def test_body_above_the_memory_limit_is_refused(port, path, content_type, first_bytes, limit, is_chunked):
    problem = post_until_response(port, path, content_type, first_bytes, is_chunked=is_chunked)

    assert problem["status"] == 413
    assert limit in problem["detail"]


def test_small_photo_that_declares_4_gigapixels_is_refused(remote_client, outlet, create_equipment):
    photo = bytearray(encode_image())
    struct.pack_into(">HH", photo, photo.index(START_OF_FRAME) + 5, 65_000, 65_000)

    response = post_check(remote_client, build_check_fields(create_equipment(outlet)), bytes(photo))

    assert get_error(response) == (413, "photo_too_large")
    assert "25 megapixels" in response.json()["detail"]


def test_document_of_2001_lines_is_refused(post_json, outlet, product):
    assert_limit_is_named(
        post_json("/documents", build_document(outlet, *[build_line(product, 1)] * 2_001)), 2_000
    )


def test_body_full_of_invalid_lines_is_refused(post_json, outlet):
    assert_limit_is_named(post_json("/documents", build_document(outlet, *[{}] * 340_000)), 2_000)


@pytest.mark.parametrize(("qty", "limit"), [(0, 1), (1_000_001, 1_000_000)])
def test_quantity_out_of_range_is_refused(post_json, outlet, product, qty, limit):
    assert_limit_is_named(post_json("/documents", build_document(outlet, build_line(product, qty))), limit)


def test_amount_at_the_limit_is_refused(post_json, outlet):
    assert_limit_is_named(post_json("/payments", build_payment_body(outlet, amount=10**12)), 10**12)


def test_note_of_501_characters_is_refused(post_json, outlet):
    assert_limit_is_named(post_json("/payments", build_payment_body(outlet, note="ə" * 501)), 500)


def test_page_of_201_items_is_refused(remote_client):
    assert_limit_is_named(remote_client.get("/ledger", params={"limit": 201}), 200)


def test_eleventh_failed_sign_in_is_refused(remote_client):
    body = {"role": "rep", "login": "unknown", "password": "wrong"}

    statuses = [
        remote_client.post("/auth/login", json=body).status_code for _ in range(MAX_FAILURE_COUNT + 1)
    ]

    assert statuses == [401] * 10 + [429]


def test_import_file_above_the_memory_limit_is_refused(server_environment, company, tmp_path):
    with (tmp_path / "invoices.csv").open("wb") as file:
        file.truncate(OVERSIZED_BYTES)

    result = subprocess.run(
        build_command("import", "--company", company.id, tmp_path, resource_limits=MEMORY_LIMITS),
        env=os.environ | server_environment | MALLOC_ENVIRONMENT,
        capture_output=True,
        text=True,
        check=False,
    )

    assert result.returncode == 1
    assert "limit of 200 MB" in result.stderr
