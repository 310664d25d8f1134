import re
import warnings
from collections.abc import Iterator, Sequence
from contextlib import closing
from datetime import date, time, timedelta
from decimal import Decimal
from itertools import islice
from pathlib import Path
from typing import Any

from openpyxl import load_workbook

from karvan.backoffice.importing.cells import DateCell, NumberCell, TextCell, UncalculatedCell
from karvan.backoffice.importing.header import find_header, fold_name
from karvan.backoffice.importing.results import UnreadableFileError

EXCEL_SIGNIFICANT_DIGITS = 15
_FORMAT_LITERALS = re.compile(r'"[^"]*"|\\.')

# openpyxl warns about features that it would drop on saving, and nothing is saved here.
warnings.filterwarnings("ignore", module="openpyxl")


class XlsxSheet:
    def __init__(self, path: Path, column_names: Sequence[str]) -> None:
        self._path = path
        self.header = find_header(self._read_cells(), column_names)

    def read_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yield the rows below the header, with at least as many cells as it has."""
        width = len(self.header.cells)
        for row_number, cells in islice(enumerate(self._read_cells(), start=1), self.header.row_number, None):
            yield row_number, cells + [""] * (width - len(cells))

    def _read_cells(self) -> Iterator[list[str]]:
        # openpyxl gives either formulas or their results, and a missing result looks like an empty cell.
        # The second pass starts only when the first finds a formula.
        result_rows = enumerate(self._read_worksheet(data_only=True))
        for index, row in enumerate(self._read_worksheet(data_only=False)):
            if any(cell.data_type == "f" for cell in row):
                results = next(results for result_index, results in result_rows if result_index == index)
                yield [_convert_result(cell, result) for cell, result in zip(row, results, strict=True)]
            else:
                yield [_convert_cell(cell) for cell in row]

    def _read_worksheet(self, *, data_only: bool) -> Iterator[Sequence[Any]]:
        try:
            with closing(load_workbook(self._path, read_only=True, data_only=data_only)) as workbook:
                yield from self._select_worksheet(workbook).iter_rows()
        except UnreadableFileError:
            raise
        # A corrupt workbook can raise any exception of the ZIP, XML or openpyxl layer.
        except Exception as error:
            raise UnreadableFileError(f"the file is not a readable XLSX workbook ({error})") from error

    def _select_worksheet(self, workbook: Any) -> Any:
        for sheet in workbook.worksheets:
            # Some programs store a wrong size, which would truncate the rows.
            sheet.reset_dimensions()
        sheets = [
            sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible" and _has_data(sheet)
        ]
        if not sheets:
            raise UnreadableFileError("the workbook has no visible sheet with data")
        named_sheets = [sheet for sheet in sheets if fold_name(sheet.title) == fold_name(self._path.stem)]
        if len(sheets) > 1 and not named_sheets:
            titles = ", ".join(repr(sheet.title) for sheet in sheets)
            raise UnreadableFileError(
                f"several sheets have data ({titles}); name the one to import {self._path.stem!r}"
            )
        return (named_sheets or sheets)[0]


def _has_data(sheet: Any) -> bool:
    return any(value is not None for row in sheet.iter_rows(values_only=True) for value in row)


def _convert_result(cell: Any, result: Any) -> str:
    # A formula that gave empty text has the data type "str".
    if cell.data_type == "f" and result.value is None and result.data_type != "str":
        return UncalculatedCell(cell.value)
    return _convert_cell(result)


def _convert_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str | bool):
        # openpyxl leaves the escape of a carriage return in the text.
        return TextCell(str(value).replace("_x000D_", ""))
    if isinstance(value, date | time | timedelta):
        return DateCell(value)
    # Digits beyond Excel's precision are floating-point error, as in 0.1 + 0.2.
    number = Decimal(f"{value:.{EXCEL_SIGNIFICANT_DIGITS}g}")
    number_format = cell.number_format
    if "%" in number_format and "%" in _FORMAT_LITERALS.sub("", number_format):
        return NumberCell(f"{(number * 100).normalize():f}%")
    # A format such as 00000 shows leading zeros, which belong to an ID.
    return NumberCell(f"{number:f}".zfill(0 if number_format.strip("0") else len(number_format)))
