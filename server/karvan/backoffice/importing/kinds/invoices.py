from collections.abc import Iterator
from decimal import Decimal
from functools import lru_cache
from itertools import chain, groupby
from pathlib import Path
from typing import get_args

from karvan.backoffice.importing.aliases import save_product_aliases
from karvan.backoffice.importing.kinds import invoice_sql
from karvan.backoffice.importing.ledger import save_ledger_entries
from karvan.backoffice.importing.parsers import (
    ChoiceParser,
    NumberParser,
    parse_amount,
    parse_boolean,
    parse_date,
    parse_document_number,
    parse_percentage,
    parse_price,
    parse_text,
    parse_uuid,
)
from karvan.backoffice.importing.references import ReferenceParser
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, Row, SourceFile, Values
from karvan.backoffice.importing.staging import copy_rows, create_table_as, run_checks
from karvan.invoices.tables import InvoiceType
from karvan.money import AMOUNT_LIMIT, ZERO, round_amount
from karvan.search import fold_search_text

parse_quantity = NumberParser(decimals=4, minimum=Decimal("0.0001"), maximum=10**9)


def import_invoices(run: ImportRun, path: Path) -> Counts:
    company = run.get_company()
    source = SourceFile(run, path, _declare_columns(run))
    copy_rows(run, "file_line", invoice_sql.FILE_LINE_COLUMNS, _read_lines(source))

    run.report_progress(f"{path.name}: checking invoices")
    parameters = {
        "scale": -int(round_amount(ZERO, company.currency).as_tuple().exponent),
        "company_vat_rate": company.vat_rate,
        "amount_limit": AMOUNT_LIMIT,
    } | {f"has_{name}": source.has_column(name) for name in source.defaults}
    create_table_as(run, "file_invoice", invoice_sql.GROUP_INVOICES, **parameters)
    create_table_as(run, "priced_line", invoice_sql.PRICE_LINES, **parameters)
    create_table_as(run, "changed_invoice", invoice_sql.FIND_CHANGED_INVOICES)
    run_checks(run, source, invoice_sql.CHECKS, **parameters)
    if run.errors.count:
        return Counts()

    run.report_progress(f"{path.name}: saving invoices")
    counts = Counts(*run.execute_sql(invoice_sql.COUNT_INVOICES).one())
    run.changed_outlet_ids["documents"].update(run.execute_sql(invoice_sql.SELECT_LINKED_OUTLETS).scalars())
    for statement in invoice_sql.SAVE_INVOICES:
        run.execute_sql(statement)
    save_product_aliases(run, run.execute_sql(invoice_sql.SELECT_NEW_ALIASES).tuples())
    save_ledger_entries(run, "invoice_id", invoice_sql.SELECT_LEDGER_ENTRIES)
    return counts


def _declare_columns(run: ImportRun) -> list[Column]:
    return [
        Column("number", parse_document_number, required=True),
        Column("outlet_id", ReferenceParser(run, "outlets"), required=True),
        Column("date", parse_date, required=True),
        Column("sku", ReferenceParser(run, "products"), required=True),
        Column("qty", parse_quantity, required=True),
        Column("price", parse_price, required=True),
        Column("type", ChoiceParser(get_args(InvoiceType)), default="invoice"),
        Column("discount", parse_amount),
        Column("line_total", parse_amount),
        Column("vat_rate", parse_percentage),
        Column("name", parse_text),
        Column("unit", parse_text),
        Column("due_date", parse_date),
        Column("document_id", parse_uuid),
        Column("cancelled", parse_boolean, default=False),
    ]


def _read_lines(source: SourceFile) -> Iterator[Values]:
    fold_number = lru_cache(fold_search_text)
    for row in _read_rows_reporting_duplicates(source):
        line = source.defaults | row.values
        if line["due_date"] is not None and line["due_date"] < line["date"]:
            source.add_error(row, "due_date", f"is before date={line['date']}")
        line["row_number"] = row.number
        line["year"] = line["date"].year
        line["product_id"] = line["sku"]
        line["search_text"] = fold_number(line["number"])
        yield line


def _read_rows_reporting_duplicates(source: SourceFile) -> Iterator[Row]:
    """Report an invoice that the file holds twice, as after joining exports whose periods overlap."""
    first_row_numbers: dict[int, int] = {}
    for _, block in groupby(source.read_rows(), lambda row: (row.values["number"], row.values.get("type"))):
        first_row = next(block)
        digest = 0
        for row in chain([first_row], block):
            digest = hash((digest, *row.values.values()))
            yield row
        earlier_row_number = first_row_numbers.setdefault(digest, first_row.number)
        if earlier_row_number != first_row.number:
            cause = (
                f"repeats the lines that start at row {earlier_row_number}; "
                "remove the copy, or move it next to them if both were delivered"
            )
            source.add_error(first_row, "number", cause)
