import re
import time
from dataclasses import dataclass
from datetime import date

from karvan.errors import InvalidInputError

_DATE_PLACEHOLDERS = {"YYYY": "%Y", "YY": "%y", "MM": "%m", "DD": "%d"}


@dataclass(frozen=True)
class ImportOptions:
    dry_run: bool = False
    encoding: str = "utf-8"
    decimal_separator: str | None = None
    date_format: str | None = None
    allow_owner_change: bool = False

    def __post_init__(self) -> None:
        try:
            "text".encode(self.encoding)
        except (LookupError, ValueError):
            raise _build_option_error("--encoding", self.encoding, "a text encoding such as cp1254") from None
        if self.decimal_separator not in (None, ".", ","):
            raise _build_option_error("--decimal-separator", self.decimal_separator, "'.' or ','")
        if self.strptime_format is not None and not _is_complete_date_format(self.strptime_format):
            raise _build_option_error("--date-format", self.date_format, "a format such as DD/MM/YYYY")

    @property
    def strptime_format(self) -> str | None:
        if self.date_format is None or "%" in self.date_format:
            return self.date_format
        strptime_format = self.date_format.upper()
        for placeholder, directive in _DATE_PLACEHOLDERS.items():
            strptime_format = strptime_format.replace(placeholder, directive)
        return strptime_format


def _is_complete_date_format(strptime_format: str) -> bool:
    sample = date(2027, 3, 31)
    try:
        return date(*time.strptime(sample.strftime(strptime_format), strptime_format)[:3]) == sample
    except (ValueError, re.error):
        return False


def _build_option_error(option: str, value: str | None, expected: str) -> InvalidInputError:
    return InvalidInputError("invalid_option", f"{option}={value!r} is not {expected}")
