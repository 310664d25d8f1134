"""Line pricing. The app's counterpart is src/domain/pricing.js."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from karvan.catalog.tables import Promotion
from karvan.money import ZERO, round_amount


@dataclass(frozen=True)
class LinePrice:
    discount: Decimal
    free_qty: int
    line_total: Decimal


def price_line(
    *, price: Decimal, qty: int, promotions: Iterable[Promotion], today: date, currency: str
) -> LinePrice:
    """Apply the promotion with the largest discount or, on a tie, the one with more free units."""
    benefits = (
        _compute_benefit(promotion, price, qty, currency)
        for promotion in promotions
        if promotion.starts_at <= today <= promotion.ends_at
    )
    discount, free_qty = max(benefits, default=(ZERO, 0))
    return LinePrice(discount, free_qty, line_total=round_amount(qty * price, currency) - discount)


def _compute_benefit(promotion: Promotion, price: Decimal, qty: int, currency: str) -> tuple[Decimal, int]:
    """Return the discount and the number of free units."""
    if promotion.type == "percent":
        return round_amount(qty * price * promotion.value / 100, currency), 0
    assert promotion.buy_qty is not None, f"promotion id={promotion.id} has no buy_qty"
    assert promotion.free_qty is not None, f"promotion id={promotion.id} has no free_qty"
    free_qty = qty // promotion.buy_qty * promotion.free_qty
    return round_amount(free_qty * price, currency), free_qty
