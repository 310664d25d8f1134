import re
from pathlib import Path
from typing import get_args

from karvan.backoffice.importing.conventions import FileConventions
from karvan.backoffice.importing.parsers import (
    ChoiceParser,
    check_tax_id,
    parse_id,
    parse_percentage,
    parse_text,
)
from karvan.backoffice.importing.records import ChangeSet, get_table, load_records
from karvan.backoffice.importing.results import Counts, UnreadableFileError
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile
from karvan.companies.tables import Company, Country

_HAS_LEDGER_ENTRIES = """
    SELECT EXISTS (
        SELECT FROM ledger_entry JOIN outlet ON outlet.id = outlet_id WHERE outlet.company_id = :company_id
    )
"""


def parse_currency(cell: str, conventions: FileConventions) -> str:
    currency = parse_text(cell, conventions).upper()
    if not re.fullmatch("[A-Z]{3}", currency):
        raise ValueError("must be an ISO 4217 code such as AZN, TRY, GEL or IQD")
    return currency


def parse_email_address(cell: str, conventions: FileConventions) -> str:
    address = parse_text(cell, conventions)
    if not re.fullmatch(r"[^\s@,;<>]+@[^\s@,;<>]+", address):
        raise ValueError("must be one email address")
    return address


COLUMNS = (
    Column("name", parse_text, required=True),
    Column("country", ChoiceParser(get_args(Country)), required=True),
    Column("currency", parse_currency, required=True),
    Column("vat_rate", parse_percentage, required=True),
    Column("tax_id", parse_id),
    Column("address", parse_text),
    Column("digest_email", parse_email_address),
)


def import_company(run: ImportRun, path: Path) -> Counts:
    source = SourceFile(run, path, COLUMNS)
    rows = list(source.read_rows())
    if len(rows) != 1:
        if run.errors.count:
            return Counts()
        raise UnreadableFileError(f"the file must have one row below the header, but has {len(rows)}")

    [row] = rows
    table = get_table(Company)
    stored = next(iter(load_records(run, table, table.c.id == run.company_id)), None)
    if tax_id := row.values.get("tax_id"):
        try:
            check_tax_id(tax_id, row.values["country"])
        except ValueError as error:
            source.add_error(row, "tax_id", str(error))
    if (
        stored
        and stored["currency"] != row.values["currency"]
        and run.execute_sql(_HAS_LEDGER_ENTRIES).scalar()
    ):
        source.add_error(
            row, "currency", f"cannot change, since the ledger has entries in {stored['currency']}"
        )

    changes = ChangeSet(table)
    changes.add_record(stored, row.values | {"id": run.company_id}, source.defaults)
    if changes.updated:
        run.company_topics.add("catalog")
    return changes.save(run)
