import csv
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from itertools import islice
from pathlib import Path
from typing import TextIO

from karvan.backoffice.importing.header import Header, find_header
from karvan.backoffice.importing.results import UnreadableFileError

DELIMITERS = ",;\t|"
QUOTING_HINT = 'enclose the cell in quotation marks and write each " in it as ""'


class CsvSheet:
    def __init__(self, path: Path, column_names: Sequence[str], encoding: str) -> None:
        self._path = path
        self._encoding = encoding
        headers = {delimiter: self._find_header(delimiter, column_names) for delimiter in DELIMITERS}
        self._delimiter = max(headers, key=lambda delimiter: headers[delimiter].match_count)
        self.header = headers[self._delimiter]

    def read_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yield the rows below the header, numbered as a spreadsheet shows them."""
        row_number = self.header.row_number
        with self._open_file() as file:
            # A title may have unbalanced quotation marks, so strict parsing starts below the header.
            list(islice(self._create_reader(file, self._delimiter, strict=False), row_number))
            try:
                for cells in self._create_reader(file, self._delimiter, strict=True):
                    row_number += 1
                    yield row_number, cells
            except csv.Error as error:
                cause = f"a quotation mark is unbalanced ({error}); {QUOTING_HINT}"
                raise UnreadableFileError(cause, row_number + 1) from error

    def find_row_error(self, cells: list[str], *, is_last_column_required: bool) -> str | None:
        """Detect a row whose cells have shifted, or that has absorbed the rows below it."""
        width = len(self.header.cells)
        if len(cells) > width:
            # A shift moves the last cell beyond the header, and a required cell is not empty.
            is_shifted = not is_last_column_required or any(map(str.strip, cells[width:]))
        else:
            is_shifted = any(self.header.names[len(cells) :])
        if is_shifted:
            return (
                f"the row has {len(cells)} cells and the header has {width}; "
                f"a cell that contains {self._delimiter!r} needs quotation marks"
            )
        if "\n" in "".join(cells) and any(
            "\n" in cell and cell.count(self._delimiter) >= width - 1 for cell in cells
        ):
            return f"a quoted cell spans what looks like several rows; {QUOTING_HINT}"
        return None

    def _find_header(self, delimiter: str, column_names: Sequence[str]) -> Header:
        with self._open_file() as file:
            return find_header(self._read_until_error(file, delimiter), column_names)

    def _read_until_error(self, file: TextIO, delimiter: str) -> Iterator[list[str]]:
        # read_rows reports the error with its row number.
        with suppress(csv.Error):
            yield from self._create_reader(file, delimiter, strict=False)

    @staticmethod
    def _create_reader(file: TextIO, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
        return csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=strict)

    @contextmanager
    def _open_file(self) -> Iterator[TextIO]:
        try:
            with self._path.open(encoding=self._encoding) as file:
                yield file
        except UnicodeError as error:
            raise UnreadableFileError(
                f"the file is not {self._encoding} text; name its encoding with --encoding, "
                "such as cp1254 (Turkish), cp1251 (Cyrillic), cp1256 (Arabic) or utf-16"
            ) from error
        except OSError as error:
            raise UnreadableFileError(error.strerror or str(error)) from error
