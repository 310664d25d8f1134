"""What an import reports: counts and warnings, or errors."""

from dataclasses import dataclass, field
from pathlib import Path

from karvan.errors import InvalidInputError

MAX_LISTED_ERRORS = 100
MAX_QUOTED_LENGTH = 60


@dataclass
class Counts:
    created: int = 0
    updated: int = 0
    unchanged: int = 0
    removed: int = 0

    @property
    def changed(self) -> int:
        return self.created + self.updated + self.removed


@dataclass
class ImportResult:
    counts: dict[str, Counts] = field(default_factory=dict)  # By kind, and "stock".
    warnings: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class RowError:
    path: Path
    cause: str
    row_number: int | None = None
    column: str | None = None
    value: str = ""

    def __str__(self) -> str:
        location = str(self.path)
        if self.row_number is not None:
            location += f", row {self.row_number}"
        if self.column is not None:
            ellipsis = "..." if len(self.value) > MAX_QUOTED_LENGTH else ""
            location += f", column {self.column}, value {self.value[:MAX_QUOTED_LENGTH]!r}{ellipsis}"
        return f"{location}: {self.cause}"


class UnreadableFileError(Exception):
    """An error that leaves the rest of a file unreadable."""

    def __init__(self, cause: str, row_number: int | None = None) -> None:
        super().__init__(cause)
        self.row_number = row_number


class ImportFailedError(InvalidInputError):
    def __init__(self, errors: list[RowError], error_count: int) -> None:
        summary = f"nothing was imported: {error_count} {'error' if error_count == 1 else 'errors'}"
        if error_count > len(errors):
            summary += f", of which the first {len(errors)} are listed"
        super().__init__("import_failed", "\n".join([summary, *map(str, errors)]))
        self.errors = errors
        self.error_count = error_count


class ErrorLog:
    """Counts every error and keeps the first MAX_LISTED_ERRORS, in the order of files and rows."""

    def __init__(self) -> None:
        self.count = 0
        self._errors: list[RowError] = []
        self._file_indexes: dict[Path, int] = {}

    def add(self, error: RowError) -> None:
        self.count += 1
        self._file_indexes.setdefault(error.path, len(self._file_indexes))
        self._errors.append(error)
        if len(self._errors) > 10 * MAX_LISTED_ERRORS:
            self._errors = self._get_first_errors()

    def raise_if_any(self) -> None:
        if self.count:
            raise ImportFailedError(self._get_first_errors(), self.count)

    def _get_first_errors(self) -> list[RowError]:
        errors = sorted(self._errors, key=lambda item: (self._file_indexes[item.path], item.row_number or 0))
        return errors[:MAX_LISTED_ERRORS]
