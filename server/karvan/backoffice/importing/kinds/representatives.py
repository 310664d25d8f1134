from collections import Counter
from pathlib import Path

from karvan.auth.holders import normalize_login
from karvan.backoffice.importing.conventions import FileConventions
from karvan.backoffice.importing.parsers import parse_boolean, parse_id, parse_text
from karvan.backoffice.importing.records import ChangeSet, build_coded_values, get_table, load_company_records
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile
from karvan.companies.tables import Representative

# Otherwise the previous holder's phone would be signed in again when the id is reactivated for a successor.
_END_SESSIONS = """
    DELETE FROM auth_session USING account
    WHERE account.id = account_id AND rep_id = ANY(CAST(:rep_ids AS bigint[]))
"""


def parse_login(cell: str, conventions: FileConventions) -> str:
    return normalize_login(parse_id(cell, conventions))


COLUMNS = (
    Column("id", parse_id, required=True),
    Column("login", parse_login, required=True),
    Column("name", parse_text, required=True),
    Column("phone", parse_id, required=True),
    Column("active", parse_boolean, default=True),
)


def import_representatives(run: ImportRun, path: Path) -> Counts:
    source = SourceFile(run, path, COLUMNS)
    stored_reps = load_company_records(run, Representative)
    rows = list(source.read_rows("id"))
    logins = {code: rep["login"] for code, rep in stored_reps.items()}
    logins |= {row.values["id"]: row.values["login"] for row in rows}
    login_counts = Counter(logins.values())

    changes = ChangeSet(get_table(Representative))
    for row in rows:
        code, login = row.values["id"], row.values["login"]
        if login_counts[login] > 1:
            other_code = next(other for other in logins if other != code and logins[other] == login)
            source.add_error(row, "login", f"is also the login of representative {other_code!r}")
        values = build_coded_values(run, row.values)
        changes.add_record(stored_reps.get(code), values, build_coded_values(run, source.defaults))

    run.execute_sql(_END_SESSIONS, rep_ids=[rep["id"] for _, rep in changes.updated if not rep["active"]])
    outlet_ids = run.execute_sql(
        "SELECT id FROM outlet WHERE rep_id = ANY(CAST(:rep_ids AS bigint[]))",
        rep_ids=[stored["id"] for stored, _ in changes.updated],
    )
    run.changed_outlet_ids["outlets"].update(outlet_ids.scalars())
    return changes.save(run)
