import json
from datetime import date
from decimal import Decimal
from pathlib import Path

import pytest

from karvan.catalog.pricing import LinePrice, price_line
from karvan.catalog.tables import Promotion

# The app's tests run the same file.
CASES_PATH = Path(__file__).parents[2] / "test-cases" / "pricing.json"
CASES = json.loads(CASES_PATH.read_bytes(), parse_float=Decimal)


def build_promotion(fields):
    return Promotion(
        type=fields["type"],
        value=Decimal(fields["value"]),
        buy_qty=fields["buyQty"],
        free_qty=fields["freeQty"],
        starts_at=date.fromisoformat(fields["startsAt"]),
        ends_at=date.fromisoformat(fields["endsAt"]),
    )


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_line_price_matches_shared_case(case):
    line_price = price_line(
        price=Decimal(case["price"]),
        qty=case["qty"],
        promotions=[build_promotion(fields) for fields in case["promotions"]],
        today=date.fromisoformat(case["today"]),
        currency=case["currency"],
    )

    expected = case["expected"]
    assert line_price == LinePrice(expected["discount"], expected["freeQty"], expected["lineTotal"])
