"""Records the names under which products were invoiced, for the invoice search."""

from collections.abc import Iterable

from sqlalchemy.dialects.postgresql import insert

from karvan.backoffice.importing.run import ImportRun
from karvan.invoices.tables import ProductAlias
from karvan.search import fold_search_text


def save_product_aliases(run: ImportRun, aliases: Iterable[tuple[int, str]]) -> None:
    """Store the (product id, name) pairs in `aliases` that are new."""
    rows = [
        {"product_id": product_id, "name": name, "search_text": fold_search_text(name)}
        for product_id, name in aliases
    ]
    if rows:
        run.session.connection().execute(insert(ProductAlias).on_conflict_do_nothing(), rows)
