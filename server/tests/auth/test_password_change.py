import pytest

from tests.auth.credentials import PASSWORD

NEW_PASSWORD = "yeni-şif"


@pytest.fixture
def change_password(signed_in_client):
    def post(current_password=PASSWORD, new_password=NEW_PASSWORD):
        body = {"currentPassword": current_password, "newPassword": new_password}
        return signed_in_client.post("/auth/password", json=body)

    return post


def test_new_password_replaces_the_old_one(change_password, sign_in):
    change_password()

    assert sign_in(password=NEW_PASSWORD).status_code == 200
    assert sign_in(password=PASSWORD).status_code == 401


def test_change_returns_a_valid_token(change_password, create_client):
    token = change_password().json()["token"]

    assert create_client(token).get("/auth/me").status_code == 200


def test_change_ends_every_earlier_token(change_password, signed_in_client, owner_client):
    change_password()

    assert signed_in_client.get("/auth/me").status_code == 401
    assert owner_client.get("/auth/me").status_code == 401


def test_wrong_current_password_changes_nothing(change_password, sign_in):
    response = change_password(current_password="wrong")

    assert (response.status_code, response.json()["code"]) == (422, "wrong_password")
    assert sign_in().status_code == 200


def test_seven_character_password_is_refused(change_password):
    response = change_password(new_password="1234567")

    assert (response.status_code, response.json()["code"]) == (422, "password_too_short")


def test_change_is_refused_after_ten_wrong_passwords(change_password):
    for _ in range(10):
        change_password(current_password="wrong")

    assert change_password().status_code == 429
