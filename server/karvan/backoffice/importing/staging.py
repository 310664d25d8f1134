"""Temporary tables for the kinds that are too large to hold in memory."""

from collections.abc import Iterable, Mapping
from operator import itemgetter
from typing import Any, cast

import psycopg

from karvan.backoffice.importing.results import MAX_LISTED_ERRORS, RowError
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import SourceFile, Values

LARGE_ROW_COUNT = 1000


def copy_rows(
    run: ImportRun, table_name: str, column_types: Mapping[str, str], rows: Iterable[Values]
) -> None:
    """Stream `rows` into a new temporary table. The connection is busy while `rows` is consumed."""
    definitions = ", ".join(f"{name} {column_type}" for name, column_type in column_types.items())
    run.execute_sql(f"CREATE TEMPORARY TABLE {table_name} ({definitions}) ON COMMIT DROP")
    get_columns = itemgetter(*column_types)
    connection = cast(psycopg.Connection[Any], run.session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        with cursor.copy(f"COPY {table_name} FROM STDIN") as copy:
            for row in rows:
                copy.write_row(get_columns(row))
        is_large = cursor.rowcount > LARGE_ROW_COUNT
    run.execute_sql(f"ANALYZE {table_name}")
    # The statistics lack the rows of this transaction, and a nested loop chosen on them is quadratic.
    run.execute_sql(f"SET LOCAL enable_nestloop = {'off' if is_large else 'on'}")


def create_table_as(run: ImportRun, table_name: str, query: str, **parameters: Any) -> None:
    run.execute_sql(f"CREATE TEMPORARY TABLE {table_name} ON COMMIT DROP AS {query}", **parameters)
    run.execute_sql(f"ANALYZE {table_name}")


def run_checks(run: ImportRun, source: SourceFile, queries: Iterable[str], **parameters: Any) -> None:
    """Report the rows of `queries` as errors. Each selects the row number, column, value and cause."""
    for query in queries:
        violations = run.execute_sql(
            f"""
            SELECT *, count(*) OVER () AS total
            FROM ({query}) AS violation (row_number, column_name, value, cause)
            ORDER BY row_number LIMIT {MAX_LISTED_ERRORS}
            """,
            **parameters,
        ).all()
        for violation in violations:
            run.errors.add(
                RowError(
                    source.path,
                    violation.cause,
                    violation.row_number,
                    violation.column_name,
                    str(violation.value),
                )
            )
        if violations:
            run.errors.count += violations[0].total - len(violations)
