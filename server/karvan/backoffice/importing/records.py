"""Compares and saves the kinds that are small enough to hold in memory."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import ColumnElement, Table, bindparam, select
from sqlmodel import SQLModel

from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Values


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def load_records(run: ImportRun, table: Table, condition: ColumnElement[bool]) -> list[Values]:
    return [dict(row) for row in run.session.connection().execute(select(table).where(condition)).mappings()]


def load_company_records(run: ImportRun, model: type[SQLModel], key: str = "code") -> dict[str, Values]:
    table = get_table(model)
    return {record[key]: record for record in load_records(run, table, table.c.company_id == run.company_id)}


@dataclass
class ChangeSet:
    """Collects the differences between a file and a table."""

    table: Table
    created: list[Values] = field(default_factory=list)
    updated: list[tuple[Values, Values]] = field(default_factory=list)  # (stored, new)
    removed: list[Values] = field(default_factory=list)
    unchanged_count: int = 0

    def add_record(self, stored: Values | None, values: Values, defaults: Values | None = None) -> None:
        """Merge `values` into `stored`, or into `defaults` if `stored` is None."""
        merged = (stored or defaults or {}) | values
        record = {name: value for name, value in merged.items() if name in self.table.c}
        if stored is None:
            self.created.append(record)
        elif record != stored:
            self.updated.append((stored, record))
        else:
            self.unchanged_count += 1

    def replace_records(
        self, stored: Iterable[Values], records: Iterable[Values], key: Sequence[str]
    ) -> None:
        """Replace `stored` with `records`. Records with an equal `key` keep their primary key."""
        remaining = {tuple(record[name] for name in key): record for record in stored}
        for record in records:
            self.add_record(remaining.pop(tuple(record[name] for name in key), None), record)
        self.removed += remaining.values()

    def save(self, run: ImportRun) -> Counts:
        connection = run.session.connection()
        key_conditions = [column == bindparam(f"key_{column.name}") for column in self.table.primary_key]
        if self.removed:
            connection.execute(
                self.table.delete().where(*key_conditions), list(map(self._bind_key, self.removed))
            )
        if self.updated:
            parameters = [self._bind_key(record) | self._omit_key(record) for _, record in self.updated]
            connection.execute(self.table.update().where(*key_conditions), parameters)
        if self.created:
            connection.execute(self.table.insert(), self.created)
        return Counts(len(self.created), len(self.updated), self.unchanged_count, len(self.removed))

    def _bind_key(self, record: Values) -> dict[str, Any]:
        return {f"key_{column.name}": record[column.name] for column in self.table.primary_key}

    def _omit_key(self, record: Values) -> Values:
        return {name: value for name, value in record.items() if not self.table.c[name].primary_key}


def build_coded_values(run: ImportRun, values: Values) -> Values:
    """Move the file's `id` to `code`, since `id` is the table's own key."""
    return {("code" if name == "id" else name): value for name, value in values.items()} | {
        "company_id": run.company_id
    }
