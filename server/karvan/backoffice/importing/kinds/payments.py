from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from typing import get_args

from karvan.backoffice.importing.kinds import payment_sql
from karvan.backoffice.importing.ledger import save_ledger_entries
from karvan.backoffice.importing.parsers import (
    ChoiceParser,
    parse_amount,
    parse_boolean,
    parse_date,
    parse_document_number,
    parse_text,
)
from karvan.backoffice.importing.references import ReferenceParser
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile, Values
from karvan.backoffice.importing.staging import copy_rows, create_table_as, run_checks
from karvan.payments.receipts import lock_payment_matching, normalize_reference, parse_receipt_number
from karvan.payments.tables import PaymentType

UUID_DIGIT_COUNT = 32

parse_signed_amount = replace(parse_amount, minimum=-parse_amount.maximum)


def import_payments(run: ImportRun, path: Path) -> Counts:
    columns = (
        Column("reference", parse_document_number, required=True),
        Column("outlet_id", ReferenceParser(run, "outlets"), required=True),
        Column("date", parse_date, required=True),
        Column("amount", parse_signed_amount, required=True),
        Column("type", ChoiceParser(get_args(PaymentType)), default="payment"),
        Column("note", parse_text, default=""),
        Column("cancelled", parse_boolean, default=False),
    )
    source = SourceFile(run, path, columns)
    copy_rows(run, "file_payment", payment_sql.FILE_PAYMENT_COLUMNS, _read_payments(source))

    run.report_progress(f"{path.name}: saving payments")
    if run.execute_sql(payment_sql.HAS_UNSYNCED_RECEIPT).scalar():
        lock_payment_matching(run.session, company_id=run.company_id, exclusive=True)
    parameters = {f"has_{name}": source.has_column(name) for name in source.defaults}
    create_table_as(run, "matched_payment", payment_sql.MATCH_PAYMENTS, **parameters)
    create_table_as(run, "repeated_payment", payment_sql.FIND_REPEATED_PAYMENTS)
    run_checks(run, source, payment_sql.CHECKS)
    if run.errors.count:
        return Counts()

    create_table_as(run, "changed_payment", payment_sql.FIND_CHANGED_PAYMENTS)
    counts = Counts(*run.execute_sql(payment_sql.COUNT_PAYMENTS).one())
    for statement in payment_sql.SAVE_PAYMENTS:
        run.execute_sql(statement)
    save_ledger_entries(run, "payment_id", payment_sql.SELECT_LEDGER_ENTRIES)
    return counts


def _read_payments(source: SourceFile) -> Iterator[Values]:
    for row in source.read_rows("reference"):
        reference = row.values["reference"]
        digits = normalize_reference(reference)
        yield (
            source.defaults
            | row.values
            | {
                "row_number": row.number,
                "receipt_number": parse_receipt_number(reference),
                "full_id": digits if len(digits) == UUID_DIGIT_COUNT else None,
            }
        )
