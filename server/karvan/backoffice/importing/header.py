"""Finds the header row, which may follow title rows."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from karvan.search import fold_search_text

MAX_HEADER_ROW = 50
# Every kind requires at least this many columns, and a title row rarely matches as many.
MIN_HEADER_MATCHES = 3


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[str]
    names: list[str | None]  # The column that each cell names, or None for an extra column.

    @property
    def match_count(self) -> int:
        return len(set(self.names) - {None})


def fold_name(name: str) -> str:
    """Remove the differences of case, spacing and punctuation."""
    return re.sub(r"[\W_]", "", fold_search_text(name))


def find_header(rows: Iterable[list[str]], column_names: Sequence[str]) -> Header:
    """Return the first row that names MIN_HEADER_MATCHES columns, or else the closest to it."""
    names = {fold_name(name): name for name in column_names}
    candidates = (
        Header(row_number, cells, [names.get(fold_name(cell)) for cell in cells])
        for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW), start=1)
    )
    return max(
        candidates, key=lambda header: min(header.match_count, MIN_HEADER_MATCHES), default=Header(1, [], [])
    )
