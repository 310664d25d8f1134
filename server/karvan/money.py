"""Rounding. The app's counterpart is src/domain/money.js."""

from decimal import ROUND_HALF_UP, Decimal

AMOUNT_LIMIT = 10**12
ZERO = Decimal(0)

_WHOLE_UNIT = Decimal(1)
_HUNDREDTH = Decimal("0.01")


def round_amount(value: Decimal, currency: str) -> Decimal:
    """Round half-up to 2 decimals, or to 0 for IQD."""
    return value.quantize(_WHOLE_UNIT if currency == "IQD" else _HUNDREDTH, ROUND_HALF_UP)
