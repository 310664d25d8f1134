"""Keeps a spreadsheet from evaluating the text of a CSV cell."""

import re

_FORMULA_START = r"[\t\r]|\s*[=+\-@]"
_FORMULA = re.compile(_FORMULA_START)
_ESCAPE = re.compile(f"^'(?={_FORMULA_START})")


def escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA.match(text) else text


def unescape_formula(text: str) -> str:
    return _ESCAPE.sub("", text)
