from datetime import date
from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from karvan.documents.allocation import (
    Lot,
    PastReturn,
    allocate_return,
    apply_past_returns,
    count_returnable_units,
    sum_credit,
)

TODAY = date(2027, 3, 15)


def build_lots(sizes):
    return [Lot(str(index), TODAY, Decimal(qty), Decimal(value)) for index, (qty, value) in enumerate(sizes)]


def test_iqd_credit_is_rounded_to_whole_units():
    lots = build_lots([(3, 1000)])

    credits = [
        sum_credit(allocate_return(lots, qty=Decimal(1), return_date=TODAY, currency="IQD")) for _ in range(3)
    ]

    assert credits == [333, 334, 333]


@given(
    sizes=st.lists(st.tuples(st.integers(1, 9), st.decimals(0, 100, places=2)), min_size=1, max_size=4),
    steps=st.lists(st.tuples(st.integers(1, 9), st.none() | st.integers(0, 9)), max_size=12),
)
def test_credits_add_up_to_value_paid_whichever_returns_are_withdrawn(sizes, steps):
    past_returns = []
    for requested_qty, withdrawn_index in [*steps, (100, None)]:
        lots = build_lots(sizes)
        apply_past_returns(lots, past_returns, "AZN")
        qty = Decimal(min(requested_qty, count_returnable_units(lots, TODAY)))
        allocations = allocate_return(lots, qty=qty, return_date=TODAY, currency="AZN")
        past_returns.append(PastReturn(TODAY, qty, allocations))
        if withdrawn_index is not None:
            del past_returns[withdrawn_index % len(past_returns)]

    assert sum(sum_credit(item.credited) for item in past_returns) == sum(value for _, value in sizes)
