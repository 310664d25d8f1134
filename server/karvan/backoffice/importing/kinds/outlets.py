from pathlib import Path

from karvan.backoffice.importing.parsers import (
    CoordinateParser,
    NumberParser,
    check_tax_id,
    parse_amount,
    parse_boolean,
    parse_id,
    parse_text,
)
from karvan.backoffice.importing.records import ChangeSet, build_coded_values, get_table, load_company_records
from karvan.backoffice.importing.references import ReferenceParser
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile, Values
from karvan.outlets.tables import Outlet

DEFAULT_PAYMENT_TERM_DAYS = 14
MAX_PAYMENT_TERM_DAYS = 3650

_SELECT_OUTLETS_WITH_ENTRIES = """
    SELECT id FROM outlet
    WHERE id = ANY(CAST(:outlet_ids AS bigint[]))
        AND EXISTS (
            SELECT FROM ledger_entry LEFT JOIN payment ON payment.id = payment_id
            WHERE ledger_entry.outlet_id = outlet.id AND (field_id IS NOT NULL OR NOT :field_payments_only)
        )
"""
_INSERT_FORMER_ASSIGNMENTS = """
    INSERT INTO former_assignment (outlet_id, rep_id)
    SELECT * FROM unnest(CAST(:outlet_ids AS bigint[]), CAST(:rep_ids AS bigint[]))
    ON CONFLICT DO NOTHING
"""
_SELECT_OUTLET_IDS = (
    "SELECT id FROM outlet WHERE company_id = :company_id AND code = ANY(CAST(:codes AS text[]))"
)


def import_outlets(run: ImportRun, path: Path) -> Counts:
    source = SourceFile(run, path, _declare_columns(run))
    stored_outlets = load_company_records(run, Outlet)
    defaults = build_coded_values(run, source.defaults)
    changes = ChangeSet(get_table(Outlet))
    for row in source.read_rows("id"):
        stored = stored_outlets.get(row.values["id"])
        outlet = (stored or defaults) | row.values
        if (outlet["lat"] is None) != (outlet["lng"] is None):
            source.add_error(
                row, "lat" if outlet["lat"] is None else "lng", "lat and lng are required together"
            )
        if stored and stored["owner_tax_id"] != outlet["owner_tax_id"] and not run.options.allow_owner_change:
            cause = "would show the outlet's ledger to another owner; confirm with --allow-owner-change"
            run.owner_change_errors[stored["id"]] = source.build_error(row, "owner_tax_id", cause)
        changes.add_record(stored, build_coded_values(run, row.values), defaults)

    check_owner_changes(run, field_payments_only=False)

    counts = changes.save(run)
    _record_reassignments(run, changes.updated)
    codes = [record["code"] for record in changes.created] + [record["code"] for record, _ in changes.updated]
    run.changed_outlet_ids["outlets"].update(run.execute_sql(_SELECT_OUTLET_IDS, codes=codes).scalars())
    return counts


def check_owner_changes(run: ImportRun, *, field_payments_only: bool) -> None:
    """Report each unconfirmed owner change of an outlet that has ledger entries."""
    outlet_ids = run.execute_sql(
        _SELECT_OUTLETS_WITH_ENTRIES,
        outlet_ids=list(run.owner_change_errors),
        field_payments_only=field_payments_only,
    )
    for outlet_id in outlet_ids.scalars():
        run.errors.add(run.owner_change_errors[outlet_id])


def _declare_columns(run: ImportRun) -> list[Column]:
    country = run.get_company().country
    return [
        Column("id", parse_id, required=True),
        Column(
            "owner_tax_id",
            lambda cell, conventions: check_tax_id(parse_id(cell, conventions), country),
            required=True,
        ),
        Column("name", parse_text, required=True),
        Column("rep_id", ReferenceParser(run, "representatives"), required=True),
        Column("credit_limit", parse_amount, required=True),
        Column("owner_name", parse_text),
        Column("phone", parse_id),
        Column("address", parse_text),
        Column("lat", CoordinateParser(90)),
        Column("lng", CoordinateParser(180)),
        Column(
            "payment_term_days",
            NumberParser(decimals=0, maximum=MAX_PAYMENT_TERM_DAYS),
            default=DEFAULT_PAYMENT_TERM_DAYS,
        ),
        Column("price_list", parse_id),
        Column("active", parse_boolean, default=True),
    ]


def _record_reassignments(run: ImportRun, updated: list[tuple[Values, Values]]) -> None:
    reassigned = [stored for stored, record in updated if stored["rep_id"] != record["rep_id"]]
    run.execute_sql(
        _INSERT_FORMER_ASSIGNMENTS,
        outlet_ids=[stored["id"] for stored in reassigned],
        rep_ids=[stored["rep_id"] for stored in reassigned],
    )
    for stored, record in updated:
        audience = (stored["owner_tax_id"], stored["rep_id"])
        if audience != (record["owner_tax_id"], record["rep_id"]):
            run.former_audiences.add(audience)
