from base64 import urlsafe_b64encode
from datetime import date

import pytest

from tests.ledger.pages import list_all_items

LIST_PATHS = ["/outlets", "/ledger", "/due-items", "/invoices", "/reminders"]


@pytest.mark.parametrize("path", LIST_PATHS)
def test_pages_add_up_to_the_whole_list(owner_client, create_outlet, create_product, create_invoice, path):
    lines = [(create_product(), 1, "1.00") for _ in range(5)]
    for day in (3, 1, 2, 2, 2):
        create_invoice(create_outlet(), lines=lines, date=date(2027, 3, day))

    items = list_all_items(owner_client, path, limit=2)

    assert len(items) == 5
    assert items == list_all_items(owner_client, path, limit=200)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_owner_without_outlets_gets_an_empty_list(owner_client, path):
    assert list_all_items(owner_client, path) == []


@pytest.mark.parametrize("path", LIST_PATHS)
@pytest.mark.parametrize("key", [b"", b"\xff", b"-1", b'["2027-03-01", 99999999999999999999]', b'["x", 1]'])
def test_invalid_cursor_is_refused(owner_client, path, key):
    response = owner_client.get(path, params={"cursor": urlsafe_b64encode(key).decode()})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")
