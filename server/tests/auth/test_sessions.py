from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from karvan.auth.cleanup import delete_expired_auth_rows
from karvan.auth.tables import AuthSession, SignInFailure


@pytest.mark.usefixtures("_owner_account")
def test_profile_repeats_the_sign_in_response(sign_in, create_client):
    body = sign_in(locale="ka").json()

    profile = create_client(body.pop("token")).get("/auth/me").json()

    assert profile == body


def test_owner_without_outlets_is_named_by_tax_id(create_owner_client):
    assert create_owner_client("0555555555").get("/auth/me").json()["user"]["displayName"] == "0555555555"


def test_request_without_token_is_refused(client):
    assert client.get("/auth/me").status_code == 401


def test_malformed_token_is_refused(create_client):
    assert create_client("a.b.c").get("/auth/me").status_code == 401


def test_sign_out_ends_the_token(signed_in_client):
    assert signed_in_client.post("/auth/logout").status_code == 204
    assert signed_in_client.get("/auth/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(signed_in_client, owner_client):
    owner_client.post("/auth/logout")

    assert signed_in_client.get("/auth/me").status_code == 200


def test_deactivating_a_rep_ends_the_token(rep, rep_client, insert_row):
    rep.active = False
    insert_row(rep)

    assert rep_client.get("/auth/me").status_code == 401


@pytest.mark.usefixtures("_freeze_clock")
def test_unused_token_is_valid_for_30_days(time_machine, owner_client):
    time_machine.shift(timedelta(days=30))

    assert owner_client.get("/auth/me").status_code == 200


def test_unused_token_expires_after_30_days(time_machine, owner_client):
    time_machine.shift(timedelta(days=30, seconds=1))

    assert owner_client.get("/auth/me").status_code == 401


def test_token_in_use_does_not_expire(time_machine, owner_client):
    time_machine.shift(timedelta(days=29))
    owner_client.get("/auth/me")
    time_machine.shift(timedelta(days=29))

    assert owner_client.get("/auth/me").status_code == 200


@pytest.mark.usefixtures("_owner_account", "_freeze_clock")
def test_cleanup_deletes_only_expired_rows(session, time_machine, sign_in):
    for _ in range(2):
        time_machine.shift(timedelta(days=31))
        sign_in()
        sign_in(password="wrong")

    delete_expired_auth_rows(session)

    assert session.exec(select(AuthSession.last_used_at)).all() == [datetime.now(UTC)]
    assert session.exec(select(SignInFailure.failed_at)).all() == [datetime.now(UTC)]
