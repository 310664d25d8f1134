"""Resolves ambiguous values, such as 1,250 and 03/04/2027."""

from collections.abc import Callable, Iterable, Mapping
from datetime import date
from decimal import Decimal
from functools import cached_property, lru_cache
from typing import Literal

from karvan.backoffice.importing.cells import CELL_CACHE_SIZE, SCIENTIFIC_NOTATION, DateCell
from karvan.backoffice.importing.date_formats import list_date_candidates
from karvan.backoffice.importing.number_formats import list_number_candidates
from karvan.backoffice.importing.options import ImportOptions

ValueType = Literal["number", "date"]


class FileConventions:
    """The decimal separator and date order: from the options, or else inferred from unambiguous cells.

    `read_cells` reads the whole file again, so it runs only when a value is ambiguous.
    """

    def __init__(
        self,
        options: ImportOptions,
        read_cells: Callable[[ValueType], Iterable[str]],
        add_warning: Callable[[str], None],
    ) -> None:
        self._options = options
        self._read_cells = read_cells
        self._add_warning = add_warning

    def read_number(self, cell: str, *, allow_percent_sign: bool = False) -> Decimal:
        candidates = list_number_candidates(cell, allow_percent_sign=allow_percent_sign)
        if SCIENTIFIC_NOTATION.fullmatch(cell):
            raise ValueError("is in scientific notation, which may have lost digits; write it in full")
        if not candidates:
            raise ValueError("is not a number; write it without a unit, currency or percent sign")
        separator = self._options.decimal_separator
        if separator is not None:
            if separator not in candidates:
                raise ValueError(f"is not a number with --decimal-separator {separator!r}")
            return candidates[separator]
        if len(set(candidates.values())) == 1:
            return next(iter(candidates.values()))
        if self._decimal_separator is None:
            values = " or ".join(f"{value.normalize():f}" for value in sorted(candidates.values()))
            raise ValueError(f"is ambiguous ({values}); pass --decimal-separator '.' or ','")
        return candidates[self._decimal_separator]

    def read_date(self, cell: str) -> date:
        strptime_format = None if isinstance(cell, DateCell) else self._options.strptime_format
        candidates = list_date_candidates(cell, strptime_format)
        if not candidates and strptime_format is not None:
            raise ValueError(f"is not a date with --date-format {self._options.date_format!r}")
        if not candidates:
            raise ValueError("is not a date such as 2027-03-31 or 31.03.2027; other forms need --date-format")
        if len(set(candidates.values())) == 1:
            return next(iter(candidates.values()))
        if self._date_order is None:
            values = " or ".join(map(str, candidates.values()))
            raise ValueError(f"is ambiguous ({values}); pass --date-format, such as DD/MM/YYYY or MM/DD/YYYY")
        return candidates[self._date_order]

    @cached_property
    def _decimal_separator(self) -> str | None:
        return self._infer_convention("number", list_number_candidates, "--decimal-separator")

    @cached_property
    def _date_order(self) -> str | None:
        return self._infer_convention("date", list_date_candidates, "--date-format")

    def _infer_convention(
        self, value_type: ValueType, list_candidates: Callable[[str], Mapping[str, object]], option: str
    ) -> str | None:
        list_cached_candidates = lru_cache(maxsize=CELL_CACHE_SIZE, typed=True)(list_candidates)
        examples: dict[str, str] = {}
        for cell in self._read_cells(value_type):
            candidates = list_cached_candidates(cell)
            if len(candidates) == 1:
                examples.setdefault(next(iter(candidates)), cell)
        if len(examples) != 1:
            return None
        [(convention, example)] = examples.items()
        self._add_warning(
            f"ambiguous {value_type}s were read in the form of {example!r}; {option} overrides this"
        )
        return convention
