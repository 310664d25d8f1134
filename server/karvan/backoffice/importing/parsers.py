"""Cell parsers. Each gets a non-empty cell and raises ValueError with the cause."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from karvan.backoffice.formulas import unescape_formula
from karvan.backoffice.importing.cells import SCIENTIFIC_NOTATION, DateCell, NumberCell, normalize_token
from karvan.backoffice.importing.conventions import FileConventions
from karvan.backoffice.importing.header import fold_name
from karvan.backoffice.importing.number_formats import list_number_candidates
from karvan.money import AMOUNT_LIMIT
from karvan.schemas import MAX_NOTE_LENGTH
from karvan.search import fold_search_text

Parser = Callable[[str, FileConventions], Any]

MAX_ID_LENGTH = 100
MAX_EXACT_EXCEL_DIGITS = 15
MIN_YEAR = 1970
MAX_YEAR = 2199
TAX_ID_LENGTHS = {"AZ": (10,), "TR": (10, 11), "GE": (9, 11), "IQ": (9, 10, 11, 12)}

_TRUE_WORDS = ("true", "yes", "y", "1", "bəli", "evet", "doğru", "да", "истина", "კი", "დიახ", "نعم", "بەڵێ")
_FALSE_WORDS = ("false", "no", "n", "0", "xeyr", "hayır", "yanlış", "нет", "ложь", "არა", "لا", "نەخێر")
_BOOLEANS = {fold_search_text(word): word in _TRUE_WORDS for word in _TRUE_WORDS + _FALSE_WORDS}
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
_GROUPED_INTEGER = re.compile(r"[1-9][0-9]{0,2}([ .,])[0-9]{3}(\1[0-9]{3})*")
_INTEGER_AS_FLOAT = re.compile(r"([1-9][0-9]*|0)\.0")
_RETYPE_HINT = "format the column as text and enter the value again"


def parse_text(cell: str, _: FileConventions) -> str:
    if isinstance(cell, DateCell):
        raise ValueError(f"was turned into a date by the spreadsheet; {_RETYPE_HINT}")
    if control := _CONTROL_CHARACTER.search(cell):
        raise ValueError(f"contains the control character U+{ord(control[0]):04X}")
    text = unicodedata.normalize("NFC", cell).replace("\u00a0", " ").strip()
    if len(text) > MAX_NOTE_LENGTH:
        raise ValueError(f"has {len(text)} characters, above the limit of {MAX_NOTE_LENGTH}")
    # A CSV export puts an apostrophe before text that a spreadsheet would run as a formula.
    return unescape_formula(text) if type(cell) is str else text


def parse_id(cell: str, conventions: FileConventions) -> str:
    text = normalize_token(parse_text(cell, conventions))
    is_inexact = isinstance(cell, NumberCell) and (not text.isdigit() or len(text) > MAX_EXACT_EXCEL_DIGITS)
    if is_inexact or SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValueError(f"was turned into a number and may have lost digits; {_RETYPE_HINT}")
    if not text or re.search(r"[\x00-\x1f]", text):
        raise ValueError("contains a line break or an invisible character")
    if len(text) > MAX_ID_LENGTH:
        raise ValueError(f"has {len(text)} characters, above the limit of {MAX_ID_LENGTH}")
    if type(cell) is str and (match := _INTEGER_AS_FLOAT.fullmatch(text)):
        return match[1]
    return text


def parse_document_number(cell: str, conventions: FileConventions) -> str:
    """Parse an invoice number or payment reference. Two formats of one key would create two records."""
    text = parse_id(cell, conventions)
    grouped = _GROUPED_INTEGER.fullmatch(text)
    if grouped and grouped[1] == " ":
        return text.replace(" ", "")
    if grouped and type(cell) is str:
        raise ValueError("seems to have thousands separators; remove them, or use an XLSX text cell")
    return text


def parse_boolean(cell: str, _: FileConventions) -> bool:
    word = fold_search_text(normalize_token(cell)).removesuffix(".0")
    if word not in _BOOLEANS:
        raise ValueError("must be true or false (also yes or no, 1 or 0)")
    return _BOOLEANS[word]


def parse_date(cell: str, conventions: FileConventions) -> date:
    value = conventions.read_date(cell)
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"is outside the years {MIN_YEAR} to {MAX_YEAR}")
    return value


def parse_uuid(cell: str, _: FileConventions) -> UUID:
    try:
        return UUID(normalize_token(cell))
    except ValueError:
        raise ValueError("is not a UUID") from None


def check_tax_id(tax_id: str, country: str) -> str:
    lengths = TAX_ID_LENGTHS[country]
    if not re.fullmatch("[0-9]+", tax_id):
        raise ValueError("must contain digits only")
    if len(tax_id) in lengths:
        return tax_id
    cause = f"has {len(tax_id)} digits, but a tax ID in {country} has {' or '.join(map(str, lengths))}"
    if len(tax_id) < max(lengths):
        cause += f"; it may have lost a leading zero, so {_RETYPE_HINT}"
    raise ValueError(cause)


@dataclass(frozen=True)
class ChoiceParser:
    choices: tuple[str, ...]

    def __call__(self, cell: str, _: FileConventions) -> str:
        for choice in self.choices:
            if fold_name(choice) == fold_name(cell):
                return choice
        raise ValueError(f"must be one of: {', '.join(self.choices)}")


@dataclass(frozen=True)
class NumberParser:
    """Returns an int if `decimals` is 0, and otherwise a Decimal."""

    decimals: int
    minimum: Decimal | int = 0
    maximum: Decimal | int = AMOUNT_LIMIT - Decimal("0.01")
    allow_percent_sign: bool = False

    def __call__(self, cell: str, conventions: FileConventions) -> Decimal | int:
        value = conventions.read_number(cell, allow_percent_sign=self.allow_percent_sign)
        if value < self.minimum:
            raise ValueError(f"is below the minimum of {self.minimum}")
        if value > self.maximum:
            raise ValueError(f"is above the maximum of {self.maximum}")
        if value != round(value, self.decimals):
            raise ValueError(
                f"has more than {self.decimals} decimals" if self.decimals else "is not an integer"
            )
        return round(value, self.decimals) if self.decimals else int(value)


@dataclass(frozen=True)
class CoordinateParser:
    """A coordinate has no thousands, so its range determines the decimal separator."""

    limit: int

    def __call__(self, cell: str, _: FileConventions) -> float:
        for value in list_number_candidates(cell).values():
            if abs(value) <= self.limit:
                return float(value)
        raise ValueError(f"must be a number of degrees from -{self.limit} to {self.limit}")


parse_amount = NumberParser(decimals=2)
parse_price = NumberParser(decimals=4)
parse_percentage = NumberParser(decimals=2, maximum=100, allow_percent_sign=True)
parse_positive_integer = NumberParser(decimals=0, minimum=1, maximum=1_000_000)
