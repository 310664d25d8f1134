"""Lists the differences between the lines that the phone sent and the lines that the server priced."""

from collections.abc import Mapping, Sequence

from sqlmodel import Session, col, select

from karvan.catalog.tables import Product
from karvan.documents.lines import Line
from karvan.documents.products import PricedProduct
from karvan.documents.schemas import Adjustment, AdjustmentReason, LineValues
from karvan.documents.tables import DocumentType, RejectionReason

MAX_NOTED_ADJUSTMENTS = 5

_REJECTION_NOTES: dict[RejectionReason, str] = {
    "no_lines": "No line could be accepted.",
    "expired": "Not approved within 24 hours.",
    "withdrawn": "Withdrawn by the representative.",
}

_ADJUSTMENT_NOTES: dict[AdjustmentReason, str] = {
    "inactive": "no longer sold",
    "stock": "not enough stock",
    "return_limit": "above the returnable quantity",
    "price": "price changed",
    "discount": "discount changed",
}


def list_adjustments(
    session: Session,
    *,
    document_type: DocumentType,
    products: Mapping[int, PricedProduct],
    sent_lines: Sequence[Line],
    priced_lines: Sequence[Line],
) -> list[Adjustment]:
    priced_by_product = {line.product_id: line for line in priced_lines}
    changes = []
    for old in sent_lines:
        new = priced_by_product.get(old.product_id)
        if document_type == "order":
            reason = _find_order_reason(old, new, products[old.product_id])
        else:
            reason = _find_return_reason(old, new)
        if reason:
            changes.append((reason, old, new))
    if not changes:
        return []

    changed_ids = [old.product_id for _, old, _ in changes]
    names = dict(session.exec(select(Product.id, Product.name).where(col(Product.id).in_(changed_ids))).all())
    return [
        Adjustment(
            product_id=old.product_id,
            name=names[old.product_id],
            reason=reason,
            old=LineValues.model_validate(old),
            new=LineValues.model_validate(new) if new else None,
        )
        for reason, old, new in changes
    ]


def format_server_note(
    rejection_reason: RejectionReason | None, adjustments: Sequence[Adjustment]
) -> str | None:
    sentences = [_REJECTION_NOTES[rejection_reason]] if rejection_reason else []
    sentences += map(_format_adjustment, adjustments[:MAX_NOTED_ADJUSTMENTS])
    if len(adjustments) > MAX_NOTED_ADJUSTMENTS:
        sentences.append(f"{len(adjustments)} lines changed in all.")
    return " ".join(sentences) or None


def _find_order_reason(old: Line, new: Line | None, product: PricedProduct) -> AdjustmentReason | None:
    if not product.active:
        return "inactive"
    if new is None or new.qty != old.qty:
        return "stock"
    if new.unit_price != old.unit_price:
        return "price"
    if new.discount != old.discount:
        return "discount"
    return "price" if new.line_total != old.line_total else None


def _find_return_reason(old: Line, new: Line | None) -> AdjustmentReason | None:
    # The unit price of a return is only a mean, so it is not compared.
    if new is None or new.qty != old.qty:
        return "return_limit"
    return "price" if new.line_total != old.line_total else None


def _format_adjustment(adjustment: Adjustment) -> str:
    old, new = adjustment.old, adjustment.new
    if new is None:
        change = "removed"
    elif new.qty != old.qty:
        change = f"quantity {old.qty} to {new.qty}"
    else:
        change = f"line total {old.line_total:.2f} to {new.line_total:.2f}"
    return f"{adjustment.name['default']}: {change} ({_ADJUSTMENT_NOTES[adjustment.reason]})."
