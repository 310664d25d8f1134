from collections.abc import Iterator
from pathlib import Path
from typing import get_args

from karvan.backoffice.importing.conventions import FileConventions
from karvan.backoffice.importing.parsers import (
    ChoiceParser,
    NumberParser,
    parse_date,
    parse_id,
    parse_percentage,
)
from karvan.backoffice.importing.records import ChangeSet, build_coded_values, get_table, load_company_records
from karvan.backoffice.importing.references import ReferenceParser
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile, Values
from karvan.catalog.tables import Promotion, PromotionType
from karvan.money import ZERO

# Admits 0, which back offices write in the columns that a promotion's type does not use.
parse_unit_count = NumberParser(decimals=0, maximum=1_000_000)


def import_promotions(run: ImportRun, path: Path) -> Counts:
    source = SourceFile(run, path, _declare_columns(run))
    stored_promotions = load_company_records(run, Promotion)
    changes = ChangeSet(get_table(Promotion))
    for row in source.read_rows("id"):
        stored = stored_promotions.get(row.values["id"])
        promotion = (stored or build_coded_values(run, source.defaults)) | build_coded_values(run, row.values)
        violations = list(_find_violations(promotion))
        for column, cause in violations:
            source.add_error(row, column, cause)
        if not violations:
            unused = (
                {"buy_qty": None, "free_qty": None} if promotion["type"] == "percent" else {"value": ZERO}
            )
            changes.add_record(stored, promotion | unused | {"product_ids": promotion["skus"]})

    counts = changes.save(run)
    if counts.changed:
        run.company_topics.add("catalog")
    return counts


def _declare_columns(run: ImportRun) -> list[Column]:
    parse_sku = ReferenceParser(run, "products")

    def parse_skus(cell: str, conventions: FileConventions) -> list[int]:
        return sorted({parse_sku(type(cell)(sku), conventions) for sku in cell.split()})

    return [
        Column("id", parse_id, required=True),
        Column("skus", parse_skus, required=True),
        Column("type", ChoiceParser(get_args(PromotionType)), required=True),
        Column("starts_at", parse_date, required=True),
        Column("ends_at", parse_date, required=True),
        Column("value", parse_percentage, default=ZERO),
        Column("buy_qty", parse_unit_count),
        Column("free_qty", parse_unit_count),
    ]


def _find_violations(promotion: Values) -> Iterator[tuple[str, str]]:
    """Yield (column, cause)."""
    if promotion["ends_at"] < promotion["starts_at"]:
        yield "ends_at", f"is before starts_at={promotion['starts_at']}"
    if promotion["type"] == "percent":
        if not promotion["value"]:
            yield "value", "must be above 0 for type=percent"
    elif missing := [name for name in ("buy_qty", "free_qty") if not promotion[name]]:
        yield from ((name, "must be at least 1 for type=buyXgetY") for name in missing)
    elif promotion["free_qty"] >= promotion["buy_qty"]:
        cause = (
            f"must be below buy_qty={promotion['buy_qty']}, or the line would be free; "
            'buy_qty includes the free units, so a trade "5+1" is buy_qty 6, free_qty 1'
        )
        yield "free_qty", cause
