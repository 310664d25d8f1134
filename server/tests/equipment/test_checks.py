import errno
import os
from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image
from sqlmodel import select

from karvan.equipment.photos import MAX_PHOTO_BYTES
from karvan.equipment.tables import EquipmentCheck
from tests.fixtures.field import build_check_fields, encode_image, get_error, post_check


@pytest.fixture
def equipment(create_equipment, outlet):
    return create_equipment(outlet)


@pytest.fixture
def fields(equipment):
    return build_check_fields(equipment)


@pytest.fixture
def list_files(server_settings, fields):
    return lambda: [path.suffix for path in server_settings.upload_directory.rglob(f"{fields['id']}*")]


@pytest.fixture
def remote_url(rep_client, fields):
    return post_check(rep_client, fields).json()["remoteUrl"]


def test_uploaded_photo_is_served_unchanged(rep_client, remote_url):
    response = rep_client.get(remote_url)

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", encode_image())


def test_owner_of_the_outlet_can_read_the_photo(owner_client, remote_url):
    assert owner_client.get(remote_url).status_code == 200


def test_photo_is_hidden_from_other_users(remote_url, create_rep, create_rep_client, create_owner_client):
    clients = [create_rep_client(create_rep()), create_owner_client("0999999999")]

    assert [client.get(remote_url).status_code for client in clients] == [404, 404]


def test_photo_needs_a_token(client, remote_url):
    assert client.get(remote_url).status_code == 401


def test_replay_keeps_the_first_photo(rep_client, fields, remote_url):
    post_check(rep_client, fields, encode_image(Image.new("RGB", (8, 8)))).raise_for_status()

    assert rep_client.get(remote_url).content == encode_image()


def test_concurrent_copies_store_one_check(rep_client, fields, session, list_files):
    with ThreadPoolExecutor(15) as executor:
        statuses = set(executor.map(lambda _: post_check(rep_client, fields).status_code, range(15)))

    assert statuses == {200}
    assert (len(session.exec(select(EquipmentCheck)).all()), list_files()) == (1, [".jpg"])


def test_missing_equipment_needs_no_photo(rep_client, fields):
    response = rep_client.post("/equipment-checks", data=fields | {"condition": "missing"})

    assert response.json()["remoteUrl"] is None


def test_present_equipment_needs_a_photo(rep_client, fields):
    assert get_error(rep_client.post("/equipment-checks", data=fields)) == (422, "invalid_photo")


@pytest.mark.parametrize(
    "photo",
    [b"", b"<html></html>", encode_image(image_format="PNG"), encode_image()[:20], encode_image()[:-300]],
    ids=["empty", "text", "png", "truncated header", "truncated data"],
)
def test_file_that_is_no_complete_jpeg_is_refused(rep_client, fields, photo):
    assert get_error(post_check(rep_client, fields, photo)) == (422, "invalid_photo")


def test_photo_of_exactly_10_mb_is_accepted(rep_client, fields):
    assert post_check(rep_client, fields, encode_image().ljust(MAX_PHOTO_BYTES)).status_code == 200


def test_photo_above_10_mb_is_refused(rep_client, fields):
    photo = encode_image().ljust(MAX_PHOTO_BYTES + 1)

    assert get_error(post_check(rep_client, fields, photo)) == (413, "photo_too_large")


def test_photo_above_25_megapixels_is_refused(rep_client, fields):
    photo = encode_image(Image.new("L", (5001, 5000)))

    assert get_error(post_check(rep_client, fields, photo)) == (413, "photo_too_large")


def test_full_disk_leaves_no_row_and_no_file(rep_client, fields, session, list_files, monkeypatch):
    def fail_with_full_disk(_):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_with_full_disk)

    assert get_error(post_check(rep_client, fields)) == (503, "storage_unavailable")
    assert (session.exec(select(EquipmentCheck)).all(), list_files()) == ([], [])


def test_photo_and_its_directories_are_fsynced(rep_client, fields, server_settings, is_fsynced):
    post_check(rep_client, fields)

    [path] = server_settings.upload_directory.rglob(f"{fields['id']}*")
    assert all(map(is_fsynced, [path, *path.parents[:3]]))


def test_check_at_a_former_outlet_is_flagged(rep_client, fields, outlet, reassign_outlet):
    reassign_outlet(outlet)

    assert post_check(rep_client, fields).json()["flagged"] is True


def test_check_of_moved_equipment_is_flagged(rep_client, fields, equipment, create_outlet, update_row):
    update_row(equipment, outlet_id=create_outlet().id)

    assert post_check(rep_client, fields).json()["flagged"] is True


def test_equipment_of_another_company_is_not_found(
    rep_client, fields, create_company, create_rep, create_outlet, create_equipment
):
    other_equipment = create_equipment(create_outlet(rep=create_rep(company_id=create_company().id)))

    assert get_error(post_check(rep_client, fields | {"equipmentId": str(other_equipment.id)})) == (
        404,
        "not_found",
    )


def test_id_of_another_representative_is_not_found(
    rep_client, fields, create_rep, create_rep_client, create_outlet, create_equipment
):
    post_check(rep_client, fields)
    other_rep = create_rep()
    other_fields = build_check_fields(create_equipment(create_outlet(rep=other_rep)), id=fields["id"])

    assert get_error(post_check(create_rep_client(other_rep), other_fields)) == (404, "not_found")
