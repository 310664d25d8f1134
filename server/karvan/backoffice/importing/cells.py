"""Cells reach the parsers as text. A subclass keeps the type of an XLSX cell; a CSV cell is a plain str."""

import re
import unicodedata

# Most columns repeat few values, so parsed cells are cached.
CELL_CACHE_SIZE = 32_768

_INVISIBLE_CHARACTERS = "\u061c\u200b\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069\ufeff"
_TOKEN_CHARACTERS = str.maketrans(
    "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹\u00a0\u2009\u202f", "01234567890123456789   ", _INVISIBLE_CHARACTERS
)

# Excel writes a long number to CSV in this form, with only its first digits.
SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?[Ee]\+[0-9]+")


class TextCell(str):
    pass


class NumberCell(str):
    """Has a decimal point and no grouping. Ends with % if the cell is formatted as a percentage."""


class DateCell(str):
    """In ISO 8601 form."""


class UncalculatedCell(str):
    """The source of a formula that was saved without its result."""


def normalize_token(cell: str) -> str:
    """Return an ID, number or date with ASCII digits and spaces, and without invisible characters."""
    return unicodedata.normalize("NFC", cell).translate(_TOKEN_CHARACTERS).strip()
