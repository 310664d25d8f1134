"""Stock reservations. An order's lines are its reservation."""

from collections import Counter
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import func, text
from sqlmodel import Session, col, select

from karvan.documents.tables import DocumentLine

# Rows are locked in product_id order to prevent deadlocks.
_LOCK_STOCK = text("""
    SELECT product_id, qty FROM stock WHERE product_id = ANY(CAST(:product_ids AS bigint[]))
    ORDER BY product_id FOR NO KEY UPDATE
""")

_ADD_TO_STOCK = text("""
    UPDATE stock SET qty = stock.qty + change.qty
    FROM unnest(CAST(:product_ids AS bigint[]), CAST(:quantities AS bigint[])) AS change (product_id, qty)
    WHERE stock.product_id = change.product_id
""")


def lock_stock(session: Session, *, product_ids: Collection[int]) -> Counter[int]:
    """Lock the products' stock until commit, and return the units that can be ordered."""
    rows = session.connection().execute(_LOCK_STOCK, {"product_ids": list(product_ids)})
    return Counter(dict(rows.tuples().all()))


def add_to_stock(session: Session, *, quantities: Mapping[int, int]) -> None:
    """Add signed `quantities`, by product id, to rows that `lock_stock` has locked."""
    parameters = {"product_ids": list(quantities), "quantities": list(quantities.values())}
    session.connection().execute(_ADD_TO_STOCK, parameters)


def release_stock(
    session: Session, *, order_ids: Collection[UUID], extra_product_ids: Collection[int] = ()
) -> None:
    """Add the reserved units of `order_ids` back to the stock.

    `extra_product_ids` are locked in the same ordered pass, for a caller that goes on to reserve them.
    """
    rows = session.exec(
        select(DocumentLine.product_id, func.sum(DocumentLine.qty))
        .where(col(DocumentLine.document_id).in_(order_ids))
        .group_by(col(DocumentLine.product_id))
    )
    quantities = dict(rows.all())
    lock_stock(session, product_ids={*quantities, *extra_product_ids})
    add_to_stock(session, quantities=quantities)
