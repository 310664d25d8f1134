"""Finds the file of each kind among the command's paths."""

from collections.abc import Collection, Iterable
from pathlib import Path

from karvan.backoffice.importing.results import ErrorLog, RowError
from karvan.search import fold_search_text

MAX_FILE_MEGABYTES = 200
SUFFIXES = (".csv", ".xlsx")
# Listed so that they are refused. Skipping them would look like a successful import.
OTHER_SPREADSHEET_SUFFIXES = (".xls", ".xlsm", ".xlsb", ".ods", ".tsv")
# Hidden files, and the lock files of Excel and LibreOffice.
IGNORED_PREFIXES = (".", "~$")
KIND_ALIASES = {"documents": "invoices"}


def find_files(paths: Iterable[Path], kinds: Collection[str]) -> dict[str, Path]:
    errors = ErrorLog()
    files: dict[str, Path] = {}
    for argument in paths:
        try:
            for path in _list_directory(argument) if argument.is_dir() else [argument]:
                stem = fold_search_text(path.stem).strip()
                kind = KIND_ALIASES.get(stem, stem)
                if cause := _find_file_error(path, kind, kinds):
                    errors.add(RowError(path, cause))
                elif not files.setdefault(kind, path).samefile(path):
                    errors.add(RowError(path, f"{files[kind]} holds {kind} too; import one at a time"))
        except OSError as error:
            errors.add(RowError(argument, error.strerror or str(error)))
    errors.raise_if_any()
    return files


def _list_directory(directory: Path) -> list[Path]:
    paths = [
        path
        for path in sorted(directory.iterdir())
        if path.suffix.lower() in SUFFIXES + OTHER_SPREADSHEET_SUFFIXES
        and not path.name.startswith(IGNORED_PREFIXES)
    ]
    if not paths:
        raise FileNotFoundError("the directory holds no .csv or .xlsx file")
    return paths


def _find_file_error(path: Path, kind: str, kinds: Collection[str]) -> str | None:
    byte_count = path.stat().st_size
    if path.suffix.lower() not in SUFFIXES:
        return "the file type is not supported; save it as .csv or .xlsx"
    if kind not in kinds:
        return f"the file name must be one of: {', '.join(kinds)}"
    if byte_count > MAX_FILE_MEGABYTES * 1024**2:
        return f"the file has {byte_count} bytes, above the limit of {MAX_FILE_MEGABYTES} MB; split it"
    return None
