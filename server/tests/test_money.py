from decimal import Decimal

import pytest

from karvan.money import compute_included_vat, round_amount


@pytest.mark.parametrize(
    ("value", "expected"), [("1.005", "1.01"), ("1.025", "1.03"), ("1.0049", "1.00"), ("7", "7.00")]
)
def test_amount_rounds_half_up_to_two_decimals(value, expected):
    assert str(round_amount(Decimal(value), "AZN")) == expected


@pytest.mark.parametrize(("value", "expected"), [("262.5", "263"), ("262.49", "262")])
def test_iqd_amount_rounds_half_up_to_whole_units(value, expected):
    assert str(round_amount(Decimal(value), "IQD")) == expected


@pytest.mark.parametrize(
    ("total", "vat_rate", "currency", "expected"),
    [
        ("118.00", 18, "AZN", "18.00"),
        ("10.00", 18, "GEL", "1.53"),
        ("0.03", 20, "TRY", "0.01"),
        ("1000", 10, "IQD", "91"),
        ("50.00", 0, "AZN", "0.00"),
    ],
)
def test_vat_is_included_in_the_total(total, vat_rate, currency, expected):
    assert compute_included_vat(Decimal(total), Decimal(vat_rate), currency) == Decimal(expected)
