"""Resolves the back office's IDs and SKUs to primary keys."""

from karvan.backoffice.importing.conventions import FileConventions
from karvan.backoffice.importing.parsers import parse_id
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import RejectedReferenceError

_SELECT_IDS = {
    "representatives": "SELECT code, id FROM representative WHERE company_id = :company_id",
    "outlets": "SELECT code, id FROM outlet WHERE company_id = :company_id",
    "products": "SELECT sku, id FROM product WHERE company_id = :company_id",
}


def load_ids(run: ImportRun, kind: str) -> dict[str, int]:
    return dict(run.execute_sql(_SELECT_IDS[kind]).tuples().all())


class ReferenceParser:
    def __init__(self, run: ImportRun, kind: str) -> None:
        self._run = run
        self._kind = kind
        self._ids = load_ids(run, kind)

    def __call__(self, cell: str, conventions: FileConventions) -> int:
        code = parse_id(cell, conventions)
        if code in self._ids:
            return self._ids[code]
        if self._kind in self._run.unreadable_kinds or code in self._run.rejected_keys[self._kind]:
            raise RejectedReferenceError
        raise ValueError(f"{code!r} is not among the company's {self._kind}")
