"""Runs an import as one transaction."""

import re
from collections.abc import Callable, Iterable
from pathlib import Path

from sqlalchemy import Engine, text
from sqlmodel import Session

from karvan.backoffice.importing.discovery import find_files
from karvan.backoffice.importing.finalization import finalize_import
from karvan.backoffice.importing.kinds.company import import_company
from karvan.backoffice.importing.kinds.equipment import import_equipment
from karvan.backoffice.importing.kinds.invoices import import_invoices
from karvan.backoffice.importing.kinds.outlets import import_outlets
from karvan.backoffice.importing.kinds.payments import import_payments
from karvan.backoffice.importing.kinds.prices import import_prices
from karvan.backoffice.importing.kinds.products import import_products
from karvan.backoffice.importing.kinds.promotions import import_promotions
from karvan.backoffice.importing.kinds.representatives import import_representatives
from karvan.backoffice.importing.kinds.routes import import_routes
from karvan.backoffice.importing.options import ImportOptions
from karvan.backoffice.importing.results import Counts, ImportResult, RowError, UnreadableFileError
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.staging import LARGE_ROW_COUNT
from karvan.backoffice.locking import lock_back_office
from karvan.errors import InvalidInputError

# In load order, each with the tables that it fills.
KINDS: dict[str, tuple[Callable[[ImportRun, Path], Counts], str]] = {
    "company": (import_company, "company"),
    "representatives": (import_representatives, "representative"),
    "outlets": (import_outlets, "outlet, outlet_revision"),
    "products": (import_products, "product, stock"),
    "prices": (import_prices, "list_price"),
    "promotions": (import_promotions, "promotion"),
    "routes": (import_routes, "route_entry"),
    "equipment": (import_equipment, "equipment"),
    "invoices": (import_invoices, "invoice, invoice_line, product_alias, ledger_entry"),
    "payments": (import_payments, "payment, ledger_entry"),
}

_SELECT_EMPTY_PRICE_LISTS = """
    SELECT price_list FROM outlet WHERE company_id = :company_id AND price_list IS NOT NULL
    EXCEPT SELECT price_list FROM list_price WHERE company_id = :company_id
    ORDER BY price_list
"""


def import_files(
    engine: Engine,
    *,
    company_id: str,
    paths: Iterable[Path],
    options: ImportOptions | None = None,
    report_progress: Callable[[str], None] = lambda message: None,
) -> ImportResult:
    """Import the files and directories in `paths`, or raise ImportFailedError and store nothing."""
    if not re.fullmatch(r"\S{1,100}", company_id) or not company_id.isprintable():
        detail = f"company id={company_id!r} must have 1 to 100 printable characters and no spaces"
        raise InvalidInputError("invalid_option", detail)
    files = find_files(paths, KINDS)
    with Session(engine) as session:
        run = ImportRun(session, company_id, options or ImportOptions(), report_progress)
        report_progress("waiting for other imports and exports")
        lock_back_office(session, company_id=company_id)
        run.execute_sql("SET LOCAL work_mem = '32MB'")
        for kind in KINDS:
            if kind in files:
                _import_file(run, kind, files[kind])
        run.errors.raise_if_any()
        if "outlets" in files:
            _add_empty_price_list_warnings(run)
        finalize_import(run)
        if run.options.dry_run:
            return run.result
        session.commit()
    _analyze_tables(engine, run.result)
    return run.result


def _import_file(run: ImportRun, kind: str, path: Path) -> None:
    run.report_progress(f"{path.name}: reading")
    run.current_kind = kind
    if kind != "company":
        run.get_company()
    import_kind, _ = KINDS[kind]
    try:
        # The savepoint keeps the transaction usable when an error interrupts COPY.
        with run.session.begin_nested():
            run.result.counts[kind] = import_kind(run, path)
    except UnreadableFileError as error:
        run.errors.add(RowError(path, str(error), error.row_number))
        run.unreadable_kinds.add(kind)


def _add_empty_price_list_warnings(run: ImportRun) -> None:
    for name in run.execute_sql(_SELECT_EMPTY_PRICE_LISTS).scalars():
        run.result.warnings.append(
            f"price list {name!r} has no prices, so its outlets pay the products' prices"
        )


def _analyze_tables(engine: Engine, result: ImportResult) -> None:
    """Refresh the planner's statistics at once, since requests are slow until autovacuum does."""
    with engine.begin() as connection:
        for kind, (_, table_names) in KINDS.items():
            if result.counts.get(kind, Counts()).changed >= LARGE_ROW_COUNT:
                connection.execute(text(f"ANALYZE (SKIP_LOCKED) {table_names}"))
