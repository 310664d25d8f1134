from pathlib import Path

from karvan.backoffice.importing.aliases import save_product_aliases
from karvan.backoffice.importing.parsers import (
    NumberParser,
    parse_boolean,
    parse_id,
    parse_percentage,
    parse_positive_integer,
    parse_price,
    parse_text,
)
from karvan.backoffice.importing.records import ChangeSet, get_table, load_company_records
from karvan.backoffice.importing.references import load_ids
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.backoffice.importing.source_file import Column, SourceFile, Values
from karvan.catalog.tables import Product
from karvan.schemas import LANGUAGES
from karvan.search import fold_search_text

COLUMNS = (
    Column("sku", parse_id, required=True),
    Column("name", parse_text, required=True),
    Column("unit", parse_text, required=True),
    Column("price", parse_price, required=True),
    Column("stock", NumberParser(decimals=0)),
    *(Column(f"name_{language}", parse_text) for language in LANGUAGES),
    Column("category", parse_text),
    Column("units_per_case", parse_positive_integer, default=1),
    Column("vat_rate", parse_percentage),
    Column("active", parse_boolean, default=True),
)


def import_products(run: ImportRun, path: Path) -> Counts:
    source = SourceFile(run, path, COLUMNS)
    stored_products = load_company_records(run, Product, key="sku")
    defaults = source.defaults | {"company_id": run.company_id, "revision": 1}
    changes = ChangeSet(get_table(Product))
    stock_counts = {}
    for row in source.read_rows("sku"):
        sku = row.values["sku"]
        stored = stored_products.get(sku)
        if row.values.get("stock") is not None:
            stock_counts[sku] = row.values["stock"]
        elif stored is None:
            source.add_error(row, "stock", "is required for a new product")
        names = _merge_names(stored["name"] if stored else {}, row.values)
        search_text = fold_search_text("\n".join([sku, *names.values()]))
        changes.add_record(stored, row.values | {"name": names, "search_text": search_text}, defaults)

    for _, record in changes.updated:
        record["revision"] += 1
    counts = changes.save(run)
    former_names = (
        (stored["id"], stored["name"]["default"])
        for stored, record in changes.updated
        if stored["name"]["default"] != record["name"]["default"]
    )
    save_product_aliases(run, former_names)
    product_ids = load_ids(run, "products")
    run.stock_counts = {product_ids[sku]: count for sku, count in stock_counts.items()}
    if counts.changed:
        run.company_topics.add("catalog")
    return counts


def _merge_names(stored_names: dict[str, str], values: Values) -> dict[str, str]:
    names = {"default": values["name"]}
    for language in LANGUAGES:
        if name := values.get(f"name_{language}", stored_names.get(language)):
            names[language] = name
    return names
