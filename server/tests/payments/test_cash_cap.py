import json
from decimal import Decimal
from pathlib import Path

import pytest

from karvan.payments.cash_cap import is_within_cash_cap

CASES_PATH = Path(__file__).parents[3] / "test-cases" / "cash-cap.json"
CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"), parse_float=Decimal, parse_int=Decimal)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_cash_cap_matches_shared_case(case):
    assert is_within_cash_cap(case["amount"], case["creditLimit"]) is case["expected"]
