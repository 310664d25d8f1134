"""Allocates returns of one product to one outlet's invoice lines."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal

from karvan.money import ZERO, round_amount

RETURN_WINDOW = timedelta(days=90)

# The quantity and value deducted from each lot, by Lot.key.
Allocations = dict[str, tuple[Decimal, Decimal]]


@dataclass
class Lot:
    """An invoice line. `qty` and `value` are the parts not yet allocated to a return."""

    key: str
    date: date
    qty: Decimal
    value: Decimal


@dataclass(frozen=True)
class PastReturn:
    date: date
    qty: Decimal
    credited: Allocations = field(default_factory=dict)  # Empty unless this server priced the return.


def apply_past_returns(lots: Sequence[Lot], past_returns: Iterable[PastReturn], currency: str) -> None:
    """Deduct `past_returns` from `lots`. Both are ordered oldest first.

    A return stays on the lots that it was credited for. If it moved to an older lot that a withdrawn
    return had freed, the value of its own lots would be credited a second time.
    """
    for past_return in past_returns:
        remaining_qty = past_return.qty
        for lot in lots:
            if lot.key in past_return.credited:
                remaining_qty -= _deduct_credited_units(
                    lot, remaining_qty, past_return.credited[lot.key], currency
                )
        allocate_return(lots, qty=remaining_qty, return_date=past_return.date, currency=currency)


def count_returnable_units(lots: Iterable[Lot], today: date) -> int:
    return int(sum(lot.qty for lot in _filter_by_return_window(lots, today)))


def allocate_return(lots: Iterable[Lot], *, qty: Decimal, return_date: date, currency: str) -> Allocations:
    """Deduct up to `qty` units from the lots of the 90 days before `return_date`, oldest first."""
    allocations = {}
    for lot in _filter_by_return_window(lots, return_date):
        if allocated_qty := min(qty, lot.qty):
            value = _compute_value(lot, allocated_qty, currency)
            lot.qty -= allocated_qty
            lot.value -= value
            qty -= allocated_qty
            allocations[lot.key] = (allocated_qty, value)
    return allocations


def sum_credit(allocations: Allocations) -> Decimal:
    return sum((value for _, value in allocations.values()), ZERO)


def _deduct_credited_units(
    lot: Lot, max_qty: Decimal, credited: tuple[Decimal, Decimal], currency: str
) -> Decimal:
    credited_qty, credited_value = credited
    qty = min(max_qty, credited_qty, lot.qty)
    lot.value -= min(credited_value, lot.value) if qty == credited_qty else _compute_value(lot, qty, currency)
    lot.qty -= qty
    return qty


def _compute_value(lot: Lot, qty: Decimal, currency: str) -> Decimal:
    if qty == lot.qty:
        return lot.value
    return min(round_amount(lot.value * qty / lot.qty, currency), lot.value)


def _filter_by_return_window(lots: Iterable[Lot], last_date: date) -> list[Lot]:
    first_date = last_date - RETURN_WINDOW
    return [lot for lot in lots if first_date <= lot.date <= last_date]
