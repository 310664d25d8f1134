"""The owner's lists and the reports. Every list is a single page."""

from math import fsum
from typing import Annotated

from fastapi import APIRouter, Query

from dev.stub_server.fixture_files import Record, read_fixture
from dev.stub_server.records import build_single_page, filter_records, get_record, list_due_items
from karvan.invoices.schemas import InvoiceQuery
from karvan.ledger.schemas import DueItemQuery, LedgerQuery
from karvan.schemas import OutletRangeQuery
from karvan.search import fold_search_text

router = APIRouter()


def filter_by_dates(records: list[Record], query: OutletRangeQuery) -> list[Record]:
    first_date, last_date = str(query.from_date or "0000"), str(query.to_date or "9999")
    return [record for record in records if first_date <= record["date"] <= last_date]


def read_invoices() -> list[Record]:
    invoices: list[Record] = read_fixture("invoices")
    products = read_fixture("products")
    for invoice in invoices:
        for line in invoice["lines"]:
            product = get_record(products, line["productId"])
            line |= {"sku": product["sku"], "unit": product["unit"], "productName": product["name"]}
    return invoices


def sum_signed_amounts(entries: list[Record]) -> float:
    return round(fsum(entry["amount"] * (1 if entry["type"] == "purchase" else -1) for entry in entries), 2)


@router.get("/outlets")
def list_outlets() -> Record:
    return build_single_page(read_fixture("outlets"))


@router.get("/invoices")
def list_invoices(query: Annotated[InvoiceQuery, Query()]) -> Record:
    summaries = []
    for invoice in filter_by_dates(
        filter_records(read_invoices(), outletId=query.outlet_id, type=query.type), query
    ):
        names = [line["productName"] for line in invoice.pop("lines")]
        searchable_text = " ".join([invoice["number"], *(text for name in names for text in name.values())])
        if fold_search_text(query.query) in fold_search_text(searchable_text):
            summaries.append(invoice | {"lineCount": len(names), "productNames": names[:2]})
    return build_single_page(summaries)


@router.get("/invoices/{invoice_id}")
def get_invoice(invoice_id: str) -> Record:
    return get_record(read_invoices(), invoice_id)


@router.get("/due-items")
def list_matching_due_items(query: Annotated[DueItemQuery, Query()]) -> Record:
    return build_single_page(filter_records(list_due_items(), outletId=query.outlet_id, paid=query.paid))


@router.get("/ledger")
def list_ledger_entries(query: Annotated[LedgerQuery, Query()]) -> Record:
    entries = filter_records(read_fixture("ledger"), outletId=query.outlet_id)
    entries_in_range = filter_by_dates(entries, query)
    closing_balance = sum_signed_amounts(filter_by_dates(entries, OutletRangeQuery(to_date=query.to_date)))
    return build_single_page(filter_records(entries_in_range, type=query.type)) | {
        "openingBalance": round(closing_balance - sum_signed_amounts(entries_in_range), 2),
        "closingBalance": closing_balance,
    }


@router.get("/reminders")
def list_reminders() -> Record:
    reminders, products = read_fixture("reminders"), read_fixture("products")
    for reminder in reminders:
        product = get_record(products, reminder["productId"])
        reminder |= {name: product[name] for name in ("sku", "name", "unit")}
    return build_single_page(reminders)


@router.get("/reports/monthly")
def get_monthly_report() -> Record:
    report: Record = read_fixture("report")
    return report
