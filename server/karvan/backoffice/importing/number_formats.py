"""Parses numbers with any common grouping, decimal separator and sign."""

import re
from decimal import Decimal

from karvan.backoffice.importing.cells import NumberCell, normalize_token

_SIGNS = str.maketrans("\u2212\u2019\u066c\u066a", "-' %")
_ACCOUNTING_NEGATIVE = re.compile(r"\((.+)\)|(.+)-")
_ARABIC_DECIMAL_SEPARATOR = "\u066b"


def _compile_number_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    grouped = rf"[1-9][0-9]{{0,2}}(?P<group>[ '{group_separator}])[0-9]{{3}}(?:(?P=group)[0-9]{{3}})*"
    separator = f"[{decimal_separator}{_ARABIC_DECIMAL_SEPARATOR}]"
    return re.compile(rf"(?P<whole>[+-]?(?:[0-9]*|{grouped}))(?:{separator}(?P<fraction>[0-9]+))?")


_PATTERNS = {".": _compile_number_pattern(".", ","), ",": _compile_number_pattern(",", ".")}


def list_number_candidates(cell: str, *, allow_percent_sign: bool = False) -> dict[str, Decimal]:
    """Return the value of `cell` under each decimal separator with which it is well formed."""
    text = normalize_token(cell).translate(_SIGNS)
    if allow_percent_sign and text.count("%") == 1:
        text = text.strip("% ")
    if negative := _ACCOUNTING_NEGATIVE.fullmatch(text):
        text = f"-{negative[1] or negative[2]}"
    candidates = {}
    for separator, pattern in _PATTERNS.items():
        if text.strip("+-") and (match := pattern.fullmatch(text)):
            whole = re.sub("[ '.,]", "", match["whole"])
            candidates[separator] = Decimal(f"{whole}.{match['fraction'] or 0}")
    if isinstance(cell, NumberCell) and "." in candidates:
        return dict.fromkeys(_PATTERNS, candidates["."])
    return candidates
