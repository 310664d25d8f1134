from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine
from sqlmodel import update

from karvan.catalog.tables import ListPrice, Promotion, Stock
from karvan.sync import customers
from karvan.sync.schemas import SyncData, SyncPart
from karvan.sync.service import SHARDED_KINDS
from tests.fixtures.field import build_check_fields, build_payment_body, build_visit_body, post_check


@pytest.fixture
def _small_shards(monkeypatch):
    for name, kind in SHARDED_KINDS.items():
        monkeypatch.setitem(SHARDED_KINDS, name, replace(kind, rows_per_shard=2))


@pytest.fixture
def products(create_product):
    return [create_product(name=f'Çay "{index}"', translations={"ar": "شاي"}) for index in range(8)]


@pytest.fixture
def outlets(create_outlet):
    return [create_outlet(price_list="wholesale") for _ in range(8)]


@pytest.fixture
def _data_of_every_kind(
    rep_client, company, products, outlets, insert_row, create_invoice, create_equipment, create_route_entry
):
    today, outlet = company.get_today(), outlets[0]
    for product in products:
        price = {"product_id": product.id, "price": Decimal("4.1234")}
        insert_row(ListPrice(company_id=company.id, price_list="wholesale", **price))
    terms = {"type": "percent", "value": 10, "starts_at": today, "ends_at": today}
    insert_row(Promotion(company_id=company.id, code="P", product_ids=[products[0].id], **terms))
    for day_count in (1, 2):
        create_invoice(outlet, lines=[(products[0], 11, "5.00")], date=today - timedelta(day_count))
    create_route_entry(outlet, date=today)
    post_check(rep_client, build_check_fields(create_equipment(outlet))).raise_for_status()
    rep_client.post("/payments", json=build_payment_body(outlet)).raise_for_status()
    rep_client.post("/visits", json=build_visit_body(outletId=str(outlet.id))).raise_for_status()


@pytest.fixture
def get_parts(rep_client, get_versions):
    return lambda: [rep_client.get(f"/sync/parts/{key}").json() for key in get_versions()]


@pytest.fixture
def list_changed_kinds(_small_shards, _data_of_every_kind, get_versions):
    """List the kind of each part whose version has changed since the test began."""
    initial = get_versions()
    return lambda: sorted(key.split("-")[0] for key, value in get_versions().items() if initial[key] != value)


@pytest.mark.usefixtures("_data_of_every_kind")
def test_whole_data_matches_the_response_model(get_sync_data):
    data = get_sync_data()

    assert SyncData.model_validate(data).model_dump(mode="json", by_alias=True) == data


@pytest.mark.usefixtures("_small_shards", "_data_of_every_kind")
def test_parts_match_the_response_model(get_parts):
    parts = get_parts()

    assert [SyncPart.model_validate(part).model_dump(mode="json", by_alias=True) for part in parts] == parts


@pytest.mark.usefixtures("_small_shards", "_data_of_every_kind")
def test_parts_have_the_versions_of_the_manifest(get_parts, get_versions):
    assert {part["key"]: part["version"] for part in get_parts()} == get_versions()


@pytest.mark.parametrize("field", ["catalog", "customers", "promotions", "route", "visits", "payments"])
@pytest.mark.usefixtures("_small_shards", "_data_of_every_kind")
def test_parts_concatenate_to_the_whole(get_parts, get_sync_data, field):
    items = [item for part in get_parts() for item in part["data"][field]]

    assert items
    assert sorted(items, key=str) == sorted(get_sync_data()[field], key=str)


@pytest.mark.usefixtures("_small_shards", "_data_of_every_kind")
def test_stock_and_prices_are_spread_over_parts(get_parts, products):
    data = [part["data"] for part in get_parts()]

    stock = [entry for item in data for entry in item["stock"].items()]
    prices = [entry for item in data for listed in item["priceLists"] for entry in listed["prices"].items()]
    assert sorted(stock) == sorted((str(product.id), 1000) for product in products)
    assert sorted(prices) == sorted((str(product.id), 4.1234) for product in products)


def test_ids_with_a_regular_stride_fill_every_part(create_outlet, get_parts):
    for index in range(1, 61):
        create_outlet(id=10**9 + 256 * index)

    sizes = [len(part["data"]["customers"]) for part in get_parts() if part["key"].startswith("customers")]

    assert len(sizes) == 4
    assert min(sizes) >= 5


def test_unchanged_data_keeps_every_version(list_changed_kinds):
    assert list_changed_kinds() == []


def test_changed_product_changes_one_catalog_part(list_changed_kinds, products, update_row):
    update_row(products[0], price=6, revision=2)

    assert list_changed_kinds() == ["catalog"]


def test_deactivated_product_changes_the_usual_orders(list_changed_kinds, products, update_row):
    update_row(products[0], active=False, revision=2)

    assert "customers" in list_changed_kinds()


def test_changed_stock_changes_one_stock_part(list_changed_kinds, products, session):
    session.exec(update(Stock).filter_by(product_id=products[0].id).values(qty=7))

    assert list_changed_kinds() == ["stock"]


def test_changed_list_price_changes_one_prices_part(list_changed_kinds, products, session):
    session.exec(update(ListPrice).filter_by(product_id=products[0].id).values(price=3))

    assert list_changed_kinds() == ["prices"]


def test_payment_changes_activity_and_one_customers_part(list_changed_kinds, rep_client, outlets):
    rep_client.post("/payments", json=build_payment_body(outlets[1]))

    assert list_changed_kinds() == ["activity", "customers"]


def test_equipment_check_changes_one_customers_part(
    list_changed_kinds, rep_client, outlets, create_equipment
):
    post_check(rep_client, build_check_fields(create_equipment(outlets[1])))

    assert list_changed_kinds() == ["customers"]


def test_reassigned_outlet_changes_one_customers_part(list_changed_kinds, outlets, reassign_outlet):
    reassign_outlet(outlets[1])

    assert list_changed_kinds() == ["customers"]


def test_next_day_changes_customers_and_not_the_catalog(list_changed_kinds):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=1)):
        assert set(list_changed_kinds()) == {"activity", "customers", "promotions", "route"}


def test_balance_and_receipts_come_from_one_snapshot(rep_client, outlet, create_payment, monkeypatch):
    get_receipts = customers.get_recorded_receipts

    def pay_and_get_receipts(*arguments, **keywords):
        create_payment(outlet, "50.00", receipt_number="3F9A-12BC-77D0")
        return get_receipts(*arguments, **keywords)

    monkeypatch.setattr(customers, "get_recorded_receipts", pay_and_get_receipts)

    [customer] = rep_client.get("/sync/parts/customers").json()["data"]["customers"]

    assert (customer["balance"], customer["recordedReceipts"]) == (0, [])


def test_part_of_an_earlier_shard_count_is_still_served(rep_client, products):
    parts = [rep_client.get(f"/sync/parts/catalog-{index}-2").json() for index in (0, 1)]

    assert sum(len(part["data"]["catalog"]) for part in parts) == len(products)


@pytest.mark.parametrize(
    "key", ["unknown", "route-0-1", "catalog-2-2", "catalog-0-3", "catalog-0-0", "catalog-0-512", "%00"]
)
def test_unknown_part_is_not_found(rep_client, key):
    assert rep_client.get(f"/sync/parts/{key}").status_code == 404
