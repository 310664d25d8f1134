"""Turns a file into a stream of validated rows."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache, partial
from pathlib import Path
from typing import Any

from karvan.backoffice.importing.cells import CELL_CACHE_SIZE, UncalculatedCell
from karvan.backoffice.importing.conventions import FileConventions, ValueType
from karvan.backoffice.importing.csv_sheet import CsvSheet
from karvan.backoffice.importing.parsers import NumberParser, Parser, parse_date
from karvan.backoffice.importing.results import RowError, UnreadableFileError
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.xlsx_sheet import XlsxSheet

PROGRESS_INTERVAL_ROWS = 10_000
SPREADSHEET_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}

Values = dict[str, Any]


@dataclass(frozen=True)
class Column:
    name: str
    parse: Parser
    required: bool = False
    default: Any = None  # The value of an empty cell, and of an absent column in a new record.

    @property
    def value_type(self) -> ValueType | None:
        if isinstance(self.parse, NumberParser):
            return "number"
        return "date" if self.parse is parse_date else None


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    values: Values  # Has the columns that the file has.
    cells: list[str]


class RejectedReferenceError(Exception):
    """The cell names a record whose own row has been reported already."""


class SourceFile:
    def __init__(self, run: ImportRun, path: Path, columns: Sequence[Column]) -> None:
        self.path = path
        self.defaults = {column.name: column.default for column in columns}
        self._run = run
        self._conventions = FileConventions(run.options, self._read_cells_of_type, self.add_warning)
        self._sheet = (
            XlsxSheet(path, list(self.defaults))
            if path.suffix.lower() == ".xlsx"
            else CsvSheet(path, list(self.defaults), run.options.encoding)
        )
        self._check_header(columns)
        names = self._sheet.header.names
        self._columns = {names.index(column.name): column for column in columns if column.name in names}

    def has_column(self, name: str) -> bool:
        return name in self._sheet.header.names

    def read_rows(self, *key: str) -> Iterator[Row]:
        """Yield the valid rows and report the others. The columns in `key` must be unique together."""
        first_row_numbers: dict[tuple[Any, ...], int] = {}
        for row in self._parse_rows():
            if len(row.values) < len(self._columns):
                if len(key) == 1 and key[0] in row.values:
                    self._run.rejected_keys[self._run.current_kind].add(row.values[key[0]])
                continue
            if key:
                first_row_number = first_row_numbers.setdefault(tuple(map(row.values.get, key)), row.number)
                if first_row_number != row.number:
                    self.add_error(row, key[-1], f"repeats the key of row {first_row_number}")
                    continue
            yield row

    def build_error(self, row: Row, column: str, cause: str) -> RowError:
        value = row.cells[self._sheet.header.names.index(column)] if self.has_column(column) else ""
        return RowError(self.path, cause, row.number, column, str(value))

    def add_error(self, row: Row, column: str, cause: str) -> None:
        self._run.errors.add(self.build_error(row, column, cause))

    def add_warning(self, message: str) -> None:
        self._run.result.warnings.append(f"{self.path}: {message}")

    def _parse_rows(self) -> Iterator[Row]:
        """Yield each row with the values of its valid cells."""
        cache = lru_cache(maxsize=CELL_CACHE_SIZE, typed=True)
        parsers = [
            (index, column.name, cache(partial(self._parse_cell, column)))
            for index, column in self._columns.items()
        ]
        for row_number, cells in self._read_well_formed_rows():
            row = Row(row_number, {}, cells)
            for index, name, parse in parsers:
                try:
                    row.values[name] = parse(cells[index])
                except ValueError as error:
                    self.add_error(row, name, str(error))
                except RejectedReferenceError:
                    pass
            yield row

    def _check_header(self, columns: Sequence[Column]) -> None:
        header = self._sheet.header
        if missing := [
            column.name for column in columns if column.required and column.name not in header.names
        ]:
            cause = f"the header lacks the required columns: {', '.join(missing)}"
            raise UnreadableFileError(cause, header.row_number)
        if repeated := [column.name for column in columns if header.names.count(column.name) > 1]:
            raise UnreadableFileError(
                f"the header repeats the columns: {', '.join(repeated)}", header.row_number
            )
        if extra := [
            cell for cell, name in zip(header.cells, header.names, strict=True) if cell and not name
        ]:
            self.add_warning(f"ignored the columns {', '.join(map(repr, extra))}")

    def _read_well_formed_rows(self) -> Iterator[tuple[int, list[str]]]:
        sheet = self._sheet
        last_column = self._columns.get(len(sheet.header.cells) - 1)
        is_last_required = last_column is not None and last_column.required
        for row_number, cells in sheet.read_rows():
            if row_number % PROGRESS_INTERVAL_ROWS == 0:
                self._run.report_progress(f"{self.path.name}: read {row_number:,} rows")
            # Printed reports repeat the header on every page.
            if not "".join(cells).strip() or cells == sheet.header.cells:
                continue
            if isinstance(sheet, CsvSheet) and (
                cause := sheet.find_row_error(cells, is_last_column_required=is_last_required)
            ):
                self._run.errors.add(RowError(self.path, cause, row_number))
                self._run.unreadable_kinds.add(self._run.current_kind)
            else:
                yield row_number, cells

    def _parse_cell(self, column: Column, cell: str) -> Any:
        if isinstance(cell, UncalculatedCell):
            raise ValueError("is a formula without a saved result; open the file in Excel and save it")
        if cell in SPREADSHEET_ERRORS:
            raise ValueError("is a spreadsheet error")
        if cell.strip():
            return column.parse(cell, self._conventions)
        if column.required:
            raise ValueError("is required")
        return column.default

    def _read_cells_of_type(self, value_type: ValueType) -> Iterator[str]:
        indexes = [index for index, column in self._columns.items() if column.value_type == value_type]
        for _, cells in self._sheet.read_rows():
            yield from (cells[index] for index in indexes if index < len(cells))
