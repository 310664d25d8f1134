"""Settles values that have two readings, such as 1,250 and 03/04/2027."""

from collections.abc import Callable, Iterable, Mapping
from datetime import date
from decimal import Decimal
from functools import cached_property, lru_cache
from typing import Literal

from karvan.backoffice.importing.cells import CELL_CACHE_SIZE, SCIENTIFIC_NOTATION, DateCell
from karvan.backoffice.importing.date_forms import list_date_readings
from karvan.backoffice.importing.number_forms import list_number_readings
from karvan.backoffice.importing.options import ImportOptions

Evidence = Literal["number", "date"]


class FileConventions:
    """An option decides, or else the file's unambiguous values if they all agree.

    `read_cells` makes a pass of its own over the file, so it runs only when a value is ambiguous.
    """

    def __init__(
        self,
        options: ImportOptions,
        read_cells: Callable[[Evidence], Iterable[str]],
        add_warning: Callable[[str], None],
    ) -> None:
        self._options = options
        self._read_cells = read_cells
        self._add_warning = add_warning

    def read_number(self, cell: str, *, allow_percent_sign: bool = False) -> Decimal:
        readings = list_number_readings(cell, allow_percent_sign=allow_percent_sign)
        if SCIENTIFIC_NOTATION.fullmatch(cell):
            raise ValueError("is in scientific notation, which may have lost digits; write it in full")
        if not readings:
            raise ValueError("is not a number; write it without a unit, currency or percent sign")
        separator = self._options.decimal_separator
        if separator is not None:
            if separator not in readings:
                raise ValueError(f"is not a number with --decimal-separator {separator!r}")
            return readings[separator]
        if len(set(readings.values())) == 1:
            return next(iter(readings.values()))
        if self._decimal_separator is None:
            values = " or ".join(f"{value.normalize():f}" for value in sorted(readings.values()))
            raise ValueError(f"is ambiguous ({values}); pass --decimal-separator '.' or ','")
        return readings[self._decimal_separator]

    def read_date(self, cell: str) -> date:
        strptime_format = None if isinstance(cell, DateCell) else self._options.strptime_format
        readings = list_date_readings(cell, strptime_format)
        if not readings and strptime_format is not None:
            raise ValueError(f"is not a date with --date-format {self._options.date_format!r}")
        if not readings:
            raise ValueError("is not a date such as 2027-03-31 or 31.03.2027; other forms need --date-format")
        if len(set(readings.values())) == 1:
            return next(iter(readings.values()))
        if self._date_order is None:
            values = " or ".join(map(str, readings.values()))
            raise ValueError(f"is ambiguous ({values}); pass --date-format, such as DD/MM/YYYY or MM/DD/YYYY")
        return readings[self._date_order]

    @cached_property
    def _decimal_separator(self) -> str | None:
        return self._infer_convention("number", list_number_readings, "--decimal-separator")

    @cached_property
    def _date_order(self) -> str | None:
        return self._infer_convention("date", list_date_readings, "--date-format")

    def _infer_convention(
        self, evidence: Evidence, list_readings: Callable[[str], Mapping[str, object]], option: str
    ) -> str | None:
        list_cached_readings = lru_cache(maxsize=CELL_CACHE_SIZE, typed=True)(list_readings)
        examples: dict[str, str] = {}
        for cell in self._read_cells(evidence):
            readings = list_cached_readings(cell)
            if len(readings) == 1:
                examples.setdefault(next(iter(readings)), cell)
        if len(examples) != 1:
            return None
        [(convention, example)] = examples.items()
        self._add_warning(
            f"ambiguous {evidence}s were read in the form of {example!r}; {option} overrides this"
        )
        return convention
