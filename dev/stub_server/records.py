"""Look-ups over the fixtures, and the log of the writes since start-up."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from dev.stub_server.fixture_files import Record, read_fixture
from karvan.errors import NotFoundError


@dataclass
class WriteLog:
    """Each mapping is keyed by record id, so a repeated write replaces the first."""

    documents: dict[str, Record] = field(default_factory=dict)
    payments: dict[str, Record] = field(default_factory=dict)
    visits: dict[str, Record] = field(default_factory=dict)
    photos: dict[str, bytes] = field(default_factory=dict)
    stop_changes: dict[str, Record] = field(default_factory=dict)


def get_write_log(request: Request) -> WriteLog:
    write_log: WriteLog = request.app.state.write_log
    return write_log


Writes = Annotated[WriteLog, Depends(get_write_log)]


def get_record(records: Iterable[Record], record_id: object) -> Record:
    for record in records:
        if record["id"] == str(record_id):
            return record
    raise NotFoundError("record", record_id)


def filter_records(records: Iterable[Record], **expected_values: object) -> list[Record]:
    """Keep the records whose fields equal `expected_values`. A value of None filters nothing."""
    filters = {name: str(value) for name, value in expected_values.items() if value is not None}
    return [record for record in records if all(str(record[name]) == filters[name] for name in filters)]


def build_single_page(items: list[Record]) -> Record:
    return {"items": items, "nextCursor": None}


def list_due_items() -> list[Record]:
    return [
        {
            **{name: invoice[name] for name in ("id", "outletId", "dueDate", "remainingAmount")},
            "invoiceId": invoice["id"],
            "invoiceNumber": invoice["number"],
            "amount": invoice["total"],
            "paid": invoice["status"] == "paid",
        }
        for invoice in sorted(read_fixture("invoices"), key=lambda invoice: invoice["dueDate"])
    ]
