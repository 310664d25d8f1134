"""The representative's offline data, with the writes since start-up applied."""

import json
from hashlib import sha256

from fastapi import APIRouter

from dev.stub_server.fixture_files import Record, read_fixture
from dev.stub_server.records import WriteLog, Writes, filter_records, list_due_items
from karvan.errors import NotFoundError
from karvan.sync.schemas import SyncData

FIELDS_BY_PART = {
    "catalog": ["catalog"],
    "stock": ["stock"],
    "prices": ["priceLists"],
    "promotions": ["promotions"],
    "customers": ["customers"],
    "route": ["route"],
    "activity": ["visits", "payments", "documents"],
}

router = APIRouter(prefix="/sync")


def build_customer(outlet: Record, writes: WriteLog) -> Record:
    payments = filter_records(writes.payments.values(), outletId=outlet["id"])
    return {
        **outlet,
        **read_fixture("cards")[outlet["id"]],
        "balance": round(outlet["balance"] - sum(payment["amount"] for payment in payments), 2),
        "dueItems": filter_records(list_due_items(), outletId=outlet["id"], paid=False),
        "recordedReceipts": [payment["receiptNumber"] for payment in payments],
    }


@router.get("")
def get_sync_data(writes: Writes) -> Record:
    products = read_fixture("products")
    return {
        "catalog": products,
        "stock": {product["id"]: product["stockHint"] for product in products},
        "priceLists": read_fixture("price_lists"),
        "promotions": read_fixture("promotions"),
        "customers": [build_customer(outlet, writes) for outlet in read_fixture("outlets")],
        "route": [stop | writes.stop_changes.get(stop["id"], {}) for stop in read_fixture("route")],
        "visits": list(writes.visits.values()),
        "payments": list(writes.payments.values()),
        "documents": list(writes.documents.values()),
    }


@router.get("/parts/{key}")
def get_sync_part(key: str, writes: Writes) -> Record:
    if key not in FIELDS_BY_PART:
        raise NotFoundError("sync part", key)
    all_data = get_sync_data(writes)
    data = SyncData().model_dump(by_alias=True) | {name: all_data[name] for name in FIELDS_BY_PART[key]}
    return {"key": key, "version": sha256(json.dumps(data).encode()).hexdigest()[:12], "data": data}


@router.get("/manifest")
def get_sync_manifest(writes: Writes) -> Record:
    return {
        "parts": [{"key": key, "version": get_sync_part(key, writes)["version"]} for key in FIELDS_BY_PART]
    }
