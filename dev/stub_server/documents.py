"""Orders and returns. Every document is confirmed as the phone priced it."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query

from dev.stub_server.fixture_files import Record, read_fixture
from dev.stub_server.records import Writes, build_single_page, filter_records, get_record
from karvan.documents.schemas import DocumentCreate, DocumentLineCreate, DocumentQuery

router = APIRouter(prefix="/documents")


def build_line(line: DocumentLineCreate) -> Record:
    product = get_record(read_fixture("products"), line.product_id)
    has_free_units = line.unit_price > 0 and any(
        product["id"] in promotion["productIds"]
        for promotion in filter_records(read_fixture("promotions"), type="buyXgetY")
    )
    return {
        **line.model_dump(mode="json", by_alias=True),
        **{name: product[name] for name in ("sku", "name", "unit")},
        "freeQty": int(line.discount / line.unit_price) if has_free_units else 0,
    }


@router.post("")
def send_document(body: DocumentCreate, writes: Writes) -> Record:
    total = sum(line.line_total for line in body.lines)
    discount_total = sum(line.discount for line in body.lines)
    document = body.model_dump(mode="json", by_alias=True) | {
        "outletName": get_record(read_fixture("outlets"), body.outlet_id)["name"],
        "status": "confirmed",
        "rejectionReason": None,
        "subtotal": float(total + discount_total),
        "discountTotal": float(discount_total),
        "total": float(total),
        "lineCount": len(body.lines),
        "overCreditLimit": False,
        "sentAt": datetime.now(UTC).isoformat(),
        "approvedAt": None,
        "invoiceNumbers": [],
        "lines": [build_line(line) for line in body.lines],
        "adjustments": [],
        "serverNote": None,
    }
    writes.documents[document["id"]] = document
    return document


@router.get("")
def list_documents(query: Annotated[DocumentQuery, Query()], writes: Writes) -> Record:
    newest_first = reversed(writes.documents.values())
    return build_single_page(filter_records(newest_first, outletId=query.outlet_id, status=query.status))


@router.get("/{document_id}")
def get_document(document_id: str, writes: Writes) -> Record:
    return get_record(writes.documents.values(), document_id)


@router.post("/{document_id}/approve")
def approve_document(document_id: str, writes: Writes) -> Record:
    document = get_document(document_id, writes)
    document.update(status="approved", approvedAt=document["approvedAt"] or datetime.now(UTC).isoformat())
    return document


@router.delete("/{document_id}")
def withdraw_document(document_id: str, writes: Writes) -> Record:
    document = get_document(document_id, writes)
    document.update(status="rejected", rejectionReason="withdrawn")
    return document
