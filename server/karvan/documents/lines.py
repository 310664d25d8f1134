"""Merges and stores a document's lines."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from karvan.documents.allocation import Allocations
from karvan.documents.schemas import MAX_QTY, DocumentLineCreate, DocumentLineRead
from karvan.errors import InvalidInputError

_INSERT_LINES = text("""
    INSERT INTO document_line
    SELECT * FROM json_populate_recordset(CAST(NULL AS document_line), CAST(:rows AS json))
""")


@dataclass(frozen=True)
class Line:
    product_id: int
    qty: int
    unit_price: Decimal
    discount: Decimal
    line_total: Decimal
    free_qty: int = 0
    allocations: Allocations | None = None


def merge_lines(lines: Iterable[DocumentLineCreate | DocumentLineRead]) -> list[Line]:
    """Return one line for each product, in order of first appearance."""
    merged: dict[int, Line] = {}
    for line in lines:
        if first := merged.get(line.product_id):
            merged[line.product_id] = replace(
                first,
                qty=first.qty + line.qty,
                discount=first.discount + line.discount,
                line_total=first.line_total + line.line_total,
            )
        else:
            merged[line.product_id] = Line(
                line.product_id, line.qty, line.unit_price, line.discount, line.line_total
            )
        if (qty := merged[line.product_id].qty) > MAX_QTY:
            detail = f"qty={qty} of productId={line.product_id} is above the maximum of {MAX_QTY}"
            raise InvalidInputError("invalid_request", detail)
    return list(merged.values())


def insert_lines(session: Session, *, document_id: UUID, lines: Sequence[Line]) -> None:
    rows = [
        vars(line) | {"document_id": document_id, "position": position}
        for position, line in enumerate(lines, start=1)
    ]
    session.connection().execute(_INSERT_LINES, {"rows": to_json(rows).decode()})
