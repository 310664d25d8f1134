from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from karvan.app import create_app
from tests.auth.credentials import PASSWORD
from tests.fixtures.factories import OWNER_TAX_ID

pytestmark = pytest.mark.usefixtures("_owner_account")

OWNER_CREDENTIALS = {"role": "owner", "login": OWNER_TAX_ID, "password": PASSWORD}


@pytest.fixture
def fail_sign_in(sign_in):
    def fail(attempt_count, **fields):
        for _ in range(attempt_count):
            assert sign_in(password="wrong", **fields).status_code == 401

    return fail


def test_correct_password_is_refused_after_ten_failures(fail_sign_in, sign_in):
    fail_sign_in(10)

    response = sign_in()

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")


def test_correct_password_is_accepted_after_nine_failures(fail_sign_in, sign_in):
    fail_sign_in(9)

    assert sign_in().status_code == 200


def test_success_clears_no_failures(fail_sign_in, sign_in):
    fail_sign_in(9)
    sign_in()
    fail_sign_in(1)

    assert sign_in().status_code == 429


def test_unknown_login_is_limited_in_any_letter_case(fail_sign_in, sign_in):
    fail_sign_in(10, role="rep", login="nobody")

    assert sign_in(role="rep", login="NOBODY").status_code == 429


@pytest.mark.usefixtures("_freeze_clock")
def test_limit_ends_after_fifteen_minutes(fail_sign_in, sign_in, time_machine):
    fail_sign_in(10)

    time_machine.shift(timedelta(minutes=14))
    assert sign_in().json()["retryAfterSeconds"] == 60

    time_machine.shift(timedelta(minutes=1))
    assert sign_in().status_code == 200


def test_failures_of_another_login_do_not_count(fail_sign_in, sign_in):
    fail_sign_in(10, login="0999999999")

    assert sign_in().status_code == 200


def test_failures_from_another_address_do_not_count(server_settings, fail_sign_in):
    fail_sign_in(10)

    with TestClient(create_app(server_settings), client=("127.0.0.2", 50000)) as other_client:
        assert other_client.post("/auth/login", json=OWNER_CREDENTIALS).status_code == 200


def test_limit_holds_on_another_worker(server_settings, fail_sign_in):
    fail_sign_in(10)

    with TestClient(create_app(server_settings)) as other_worker_client:
        assert other_worker_client.post("/auth/login", json=OWNER_CREDENTIALS).status_code == 429


@pytest.mark.parametrize(("password", "expected"), [("wrong", {401: 10, 429: 14}), (PASSWORD, {200: 24})])
def test_concurrent_attempts_are_counted_exactly(sign_in, password, expected):
    with ThreadPoolExecutor(24) as executor:
        status_codes = executor.map(lambda _: sign_in(password=password).status_code, range(24))

    assert Counter(status_codes) == expected
