"""The last writes of an import. They take the same locks as API requests, in the same order."""

from karvan.backoffice.importing.kinds.outlets import check_owner_changes
from karvan.backoffice.importing.results import Counts
from karvan.backoffice.importing.run import ImportRun
from karvan.documents.stock import lock_stock
from karvan.events.publishing import (
    lock_outlet_revisions,
    notify_audiences,
    notify_representatives,
    record_outlet_change,
)

_SAVE_STOCK = """
    INSERT INTO stock (product_id, qty)
    SELECT product_id, counted.qty - coalesce(unexported.qty, 0)
    FROM unnest(CAST(:product_ids AS bigint[]), CAST(:quantities AS bigint[])) AS counted (product_id, qty)
    LEFT JOIN (
        SELECT product_id, sum(qty) AS qty
        FROM document JOIN document_line ON document_line.document_id = document.id
        WHERE company_id = :company_id AND export_batch IS NULL AND type = 'order' AND status <> 'rejected'
        GROUP BY product_id
    ) AS unexported USING (product_id)
    ON CONFLICT (product_id) DO UPDATE SET qty = excluded.qty WHERE stock.qty <> excluded.qty
"""


def finalize_import(run: ImportRun) -> None:
    run.execute_sql("SET LOCAL enable_nestloop = on")
    if run.stock_counts:
        run.result.counts["stock"] = _save_stock(run)
    _publish_changes(run)
    # The outlets' revisions are locked by now, so no further payment can commit before this import does.
    check_owner_changes(run, field_payments_only=True)
    run.errors.raise_if_any()


def _save_stock(run: ImportRun) -> Counts:
    product_ids = list(run.stock_counts)
    # Locked in a statement of its own, so that the next one sees every order that it had to wait for.
    stored_count = len(lock_stock(run.session, product_ids=product_ids))
    quantities = list(run.stock_counts.values())
    saved_count = run.execute_sql(_SAVE_STOCK, product_ids=product_ids, quantities=quantities).rowcount
    if saved_count:
        run.company_topics.add("catalog")
    created_count = len(product_ids) - stored_count
    return Counts(created_count, saved_count - created_count, len(product_ids) - saved_count)


def _publish_changes(run: ImportRun) -> None:
    # Every topic's outlets are locked together, since locking topic by topic would break the id order.
    lock_outlet_revisions(run.session, outlet_ids=set[int]().union(*run.changed_outlet_ids.values()))
    for topic, outlet_ids in run.changed_outlet_ids.items():
        record_outlet_change(run.session, outlet_ids=outlet_ids, topic=topic)
    for topic in sorted(run.company_topics):
        notify_representatives(run.session, company_id=run.company_id, topic=topic)
    notify_audiences(run.session, company_id=run.company_id, audiences=run.former_audiences, topic="outlets")
