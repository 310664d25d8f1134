import json
from pathlib import Path

import pytest

from karvan.search import fold_search_text

# The app's tests run the same file.
CASES = json.loads((Path(__file__).parents[2] / "test-cases" / "search.json").read_bytes())


@pytest.mark.parametrize("case", CASES["folding"], ids=lambda case: case["text"])
def test_text_folds_as_in_shared_case(case):
    assert fold_search_text(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["matching"], ids=lambda case: case["query"])
def test_folded_terms_match_as_in_shared_case(case):
    terms = fold_search_text(case["query"]).split()

    assert all(term in fold_search_text(case["text"]) for term in terms) == case["expected"]
