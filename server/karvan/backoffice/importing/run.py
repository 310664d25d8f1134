"""The state that the kinds of one import share."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import CursorResult, text
from sqlmodel import Session

from karvan.backoffice.importing.options import ImportOptions
from karvan.backoffice.importing.results import ErrorLog, ImportResult, RowError
from karvan.companies.tables import Company
from karvan.errors import InvalidInputError
from karvan.events.publishing import Topic


@dataclass
class ImportRun:
    session: Session
    company_id: str
    options: ImportOptions
    report_progress: Callable[[str], None]
    current_kind: str = ""
    errors: ErrorLog = field(default_factory=ErrorLog)
    result: ImportResult = field(default_factory=ImportResult)

    # Records that failed, so that the rows which refer to them are not reported as well.
    rejected_keys: dict[str, set[str]] = field(default_factory=lambda: defaultdict(set))
    unreadable_kinds: set[str] = field(default_factory=set)

    # By outlet id: the error to report if a field payment commits before its new owner is committed.
    owner_change_errors: dict[int, RowError] = field(default_factory=dict)
    # Writes that block API requests are deferred to the end of the transaction.
    stock_counts: dict[int, int] = field(default_factory=dict)
    changed_outlet_ids: dict[Topic, set[int]] = field(default_factory=lambda: defaultdict(set))
    former_audiences: set[tuple[str, int]] = field(default_factory=set)  # (owner_tax_id, rep_id)
    company_topics: set[Topic] = field(default_factory=set)

    def get_company(self) -> Company:
        company = self.session.get(Company, self.company_id, populate_existing=True)
        if company is None:
            self.errors.raise_if_any()
            detail = f"company id={self.company_id} does not exist; add company.csv to its first import"
            raise InvalidInputError("unknown_company", detail)
        return company

    def execute_sql(self, statement: str, **parameters: Any) -> CursorResult[Any]:
        """Execute `statement`, in which :company_id is always bound."""
        return self.session.connection().execute(
            text(statement), {"company_id": self.company_id} | parameters
        )
