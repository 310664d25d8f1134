"""The only ledger write of an import."""

from karvan.backoffice.importing.run import ImportRun


def save_ledger_entries(run: ImportRun, source_column: str, entries_query: str) -> None:
    """Insert, update or delete the entries of changed invoices or payments. An updated one keeps its id.

    `entries_query` selects row_number, source_id, outlet_id, date, type, balance_change, due_date, cancelled.
    """
    outlet_ids = run.execute_sql(f"""
        WITH entry AS ({entries_query}),
        deleted AS (
            DELETE FROM ledger_entry USING entry WHERE {source_column} = entry.source_id AND entry.cancelled
        ),
        updated AS (
            UPDATE ledger_entry
            SET date = entry.date, type = entry.type, balance_change = entry.balance_change,
                due_date = entry.due_date
            FROM entry WHERE {source_column} = entry.source_id AND NOT entry.cancelled
        ),
        inserted AS (
            INSERT INTO ledger_entry (outlet_id, date, type, balance_change, due_date, {source_column})
            SELECT outlet_id, date, type, balance_change, due_date, source_id FROM entry
            WHERE NOT cancelled
                AND NOT EXISTS (SELECT FROM ledger_entry WHERE {source_column} = entry.source_id)
            ORDER BY row_number
        )
        SELECT DISTINCT outlet_id FROM entry
    """)
    run.changed_outlet_ids["ledger"].update(outlet_ids.scalars())
