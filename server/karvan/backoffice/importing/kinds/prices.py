from pathlib import Path

from karvan.backoffice.importing.parsers import parse_id, parse_price
from karvan.backoffice.importing.records import ChangeSet, get_table, load_records
from karvan.backoffice.importing.references import ReferenceParser
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile
from karvan.catalog.tables import ListPrice


def import_prices(run: ImportRun, path: Path) -> Counts:
    columns = (
        Column("price_list", parse_id, required=True),
        Column("sku", ReferenceParser(run, "products"), required=True),
        Column("price", parse_price, required=True),
    )
    records = [
        row.values | {"company_id": run.company_id, "product_id": row.values["sku"]}
        for row in SourceFile(run, path, columns).read_rows("price_list", "sku")
    ]
    table = get_table(ListPrice)
    is_listed = table.c.price_list.in_({record["price_list"] for record in records})
    stored = load_records(run, table, (table.c.company_id == run.company_id) & is_listed)

    changes = ChangeSet(table)
    changes.replace_records(stored, records, key=("price_list", "product_id"))
    counts = changes.save(run)
    if counts.changed:
        run.company_topics.add("catalog")
    return counts
