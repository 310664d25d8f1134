"""Writes rows as CSV or XLSX, with no formulas and no ambiguous numbers."""

import csv
import re
from collections.abc import Iterable, Sequence
from contextlib import closing
from decimal import Decimal
from pathlib import Path
from typing import Any, Literal
from uuid import UUID

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.utils import get_column_letter

from karvan.backoffice.formulas import escape_formula
from karvan.errors import TooLargeError

FileFormat = Literal["xlsx", "csv"]
Rows = Iterable[Sequence[object]]

MAX_XLSX_ROW_COUNT = 1_048_576
COLUMN_WIDTH = 20  # Excel shows "###" for a timestamp in a narrower column.

_ILLEGAL_IN_XML = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def write_csv(path: Path, header: Sequence[str], rows: Rows) -> None:
    # Excel reads UTF-8 only after a byte order mark.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(header)
        writer.writerows(map(_format_csv_value, row) for row in rows)


def write_xlsx(path: Path, header: Sequence[str], rows: Rows) -> None:
    workbook = Workbook(write_only=True)
    with closing(workbook.create_sheet(path.stem)) as sheet:
        sheet.freeze_panes = "A2"
        for column_number in range(1, len(header) + 1):
            sheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH
        sheet.append(header)
        for row_number, row in enumerate(rows, start=2):
            if row_number > MAX_XLSX_ROW_COUNT:
                detail = f"{path.name} exceeds the XLSX limit of {MAX_XLSX_ROW_COUNT} rows; use --format csv"
                raise TooLargeError("too_many_rows", detail)
            sheet.append([_build_xlsx_cell(sheet, value) for value in row])
    workbook.save(path)


def _format_csv_value(value: object) -> object:
    match value:
        case bool():
            return str(value).lower()
        case Decimal():
            # Never 3 decimals: 1.250 could also be read as 1250.
            return f"{value:.2f}" if value == round(value, 2) else f"{value:f}"
        case str():
            return escape_formula(value)
    return value


def _build_xlsx_cell(sheet: Any, value: object) -> object:
    match value:
        case bool():
            return str(value).lower()
        case str() | UUID():
            cell = WriteOnlyCell(sheet, _ILLEGAL_IN_XML.sub(" ", str(value)))
            cell.data_type = "s"  # openpyxl would type "=1+1" as a formula and "#N/A" as an error.
            cell.number_format = "@"  # Keeps leading zeros when the clerk edits the cell.
            return cell
    return value
