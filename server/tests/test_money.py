from decimal import Decimal

import pytest

from karvan.money import round_amount


@pytest.mark.parametrize(
    ("value", "expected"), [("1.005", "1.01"), ("1.025", "1.03"), ("1.0049", "1.00"), ("7", "7.00")]
)
def test_amount_rounds_half_up_to_two_decimals(value, expected):
    assert str(round_amount(Decimal(value), "AZN")) == expected


@pytest.mark.parametrize(("value", "expected"), [("262.5", "263"), ("262.49", "262")])
def test_iqd_amount_rounds_half_up_to_whole_units(value, expected):
    assert str(round_amount(Decimal(value), "IQD")) == expected
