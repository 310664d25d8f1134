"""A server that the operating system stops in the middle of writing a file."""

import resource

import pytest

from tests.fixtures.field import build_check_fields, build_payment_body, encode_image, get_error, post_check
from tests.fixtures.processes import find_free_port, run_server

pytestmark = pytest.mark.real_clock

MAX_FILE_BYTES = 256 * 1024
PHOTO = encode_image().ljust(2 * MAX_FILE_BYTES)


@pytest.fixture(scope="module")
def port(server_environment, engine, tmp_path_factory):
    port, log_path = find_free_port(), tmp_path_factory.mktemp("storage") / "server.log"
    limits = {resource.RLIMIT_FSIZE: MAX_FILE_BYTES}
    with run_server(server_environment, port=port, log_path=log_path, resource_limits=limits):
        yield port


@pytest.fixture
def fields(outlet, create_equipment):
    return build_check_fields(create_equipment(outlet))


@pytest.mark.parametrize("byte_count", [len(PHOTO), 2 * 1024**2], ids=["while storing", "while receiving"])
def test_upload_fails_as_retryable(remote_client, fields, byte_count):
    assert get_error(post_check(remote_client, fields, PHOTO.ljust(byte_count))) == (
        503,
        "storage_unavailable",
    )


def test_failed_upload_leaves_no_partial_file(remote_client, fields, server_settings):
    post_check(remote_client, fields, PHOTO)

    assert list(server_settings.upload_directory.rglob(f"{fields['id']}*")) == []


def test_retry_with_free_space_stores_the_whole_photo(remote_client, rep_client, fields):
    post_check(remote_client, fields, PHOTO)

    remote_url = post_check(rep_client, fields, PHOTO).json()["remoteUrl"]

    assert rep_client.get(remote_url).content == PHOTO


def test_cash_is_recorded_after_a_failed_upload(remote_client, fields, outlet, get_balance):
    post_check(remote_client, fields, PHOTO)

    remote_client.post("/payments", json=build_payment_body(outlet, amount=50))

    assert get_balance(outlet) == -50
