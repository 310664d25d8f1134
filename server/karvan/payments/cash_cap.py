"""The largest cash payment. The app applies the same rule offline."""

from decimal import Decimal

CASH_CAP_FACTOR = 10


def is_within_cash_cap(amount: Decimal, credit_limit: Decimal) -> bool:
    # A cash-only outlet has a limit of 0, and must still be able to pay.
    return credit_limit == 0 or amount <= CASH_CAP_FACTOR * credit_limit
